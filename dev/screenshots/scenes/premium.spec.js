import {
  emitDeviceEvent,
  getButton,
  openApp,
  setDeviceSetting,
  unlockPremium,
} from '../../../test/e2e/support/app';
import {stubPendingCall, test} from '../support/scene';

function openPremium(page) {
  return emitDeviceEvent(page, 'openUrl', 'app://premium');
}

test.beforeEach(({page}) => openApp(page));

test('price loading', async ({page, captureScene}) => {
  await stubPendingCall(page, 'billing', 'getPrice');
  await openPremium(page);
  await captureScene('premium-loading');
});

test('store offline', async ({page, captureScene}) => {
  await setDeviceSetting(page, 'isOnline', false);
  await openPremium(page);
  await getButton(page, 'Try again').waitFor();
  await captureScene('premium-offline');
});

test('buying', async ({page, captureScene}) => {
  await openPremium(page);
  await getButton(page, /^Buy for/).waitFor();
  await captureScene('premium');

  await setDeviceSetting(page, 'purchaseOutcome', 'failed');
  await getButton(page, /^Buy for/).click();
  await page.getByRole('alert').waitFor();
  await captureScene('premium-error');

  await stubPendingCall(page, 'billing', 'buy');
  await getButton(page, /^Buy for/).click();
  await captureScene('premium-busy');
});

test('pending purchase', async ({page, captureScene}) => {
  await openPremium(page);
  await setDeviceSetting(page, 'purchaseState', 'pending');
  await getButton(page, /^Buy for/).waitFor();
  await captureScene('premium-pending');

  await unlockPremium(page);
  await captureScene('premium-unlocked');
});
