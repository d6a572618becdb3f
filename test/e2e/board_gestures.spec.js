import {expect, test} from '@playwright/test';

import {buildArrangedNotes} from '../support/board_notes';
import {
  disablePressTimers,
  getCard,
  getCardPosition,
  getScrollOffset,
  openBoard,
  pressCard,
} from './support/board';

const SHORT_BOARD_NOTE_COUNT = 5;
const LONG_BOARD_NOTE_COUNT = 60;

/** Returns the card at x 16, y 386. */
async function openBoardWithCard(page, noteCount = LONG_BOARD_NOTE_COUNT) {
  await openBoard(page, buildArrangedNotes(noteCount));
  return getCard(page, 'Note 4');
}

for (const pointerType of ['mouse', 'touch']) {
  test.describe(`with ${pointerType} input`, () => {
    test.use({hasTouch: pointerType === 'touch'});

    test('a tap opens the Editor', async ({page, hasTouch}) => {
      const card = await openBoardWithCard(page);
      await disablePressTimers(page);

      await (hasTouch ? card.tap() : card.click());

      await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue(
        'Note 4',
      );
    });

    test('a vertical move drags on a Board that fits', async ({page}) => {
      const card = await openBoardWithCard(page, SHORT_BOARD_NOTE_COUNT);
      const pointer = await pressCard(card, pointerType);

      await pointer.moveBy(0, -200);
      await pointer.release();

      await expect.poll(() => getCardPosition(card)).toEqual([16, 186]);
    });

    test('a move that starts sideways drags on a long Board', async ({
      page,
    }) => {
      const card = await openBoardWithCard(page);
      const pointer = await pressCard(card, pointerType);

      await pointer.moveBy(100, 0);
      await pointer.moveBy(0, -200);
      await pointer.release();

      await expect.poll(() => getCardPosition(card)).toEqual([116, 186]);
    });

    test('a vertical swipe scrolls a long Board', async ({page}) => {
      const card = await openBoardWithCard(page);
      await disablePressTimers(page);
      const pointer = await pressCard(card, pointerType);

      await pointer.moveBy(0, -300);

      await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(200);
    });

    test('a held card scrolls the Board at its edge', async ({page}) => {
      const card = await openBoardWithCard(page);
      const pointer = await pressCard(card, pointerType);
      await pointer.waitForDrag();

      await pointer.moveBy(0, 230);
      await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(1200);
      await pointer.moveBy(0, -300);
      await pointer.release();

      await expect(card).toHaveCSS('z-index', '0');
      await expect(card).toBeInViewport({ratio: 0.9});
    });

    test('a hold without a move opens the size sheet', async ({page}) => {
      const card = await openBoardWithCard(page);
      const pointer = await pressCard(card, pointerType);
      await pointer.waitForDrag();

      await pointer.release();
      await page.getByRole('radio', {name: 'Large'}).click();

      await expect(card).toHaveCSS('width', /^234\./);
    });
  });
}
