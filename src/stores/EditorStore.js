import isEqual from 'fast-deep-equal';
import {addDisposer, flow, getRoot, isAlive} from 'mobx-state-tree';

import {EMPTY_HISTORY} from '../utils/edit_history';
import {isNoteEmpty} from '../utils/note_text';
import {DraftModel} from './editor/DraftModel';
import {
  discardEmptyNote,
  isDraftEmpty,
  isNoteAbandoned,
  pickDraft,
  writeDraft,
} from './editor/drafts';

// Longer than the autosave delay, which can pass in the middle of a syllable.
const IDLE_DELAY_MS = 1500;

/** Synchronises the draft and the open note while either of them changes. */
export const EditorStore = DraftModel.named('EditorStore')
  .props({
    // True once the note has been deleted elsewhere while the Editor was idle.
    isNoteDeleted: false,
  })
  .volatile(() => ({
    // The open note as last stored. It outlives a purge until the Editor closes.
    note: null,
    // The draft as last loaded or saved: the base of the next merge.
    baseDraft: null,
    // The text that goes to the Trash if the user erases everything.
    loadedDraft: null,
  }))
  .views(self => ({
    get noteId() {
      return self.note?.id ?? null;
    },
  }))
  .actions(self => {
    let removeChangeListener = null;
    let refreshTimer = null;

    function stopObservingNote() {
      removeChangeListener?.();
      clearTimeout(refreshTimer);
    }
    addDisposer(self, stopObservingNote);

    function isNoteActive() {
      return getRoot(self).notes.getActiveNote(self.noteId) !== undefined;
    }

    function hasUnsavedEdits() {
      return self.note !== null && !isEqual(self.draft, self.baseDraft);
    }

    function hasExternalChange() {
      return (
        self.note !== null &&
        !(isNoteActive() && isEqual(pickDraft(self.note), self.baseDraft))
      );
    }

    function isTyping() {
      const isEditRecent =
        self.editedAt !== null &&
        Math.abs(Date.now() - self.editedAt) < IDLE_DELAY_MS;
      return isEditRecent || hasUnsavedEdits() || self.bodyInput?.isComposing();
    }

    // Clears the history, whose snapshots would revert an external change.
    function loadDraft() {
      const draft = pickDraft(self.note);
      self.baseDraft = draft;
      self.history = EMPTY_HISTORY;
      if (!isDraftEmpty(draft)) {
        self.loadedDraft = draft;
      }
      self.showDraft(draft);
    }

    return {
      openNote(noteId) {
        const {notes} = getRoot(self);
        self.closeNote();
        self.note = notes.getNote(noteId) ?? null;
        self.isNoteDeleted = !isNoteActive();
        if (self.note) {
          self.loadedDraft = pickDraft(self.note);
          loadDraft();
          removeChangeListener = notes.addChangeListener(self.refreshNote);
        }
      },

      /** Saves and closes. Returns 'kept' or a result of `discardEmptyNote`. */
      closeNote() {
        stopObservingNote();
        self.saveDraft();
        const isEmpty = isNoteActive() && isNoteEmpty(self.note);
        const outcome = isEmpty
          ? discardEmptyNote(getRoot(self).notes, self.noteId, self.loadedDraft)
          : 'kept';
        self.note = null;
        self.history = EMPTY_HISTORY;
        self.editedAt = null;
        return outcome;
      },

      /** Closes the note. Returns whether it is now in the Trash. */
      deleteNote() {
        const {notes} = getRoot(self);
        const {noteId} = self;
        if (self.closeNote() === 'kept') {
          notes.deleteNote(noteId);
        }
        return notes.getNote(noteId) !== undefined;
      },

      saveDraft() {
        self.autosaveTimer.cancelSave();
        if (!hasUnsavedEdits()) {
          return;
        }
        const {note, baseDraft, draft, loadedDraft} = self;
        self.baseDraft = draft;
        self.note = writeDraft(getRoot(self), {
          note,
          baseDraft,
          draft,
          loadedDraft,
        });
      },

      flushDraft: flow(function* () {
        // Saved first too, since the app may be suspended during the read.
        self.saveDraft();
        yield self.readBodyInput();
        self.saveDraft();
        self.editedAt = null;
      }),

      refreshNote() {
        const storedNote = getRoot(self).notes.getNote(self.noteId);
        if (storedNote === self.note) {
          return;
        }
        self.note = storedNote ?? self.note;
        if (hasExternalChange()) {
          self.showExternalChange();
        }
      },

      showExternalChange: flow(function* () {
        yield self.readBodyInput();
        clearTimeout(refreshTimer);
        if (!isAlive(self) || !hasExternalChange()) {
          return;
        }
        if (isTyping()) {
          refreshTimer = setTimeout(self.showExternalChange, IDLE_DELAY_MS);
        } else if (isNoteActive()) {
          loadDraft();
        } else {
          self.isNoteDeleted = true;
        }
      }),

      /** Discards the empty notes that were open when the app was terminated. */
      discardAbandonedNotes() {
        const {notes} = getRoot(self);
        notes.activeNotes
          .filter(note => isNoteAbandoned(note) && note.id !== self.noteId)
          .forEach(note => discardEmptyNote(notes, note.id, note.erasedDraft));
      },
    };
  });
