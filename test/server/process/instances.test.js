import {createSyncApi} from '../../../src/api/SyncApi';
import {spawnScript, startServerProcess} from '../support/server_process';
import {startSmtpListener} from '../support/smtp_listener';
import {createTestDatabase} from '../support/test_database';
import {createCredentials} from '../support/test_server';
import {buildWireNotes} from '../support/wire_notes';

let database;
let smtpListener;
let instances = [];
let syncApis;

// Both instances start at once on an empty database, so their migrations race.
beforeAll(async () => {
  database = await createTestDatabase();
  smtpListener = await startSmtpListener();
  const settings = {DATABASE_URL: database.url, SMTP_URL: smtpListener.url};
  instances = await Promise.all([settings, settings].map(startServerProcess));
  syncApis = instances.map(instance => createSyncApi(instance.url));
});

afterAll(async () => {
  await Promise.all(instances.map(instance => instance.stop()));
  await smtpListener?.stop();
  await database?.drop();
});

async function uploadBatches(syncApi, token, batchSize) {
  for (let batchIndex = 0; batchIndex < 20; batchIndex++) {
    await syncApi.uploadNotes(token, buildWireNotes(batchSize));
  }
}

/** Reads from the instances in turn until `writers` resolves. */
async function readNoteIds(token, writers) {
  const noteIds = new Set();
  let isWriting = true;
  writers.finally(() => {
    isWriting = false;
  });

  let since = 0;
  for (let requestIndex = 0; ; requestIndex++) {
    const wasWriting = isWriting;
    const page = await syncApis[requestIndex % 2].fetchNotes(token, since);
    page.notes.forEach(note => noteIds.add(note.id));
    since = page.syncVersion;
    if (!wasWriting && !page.hasMore) {
      return noteIds;
    }
  }
}

it('gives a cursor every change of concurrent writers', async () => {
  const {token} = await syncApis[0].signUp(createCredentials());
  const writers = syncApis.flatMap(syncApi =>
    [1, 4, 45].map(batchSize => uploadBatches(syncApi, token, batchSize)),
  );

  const noteIds = await readNoteIds(token, Promise.all(writers));

  expect(noteIds.size).toBe(2000);
});

it('shares the count of failed sign-ins', async () => {
  const credentials = createCredentials();
  await Promise.allSettled(Array(10).fill(credentials).map(syncApis[0].signIn));

  await expect(syncApis[1].signIn(credentials)).rejects.toMatchObject({
    status: 429,
  });
});

it('rotates the syncEpoch of every account on command', async () => {
  const [syncApi] = syncApis;
  const sessions = await Promise.all(
    [createCredentials(), createCredentials()].map(syncApi.signUp),
  );
  const fetchPages = () =>
    Promise.all(sessions.map(({token}) => syncApi.fetchNotes(token, 0)));
  const pagesBefore = await fetchPages();

  await spawnScript('server/src/rotate_sync_epochs.js', {
    DATABASE_URL: database.url,
  }).completion;

  const pages = [...pagesBefore, ...(await fetchPages())];
  expect(new Set(pages.map(page => page.syncEpoch)).size).toBe(4);
});
