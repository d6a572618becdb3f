import {createNoteUrl} from '../../../src/utils/deep_links';
import {isFreeWidget} from '../../../src/utils/widget_bindings';
import {
  BINDINGS_PATH,
  getImagePath,
  getNotePath,
  getTogglePath,
  MANIFEST_PATH,
  parseWidgetFile,
} from '../../../src/utils/widget_files';
import {applyWidgetToggle} from '../../../src/utils/widget_toggles';

const PREMIUM_URL = 'app://premium';
const WIDGETS_URL = 'app://widgets';

export function getBindings(files) {
  return parseWidgetFile(files[BINDINGS_PATH])?.bindings ?? [];
}

export function getToggleNames(files) {
  const prefix = getTogglePath('');
  return Object.keys(files)
    .filter(path => path.startsWith(prefix) && path.endsWith('.json'))
    .map(path => path.slice(prefix.length))
    .sort();
}

function isWidgetActive(files, {premium, activeBindingIds}, widgetId) {
  const widgetIds = getBindings(files).map(binding => binding.widgetId);
  return premium || isFreeWidget(widgetIds, activeBindingIds, widgetId);
}

function applyPendingToggles(files, noteFile) {
  return getToggleNames(files)
    .filter(name => !noteFile.appliedToggleNames.includes(name))
    .map(name => parseWidgetFile(files[getTogglePath(name)]))
    .filter(toggle => toggle?.noteId === noteFile.id)
    .reduce(applyWidgetToggle, noteFile);
}

function findNearestImage(files, images, {width, height}) {
  const hasFile = name => name === null || getImagePath(name) in files;
  const getDistance = image =>
    Math.abs(image.width - width) + Math.abs(image.height - height);
  const [nearestImage] = images
    .filter(image => hasFile(image.uncheckedName) && hasFile(image.checkedName))
    .sort((first, second) => getDistance(first) - getDistance(second));
  return nearestImage;
}

/**
 * The rule of docs/widgets.md, which the Swift and Kotlin widgets mirror.
 * `files` maps each path in the shared directory to its contents.
 */
export function getWidgetState(files, widget) {
  const {widgetId, noteId} = widget;
  const url = noteId === null ? WIDGETS_URL : createNoteUrl(noteId);
  const manifest = parseWidgetFile(files[MANIFEST_PATH]);
  if (!manifest) {
    return {kind: 'unavailable', url};
  }
  if (!isWidgetActive(files, manifest, widgetId)) {
    return {kind: 'locked', url: PREMIUM_URL};
  }
  if (noteId === null) {
    return {kind: 'empty', url};
  }
  const noteFile = parseWidgetFile(files[getNotePath(noteId)]);
  if (!noteFile) {
    return {kind: 'unavailable', url};
  }
  if (noteFile.deleted) {
    return {kind: 'deleted', url};
  }
  const note = applyPendingToggles(files, noteFile);
  const image = findNearestImage(files, noteFile.images, widget);
  return {kind: image ? 'image' : 'text', url, note, image};
}
