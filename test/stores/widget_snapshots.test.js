import {createFakeBilling} from '../fakes/fake_billing';
import {createFakeStorage} from '../fakes/fake_storage';
import {buildNote, buildParagraphs} from '../fakes/note_builders';
import fixture from '../fixtures/widget_state_cases.json';
import {buildShoppingNote, NOTE_ID} from '../support/shopping_note';
import {NOTE_PATH, readManifest, readNoteFile} from '../support/widget_files';
import {
  createWidgetTestStore,
  restartWidgetTestStore,
} from '../support/widget_store';

beforeEach(() => jest.useFakeTimers());

/** Replaces each value by its type, and each list by its first item. */
function getShape(value) {
  if (Array.isArray(value)) {
    return value.slice(0, 1).map(getShape);
  }
  if (value === null || typeof value !== 'object') {
    return typeof value;
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, getShape(item)]),
  );
}

function buildNewerNotes(count) {
  return Array.from({length: count}, (_, index) =>
    buildNote({title: `Note ${index}`, updatedAt: 1798800000000 + index}),
  );
}

function getPickerTitles(widgetStorage) {
  return readManifest(widgetStorage).notes.map(note => note.title);
}

describe('file formats', () => {
  it('writes a manifest of the shape that the state cases use', async () => {
    const {widgetStorage} = await createWidgetTestStore();

    expect(getShape(readManifest(widgetStorage))).toEqual(
      getShape(fixture.baseFiles['widget_manifest.json']),
    );
  });

  it('writes a note file of the shape that the state cases use', async () => {
    const {store, widgetStorage} = await createWidgetTestStore();

    await store.widgets.flushSnapshots();

    expect(getShape(readNoteFile(widgetStorage))).toEqual(
      getShape(fixture.baseFiles['notes/n1.json']),
    );
  });

  it('gives the text fallback a light text colour on dark paper', async () => {
    const notes = [buildShoppingNote({colorHex: '#30343C'})];

    const {widgetStorage} = await createWidgetTestStore({notes});

    expect(readNoteFile(widgetStorage).textColor).toBe('#FFFBF2');
  });
});

describe('manifest', () => {
  it('titles an untitled note with its first line', async () => {
    const body = buildParagraphs(['', 'Call Mum', 'before', 'six']);
    const notes = [buildShoppingNote({title: '', body})];

    const {widgetStorage} = await createWidgetTestStore({notes});

    expect(readManifest(widgetStorage).notes).toEqual([
      {id: NOTE_ID, title: 'Call Mum', subtitle: 'before six'},
    ]);
  });

  it('follows the language setting', async () => {
    const {store, widgetStorage} = await createWidgetTestStore();

    await store.settings.updateSettings({selectedLanguage: 'ko'});
    await jest.advanceTimersByTimeAsync(0);

    expect(readManifest(widgetStorage).strings.deletedTitle).toBe(
      '삭제된 메모',
    );
  });

  it('follows the entitlement', async () => {
    const billing = createFakeBilling({purchaseState: 'purchased'});

    const {widgetStorage} = await createWidgetTestStore({billing});

    expect(readManifest(widgetStorage).premium).toBe(true);
  });

  it('offers the note chosen with Add to Home Screen first', async () => {
    const notes = [buildShoppingNote(), ...buildNewerNotes(60)];
    const {store, widgetStorage} = await createWidgetTestStore({notes});

    await store.widgets.addNoteToHomeScreen(notes[1].id);
    await jest.advanceTimersByTimeAsync(0);

    expect(getPickerTitles(widgetStorage)[0]).toBe('Note 0');
  });

  it('keeps the active widgets after a restart', async () => {
    const app = await createWidgetTestStore({bindings: [{}, {}, {}]});
    await app.store.widgets.activateWidget('3');

    const {widgetStorage} = await restartWidgetTestStore(app);

    expect(readManifest(widgetStorage).activeBindingIds).toEqual(['3', '1']);
  });

  it.each([
    [`{"noteChoices":[{"noteId":"${NOTE_ID}","size":"large"}]}`, NOTE_ID],
    ['{"noteChoices":7}', null],
    ['{"noteChoices":[', null],
  ])('starts with the stored choices %s', async (json, expectedNoteId) => {
    const storage = createFakeStorage({widgets: json});

    const {widgetStorage} = await createWidgetTestStore({storage});

    expect(readManifest(widgetStorage).chosenNoteIds.large).toBe(
      expectedNoteId,
    );
  });
});

describe('published notes', () => {
  it('publishes a bound note beside the 50 newest', async () => {
    const notes = [buildShoppingNote(), ...buildNewerNotes(60)];

    const {widgetStorage} = await createWidgetTestStore({notes});

    expect(await widgetStorage.listFiles('notes')).toHaveLength(51);
  });

  it('publishes text typed 100 ms before the app leaves the foreground', async () => {
    const {store, appState, widgetStorage} = await createWidgetTestStore();
    store.editor.openNote(NOTE_ID);
    store.editor.setTitle('Market');
    await jest.advanceTimersByTimeAsync(100);

    await appState.setActive(false);

    expect(readNoteFile(widgetStorage).title).toBe('Market');
  });

  it('writes two files for a save among 2,000 notes', async () => {
    const notes = [buildShoppingNote(), ...buildNewerNotes(2000)];
    const {store, widgetStorage} = await createWidgetTestStore({notes});
    widgetStorage.writtenPaths = [];

    store.notes.updateNote(NOTE_ID, {title: 'Market'});
    await jest.advanceTimersByTimeAsync(0);

    expect(widgetStorage.writtenPaths).toEqual([
      NOTE_PATH,
      'widget_manifest.json',
    ]);
  });

  it('reloads the widgets after a save', async () => {
    const {store, widgetStorage} = await createWidgetTestStore();
    widgetStorage.reloadCount = 0;

    store.notes.updateNote(NOTE_ID, {title: 'Market'});
    await jest.advanceTimersByTimeAsync(0);

    expect(widgetStorage.reloadCount).toBe(1);
  });

  it('writes nothing at a launch without changes', async () => {
    const app = await createWidgetTestStore();
    await app.store.widgets.flushSnapshots();
    app.widgetStorage.writtenPaths = [];

    const {store, widgetStorage} = await restartWidgetTestStore(app);
    await store.widgets.flushSnapshots();

    expect(widgetStorage.writtenPaths).toEqual([]);
  });

  it('keeps a bound note published while the bindings are unreadable', async () => {
    const notes = [buildShoppingNote(), ...buildNewerNotes(60)];
    const {store, widgetStorage} = await createWidgetTestStore({notes});
    widgetStorage.files.set('bindings.json', '{');

    await store.widgets.refreshWidgets();

    expect(readNoteFile(widgetStorage).title).toBe('Shop');
  });
});
