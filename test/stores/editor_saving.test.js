import {buildNote, buildParagraphs} from '../fakes/note_builders';
import {createTestStore, restartTestStore} from '../support/create_test_store';
import {createEditorStore} from '../support/editor_store';
import {NOTE_ID} from '../support/shopping_note';
import {createSyncedDevice, syncDevices} from '../support/sync_devices';

beforeEach(() => jest.useFakeTimers());

describe('autosave', () => {
  it.each([
    [499, ''],
    [500, 'ab'],
  ])(
    'has stored, %i ms after the last keystroke, %j',
    async (delayMs, expectedText) => {
      const {enterText, getStoredNote} = await createEditorStore();
      enterText('a');
      jest.advanceTimersByTime(400);
      enterText('ab');

      jest.advanceTimersByTime(delayMs);

      expect(getStoredNote().plainText).toBe(expectedText);
    },
  );

  it('saves after three seconds of continuous typing', async () => {
    const {enterText, getStoredNote} = await createEditorStore();

    for (let length = 1; length <= 10; length++) {
      enterText('a'.repeat(length));
      jest.advanceTimersByTime(300);
    }

    expect(getStoredNote().plainText).toBe('aaaaaaaaaa');
  });

  it('writes one note record', async () => {
    const {enterText, noteId, storage} = await createEditorStore();
    storage.writtenKeys.length = 0;

    enterText('a');
    await jest.advanceTimersByTimeAsync(5000);

    expect(storage.writtenKeys.filter(key => key.startsWith('note:'))).toEqual([
      `note:${noteId}`,
    ]);
  });

  it('saves when the app leaves the foreground', async () => {
    const app = await createEditorStore();
    app.enterText('Call Mum');
    jest.advanceTimersByTime(100);

    await app.appState.setActive(false);

    const {store} = await restartTestStore(app);
    expect(store.notes.getNote(app.noteId).plainText).toBe('Call Mum');
  });

  it('saves when another note opens', async () => {
    const {editor, enterText, getStoredNote, notes} = await createEditorStore();
    enterText('Call Mum');

    editor.openNote(notes.createNote().id);

    expect(getStoredNote().plainText).toBe('Call Mum');
  });

  it('leaves a note that was only read unchanged', async () => {
    const {editor, getStoredNote} = await createEditorStore({title: 'Keep'});
    const note = getStoredNote();

    await editor.flushDraft();
    editor.closeNote();

    expect(getStoredNote()).toBe(note);
  });
});

describe('an empty note', () => {
  it.each(['', ' \n '])(
    'with the text %j is discarded on close',
    async text => {
      const {editor, enterText, getStoredNote} = await createEditorStore();
      enterText(text);

      editor.closeNote();

      expect(getStoredNote()).toBeUndefined();
    },
  );

  it('skips the Trash when deleted', async () => {
    const {editor, notes} = await createEditorStore();

    editor.deleteNote();

    expect(notes.trashedNotes).toEqual([]);
  });

  it('is discarded at launch when the app was terminated', async () => {
    const app = await createEditorStore();

    const {store} = await restartTestStore(app);

    expect(store.notes.getNote(app.noteId)).toBeUndefined();
  });

  it('is kept at launch when it came from another device', async () => {
    const note = buildNote({syncVersion: 4, dirty: false});

    const {store} = await createTestStore({notes: [note]});

    expect(store.notes.activeNotes).toEqual([note]);
  });
});

describe('a note whose text was erased', () => {
  const EXPECTED_FIELDS = {
    plainText: 'Call Mum',
    deletedAt: expect.any(Number),
  };

  async function eraseNote() {
    const app = await createEditorStore({
      body: buildParagraphs(['Call Mum']),
      syncVersion: 4,
    });
    for (const text of ['Call', '']) {
      app.enterText(text);
      await jest.advanceTimersByTimeAsync(500);
    }
    return app;
  }

  it('goes to the Trash with its opening text on close', async () => {
    const {editor, getStoredNote} = await eraseNote();

    editor.closeNote();

    expect(getStoredNote()).toMatchObject(EXPECTED_FIELDS);
  });

  it('goes to the Trash with its opening text when the app was terminated', async () => {
    const app = await eraseNote();

    const {store} = await restartTestStore(app);

    expect(store.notes.getNote(app.noteId)).toMatchObject(EXPECTED_FIELDS);
  });

  it('keeps its opening text when the empty note was synced before termination', async () => {
    const device = await createSyncedDevice();
    const {editor} = device.store;
    editor.openNote(NOTE_ID);
    editor.setTitle('');
    editor.setBody({blocks: []});
    await editor.flushDraft();
    await syncDevices(device, device);

    const {store} = await restartTestStore(device);

    expect(store.notes.trashedNotes).toMatchObject([{plainText: 'milk\neggs'}]);
  });

  it('stops storing the erased text once it has new text', async () => {
    const {editor, enterText, getStoredNote} = await eraseNote();

    enterText('Call Dad');
    editor.closeNote();

    expect(JSON.stringify(getStoredNote())).not.toContain('Mum');
  });
});
