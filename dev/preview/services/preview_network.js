import {addDeviceListener, getDeviceSetting} from '../preview_device';

export const previewNetwork = {
  addOnlineListener(listener) {
    listener(getDeviceSetting('isOnline'));
    return addDeviceListener('isOnline', listener);
  },
};

/** Returns a copy of `syncApi` whose calls fail while the device is offline. */
export function rejectWhileOffline(syncApi) {
  const entries = Object.entries(syncApi).map(([name, sendRequest]) => [
    name,
    async (...parameters) => {
      if (!getDeviceSetting('isOnline')) {
        throw new Error(`${name} failed: the preview device is offline`);
      }
      return sendRequest(...parameters);
    },
  ]);
  return Object.fromEntries(entries);
}
