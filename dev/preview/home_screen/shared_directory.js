import * as keyValue from 'idb-keyval';
import uuid from 'react-native-uuid';

import {
  BINDINGS_PATH,
  getTogglePath,
  WIDGET_FORMAT_VERSION,
} from '../../../src/utils/widget_files';
import {getDefaultWidgetDimensions} from '../../../src/utils/widget_sizes';
import {DEVICE_NAMESPACE, emitDeviceEvent} from '../preview_device';
import {getBindings, getToggleNames} from './widget_state';

// The writes that native widget code makes on a phone, on IndexedDB.

const SCREEN_WIDTH = 390;

export const WIDGET_DIMENSIONS = getDefaultWidgetDimensions(SCREEN_WIDTH);

/** Maps each path to its text, or to a data URL for an image. */
export const sharedDirectory = keyValue.createStore(
  `${DEVICE_NAMESPACE}-widgets`,
  'files',
);

function serializeFile(fields) {
  return JSON.stringify({formatVersion: WIDGET_FORMAT_VERSION, ...fields});
}

export async function readAllFiles() {
  return Object.fromEntries(await keyValue.entries(sharedDirectory));
}

async function updateBindings(getUpdatedBindings) {
  function updateFile(json) {
    const bindings = getBindings({[BINDINGS_PATH]: json});
    return serializeFile({bindings: getUpdatedBindings(bindings)});
  }

  await keyValue.update(BINDINGS_PATH, updateFile, sharedDirectory);
  emitDeviceEvent('reloadWidgets');
  emitDeviceEvent('bindingsChanged');
}

/** Adds a small widget and resolves to its id. */
export async function addBinding(noteId) {
  const widgetId = uuid.v4();
  const binding = {widgetId, noteId, size: 'small', ...WIDGET_DIMENSIONS.small};
  await updateBindings(bindings => [...bindings, binding]);
  return widgetId;
}

export function changeBinding(widgetId, changes) {
  return updateBindings(bindings =>
    bindings.map(binding =>
      binding.widgetId === widgetId ? {...binding, ...changes} : binding,
    ),
  );
}

export function removeBinding(widgetId) {
  return updateBindings(bindings =>
    bindings.filter(binding => binding.widgetId !== widgetId),
  );
}

export async function writeToggle(toggle) {
  const newestName = getToggleNames(await readAllFiles()).at(-1) ?? '0';
  const toggledAt = Math.max(Date.now(), parseInt(newestName, 10) + 1);
  await keyValue.set(
    getTogglePath(`${toggledAt}-${uuid.v4()}.json`),
    serializeFile({...toggle, toggledAt}),
    sharedDirectory,
  );
  emitDeviceEvent('reloadWidgets');
}
