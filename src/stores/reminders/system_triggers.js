import isEqual from 'fast-deep-equal';

// Android allows 50 pending triggers and iOS 64.
const MAX_TRIGGER_COUNT = 50;

/** Tracks the system's pending triggers, so that none is requested twice. */
export function createSystemTriggers(reminderScheduler) {
  let requestsById = new Map();

  // An inexact alarm can still be pending an hour after its `fireAt`.
  function isAwaitingDelivery({state, systemNotificationId}) {
    return (
      state === 'scheduled' ||
      (state === 'fired' && requestsById.has(systemNotificationId))
    );
  }

  async function cancelTrigger(id) {
    await reminderScheduler.cancel(id);
    requestsById.delete(id);
  }

  async function scheduleTrigger(reminder, content) {
    const {noteId, fireAt, systemNotificationId} = reminder;
    if (isEqual(requestsById.get(systemNotificationId), {fireAt, content})) {
      return reminder;
    }
    const id = await reminderScheduler.schedule(noteId, fireAt, content);
    requestsById.set(id, {fireAt, content});
    return {...reminder, systemNotificationId: id};
  }

  return {
    /**
     * Makes the next update request every trigger again. A listed trigger can
     * be wrong: iOS keeps its wall-clock time across a time zone change, and
     * Android drops its alarm on a force stop.
     */
    async invalidateTriggers() {
      const ids = await reminderScheduler.getScheduledIds();
      requestsById = new Map(ids.map(id => [id, null]));
    },

    /**
     * Gives the first of the ordered `reminders` a trigger each and cancels all
     * others. Resolves to `{scheduledReminders, failedNoteIds}`.
     */
    async updateTriggers(reminders, getContent) {
      const nearestReminders = reminders
        .filter(isAwaitingDelivery)
        .slice(0, MAX_TRIGGER_COUNT);
      // The content is read first, because a note can be purged at any await.
      const requests = nearestReminders
        .filter(reminder => reminder.state === 'scheduled')
        .map(reminder => ({reminder, content: getContent(reminder.noteId)}));
      const staleIds = [...requestsById.keys()].filter(id =>
        nearestReminders.every(
          reminder => reminder.systemNotificationId !== id,
        ),
      );
      await Promise.allSettled(staleIds.map(cancelTrigger));

      const scheduledReminders = [];
      const failedNoteIds = [];
      for (const {reminder, content} of requests) {
        try {
          scheduledReminders.push(await scheduleTrigger(reminder, content));
        } catch {
          failedNoteIds.push(reminder.noteId);
        }
      }
      return {scheduledReminders, failedNoteIds};
    },
  };
}
