import * as keyValue from 'idb-keyval';

import {
  addBinding,
  changeBinding,
  sharedDirectory,
  WIDGET_DIMENSIONS,
} from '../home_screen/shared_directory';
import {emitDeviceEvent, getDeviceSetting} from '../preview_device';
import {fetchDataUrl} from './data_url';
import {previewDialog} from './preview_dialog';

async function showPinDialog(noteId) {
  const isConfirmed = await previewDialog.requestConfirmation({
    title: 'Add to home screen?',
    message: 'A small Paperpin widget will show this note.',
    confirmLabel: 'Add',
    cancelLabel: 'Cancel',
  });
  if (isConfirmed) {
    await addBinding(noteId);
  }
}

export function createPreviewWidgetStorage() {
  return {
    defaultDimensions: WIDGET_DIMENSIONS,
    hasSystemPicker: false,
    canRequestPin: true,

    async listFiles(directory) {
      const paths = await keyValue.keys(sharedDirectory);
      return paths
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => path.slice(directory.length + 1));
    },
    readFile: async path => (await keyValue.get(path, sharedDirectory)) ?? null,
    writeFile: (path, contents) =>
      keyValue.set(path, contents, sharedDirectory),
    copyFile: async (sourceUri, path) =>
      keyValue.set(path, await fetchDataUrl(sourceUri), sharedDirectory),
    removeFile: path => keyValue.del(path, sharedDirectory),
    reloadWidgets: async () => emitDeviceEvent('reloadWidgets'),
    async refreshBindings() {},

    async requestPin(noteId) {
      const isSupported = !getDeviceSetting('isOlderSystem');
      if (isSupported) {
        showPinDialog(noteId);
      }
      return isSupported;
    },
    async completeConfiguration(widgetId, noteId) {
      await changeBinding(widgetId, {noteId});
      emitDeviceEvent('finishConfiguration');
    },
    cancelConfiguration: async () => emitDeviceEvent('finishConfiguration'),
    openApp: async url => emitDeviceEvent('openUrl', url),
    runBackgroundTask: task => task(),
  };
}
