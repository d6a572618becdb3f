import {noteIdSchema} from '@paperpin/protocol/note_schema';
import {
  uploadBatchSchema,
  uploadedNoteSchema,
} from '@paperpin/protocol/sync_schema';

import {createValidationError, parseInput} from '../api_error.js';

const DUPLICATE_ID_ISSUE = {path: ['id'], message: 'Duplicate id in the batch'};

function createNoteError(note, index, {path, message}) {
  const {data: noteId} = noteIdSchema.safeParse(note?.id);
  return createValidationError(
    {path: ['notes', index, ...path], message},
    {noteIds: noteId ? [noteId] : []},
  );
}

/** Returns the uploads in `body`. Throws at the first invalid note. */
export function parseUploadBatch(body) {
  const {notes} = parseInput(uploadBatchSchema, body);
  const noteIds = new Set();

  return notes.map((note, index) => {
    const {data: upload, error} = uploadedNoteSchema.safeParse(note);
    if (error) {
      throw createNoteError(note, index, error.issues[0]);
    }
    if (noteIds.has(upload.id)) {
      throw createNoteError(note, index, DUPLICATE_ID_ISSUE);
    }
    noteIds.add(upload.id);
    return upload;
  });
}
