const NEWEST_NOTE_COUNT = 50;

/** Returns the last updated of `notes`, newest first, in linear time. */
export function selectNewestNotes(notes) {
  const newestNotes = [];
  for (const note of notes) {
    const oldestNote = newestNotes[NEWEST_NOTE_COUNT - 1];
    if (!oldestNote || note.updatedAt > oldestNote.updatedAt) {
      const index = newestNotes.findIndex(
        ({updatedAt}) => updatedAt < note.updatedAt,
      );
      newestNotes.splice(index === -1 ? newestNotes.length : index, 0, note);
      newestNotes.splice(NEWEST_NOTE_COUNT);
    }
  }
  return newestNotes;
}

/**
 * Returns `newestNotes` after `changedRecords` were stored. `getActiveNotes` is
 * called only when one of them may have to be replaced by an older note.
 */
export function updateNewestNotes(newestNotes, changedRecords, getActiveNotes) {
  const notesById = new Map(newestNotes.map(note => [note.id, note]));
  for (const record of changedRecords) {
    const listedNote = notesById.get(record.id);
    const isActive = record.deletedAt === null;
    if (listedNote && (!isActive || record.updatedAt < listedNote.updatedAt)) {
      return selectNewestNotes(getActiveNotes());
    }
    if (isActive) {
      notesById.set(record.id, record);
    }
  }
  return selectNewestNotes(notesById.values());
}
