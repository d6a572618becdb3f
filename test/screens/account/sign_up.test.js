import {screen} from '@testing-library/react-native';

import {CREDENTIALS} from '../../support/credentials';
import {pressButton} from '../../support/screen_actions';
import {fillFields, renderAccountScreen} from './render_account_screen';

let app;

beforeEach(async () => {
  app = await renderAccountScreen(['SignIn', 'SignUp']);
});

async function signUp(overrides) {
  await fillFields({
    Email: 'new@example.com',
    Password: 'new password',
    ...overrides,
  });
  await pressButton('Create account');
}

it('signs in to the new account', async () => {
  await signUp();

  expect(app.store.account.email).toBe('new@example.com');
});

it('returns to Settings', async () => {
  await signUp();

  expect(app.getRouteNames()).toEqual(['Settings']);
});

it.each([
  ['Use at least 8 characters.', {Password: 'short'}],
  ['Use at most 128 characters.', {Password: 'a'.repeat(129)}],
  [
    'This email already has an account. Sign in instead.',
    {Email: CREDENTIALS.email},
  ],
])('shows "%s"', async (message, overrides) => {
  await signUp(overrides);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('clears an error once the field is corrected', async () => {
  await signUp({Password: 'short'});

  await fillFields({Password: 'long enough'});

  expect(screen.queryByText('Use at least 8 characters.')).toBeNull();
});

it('asks the password manager for a new password', () => {
  expect(screen.getByLabelText('Password')).toHaveProp(
    'autoComplete',
    'new-password',
  );
});

it('passes the address back to sign-in', async () => {
  await fillFields({Email: 'typed@example.com'});

  await pressButton('I already have an account');

  expect(app.getRouteNames()).toEqual(['Settings', 'SignIn']);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'typed@example.com',
  );
});
