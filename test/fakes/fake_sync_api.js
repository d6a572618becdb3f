import {SyncApiError} from '../../src/api/SyncApiError';
import {createFakeSyncServer} from './fake_sync_server';

/** One device's SyncApi. Pass the same `server` to connect several devices. */
export function createFakeSyncApi(server = createFakeSyncServer()) {
  const lostReplyNames = new Set();
  const syncApi = {
    server,
    /** `{name, parameters}` of every call, failed ones included. */
    requests: [],
    isOffline: false,
    /** While set, every call fails with this HTTP status. */
    failureStatus: null,
    /** Awaited with the request after the server has handled it. */
    onBeforeReply: null,
    /** The server handles the next call of `name`, but the call rejects. */
    dropNextReply(name = 'uploadNotes') {
      lostReplyNames.add(name);
    },
  };

  async function sendRequest(name, parameters) {
    const request = {name, parameters};
    syncApi.requests.push(request);
    if (syncApi.isOffline) {
      throw new SyncApiError(`${name}: the device is offline`);
    }
    if (syncApi.failureStatus) {
      throw new SyncApiError(`${name} failed`, {status: syncApi.failureStatus});
    }
    const reply = await server.handlers[name](...parameters).catch(error => {
      throw new SyncApiError(error.message, error);
    });
    await syncApi.onBeforeReply?.(request);
    if (lostReplyNames.delete(name)) {
      throw new SyncApiError(`${name}: the reply was lost`);
    }
    return reply;
  }

  for (const name of Object.keys(server.handlers)) {
    syncApi[name] = (...parameters) => sendRequest(name, parameters);
  }
  return syncApi;
}
