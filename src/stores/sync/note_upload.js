import {
  MAX_UPLOAD_BYTES,
  MAX_UPLOAD_NOTE_COUNT,
  uploadedNoteSchema,
} from '@paperpin/protocol/sync_schema';
import uuid from 'react-native-uuid';

import {splitIntoBatches} from '../../utils/batches';
import {
  isPendingUpload,
  markUploadUnanswered,
  rebaseRecord,
} from '../../utils/sync_records';
import {
  createUpload,
  getCursorAfterUpload,
  planUploadRetry,
  splitByByteLength,
} from '../../utils/sync_uploads';
import {applyRemoteRecords, parseRemoteRecords} from './note_pull';

const MAX_DEVICE_ID_COUNT = 20;
// A full batch on a slow connection would time out on every retry.
const MAX_RETRY_UPLOAD_BYTES = 256 * 1024;

/**
 * A phone restored from a backup would share a permanent deviceId with its
 * source and overwrite that phone's edits. An id that is saved after the notes
 * of one batch names only versions that every holder of the id has seen.
 */
async function createDeviceId(session) {
  const deviceId = uuid.v4();
  const deviceIds = [...session.root.sync.state.deviceIds, deviceId];
  await session.saveState({deviceIds: deviceIds.slice(-MAX_DEVICE_ID_COUNT)});
  return deviceId;
}

async function prepareUploads(session, noteIds) {
  const {notes, sync} = session.root;
  const records = noteIds
    .map(id => notes.getRecord(id))
    .filter(isPendingUpload)
    .map(markUploadUnanswered);
  notes.putRecords(records);

  const deviceId = await createDeviceId(session);
  const uploads = [];
  for (const record of records) {
    const upload = createUpload(record, deviceId);
    if (uploadedNoteSchema.safeParse(upload).success) {
      uploads.push(upload);
    } else {
      sync.rejectNotes([record.id]);
    }
  }
  return uploads;
}

/** `results` has the order of `uploads`. Resolves to the conflict count. */
async function applyResults(session, uploads, results) {
  const {notes, sync} = session.root;
  const acceptedRecords = [];
  const conflicts = [];
  uploads.forEach((upload, index) => {
    const {syncVersion, conflict} = results[index];
    if (conflict) {
      conflicts.push(conflict);
    } else {
      const record = notes.getRecord(upload.id);
      acceptedRecords.push(rebaseRecord(record, {...upload, syncVersion}));
    }
  });
  notes.putRecords(acceptedRecords);
  applyRemoteRecords(session.root, parseRemoteRecords(session.root, conflicts));
  await session.saveState({
    cursor: getCursorAfterUpload(sync.state.cursor, results),
  });
  return conflicts.length;
}

async function sendBatch(session, uploads) {
  try {
    const {results} = await session.uploadNotes(uploads);
    return await applyResults(session, uploads, results);
  } catch (error) {
    const retryPlan = session.isCurrent() && planUploadRetry(uploads, error);
    if (!retryPlan) {
      throw error;
    }
    session.root.sync.rejectNotes(retryPlan.rejectedIds);
    return sendBatches(session, retryPlan.retryBatches);
  }
}

async function sendBatches(session, batches) {
  let conflictCount = 0;
  for (const uploads of batches.filter(batch => batch.length > 0)) {
    conflictCount += await sendBatch(session, uploads);
  }
  return conflictCount;
}

/** Resolves to the number of uploads that conflicted and were merged. */
export async function uploadPendingNotes(session) {
  const {sync} = session.root;
  const pendingIds = [...sync.pendingIds];
  const totalCount = pendingIds.length;
  const maxBytes =
    sync.failureCount > 0 ? MAX_RETRY_UPLOAD_BYTES : MAX_UPLOAD_BYTES;
  let completedCount = 0;
  let conflictCount = 0;

  for (const noteIds of splitIntoBatches(pendingIds, MAX_UPLOAD_NOTE_COUNT)) {
    if (totalCount > MAX_UPLOAD_NOTE_COUNT) {
      sync.setProgress({completedCount, totalCount});
    }
    const uploads = await prepareUploads(session, noteIds);
    const batches = splitByByteLength(uploads, maxBytes);
    conflictCount += await sendBatches(session, batches);
    completedCount += noteIds.length;
  }
  return conflictCount;
}
