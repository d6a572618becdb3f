import {act, screen} from '@testing-library/react-native';

import {createFakeBilling} from '../fakes/fake_billing';
import {buildNote} from '../fakes/note_builders';
import {OTHER_CREDENTIALS} from '../support/credentials';
import {renderApp} from '../support/render_app';
import {pressButton, pressByRole} from '../support/screen_actions';
import {buildShoppingNote} from '../support/shopping_note';
import {
  appendBlock,
  getStoredTitles,
  signUp,
  syncDevices,
} from '../support/sync_devices';

let device;

async function openSettings(purchaseState) {
  device = await renderApp({
    billing: createFakeBilling({purchaseState}),
    notes: [buildShoppingNote()],
  });
  await pressButton('Settings');
}

it('opens Premium from the locked row', async () => {
  await openSettings('none');

  await pressButton(/Sync notes/);

  expect(screen.getByRole('button', {name: 'Buy for $4.99'})).toBeOnTheScreen();
});

it('opens the sign-in form from the toggle', async () => {
  await openSettings('purchased');

  await pressByRole('switch', 'Sync notes');

  expect(screen.getByText('Forgot password?')).toBeOnTheScreen();
});

describe('when signed in', () => {
  beforeEach(async () => {
    await openSettings('purchased');
    await act(() => signUp(device));
  });

  it.each(['owner@example.com', /^Last synced \w+ at \d/])('shows %s', text => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('turns sync off with the toggle', async () => {
    await pressByRole('switch', 'Sync notes');

    expect(screen.getByRole('switch', {name: 'Sync notes'})).not.toBeChecked();
  });

  it('shows that a failed Sync now is retried', async () => {
    device.syncApi.failureStatus = 503;

    await pressButton('Sync now');

    expect(screen.getByText('Sync paused — retrying')).toBeOnTheScreen();
  });

  it('shows that the device is offline', async () => {
    await act(async () => device.network.setOnline(false));

    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  });

  it.each([
    [{completedCount: 400, totalCount: 2000}, '400 of 2,000 notes uploaded'],
    [{completedCount: 1500, totalCount: null}, '1,500 notes downloaded'],
  ])('shows the progress %j', (progress, expected) => {
    act(() => device.store.sync.setProgress(progress));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows how many notes were rejected', async () => {
    await act(() =>
      device.store.notes.putRecords([
        buildNote({title: 'Invalid', textSize: 99}),
      ]),
    );

    await pressButton('Sync now');

    expect(screen.getByText(/^1 note couldn’t be synced/)).toBeOnTheScreen();
  });

  it('offers the sign-in form after a 401', async () => {
    device.syncApi.server.revokeTokens();
    await act(() => syncDevices(device));

    await pressButton('Sign in');

    expect(screen.getByText('Forgot password?')).toBeOnTheScreen();
  });

  it.each([
    [true, false],
    [false, true],
  ])(
    'after Sign out with isConfirmed %s has isSignedIn %s',
    async (isConfirmed, expected) => {
      device.dialog.isConfirmed = isConfirmed;

      await pressButton('Sign out');

      expect(device.store.account.isSignedIn).toBe(expected);
    },
  );

  it('warns of unsynced changes before signing out', async () => {
    await act(async () => device.network.setOnline(false));
    await act(async () => appendBlock(device, 'tea'));

    await pressButton('Sign out');

    expect(device.dialog.requests[0].message).toContain(
      'haven’t reached your account',
    );
  });

  it('opens Delete account after Premium is lost', async () => {
    await act(() => device.billing.setPurchaseState('none'));

    await pressButton('Delete account');

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });

  describe('to a different account', () => {
    beforeEach(async () => {
      await act(() => device.store.account.signOut());
      await act(() => signUp(device, OTHER_CREDENTIALS));
    });

    it('asks before uploading', () => {
      expect(
        screen.getByText('Upload 1 note to this account?'),
      ).toBeOnTheScreen();
    });

    it('uploads after consent', async () => {
      await pressButton('Upload');

      expect(await getStoredTitles(device, OTHER_CREDENTIALS)).toEqual([
        'Shop',
      ]);
    });

    it('shows the notes that a refusal left unsynced', async () => {
      await pressButton('Keep on this device only');

      expect(screen.getByText('1 note isn’t synced')).toBeOnTheScreen();
    });

    it('lets the user reverse a refusal', async () => {
      await pressButton('Keep on this device only');

      await pressButton(/Only on this device/);

      expect(await getStoredTitles(device, OTHER_CREDENTIALS)).toEqual([
        'Shop',
      ]);
    });
  });
});
