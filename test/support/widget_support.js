import {reaction} from 'mobx';
import {addDisposer} from 'mobx-state-tree';

import {createFakeWidgetStorage} from '../fakes/fake_widget_storage';
import {buildChecklist, buildNote} from '../fakes/note_builders';
import {createTestStore, stopTestStore} from './create_test_store';

const LINE_HEIGHT = 25;

export const NOTE_ID = '00000000-0000-4000-8000-000000000001';
export const NOTE_PATH = `notes/${NOTE_ID}.json`;

export function buildGroceryNote(fields) {
  const body = buildChecklist(['milk', 'eggs']);
  return buildNote({id: NOTE_ID, title: 'Groceries', body, ...fields});
}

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
    noteUpdatedAt: buildGroceryNote().updatedAt,
    checked: true,
    toggledAt: 1800000000000,
    ...fields,
  };
  const path = `toggles/${toggle.toggledAt}-a.json`;
  widgetStorage.files.set(path, JSON.stringify(toggle));
}

export function readNoteFile(widgetStorage, noteId = NOTE_ID) {
  return JSON.parse(widgetStorage.files.get(`notes/${noteId}.json`) ?? null);
}

export function readManifest(widgetStorage) {
  return JSON.parse(widgetStorage.files.get('widget_manifest.json'));
}

export function createBoundWidgetStorage(bindings, overrides) {
  const widgetStorage = createFakeWidgetStorage(overrides);
  writeBindings(widgetStorage, bindings);
  return widgetStorage;
}

function answerRenderRequest({note, width, onRendered}) {
  const blockRects = note.body.blocks.flatMap((block, blockIndex) => {
    const y = blockIndex * LINE_HEIGHT;
    const rect = {blockIndex, x: 0, y, width, height: LINE_HEIGHT};
    return block.type === 'check' ? [rect] : [];
  });
  onRendered({viewRef: {current: null}, scale: 2, blockRects});
}

/**
 * Starts a store, by default with the grocery note on one widget, and answers
 * its render requests in place of WidgetCaptureHost.
 */
export async function createWidgetTestStore({
  bindings = [{}],
  ...options
} = {}) {
  const app = await createTestStore({
    notes: [buildGroceryNote()],
    widgetStorage: createBoundWidgetStorage(bindings),
    ...options,
  });
  const stopReaction = reaction(
    () => app.store.widgets.renderRequest,
    request => request && answerRenderRequest(request),
  );
  addDisposer(app.store, stopReaction);
  return app;
}

export function restartWidgetTestStore({store, services}) {
  stopTestStore(store);
  return createWidgetTestStore({...services, notes: []});
}
