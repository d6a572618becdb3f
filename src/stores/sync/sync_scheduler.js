import {MINUTE_MS, SECOND_MS} from '../../utils/durations';

const CHANGE_DELAY_MS = 2 * SECOND_MS;
// The last delay repeats.
const RETRY_DELAYS_MS = [30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS];

/** Decides when `executeRun`, which must not reject, is called. */
export function createSyncScheduler({executeRun, isUploadDue}) {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let isStopped = false;
  let changeTimer = null;
  let retryTimer = null;

  function cancelTimers() {
    clearTimeout(changeTimer);
    clearTimeout(retryTimer);
    changeTimer = null;
  }

  async function startQueuedRun() {
    isRunQueued = false;
    cancelTimers();
    if (!isStopped) {
      await executeRun();
    }
  }

  /** Runs never overlap: all requests during one share the run after it. */
  function requestRun() {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startQueuedRun);
    }
    return lastRun;
  }

  function handleChangeTimeout() {
    changeTimer = null;
    if (isUploadDue()) {
      requestRun();
    }
  }

  return {
    requestRun,

    /** Later changes do not postpone the run, so steady typing still syncs. */
    scheduleUpload() {
      if (changeTimer === null && isUploadDue()) {
        changeTimer = setTimeout(handleChangeTimeout, CHANGE_DELAY_MS);
      }
    },

    scheduleRetry(failureCount) {
      const delayIndex = Math.min(failureCount, RETRY_DELAYS_MS.length) - 1;
      retryTimer = setTimeout(requestRun, RETRY_DELAYS_MS[delayIndex]);
    },

    stopRuns() {
      isStopped = true;
      cancelTimers();
    },
  };
}
