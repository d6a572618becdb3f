import {createFakeBilling} from '../fakes/fake_billing';
import {buildNote} from '../fakes/note_builders';
import {exportFile, importFile} from '../support/backup_files';
import {createTestStore} from '../support/create_test_store';

const CREDENTIALS = {email: 'owner@example.com', password: 'correct horse'};

function createPremiumDevice(options) {
  const billing = createFakeBilling({purchaseState: 'purchased'});
  return createTestStore({billing, ...options});
}

describe('a backed-up note whose deletion has synced', () => {
  let device;
  let contents;

  beforeEach(async () => {
    const note = buildNote({title: 'Groceries'});
    device = await createPremiumDevice({notes: [note]});
    await device.store.account.signUp(CREDENTIALS);
    await device.store.sync.syncNotes();
    contents = await exportFile(device);
    await device.store.notes.purgeNotes([note.id]);
    await device.store.sync.syncNotes();
  });

  it('survives the sync after its import', async () => {
    await importFile(device, contents);

    await device.store.sync.syncNotes();

    expect(device.store.notes.activeNotes).toMatchObject([
      {title: 'Groceries', dirty: false},
    ]);
  });

  it('survives on a new device that imports before signing in', async () => {
    const newDevice = await createPremiumDevice({syncApi: device.syncApi});
    await importFile(newDevice, contents);

    await newDevice.store.account.signIn(CREDENTIALS);
    await newDevice.store.sync.syncNotes();

    expect(newDevice.store.notes.activeNotes).toMatchObject([
      {title: 'Groceries', dirty: false},
    ]);
  });
});
