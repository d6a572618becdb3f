import {DAY_MS, HOUR_MS} from '../../../src/utils/durations';
import {exportFile, importFile} from '../../support/backup_files';
import {CREDENTIALS} from '../../support/credentials';
import {NOTE_ID} from '../../support/shopping_note';
import {
  appendBlock,
  createSyncedPair,
  getBoardTexts,
  START_TIME,
  syncDevices,
  toggleBlock,
} from '../../support/sync_devices';

let server;
let deviceA;
let deviceB;

beforeEach(async () => {
  jest.useFakeTimers({now: START_TIME});
  ({server, deviceA, deviceB} = await createSyncedPair());
});

describe('a deleted note', () => {
  it('moves to the Trash of the other device', async () => {
    deviceA.store.notes.deleteNote(NOTE_ID);

    await syncDevices(deviceA, deviceB);

    expect(deviceB.store.notes.trashedNotes).toMatchObject([{title: 'Shop'}]);
  });

  it('loses its reminder on the other device', async () => {
    await deviceB.store.reminders.setReminder(NOTE_ID, START_TIME + HOUR_MS);
    deviceA.store.notes.deleteNote(NOTE_ID);

    await syncDevices(deviceA, deviceB);
    await jest.advanceTimersByTimeAsync(0);

    expect(deviceB.reminderScheduler.getScheduledIds()).toEqual([]);
  });

  it.each([
    [29, 1],
    [30, 0],
  ])(
    'expires by the local clock (day %i: %i in the Trash)',
    async (dayCount, expectedCount) => {
      jest.setSystemTime(START_TIME - 365 * DAY_MS);
      deviceA.store.notes.deleteNote(NOTE_ID);
      jest.setSystemTime(START_TIME);
      await syncDevices(deviceA, deviceB);

      jest.setSystemTime(START_TIME + dayCount * DAY_MS);
      await deviceB.store.notes.purgeExpiredNotes();

      expect(deviceB.store.notes.trashedNotes).toHaveLength(expectedCount);
    },
  );
});

describe('a purged note', () => {
  it('leaves no text on the server', async () => {
    deviceA.store.notes.purgeNotes([NOTE_ID]);

    await syncDevices(deviceA);

    const storedNotes = await server.getStoredNotes(CREDENTIALS.email);
    expect(JSON.stringify(storedNotes)).not.toContain('milk');
  });

  it('leaves no text in storage before its upload', async () => {
    await deviceA.store.notes.purgeNotes([NOTE_ID]);

    expect([...deviceA.storage.values.values()].join()).not.toContain('milk');
  });

  it('leaves no text in storage after a merge', async () => {
    toggleBlock(deviceB, 0);
    deviceA.store.notes.purgeNotes([NOTE_ID]);
    deviceA.syncApi.dropNextReply();

    await syncDevices(deviceB, deviceA);

    expect([...deviceA.storage.values.values()].join()).not.toContain('milk');
  });

  it('leaves a device that reconnects after 60 days', async () => {
    deviceA.store.notes.purgeNotes([NOTE_ID]);
    await syncDevices(deviceA);
    jest.setSystemTime(START_TIME + 60 * DAY_MS);

    await syncDevices(deviceB);

    expect(deviceB.store.notes.noteCount).toBe(0);
  });

  it('returns to both devices when a backup is imported', async () => {
    const contents = await exportFile(deviceA);
    deviceA.store.notes.purgeNotes([NOTE_ID]);
    await syncDevices(deviceA, deviceB);

    await importFile(deviceA, contents);
    await syncDevices(deviceA, deviceB, deviceA);

    expect([deviceA, deviceB].map(getBoardTexts)).toEqual([
      ['Shop: milk eggs'],
      ['Shop: milk eggs'],
    ]);
  });
});

describe.each([
  ['first', () => syncDevices(deviceA, deviceB, deviceA)],
  ['second', () => syncDevices(deviceB, deviceA, deviceB)],
])('a purge that syncs %s', (_, syncBothDevices) => {
  async function purgeOnDeviceA() {
    deviceA.store.notes.purgeNotes([NOTE_ID]);
    await syncBothDevices();
  }

  it('keeps an unseen text edit on both devices', async () => {
    appendBlock(deviceB, 'jam');

    await purgeOnDeviceA();

    expect([deviceA, deviceB].map(getBoardTexts)).toEqual([
      ['Shop: milk eggs jam'],
      ['Shop: milk eggs jam'],
    ]);
  });

  it('still purges the original id', async () => {
    appendBlock(deviceB, 'jam');

    await purgeOnDeviceA();

    expect(deviceB.store.notes.getNote(NOTE_ID)).toBeUndefined();
  });

  it('keeps an unseen restore', async () => {
    deviceA.store.notes.deleteNote(NOTE_ID);
    await syncDevices(deviceA, deviceB);
    deviceB.store.notes.restoreNote(NOTE_ID);

    await purgeOnDeviceA();

    expect(getBoardTexts(deviceB)).toEqual(['Shop: milk eggs']);
  });

  it.each([
    ['toggle', () => toggleBlock(deviceB, 0)],
    ['drag', () => deviceB.store.notes.updateNote(NOTE_ID, {x: 90})],
    ['purge', () => deviceB.store.notes.purgeNotes([NOTE_ID])],
  ])('overrides an unseen %s', async (changeName, changeNote) => {
    changeNote();

    await purgeOnDeviceA();

    expect(deviceB.store.notes.noteCount).toBe(0);
  });
});
