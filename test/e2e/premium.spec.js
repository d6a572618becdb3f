import {expect, test} from '@playwright/test';

import {getButton, openApp, restartApp, setDeviceSetting} from './support/app';
import {openNewNote} from './support/editor';

async function buyPremium(page) {
  await getButton(page, 'Buy for $4.99').click();
  await getButton(page, 'Done').click();
}

async function buyPremiumFromSettings(page) {
  await getButton(page, 'Settings').click();
  await page.getByRole('button', {name: 'Paperpin Premium'}).click();
  await buyPremium(page);
}

test.beforeEach(async ({page}) => {
  await openApp(page);
  await expect(page.getByTestId('ad-banner')).toBeVisible();
});

test('buying Premium removes the ad', async ({page}) => {
  await buyPremiumFromSettings(page);

  await expect(page.getByTestId('ad-banner')).toHaveCount(0);
});

test('buying Premium enables the sync toggle', async ({page}) => {
  await buyPremiumFromSettings(page);

  await expect(page.getByRole('switch', {name: 'Sync notes'})).toBeEnabled();
});

test('buying Premium removes the theme locks', async ({page}) => {
  await openNewNote(page);
  await getButton(page, 'Theme').click();
  await page.getByLabel('Hanji, Locked').click();

  await buyPremium(page);
  await getButton(page, 'Theme').click();

  await expect(page.getByLabel('Hanji', {exact: true})).toBeVisible();
  await expect(page.getByLabel('Locked')).toHaveCount(0);
});

test('Premium survives an offline restart', async ({page}) => {
  await buyPremiumFromSettings(page);
  await setDeviceSetting(page, 'isOnline', false);

  await restartApp(page);
  await getButton(page, 'Settings').click();

  await expect(page.getByText('Unlocked. Thank you!')).toBeVisible();
});
