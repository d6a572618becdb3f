import {createFakeBilling} from '../fakes/fake_billing';
import {createFakeStorage} from '../fakes/fake_storage';
import {createFakeSyncApi} from '../fakes/fake_sync_api';
import {createFakeSyncServer} from '../fakes/fake_sync_server';
import {buildCheckBlock} from '../fakes/note_builders';
import {createTestStore} from './create_test_store';
import {CREDENTIALS} from './credentials';
import {buildShoppingNote, NOTE_ID} from './shopping_note';

export const START_TIME = Date.UTC(2027, 0, 9, 14, 38);

/** Starts a Premium device that is signed out. */
export function createDevice({server, ...options} = {}) {
  return createTestStore({
    billing: createFakeBilling({purchaseState: 'purchased'}),
    syncApi: createFakeSyncApi(server),
    ...options,
  });
}

/** Syncs `devices` one after the other. */
export async function syncDevices(...devices) {
  for (const {store} of devices) {
    await store.sync.syncNotes();
  }
}

export async function signUp(device, credentials = CREDENTIALS) {
  await device.store.account.signUp(credentials);
  await syncDevices(device);
  return device;
}

export async function signIn(device, credentials = CREDENTIALS) {
  await device.store.account.signIn(credentials);
  await syncDevices(device);
  return device;
}

/** Starts a device that has synced the shopping note. */
export async function createSyncedDevice(options) {
  const device = await createDevice({notes: [buildShoppingNote()], ...options});
  await signUp(device);
  device.syncApi.requests = [];
  return device;
}

/** Starts two devices of one account that have both synced the shopping note. */
export async function createSyncedPair() {
  const server = createFakeSyncServer();
  const deviceA = await createSyncedDevice({server});
  const deviceB = await signIn(await createDevice({server}));
  return {server, deviceA, deviceB};
}

/** Returns the options of `createDevice` for a phone restored from `device`. */
export function createDeviceBackup({storage, secureStorage, syncApi}) {
  return {
    server: syncApi.server,
    storage: createFakeStorage(Object.fromEntries(storage.values)),
    secureStorage: createFakeStorage(Object.fromEntries(secureStorage.values)),
  };
}

/** Calls `action` once, while the reply to the next `requestName` is in flight. */
export function runBeforeNextReply({syncApi}, requestName, action) {
  syncApi.onBeforeReply = async ({name}) => {
    if (name === requestName) {
      syncApi.onBeforeReply = null;
      await action();
    }
  };
}

export function appendBlock({store}, text) {
  const {blocks} = store.notes.getNote(NOTE_ID).body;
  store.notes.updateNote(NOTE_ID, {
    body: {blocks: [...blocks, buildCheckBlock(text)]},
  });
}

export function appendDraftBlock({store: {editor}}, text) {
  editor.setBody({
    blocks: [...editor.draft.body.blocks, buildCheckBlock(text)],
  });
}

export function toggleBlock({store}, blockIndex, noteId = NOTE_ID) {
  const blocks = store.notes
    .getNote(noteId)
    .body.blocks.map((block, index) =>
      index === blockIndex ? {...block, checked: !block.checked} : block,
    );
  store.notes.updateNote(noteId, {body: {blocks}});
}

/** Returns 'title: block block' for each note on the Board, sorted. */
export function getBoardTexts({store}) {
  return store.notes.activeNotes
    .map(note => `${note.title}: ${note.plainText.replaceAll('\n', ' ')}`)
    .sort();
}

export async function getStoredTitles({syncApi}, {email} = CREDENTIALS) {
  const notes = await syncApi.server.getStoredNotes(email);
  return notes.map(note => note.title).sort();
}

export function getRequestNames({syncApi}) {
  return syncApi.requests.map(request => request.name);
}

export function getUploadedBatches({syncApi}) {
  return syncApi.requests
    .filter(request => request.name === 'uploadNotes')
    .map(request => request.parameters[1]);
}
