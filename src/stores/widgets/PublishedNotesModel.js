import {getEnv, getRoot} from 'mobx-state-tree';

import {compareNewestFirst} from '../../utils/note_records';
import {WIDGET_SIZES} from '../../utils/widget_sizes';
import {WidgetBindingsModel} from './WidgetBindingsModel';

function createTarget(note, {width, height}) {
  return {note, width: Math.round(width), height: Math.round(height)};
}

/**
 * Derives which notes the shared directory holds and which images it needs.
 * A target is one needed image, `{note, width, height}`.
 */
export const PublishedNotesModel = WidgetBindingsModel.named(
  'PublishedNotesModel',
)
  .volatile(() => ({
    newestNotes: [],
    // The binding that Android's configuration screen is about to create.
    pendingBinding: null,
  }))
  .views(self => {
    const {widgetStorage} = getEnv(self);

    function getActiveNote(noteId) {
      return getRoot(self).notes.getActiveNote(noteId);
    }

    // A launcher can create the expected binding after the app has read the file.
    function getAllBindings() {
      const {pendingBinding, bindings, expectedBinding} = self;
      return [pendingBinding, ...bindings, expectedBinding].filter(Boolean);
    }

    /** Returns the ids of the notes that are chosen for or bound to a widget. */
    function getSelectedNoteIds() {
      const selections = [...self.noteChoices, ...getAllBindings()];
      return [...new Set(selections.map(({noteId}) => noteId))].filter(Boolean);
    }

    function getSelectedNotes() {
      return getSelectedNoteIds().map(getActiveNote).filter(Boolean);
    }

    function createStandardTargets(note) {
      return WIDGET_SIZES.map(size =>
        createTarget(note, self.getDimensions(size)),
      );
    }

    return {
      getDimensions(size) {
        const binding = self.bindings.find(other => other.size === size);
        return binding ?? widgetStorage.defaultDimensions[size];
      },

      /** Every active note: the one last chosen, then the newest first. */
      get selectableNotes() {
        const chosenNote = getActiveNote(self.noteChoices[0]?.noteId);
        const otherNotes = getRoot(self)
          .notes.activeNotes.filter(note => note !== chosenNote)
          .sort(compareNewestFirst);
        return chosenNote ? [chosenNote, ...otherNotes] : otherNotes;
      },

      get publishedNotes() {
        return [...new Set([...getSelectedNotes(), ...self.newestNotes])];
      },

      get deletedNoteIds() {
        const {notes} = getRoot(self);
        return getSelectedNoteIds().filter(
          id => !getActiveNote(id) && !notes.mayBeUnreadable(id),
        );
      },

      /** The binding that the last "Add to Home Screen" leads to, or null. */
      get expectedBinding() {
        const [choice] = self.noteChoices;
        return choice ? {...self.getDimensions(choice.size), ...choice} : null;
      },

      getTargets(bindings) {
        return bindings
          .map(binding => createTarget(getActiveNote(binding.noteId), binding))
          .filter(target => target.note);
      },

      get boundTargets() {
        return self.getTargets(getAllBindings());
      },

      get selectedTargets() {
        const standardTargets = getSelectedNotes().flatMap(
          createStandardTargets,
        );
        return [...self.boundTargets, ...standardTargets];
      },

      /** Only a system picker can bind a note while the app is not running. */
      get publishedTargets() {
        const pickerNotes = widgetStorage.hasSystemPicker
          ? self.newestNotes
          : [];
        return [
          ...self.selectedTargets,
          ...pickerNotes.flatMap(createStandardTargets),
        ];
      },
    };
  });
