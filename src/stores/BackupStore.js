import {MAX_NOTE_COUNT} from '@paperpin/protocol/note_limits';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';

import {
  BackupError,
  createBackupWriter,
  getBackupFileName,
  MAX_BACKUP_BYTES,
  parseBackupEntries,
  parseBackupNote,
} from '../utils/backup_format';
import {
  createImportedRecord,
  positionImportedNotes,
} from '../utils/backup_merge';
import {waitForTimeout} from '../utils/timers';

const NOTES_PER_YIELD = 200;

export const BackupStore = types
  .model('BackupStore', {
    operation: types.maybeNull(types.enumeration(['export', 'import'])),
    // From 0 to 1 while many notes are being processed, otherwise null.
    progress: types.maybeNull(types.number),
  })
  .views(self => ({
    // After a failed load, an export would look like a valid, empty backup.
    get isAvailable() {
      return getRoot(self).notes.loadState === 'loaded' && !self.operation;
    },
  }))
  .actions(self => ({
    setProgress(progress) {
      self.progress = progress;
    },
  }))
  .actions(self => {
    const {filePicker, sharing} = getEnv(self);

    async function forEachWithProgress(items, processItem) {
      for (const [index, item] of items.entries()) {
        if (index > 0 && index % NOTES_PER_YIELD === 0) {
          self.setProgress(index / items.length);
          await waitForTimeout(0);
        }
        processItem(item, index);
      }
      self.setProgress(null);
    }

    const runOperation = flow(function* (operation, task, failureStatus) {
      if (!self.isAvailable) {
        return {status: 'cancelled'};
      }
      self.operation = operation;
      try {
        return yield task();
      } catch (error) {
        return error instanceof BackupError
          ? error.result
          : {status: failureStatus};
      } finally {
        self.operation = null;
        self.progress = null;
      }
    });

    async function shareBackup() {
      const {activeNotes, trashedNotes, unreadableCount} = getRoot(self).notes;
      const notes = [...activeNotes, ...trashedNotes];
      if (notes.length === 0) {
        return {status: 'nothingToExport'};
      }
      const exportedAt = Date.now();
      const writer = createBackupWriter(exportedAt);
      await forEachWithProgress(notes, writer.addNote);
      const shareResult = await sharing.shareTextFile({
        fileName: getBackupFileName(exportedAt),
        mimeType: 'application/json',
        contents: writer.getContents(),
      });
      if (shareResult === 'cancelled') {
        return {status: 'cancelled'};
      }
      const exportedCount = writer.getNoteCount();
      const omittedCount = notes.length + unreadableCount - exportedCount;
      return {status: 'exported', exportedCount, omittedCount};
    }

    async function createImportedRecords(entries) {
      const {notes} = getRoot(self);
      const recordsById = new Map();
      const getRecord = id => recordsById.get(id) ?? notes.getRecord(id);
      await forEachWithProgress(entries, (entry, index) => {
        const note = parseBackupNote(entry, index);
        const record = createImportedRecord(note, getRecord, Date.now());
        if (record) {
          recordsById.set(record.id, record);
        }
      });
      // Sync may have added some of these ids while the loop yielded.
      return [...recordsById.values()].filter(({id}) => !notes.getRecord(id));
    }

    async function importEntries(entries) {
      const {notes} = getRoot(self);
      const newRecords = await createImportedRecords(entries);
      const capacity = Math.max(0, MAX_NOTE_COUNT - notes.noteCount);
      const records = newRecords.slice(0, capacity);
      const activeRecords = records.filter(note => note.deletedAt === null);
      const trashedRecords = records.filter(note => note.deletedAt !== null);
      const isSaved = await notes.putRecords([
        ...positionImportedNotes(activeRecords, notes.activeNotes),
        ...trashedRecords,
      ]);
      return {
        status: 'imported',
        activeCount: activeRecords.length,
        trashedCount: trashedRecords.length,
        skippedCount: entries.length - newRecords.length,
        overLimitCount: newRecords.length - records.length,
        isSaved,
      };
    }

    async function importPickedFile() {
      const file = await filePicker.pickTextFile(MAX_BACKUP_BYTES);
      if (file.status !== 'picked') {
        return {status: file.status};
      }
      return importEntries(parseBackupEntries(file.contents));
    }

    /** Both resolve to `{status, ...details}`; docs/backup.md lists them. */
    return {
      exportBackup: () => runOperation('export', shareBackup, 'exportFailed'),
      importBackup: () =>
        runOperation('import', importPickedFile, 'unreadable'),
    };
  });
