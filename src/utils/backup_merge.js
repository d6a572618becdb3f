import {getPlainText, isTombstone} from '@paperpin/protocol/note_fields';
import {MAX_COORDINATE} from '@paperpin/protocol/note_limits';

import {
  BOARD_MARGIN,
  createCard,
  GRID_GUTTER,
  GRID_PITCH,
} from './board_geometry';
import {arrangeNotes} from './board_layout';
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

function getOccupiedGridHeight(notes) {
  const bottom = notes
    .map(createCard)
    .reduce((maximum, card) => Math.max(maximum, card.y + card.side), 0);
  const rowCount = Math.ceil(
    (bottom + GRID_GUTTER / 2 - BOARD_MARGIN) / GRID_PITCH,
  );
  return rowCount * GRID_PITCH;
}

/**
 * Keeps the positions of `importedNotes` on an empty Board. Otherwise arranges
 * them below `existingNotes`, so that they cover no card.
 */
export function positionImportedNotes(importedNotes, existingNotes) {
  if (existingNotes.length === 0) {
    return importedNotes;
  }
  const offsetY = getOccupiedGridHeight(existingNotes);
  const notesById = new Map(importedNotes.map(note => [note.id, note]));
  return arrangeNotes(importedNotes).map(({id, x, y}) => ({
    ...notesById.get(id),
    x,
    y: Math.min(y + offsetY, MAX_COORDINATE),
  }));
}
