import {arrangeNotes} from '../../../src/utils/board_layout';
import {buildNotes} from '../../fakes/note_builders';
import {
  createDevice,
  signIn,
  signUp,
  syncDevices,
} from '../../support/sync_devices';

beforeEach(() => jest.useFakeTimers());

async function createArrangedDevice(server) {
  const device = await createDevice({server, notes: buildNotes(100)});
  const {notes} = device.store;
  notes.moveNotes(arrangeNotes(notes.activeNotes));
  return device;
}

function countPositions({store}) {
  return new Set(store.notes.activeNotes.map(({x, y}) => `${x},${y}`)).size;
}

it('covers no card when two full Boards merge', async () => {
  const {syncApi} = await signUp(await createArrangedDevice());

  const device = await signIn(await createArrangedDevice(syncApi.server));

  expect(countPositions(device)).toBe(200);
});

describe('100 conflicts in one pull', () => {
  let device;

  beforeEach(async () => {
    const {server} = (await signUp(await createArrangedDevice())).syncApi;
    device = await signIn(await createDevice({server}));
    const {notes} = device.store;
    notes.activeNotes.forEach(({id}) => notes.updateNote(id, {title: 'New'}));
    server.restoreBackup(server.createBackup());
  });

  it('give each copy its own position', async () => {
    await syncDevices(device);

    expect(countPositions(device)).toBe(200);
  });

  it('add their copies in one change of the note store', async () => {
    const {notes} = device.store;
    const noteCounts = new Set();
    notes.addChangeListener(() => noteCounts.add(notes.noteCount));

    await syncDevices(device);

    expect([...noteCounts]).toEqual([100, 200]);
  });
});
