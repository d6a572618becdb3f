import {createListenerSet} from '../../../src/utils/listeners';
import {
  DEVICE_NAMESPACE,
  emitDeviceEvent,
  getDeviceSetting,
} from '../preview_device';
import {previewLinks} from './preview_links';
import {showNotificationBanners} from './preview_notification_banners';

// Polling follows the simulated clock, which a timeout would not.
const POLL_INTERVAL_MS = 500;
const PENDING_KEY = `${DEVICE_NAMESPACE}:pendingNotifications`;
const DELIVERED_KEY = `${DEVICE_NAMESPACE}:deliveredNotifications`;

function readNotifications(key) {
  return JSON.parse(localStorage.getItem(key)) ?? [];
}

function readOtherNotifications(key, noteId) {
  return readNotifications(key).filter(other => other.noteId !== noteId);
}

function putNotification(key, notification) {
  const others = readOtherNotifications(key, notification.noteId);
  localStorage.setItem(key, JSON.stringify([notification, ...others]));
}

function removeNotification(key, noteId) {
  const others = readOtherNotifications(key, noteId);
  localStorage.setItem(key, JSON.stringify(others));
}

export function createPreviewReminderScheduler() {
  const deliveryListeners = createListenerSet();
  const tapListeners = createListenerSet();

  function showDeliveredNotifications() {
    showNotificationBanners(readNotifications(DELIVERED_KEY), {
      onOpen: openNotification,
      onDismiss: dismissNotification,
    });
  }

  function dismissNotification(noteId) {
    removeNotification(DELIVERED_KEY, noteId);
    showDeliveredNotifications();
  }

  function openNotification(noteId) {
    dismissNotification(noteId);
    emitDeviceEvent('appState', true);
    tapListeners.notifyListeners(noteId);
  }

  function deliverDueNotifications() {
    for (const notification of readNotifications(PENDING_KEY)) {
      if (notification.fireAt > Date.now()) {
        continue;
      }
      removeNotification(PENDING_KEY, notification.noteId);
      if (getDeviceSetting('isNotificationAllowed')) {
        putNotification(DELIVERED_KEY, notification);
        showDeliveredNotifications();
        deliveryListeners.notifyListeners(notification);
      }
    }
  }

  showDeliveredNotifications();
  setInterval(deliverDueNotifications, POLL_INTERVAL_MS);

  return {
    async schedule(noteId, fireAt, {title, body}) {
      putNotification(PENDING_KEY, {noteId, fireAt, title, body});
      return noteId;
    },
    cancel: async id => removeNotification(PENDING_KEY, id),
    permission: async () =>
      getDeviceSetting('isNotificationAllowed') ? 'granted' : 'denied',
    getPermissions: async () => ({
      isNotificationAllowed: getDeviceSetting('isNotificationAllowed'),
      isExactAlarmAllowed: getDeviceSetting('isExactAlarmAllowed'),
    }),
    getScheduledIds: async () =>
      readNotifications(PENDING_KEY).map(({noteId}) => noteId),
    openAlarmSettings: previewLinks.openSettings,
    addDeliveryListener: deliveryListeners.addListener,
    addTapListener: tapListeners.addListener,
  };
}
