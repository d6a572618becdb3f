import {
  MAX_PAGE_BYTES,
  MAX_PAGE_NOTE_COUNT,
  pageQuerySchema,
  uploadedNoteSchema,
} from '@paperpin/protocol/sync_schema';

import {ApiError, createValidationError, parseInput} from '../api_error.js';
import {applyUploads} from './note_uploads.js';
import {parseUploadBatch} from './upload_batch.js';

function formatBatchResult({note, isConflict}) {
  const {id, syncVersion} = note;
  return isConflict ? {id, conflict: note} : {id, syncVersion};
}

/** The rules of the note routes. Each method validates its own input. */
export function createNoteService({repository, cryptography}) {
  function storeUploads(account, uploads) {
    return repository.runNoteTransaction(account.userId, transaction => {
      if (!transaction) {
        throw new ApiError('invalid_token', 'The account was deleted');
      }
      return applyUploads(transaction, uploads);
    });
  }

  async function readPage({userId, syncVersion, syncEpoch}, since) {
    if (since === syncVersion) {
      return {notes: [], syncVersion, syncEpoch, hasMore: false};
    }
    const notes = await repository.readChangedNotes(userId, {
      since,
      maxCount: MAX_PAGE_NOTE_COUNT,
      maxBytes: MAX_PAGE_BYTES,
    });
    const cursor = notes.at(-1)?.syncVersion ?? syncVersion;
    const hasMore = cursor < syncVersion;
    return {notes, syncVersion: cursor, syncEpoch, hasMore};
  }

  return {
    async readChanges(account, query) {
      const {since} = parseInput(pageQuerySchema, query);
      if (since <= account.syncVersion) {
        return readPage(account, since);
      }
      // A cursor ahead of the counter proves that the database lost changes.
      const syncEpoch = cryptography.createId();
      await repository.setSyncEpoch(account.userId, syncEpoch);
      return readPage({...account, syncEpoch}, 0);
    },

    /** Resolves to `{note, isConflict}`. */
    async uploadNote(account, noteId, body) {
      const upload = parseInput(uploadedNoteSchema, body);
      if (upload.id !== noteId.toLowerCase()) {
        throw createValidationError({
          path: ['id'],
          message: 'Expected the id in the URL',
        });
      }
      const [result] = await storeUploads(account, [upload]);
      return result;
    },

    async uploadNotes(account, body) {
      const results = await storeUploads(account, parseUploadBatch(body));
      return {results: results.map(formatBatchResult)};
    },
  };
}
