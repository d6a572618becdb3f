import {flow, getEnv, getRoot, types} from 'mobx-state-tree';

import {DAY_MS} from '../../utils/durations';
import {getReminderState} from '../../utils/reminder_rules';

const STORAGE_KEY = 'reminders';
// A fired reminder keeps a late trigger from being cancelled as an orphan.
const PAST_REMINDER_RETENTION_MS = DAY_MS;

function parseReminders(json) {
  try {
    return JSON.parse(json).map(reminder => [reminder.noteId, reminder]);
  } catch {
    // A corrupt value must not block new reminders permanently.
    return [];
  }
}

/**
 * Holds at most one `{id, noteId, fireAt, systemNotificationId, state}` per
 * note. A note has a `reminderId` exactly while its reminder is scheduled.
 */
export const ReminderRecordsModel = types
  .model('ReminderRecordsModel', {remindersByNoteId: types.map(types.frozen())})
  .volatile(() => ({storedJson: null}))
  .views(self => ({
    get isLoaded() {
      return self.storedJson !== null;
    },
    /** Ordered by `fireAt`. */
    get allReminders() {
      return [...self.remindersByNoteId.values()].sort(
        (first, second) => first.fireAt - second.fireAt,
      );
    },
    getReminder(noteId) {
      return self.remindersByNoteId.get(noteId);
    },
    getScheduledReminder(noteId) {
      const reminder = self.getReminder(noteId);
      return reminder?.state === 'scheduled' ? reminder : undefined;
    },
    findReminderById(reminderId) {
      return self.allReminders.find(reminder => reminder.id === reminderId);
    },
  }))
  .actions(self => {
    const {storage} = getEnv(self);

    function updateNoteReminderId(noteId) {
      const {notes} = getRoot(self);
      const reminderId = self.getScheduledReminder(noteId)?.id ?? null;
      if (notes.getNote(noteId)?.reminderId !== reminderId) {
        notes.updateLocalFields(noteId, {reminderId});
      }
    }

    return {
      loadReminders: flow(function* () {
        const json = (yield storage.getItem(STORAGE_KEY)) ?? '[]';
        self.remindersByNoteId.replace(parseReminders(json));
        self.storedJson = json;
        // A crash between the two writes can leave an id without its reminder.
        getRoot(self)
          .notes.getAllRecords()
          .filter(record => record.reminderId)
          .forEach(note => updateNoteReminderId(note.id));
      }),

      saveReminders: flow(function* () {
        const json = JSON.stringify(self.allReminders);
        if (json !== self.storedJson) {
          yield storage.setItem(STORAGE_KEY, json);
          self.storedJson = json;
        }
      }),

      /** An undefined `reminder` removes the reminder of `noteId`. */
      replaceReminder(noteId, reminder) {
        if (reminder) {
          self.remindersByNoteId.set(noteId, reminder);
        } else {
          self.remindersByNoteId.delete(noteId);
        }
        updateNoteReminderId(noteId);
      },

      refreshReminderStates() {
        const now = Date.now();
        for (const reminder of self.allReminders) {
          const {noteId, fireAt} = reminder;
          const note = getRoot(self).notes.getNote(noteId);
          if (note && now - fireAt < PAST_REMINDER_RETENTION_MS) {
            const state = getReminderState(reminder, note, now);
            self.replaceReminder(noteId, {...reminder, state});
          } else {
            self.replaceReminder(noteId, undefined);
          }
        }
      },
    };
  });
