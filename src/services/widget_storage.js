import * as fs from '@dr.pogodin/react-native-fs';
import {Dimensions, Linking, NativeModules, Platform} from 'react-native';

import {getDefaultWidgetDimensions} from '../utils/widget_sizes';
import {removePath} from './file_removal';

/** Every `path` and `directory` is relative to the shared widget directory. */
export function createWidgetStorage() {
  const {PaperpinWidgets} = NativeModules;
  const isIos = Platform.OS === 'ios';
  const {width, height} = Dimensions.get('screen');

  async function resolvePath(path) {
    return `${await PaperpinWidgets.getSharedDirectory()}/${path}`;
  }

  async function removeFile(path) {
    await removePath(await resolvePath(path));
  }

  return {
    defaultDimensions: getDefaultWidgetDimensions(Math.min(width, height)),
    hasSystemPicker: isIos,
    canRequestPin: !isIos,

    listFiles: async directory => fs.readdir(await resolvePath(directory)),

    /** Resolves to null when the file does not exist. */
    async readFile(path) {
      const absolutePath = await resolvePath(path);
      const hasFile = await fs.exists(absolutePath);
      return hasFile ? fs.readFile(absolutePath, 'utf8') : null;
    },

    writeFile: (path, contents) =>
      PaperpinWidgets.writeFileAtomically(path, contents),

    async copyFile(sourceUri, path) {
      // copyFile on iOS does not replace an existing file.
      await removeFile(path);
      await fs.copyFile(sourceUri, await resolvePath(path));
    },

    removeFile,
    reloadWidgets: () => PaperpinWidgets.reloadWidgets(),
    refreshBindings: () => PaperpinWidgets.refreshBindings(),
    requestPin: noteId => PaperpinWidgets.requestPin(noteId),
    completeConfiguration: (widgetId, noteId) =>
      PaperpinWidgets.completeConfiguration(widgetId, noteId),
    cancelConfiguration: () => PaperpinWidgets.cancelConfiguration(),
    /** Starts the main activity from the configuration activity. */
    openApp: url => Linking.openURL(url),

    /** Keeps iOS from suspending the app until `task` has settled. */
    async runBackgroundTask(task) {
      if (!isIos) {
        return task();
      }
      // `task` saves the open note, so it must not wait for the native call.
      const pendingTaskId = PaperpinWidgets.beginBackgroundTask();
      try {
        return await task();
      } finally {
        await PaperpinWidgets.endBackgroundTask(await pendingTaskId);
      }
    },
  };
}
