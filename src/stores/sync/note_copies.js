import {isTombstone, pickPortableFields} from '@paperpin/protocol/note_fields';
import {MAX_TITLE_LENGTH} from '@paperpin/protocol/note_limits';

import {truncateText} from '../../utils/graphemes';
import {placeNotes} from '../../utils/note_placement';
import {createLocalRecord, deriveNoteId} from '../../utils/note_records';
import {getFullText} from '../../utils/note_text';

/** The id depends on the text, so a repeated merge adds no duplicate. */
function deriveCopyId(notes, note) {
  const id = deriveNoteId(note.id, getFullText(note));
  const record = notes.getRecord(id);
  const isPurged = record !== undefined && isTombstone(record);
  return isPurged ? deriveCopyId(notes, {...note, id}) : id;
}

function createCopy(notes, note, changes) {
  const id = deriveCopyId(notes, note);
  const fields = {...pickPortableFields(note), ...changes, id};
  return createLocalRecord(fields, {
    deletionReceivedAt: fields.deletedAt === null ? undefined : Date.now(),
    uploadConsent: notes.getRecord(note.id)?.uploadConsent,
  });
}

// The label follows the title, so the length limit truncates only the label.
function formatConflictedTitle(title, i18n) {
  const labelledTitle = title.trim()
    ? i18n.t('sync.conflictedCopyOf', {title})
    : i18n.t('sync.conflictedCopy');
  return truncateText(labelledTitle, MAX_TITLE_LENGTH);
}

/**
 * Adds a copy of each `conflictingNote` of `mergeNotes` to the Board. Call it
 * before saving the merged notes, so that storage always holds the losing text.
 */
export function saveConflictedCopies({notes, settings}, conflictingNotes) {
  const copies = conflictingNotes
    .map(note =>
      createCopy(notes, note, {
        title: formatConflictedTitle(note.title, settings.i18n),
        deletedAt: null,
      }),
    )
    .filter(copy => !notes.getNote(copy.id));
  if (copies.length > 0) {
    notes.putRecords(placeNotes(copies, notes.activeNotes));
  }
}

/** Saves each of `purgedNotes` under a new id. Returns the stored notes. */
export function saveRecoveredNotes({notes}, purgedNotes) {
  const copies = purgedNotes.map(note => createCopy(notes, note));
  notes.putRecords(copies.filter(copy => !notes.getNote(copy.id)));
  return copies.map(copy => notes.getNote(copy.id));
}
