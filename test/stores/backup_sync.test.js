import {buildNote} from '../fakes/note_builders';
import {exportFile, importFile} from '../support/backup_files';
import {
  createDevice,
  createSyncedDevice,
  signIn,
  syncDevices,
} from '../support/sync_devices';

describe('a backed-up note whose deletion has synced', () => {
  let device;
  let contents;

  beforeEach(async () => {
    const note = buildNote({title: 'Groceries'});
    device = await createSyncedDevice({notes: [note]});
    contents = await exportFile(device);
    await device.store.notes.purgeNotes([note.id]);
    await syncDevices(device);
  });

  it('survives the sync after its import', async () => {
    await importFile(device, contents);

    await syncDevices(device);

    expect(device.store.notes.activeNotes).toMatchObject([
      {title: 'Groceries', dirty: false},
    ]);
  });

  it('survives on a new device that imports before signing in', async () => {
    const newDevice = await createDevice({server: device.syncApi.server});
    await importFile(newDevice, contents);

    await signIn(newDevice);

    expect(newDevice.store.notes.activeNotes).toMatchObject([
      {title: 'Groceries', dirty: false},
    ]);
  });
});
