import {DAY_MS} from '../../../src/utils/durations';
import {CREDENTIALS} from '../../support/credentials';
import {NOTE_ID} from '../../support/shopping_note';
import {
  appendBlock,
  createDevice,
  createSyncedPair,
  getBoardTexts,
  signIn,
  START_TIME,
  syncDevices,
} from '../../support/sync_devices';

let server;
let deviceA;
let deviceB;

beforeEach(async () => {
  jest.useFakeTimers({now: START_TIME});
  ({server, deviceA, deviceB} = await createSyncedPair());
  deviceA.store.notes.deleteNote(NOTE_ID);
  await syncDevices(deviceA);
});

/** Runs the purge check of `device` with its clock `dayCount` days ahead. */
function purgeOnDay({store}, dayCount) {
  jest.setSystemTime(START_TIME + dayCount * DAY_MS);
  store.notes.purgeExpiredNotes();
  jest.setSystemTime(START_TIME);
}

describe.each([
  ['after', () => syncDevices(deviceB)],
  ['without', () => {}],
])('an expiry that arrives %s the deletion', (_, receiveDeletion) => {
  beforeEach(async () => {
    await receiveDeletion();
    purgeOnDay(deviceA, 31);
    await syncDevices(deviceA, deviceB);
  });

  it.each([
    [29, 1],
    [30, 0],
  ])('keeps the local retention (day %i: %i notes)', (dayCount, expected) => {
    purgeOnDay(deviceB, dayCount);

    expect(deviceB.store.notes.trashedNotes).toHaveLength(expected);
  });

  it('leaves no text on the server', async () => {
    const storedNotes = await server.getStoredNotes(CREDENTIALS.email);

    expect(JSON.stringify(storedNotes)).not.toContain('milk');
  });

  it('is undone on every device by a restore', async () => {
    deviceB.store.notes.restoreNote(NOTE_ID);

    await syncDevices(deviceB, deviceA);

    expect(getBoardTexts(deviceA)).toEqual(['Shop: milk eggs']);
  });
});

describe.each([
  ['first', () => syncDevices(deviceA, deviceB, deviceA)],
  ['second', () => syncDevices(deviceB, deviceA, deviceB)],
])('an expiry that syncs %s', (_, syncBothDevices) => {
  async function expireOnDeviceA() {
    purgeOnDay(deviceA, 31);
    await syncBothDevices();
  }

  it('keeps the id of a note that was restored meanwhile', async () => {
    await syncDevices(deviceB);
    deviceB.store.notes.restoreNote(NOTE_ID);

    await expireOnDeviceA();

    expect(deviceB.store.notes.activeNotes).toMatchObject([{id: NOTE_ID}]);
  });

  it('keeps an unseen text edit', async () => {
    appendBlock(deviceB, 'jam');

    await expireOnDeviceA();

    expect(deviceA.store.notes.getNote(NOTE_ID)).toMatchObject({
      plainText: 'milk\neggs\njam',
    });
  });

  it('keeps a note with an unseen drag off the Board', async () => {
    deviceB.store.notes.updateNote(NOTE_ID, {x: 90});

    await expireOnDeviceA();

    expect(getBoardTexts(deviceB)).toEqual([]);
  });

  it('lets Delete forever reach a third device', async () => {
    const deviceC = await signIn(await createDevice({server}));
    await syncDevices(deviceB);
    deviceB.store.notes.purgeNotes([NOTE_ID]);

    await expireOnDeviceA();
    await syncDevices(deviceC);

    expect(deviceC.store.notes.noteCount).toBe(0);
  });
});
