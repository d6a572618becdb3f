import {expect, test} from '@playwright/test';

import {buildChecklist, buildNote} from '../fakes/note_builders';
import {
  addNotes,
  emitDeviceEvent,
  getButton,
  openApp,
  setDeviceSetting,
} from './support/app';
import {
  getBodyBlocks,
  getEditorCheckbox,
  getTitleInput,
  openNoteById,
} from './support/editor';
import {
  addWidget,
  checkWidgetBlock,
  editWidget,
  getWidget,
  getWidgetCheckbox,
  openWorkbench,
  removeWidget,
  terminateApp,
  waitForWidgetImage,
} from './support/home_screen';

async function openDevice(page, blockTexts = ['milk', 'eggs']) {
  const note = buildNote({
    title: 'Groceries',
    body: buildChecklist(blockTexts),
  });
  const appFrame = await openWorkbench(page);
  await addNotes(appFrame, [note]);
  return {note, appFrame};
}

async function openDeviceWithWidget(page, blockTexts) {
  const {appFrame, note} = await openDevice(page, blockTexts);
  const widget = await addWidget(page, 'Groceries');
  await waitForWidgetImage(widget);
  return {note, appFrame, widget};
}

async function addThirdWidget(page) {
  const {appFrame} = await openDeviceWithWidget(page);
  await addWidget(page, 'Groceries');
  return {appFrame, widget: await addWidget(page, 'Groceries')};
}

test('a block checked on a widget is checked in the Editor that the widget opens', async ({
  page,
}) => {
  const {appFrame, widget} = await openDeviceWithWidget(page);

  await checkWidgetBlock(widget, 'eggs');
  await widget.click({position: {x: 80, y: 20}});

  await expect(getEditorCheckbox(appFrame, 'eggs')).toBeChecked();
});

test('a block checked while the app is closed is checked after its launch', async ({
  page,
}) => {
  const {note, widget} = await openDeviceWithWidget(page);
  await terminateApp(page);

  await checkWidgetBlock(widget, 'eggs');
  await openApp(page, `link=app://note/${note.id}`);

  await expect(getEditorCheckbox(page, 'eggs')).toBeChecked();
});

test('a block checked behind an open Editor survives further typing', async ({
  page,
}) => {
  const {appFrame, note, widget} = await openDeviceWithWidget(page, [
    'eggs',
    'milk',
  ]);
  await openNoteById(appFrame, note.id);
  await checkWidgetBlock(widget, 'eggs');

  await emitDeviceEvent(page, 'appState', true);
  await expect(getEditorCheckbox(appFrame, 'eggs')).toBeChecked();
  await getBodyBlocks(appFrame).last().click();
  await page.keyboard.press('End');
  await page.keyboard.type('shake');

  await expect(widget.getByRole('link')).toHaveAccessibleName(
    'Open note: Groceries ☑ eggs ☐ milkshake',
  );
});

test('a tap on a block opens the note on an older system', async ({page}) => {
  const {appFrame, widget} = await openDeviceWithWidget(page);
  const {x, y} = await getWidgetCheckbox(widget, 'eggs').boundingBox();
  await setDeviceSetting(page, 'isOlderSystem', true);

  await page.mouse.click(x + 10, y + 10);

  await expect(getTitleInput(appFrame)).toHaveValue('Groceries');
});

test('a third free widget is a locked placeholder that opens Premium', async ({
  page,
}) => {
  const {appFrame, widget} = await addThirdWidget(page);

  await widget.getByText('Widget locked').click();

  await expect(appFrame.getByRole('heading', {name: /Premium/})).toBeVisible();
});

test('removing a widget unlocks the third', async ({page}) => {
  const {widget} = await addThirdWidget(page);
  await widget.getByText('Widget locked').waitFor();

  await removeWidget(page, 0);

  await expect(page.getByText('Widget locked')).toHaveCount(0);
});

test('a widget of a trashed note shows "Note deleted"', async ({page}) => {
  const {appFrame, note, widget} = await openDeviceWithWidget(page);

  await appFrame.evaluate(
    id => window.previewStore.notes.deleteNote(id),
    note.id,
  );

  await expect(widget).toContainText('Note deleted');
});

test('a small widget of a 500-block checklist has targets for its visible blocks', async ({
  page,
}) => {
  const blockTexts = Array.from({length: 500}, (_, index) => `item ${index}`);

  const {widget} = await openDeviceWithWidget(page, blockTexts);

  await expect(widget.getByRole('checkbox')).toHaveCount(3);
});

test('a resized widget gets an image of its exact size', async ({page}) => {
  const {widget} = await openDeviceWithWidget(page);

  await editWidget(page, 0, '4 × 3');

  await expect(widget.locator('img')).toHaveJSProperty('naturalHeight', 256);
});

test('a widget without an image draws a checklist that can be checked', async ({
  page,
}) => {
  const {appFrame} = await openDevice(page);
  await appFrame.evaluate(() => window.previewStore.widgets.flushSnapshots());
  await terminateApp(page);

  const widget = await addWidget(page, 'Groceries');
  await checkWidgetBlock(widget, 'eggs');

  await expect(widget.getByRole('paragraph')).toHaveText(['milk', 'eggs']);
});

test('Add to Home Screen pins a widget of the open note', async ({page}) => {
  const {appFrame, note} = await openDevice(page);
  await openNoteById(appFrame, note.id);

  await getButton(appFrame, 'Share').click();
  await getButton(appFrame, 'Add to Home Screen').click();
  await getButton(appFrame, 'Add').click();

  await expect(getWidgetCheckbox(getWidget(page), 'eggs')).toBeVisible();
});

test('the configuration screen captures the image before the widget appears', async ({
  page,
}) => {
  const {appFrame} = await openDevice(page);
  await getButton(page, 'Add widget').click();
  await getButton(page, 'Use Android’s picker').click();
  const activity = appFrame.getByRole('dialog', {name: 'Widget configuration'});

  await getButton(activity, 'Groceries').click();
  await activity.waitFor({state: 'detached'});
  await terminateApp(page);

  await expect(getWidget(page)).toHaveAttribute('data-kind', 'image');
});
