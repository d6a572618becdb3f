import {expect, test} from '@playwright/test';
import sharp from 'sharp';

import {buildChecklist, buildNote} from '../fakes/note_builders';
import {getButton, openApp} from './support/app';
import {openStoredNote} from './support/editor';

async function openShareSheet(page, {blockCount = 2, ...fields}) {
  const body = buildChecklist(Array(blockCount).fill('Oat milk'));
  await openApp(page);
  await openStoredNote(page, buildNote({title: 'Groceries', body, ...fields}));
  await getButton(page, 'Share').click();
}

async function shareImage(page) {
  const pendingDownload = page.waitForEvent('download');
  await getButton(page, 'As image').click();
  const download = await pendingDownload;
  return sharp(await download.path());
}

async function captureUnscaledPreview(page) {
  const style = `
    :has(> [data-testid="share-image"]) {transform: none !important}
    [role="img"] > :has([data-testid="share-image"]) {
      width: auto !important;
      height: auto !important;
    }`;
  return sharp(await page.getByTestId('share-image').screenshot({style}));
}

function readThumbnail(image) {
  return image.resize(60, 60, {fit: 'fill'}).removeAlpha().raw().toBuffer();
}

async function getMeanDifference(firstImage, secondImage) {
  const first = await readThumbnail(firstImage);
  const second = await readThumbnail(secondImage);
  const total = first.reduce(
    (sum, value, index) => sum + Math.abs(value - second[index]),
    0,
  );
  return total / first.length;
}

test('shares a short note as a square PNG', async ({page}) => {
  await openShareSheet(page, {});

  const image = await shareImage(page);

  expect(await image.metadata()).toMatchObject({
    format: 'png',
    width: 1080,
    height: 1080,
  });
});

test('shares an image that matches the card on screen', async ({page}) => {
  await openShareSheet(page, {themeId: 'airmail', fontId: 'handwriting'});
  await expect(getButton(page, 'As image')).toBeEnabled();
  const card = await captureUnscaledPreview(page);

  const image = await shareImage(page);

  expect(await getMeanDifference(image, card)).toBeLessThan(1.5);
});

test('lengthens the image until the text fits', async ({page}) => {
  await openShareSheet(page, {blockCount: 40});

  const image = await shareImage(page);

  // 41 lines of 25.5 points, at 3 pixels a point.
  expect((await image.metadata()).height).toBeGreaterThan(3136);
});

test('explains that a note is too long for an image', async ({page}) => {
  await openShareSheet(page, {blockCount: 200});

  await expect(page.getByText('too long for one image')).toBeVisible();
});
