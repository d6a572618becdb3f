import {expect, test} from '@playwright/test';

import {buildNote} from '../fakes/note_builders';
import {buildArrangedNotes} from '../support/board_notes';
import {getButton} from './support/app';
import {openBoard} from './support/board';
import {createInputMethod} from './support/editor';

async function openSearch(page, notes) {
  await openBoard(page, notes);
  await getButton(page, 'Search').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
}

test('a note is found at every step of a Hangul composition', async ({
  page,
}) => {
  await openSearch(page, [buildNote({title: '딸기 우유'})]);
  const {composeText} = await createInputMethod(page);

  for (const [text, expectedMatch] of [
    ['ㅇ', '우'],
    ['우', '우'],
    ['웅', '우유'],
  ]) {
    await composeText(text);

    await expect(page.getByTestId('search-match')).toHaveText(expectedMatch);
  }
});

test('a changed query shows its results from the top', async ({page}) => {
  await openSearch(page, buildArrangedNotes(200));
  await page.keyboard.type('note');
  await page.getByText('200 notes').hover();
  await page.mouse.wheel(0, 3000);
  await expect(page.getByText('200 notes')).not.toBeInViewport();

  await page.keyboard.type(' 1');

  await expect(page.getByText('111 notes')).toBeInViewport();
});
