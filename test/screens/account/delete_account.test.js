import {screen} from '@testing-library/react-native';

import {CREDENTIALS} from '../../support/credentials';
import {pressButton} from '../../support/screen_actions';
import {
  fillFields,
  pressReturnKey,
  renderAccountScreen,
} from './render_account_screen';

let app;

beforeEach(async () => {
  app = await renderAccountScreen(['DeleteAccount'], {isSignedIn: true});
  await fillFields({Password: CREDENTIALS.password});
});

it('names the account', () => {
  expect(screen.getByText(/erases owner@example\.com/)).toBeOnTheScreen();
});

it('deletes the account on the server', async () => {
  await pressButton('Delete account');

  await expect(app.syncApi.signIn(CREDENTIALS)).rejects.toMatchObject({
    status: 401,
  });
});

it.each(['Delete account', 'Keep my account'])(
  'returns to Settings on "%s"',
  async buttonName => {
    await pressButton(buttonName);

    expect(app.getRouteNames()).toEqual(['Settings']);
  },
);

it('does not delete on the return key', async () => {
  await pressReturnKey('Password');

  expect(app.store.account.isSignedIn).toBe(true);
});

it('explains an incorrect password', async () => {
  await fillFields({Password: 'incorrect'});

  await pressButton('Delete account');

  expect(screen.getByText('That password isn’t right.')).toBeOnTheScreen();
});

it('opens sign-in when the session has expired', async () => {
  app.syncApi.server.revokeTokens();

  await pressButton('Delete account');

  expect(app.getRouteNames()).toEqual(['Settings', 'SignIn']);
});
