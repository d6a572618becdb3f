import {useSyncExternalStore} from 'react';

const DEFAULT_SETTINGS = {
  colorScheme: 'system',
  clockOffsetMs: 0,
  isOnline: true,
  isNotificationAllowed: true,
  isExactAlarmAllowed: true,
  // 'purchased', 'pending', 'cancelled', 'failed' or 'unavailable'.
  purchaseOutcome: 'purchased',
  // What the app store has on record: 'none', 'pending' or 'purchased'.
  purchaseState: 'none',
  isAdAvailable: true,
  isOlderSystem: false,
  // 'none', 'read' or 'write'.
  storageFailure: 'none',
};

export const urlParameters = new URLSearchParams(window.location.search);

/** Prefixes all browser storage, so that `?device=b` is a separate phone. */
export const DEVICE_NAMESPACE = `paperpin-${urlParameters.get('device') ?? 'a'}`;

// The app, the home screen and the controls may be in different frames or tabs.
const channel = new BroadcastChannel(DEVICE_NAMESPACE);
const localEvents = new EventTarget();

function dispatchLocalEvent({type, payload}) {
  localEvents.dispatchEvent(new CustomEvent(type, {detail: payload}));
}

channel.addEventListener('message', event => dispatchLocalEvent(event.data));

/** The app handles 'openUrl' (a URL) and 'appState' (isActive). */
export function emitDeviceEvent(type, payload) {
  channel.postMessage({type, payload});
  dispatchLocalEvent({type, payload});
}

/** `type` is an event type or a setting name. Returns the remover. */
export function addDeviceListener(type, listener) {
  const handleEvent = event => listener(event.detail);
  localEvents.addEventListener(type, handleEvent);
  return () => localEvents.removeEventListener(type, handleEvent);
}

function getSettingKey(name) {
  return `${DEVICE_NAMESPACE}:${name}`;
}

// Another tab's localStorage write can arrive after its channel message, so
// settings are read from storage once and then follow the messages.
const settings = {};
for (const [name, defaultValue] of Object.entries(DEFAULT_SETTINGS)) {
  settings[name] =
    JSON.parse(localStorage.getItem(getSettingKey(name))) ?? defaultValue;
  addDeviceListener(name, value => {
    settings[name] = value;
  });
}

export function getDeviceSetting(name) {
  return settings[name];
}

export function setDeviceSetting(name, value) {
  localStorage.setItem(getSettingKey(name), JSON.stringify(value));
  emitDeviceEvent(name, value);
}

export function useDeviceSetting(name) {
  return useSyncExternalStore(
    listener => addDeviceListener(name, listener),
    () => getDeviceSetting(name),
  );
}
