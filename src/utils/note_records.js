import {
  EXPIRY_PURGED_AT,
  getPlainText,
  pickPortableFields,
} from '@paperpin/protocol/note_fields';
import uuid from 'react-native-uuid';

import {getFullText} from './note_text';
import {hashText} from './text_hash';

export const NOTE_DEFAULTS = {
  title: '',
  body: {blocks: []},
  themeId: 'classic',
  fontId: 'device',
  colorHex: '#FFE678',
  paperPattern: 'plain',
  textSize: 17,
  attachment: 'none',
  cardSize: 'M',
  starred: false,
  deletedAt: null,
};

export function compareNewestFirst(first, second) {
  return second.updatedAt - first.updatedAt;
}

/** Returns the same id on every device for the same arguments. */
export function deriveNoteId(noteId, seedText) {
  // uuid.v5 spreads its input as arguments, so long text overflows the stack.
  return uuid.v5(`${noteId} ${hashText(seedText)}`, uuid.OID);
}

export function createLocalRecord(portableNote, localFields) {
  return {
    ...portableNote,
    plainText: getPlainText(portableNote.body),
    reminderId: null,
    syncVersion: 0,
    dirty: true,
    ...localFields,
  };
}

export function createNoteRecord(fields, now) {
  return createLocalRecord({
    id: uuid.v4(),
    ...NOTE_DEFAULTS,
    createdAt: now,
    updatedAt: now,
    ...fields,
  });
}

/** Increases even when `now` is behind the clock that set `updatedAt`. */
export function getNextUpdatedAt(record, now) {
  return Math.max(now, record.updatedAt + 1);
}

function getSyncBase(note) {
  return note.dirty ? note.base : pickPortableFields(note);
}

/** Returns a dirty copy of `note` that remembers its last synced state. */
export function applyNoteChanges(note, changes) {
  return {
    ...note,
    ...changes,
    plainText: changes.body ? getPlainText(changes.body) : note.plainText,
    dirty: true,
    base: getSyncBase(note),
  };
}

/** Holds enough of `note` to detect a later edit or restore, but no text. */
export function createNoteDigest(note) {
  return {textHash: hashText(getFullText(note)), deletedAt: note.deletedAt};
}

export function createTombstone(note, now) {
  const base = getSyncBase(note);
  return {
    id: note.id,
    updatedAt: getNextUpdatedAt(note, now),
    purgedAt: now,
    syncVersion: note.syncVersion,
    dirty: true,
    baseDigest: base && createNoteDigest(base),
  };
}

export function createExpiry(note, now) {
  return {
    ...createTombstone(note, now),
    purgedAt: EXPIRY_PURGED_AT,
    baseDigest: undefined,
  };
}
