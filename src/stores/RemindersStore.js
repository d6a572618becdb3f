import {reaction} from 'mobx';
import {addDisposer, flow, getEnv, getRoot, isAlive} from 'mobx-state-tree';
import uuid from 'react-native-uuid';

import {createNoteUrl} from '../utils/deep_links';
import {getNotificationText, isReminderAffected} from '../utils/reminder_rules';
import {createTaskQueue} from '../utils/task_queue';
import {ReminderRecordsModel} from './reminders/ReminderRecordsModel';
import {createSystemTriggers} from './reminders/system_triggers';

export const RemindersStore = ReminderRecordsModel.named('RemindersStore')
  .props({isNotificationAllowed: true, isExactAlarmAllowed: true})
  .actions(self => {
    const {reminderScheduler} = getEnv(self);
    const systemTriggers = createSystemTriggers(reminderScheduler);
    const runSequentially = createTaskQueue();

    // Nothing runs before the reminders have loaded, so a failed read cannot
    // overwrite them or cancel their triggers.
    async function runTask(task) {
      if (!self.isLoaded) {
        await self.loadReminders();
      }
      return task();
    }

    /** Runs tasks one at a time. Resolves to 'failed' when `task` rejects. */
    function enqueueTask(task) {
      return runSequentially(() => isAlive(self) && runTask(task)).catch(
        () => 'failed',
      );
    }

    function getNotificationContent(noteId) {
      const {notes, settings} = getRoot(self);
      const {t} = settings.i18n;
      return {
        title: t('reminders.title'),
        body:
          getNotificationText(notes.getNote(noteId)) || t('common.untitled'),
        channelName: t('reminders.channelName'),
      };
    }

    /** Updates the triggers and storage. Resolves to the refused note ids. */
    async function commitReminders() {
      self.refreshReminderStates();
      const {scheduledReminders, failedNoteIds} =
        await systemTriggers.updateTriggers(
          self.allReminders,
          getNotificationContent,
        );
      if (!isAlive(self)) {
        throw new Error('The store was destroyed during a commit');
      }
      for (const reminder of scheduledReminders) {
        self.replaceReminder(reminder.noteId, reminder);
      }
      await self.saveReminders();
      return failedNoteIds;
    }

    /** Restores the previous reminder and rejects when the commit fails. */
    async function commitReplacement(noteId, reminder) {
      const previousReminder = self.getReminder(noteId);
      self.replaceReminder(noteId, reminder);
      const failedNoteIds = await commitReminders().catch(() => [noteId]);
      if (failedNoteIds.includes(noteId)) {
        self.replaceReminder(noteId, previousReminder);
        await commitReminders();
        throw new Error(`Cannot commit the reminder of noteId ${noteId}`);
      }
    }

    async function scheduleReminder(noteId, fireAt) {
      // The permission prompt can stay open until after `fireAt`.
      if (fireAt <= Date.now()) {
        return 'past';
      }
      await commitReplacement(noteId, {
        id: uuid.v4(),
        noteId,
        fireAt,
        systemNotificationId: null,
        state: 'scheduled',
      });
      return self.getScheduledReminder(noteId) ? 'scheduled' : 'failed';
    }

    function handleNoteChanges(changes) {
      const hasAffectedReminder = changes.some(
        change =>
          self.remindersByNoteId.has(change.current.id) &&
          isReminderAffected(change),
      );
      if (hasAffectedReminder) {
        enqueueTask(commitReminders);
      }
    }

    function handleDelivery({noteId, fireAt}) {
      return enqueueTask(() => {
        const reminder = self.getScheduledReminder(noteId);
        if (reminder?.fireAt === fireAt) {
          self.replaceReminder(noteId, {
            ...reminder,
            state: 'fired',
            systemNotificationId: null,
          });
        }
        return commitReminders();
      });
    }

    return {
      startReminders() {
        const {links, notes, settings} = getRoot(self);
        const disposers = [
          notes.addChangeListener(handleNoteChanges),
          reminderScheduler.addDeliveryListener(handleDelivery),
          reminderScheduler.addTapListener(noteId =>
            links.openUrl(createNoteUrl(noteId)),
          ),
          reaction(
            () => settings.language,
            () => enqueueTask(commitReminders),
          ),
        ];
        disposers.forEach(disposer => addDisposer(self, disposer));
        return self.reconcileReminders();
      },

      reconcileReminders() {
        return enqueueTask(async () => {
          await systemTriggers.invalidateTriggers();
          await commitReminders();
          await self.refreshPermissions();
        });
      },

      refreshPermissions: flow(function* () {
        const permissions = yield reminderScheduler.getPermissions();
        self.isNotificationAllowed = permissions.isNotificationAllowed;
        self.isExactAlarmAllowed = permissions.isExactAlarmAllowed;
      }),

      /** Resolves to 'scheduled', 'past', 'denied' or 'failed'. */
      async setReminder(noteId, fireAt) {
        if (fireAt <= Date.now()) {
          return 'past';
        }
        return enqueueTask(async () => {
          const permission = await reminderScheduler.permission();
          await self.refreshPermissions();
          return permission === 'denied'
            ? 'denied'
            : scheduleReminder(noteId, fireAt);
        });
      },

      /** Resolves to 'removed' or 'failed'. */
      removeReminder(noteId) {
        return enqueueTask(async () => {
          await commitReplacement(noteId, undefined);
          return 'removed';
        });
      },

      /** Resolves when the system has every change made so far. */
      flushReminders: () => runSequentially(() => {}),
    };
  });
