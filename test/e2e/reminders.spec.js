import {expect, test} from '@playwright/test';

import {HOUR_MS} from '../../src/utils/durations';
import {buildNote} from '../fakes/note_builders';
import {getButton, openApp, restartApp, setDeviceSetting} from './support/app';
import {getTitleInput, leaveEditor, openStoredNote} from './support/editor';

const TWO_PM = Date.parse('2027-01-09T14:00:00-05:00');

function setDeviceTime(page, time) {
  return setDeviceSetting(page, 'clockOffsetMs', time - Date.now());
}

function getNotification(page) {
  return page.getByRole('region', {name: 'Notifications'}).getByText('Dentist');
}

async function setEveningReminder(page) {
  await page.getByText('This evening').click();
  await expect(page.getByText('Set for today at 6:00 PM')).toBeVisible();
  await getButton(page, 'Done').click();
}

async function fireEveningReminder(page) {
  await setDeviceTime(page, TWO_PM + 4 * HOUR_MS);
  await expect(getNotification(page)).toBeVisible();
}

test.beforeEach(async ({page}) => {
  await openApp(page);
  await setDeviceTime(page, TWO_PM);
  await openStoredNote(page, buildNote({title: 'Dentist'}));
  await getButton(page, 'Reminder').click();
});

test('"This evening" at 14:00 puts 6:00 PM on the card', async ({page}) => {
  await setEveningReminder(page);

  await leaveEditor(page);

  await expect(page.getByText('6:00 PM')).toBeVisible();
});

test('a fired reminder opens its note', async ({page}) => {
  await setEveningReminder(page);
  await leaveEditor(page);
  await fireEveningReminder(page);

  await getNotification(page).click();

  await expect(getTitleInput(page)).toHaveValue('Dentist');
});

test('a notification opens its note after a restart', async ({page}) => {
  await setEveningReminder(page);
  await fireEveningReminder(page);
  await restartApp(page);

  await getNotification(page).click();

  await expect(getTitleInput(page)).toHaveValue('Dentist');
});

test('the picker sets a custom time', async ({page}) => {
  await page.getByText('Pick a date and time').click();
  await page.getByLabel('Pick a date and time').fill('2027-02-14T19:30');

  await getButton(page, 'Set reminder').click();

  await expect(page.getByText('Set for Feb 14 at 7:30 PM')).toBeVisible();
});

test.describe('with notifications denied, "In 1 hour"', () => {
  test.beforeEach(async ({page}) => {
    await setDeviceSetting(page, 'isNotificationAllowed', false);
    await page.getByText('In 1 hour').click();
    await expect(page.getByText('Notifications are off')).toBeVisible();
  });

  test('offers Open Settings', async ({page}) => {
    await expect(getButton(page, 'Open Settings')).toBeInViewport();
  });

  test('stores no reminder', async ({page}) => {
    const reminders = await page.evaluate(
      () => window.previewStore.reminders.allReminders,
    );

    expect(reminders).toEqual([]);
  });
});
