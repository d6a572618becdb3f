import {waitForTimeout} from '../../../src/utils/timers';
import {buildPurchase, FAKE_PRICE} from '../../../test/fakes/fake_billing';
import {
  addDeviceListener,
  getDeviceSetting,
  setDeviceSetting,
} from '../preview_device';

// Long enough to see the loading and buying states.
const STORE_LATENCY_MS = 500;

function assertAvailable() {
  const isUnavailable = getDeviceSetting('purchaseOutcome') === 'unavailable';
  if (isUnavailable || !getDeviceSetting('isOnline')) {
    throw new Error('The preview store is unavailable');
  }
}

async function waitForStore() {
  await waitForTimeout(STORE_LATENCY_MS);
  assertAvailable();
}

async function queryPurchase() {
  assertAvailable();
  return buildPurchase(getDeviceSetting('purchaseState'));
}

export function createPreviewBilling() {
  return {
    async getPrice() {
      await waitForStore();
      return FAKE_PRICE;
    },
    async buy() {
      await waitForStore();
      const outcome = getDeviceSetting('purchaseOutcome');
      if (outcome === 'purchased' || outcome === 'pending') {
        setDeviceSetting('purchaseState', outcome);
      }
      return buildPurchase(outcome);
    },
    async restore() {
      await waitForStore();
      return queryPurchase();
    },
    queryPurchase,
    addPurchaseListener: listener =>
      addDeviceListener('purchaseState', listener),
  };
}
