import {
  getPlainText,
  isTombstone,
  pickPortableFields,
} from '@paperpin/protocol/note_fields';
import {MAX_TITLE_LENGTH} from '@paperpin/protocol/note_limits';

import {findFreeSlot} from '../../utils/board_layout';
import {truncateText} from '../../utils/graphemes';
import {createLocalRecord, deriveNoteId} from '../../utils/note_records';

/** The id depends on the text, so a repeated merge adds no duplicate. */
function deriveCopyId(notes, note) {
  const id = deriveNoteId(note.id, `${note.title}\n${getPlainText(note.body)}`);
  const record = notes.getRecord(id);
  const isPurged = record !== undefined && isTombstone(record);
  return isPurged ? deriveCopyId(notes, {...note, id}) : id;
}

function saveCopy(notes, note, changes) {
  const id = deriveCopyId(notes, note);
  if (!notes.getNote(id)) {
    const fields = {...pickPortableFields(note), ...changes, id};
    const localFields = {
      deletionReceivedAt: fields.deletedAt === null ? undefined : Date.now(),
      uploadConsent: notes.getRecord(note.id)?.uploadConsent,
    };
    notes.putRecords([createLocalRecord(fields, localFields)]);
  }
  return notes.getNote(id);
}

// The label follows the title, so the length limit never cuts the user's words.
function formatConflictedTitle(title, i18n) {
  const labelledTitle = title.trim()
    ? i18n.t('sync.conflictedCopyOf', {title})
    : i18n.t('sync.conflictedCopy');
  return truncateText(labelledTitle, MAX_TITLE_LENGTH);
}

/**
 * Adds the `conflictingNote` of `mergeNotes` to the Board, in a free slot, and
 * returns the copy. Call it before saving the merged note, so that storage
 * holds the losing text at every moment.
 */
export function saveConflictedCopy({notes, settings}, conflictingNote) {
  return saveCopy(notes, conflictingNote, {
    title: formatConflictedTitle(conflictingNote.title, settings.i18n),
    ...findFreeSlot(notes.activeNotes, conflictingNote.cardSize),
    deletedAt: null,
  });
}

/** Saves `note`, whose own id has been purged, as a new note and returns it. */
export function saveRecoveredNote({notes}, note) {
  return saveCopy(notes, note, {});
}
