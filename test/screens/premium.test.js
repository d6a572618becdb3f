import {act, fireEvent, screen} from '@testing-library/react-native';

import {createFakeBilling} from '../fakes/fake_billing';
import {renderApp} from '../support/render_app';
import {pressByLabel, pressByText} from '../support/screen_actions';

const waitForever = () => new Promise(() => {});

async function renderPremium(billingOverrides) {
  const app = await renderApp({billing: createFakeBilling(billingOverrides)});
  await act(async () => app.links.emitUrl('app://premium'));
  return app;
}

async function renderSettings(billingOverrides) {
  const app = await renderApp({billing: createFakeBilling(billingOverrides)});
  await pressByLabel('Settings');
  return app;
}

describe('the Premium screen', () => {
  it('offers no purchase until the price has loaded', async () => {
    await renderPremium({getPrice: waitForever});

    expect(screen.getByLabelText('Loading price…')).toBeDisabled();
  });

  it('explains an unavailable store', async () => {
    await renderPremium({isAvailable: false});

    expect(screen.getByText(/The store isn’t available/)).toBeOnTheScreen();
  });

  it('loads the price on retry', async () => {
    const {billing} = await renderPremium({isAvailable: false});
    billing.isAvailable = true;

    await pressByLabel('Try again');

    expect(screen.getByLabelText('Buy for $4.99')).toBeEnabled();
  });

  it('shows that a purchase is in progress', async () => {
    await renderPremium({buy: waitForever});

    await pressByLabel('Buy for $4.99');

    expect(screen.getByLabelText('Waiting for the store…')).toBeBusy();
  });

  it.each([
    ['purchased', 'Unlocked. Thank you!'],
    ['pending', 'Purchase pending'],
    ['failed', /The store couldn’t complete your request/],
  ])('reports a %s purchase', async (purchaseOutcome, message) => {
    await renderPremium({purchaseOutcome});

    await pressByLabel('Buy for $4.99');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('says nothing about a cancelled purchase', async () => {
    await renderPremium({purchaseOutcome: 'cancelled'});

    await pressByLabel('Buy for $4.99');

    expect(screen.queryByText(/The store|pending|Unlocked/)).toBeNull();
  });

  it('stays pending when the store does not list the purchase', async () => {
    const {appState} = await renderPremium({
      buy: async () => ({state: 'pending'}),
    });
    await pressByLabel('Buy for $4.99');

    await act(() => appState.setActive(true));

    expect(screen.getByText('Purchase pending')).toBeOnTheScreen();
  });

  it('unlocks when a pending purchase completes', async () => {
    const {billing} = await renderPremium({purchaseOutcome: 'pending'});
    await pressByLabel('Buy for $4.99');

    await act(() => billing.setPurchaseState('purchased'));

    expect(screen.getByText('Unlocked. Thank you!')).toBeOnTheScreen();
  });

  it('offers an owner no purchase', async () => {
    await renderPremium({purchaseState: 'purchased'});

    expect(screen.queryByText(/Buy for/)).toBeNull();
  });

  it('says when there is nothing to restore', async () => {
    await renderPremium();

    await pressByLabel('Restore purchase');

    expect(screen.getByText(/No purchase found/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it.each([
    ['none', /Every paper, unlimited widgets/],
    ['pending', 'Purchase pending'],
    ['purchased', 'Unlocked. Thank you!'],
  ])('shows the purchase state %s', async (purchaseState, message) => {
    await renderSettings({purchaseState});

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it.each([
    ['purchased', ['Unlocked. Thank you!']],
    ['none', ['No purchase found for this store account.']],
    ['cancelled', []],
  ])('answers the restore result %s with %j', async (state, messages) => {
    const {toast} = await renderSettings({restore: async () => ({state})});

    await pressByText('Restore purchase');

    expect(toast.messages).toEqual(messages);
  });
});

describe('the ad banner', () => {
  it.each([
    ['none', 1],
    ['pending', 1],
    ['purchased', 0],
  ])(
    'in the purchase state %s appears %d times',
    async (purchaseState, count) => {
      await renderApp({billing: createFakeBilling({purchaseState})});

      expect(screen.queryAllByTestId('ad-banner')).toHaveLength(count);
    },
  );

  it('collapses after a failed load', async () => {
    await renderApp();

    fireEvent(screen.getByTestId('ad-banner'), 'loadError');

    expect(screen.queryByTestId('ad-banner')).toBeNull();
  });
});
