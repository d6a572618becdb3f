import {getByteLength} from '@paperpin/protocol/byte_length';
import {noteSchema} from '@paperpin/protocol/note_schema';
import {lightFormat} from 'date-fns/lightFormat';

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1000 * 1000;

const FORMAT_NAME = 'paperpin-backup';
const FORMAT_VERSION = 1;
const NOTE_SEPARATOR = ',\n';

/** `result` is `{status}` plus the values that the user's message names. */
export class BackupError extends Error {
  constructor(status, details) {
    super(`Backup failed with status ${status}`);
    this.result = {status, ...details};
  }
}

export function getBackupFileName(exportedAt) {
  return `${FORMAT_NAME}-${lightFormat(exportedAt, 'yyyy-MM-dd')}.json`;
}

/** Applies the checks of import, so that its output is always importable. */
export function createBackupWriter(exportedAt) {
  const header = `{"format":"${FORMAT_NAME}","formatVersion":${FORMAT_VERSION},"exportedAt":${exportedAt},"notes":[\n`;
  const footer = '\n]}\n';
  const lines = [];
  let byteCount = getByteLength(header + footer);

  return {
    /** Omits a `note` that fails the schema. */
    addNote(note) {
      const {success, data} = noteSchema.safeParse(note);
      if (!success) {
        return;
      }
      const line = JSON.stringify(data);
      byteCount += getByteLength(line + NOTE_SEPARATOR);
      if (byteCount > MAX_BACKUP_BYTES) {
        throw new BackupError('exportTooLarge');
      }
      lines.push(line);
    },
    getNoteCount: () => lines.length,
    getContents: () => header + lines.join(NOTE_SEPARATOR) + footer,
  };
}

function parseJson(contents) {
  // trim also removes a byte order mark.
  const json = contents.trim();
  try {
    return JSON.parse(json);
  } catch {
    const isCorrupt = json === '' || json.includes(`"${FORMAT_NAME}"`);
    throw new BackupError(isCorrupt ? 'corrupt' : 'foreign');
  }
}

/** Returns the unvalidated entries of a backup, for `parseBackupNote`. */
export function parseBackupEntries(contents) {
  const backup = parseJson(contents);
  if (backup?.format !== FORMAT_NAME) {
    throw new BackupError('foreign');
  }
  if (backup.formatVersion > FORMAT_VERSION) {
    throw new BackupError('newerFormat');
  }
  if (backup.formatVersion !== FORMAT_VERSION || !Array.isArray(backup.notes)) {
    throw new BackupError('corrupt');
  }
  return backup.notes;
}

export function parseBackupNote(entry, index) {
  const {success, data} = noteSchema.safeParse(entry);
  if (!success) {
    throw new BackupError('invalidNote', {noteNumber: index + 1});
  }
  return data;
}
