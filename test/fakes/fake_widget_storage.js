import {getDefaultWidgetDimensions} from '../../src/utils/widget_sizes';

const SCREEN_WIDTH = 390;

/**
 * An in-memory shared directory; a copied image holds its source URI. Set
 * `readError` or `writeError` to make calls fail.
 */
export function createFakeWidgetStorage(overrides) {
  function getFiles(error) {
    if (error) {
      throw error;
    }
    return widgetStorage.files;
  }

  async function writeFile(path, contents) {
    getFiles(widgetStorage.writeError).set(path, contents);
    widgetStorage.writtenPaths.push(path);
  }

  const widgetStorage = {
    files: new Map(),
    writtenPaths: [],
    readError: null,
    writeError: null,
    reloadCount: 0,
    isPinSupported: true,
    pinnedNoteIds: [],
    configurationResult: null,
    openedUrls: [],

    defaultDimensions: getDefaultWidgetDimensions(SCREEN_WIDTH),
    hasSystemPicker: false,
    canRequestPin: false,

    async listFiles(directory) {
      return [...getFiles(widgetStorage.readError).keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => path.slice(directory.length + 1));
    },
    readFile: async path => getFiles(widgetStorage.readError).get(path) ?? null,
    writeFile,
    copyFile: (sourceUri, path) => writeFile(path, sourceUri),
    async removeFile(path) {
      getFiles(widgetStorage.writeError).delete(path);
    },
    async reloadWidgets() {
      widgetStorage.reloadCount += 1;
    },
    async refreshBindings() {},
    async requestPin(noteId) {
      widgetStorage.pinnedNoteIds.push(noteId);
      return widgetStorage.isPinSupported;
    },
    async completeConfiguration(widgetId, noteId) {
      widgetStorage.configurationResult = {widgetId, noteId};
    },
    async cancelConfiguration() {
      widgetStorage.configurationResult = 'cancelled';
    },
    async openApp(url) {
      widgetStorage.openedUrls.push(url);
    },
    runBackgroundTask: task => task(),
    ...overrides,
  };
  return widgetStorage;
}
