import {reaction} from 'mobx';

import {
  buildNote,
  buildNotes,
  buildParagraphs,
} from '../../fakes/note_builders';
import {
  createDevice,
  createSyncedDevice,
  createSyncedPair,
  getBoardTexts,
  getRequestNames,
  getStoredTitles,
  getUploadedBatches,
  signUp,
  syncDevices,
} from '../../support/sync_devices';

// 60 kB as UTF-8.
const LARGE_BODY = buildParagraphs(['한'.repeat(20000)]);

beforeEach(() => jest.useFakeTimers());

function recordProgress({store}) {
  const values = [];
  reaction(
    () => store.sync.progress,
    progress => values.push(progress),
  );
  return values;
}

function getBatchSizes(device) {
  return getUploadedBatches(device).map(batch => batch.length);
}

describe('an upload', () => {
  let device;

  beforeEach(async () => {
    device = await createSyncedDevice();
  });

  async function uploadNotes(notes) {
    device.store.notes.putRecords(notes);
    await syncDevices(device);
  }

  it('of 2,000 notes takes 11 requests', async () => {
    await uploadNotes(buildNotes(2000));

    expect(device.syncApi.requests).toHaveLength(11);
  });

  it('is not downloaded again', async () => {
    await uploadNotes(buildNotes(501));
    device.syncApi.requests = [];

    await syncDevices(device);

    expect(getRequestNames(device)).toEqual(['fetchNotes']);
  });

  it('reports its progress', async () => {
    const progressValues = recordProgress(device);

    await uploadNotes(buildNotes(250));

    expect(progressValues).toEqual([
      {completedCount: 0, totalCount: 250},
      {completedCount: 200, totalCount: 250},
      null,
    ]);
  });

  it('is split above 4 MB', async () => {
    await uploadNotes(buildNotes(80, {body: LARGE_BODY}));

    expect(getBatchSizes(device)).toEqual([40, 40]);
  });

  it('uses small batches after a failed run', async () => {
    device.syncApi.isOffline = true;
    await syncDevices(device);
    device.syncApi.isOffline = false;

    await uploadNotes(buildNotes(8, {body: LARGE_BODY}));

    expect(getBatchSizes(device)).toEqual([4, 4]);
  });

  it('omits a note that is still empty in the Editor', async () => {
    device.store.editor.openNote(device.store.notes.createNote().id);

    await syncDevices(device);

    expect(getUploadedBatches(device)).toEqual([]);
  });

  it('omits the tombstone of a discarded empty note', async () => {
    device.store.editor.openNote(device.store.notes.createNote().id);
    device.store.editor.closeNote();

    await syncDevices(device);

    expect(getUploadedBatches(device)).toEqual([]);
  });

  describe('with a note that the server rejects', () => {
    beforeEach(async () => {
      const notes = buildNotes(3);
      jest
        .spyOn(device.syncApi, 'uploadNotes')
        .mockRejectedValueOnce({status: 422, noteIds: [notes[1].id]});
      await uploadNotes(notes);
    });

    it('stores the other notes', async () => {
      expect(await getStoredTitles(device)).toEqual([
        'Note 0',
        'Note 2',
        'Shop',
      ]);
    });

    it('counts the rejected note', () => {
      expect(device.store.sync.rejectedCount).toBe(1);
    });

    it('is tried again by syncNotes', async () => {
      await device.store.sync.syncNotes();

      expect(await getStoredTitles(device)).toContain('Note 1');
    });
  });
});

describe('an invalid local note', () => {
  const invalidNote = buildNote({title: 'Invalid', textSize: 99});
  let device;

  beforeEach(async () => {
    device = await signUp(
      await createDevice({notes: [invalidNote, ...buildNotes(1)]}),
    );
  });

  it('does not block the others', async () => {
    expect(await getStoredTitles(device)).toEqual(['Note 0']);
  });

  it('is uploaded after a change makes it valid', async () => {
    device.store.notes.updateNote(invalidNote.id, {textSize: 17});

    await jest.advanceTimersByTimeAsync(2000);

    expect(await getStoredTitles(device)).toEqual(['Invalid', 'Note 0']);
  });
});

describe('a download', () => {
  async function createOutdatedDevice(missingNoteCount) {
    const {deviceA, deviceB} = await createSyncedPair();
    deviceB.store.notes.putRecords(buildNotes(missingNoteCount));
    await syncDevices(deviceB);
    return deviceA;
  }

  it('of 2,000 notes takes 4 requests', async () => {
    const device = await createOutdatedDevice(2000);

    await syncDevices(device);

    expect(device.syncApi.requests).toHaveLength(4);
  });

  it('reports its progress', async () => {
    const device = await createOutdatedDevice(501);
    const progressValues = recordProgress(device);

    await syncDevices(device);

    expect(progressValues).toEqual([
      {completedCount: 500, totalCount: null},
      null,
    ]);
  });

  it.each([
    [
      'an invalid block',
      note => ({...note, body: {blocks: [{type: 'image'}]}}),
    ],
    ['null', () => null],
  ])('skips only the note with %s', async (_, corruptNote) => {
    const device = await createOutdatedDevice(2);
    const page = await device.syncApi.fetchNotes(device.store.account.token, 1);
    const notes = [corruptNote(page.notes[0]), page.notes[1]];
    jest
      .spyOn(device.syncApi, 'fetchNotes')
      .mockResolvedValueOnce({...page, notes});

    await syncDevices(device);

    expect(getBoardTexts(device)).toEqual(['Note 1: ', 'Shop: milk eggs']);
  });
});
