import {readdirSync} from 'node:fs';
import path from 'node:path';

import {expect, test} from '@playwright/test';
import sharp from 'sharp';

import {
  buildChecklist,
  buildNote,
  buildParagraph,
} from '../fakes/note_builders';
import {addNotes} from './support/app';
import {
  addWidget,
  openWorkbench,
  waitForWidgetImage,
} from './support/home_screen';

const THEME_IDS = readdirSync('src/components/paper/themes').map(name =>
  path.basename(name, '.js'),
);
const PAPER_COLORS = ['#FFE678', '#FEFCF6', '#1B4C8C'];
const BLOCK_TEXTS = ['Buy flowers', 'Yoga, 5 jugs', 'Call Mum'];
// Out of 255. JPEG compression stays below this.
const MAX_LUMINANCE_DIFFERENCE = 32;
const MAX_DIFFERENT_PIXEL_COUNT = 20;

const SCREENSHOT_CSS = `
  .phone-status-bar {visibility: hidden}
  .phone-screen, .widget-surface {border-radius: 0 !important}
  [data-testid='widget-capture-host'] {z-index: 1 !important}`;

async function readPixels(locator) {
  const screenshot = await locator.screenshot({style: SCREENSHOT_CSS});
  return sharp(screenshot).greyscale().raw().toBuffer();
}

function countDifferentPixels(pixels, expectedPixels) {
  return expectedPixels.filter(
    (value, index) =>
      Math.abs(value - pixels[index]) > MAX_LUMINANCE_DIFFERENCE,
  ).length;
}

// Adding a widget sends the app to the background, where it runs no idle
// capture. That leaves the capture host free to render the reference cards.
async function openLargeWidget(page, note) {
  const appFrame = await openWorkbench(page);
  await addNotes(appFrame, [note]);
  const widget = await addWidget(page, note.title, 'Large');
  await waitForWidgetImage(widget);
  return {appFrame, widget};
}

async function replaceNote(appFrame, widget, note) {
  const getImageUrl = () => widget.locator('img').first().getAttribute('src');
  const previousUrl = await getImageUrl();
  await addNotes(appFrame, [note]);
  await expect
    .poll(async () => (await getImageUrl()) === previousUrl)
    .toBe(false);
}

/** Returns the browser's own rendering of a large NoteCard, not a capture. */
async function readCardPixels(appFrame, note) {
  await appFrame.evaluate(
    request =>
      new Promise(resolve =>
        window.previewStore.widgets.setRenderRequest({
          ...request,
          id: crypto.randomUUID(),
          onRendered: () => resolve(),
        }),
      ),
    {note, width: 338, height: 354},
  );
  return readPixels(appFrame.getByTestId('widget-capture-host'));
}

test('a widget of bold typewriter text on a receipt matches its card', async ({
  page,
}) => {
  const note = buildNote({
    title: 'Receipt',
    body: {blocks: [buildParagraph('Coffee beans', {bold: true})]},
    themeId: 'receipt',
    colorHex: '#FAFAF7',
    fontId: 'typewriter',
    textSize: 21,
  });

  const {appFrame, widget} = await openLargeWidget(page, note);

  const widgetPixels = await readPixels(widget);
  const cardPixels = await readCardPixels(appFrame, note);
  expect(countDifferentPixels(widgetPixels, cardPixels)).toBeLessThan(
    MAX_DIFFERENT_PIXEL_COUNT,
  );
});

test('in every theme, a widget matches only the card with the same checked blocks', async ({
  page,
}) => {
  test.slow();
  const body = buildChecklist(BLOCK_TEXTS, BLOCK_TEXTS.slice(1));
  const wrongBody = buildChecklist(BLOCK_TEXTS, BLOCK_TEXTS);
  const baseNote = buildNote({title: 'Saturday', body, fontId: 'handwriting'});
  const {appFrame, widget} = await openLargeWidget(page, baseNote);

  for (const [index, themeId] of THEME_IDS.entries()) {
    const colorHex = PAPER_COLORS[index % PAPER_COLORS.length];
    const note = {...baseNote, themeId, colorHex};
    await replaceNote(appFrame, widget, note);

    const widgetPixels = await readPixels(widget);
    const cardPixels = await readCardPixels(appFrame, note);
    const wrongPixels = await readCardPixels(appFrame, {
      ...note,
      body: wrongBody,
    });

    expect
      .soft(countDifferentPixels(widgetPixels, cardPixels), themeId)
      .toBeLessThan(MAX_DIFFERENT_PIXEL_COUNT);
    expect
      .soft(countDifferentPixels(widgetPixels, wrongPixels), themeId)
      .toBeGreaterThan(MAX_DIFFERENT_PIXEL_COUNT);
  }
});
