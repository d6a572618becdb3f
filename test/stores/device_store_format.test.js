import {reconcileRecords} from '../../src/utils/sync_reconciliation';
import {createFakeBilling} from '../fakes/fake_billing';
import {createFakeStorage} from '../fakes/fake_storage';
import {createFakeSyncApi} from '../fakes/fake_sync_api';
import {
  buildChecklist,
  buildNote,
  buildParagraphs,
} from '../fakes/note_builders';
import fixture from '../fixtures/device_store_v1.json';
import {createTestStore} from '../support/create_test_store';

const SAVED_AT = 1799505480000;
const DIRTY_NOTE_ID = '00000000-0000-4000-8000-000000000002';
const TOMBSTONE_ID = '00000000-0000-4000-8000-000000000004';

// The fixture holds parsed values, so that it is readable.
function createStorage(valuesByKey) {
  const entries = Object.entries(valuesByKey).map(([key, value]) => [
    key,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  return createFakeStorage(Object.fromEntries(entries));
}

describe('a device store of format version 1', () => {
  let store;
  let reminderScheduler;

  beforeEach(async () => {
    jest.useFakeTimers({now: SAVED_AT});
    ({store, reminderScheduler} = await createTestStore({
      storage: createStorage(fixture.storage),
      secureStorage: createStorage(fixture.secureStorage),
      billing: createFakeBilling({isAvailable: false}),
      syncApi: Object.assign(createFakeSyncApi(), {isOffline: true}),
    }));
  });

  it.each([
    ['notes', {activeNotes: [{plainText: '치과 3시'}, {title: 'Shop'}]}],
    ['notes', {trashedNotes: [{title: 'Parking'}], unreadableCount: 0}],
    ['settings', {language: 'ko', defaultThemeId: 'hanji'}],
    ['entitlement', {isPremium: true}],
    ['account', {email: 'owner@example.com', token: 'token-3'}],
    ['sync', {state: {cursor: 4, syncEpoch: 'id-2'}, lastSyncAt: SAVED_AT}],
    ['widgets', {noteChoices: [{noteId: DIRTY_NOTE_ID, size: 'medium'}]}],
  ])('opens %s with %j', (storeName, expected) => {
    const entries = Object.keys(expected).map(key => [
      key,
      store[storeName][key],
    ]);

    expect(Object.fromEntries(entries)).toMatchObject(expected);
  });

  it('schedules its reminder', () => {
    expect(reminderScheduler.requests).toMatchObject([
      {fireAt: 1799535600000, body: 'Dentist'},
    ]);
  });

  it('merges its dirty note against the stored base', () => {
    const {record} = reconcileRecords({
      local: store.notes.getRecord(DIRTY_NOTE_ID),
      remote: buildNote({title: 'Market', body: buildChecklist(['milk'])}),
    });

    expect(record).toMatchObject({title: 'Market', plainText: 'milk\neggs'});
  });

  it('recognises the text that its tombstone replaced', () => {
    const body = buildParagraphs(['4711']);

    const {recoveredNote} = reconcileRecords({
      local: store.notes.getRecord(TOMBSTONE_ID),
      remote: buildNote({title: 'Door code', body, deletedAt: SAVED_AT}),
    });

    expect(recoveredNote).toBeUndefined();
  });
});
