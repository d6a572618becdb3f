import {
  addNotes,
  getButton,
  openSettings,
  setDeviceSetting,
  unlockPremium,
} from '../../../test/e2e/support/app';
import {buildNote} from '../../../test/fakes/note_builders';
import {test} from '../support/scene';

const NOTES_ROUTE = '**/api/notes*';

function signUp(page) {
  return page.evaluate(
    credentials => window.previewStore.account.signUp(credentials),
    {email: `${crypto.randomUUID()}@example.com`, password: 'screenshots'},
  );
}

function getAccountRow(page) {
  return page.getByText('Account', {exact: true});
}

test.beforeEach(async ({page}) => {
  await openSettings(page, 'samples');
  await unlockPremium(page);
  await signUp(page);
  await page.getByText(/^Last synced/).waitFor();
});

test('connection states', async ({page, captureScene}) => {
  await captureScene('sync', getAccountRow(page));

  await setDeviceSetting(page, 'isOnline', false);
  await captureScene('sync-offline', getAccountRow(page));

  await page.route(NOTES_ROUTE, () => {});
  await setDeviceSetting(page, 'isOnline', true);
  await captureScene('sync-busy', getAccountRow(page));
});

test('server errors', async ({page, captureScene}) => {
  await page.route(NOTES_ROUTE, route => route.fulfill({status: 503}));
  await getButton(page, 'Sync now').click();
  await captureScene('sync-paused', getAccountRow(page));

  await page.evaluate(() => window.previewStore.account.expireSession());
  await captureScene('sync-session-expired', getButton(page, 'Sign in'));
});

test('rejected note', async ({page, captureScene}) => {
  await addNotes(page, [buildNote({title: 'Invalid', textSize: 0})]);
  await getButton(page, 'Sync now').click();
  await captureScene('sync-rejected', page.getByRole('alert'));
});

test('another account', async ({page, captureScene}) => {
  await page.evaluate(() => window.previewStore.account.signOut());
  await signUp(page);
  await captureScene('sync-consent', getButton(page, 'Upload'));

  await getButton(page, 'Keep on this device only').click();
  await captureScene('sync-local-notes', getAccountRow(page));
});

test('account deletion', async ({page, captureScene}) => {
  await getButton(page, 'Delete account').click();
  await captureScene('delete-account');
});
