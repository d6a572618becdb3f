// Paths and formats of the shared widget directory; see docs/widgets.md.
export const WIDGET_FORMAT_VERSION = 1;

export const MANIFEST_PATH = 'widget_manifest.json';
export const BINDINGS_PATH = 'bindings.json';
export const NOTES_DIRECTORY = 'notes';
export const IMAGES_DIRECTORY = 'images';
export const TOGGLES_DIRECTORY = 'toggles';

export function getNotePath(noteId) {
  return `${NOTES_DIRECTORY}/${noteId}.json`;
}

export function getImagePath(fileName) {
  return `${IMAGES_DIRECTORY}/${fileName}`;
}

export function getTogglePath(fileName) {
  return `${TOGGLES_DIRECTORY}/${fileName}`;
}

/** Returns null when `json` is absent, malformed or of another formatVersion. */
export function parseWidgetFile(json) {
  try {
    const file = JSON.parse(json);
    return file?.formatVersion === WIDGET_FORMAT_VERSION ? file : null;
  } catch {
    return null;
  }
}
