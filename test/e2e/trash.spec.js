import {expect, test} from '@playwright/test';

import {DAY_MS} from '../../src/utils/durations';
import {buildNote} from '../fakes/note_builders';
import {
  emitDeviceEvent,
  getButton,
  restartApp,
  setDeviceSetting,
} from './support/app';
import {openBoard} from './support/board';

test.beforeEach(async ({page}) => {
  await openBoard(page, [buildNote({title: 'Dentist', deletedAt: Date.now()})]);
  await getButton(page, 'Trash').click();
  await page.getByText('30 days left').waitFor();
});

test('a note deleted 31 days ago is gone after a restart', async ({page}) => {
  await setDeviceSetting(page, 'clockOffsetMs', 31 * DAY_MS);

  await restartApp(page);
  await getButton(page, 'Trash').click();

  await expect(page.getByText('Trash is empty')).toBeVisible();
});

test('the days left are updated on resume', async ({page}) => {
  await emitDeviceEvent(page, 'appState', false);
  await setDeviceSetting(page, 'clockOffsetMs', 29 * DAY_MS);

  await emitDeviceEvent(page, 'appState', true);

  await expect(page.getByText('1 day left')).toBeVisible();
});
