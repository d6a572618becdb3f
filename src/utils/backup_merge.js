import {getPlainText, isTombstone} from '@paperpin/protocol/note_fields';

import {placeNotesBelow} from './note_placement';
import {createLocalRecord, deriveNoteId} from './note_records';

const DERIVED_ID_SEED = 'backup';

function isSupersededBy(note, record) {
  if (isTombstone(record)) {
    return false;
  }
  return (
    record.updatedAt >= note.updatedAt ||
    (record.title === note.title &&
      record.plainText === getPlainText(note.body))
  );
}

/**
 * Returns the record to add for the backed-up `note`, or null when the device
 * has it already. A note whose id belongs to a tombstone or to older text gets
 * a derived id, which a second import finds again.
 */
export function createImportedRecord(note, getRecord, now) {
  let {id} = note;
  while (getRecord(id)) {
    if (isSupersededBy(note, getRecord(id))) {
      return null;
    }
    id = deriveNoteId(id, DERIVED_ID_SEED);
  }
  const localFields = note.deletedAt === null ? {} : {deletionReceivedAt: now};
  return createLocalRecord({...note, id}, localFields);
}

/**
 * Keeps the positions of `importedNotes` on an empty Board. Otherwise arranges
 * them below `existingNotes`, so that they cover no card.
 */
export function positionImportedNotes(importedNotes, existingNotes) {
  return existingNotes.length === 0
    ? importedNotes
    : placeNotesBelow(importedNotes, existingNotes);
}
