import {MAX_COORDINATE} from '@paperpin/protocol/note_limits';

import {
  BOARD_MARGIN,
  createCard,
  getCardsBottom,
  GRID_GUTTER,
  GRID_PITCH,
} from './board_geometry';
import {arrangeNotes, findFreeSlot} from './board_layout';

function getOccupiedGridHeight(notes) {
  const bottom = getCardsBottom(notes.map(createCard));
  const rowCount = Math.ceil(
    (bottom + GRID_GUTTER / 2 - BOARD_MARGIN) / GRID_PITCH,
  );
  return rowCount * GRID_PITCH;
}

/** Returns `addedNotes` arranged below the lowest of `boardNotes`. */
export function placeNotesBelow(addedNotes, boardNotes) {
  const offsetY = getOccupiedGridHeight(boardNotes);
  const notesById = new Map(addedNotes.map(note => [note.id, note]));
  return arrangeNotes(addedNotes).map(({id, x, y}) => ({
    ...notesById.get(id),
    x,
    y: Math.min(y + offsetY, MAX_COORDINATE),
  }));
}

/**
 * Returns `addedNotes` at positions that cover none of `boardNotes`. Only a
 * single note takes the next free slot, because each search scans the Board.
 */
export function placeNotes(addedNotes, boardNotes) {
  if (addedNotes.length > 1) {
    return placeNotesBelow(addedNotes, boardNotes);
  }
  return addedNotes.map(note => ({
    ...note,
    ...findFreeSlot(boardNotes, note.cardSize),
  }));
}
