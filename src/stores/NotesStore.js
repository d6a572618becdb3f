import {isTombstone} from '@paperpin/protocol/note_fields';
import {MAX_NOTE_COUNT} from '@paperpin/protocol/note_limits';
import {getRoot} from 'mobx-state-tree';

import {findFreeSlot} from '../utils/board_layout';
import {
  applyNoteChanges,
  createExpiry,
  createNoteRecord,
  createTombstone,
  getNextUpdatedAt,
  NOTE_DEFAULTS,
} from '../utils/note_records';
import {getRemainingTrashDays, getTrashStartTime} from '../utils/trash';
import {NoteRecordsModel} from './notes/NoteRecordsModel';

export const NotesStore = NoteRecordsModel.named('NotesStore')
  .views(self => ({
    getNote(id) {
      const record = self.getRecord(id);
      return record && !isTombstone(record) ? record : undefined;
    },
    getActiveNote(id) {
      const record = self.getRecord(id);
      return record?.deletedAt === null ? record : undefined;
    },
    // A tombstone has no deletedAt, so it is in neither list.
    get activeNotes() {
      return self.getAllRecords().filter(record => record.deletedAt === null);
    },
    get trashedNotes() {
      return self
        .getAllRecords()
        .filter(record => typeof record.deletedAt === 'number');
    },
    get isFull() {
      return self.noteCount >= MAX_NOTE_COUNT;
    },
  }))
  .actions(self => ({
    createNote(fields = {}) {
      if (self.isFull) {
        throw new RangeError(`noteCount is at its limit of ${MAX_NOTE_COUNT}`);
      }
      const {defaultTheme} = getRoot(self).settings;
      const cardSize = fields.cardSize ?? NOTE_DEFAULTS.cardSize;
      const note = createNoteRecord(
        {
          themeId: defaultTheme.id,
          colorHex: defaultTheme.defaultColor,
          ...findFreeSlot(self.activeNotes, cardSize),
          ...fields,
        },
        Date.now(),
      );
      self.putRecords([note]);
      return note;
    },

    /** Returns the updated note, or undefined when it no longer exists. */
    updateNote(id, changes) {
      const note = self.getNote(id);
      if (!note) {
        return undefined;
      }
      const updatedAt = getNextUpdatedAt(note, Date.now());
      const updatedNote = applyNoteChanges(note, {...changes, updatedAt});
      self.putRecords([updatedNote]);
      return updatedNote;
    },

    /** Keeps `updatedAt`, so that Arrange does not change its own order. */
    moveNotes(positions) {
      const movedNotes = [];
      for (const {id, x, y} of positions) {
        const note = self.getNote(id);
        if (note && (note.x !== x || note.y !== y)) {
          movedNotes.push(applyNoteChanges(note, {x, y}));
        }
      }
      return self.putRecords(movedNotes);
    },

    /** For fields that are not synced, such as `reminderId`. */
    updateLocalFields(id, changes) {
      const note = self.getNote(id);
      return self.putRecords(note ? [{...note, ...changes}] : []);
    },

    deleteNote(id) {
      self.updateNote(id, {
        deletedAt: Date.now(),
        deletionReceivedAt: undefined,
      });
      return self.flushWrites();
    },

    restoreNote(id) {
      self.updateNote(id, {deletedAt: null, deletionReceivedAt: undefined});
      return self.flushWrites();
    },

    purgeNotes(ids) {
      const now = Date.now();
      const notes = ids.map(id => self.getNote(id)).filter(Boolean);
      return self.putRecords(notes.map(note => createTombstone(note, now)));
    },

    purgeExpiredNotes() {
      const now = Date.now();
      const expiredNotes = self.trashedNotes.filter(
        note => getRemainingTrashDays(getTrashStartTime(note), now) === 0,
      );
      return self.putRecords(expiredNotes.map(note => createExpiry(note, now)));
    },
  }));
