import {addDeviceListener, getDeviceSetting} from './preview_device';

const DARK_QUERY = '(prefers-color-scheme: dark)';

/** Call before react-native-web loads: it reads this media query on import. */
export function installPreviewColorScheme() {
  const matchSystemMedia = window.matchMedia.bind(window);
  const systemQuery = matchSystemMedia(DARK_QUERY);
  const listeners = new Set();
  const previewQuery = {
    get matches() {
      const colorScheme = getDeviceSetting('colorScheme');
      // Reading systemQuery.matches would make Chromium skip its change event.
      return colorScheme === 'system'
        ? matchSystemMedia(DARK_QUERY).matches
        : colorScheme === 'dark';
    },
    addListener: listener => listeners.add(listener),
    removeListener: listener => listeners.delete(listener),
  };

  function notifyListeners() {
    listeners.forEach(listener => listener(previewQuery));
  }

  systemQuery.addEventListener('change', notifyListeners);
  addDeviceListener('colorScheme', notifyListeners);
  window.matchMedia = query =>
    query === DARK_QUERY ? previewQuery : matchSystemMedia(query);
}
