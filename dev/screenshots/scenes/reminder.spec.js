import {getButton, setDeviceSetting} from '../../../test/e2e/support/app';
import {openSampleNote, test} from '../support/scene';

test.beforeEach(async ({page}) => {
  await openSampleNote(page, 'Lisbon, 14 May');
  await getButton(page, 'Reminder').click();
});

test('presets', async ({page, captureScene}) => {
  await captureScene('reminder');

  await page.getByText('This evening').click();
  await captureScene('reminder-set');
});

test('past time', async ({page, captureScene}) => {
  await page.getByText('Pick a date and time').click();
  await page.getByLabel('Pick a date and time').fill('2026-01-01T09:00');
  await getButton(page, 'Set reminder').click();
  await captureScene('reminder-past-time');
});

test('notifications denied', async ({page, captureScene}) => {
  await setDeviceSetting(page, 'isNotificationAllowed', false);
  await page.getByText('In 1 hour').click();
  await captureScene('reminder-denied');
});

test('exact alarms denied', async ({page, captureScene}) => {
  await setDeviceSetting(page, 'isExactAlarmAllowed', false);
  await page.getByText('Tomorrow morning').click();
  await captureScene('reminder-inexact');
});
