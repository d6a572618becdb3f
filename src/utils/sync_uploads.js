import {getByteLength} from '@paperpin/protocol/byte_length';
import {pickPortableFields} from '@paperpin/protocol/note_fields';

import {splitIntoBatches} from './batches';

const CONTENT_TOO_LARGE_STATUS = 413;

export function createUpload(record, deviceId) {
  const baseVersion = record.syncVersion;
  return {...pickPortableFields(record), baseVersion, deviceId};
}

function splitInHalf(uploads) {
  return splitIntoBatches(uploads, Math.ceil(uploads.length / 2));
}

/** Returns batches whose request body has at most `maxBytes`, or one upload. */
export function splitByByteLength(uploads, maxBytes) {
  const byteLength = getByteLength(JSON.stringify({notes: uploads}));
  if (uploads.length <= 1 || byteLength <= maxBytes) {
    return [uploads];
  }
  return splitInHalf(uploads).flatMap(half =>
    splitByByteLength(half, maxBytes),
  );
}

/**
 * Decides how to continue after the request for `uploads` failed with `error`.
 * Returns `{rejectedIds, retryBatches}`, or null when no note caused the error.
 */
export function planUploadRetry(uploads, error) {
  const isRejected = upload => error.noteIds?.includes(upload.id);
  if (uploads.some(isRejected)) {
    return {
      rejectedIds: uploads.filter(isRejected).map(upload => upload.id),
      retryBatches: [uploads.filter(upload => !isRejected(upload))],
    };
  }
  // A proxy can have a lower body limit than the server.
  if (error.status === CONTENT_TOO_LARGE_STATUS) {
    return uploads.length === 1
      ? {rejectedIds: [uploads[0].id], retryBatches: []}
      : {rejectedIds: [], retryBatches: splitInHalf(uploads)};
  }
  return null;
}

/**
 * Advances `cursor` over this device's own uploads, so that the next pull does
 * not download them. A gap in the versions is another device's change.
 */
export function getCursorAfterUpload(cursor, results) {
  let nextCursor = cursor;
  for (const {syncVersion} of results) {
    if (syncVersion === nextCursor + 1) {
      nextCursor = syncVersion;
    }
  }
  return nextCursor;
}
