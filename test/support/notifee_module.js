import {
  AppRegistry,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';

// Import this file before notifee. It replaces only the native module, so that
// the library's own validation runs on every call.

const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';

export const notifeeModule = {
  ANDROID_API_LEVEL: 34,
  addListener() {},
  removeListeners() {},
};
NativeModules.NotifeeApiModule = notifeeModule;

const headlessTaskProviders = new Map();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, getTask) =>
    headlessTaskProviders.set(name, getTask),
  );

export function setNotificationSettings({authorizationStatus = 1, alarm = 1}) {
  const settings = {authorizationStatus, android: {alarm}};
  notifeeModule.getNotificationSettings = async () => settings;
  notifeeModule.requestPermission = jest.fn(async () => settings);
}

beforeEach(() => {
  setNotificationSettings({});
  Object.assign(notifeeModule, {
    cancelAllNotificationsWithIds: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    getInitialNotification: async () => null,
    isChannelBlocked: async () => false,
    openAlarmPermissionSettings: jest.fn(),
  });
});

export function emitForegroundEvent(type, notification) {
  DeviceEventEmitter.emit(FOREGROUND_EVENT, {type, detail: {notification}});
}

export function emitBackgroundEvent(type, notification) {
  const event = {type, detail: {notification}};
  if (Platform.OS === 'android') {
    const runTask = headlessTaskProviders.get(FOREGROUND_EVENT)();
    runTask(event);
  } else {
    DeviceEventEmitter.emit(BACKGROUND_EVENT, event);
  }
}
