import {
  emitDeviceEvent,
  getButton,
  openApp,
  openSettings,
  unlockPremium,
} from '../../../test/e2e/support/app';
import {
  addWidget,
  openWorkbench,
  waitForWidgetImage,
} from '../../../test/e2e/support/home_screen';
import {captureHomeScreen} from '../support/capture';
import {stubFailingCall, stubPendingCall, test} from '../support/scene';

function startConfiguration(page) {
  const widget = {widgetId: 'new', width: 158, height: 158};
  return emitDeviceEvent(page, 'startConfiguration', widget);
}

function deleteNoteByTitle(appFrame, noteTitle) {
  return appFrame.evaluate(title => {
    const {notes} = window.previewStore;
    notes.deleteNote(notes.activeNotes.find(note => note.title === title).id);
  }, noteTitle);
}

test('no widgets', async ({page, captureScene}) => {
  await openSettings(page);
  await getButton(page, 'Widgets').click();
  await captureScene('widgets-empty');

  await startConfiguration(page);
  await captureScene('widget-configuration-empty');
});

test('configuration', async ({page, captureScene}) => {
  await openApp(page, 'samples');
  await startConfiguration(page);
  await captureScene('widget-configuration');

  await page.getByRole('searchbox').fill('zeppelin');
  await captureScene('widget-configuration-no-results');

  await getButton(page, 'Clear search').click();
  await stubPendingCall(page, 'widgetStorage', 'completeConfiguration');
  await getButton(page, 'Saturday').click();
  await captureScene('widget-configuration-busy');
});

test('free widget limit', async ({page, captureScene}) => {
  await openApp(page, 'samples');
  const appFrame = await openWorkbench(page);
  await waitForWidgetImage(await addWidget(page, 'Lisbon, 14 May', 'Medium'));
  await addWidget(page, 'GROCERIES');
  await addWidget(page, 'Saturday');
  await deleteNoteByTitle(appFrame, 'GROCERIES');
  await captureHomeScreen(page, appFrame, 'home-screen-locked');

  await openApp(page, 'link=app://widgets');
  await captureScene('widgets-locked');

  await startConfiguration(page);
  await captureScene('widget-configuration-locked');
});

test('Premium widgets', async ({page, captureScene}) => {
  await openApp(page, 'samples');
  await unlockPremium(page);
  const appFrame = await openWorkbench(page);
  await waitForWidgetImage(await addWidget(page, 'お花見の準備', 'Large'));
  await waitForWidgetImage(await addWidget(page, 'Saturday'));
  await getButton(page, 'Add widget').click();
  await getButton(page, 'Done').click();
  await captureHomeScreen(page, appFrame, 'home-screen');

  await openApp(page, 'link=app://widgets');
  await captureScene('widgets');
});

test('widgets without their files', async ({page}) => {
  await openApp(page, 'samples');
  const appFrame = await openWorkbench(page);
  await stubFailingCall(appFrame, 'imageCapture', 'captureView');
  await addWidget(page, 'Saturday', 'Medium');
  await addWidget(page, 'GROCERIES');
  await appFrame.evaluate(async () => {
    const {widgets} = window.previewStore;
    await widgets.flushSnapshots();
    const notePath = `notes/${widgets.bindings[1].noteId}.json`;
    await window.previewServices.widgetStorage.removeFile(notePath);
  });
  await emitDeviceEvent(page, 'reloadWidgets');
  await captureHomeScreen(page, appFrame, 'home-screen-fallback');
});
