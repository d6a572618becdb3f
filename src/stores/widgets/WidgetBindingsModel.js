import {
  applySnapshot,
  flow,
  getEnv,
  getRoot,
  getSnapshot,
  types,
} from 'mobx-state-tree';

import {
  FREE_WIDGET_COUNT,
  getActiveWidgetIds,
  selectActiveWidget,
} from '../../utils/widget_bindings';
import {BINDINGS_PATH, parseWidgetFile} from '../../utils/widget_files';
import {addNoteChoice, getChosenNoteIds} from '../../utils/widget_notes';
import {WIDGET_SIZES} from '../../utils/widget_sizes';

const STORAGE_KEY = 'widgets';

const NoteChoice = types.model('NoteChoice', {
  noteId: types.string,
  size: types.enumeration(WIDGET_SIZES),
});

/** The home screen's widgets, and the user's stored choices about them. */
export const WidgetBindingsModel = types
  .model('WidgetBindingsModel', {
    // Both lists are in order of selection, newest first.
    activeBindingIds: types.optional(
      types.frozen(types.array(types.string)),
      [],
    ),
    noteChoices: types.optional(types.frozen(types.array(NoteChoice)), []),
  })
  .volatile(() => ({bindings: []}))
  .views(self => ({
    get widgetIds() {
      return self.bindings.map(binding => binding.widgetId);
    },
    get chosenNoteIds() {
      return getChosenNoteIds(self.noteChoices);
    },
    getChosenSize(noteId) {
      const choice = self.noteChoices.find(each => each.noteId === noteId);
      return choice?.size ?? 'small';
    },
    get isAtWidgetLimit() {
      const {isPremium} = getRoot(self).entitlement;
      return !isPremium && self.bindings.length >= FREE_WIDGET_COUNT;
    },
    /** A `widgetId` that is not bound yet counts as the newest. */
    isWidgetLocked(widgetId) {
      const widgetIds = [...new Set([...self.widgetIds, widgetId])];
      const activeIds = getActiveWidgetIds(widgetIds, self.activeBindingIds);
      const {isPremium} = getRoot(self).entitlement;
      return !isPremium && !activeIds.includes(widgetId);
    },
  }))
  .actions(self => {
    const {storage, widgetStorage} = getEnv(self);

    /** Resolves to whether the choices were stored. */
    async function saveChoices() {
      try {
        await storage.setItem(STORAGE_KEY, JSON.stringify(getSnapshot(self)));
        return true;
      } catch {
        return false;
      }
    }

    async function readBindings() {
      // If pruning fails, the file still lists every widget.
      await widgetStorage.refreshBindings().catch(() => {});
      const json = await widgetStorage
        .readFile(BINDINGS_PATH)
        .catch(() => null);
      return parseWidgetFile(json)?.bindings;
    }

    return {
      loadChoices: flow(function* () {
        try {
          const json = yield storage.getItem(STORAGE_KEY);
          applySnapshot(self, JSON.parse(json) ?? {});
        } catch {
          // Without the choices, the oldest widgets are the active ones.
          applySnapshot(self, {});
        }
      }),

      /** Keeps the last known bindings while the file is unusable. */
      loadBindings: flow(function* () {
        self.bindings = (yield readBindings()) ?? self.bindings;
      }),

      activateWidget(widgetId) {
        self.activeBindingIds = selectActiveWidget(
          self.widgetIds,
          self.activeBindingIds,
          widgetId,
        );
        return saveChoices();
      },

      chooseNote(noteId, size) {
        self.noteChoices = addNoteChoice(self.noteChoices, {noteId, size});
        return saveChoices();
      },
    };
  });
