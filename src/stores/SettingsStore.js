import {reaction} from 'mobx';
import {
  addDisposer,
  applySnapshot,
  flow,
  getEnv,
  getRoot,
  getSnapshot,
  types,
} from 'mobx-state-tree';

import {createI18n} from '../locales';
import {LANGUAGE_NAMES, resolveLanguage} from '../utils/languages';
import {NOTE_DEFAULTS} from '../utils/note_records';

const STORAGE_KEY = 'settings';

export const SettingsStore = types
  .model('SettingsStore', {
    // null follows the system.
    selectedLanguage: types.maybeNull(
      types.enumeration(Object.keys(LANGUAGE_NAMES)),
    ),
    defaultThemeId: NOTE_DEFAULTS.themeId,
  })
  .volatile(self => {
    const {locale} = getEnv(self);
    const systemLanguage = resolveLanguage(locale.getLanguageTags());
    return {systemLanguage, i18n: createI18n(systemLanguage)};
  })
  .views(self => ({
    get language() {
      return self.selectedLanguage ?? self.systemLanguage;
    },
    /** A Premium theme applies to new notes only while Premium is owned. */
    get defaultTheme() {
      const {getPaperTheme} = getEnv(self);
      const theme = getPaperTheme(self.defaultThemeId);
      const isLocked = getRoot(self).entitlement.isLocked(theme);
      return isLocked ? getPaperTheme(NOTE_DEFAULTS.themeId) : theme;
    },
  }))
  .actions(self => {
    const {storage, locale} = getEnv(self);

    return {
      afterCreate() {
        const stopReaction = reaction(
          () => self.language,
          language => self.i18n.changeLanguage(language),
        );
        addDisposer(self, stopReaction);
      },

      loadSettings: flow(function* () {
        try {
          const json = yield storage.getItem(STORAGE_KEY);
          applySnapshot(self, JSON.parse(json) ?? {});
        } catch {
          // Unreadable settings must not keep the notes from opening.
          applySnapshot(self, {});
        }
      }),

      /** Applies `changes` at once. Resolves to whether they were stored. */
      updateSettings: flow(function* (changes) {
        Object.assign(self, changes);
        try {
          yield storage.setItem(STORAGE_KEY, JSON.stringify(getSnapshot(self)));
          return true;
        } catch {
          return false;
        }
      }),

      refreshSystemLanguage() {
        self.systemLanguage = resolveLanguage(locale.getLanguageTags());
      },
    };
  });
