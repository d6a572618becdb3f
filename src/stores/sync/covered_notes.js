import {findFreeSlot} from '../../utils/board_layout';

// Each move scans the whole Board, so the count is bounded.
const MAX_MOVE_COUNT = 50;

function getPositionKey({x, y}) {
  return `${x},${y}`;
}

/**
 * Every device gives a new note the same next free slot, where one card would
 * hide the other. The note that is not uploaded yet moves.
 */
export function moveCoveredNotes(notes) {
  const {activeNotes} = notes;
  const syncedPositions = new Set(
    activeNotes.filter(note => note.syncVersion > 0).map(getPositionKey),
  );
  const coveredNotes = activeNotes.filter(
    note => note.syncVersion === 0 && syncedPositions.has(getPositionKey(note)),
  );
  for (const {id, cardSize} of coveredNotes.slice(0, MAX_MOVE_COUNT)) {
    notes.moveNotes([{id, ...findFreeSlot(notes.activeNotes, cardSize)}]);
  }
}
