import {isTombstone} from '@paperpin/protocol/note_fields';
import {addDisposer, flow, getEnv, isAlive, types} from 'mobx-state-tree';

import {createListenerSet} from '../../utils/listeners';
import {NewerFormatError, readRecords} from './note_storage_format';
import {createNoteWriteQueue} from './note_write_queue';

function countNotes(records) {
  return records.filter(record => record && !isTombstone(record)).length;
}

/**
 * Holds notes and tombstones as immutable plain records and keeps storage equal
 * to them. Records are not observable, which makes launch ten times faster;
 * views observe `revision` instead.
 */
export const NoteRecordsModel = types
  .model('NoteRecordsModel', {
    loadState: types.optional(
      types.enumeration(['loading', 'loaded', 'failed']),
      'loading',
    ),
    loadError: types.maybeNull(types.enumeration(['read', 'newerFormat'])),
    unreadableCount: 0,
    hasWriteError: false,
  })
  .volatile(() => ({revision: {recordsById: new Map()}, noteCount: 0}))
  .views(self => ({
    getRecord(id) {
      return self.revision.recordsById.get(id);
    },
    mayBeUnreadable(id) {
      return self.unreadableCount > 0 && !self.getRecord(id);
    },
    getAllRecords() {
      return [...self.revision.recordsById.values()];
    },
  }))
  .actions(self => {
    const {storage} = getEnv(self);
    const changeListeners = createListenerSet();
    const writeQueue = createNoteWriteQueue(storage, isWritten => {
      if (isAlive(self)) {
        self.setHasWriteError(!isWritten);
      }
    });
    addDisposer(self, writeQueue.stopRetries);

    return {
      loadRecords: flow(function* () {
        self.loadState = 'loading';
        try {
          const {recordsById, unreadableCount} = yield readRecords(storage);
          self.revision = {recordsById};
          self.noteCount = countNotes(self.getAllRecords());
          self.unreadableCount = unreadableCount;
          self.loadError = null;
          self.loadState = 'loaded';
        } catch (error) {
          const isNewerFormat = error instanceof NewerFormatError;
          self.loadError = isNewerFormat ? 'newerFormat' : 'read';
          self.loadState = 'failed';
        }
      }),

      /** Stores `records` as given. Resolves to whether the write succeeded. */
      putRecords(records) {
        if (self.loadState !== 'loaded') {
          throw new Error(`Cannot write notes in loadState ${self.loadState}`);
        }
        if (records.length === 0) {
          return writeQueue.flushWrites();
        }
        const {recordsById} = self.revision;
        const changes = records.map(current => {
          const previous = recordsById.get(current.id);
          recordsById.set(current.id, current);
          return {previous, current};
        });
        const replacedRecords = changes.map(change => change.previous);
        self.noteCount += countNotes(records) - countNotes(replacedRecords);
        self.revision = {recordsById};
        const pendingWrite = writeQueue.enqueueRecords(records);
        changeListeners.notifyListeners(changes);
        return pendingWrite;
      },

      setHasWriteError(hasWriteError) {
        self.hasWriteError = hasWriteError;
      },

      flushWrites: writeQueue.flushWrites,

      /** `listener` receives `[{previous, current}]` after each change. */
      addChangeListener: changeListeners.addListener,
    };
  });
