import {act, screen} from '@testing-library/react-native';

import {CREDENTIALS} from '../../support/credentials';
import {pressButton} from '../../support/screen_actions';
import {
  fillFields,
  pressReturnKey,
  renderAccountScreen,
} from './render_account_screen';

let app;

beforeEach(async () => {
  app = await renderAccountScreen(['SignIn']);
});

async function signIn(overrides) {
  const {email, password} = {...CREDENTIALS, ...overrides};
  await fillFields({Email: email, Password: password});
  await pressButton('Sign in');
}

it('turns sync on', async () => {
  await signIn({email: ' Owner@Example.com '});

  expect(app.store.account.syncEnabled).toBe(true);
});

it('returns to Settings', async () => {
  await signIn();

  expect(app.getRouteNames()).toEqual(['Settings']);
});

it('submits on the return key', async () => {
  await fillFields({Email: CREDENTIALS.email, Password: CREDENTIALS.password});

  await pressReturnKey('Password');

  expect(app.store.account.isSignedIn).toBe(true);
});

it.each([
  [{email: 'owner'}, 'Enter an address like name@example.com.'],
  [{password: ''}, 'Enter your password.'],
  [{password: 'incorrect'}, 'That email and password don’t match.'],
])('explains the input %j', async (overrides, message) => {
  await signIn(overrides);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it.each([
  [{isOffline: true}, /^Couldn’t connect/],
  [{failureStatus: 503}, /^Something went wrong on our side/],
])('explains the failure %j', async (failure, message) => {
  Object.assign(app.syncApi, failure);

  await signIn();

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('keeps the password after a failure', async () => {
  app.syncApi.isOffline = true;

  await signIn();

  expect(screen.getByLabelText('Password')).toHaveDisplayValue(
    'first password',
  );
});

it('states the wait when rate limited', async () => {
  const attempts = Array(10).fill({...CREDENTIALS, password: 'incorrect'});
  await Promise.allSettled(attempts.map(body => app.syncApi.signIn(body)));

  await signIn();

  expect(screen.getByText(/Try again in 15 minutes/)).toBeOnTheScreen();
});

it('warns when the device goes offline', () => {
  act(() => app.network.setOnline(false));

  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
});

it.each([
  ['Email', {keyboardType: 'email-address', textContentType: 'username'}],
  ['Password', {secureTextEntry: true, autoComplete: 'current-password'}],
])('configures the %s field for autofill', (label, props) => {
  expect(screen.getByLabelText(label).props).toMatchObject(props);
});

it('shows the password on request', async () => {
  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

it.each(['Create an account', 'Forgot password?'])(
  'passes the address to "%s"',
  async buttonName => {
    await fillFields({Email: 'typed@example.com'});

    await pressButton(buttonName);

    expect(app.getRouteNames()).toHaveLength(3);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'typed@example.com',
    );
  },
);

describe('while the request is in flight', () => {
  let releaseReply;

  beforeEach(async () => {
    app.syncApi.requests = [];
    app.syncApi.onBeforeReply = () =>
      new Promise(resolve => {
        releaseReply = () => act(async () => resolve());
      });
    await signIn();
  });

  it('shows the button as busy', () => {
    expect(screen.getByRole('button', {name: 'Sign in'})).toBeBusy();
  });

  it('ignores the return key', async () => {
    await pressReturnKey('Password');

    expect(app.syncApi.requests).toHaveLength(1);
  });

  it('does not navigate once the user has left', async () => {
    await act(async () => app.navigation.goBack());
    await act(async () => app.navigation.navigate('Licenses'));

    await releaseReply();

    expect(app.getRouteNames()).toEqual(['Settings', 'Licenses']);
  });
});
