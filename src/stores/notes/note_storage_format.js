import {CARD_SIZES, isTombstone} from '@paperpin/protocol/note_fields';

import {splitIntoBatches} from '../../utils/batches';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';
const NOTE_KEY_PREFIX = 'note:';
// SQLite binds at most 999 keys in one statement.
const STORAGE_BATCH_SIZE = 500;

export class NewerFormatError extends Error {}

async function checkFormatVersion(storage) {
  const formatVersion = await storage.getItem(FORMAT_VERSION_KEY);
  if (formatVersion === null) {
    await storage.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  } else if (Number(formatVersion) > FORMAT_VERSION) {
    throw new NewerFormatError(
      `formatVersion ${formatVersion} is newer than ${FORMAT_VERSION}`,
    );
  }
}

// The full schema check costs three times the parse, so launch checks only the
// fields that the Board reads for every note.
function hasNoteShape(record) {
  return (
    typeof record.title === 'string' &&
    typeof record.plainText === 'string' &&
    typeof record.x === 'number' &&
    typeof record.y === 'number' &&
    Array.isArray(record.body?.blocks) &&
    CARD_SIZES.includes(record.cardSize)
  );
}

function parseRecord(json) {
  try {
    const record = JSON.parse(json);
    const hasShape = hasNoteShape(record) || isTombstone(record);
    return hasShape && typeof record.id === 'string' ? record : null;
  } catch {
    return null;
  }
}

/** Unreadable records are counted and left in `storage` as they are. */
export async function readRecords(storage) {
  await checkFormatVersion(storage);
  const keys = await storage.getAllKeys();
  const noteKeys = keys.filter(key => key.startsWith(NOTE_KEY_PREFIX));
  const recordsById = new Map();
  for (const batch of splitIntoBatches(noteKeys, STORAGE_BATCH_SIZE)) {
    for (const json of Object.values(await storage.getMany(batch))) {
      const record = parseRecord(json);
      if (record) {
        recordsById.set(record.id, record);
      }
    }
  }
  return {recordsById, unreadableCount: noteKeys.length - recordsById.size};
}

export async function writeRecords(storage, records) {
  for (const batch of splitIntoBatches(records, STORAGE_BATCH_SIZE)) {
    const entries = batch.map(record => [
      NOTE_KEY_PREFIX + record.id,
      JSON.stringify(record),
    ]);
    await storage.setMany(Object.fromEntries(entries));
  }
}
