import {once} from 'node:events';
import http from 'node:http';
import {inspect} from 'node:util';

import axios from 'axios';

import {createSyncApi} from '../../../src/api/SyncApi';
import {createFakeSyncApi} from '../../fakes/fake_sync_api';
import {setUpTestServer} from '../support/suite_setup';
import {createCredentials} from '../support/test_server';
import {buildWireNote} from '../support/wire_notes';

const server = setUpTestServer();

describe.each([
  ['SyncApi on the real server', () => createSyncApi(server.url)],
  ['the fake SyncApi', () => createFakeSyncApi()],
])('%s', (_, createApi) => {
  const note = buildWireNote({deviceId: 'device-a'});
  let syncApi;
  let token;

  beforeEach(async () => {
    syncApi = createApi();
    ({token} = await syncApi.signUp(createCredentials()));
  });

  it('fetches an uploaded note', async () => {
    await syncApi.uploadNotes(token, [note]);

    expect(await syncApi.fetchNotes(token, 0)).toEqual({
      notes: [{...note, syncVersion: 1}],
      syncVersion: 1,
      syncEpoch: expect.any(String),
      hasMore: false,
    });
  });

  it('returns the whole stored note in a conflict', async () => {
    await syncApi.uploadNotes(token, [note]);

    const reply = await syncApi.uploadNotes(token, [{...note, baseVersion: 0}]);

    expect(reply.results).toEqual([
      {id: note.id, conflict: {...note, syncVersion: 1}},
    ]);
  });

  it('rejects with the details of an invalid note', async () => {
    await expect(
      syncApi.uploadNotes(token, [{...note, textSize: 1}]),
    ).rejects.toMatchObject({
      status: 400,
      code: 'invalid_request',
      field: 'notes.0.textSize',
      noteIds: [note.id],
    });
  });

  it('rejects with 401 after signing out', async () => {
    await syncApi.signOut(token);

    await expect(syncApi.fetchNotes(token, 0)).rejects.toMatchObject({
      status: 401,
    });
  });
});

describe('SyncApi on a faulty connection', () => {
  async function getFetchError(handleRequest) {
    const stubServer = http.createServer(handleRequest);
    await once(stubServer.listen(0, '127.0.0.1'), 'listening');
    const syncApi = createSyncApi(
      `http://127.0.0.1:${stubServer.address().port}`,
    );
    const [{reason}] = await Promise.allSettled([
      syncApi.fetchNotes('secret-token', 0),
    ]);
    stubServer.close();
    return reason;
  }

  it.each([
    ['a closed connection', request => request.destroy(), undefined],
    ['an HTML page', (_, response) => response.end('<html>'), undefined],
    ['a proxy error', (_, response) => response.writeHead(502).end(), 502],
  ])('sets the status for %s', async (_, handleRequest, status) => {
    expect(await getFetchError(handleRequest)).toMatchObject({
      name: 'SyncApiError',
      status,
    });
  });

  it('keeps the token out of its error', async () => {
    const error = await getFetchError(request => request.destroy());

    expect(inspect(error, {depth: null})).not.toContain('secret-token');
  });

  it('sets a timeout of 15 s', () => {
    const createClient = jest.spyOn(axios, 'create');

    createSyncApi(server.url);

    expect(createClient).toHaveBeenCalledWith(
      expect.objectContaining({timeout: 15000}),
    );
  });
});
