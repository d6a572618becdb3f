import {createFakeStorage} from '../fakes/fake_storage';
import {buildNote} from '../fakes/note_builders';
import {
  createTestServices,
  createTestStore,
  restartTestStore,
  stopTestStore,
} from '../support/create_test_store';

beforeEach(() => jest.useFakeTimers());

describe('writing', () => {
  it('keeps a note across a restart', async () => {
    const app = await createTestStore();
    app.store.notes.createNote({title: 'Dentist'});
    await app.store.notes.flushWrites();

    const {store} = await restartTestStore(app);

    expect(store.notes.activeNotes).toMatchObject([{title: 'Dentist'}]);
  });

  it('writes only the changed note', async () => {
    const notes = [buildNote({title: 'A'}), buildNote({id: 'b', title: 'B'})];
    const {store, storage} = await createTestStore({notes});
    storage.writtenKeys = [];

    store.notes.updateNote('b', {title: 'Changed'});
    await store.notes.flushWrites();

    expect(storage.writtenKeys).toEqual(['note:b']);
  });

  it('writes a change made during an earlier write', async () => {
    const {store, storage} = await createTestStore();
    const {id} = store.notes.createNote({title: 'First'});
    await Promise.resolve();

    store.notes.updateNote(id, {title: 'Second'});
    await store.notes.flushWrites();

    expect(storage.values.get(`note:${id}`)).toContain('Second');
  });

  it('reports a rejected write', async () => {
    const {store, storage} = await createTestStore();
    storage.writeError = new Error('ENOSPC');

    store.notes.createNote({title: 'Dentist'});
    await store.notes.flushWrites();

    expect(store.notes.hasWriteError).toBe(true);
  });

  it('leaves no retry timer after the store has stopped', async () => {
    const {store, storage} = await createTestStore();
    storage.writeError = new Error('ENOSPC');
    store.notes.createNote({title: 'Dentist'});

    stopTestStore(store);
    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('retries a rejected write', async () => {
    const {store, storage} = await createTestStore();
    storage.writeError = new Error('ENOSPC');
    const {id} = store.notes.createNote({title: 'Dentist'});
    await store.notes.flushWrites();
    storage.writeError = null;

    await jest.advanceTimersByTimeAsync(5000);

    expect(storage.values.get(`note:${id}`)).toContain('Dentist');
  });
});

describe.each([
  ['invalid JSON', '{"id":"x","title":"Gro'],
  ['null', 'null'],
  ['a record without a body', '{"id":"x","title":"Groceries"}'],
])('with %s stored as a note', (_, json) => {
  function startStore() {
    return createTestStore({
      storage: createFakeStorage({'note:x': json}),
      notes: [buildNote({title: 'Readable'})],
    });
  }

  it('loads the other notes', async () => {
    const {store} = await startStore();

    expect(store.notes.activeNotes).toMatchObject([{title: 'Readable'}]);
  });

  it('counts the unreadable record', async () => {
    const {store} = await startStore();

    expect(store.notes.unreadableCount).toBe(1);
  });

  it('leaves the record untouched', async () => {
    const {storage} = await startStore();

    expect(storage.values.get('note:x')).toBe(json);
  });
});

describe('a failed read', () => {
  async function startUnreadableStore() {
    const services = await createTestServices({
      notes: [buildNote({title: 'Dentist'})],
    });
    services.storage.readError = new Error('database locked');
    return createTestStore(services);
  }

  it('is reported as a failure', async () => {
    const {store} = await startUnreadableStore();

    expect(store.notes.loadState).toBe('failed');
  });

  it('is retried on resume', async () => {
    const {store, storage, appState} = await startUnreadableStore();
    storage.readError = null;

    await appState.setActive(true);

    expect(store.notes.activeNotes).toMatchObject([{title: 'Dentist'}]);
  });
});

it('refuses a store with a newer formatVersion', async () => {
  const storage = createFakeStorage({formatVersion: '2'});

  const {store} = await createTestStore({storage});

  expect(store.notes.loadError).toBe('newerFormat');
});
