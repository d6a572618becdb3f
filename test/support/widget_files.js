import {createFakeWidgetStorage} from '../fakes/fake_widget_storage';
import {buildShoppingNote, NOTE_ID} from './shopping_note';

export const NOTE_PATH = `notes/${NOTE_ID}.json`;

/** Writes `bindings` as native code does; a binding defaults to small. */
export function writeBindings(widgetStorage, bindings) {
  const file = {
    formatVersion: 1,
    bindings: bindings.map((fields, index) => ({
      widgetId: String(index + 1),
      noteId: NOTE_ID,
      size: 'small',
      width: 158,
      height: 158,
      ...fields,
    })),
  };
  widgetStorage.files.set('bindings.json', JSON.stringify(file));
}

/** Writes a toggle as a widget does; by default it checks "eggs". */
export function writeToggle(widgetStorage, fields) {
  const toggle = {
    formatVersion: 1,
    noteId: NOTE_ID,
    blockIndex: 1,
    blockText: 'eggs',
    noteUpdatedAt: buildShoppingNote().updatedAt,
    checked: true,
    toggledAt: 1800000000000,
    ...fields,
  };
  const path = `toggles/${toggle.toggledAt}-a.json`;
  widgetStorage.files.set(path, JSON.stringify(toggle));
}

export function readNoteFile(widgetStorage) {
  return JSON.parse(widgetStorage.files.get(NOTE_PATH) ?? null);
}

export function readManifest(widgetStorage) {
  return JSON.parse(widgetStorage.files.get('widget_manifest.json'));
}

export function createBoundWidgetStorage(bindings, overrides) {
  const widgetStorage = createFakeWidgetStorage(overrides);
  writeBindings(widgetStorage, bindings);
  return widgetStorage;
}
