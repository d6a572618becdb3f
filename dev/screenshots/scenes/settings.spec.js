import {
  getButton,
  openSettings,
  unlockPremium,
} from '../../../test/e2e/support/app';
import {stubPendingCall, test} from '../support/scene';

test.beforeEach(({page}) => openSettings(page, 'samples'));

test('Settings', async ({page, captureScene}) => {
  await captureScene('settings');
  await captureScene('settings-about', getButton(page, 'Licences'));

  await getButton(page, 'Licences').click();
  await page.getByRole('button', {expanded: false}).nth(2).click();
  await captureScene('licenses');
});

test('language', async ({page, captureScene}) => {
  await getButton(page, /^Language/).click();
  await captureScene('language');
});

test('default theme', async ({page, captureScene}) => {
  await unlockPremium(page);
  await getButton(page, /^Default theme/).click();
  await captureScene('default-theme');
});

test('backup', async ({page, captureScene}) => {
  const importButton = getButton(page, 'Import notes');
  await getButton(page, 'Export notes').click();
  await captureScene('backup-exported', importButton);

  const chooserEvent = page.waitForEvent('filechooser');
  await importButton.click();
  await (await chooserEvent).setFiles('app.json');
  await captureScene('backup-error', importButton);

  await stubPendingCall(page, 'sharing', 'shareTextFile');
  await getButton(page, 'Export notes').click();
  await captureScene('backup-busy', importButton);
});
