import {createSyncApi} from '../../../src/api/SyncApi';
import {startBlockedUpload} from '../support/blocked_upload';
import {startDatabaseProxy} from '../support/database_proxy';
import {spawnScript, startServerProcess} from '../support/server_process';
import {setUpTestServer} from '../support/suite_setup';
import {createCredentials} from '../support/test_server';
import {waitUntil} from '../support/wait_until';
import {buildWireNote} from '../support/wire_notes';

const server = setUpTestServer();

it('names the missing settings in one line', async () => {
  const settings = {...server.settings, DATABASE_URL: '', MAIL_FROM: ''};

  expect(await spawnScript('server/src/main.js', settings).completion).toEqual({
    exitCode: 1,
    output: 'DATABASE_URL is not set; MAIL_FROM is not set\n',
  });
});

describe('a running instance', () => {
  let proxy;
  let settings;
  let instance;
  let syncApi;
  let session;

  beforeEach(async () => {
    proxy = await startDatabaseProxy(server.settings.DATABASE_URL);
    settings = {...server.settings, DATABASE_URL: proxy.url};
    instance = await startServerProcess(settings);
    syncApi = createSyncApi(instance.url);
    session = await syncApi.signUp(createCredentials());
  });

  afterEach(async () => {
    await instance.stop();
    await proxy.stop();
  });

  function blockUpload() {
    const databaseUrl = server.settings.DATABASE_URL;
    return startBlockedUpload({databaseUrl, syncApi, session});
  }

  async function getHealthStatus() {
    return (await fetch(`${instance.url}/health`)).status;
  }

  it('answers 200 at /health', async () => {
    expect(await getHealthStatus()).toBe(200);
  });

  describe('in a database outage', () => {
    it('answers 503 at /health', async () => {
      proxy.startOutage();

      expect(await getHealthStatus()).toBe(503);
    });

    it('answers 200 at /health once the outage ends', async () => {
      proxy.startOutage();
      await getHealthStatus();

      proxy.endOutage();

      expect(await getHealthStatus()).toBe(200);
    });

    it('answers 503 rather than 401 to a valid token', async () => {
      proxy.startOutage();

      await expect(syncApi.fetchNotes(session.token, 0)).rejects.toMatchObject({
        status: 503,
        code: 'database_unavailable',
      });
    });

    it('answers 503 to an upload whose transaction is open', async () => {
      const {releaseLock} = await blockUpload();

      proxy.startOutage();

      expect(await releaseLock()).toMatchObject({status: 503});
    });

    it('recovers from an interrupted transaction', async () => {
      const {releaseLock} = await blockUpload();
      proxy.startOutage();
      await releaseLock();
      proxy.endOutage();

      const {results} = await syncApi.uploadNotes(session.token, [
        buildWireNote(),
      ]);

      expect(results).toMatchObject([{syncVersion: 1}]);
    });

    it('makes a starting instance name DATABASE_URL in one line', async () => {
      proxy.startOutage();

      await expect(startServerProcess(settings)).rejects.toThrow(
        /code 1: Cannot migrate the database at DATABASE_URL: .+\n$/,
      );
    });
  });

  describe('on SIGTERM', () => {
    async function stopDuringUpload() {
      const {releaseLock} = await blockUpload();
      const completion = instance.stop();
      await waitUntil(() => instance.getOutput().includes('shutting down'));
      const reply = await releaseLock();
      const {exitCode} = await completion;
      return {reply, exitCode};
    }

    it('completes an open request', async () => {
      const {reply} = await stopDuringUpload();

      expect(reply.results).toMatchObject([{syncVersion: 1}]);
    });

    it('exits with code 0', async () => {
      const {exitCode} = await stopDuringUpload();

      expect(exitCode).toBe(0);
    });

    it('delivers queued mail', async () => {
      await syncApi.requestPasswordReset(session);

      await instance.stop();

      expect(await server.waitForResetCode(session.email)).toHaveLength(8);
    });
  });
});
