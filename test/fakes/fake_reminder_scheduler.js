import {createListenerSet} from '../../src/utils/listeners';

/** Records `requests` and fires on demand. Set `error` to make `schedule` fail. */
export function createFakeReminderScheduler(overrides) {
  const deliveryListeners = createListenerSet();
  const tapListeners = createListenerSet();

  const scheduler = {
    triggers: new Map(),
    requests: [],
    isNotificationAllowed: true,
    isExactAlarmAllowed: true,
    // The note whose notification launched the app.
    launchNoteId: null,
    openAlarmSettingsCount: 0,
    error: null,

    async schedule(noteId, fireAt, content) {
      if (scheduler.error) {
        throw scheduler.error;
      }
      const isExact = scheduler.isExactAlarmAllowed;
      const trigger = {noteId, fireAt, isExact, ...content};
      scheduler.requests.push(trigger);
      scheduler.triggers.set(noteId, trigger);
      return noteId;
    },
    async cancel(id) {
      scheduler.triggers.delete(id);
    },
    permission: async () =>
      scheduler.isNotificationAllowed ? 'granted' : 'denied',
    getPermissions: async () => ({
      isNotificationAllowed: scheduler.isNotificationAllowed,
      isExactAlarmAllowed: scheduler.isExactAlarmAllowed,
    }),
    getScheduledIds: () => [...scheduler.triggers.keys()],
    async openAlarmSettings() {
      scheduler.openAlarmSettingsCount += 1;
    },
    addDeliveryListener: deliveryListeners.addListener,
    addTapListener(listener) {
      if (scheduler.launchNoteId) {
        listener(scheduler.launchNoteId);
      }
      return tapListeners.addListener(listener);
    },

    fireTrigger(id) {
      const {noteId, fireAt} = scheduler.triggers.get(id);
      scheduler.triggers.delete(id);
      deliveryListeners.notifyListeners({noteId, fireAt});
    },
    tapNotification: tapListeners.notifyListeners,
    ...overrides,
  };
  return scheduler;
}
