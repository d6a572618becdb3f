import {syncedNoteSchema} from '@paperpin/protocol/sync_schema';

import {reconcileRecords} from '../../utils/sync_reconciliation';
import {resetForNewEpoch} from '../../utils/sync_records';
import {moveCoveredNotes} from './covered_notes';
import {saveConflictedCopies, saveRecoveredNotes} from './note_copies';

/** Returns the valid records of `entries`, and counts the others as rejected. */
export function parseRemoteRecords({sync}, entries) {
  const records = entries.map(entry => syncedNoteSchema.safeParse(entry).data);
  const invalidEntries = entries.filter((_, index) => !records[index]);
  sync.rejectNotes(invalidEntries.map(entry => entry?.id));
  return records.filter(Boolean);
}

/** Synchronous, so no edit can fall between reading a note and replacing it. */
export function applyRemoteRecords(root, remoteRecords) {
  const {notes, sync} = root;
  const results = remoteRecords.map(remote =>
    reconcileRecords({
      local: notes.getRecord(remote.id),
      remote,
      isOwnUpload: sync.state.deviceIds.includes(remote.deviceId),
      now: Date.now(),
    }),
  );
  const collectValues = key => results.flatMap(result => result[key] ?? []);
  saveRecoveredNotes(root, collectValues('recoveredNote'));
  saveConflictedCopies(root, collectValues('conflictingNote'));
  notes.putRecords(collectValues('record'));
}

async function applyPage(session, page) {
  const {notes, sync} = session.root;
  const records = parseRemoteRecords(session.root, page.notes);
  // A pull from `retryCursor` repeats versions that this device has applied.
  const newRecords = records.filter(
    ({id, syncVersion}) => notes.getRecord(id)?.syncVersion !== syncVersion,
  );
  applyRemoteRecords(session.root, newRecords);

  const changes = {cursor: page.syncVersion, syncEpoch: page.syncEpoch};
  if (records.length < page.notes.length) {
    changes.retryCursor = sync.state.retryCursor ?? sync.state.cursor;
  }
  await session.saveState(changes);
}

export async function pullNotes(session) {
  const {notes, sync} = session.root;
  let completedCount = 0;
  let hasMore = true;

  while (hasMore) {
    const {cursor, syncEpoch} = sync.state;
    const page = await session.fetchNotes(cursor);
    if (syncEpoch !== null && page.syncEpoch !== syncEpoch) {
      notes.putRecords(notes.getAllRecords().map(resetForNewEpoch));
      await session.saveState({
        cursor: 0,
        retryCursor: null,
        syncEpoch: page.syncEpoch,
      });
      continue;
    }
    await applyPage(session, page);
    completedCount += page.notes.length;
    hasMore = page.hasMore;
    sync.setProgress(hasMore ? {completedCount, totalCount: null} : null);
  }

  if (completedCount > 0) {
    moveCoveredNotes(notes);
  }
}
