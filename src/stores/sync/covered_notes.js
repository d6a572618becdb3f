import {placeNotes} from '../../utils/note_placement';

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
  notes.moveNotes(placeNotes(coveredNotes, activeNotes));
}
