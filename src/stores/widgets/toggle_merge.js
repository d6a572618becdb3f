import {getEnv} from 'mobx-state-tree';

import {
  getTogglePath,
  parseWidgetFile,
  TOGGLES_DIRECTORY,
} from '../../utils/widget_files';
import {applyWidgetToggle} from '../../utils/widget_toggles';

// One read error rejects the whole read: merging around a toggle would apply
// it after later ones. A malformed or newer file is skipped and left in place.
async function readToggles(widgetStorage) {
  const names = await widgetStorage.listFiles(TOGGLES_DIRECTORY);
  const toggleNames = names.filter(name => name.endsWith('.json')).sort();
  const toggles = [];
  for (const name of toggleNames) {
    const json = await widgetStorage.readFile(getTogglePath(name));
    const toggle = parseWidgetFile(json);
    if (typeof toggle?.checked === 'boolean') {
      toggles.push({...toggle, name});
    }
  }
  return toggles;
}

function saveToggles(notes, note, toggles) {
  const appliedNames = new Set(note.appliedToggleNames);
  const {body} = toggles
    .filter(toggle => !appliedNames.has(toggle.name))
    .reduce(applyWidgetToggle, note);
  const appliedToggleNames = toggles.map(toggle => toggle.name);
  if (body === note.body) {
    notes.updateLocalFields(note.id, {appliedToggleNames});
  } else {
    notes.updateNote(note.id, {body, appliedToggleNames});
  }
}

/**
 * Applies the toggle files to their notes. A file is deleted only once its note
 * is stored and published; until then `appliedToggleNames` prevents a replay.
 */
export async function mergeToggleFiles(root, publisher) {
  const {widgetStorage} = getEnv(root);
  const {notes, widgets} = root;
  const allToggles = await readToggles(widgetStorage);
  const toggles = allToggles.filter(
    ({noteId}) => !notes.mayBeUnreadable(noteId),
  );
  if (toggles.length === 0) {
    return;
  }
  for (const noteId of new Set(toggles.map(toggle => toggle.noteId))) {
    const note = notes.getNote(noteId);
    if (note) {
      const noteToggles = toggles.filter(toggle => toggle.noteId === noteId);
      saveToggles(notes, note, noteToggles);
    }
  }
  const isStored = await notes.flushWrites();
  // A link at launch merges before the bindings, which publishing needs, are known.
  if (isStored && widgets.isStarted && (await publisher.publishSnapshots())) {
    for (const {name} of toggles) {
      await widgetStorage.removeFile(getTogglePath(name));
    }
  }
}
