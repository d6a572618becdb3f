import {arrangeNotes} from '../../src/utils/board_layout';
import {buildNote} from '../fakes/note_builders';

/** Returns medium notes titled "Note 0", "Note 1" and so on, in reading order. */
export function buildArrangedNotes(noteCount, fields) {
  const notes = buildOverlappingNotes(noteCount, fields);
  return arrangeNotes(notes).map((position, index) => ({
    ...notes[index],
    ...position,
  }));
}

/** Returns notes at one position, front to back. */
export function buildOverlappingNotes(noteCount, fields) {
  return Array.from({length: noteCount}, (_, index) =>
    buildNote({
      title: `Note ${index}`,
      updatedAt: noteCount - index,
      ...fields,
    }),
  );
}
