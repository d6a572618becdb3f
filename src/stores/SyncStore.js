import {reaction} from 'mobx';
import {addDisposer, getEnv, getRoot, isAlive} from 'mobx-state-tree';

import {runSync} from './sync/sync_run';
import {createSyncScheduler} from './sync/sync_scheduler';
import {createSyncSession} from './sync/sync_session';
import {INITIAL_SYNC_STATE, readSyncState} from './sync/sync_state';
import {UploadQueueModel} from './sync/UploadQueueModel';

const UNAUTHORIZED_STATUS = 401;

/** Starts sync runs and exposes their status. docs/sync.md has the rules. */
export const SyncStore = UploadQueueModel.named('SyncStore')
  .volatile(() => ({
    state: INITIAL_SYNC_STATE,
    isStarted: false,
    isOnline: true,
    isRunning: false,
    isCursorRewound: false,
    failureCount: 0,
    // `{completedCount, totalCount}`; a download has no totalCount.
    progress: null,
  }))
  .views(self => ({
    get isEnabled() {
      const {account, entitlement} = getRoot(self);
      return entitlement.isPremium && account.isSignedIn && account.syncEnabled;
    },
    get status() {
      if (!self.isEnabled) {
        return 'idle';
      }
      if (!self.isOnline) {
        return 'offline';
      }
      if (self.isRunning) {
        return 'syncing';
      }
      return self.failureCount > 0 ? 'paused' : 'idle';
    },
    get lastSyncAt() {
      const {userId, lastSyncAt} = self.state;
      return userId === getRoot(self).account.userId ? lastSyncAt : null;
    },
    /** The first pull releases the notes that the account already holds. */
    get isAwaitingUploadConsent() {
      return (
        self.isEnabled &&
        self.lastSyncAt !== null &&
        self.consentPendingIds.size > 0
      );
    },
  }))
  .actions(self => ({
    updateState(changes) {
      self.state = {...self.state, ...changes};
    },
    setProgress(progress) {
      self.progress = progress;
    },
    setOnline(isOnline) {
      self.isOnline = isOnline;
    },
    markCursorRewound() {
      self.isCursorRewound = true;
    },
    beginRun() {
      self.isRunning = true;
    },
    endRun({hasFailed}) {
      self.isRunning = false;
      self.progress = null;
      self.failureCount = hasFailed ? self.failureCount + 1 : 0;
    },
  }))
  .actions(self => {
    const {network, storage} = getEnv(self);
    const scheduler = createSyncScheduler({executeRun, isUploadDue});
    addDisposer(self, scheduler.stopRuns);

    function isRunnable() {
      return self.isStarted && self.isEnabled && self.isOnline;
    }

    // While sync is paused, changes wait for the retry.
    function isUploadDue() {
      return (
        isRunnable() && self.failureCount === 0 && self.pendingIds.size > 0
      );
    }

    function handleRunError(session, error) {
      if (session.isCurrent() && error.status === UNAUTHORIZED_STATUS) {
        getRoot(self).account.expireSession();
      }
      const hasFailed = session.isCurrent();
      self.endRun({hasFailed});
      if (hasFailed) {
        scheduler.scheduleRetry(self.failureCount);
      }
    }

    async function executeRun() {
      if (!isRunnable()) {
        self.endRun({hasFailed: false});
        return;
      }
      const session = createSyncSession(getRoot(self));
      self.beginRun();
      try {
        await runSync(session);
        self.endRun({hasFailed: false});
        scheduler.scheduleUpload();
      } catch (error) {
        if (isAlive(self)) {
          handleRunError(session, error);
        }
      }
    }

    function handleNoteChanges(changes) {
      self.indexRecords(changes.map(change => change.current));
      scheduler.scheduleUpload();
    }

    return {
      async startSync() {
        const {account, notes} = getRoot(self);
        self.isStarted = true;
        self.indexRecords(notes.getAllRecords());
        addDisposer(self, notes.addChangeListener(handleNoteChanges));
        addDisposer(self, network.addOnlineListener(self.setOnline));
        // Covers sign-in, the toggle, a purchase and reconnection.
        const stopReaction = reaction(
          () => isRunnable() && account.token,
          scheduler.requestRun,
        );
        addDisposer(self, stopReaction);

        // For lastSyncAt while offline. A run reads the state again.
        await readSyncState(storage).then(self.updateState, () => {});
        await scheduler.requestRun();
      },

      /** Resolves after a run that starts after the call. Never rejects. */
      syncNotes() {
        self.requeueRejectedNotes();
        return scheduler.requestRun();
      },

      /** For leaving the foreground, where timers no longer fire. */
      async flushUploads() {
        if (isUploadDue()) {
          await scheduler.requestRun();
        }
      },

      resolveUploadConsent(isAllowed) {
        self.applyUploadConsent(isAllowed);
        return scheduler.requestRun();
      },
    };
  });
