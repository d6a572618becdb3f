import {
  addNotes,
  getButton,
  openApp,
  restartApp,
  setDeviceSetting,
  unlockPremium,
} from '../../../test/e2e/support/app';
import {getCard, pressCard} from '../../../test/e2e/support/board';
import {buildNote} from '../../../test/fakes/note_builders';
import {buildLongNote, stubPendingCall, test} from '../support/scene';

function setStorageItem(page, key, value) {
  return page.evaluate(
    entry => window.previewServices.storage.setItem(...entry),
    [key, value],
  );
}

test('empty Board', async ({page, captureScene}) => {
  await openApp(page);
  await captureScene('board-empty');
});

test('Board with notes', async ({page, captureScene}) => {
  await openApp(page, 'samples');
  await captureScene('board');

  await unlockPremium(page);
  await getButton(page, 'Arrange').click();
  await captureScene('board-arranged');
});

test('card size', async ({page, captureScene}) => {
  await openApp(page, 'samples');
  const pointer = await pressCard(getCard(page, 'Saturday'));
  await pointer.waitForDrag();
  await pointer.release();
  await captureScene('card-size');
});

test('unreadable storage', async ({page, captureScene}) => {
  await openApp(page);
  await setDeviceSetting(page, 'storageFailure', 'read');
  await page.reload();
  await getButton(page, 'Try again').waitFor();
  await captureScene('board-read-error');

  await stubPendingCall(page, 'storage', 'getItem');
  await getButton(page, 'Try again').click();
  await captureScene('board-loading');
});

test('storage of a newer version', async ({page, captureScene}) => {
  await openApp(page);
  await setStorageItem(page, 'formatVersion', '999');
  await page.reload();
  await page.getByText('Update Paperpin').waitFor();
  await captureScene('board-newer-format');
});

test('storage warnings', async ({page, captureScene}) => {
  await openApp(page);
  await setStorageItem(page, 'note:corrupt', '{');
  await restartApp(page);
  await setDeviceSetting(page, 'storageFailure', 'write');
  await addNotes(page, [buildLongNote({cardSize: 'L'})]);
  await captureScene('board-write-error');
});

test('render error', async ({page, captureScene}) => {
  await openApp(page);
  await addNotes(page, [{...buildNote(), body: {blocks: [null]}}]);
  await page.getByText('Something went wrong').waitFor();
  await captureScene('render-error');
});
