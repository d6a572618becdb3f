import {expect, test} from '@playwright/test';

import {buildNote} from '../fakes/note_builders';
import {addNotes, getButton, openApp} from './support/app';

async function pressSettingsRow(page, name, eventName) {
  await getButton(page, 'Settings').click();
  const pendingEvent = page.waitForEvent(eventName);
  await getButton(page, name).click();
  return pendingEvent;
}

test('a backup file moves a note to another device', async ({page}) => {
  await openApp(page);
  await addNotes(page, [buildNote({title: '장보기 🥛'})]);
  const download = await pressSettingsRow(page, 'Export notes', 'download');
  const backupPath = await download.path();
  await openApp(page, 'device=b');

  const chooser = await pressSettingsRow(page, 'Import notes', 'filechooser');
  await chooser.setFiles(backupPath);
  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', {name: '장보기 🥛'})).toBeVisible();
});
