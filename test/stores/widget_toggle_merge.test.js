import {getWidgetState} from '../../dev/preview/home_screen/widget_state';
import {createRootStore} from '../../src/components/app/app_store';
import {buildChecklist} from '../fakes/note_builders';
import {getCheckedStates} from '../support/checked_states';
import {createTestServices, trackTestStore} from '../support/create_test_store';
import {buildShoppingNote, NOTE_ID} from '../support/shopping_note';
import {writeToggle} from '../support/widget_files';
import {
  createWidgetTestStore,
  restartWidgetTestStore,
} from '../support/widget_store';

beforeEach(() => jest.useFakeTimers());

function getStoredStates(store) {
  return getCheckedStates(store.notes.getNote(NOTE_ID));
}

describe('merging toggles', () => {
  it('checks the block at launch', async () => {
    const app = await createWidgetTestStore();
    writeToggle(app.widgetStorage);

    const {store} = await restartWidgetTestStore(app);

    expect(getStoredStates(store)).toEqual([false, true]);
  });

  it('checks the block before the bindings have loaded', async () => {
    const services = await createTestServices({notes: [buildShoppingNote()]});
    writeToggle(services.widgetStorage);
    const store = createRootStore(services);
    trackTestStore(store);
    await store.notes.loadRecords();

    await store.widgets.mergeToggles();

    expect(getStoredStates(store)).toEqual([false, true]);
  });

  it('checks the block on resume', async () => {
    const {store, appState, widgetStorage} = await createWidgetTestStore();
    writeToggle(widgetStorage);

    await appState.setActive(true);

    expect(getStoredStates(store)).toEqual([false, true]);
  });

  it('keeps the toggle of a note whose record is unreadable', async () => {
    const app = await createWidgetTestStore();
    writeToggle(app.widgetStorage);
    await app.storage.setItem(`note:${NOTE_ID}`, '{');

    const {widgetStorage} = await restartWidgetTestStore(app);

    expect(await widgetStorage.listFiles('toggles')).toHaveLength(1);
  });

  it('deletes the merged files', async () => {
    const {store, widgetStorage} = await createWidgetTestStore();
    writeToggle(widgetStorage);

    await store.widgets.mergeToggles();

    expect(await widgetStorage.listFiles('toggles')).toEqual([]);
  });

  it('applies toggles in the order of the taps', async () => {
    const {store, widgetStorage} = await createWidgetTestStore();
    writeToggle(widgetStorage, {checked: false, toggledAt: 1800000000002});
    writeToggle(widgetStorage, {checked: true, toggledAt: 1800000000001});

    await store.widgets.mergeToggles();

    expect(getStoredStates(store)).toEqual([false, false]);
  });

  it('checks only the tapped block after another was inserted above', async () => {
    const {store, widgetStorage} = await createWidgetTestStore();
    const body = buildChecklist(['tea', 'milk', 'eggs']);
    store.notes.updateNote(NOTE_ID, {body});
    writeToggle(widgetStorage);

    await store.widgets.mergeToggles();

    expect(getStoredStates(store)).toEqual([false, false, true]);
  });

  it('keeps a toggle through typing in an Editor that was open', async () => {
    const {store, appState, widgetStorage} = await createWidgetTestStore();
    store.editor.openNote(NOTE_ID);
    await appState.setActive(false);
    writeToggle(widgetStorage);

    const resumption = appState.setActive(true);
    store.editor.setBody(buildChecklist(['milk', 'eggs', 'tea']));
    await resumption;
    await store.editor.flushDraft();

    expect(store.notes.getNote(NOTE_ID).body).toEqual(
      buildChecklist(['milk', 'eggs', 'tea'], ['eggs']),
    );
  });

  it.each([
    ['a truncated file', '{"formatVersion":1,'],
    ['a newer format', '{"formatVersion":2,"checked":true}'],
    ['an unknown note', '{"formatVersion":1,"checked":true,"noteId":"x"}'],
  ])('merges the toggles that follow %s', async (_, json) => {
    const {store, widgetStorage} = await createWidgetTestStore();
    widgetStorage.files.set('toggles/1700000000000-a.json', json);
    writeToggle(widgetStorage);

    await store.widgets.mergeToggles();

    expect(getStoredStates(store)).toEqual([false, true]);
  });

  it('keeps the file while the note cannot be stored', async () => {
    const {store, storage, widgetStorage} = await createWidgetTestStore();
    writeToggle(widgetStorage);
    storage.writeError = new Error('ENOSPC');

    await store.widgets.mergeToggles();
    await store.widgets.mergeToggles();

    expect(await widgetStorage.listFiles('toggles')).toHaveLength(1);
  });
});

describe('a merge interrupted by termination', () => {
  /** The merge makes four writes: record, note file, two toggle deletions. */
  async function interruptMerge(completedWriteCount) {
    const app = await createWidgetTestStore();
    const {store, storage, widgetStorage} = app;
    writeToggle(widgetStorage, {blockIndex: 0, blockText: 'milk'});
    writeToggle(widgetStorage, {toggledAt: 1800000000001});
    let writeCount = 0;
    const spies = [
      [storage, 'setMany'],
      [widgetStorage, 'writeFile'],
      [widgetStorage, 'removeFile'],
    ].map(([service, methodName]) => {
      const performWrite = service[methodName];
      return jest
        .spyOn(service, methodName)
        .mockImplementation((...parameters) => {
          writeCount += 1;
          return writeCount > completedWriteCount
            ? new Promise(() => {})
            : performWrite(...parameters);
        });
    });
    store.widgets.mergeToggles();
    await jest.advanceTimersByTimeAsync(0);
    spies.forEach(spy => spy.mockRestore());
    return app;
  }

  it.each([0, 1, 2, 3, 4])(
    'after %i writes loses no toggle',
    async writeCount => {
      const app = await interruptMerge(writeCount);

      const {store} = await restartWidgetTestStore(app);

      expect(getStoredStates(store)).toEqual([true, true]);
    },
  );

  it.each([0, 1, 2, 3, 4])(
    'after %i writes leaves the widget checked',
    async writeCount => {
      const {widgetStorage} = await interruptMerge(writeCount);

      const files = Object.fromEntries(widgetStorage.files);
      const {note} = getWidgetState(files, {widgetId: '1', noteId: NOTE_ID});

      expect(getCheckedStates(note)).toEqual([true, true]);
    },
  );

  it.each([1, 2, 3, 4])(
    'after %i writes undoes no later edit',
    async writeCount => {
      const app = await interruptMerge(writeCount);
      const body = buildChecklist(['milk', 'eggs']);
      app.store.notes.updateNote(NOTE_ID, {body});
      await app.store.notes.flushWrites();

      const {store} = await restartWidgetTestStore(app);

      expect(getStoredStates(store)).toEqual([false, false]);
    },
  );
});
