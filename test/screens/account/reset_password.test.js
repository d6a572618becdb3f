import {screen} from '@testing-library/react-native';

import {CREDENTIALS} from '../../support/credentials';
import {pressButton} from '../../support/screen_actions';
import {fillFields, renderAccountScreen} from './render_account_screen';

const FULL_WIDTH_DIGITS = '０１２３４５６７８９';

let app;

beforeEach(async () => {
  app = await renderAccountScreen(['SignIn', 'ResetPassword']);
  await fillFields({Email: CREDENTIALS.email});
  await pressButton('Send code');
});

function getLatestCode() {
  return app.syncApi.server.resetMails.at(-1).code;
}

async function submitCode(code) {
  await fillFields({Code: code, 'New password': 'second password'});
  await pressButton('Set new password');
}

it('names the address that the code was sent to', () => {
  expect(screen.getByText(/owner@example\.com/)).toBeOnTheScreen();
});

it.each([
  ['as sent', code => code],
  ['with spaces', code => ` ${code.slice(0, 4)}\u3000${code.slice(4)}\n`],
  [
    'in full width',
    code => code.replace(/\d/g, digit => FULL_WIDTH_DIGITS[digit]),
  ],
])('turns sync on with the code %s', async (_, formatCode) => {
  await submitCode(formatCode(getLatestCode()));

  expect(app.store.account.syncEnabled).toBe(true);
});

it('returns to Settings', async () => {
  await submitCode(getLatestCode());

  expect(app.getRouteNames()).toEqual(['Settings']);
});

it.each([
  ['123', /^Enter the 8-digit code/],
  ['00000000', /^That code is wrong or has expired/],
])('explains the code %s', async (code, message) => {
  await submitCode(code);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('sends a new code on request', async () => {
  await pressButton('Send a new code');

  expect(app.syncApi.server.resetMails).toHaveLength(2);
});

it('explains a failure to send a new code', async () => {
  app.syncApi.isOffline = true;

  await pressButton('Send a new code');

  expect(screen.getByText(/^Couldn’t connect/)).toBeOnTheScreen();
});

it('accepts an earlier code without a new request', async () => {
  const code = getLatestCode();
  await pressButton('Change email');
  await pressButton('I already have a code');

  await submitCode(code);

  expect(app.store.account.isSignedIn).toBe(true);
});
