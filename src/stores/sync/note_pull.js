import {syncedNoteSchema} from '@paperpin/protocol/sync_schema';

import {reconcileRecords} from '../../utils/sync_reconciliation';
import {resetForNewEpoch} from '../../utils/sync_records';
import {moveCoveredNotes} from './covered_notes';
import {saveConflictedCopy, saveRecoveredNote} from './note_copies';

/** Saves the copy that `remote` requires, if any. Returns the record to store. */
function reconcileRemoteRecord(root, remote) {
  const {record, conflictingNote, recoveredNote} = reconcileRecords({
    local: root.notes.getRecord(remote.id),
    remote,
    isOwnUpload: root.sync.state.deviceIds.includes(remote.deviceId),
    now: Date.now(),
  });
  if (conflictingNote) {
    saveConflictedCopy(root, conflictingNote);
  }
  if (recoveredNote) {
    saveRecoveredNote(root, recoveredNote);
  }
  return record;
}

/** Synchronous, so no edit can fall between reading a note and replacing it. */
export function applyRemoteRecords(root, remoteRecords) {
  const records = [];
  for (const remoteRecord of remoteRecords) {
    const {data: remote} = syncedNoteSchema.safeParse(remoteRecord);
    if (remote) {
      records.push(reconcileRemoteRecord(root, remote));
    } else {
      root.sync.rejectNotes([remoteRecord?.id]);
    }
  }
  root.notes.putRecords(records);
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
      await session.saveState({cursor: 0, syncEpoch: page.syncEpoch});
      continue;
    }
    applyRemoteRecords(session.root, page.notes);
    await session.saveState({
      cursor: page.syncVersion,
      syncEpoch: page.syncEpoch,
    });
    completedCount += page.notes.length;
    hasMore = page.hasMore;
    sync.setProgress(hasMore ? {completedCount, totalCount: null} : null);
  }

  if (completedCount > 0) {
    moveCoveredNotes(notes);
  }
}
