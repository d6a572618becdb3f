import isEqual from 'fast-deep-equal';

import {
  getImagePath,
  getNotePath,
  IMAGES_DIRECTORY,
  MANIFEST_PATH,
  NOTES_DIRECTORY,
  parseWidgetFile,
  WIDGET_FORMAT_VERSION,
} from '../../utils/widget_files';
import {getImageNames} from '../../utils/widget_images';

/**
 * Caches the app's files in the shared directory, so that only changed files
 * are written. Calls must not overlap.
 */
export function createSnapshotDirectory(widgetStorage) {
  const filesByPath = new Map();
  let imageNames = new Set();
  let isReloadPending = false;

  async function loadFiles() {
    // iOS does not redraw a locked widget when another one is removed.
    isReloadPending = true;
    filesByPath.clear();
    imageNames = new Set(await widgetStorage.listFiles(IMAGES_DIRECTORY));
    const noteNames = await widgetStorage.listFiles(NOTES_DIRECTORY);
    const notePaths = noteNames.map(name => `${NOTES_DIRECTORY}/${name}`);
    for (const path of [MANIFEST_PATH, ...notePaths]) {
      // An unreadable file is regenerated from the note store.
      const json = await widgetStorage.readFile(path).catch(() => null);
      filesByPath.set(path, parseWidgetFile(json));
    }
  }

  /** Returns the image entries of a note file whose image files exist. */
  function getImages(noteId) {
    const images = filesByPath.get(getNotePath(noteId))?.images ?? [];
    return images.filter(image =>
      getImageNames(image).every(name => imageNames.has(name)),
    );
  }

  async function writeFile(path, fields) {
    const file = {formatVersion: WIDGET_FORMAT_VERSION, ...fields};
    if (!isEqual(file, filesByPath.get(path))) {
      await widgetStorage.writeFile(path, JSON.stringify(file));
      filesByPath.set(path, file);
      isReloadPending = true;
    }
  }

  async function copyImage(uri, name) {
    await widgetStorage.copyFile(uri, getImagePath(name));
    imageNames.add(name);
  }

  async function removeUnusedFiles(noteIds) {
    const usedPaths = new Set([MANIFEST_PATH, ...noteIds.map(getNotePath)]);
    for (const path of filesByPath.keys()) {
      if (!usedPaths.has(path)) {
        await widgetStorage.removeFile(path);
        filesByPath.delete(path);
      }
    }
    const usedNames = new Set(
      noteIds.flatMap(getImages).flatMap(getImageNames),
    );
    for (const name of imageNames) {
      if (!usedNames.has(name)) {
        await widgetStorage.removeFile(getImagePath(name));
        imageNames.delete(name);
      }
    }
  }

  async function reloadChangedWidgets() {
    if (isReloadPending) {
      await widgetStorage.reloadWidgets();
      isReloadPending = false;
    }
  }

  return {
    loadFiles,
    getImages,
    writeFile,
    copyImage,
    removeUnusedFiles,
    reloadChangedWidgets,
  };
}
