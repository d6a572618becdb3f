import {flow, getEnv, getRoot, types} from 'mobx-state-tree';

import {
  FREE_WIDGET_COUNT,
  isFreeWidget,
  selectActiveWidget,
} from '../../utils/widget_bindings';
import {addNoteChoice, getChosenNoteIds} from '../../utils/widget_choices';
import {BINDINGS_PATH, parseWidgetFile} from '../../utils/widget_files';
import {WIDGET_SIZES} from '../../utils/widget_sizes';
import {loadModel, saveModel} from '../model_storage';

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
      const choice = self.noteChoices.find(other => other.noteId === noteId);
      return choice?.size ?? 'small';
    },
    get isAtWidgetLimit() {
      const {isPremium} = getRoot(self).entitlement;
      return !isPremium && self.bindings.length >= FREE_WIDGET_COUNT;
    },
    isWidgetLocked(widgetId) {
      const {isPremium} = getRoot(self).entitlement;
      return (
        !isPremium &&
        !isFreeWidget(self.widgetIds, self.activeBindingIds, widgetId)
      );
    },
  }))
  .actions(self => {
    const {widgetStorage} = getEnv(self);

    async function readBindings() {
      // If pruning fails, the file still lists every widget.
      await widgetStorage.refreshBindings().catch(() => {});
      const json = await widgetStorage
        .readFile(BINDINGS_PATH)
        .catch(() => null);
      return parseWidgetFile(json)?.bindings;
    }

    return {
      loadChoices: () => loadModel(self, STORAGE_KEY),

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
        return saveModel(self, STORAGE_KEY);
      },

      chooseNote(noteId, size) {
        self.noteChoices = addNoteChoice(self.noteChoices, {noteId, size});
        return saveModel(self, STORAGE_KEY);
      },
    };
  });
