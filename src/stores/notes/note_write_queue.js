import {SECOND_MS} from '../../utils/durations';
import {createTaskQueue} from '../../utils/task_queue';
import {writeRecords} from './note_storage_format';

const WRITE_RETRY_DELAY_MS = 5 * SECOND_MS;

/** Writes records in order. A record stays queued until its write succeeds. */
export function createNoteWriteQueue(storage, onWriteSettled) {
  const pendingRecordsById = new Map();
  const enqueueTask = createTaskQueue();
  let retryTimer = null;
  let isStopped = false;

  function scheduleRetry() {
    if (!isStopped) {
      retryTimer = setTimeout(flushWrites, WRITE_RETRY_DELAY_MS);
    }
  }

  function stopRetries() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  async function writePendingRecords() {
    clearTimeout(retryTimer);
    const records = [...pendingRecordsById.values()];
    try {
      await writeRecords(storage, records);
    } catch {
      scheduleRetry();
      return false;
    }
    for (const record of records) {
      // A newer version may have been queued during the write.
      if (pendingRecordsById.get(record.id) === record) {
        pendingRecordsById.delete(record.id);
      }
    }
    return true;
  }

  /** Resolves to whether every record queued so far is in storage. */
  function flushWrites() {
    return enqueueTask(async () => {
      const isWritten = await writePendingRecords();
      onWriteSettled(isWritten);
      return isWritten;
    });
  }

  function enqueueRecords(records) {
    records.forEach(record => pendingRecordsById.set(record.id, record));
    return flushWrites();
  }

  return {enqueueRecords, flushWrites, stopRetries};
}
