import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../src/utils/durations';
import {buildChecklist} from '../../fakes/note_builders';
import {NOTE_ID} from '../../support/shopping_note';
import {
  appendBlock,
  appendDraftBlock,
  createSyncedPair,
  getBoardTexts,
  runBeforeNextReply,
  START_TIME,
  syncDevices,
  toggleBlock,
} from '../../support/sync_devices';

let deviceA;
let deviceB;

beforeEach(async () => {
  jest.useFakeTimers({now: START_TIME});
  ({deviceA, deviceB} = await createSyncedPair());
});

describe('an edit on one device', () => {
  it('reaches the other device', async () => {
    appendBlock(deviceA, 'tea');

    await syncDevices(deviceA, deviceB);

    expect(getBoardTexts(deviceB)).toEqual(['Shop: milk eggs tea']);
  });

  it('keeps the reminder of the other device', async () => {
    await deviceB.store.reminders.setReminder(NOTE_ID, START_TIME + HOUR_MS);
    appendBlock(deviceA, 'tea');

    await syncDevices(deviceA, deviceB);

    expect(deviceB.store.notes.getNote(NOTE_ID).reminderId).not.toBeNull();
  });

  it('combines with later Board changes on a stale device', async () => {
    appendBlock(deviceA, 'tea');
    jest.setSystemTime(START_TIME + MINUTE_MS);
    deviceB.store.notes.updateNote(NOTE_ID, {starred: true, x: 80, y: 300});
    deviceB.store.notes.moveNotes([{id: NOTE_ID, x: 201, y: 16}]);

    await syncDevices(deviceA, deviceB, deviceA);

    expect(deviceA.store.notes.activeNotes).toMatchObject([
      {plainText: 'milk\neggs\ntea', starred: true, x: 201, y: 16},
    ]);
  });

  it.each([
    ['an hour slow', -HOUR_MS],
    ['a year fast', 365 * DAY_MS],
  ])('is accepted beside a clock that is %s', async (_, offsetMs) => {
    appendBlock(deviceA, 'tea');
    await syncDevices(deviceA, deviceB);
    jest.setSystemTime(START_TIME + offsetMs);
    appendBlock(deviceB, 'jam');
    await syncDevices(deviceB, deviceA);
    jest.setSystemTime(START_TIME + MINUTE_MS);
    appendBlock(deviceA, 'rice');

    await syncDevices(deviceA, deviceB);

    expect(getBoardTexts(deviceB)).toEqual(['Shop: milk eggs tea jam rice']);
  });
});

describe('text edits on both devices', () => {
  const EXPECTED_TEXTS = [
    'Shop (conflicted copy): milk eggs tea',
    'Shop: milk eggs jam',
  ];

  beforeEach(() => {
    appendBlock(deviceA, 'tea');
    jest.setSystemTime(START_TIME + MINUTE_MS);
    appendBlock(deviceB, 'jam');
  });

  it('leave a conflicted copy on the device that merges them', async () => {
    await syncDevices(deviceA, deviceB);

    expect(getBoardTexts(deviceB)).toEqual(EXPECTED_TEXTS);
  });

  it('leave the same copy on the other device', async () => {
    await syncDevices(deviceA, deviceB, deviceA);

    expect(getBoardTexts(deviceA)).toEqual(EXPECTED_TEXTS);
  });

  it('have the same result when the later edit syncs first', async () => {
    await syncDevices(deviceB, deviceA, deviceB);

    expect(getBoardTexts(deviceB)).toEqual(EXPECTED_TEXTS);
  });

  it('merge in one run when an upload follows the pull', async () => {
    runBeforeNextReply(deviceB, 'fetchNotes', () => syncDevices(deviceA));

    await syncDevices(deviceB, deviceA);

    expect(getBoardTexts(deviceA)).toEqual(EXPECTED_TEXTS);
  });
});

it('combines toggles of different blocks in one note', async () => {
  toggleBlock(deviceA, 0);
  toggleBlock(deviceB, 1);

  await syncDevices(deviceA, deviceB, deviceA);

  expect(deviceA.store.notes.activeNotes).toMatchObject([
    {body: buildChecklist(['milk', 'eggs'], ['milk', 'eggs'])},
  ]);
});

it('moves a new note whose slot a pulled note has taken', async () => {
  deviceA.store.notes.createNote({title: 'First'});
  const {id} = deviceB.store.notes.createNote({title: 'Second'});

  await syncDevices(deviceA, deviceB, deviceA);

  expect(deviceA.store.notes.getNote(id)).toMatchObject({x: 16, y: 201});
});

describe('an edit that arrives in an open Editor', () => {
  beforeEach(() => {
    deviceA.store.editor.openNote(NOTE_ID);
    appendBlock(deviceB, 'jam');
  });

  it('stays in the note when the Editor was idle', async () => {
    await syncDevices(deviceB, deviceA);

    appendDraftBlock(deviceA, 't');
    await deviceA.store.editor.flushDraft();

    expect(getBoardTexts(deviceA)).toEqual(['Shop: milk eggs jam t']);
  });

  it('becomes a conflicted copy when the user was typing', async () => {
    appendDraftBlock(deviceA, 't');
    await syncDevices(deviceB, deviceA);

    await deviceA.store.editor.flushDraft();

    expect(getBoardTexts(deviceA)).toEqual([
      'Shop (conflicted copy): milk eggs jam',
      'Shop: milk eggs t',
    ]);
  });
});
