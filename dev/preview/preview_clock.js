import {getDeviceSetting} from './preview_device';

/** The app reads the time only through Date.now. */
export function installPreviewClock() {
  const getSystemTime = Date.now;
  Date.now = () => getSystemTime() + getDeviceSetting('clockOffsetMs');
}
