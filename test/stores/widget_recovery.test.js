import {createFakeStorage} from '../fakes/fake_storage';
import {NOTE_ID} from '../support/shopping_note';
import {
  createBoundWidgetStorage,
  NOTE_PATH,
  readNoteFile,
} from '../support/widget_files';
import {createWidgetTestStore} from '../support/widget_store';

beforeEach(() => jest.useFakeTimers());

describe('deleting a note', () => {
  it.each([
    ['trashed', notes => notes.deleteNote(NOTE_ID)],
    ['purged', notes => notes.purgeNotes([NOTE_ID])],
  ])('leaves a marker for a %s bound note', async (_, removeNote) => {
    const {store, widgetStorage} = await createWidgetTestStore();

    await removeNote(store.notes);
    await jest.advanceTimersByTimeAsync(0);

    expect(readNoteFile(widgetStorage)).toEqual({
      formatVersion: 1,
      id: NOTE_ID,
      deleted: true,
    });
  });

  it.each([
    ['a bound', [{}]],
    ['an unbound', []],
  ])('removes the text of %s note from every file', async (_, bindings) => {
    const {store, widgetStorage} = await createWidgetTestStore({bindings});

    await store.notes.deleteNote(NOTE_ID);
    await jest.advanceTimersByTimeAsync(0);

    expect([...widgetStorage.files.values()].join()).not.toContain('eggs');
  });

  it('removes its images', async () => {
    const {store, widgetStorage} = await createWidgetTestStore();
    await store.widgets.flushSnapshots();

    await store.notes.deleteNote(NOTE_ID);
    await jest.advanceTimersByTimeAsync(0);

    expect(await widgetStorage.listFiles('images')).toEqual([]);
  });

  it('is reverted on the widget by a restore', async () => {
    const {store, widgetStorage} = await createWidgetTestStore();
    await store.notes.deleteNote(NOTE_ID);
    await jest.advanceTimersByTimeAsync(0);

    await store.notes.restoreNote(NOTE_ID);
    await jest.advanceTimersByTimeAsync(0);

    expect(readNoteFile(widgetStorage).title).toBe('Shop');
  });
});

describe('storage failures', () => {
  it('does not mark an unreadable note as deleted', async () => {
    const storage = createFakeStorage({[`note:${NOTE_ID}`]: '{'});

    const {widgetStorage} = await createWidgetTestStore({storage, notes: []});

    expect(readNoteFile(widgetStorage)).toBeNull();
  });

  it('saves a note while widget files cannot be written', async () => {
    const {store, appState, storage, widgetStorage} =
      await createWidgetTestStore();
    widgetStorage.writeError = new Error('ENOSPC');
    store.notes.updateNote(NOTE_ID, {title: 'Market'});

    await appState.setActive(false);

    expect(storage.values.get(`note:${NOTE_ID}`)).toContain('Market');
  });

  it('retries a failed write after 5 seconds', async () => {
    const {store, widgetStorage} = await createWidgetTestStore();
    widgetStorage.writeError = new Error('ENOSPC');
    store.notes.updateNote(NOTE_ID, {title: 'Market'});
    await jest.advanceTimersByTimeAsync(4999);

    widgetStorage.writeError = null;
    await jest.advanceTimersByTimeAsync(1);

    expect(readNoteFile(widgetStorage).title).toBe('Market');
  });

  it('publishes on resume after a launch that could not read files', async () => {
    const readError = new Error('EACCES');
    const widgetStorage = createBoundWidgetStorage([{}], {readError});
    const {appState} = await createWidgetTestStore({widgetStorage});

    widgetStorage.readError = null;
    await appState.setActive(true);

    expect(readNoteFile(widgetStorage).title).toBe('Shop');
  });

  it('regenerates a corrupt note file on resume', async () => {
    const {appState, widgetStorage} = await createWidgetTestStore();
    widgetStorage.files.set(NOTE_PATH, '{');

    await appState.setActive(true);

    expect(readNoteFile(widgetStorage).title).toBe('Shop');
  });
});
