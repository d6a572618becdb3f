import {isTombstone} from '@paperpin/protocol/note_fields';
import {getJsonByteLength} from '@paperpin/protocol/sync_schema';

/**
 * `content` is JSON text, in which NUL and lone surrogates are ASCII escapes.
 * PostgreSQL rejects both characters in text and jsonb values.
 */
export function createNoteRow(note) {
  return {
    id: note.id,
    syncVersion: note.syncVersion,
    updatedAt: note.updatedAt,
    isTombstone: isTombstone(note),
    byteLength: getJsonByteLength(note),
    content: JSON.stringify(note),
  };
}

export function parseNoteRow(row) {
  return JSON.parse(row.content);
}
