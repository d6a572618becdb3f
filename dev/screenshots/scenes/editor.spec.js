import {getButton, openApp} from '../../../test/e2e/support/app';
import {
  focusBodyEnd,
  openNewNote,
  openStoredNote,
  pasteIntoBody,
} from '../../../test/e2e/support/editor';
import {buildLongNote, openSampleNote, test} from '../support/scene';

test('new note', async ({page, captureScene}) => {
  await openApp(page);
  await openNewNote(page);
  await captureScene('editor-empty');
});

test('long note', async ({page, captureScene}) => {
  await openApp(page);
  await openStoredNote(page, buildLongNote({paperPattern: 'lined'}));
  await captureScene('editor-long');

  await focusBodyEnd(page);
  await pasteIntoBody(page, {'text/plain': 'word '.repeat(2000)});
  await captureScene('editor-limit');
});

test('Theme & Style', async ({page, captureScene}) => {
  await openSampleNote(page, 'Saturday');
  await captureScene('editor');

  await getButton(page, 'Theme').click();
  await captureScene('theme-locked');

  await page.getByRole('tab', {name: 'Style'}).click();
  await captureScene('style-locked');
});
