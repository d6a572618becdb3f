import {addDisposer, getEnv, isAlive} from 'mobx-state-tree';

import {SECOND_MS} from '../../utils/durations';
import {createTaskQueue} from '../../utils/task_queue';
import {getNotePath, MANIFEST_PATH} from '../../utils/widget_files';
import {
  createImageEntry,
  getAppearanceHash,
  getImageNames,
} from '../../utils/widget_images';
import {
  createManifest,
  createNoteFields,
  createPickerRow,
} from './snapshot_contents';
import {createSnapshotDirectory} from './snapshot_directory';

const PUBLISH_RETRY_DELAY_MS = 5 * SECOND_MS;

/** Keeps the manifest, note files and images equal to the state of `root`. */
export function createSnapshotPublisher(root, onPublished) {
  const {widgetStorage, getPaperTheme} = getEnv(root);
  const directory = createSnapshotDirectory(widgetStorage);
  const enqueueTask = createTaskQueue();
  // Records are immutable, so an autosave processes only the note that changed.
  const snapshotsByNote = new WeakMap();
  let isDirectoryLoaded = false;
  let retryTimer = null;
  addDisposer(root, () => clearTimeout(retryTimer));

  function translateKey(key) {
    return root.settings.i18n.t(key, {lng: root.settings.language});
  }

  function getNoteSnapshot(note) {
    const {language} = root.settings;
    if (snapshotsByNote.get(note)?.language !== language) {
      snapshotsByNote.set(note, {
        language,
        hash: getAppearanceHash(note, language),
        pickerRow: createPickerRow(note, translateKey),
        noteFields: createNoteFields(note, getPaperTheme(note.themeId)),
      });
    }
    return snapshotsByNote.get(note);
  }

  function getHash(note) {
    return getNoteSnapshot(note).hash;
  }

  function getCurrentImages(note) {
    return directory
      .getImages(note.id)
      .filter(image => image.uncheckedName.startsWith(getHash(note)));
  }

  function createNoteFile(note, addedImages = []) {
    const images = [...getCurrentImages(note), ...addedImages];
    return {...getNoteSnapshot(note).noteFields, images};
  }

  async function writeSnapshots() {
    if (!isDirectoryLoaded) {
      await directory.loadFiles();
      isDirectoryLoaded = true;
    }
    if (!isAlive(root)) {
      return;
    }
    const {deletedNoteIds, publishedNotes} = root.widgets;
    const pickerRows = publishedNotes.map(
      note => getNoteSnapshot(note).pickerRow,
    );
    const manifest = createManifest(root, pickerRows, translateKey);
    const noteFiles = [
      ...deletedNoteIds.map(id => ({id, deleted: true})),
      ...publishedNotes.map(note => createNoteFile(note)),
    ];
    for (const noteFile of noteFiles) {
      await directory.writeFile(getNotePath(noteFile.id), noteFile);
    }
    await directory.writeFile(MANIFEST_PATH, manifest);
    await directory.reloadChangedWidgets();
    await directory.removeUnusedFiles(noteFiles.map(({id}) => id));
  }

  /** Resolves to whether the files are current. A failure is retried. */
  async function publishSnapshots() {
    let isPublished = true;
    try {
      await enqueueTask(writeSnapshots);
    } catch {
      isPublished = false;
    }
    clearTimeout(retryTimer);
    if (!isAlive(root)) {
      return false;
    }
    if (isPublished) {
      onPublished();
    } else {
      retryTimer = setTimeout(publishSnapshots, PUBLISH_RETRY_DELAY_MS);
    }
    return isPublished;
  }

  async function writeCapture(target, {uris, blockRects}) {
    const note = root.widgets.publishedNotes.find(
      ({id}) => id === target.note.id,
    );
    // The note may have been edited or deleted during the capture.
    if (!note || getHash(note) !== target.hash) {
      return;
    }
    const image = createImageEntry(target, blockRects);
    const noteFile = createNoteFile(note, [image]);
    for (const [index, name] of getImageNames(image).entries()) {
      await directory.copyImage(uris[index], name);
    }
    await directory.writeFile(getNotePath(note.id), noteFile);
    await directory.reloadChangedWidgets();
  }

  /** Returns the `{note, width, height}` without an image, each with its hash. */
  function selectMissingTargets(targets) {
    const hasImage = ({note, width, height}) =>
      getCurrentImages(note).some(
        image => image.width === width && image.height === height,
      );
    return targets
      .filter(target => !hasImage(target))
      .map(target => ({...target, hash: getHash(target.note)}));
  }

  return {
    publishSnapshots,
    publishCapture: (target, capture) =>
      enqueueTask(() => writeCapture(target, capture)),
    selectMissingTargets,
    invalidateDirectory() {
      isDirectoryLoaded = false;
    },
  };
}
