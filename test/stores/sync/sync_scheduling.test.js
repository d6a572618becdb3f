import {HOUR_MS} from '../../../src/utils/durations';
import {restartTestStore} from '../../support/create_test_store';
import {
  appendBlock,
  createSyncedDevice,
  getRequestNames,
  runBeforeNextReply,
  START_TIME,
  syncDevices,
} from '../../support/sync_devices';

let device;

beforeEach(async () => {
  jest.useFakeTimers({now: START_TIME});
  device = await createSyncedDevice();
});

describe('a run', () => {
  it('starts at launch', async () => {
    await restartTestStore(device);

    expect(getRequestNames(device)).toEqual(['fetchNotes']);
  });

  it('starts on resume', async () => {
    await device.appState.setActive(true);

    expect(getRequestNames(device)).toEqual(['fetchNotes']);
  });

  it.each([
    [1999, []],
    [2000, ['fetchNotes', 'uploadNotes']],
    [HOUR_MS, ['fetchNotes', 'uploadNotes']],
  ])('has sent, %i ms after an edit, %j', async (elapsedMs, expected) => {
    appendBlock(device, 'tea');

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(getRequestNames(device)).toEqual(expected);
  });

  it('uploads an edit at once when the app leaves the foreground', async () => {
    appendBlock(device, 'tea');

    await device.appState.setActive(false);

    expect(getRequestNames(device)).toEqual(['fetchNotes', 'uploadNotes']);
  });

  it('does not overlap another', async () => {
    runBeforeNextReply(device, 'fetchNotes', () => new Promise(() => {}));
    device.store.sync.syncNotes();
    await jest.advanceTimersByTimeAsync(0);

    device.store.sync.syncNotes();
    await jest.advanceTimersByTimeAsync(0);

    expect(getRequestNames(device)).toEqual(['fetchNotes']);
  });

  it.each([
    ['without Premium', () => device.billing.setPurchaseState('none')],
    ['with sync off', () => device.store.account.setSyncEnabled(false)],
    ['when signed out', () => device.store.account.signOut()],
    ['when offline', () => device.network.setOnline(false)],
  ])('does not start %s', async (_, disableSync) => {
    await disableSync();
    appendBlock(device, 'tea');

    await syncDevices(device);

    expect(getRequestNames(device)).not.toContain('fetchNotes');
  });
});

describe('an offline device', () => {
  beforeEach(() => device.network.setOnline(false));

  it('reports its status', () => {
    expect(device.store.sync.status).toBe('offline');
  });

  it('knows lastSyncAt after a restart', async () => {
    const {store} = await restartTestStore(device);

    expect(store.sync.lastSyncAt).toBe(START_TIME);
  });

  it('uploads its edits on reconnecting', async () => {
    appendBlock(device, 'tea');
    await jest.advanceTimersByTimeAsync(60000);

    device.network.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getRequestNames(device)).toEqual(['fetchNotes', 'uploadNotes']);
  });
});

describe.each([
  ['an unreachable server', {isOffline: true}],
  ['a 503', {failureStatus: 503}],
])('%s', (_, fault) => {
  beforeEach(async () => {
    Object.assign(device.syncApi, fault);
    await syncDevices(device);
    device.syncApi.requests = [];
  });

  it('pauses sync', () => {
    expect(device.store.sync.status).toBe('paused');
  });

  it.each([
    [29, 0],
    [30, 1],
    [149, 1],
    [150, 2],
    [749, 2],
    [750, 3],
    [1349, 3],
    [1350, 4],
  ])(
    'has after %i s been retried %i times',
    async (elapsedSeconds, retryCount) => {
      await jest.advanceTimersByTimeAsync(elapsedSeconds * 1000);

      expect(device.syncApi.requests).toHaveLength(retryCount);
    },
  );

  it('is not retried early after an edit', async () => {
    appendBlock(device, 'tea');

    await jest.advanceTimersByTimeAsync(29000);

    expect(device.syncApi.requests).toEqual([]);
  });

  it('stops pausing sync after a successful retry', async () => {
    Object.assign(device.syncApi, {isOffline: false, failureStatus: null});

    await jest.advanceTimersByTimeAsync(30000);

    expect(device.store.sync.status).toBe('idle');
  });
});
