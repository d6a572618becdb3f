import {isTombstone, pickPortableFields} from '@paperpin/protocol/note_fields';
import {MAX_NOTE_COUNT} from '@paperpin/protocol/note_limits';
import {MAX_UPLOAD_BYTES} from '@paperpin/protocol/sync_schema';

import {ApiError} from '../api_error.js';

// A batch of small stale uploads could otherwise request 100 MB of conflicts.
const MAX_CONFLICT_BYTES = 2 * MAX_UPLOAD_BYTES;

function isUploadAccepted(upload, stored) {
  if (!stored) {
    return true;
  }
  const {baseVersion = stored.syncVersion, updatedAt} = upload;
  return baseVersion === stored.syncVersion && updatedAt >= stored.updatedAt;
}

/** Returns the account's note count after `uploads`, without tombstones. */
function getNextNoteCount(noteCount, uploads, metadataById) {
  const isCounted = ({id}) => metadataById.get(id)?.isTombstone === false;
  const purgedNotes = uploads.filter(
    note => isTombstone(note) && isCounted(note),
  );
  const addedNotes = uploads.filter(
    note => !isTombstone(note) && !isCounted(note),
  );

  const availableCount = MAX_NOTE_COUNT - noteCount + purgedNotes.length;
  if (addedNotes.length > availableCount) {
    throw new ApiError(
      'note_limit_reached',
      `An account holds at most ${MAX_NOTE_COUNT} notes`,
      {noteIds: addedNotes.slice(availableCount).map(note => note.id)},
    );
  }
  return noteCount + addedNotes.length - purgedNotes.length;
}

async function readConflicts(transaction, noteIds, metadataById) {
  if (noteIds.length === 0) {
    return [];
  }
  const byteLength = noteIds.reduce(
    (sum, noteId) => sum + metadataById.get(noteId).byteLength,
    0,
  );
  if (byteLength > MAX_CONFLICT_BYTES) {
    throw new ApiError(
      'conflicts_too_large',
      `Conflicts exceed ${MAX_CONFLICT_BYTES} bytes; call GET /notes first`,
    );
  }
  const notes = await transaction.readNotes(noteIds);
  return notes.map(note => ({note, isConflict: true}));
}

async function writeUploads(transaction, uploads, metadataById) {
  if (uploads.length === 0) {
    return [];
  }
  const {syncVersion, noteCount} = transaction.counters;
  const notes = uploads.map((upload, index) => ({
    ...pickPortableFields(upload),
    syncVersion: syncVersion + index + 1,
    deviceId: upload.deviceId,
  }));
  await transaction.writeNotes(notes, {
    syncVersion: syncVersion + notes.length,
    noteCount: getNextNoteCount(noteCount, uploads, metadataById),
  });
  return notes.map(note => ({note, isConflict: false}));
}

/**
 * Applies `uploads` in a transaction that holds the account's lock. Returns
 * `{note, isConflict}` for each upload, where `note` is the stored note.
 */
export async function applyUploads(transaction, uploads) {
  const noteIds = uploads.map(upload => upload.id);
  const metadata = await transaction.readMetadata(noteIds);
  const metadataById = new Map(metadata.map(stored => [stored.id, stored]));

  const acceptedUploads = [];
  const conflictIds = [];
  for (const upload of uploads) {
    if (isUploadAccepted(upload, metadataById.get(upload.id))) {
      acceptedUploads.push(upload);
    } else {
      conflictIds.push(upload.id);
    }
  }

  const results = [
    ...(await readConflicts(transaction, conflictIds, metadataById)),
    ...(await writeUploads(transaction, acceptedUploads, metadataById)),
  ];
  const resultsById = new Map(results.map(result => [result.note.id, result]));
  return noteIds.map(noteId => resultsById.get(noteId));
}
