import {expect, test} from '@playwright/test';

import {buildNote} from '../fakes/note_builders';
import {buildArrangedNotes} from '../support/board_notes';
import {flushNoteWrites, getButton, openApp, restartApp} from './support/app';
import {getCard, getCardPosition, openBoard, pressCard} from './support/board';
import {installRenderLog, takeRenderLog} from './support/render_log';

test.describe('a fresh install', () => {
  test.beforeEach(({page}) => openApp(page));

  test('opens on an empty Board', async ({page}) => {
    await expect(page.getByText('No notes yet')).toBeVisible();
  });

  test('shows the ad', async ({page}) => {
    await expect(page.getByText('Ad', {exact: true})).toBeVisible();
  });

  test('asks for no sign-in', async ({page}) => {
    await page.getByText('No notes yet').waitFor();

    await expect(page.getByText(/sign in/i)).toHaveCount(0);
  });
});

test('Arrange aligns cards with the starred note first', async ({page}) => {
  await openBoard(page, [
    buildNote({title: 'Newer', updatedAt: 3, x: 30, y: 40}),
    buildNote({title: 'Older', updatedAt: 2, x: 170, y: 150}),
    buildNote({title: 'Rent', updatedAt: 1, x: 90, y: 400, starred: true}),
  ]);
  const cards = ['Rent', 'Newer', 'Older'].map(title => getCard(page, title));

  await getButton(page, 'Arrange').click();

  await expect
    .poll(() => Promise.all(cards.map(getCardPosition)))
    .toEqual([
      [16, 16],
      [201, 16],
      [16, 201],
    ]);
});

test('a dropped card keeps its position after a restart', async ({page}) => {
  await openBoard(page, buildArrangedNotes(1));
  const card = getCard(page, 'Note 0');
  const pointer = await pressCard(card);
  await pointer.moveBy(120, 200);
  await pointer.release();
  await page.waitForFunction(
    () => window.previewStore.notes.activeNotes[0].x > 16,
  );
  await flushNoteWrites(page);

  await restartApp(page);

  await expect.poll(() => getCardPosition(card)).toEqual([136, 216]);
});

test('a new note is scrolled into view', async ({page}) => {
  await openBoard(page, buildArrangedNotes(30));
  await getCard(page, 'Note 0').waitFor();

  await getButton(page, 'New note').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Dentist');
  await getButton(page, 'Back').click();

  await expect(getCard(page, 'Dentist')).toBeInViewport({ratio: 1});
});

test('a Board with blank space above its cards shows the top one', async ({
  page,
}) => {
  await openBoard(page, [buildNote({title: 'Dentist', x: -900, y: 6000})]);

  await expect(getCard(page, 'Dentist')).toBeInViewport({ratio: 0.9});
});

test.describe('with 2,000 arranged notes', () => {
  test('at most 40 cards are mounted', async ({page}) => {
    await openBoard(page, buildArrangedNotes(2000, {cardSize: 'S'}));

    await getCard(page, 'Note 0').hover();
    await page.mouse.wheel(0, 41000);

    await expect(getCard(page, 'Note 1000')).toBeInViewport();
    expect(await page.getByTestId('board-card').count()).toBeLessThanOrEqual(
      40,
    );
  });

  async function startLoggedDrag(page) {
    await installRenderLog(page);
    await openBoard(page, buildArrangedNotes(2000));
    await expect
      .poll(() => takeRenderLog(page), {intervals: [1000]})
      .toMatchObject({commitCount: 0});
    const pointer = await pressCard(getCard(page, 'Note 4'));
    await pointer.moveBy(150, -100);
    await pointer.waitForDrag();
    return pointer;
  }

  test('React does not render during a drag', async ({page}) => {
    await startLoggedDrag(page);

    expect(await takeRenderLog(page)).toMatchObject({commitCount: 0});
  });

  test('only the dropped card renders after a drag', async ({page}) => {
    const pointer = await startLoggedDrag(page);

    await pointer.release();

    await expect(page.getByTestId('board-card').last()).toHaveText('Note 4');
    const {cardTitles} = await takeRenderLog(page);
    expect(cardTitles).toEqual(['Note 4']);
  });
});
