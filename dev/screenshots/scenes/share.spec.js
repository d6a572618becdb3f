import {
  getButton,
  openApp,
  setDeviceSetting,
} from '../../../test/e2e/support/app';
import {openStoredNote} from '../../../test/e2e/support/editor';
import {
  buildLongNote,
  openSampleNote,
  stubFailingCall,
  test,
} from '../support/scene';

test('Share', async ({page, captureScene}) => {
  await openSampleNote(page, 'Lisbon, 14 May');
  await getButton(page, 'Share').click();
  await captureScene('share');

  await stubFailingCall(page, 'sharing', 'shareText');
  await getButton(page, 'Send text').click();
  await captureScene('share-error');

  await setDeviceSetting(page, 'isOlderSystem', true);
  await getButton(page, 'Add to Home Screen').click();
  await page.getByRole('tab', {name: 'Small'}).waitFor();
  await captureScene('add-to-home-screen');
});

test('note too long for an image', async ({page, captureScene}) => {
  await openApp(page);
  await openStoredNote(page, buildLongNote());
  await getButton(page, 'Share').click();
  await captureScene('share-too-long');
});
