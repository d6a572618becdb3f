import {getPlainText} from '@paperpin/protocol/note_fields';

import {mergeNotes} from '../../utils/note_merge';
import {getNextUpdatedAt} from '../../utils/note_records';
import {isNoteEmpty} from '../../utils/note_text';
import {saveConflictedCopies, saveRecoveredNotes} from '../sync/note_copies';

/** A draft holds the fields of a note that the Editor's inputs change. */
export function pickDraft({title, body}) {
  return {title, body};
}

export function isDraftEmpty({title, body}) {
  return isNoteEmpty({title, plainText: getPlainText(body)});
}

function mergeDraft(root, storedNote, {baseDraft, draft}) {
  // The draft wins a conflict, because `local` wins at equal `updatedAt`.
  const {note, conflictingNote} = mergeNotes({
    base: {...storedNote, ...baseDraft},
    local: {...storedNote, ...draft},
    remote: storedNote,
  });
  if (conflictingNote) {
    saveConflictedCopies(root, [conflictingNote]);
  }
  return pickDraft(note);
}

/**
 * Applies the changes from `baseDraft` to `draft` to the stored `note` and
 * returns the result. Typing outranks a deletion on another device: a trashed
 * note is restored, and a purged one continues under a new id.
 */
export function writeDraft(root, {note, baseDraft, draft, loadedDraft}) {
  const storedNote = root.notes.getNote(note.id);
  if (!storedNote) {
    const updatedAt = getNextUpdatedAt(note, Date.now());
    const purgedNote = {...note, ...draft, updatedAt, deletedAt: null};
    const [recoveredNote] = saveRecoveredNotes(root, [purgedNote]);
    return recoveredNote;
  }
  const mergedDraft = mergeDraft(root, storedNote, {baseDraft, draft});
  return root.notes.updateNote(note.id, {
    ...mergedDraft,
    deletedAt: null,
    deletionReceivedAt: undefined,
    // A local field, so that the erased text outlives a terminated app.
    erasedDraft: isDraftEmpty(mergedDraft) ? loadedDraft : undefined,
  });
}

/**
 * Moves an empty note to the Trash with the text of `erasedDraft`, or purges it
 * when there is none. Returns 'trashed' or 'purged'.
 */
export function discardEmptyNote(notes, id, erasedDraft) {
  if (!erasedDraft || isDraftEmpty(erasedDraft)) {
    notes.purgeNotes([id]);
    return 'purged';
  }
  notes.updateNote(id, {
    ...erasedDraft,
    erasedDraft: undefined,
    deletedAt: Date.now(),
  });
  return 'trashed';
}

/** An empty note that sync delivered may still be open on another device. */
export function isNoteAbandoned(note) {
  const isEditedHere = note.syncVersion === 0 || note.erasedDraft !== undefined;
  return isEditedHere && isNoteEmpty(note);
}
