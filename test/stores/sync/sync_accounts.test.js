import {HOUR_MS} from '../../../src/utils/durations';
import {buildNotes} from '../../fakes/note_builders';
import {restartTestStore} from '../../support/create_test_store';
import {CREDENTIALS, OTHER_CREDENTIALS} from '../../support/credentials';
import {
  appendBlock,
  createDevice,
  createSyncedDevice,
  getBoardTexts,
  getStoredTitles,
  getUploadedBatches,
  runBeforeNextReply,
  signIn,
  signUp,
  syncDevices,
} from '../../support/sync_devices';

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createSyncedDevice();
  const {server} = device.syncApi;
  await signUp(
    await createDevice({server, notes: buildNotes(1)}),
    OTHER_CREDENTIALS,
  );
});

async function switchAccount(credentials) {
  await device.store.account.signOut();
  await signIn(device, credentials);
}

describe('a 401', () => {
  beforeEach(async () => {
    device.store.notes.putRecords(buildNotes(3));
    device.syncApi.server.revokeTokens();
    await syncDevices(device);
  });

  it('expires the session', () => {
    expect(device.store.account.isSessionExpired).toBe(true);
  });

  it('keeps the notes', () => {
    expect(device.store.notes.noteCount).toBe(4);
  });

  it('is not retried', async () => {
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(device.syncApi.requests).toHaveLength(1);
  });

  it('leaves dirty notes to upload once after the next sign-in', async () => {
    await signIn(device);

    expect(getUploadedBatches(device)).toMatchObject([
      [{title: 'Note 0'}, {title: 'Note 1'}, {title: 'Note 2'}],
    ]);
  });
});

describe('signing out', () => {
  it('keeps the notes', async () => {
    await device.store.account.signOut();

    expect(getBoardTexts(device)).toEqual(['Shop: milk eggs']);
  });

  it('needs no consent to resume with the same account', async () => {
    device.store.notes.createNote({title: 'Dentist'});

    await switchAccount(CREDENTIALS);

    expect(await getStoredTitles(device)).toEqual(['Dentist', 'Shop']);
  });

  it('ends the run in progress', async () => {
    appendBlock(device, 'tea');
    runBeforeNextReply(device, 'fetchNotes', device.store.account.signOut);

    await syncDevices(device);

    expect(getUploadedBatches(device)).toEqual([]);
  });
});

describe('signing in to a different account', () => {
  const getOtherAccountTitles = () =>
    getStoredTitles(device, OTHER_CREDENTIALS);

  beforeEach(() => switchAccount(OTHER_CREDENTIALS));

  it('pulls that account from version 0', () => {
    expect(getBoardTexts(device)).toEqual(['Note 0: ', 'Shop: milk eggs']);
  });

  it('uploads nothing before the answer', async () => {
    appendBlock(device, 'tea');

    await syncDevices(device);

    expect(getUploadedBatches(device)).toEqual([]);
  });

  it('still asks for consent after a restart', async () => {
    const {store} = await restartTestStore(device);

    expect(store.sync.isAwaitingUploadConsent).toBe(true);
  });

  it('uploads the notes after consent', async () => {
    await device.store.sync.resolveUploadConsent(true);

    expect(await getOtherAccountTitles()).toEqual(['Note 0', 'Shop']);
  });

  it('uploads only new notes after a refusal', async () => {
    await device.store.sync.resolveUploadConsent(false);
    appendBlock(device, 'tea');
    device.store.notes.createNote({title: 'Dentist'});

    await syncDevices(device);

    expect(await getOtherAccountTitles()).toEqual(['Dentist', 'Note 0']);
  });

  it('keeps a refusal after a restart', async () => {
    await device.store.sync.resolveUploadConsent(false);

    const {store} = await restartTestStore(device);

    expect(store.sync.isAwaitingUploadConsent).toBe(false);
  });

  it('asks only about foreign notes on returning to the first account', async () => {
    await switchAccount(CREDENTIALS);

    expect(device.store.sync.localOnlyCount).toBe(1);
  });
});

it('asks for consent when the stored sync state is unreadable', async () => {
  await device.storage.setItem('sync', '{');

  await switchAccount(OTHER_CREDENTIALS);

  expect(device.store.sync.isAwaitingUploadConsent).toBe(true);
});
