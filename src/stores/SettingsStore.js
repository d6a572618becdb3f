import {reaction} from 'mobx';
import {addDisposer, getEnv, getRoot, types} from 'mobx-state-tree';

import {createI18n} from '../locales';
import {LANGUAGE_NAMES, resolveLanguage} from '../utils/languages';
import {NOTE_DEFAULTS} from '../utils/note_records';
import {loadModel, saveModel} from './model_storage';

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
    const {locale} = getEnv(self);

    return {
      afterCreate() {
        const stopReaction = reaction(
          () => self.language,
          language => self.i18n.changeLanguage(language),
        );
        addDisposer(self, stopReaction);
      },

      loadSettings: () => loadModel(self, STORAGE_KEY),

      /** Applies `changes` at once. Resolves to whether they were stored. */
      updateSettings(changes) {
        Object.assign(self, changes);
        return saveModel(self, STORAGE_KEY);
      },

      refreshSystemLanguage() {
        self.systemLanguage = resolveLanguage(locale.getLanguageTags());
      },
    };
  });
