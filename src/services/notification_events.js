import notifee, {EventType} from '@notifee/react-native';
import {Platform} from 'react-native';

import {createListenerSet} from '../utils/listeners';
import {storage} from './storage';

const LAUNCH_TAP_KEY = 'launchNotificationTap';

function getTapId({data}) {
  return `${data.noteId}:${data.fireAt}`;
}

// A launch from Android's recent apps repeats the notification that first
// started the task, even in a new process.
async function getNewLaunchNotification() {
  const launch = await notifee.getInitialNotification();
  if (!launch) {
    return null;
  }
  const tapId = getTapId(launch.notification);
  if (tapId === (await storage.getItem(LAUNCH_TAP_KEY))) {
    return null;
  }
  await storage.setItem(LAUNCH_TAP_KEY, tapId);
  return launch.notification;
}

/** Call it while the bundle loads: Android sends events to a headless app. */
export function createNotificationEvents() {
  const deliveryListeners = createListenerSet();
  let tapListener = null;
  let pendingNoteId = null;
  let lastTapId = null;

  function flushPendingTap() {
    if (tapListener && pendingNoteId) {
      tapListener(pendingNoteId);
      pendingNoteId = null;
    }
  }

  // Android reports a cold-start tap both as an event and as the launch.
  function handleTap(notification) {
    if (notification && getTapId(notification) !== lastTapId) {
      lastTapId = getTapId(notification);
      pendingNoteId = notification.data.noteId;
      flushPendingTap();
    }
  }

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    } else if (type === EventType.DELIVERED) {
      const {noteId, fireAt} = detail.notification.data;
      deliveryListeners.notifyListeners({noteId, fireAt: Number(fireAt)});
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    /** `listener` receives `{noteId, fireAt}`. */
    addDeliveryListener: deliveryListeners.addListener,

    /** `listener` receives the note id, also of a tap made before this call. */
    addTapListener(listener) {
      tapListener = listener;
      flushPendingTap();
      if (Platform.OS === 'android') {
        getNewLaunchNotification()
          .catch(() => null)
          .then(handleTap);
      }
      return () => {
        tapListener = null;
      };
    },
  };
}
