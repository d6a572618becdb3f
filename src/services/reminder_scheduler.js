import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import {LIGHT_COLORS} from '../theme/colors';
import {createNotificationEvents} from './notification_events';

const CHANNEL_ID = 'reminders';

const ANDROID_OPTIONS = {
  channelId: CHANNEL_ID,
  category: AndroidCategory.REMINDER,
  smallIcon: 'ic_notification',
  color: LIGHT_COLORS.accent,
  // Without pressAction a tap does nothing.
  pressAction: {id: 'default'},
  // Android 7 has no channels and reads these two from the notification.
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

// notifee renders the body as HTML on Android.
function escapeBody(body) {
  return Platform.OS === 'android'
    ? body.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : body;
}

/** Never prompts. Android reports "not allowed" before the first prompt. */
async function getPermissions() {
  const {authorizationStatus, android} =
    await notifee.getNotificationSettings();
  const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL_ID);
  return {
    isNotificationAllowed:
      authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
      !isChannelBlocked,
    isExactAlarmAllowed: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

/** Prompts if the system allows it. Resolves to 'granted' or 'denied'. */
async function requestPermission() {
  await notifee.requestPermission();
  const {isNotificationAllowed} = await getPermissions();
  return isNotificationAllowed ? 'granted' : 'denied';
}

/** Replaces the pending trigger of `noteId`. Resolves to its system id. */
async function scheduleNotification(noteId, fireAt, content) {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: content.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // An exact alarm without the permission is dropped with no error.
  const {isExactAlarmAllowed} = await getPermissions();
  const alarmType = isExactAlarmAllowed
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  return notifee.createTriggerNotification(
    {
      id: noteId,
      title: content.title,
      body: escapeBody(content.body),
      data: {noteId, fireAt: String(fireAt)},
      android: ANDROID_OPTIONS,
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt,
      alarmManager: {type: alarmType},
    },
  );
}

export function createReminderScheduler() {
  return {
    schedule: scheduleNotification,
    cancel: id => notifee.cancelTriggerNotification(id),
    permission: requestPermission,
    getPermissions,
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    ...createNotificationEvents(),
  };
}
