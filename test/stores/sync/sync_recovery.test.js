import {MINUTE_MS} from '../../../src/utils/durations';
import {restartTestStore} from '../../support/create_test_store';
import {NOTE_ID} from '../../support/shopping_note';
import {
  appendBlock,
  createDevice,
  createDeviceBackup,
  createSyncedPair,
  getBoardTexts,
  getStoredTitles,
  getUploadedBatches,
  runBeforeNextReply,
  START_TIME,
  syncDevices,
} from '../../support/sync_devices';

let server;
let deviceA;
let deviceB;

beforeEach(async () => {
  jest.useFakeTimers({now: START_TIME});
  ({server, deviceA, deviceB} = await createSyncedPair());
});

describe('an edit during its note’s upload', () => {
  beforeEach(async () => {
    appendBlock(deviceA, 'tea');
    runBeforeNextReply(deviceA, 'uploadNotes', () =>
      appendBlock(deviceA, 'jam'),
    );
    await syncDevices(deviceA);
  });

  it('keeps the note dirty', () => {
    expect(deviceA.store.notes.getNote(NOTE_ID).dirty).toBe(true);
  });

  it('is uploaded by the next run', async () => {
    await jest.advanceTimersByTimeAsync(2000);
    await syncDevices(deviceB);

    expect(getBoardTexts(deviceB)).toEqual(['Shop: milk eggs tea jam']);
  });
});

describe('a failing note write', () => {
  function failNoteWrites({storage}) {
    const {setMany} = storage;
    return jest
      .spyOn(storage, 'setMany')
      .mockImplementation(entries =>
        `note:${NOTE_ID}` in entries
          ? Promise.reject(new Error('ENOSPC'))
          : setMany(entries),
      );
  }

  it('keeps the cursor before the pulled note', async () => {
    appendBlock(deviceA, 'tea');
    const setManySpy = failNoteWrites(deviceB);
    await syncDevices(deviceA, deviceB);
    setManySpy.mockRestore();

    const restartedDevice = await restartTestStore(deviceB);

    expect(getBoardTexts(restartedDevice)).toEqual(['Shop: milk eggs tea']);
  });

  it('prevents the upload of the unsaved edit', async () => {
    runBeforeNextReply(deviceA, 'fetchNotes', () => {
      failNoteWrites(deviceA);
      appendBlock(deviceA, 'tea');
    });

    await syncDevices(deviceA);

    expect(getUploadedBatches(deviceA)).toEqual([]);
  });
});

describe.each([true, false])(
  'a database restore with isEpochRotated %s',
  isEpochRotated => {
    it('is followed by an upload of the notes it lost', async () => {
      const backup = server.createBackup();
      deviceA.store.notes.createNote({title: 'Dentist'});
      await syncDevices(deviceA);
      server.restoreBackup(backup, {isEpochRotated});

      await syncDevices(deviceA);

      expect(await getStoredTitles(deviceA)).toEqual(['Dentist', 'Shop']);
    });

    it('adds the older text as a conflicted copy', async () => {
      const backup = server.createBackup();
      appendBlock(deviceB, 'jam');
      await syncDevices(deviceB);
      server.restoreBackup(backup, {isEpochRotated});

      await syncDevices(deviceB);

      expect(getBoardTexts(deviceB)).toEqual([
        'Shop (conflicted copy): milk eggs',
        'Shop: milk eggs jam',
      ]);
    });

    it('returns a purged note to the Trash', async () => {
      const backup = server.createBackup();
      deviceB.store.notes.purgeNotes([NOTE_ID]);
      await syncDevices(deviceB);
      server.restoreBackup(backup, {isEpochRotated});

      await syncDevices(deviceB);

      expect(deviceB.store.notes.trashedNotes).toMatchObject([{title: 'Shop'}]);
    });
  },
);

it('does not mistake a restored phone for the source of its backup', async () => {
  const restoredDevice = await createDevice(createDeviceBackup(deviceA));
  appendBlock(deviceA, 'tea');
  jest.setSystemTime(START_TIME + MINUTE_MS);
  appendBlock(restoredDevice, 'jam');

  await syncDevices(deviceA, restoredDevice, deviceA);

  expect(getBoardTexts(deviceA)).toEqual([
    'Shop (conflicted copy): milk eggs tea',
    'Shop: milk eggs jam',
  ]);
});
