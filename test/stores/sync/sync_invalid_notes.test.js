import {DAY_MS} from '../../../src/utils/durations';
import {restartTestStore} from '../../support/create_test_store';
import {NOTE_ID} from '../../support/shopping_note';
import {
  createSyncedPair,
  getBoardTexts,
  START_TIME,
  syncDevices,
} from '../../support/sync_devices';

describe('a pulled note that fails the schema', () => {
  let device;

  beforeEach(async () => {
    jest.useFakeTimers({now: START_TIME});
    const {deviceA, deviceB} = await createSyncedPair();
    device = deviceA;
    deviceB.store.notes.createNote({title: 'Dentist'});
    await syncDevices(deviceB);
    const page = await device.syncApi.fetchNotes(device.store.account.token, 1);
    const notes = [{...page.notes[0], cardSize: 'XL'}];
    jest
      .spyOn(device.syncApi, 'fetchNotes')
      .mockResolvedValueOnce({...page, notes});
    await syncDevices(device);
  });

  it('is still counted after the next run', async () => {
    await syncDevices(device);

    expect(device.store.sync.rejectedCount).toBe(1);
  });

  it('is fetched again at the next launch', async () => {
    const updatedDevice = await restartTestStore(device);

    expect(getBoardTexts(updatedDevice)).toContain('Dentist: ');
  });

  it('is not fetched again once it has been stored', async () => {
    await restartTestStore(await restartTestStore(device));

    const [, since] = device.syncApi.requests.at(-1).parameters;
    expect(since).toBe(2);
  });

  it('does not make the repeated pull undo an expiry', async () => {
    device.store.notes.deleteNote(NOTE_ID);
    await syncDevices(device);
    jest.setSystemTime(START_TIME + 31 * DAY_MS);

    const {store} = await restartTestStore(device);

    expect(store.notes.trashedNotes).toEqual([]);
  });
});
