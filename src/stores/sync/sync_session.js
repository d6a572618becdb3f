import {getEnv, isAlive} from 'mobx-state-tree';

import {readSyncState, writeSyncState} from './sync_state';

/**
 * The asynchronous steps of one run. Each rejects if the user signed out or
 * turned sync off meanwhile, so a late reply never reaches another account.
 */
export function createSyncSession(root) {
  const {storage, syncApi} = getEnv(root);
  const {account, notes, sync, widgets} = root;
  const {token} = account;

  function isCurrent() {
    return isAlive(root) && sync.isEnabled && account.token === token;
  }

  async function awaitStep(step) {
    const result = await step;
    if (!isCurrent()) {
      throw new Error('The session ended during a sync run');
    }
    return result;
  }

  return {
    root,
    isCurrent,
    mergeToggles: () => awaitStep(widgets.mergeToggles()),
    fetchNotes: since => awaitStep(syncApi.fetchNotes(token, since)),
    uploadNotes: uploads => awaitStep(syncApi.uploadNotes(token, uploads)),

    async loadState() {
      sync.updateState(await awaitStep(readSyncState(storage)));
    },

    /** Writes the notes first: the state must never be ahead of them. */
    async saveState(changes) {
      if (!(await awaitStep(notes.flushWrites()))) {
        throw new Error('Cannot save the sync state: a note write failed');
      }
      await awaitStep(writeSyncState(storage, {...sync.state, ...changes}));
      sync.updateState(changes);
    },
  };
}
