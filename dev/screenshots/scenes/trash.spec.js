import {DAY_MS} from '../../../src/utils/durations';
import {addNotes, getButton, openApp} from '../../../test/e2e/support/app';
import {buildLongNote, SCENE_TIME, test} from '../support/scene';

test('Trash', async ({page, captureScene}) => {
  await openApp(page, 'samples');
  await getButton(page, 'Trash').click();
  await captureScene('trash-empty');

  await addNotes(page, [buildLongNote({deletedAt: SCENE_TIME - 29 * DAY_MS})]);
  await page.evaluate(() => {
    const {notes} = window.previewStore;
    notes.activeNotes.slice(4, 6).forEach(note => notes.deleteNote(note.id));
  });
  await captureScene('trash');
});
