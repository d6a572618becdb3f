import {addNotes, getButton, openApp} from '../../../test/e2e/support/app';
import {buildLongNote, test} from '../support/scene';

test('Search', async ({page, captureScene}) => {
  await openApp(page, 'samples');
  await addNotes(page, [buildLongNote()]);
  await getButton(page, 'Search').click();
  await captureScene('search-empty');

  await page.getByRole('searchbox').fill('book');
  await captureScene('search');

  await page.getByRole('searchbox').fill('zeppelin');
  await captureScene('search-no-results');
});
