import {resetForNewAccount} from '../../utils/sync_records';
import {pullNotes} from './note_pull';
import {uploadPendingNotes} from './note_upload';
import {INITIAL_SYNC_STATE} from './sync_state';

const MAX_ROUND_COUNT = 3;

async function switchAccount(session) {
  const {account, notes, sync} = session.root;
  const records = notes.getAllRecords();
  // A syncVersion reveals a previous account even when the state was lost.
  const hasPreviousAccount =
    sync.state.userId !== null ||
    records.some(record => record.syncVersion > 0);
  if (hasPreviousAccount) {
    notes.putRecords(records.map(resetForNewAccount));
  }
  await session.saveState({...INITIAL_SYNC_STATE, userId: account.userId});
}

/** An app update may accept the notes that the previous launch skipped. */
async function rewindCursorOnce(session) {
  const {sync} = session.root;
  const {retryCursor} = sync.state;
  if (!sync.isCursorRewound && retryCursor !== null) {
    await session.saveState({cursor: retryCursor, retryCursor: null});
  }
  sync.markCursorRewound();
}

/** Pulls, merges and uploads, again while another device writes in between. */
export async function runSync(session) {
  const {account, sync} = session.root;
  await session.loadState();
  if (sync.state.userId !== account.userId) {
    await switchAccount(session);
  }
  await rewindCursorOnce(session);
  await session.mergeToggles();

  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    await pullNotes(session);
    const conflictCount = await uploadPendingNotes(session);
    if (conflictCount === 0) {
      await session.saveState({lastSyncAt: Date.now()});
      return;
    }
  }
  throw new Error(`Uploads still conflict after ${MAX_ROUND_COUNT} rounds`);
}
