import {getCheckedStates} from '../../support/checked_states';
import {NOTE_ID} from '../../support/shopping_note';
import {
  appendBlock,
  createSyncedPair,
  syncDevices,
} from '../../support/sync_devices';
import {readNoteFile, writeToggle} from '../../support/widget_files';

beforeEach(() => jest.useFakeTimers());

it('merges a pending widget toggle before uploading', async () => {
  const {deviceA, deviceB} = await createSyncedPair();
  writeToggle(deviceA.widgetStorage);

  await syncDevices(deviceA, deviceB);

  const note = deviceB.store.notes.getNote(NOTE_ID);
  expect(getCheckedStates(note)).toEqual([false, true]);
});

it('publishes a pulled edit to widgets', async () => {
  const {deviceA, deviceB} = await createSyncedPair();
  appendBlock(deviceA, 'tea');

  await syncDevices(deviceA, deviceB);
  await jest.advanceTimersByTimeAsync(0);

  const noteFile = readNoteFile(deviceB.widgetStorage);
  expect(JSON.stringify(noteFile)).toContain('"tea"');
});
