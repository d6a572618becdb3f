import {getByteLength} from '@paperpin/protocol/byte_length';
import {isTombstone} from '@paperpin/protocol/note_fields';

/**
 * `content` is JSON text, in which NUL and lone surrogates are ASCII escapes.
 * PostgreSQL rejects both characters in text and jsonb values.
 */
export function createNoteRow(note) {
  const content = JSON.stringify(note);
  return {
    id: note.id,
    syncVersion: note.syncVersion,
    updatedAt: note.updatedAt,
    isTombstone: isTombstone(note),
    byteLength: getByteLength(content),
    content,
  };
}

export function parseNoteRow(row) {
  return JSON.parse(row.content);
}
