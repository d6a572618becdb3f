import {
  getButton,
  openSettings,
  setDeviceSetting,
  unlockPremium,
} from '../../../test/e2e/support/app';
import {stubPendingCall, test} from '../support/scene';

function fillField(page, label, text) {
  return page.getByRole('textbox', {name: label, exact: true}).fill(text);
}

test.beforeEach(async ({page}) => {
  await openSettings(page);
  await unlockPremium(page);
  await page.getByRole('switch', {name: 'Sync notes'}).click();
});

test('sign-in', async ({page, captureScene}) => {
  await captureScene('sign-in');

  await setDeviceSetting(page, 'isOnline', false);
  await captureScene('sign-in-offline');
});

test('sign-in request', async ({page, captureScene}) => {
  const submitButton = getButton(page, 'Sign in');
  await fillField(page, 'Email', 'name@example.com');
  await fillField(page, 'Password', 'incorrect');
  await submitButton.click();
  await captureScene('sign-in-error', page.getByRole('alert'));

  await stubPendingCall(page, 'syncApi', 'signIn');
  await submitButton.click();
  await captureScene('sign-in-busy', submitButton);
});

test('sign-up', async ({page, captureScene}) => {
  await getButton(page, 'Create an account').click();
  await captureScene('sign-up');

  await getButton(page, 'Create account').click();
  await captureScene('sign-up-invalid', getButton(page, 'Create account'));
});

test('password reset', async ({page, captureScene}) => {
  await fillField(page, 'Email', 'name@example.com');
  await getButton(page, 'Forgot password?').click();
  await captureScene('reset-password');

  await getButton(page, 'Send code').click();
  await captureScene('reset-code', getButton(page, 'Set new password'));
});
