import {MINUTE_MS} from '../../../src/utils/durations';
import {buildChecklist} from '../../fakes/note_builders';
import {restartTestStore} from '../../support/create_test_store';
import {buildShoppingNote, NOTE_ID} from '../../support/shopping_note';
import {
  appendBlock,
  createSyncedPair,
  getBoardTexts,
  runBeforeNextReply,
  START_TIME,
  syncDevices,
  toggleBlock,
} from '../../support/sync_devices';

let deviceA;
let deviceB;

beforeEach(async () => {
  jest.useFakeTimers({now: START_TIME});
  ({deviceA, deviceB} = await createSyncedPair());
});

function getBodies({store}) {
  return store.notes.activeNotes.map(note => note.body);
}

describe('a lost upload reply', () => {
  beforeEach(() => deviceA.syncApi.dropNextReply());

  it('causes no conflict with further typing', async () => {
    appendBlock(deviceA, 'tea');
    await syncDevices(deviceA);
    appendBlock(deviceA, 'jam');

    await syncDevices(deviceA, deviceB);

    expect(getBoardTexts(deviceB)).toEqual(['Shop: milk eggs tea jam']);
  });

  it('causes no conflict after a restart', async () => {
    appendBlock(deviceA, 'tea');
    await syncDevices(deviceA);
    appendBlock(deviceA, 'jam');
    await deviceA.store.notes.flushWrites();

    const restartedDevice = await restartTestStore(deviceA);

    expect(getBoardTexts(restartedDevice)).toEqual(['Shop: milk eggs tea jam']);
  });

  it('does not revert an undo of the uploaded edit', async () => {
    deviceA.store.notes.updateNote(NOTE_ID, {body: {blocks: []}});
    await syncDevices(deviceA, deviceB);
    deviceB.store.notes.updateNote(NOTE_ID, {starred: true});
    deviceA.store.notes.updateNote(NOTE_ID, {body: buildShoppingNote().body});

    await syncDevices(deviceB, deviceA);

    expect(getBoardTexts(deviceA)).toEqual(['Shop: milk eggs']);
  });
});

describe('a lost upload reply before a change on another device', () => {
  async function uploadWithoutReply() {
    deviceA.syncApi.dropNextReply();
    await syncDevices(deviceA, deviceB);
    jest.setSystemTime(START_TIME + MINUTE_MS);
  }

  it('keeps a toggle that reverts the uploaded one', async () => {
    toggleBlock(deviceA, 0);
    await uploadWithoutReply();
    toggleBlock(deviceA, 0);
    toggleBlock(deviceB, 1);

    await syncDevices(deviceB, deviceA);

    expect(getBodies(deviceA)).toEqual([
      buildChecklist(['milk', 'eggs'], ['eggs']),
    ]);
  });

  it('combines further typing with a remote toggle', async () => {
    appendBlock(deviceA, 'tea');
    await uploadWithoutReply();
    appendBlock(deviceA, 'jam');
    toggleBlock(deviceB, 2);

    await syncDevices(deviceB, deviceA);

    expect(getBodies(deviceA)).toEqual([
      buildChecklist(['milk', 'eggs', 'tea', 'jam'], ['tea']),
    ]);
  });

  it('combines toggles in a note that was new', async () => {
    const body = buildChecklist(['tea', 'jam']);
    const {id} = deviceA.store.notes.createNote({body});
    await uploadWithoutReply();
    toggleBlock(deviceA, 0, id);
    toggleBlock(deviceB, 1, id);

    await syncDevices(deviceB, deviceA);

    expect(deviceA.store.notes.getNote(id).body).toEqual(
      buildChecklist(['tea', 'jam'], ['tea', 'jam']),
    );
  });
});

it('keeps an edit whose upload never reached the server', async () => {
  toggleBlock(deviceA, 0);
  appendBlock(deviceA, 'tea');
  runBeforeNextReply(deviceA, 'fetchNotes', () => {
    deviceA.syncApi.isOffline = true;
  });
  await syncDevices(deviceA);
  deviceA.syncApi.isOffline = false;
  jest.setSystemTime(START_TIME + MINUTE_MS);
  toggleBlock(deviceB, 0);

  await syncDevices(deviceB, deviceA);

  expect(getBoardTexts(deviceA)).toEqual(['Shop: milk eggs tea']);
});
