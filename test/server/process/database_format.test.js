import {readFile} from 'node:fs/promises';

import {createSyncApi} from '../../../src/api/SyncApi';
import {startServerProcess} from '../support/server_process';
import {startSmtpListener} from '../support/smtp_listener';
import {createTestDatabase, queryDatabase} from '../support/test_database';
import {buildWireNote} from '../support/wire_notes';

const FIXTURE_PATH = require.resolve('../../fixtures/database_v1.sql');
const TOKEN = 'token-1';

describe('a database of the first migration', () => {
  let database;
  let smtpListener;
  let server;
  let syncApi;

  beforeEach(async () => {
    database = await createTestDatabase();
    await queryDatabase(database.url, await readFile(FIXTURE_PATH, 'utf8'));
    smtpListener = await startSmtpListener();
    server = await startServerProcess({
      DATABASE_URL: database.url,
      SMTP_URL: smtpListener.url,
    });
    syncApi = createSyncApi(server.url);
  });

  afterEach(async () => {
    await server?.stop();
    await Promise.all([smtpListener?.stop(), database?.drop()]);
  });

  it('serves its records to its session', async () => {
    const {notes} = await syncApi.fetchNotes(TOKEN, 0);

    expect(notes).toMatchObject([
      {title: 'Shop', body: {blocks: [{runs: [{text: '우유'}]}]}},
      {purgedAt: 1799505480000},
    ]);
  });

  it('continues its version counter', async () => {
    const {results} = await syncApi.uploadNotes(TOKEN, [buildWireNote()]);

    expect(results).toMatchObject([{syncVersion: 3}]);
  });
});
