import sharp from 'sharp';

import {getButton, openApp, unlockPremium} from '../../test/e2e/support/app';
import {leaveEditor} from '../../test/e2e/support/editor';
import {
  addWidget,
  openWorkbench,
  waitForWidgetImage,
} from '../../test/e2e/support/home_screen';
import {waitForLayout} from './support/capture';
import {test} from './support/scene';

const IMAGE_WIDTH = 1600;
// Half the gap between the workbench's phones.
const PHONE_MARGIN = 16;
const BACKGROUND_COLOR = '#E8E4DD';
const LOWER_CARDS_SCROLL_OFFSET = 776;
const WIDGETS = [
  ['Saturday', 'Medium'],
  ['新春大吉', 'Small'],
  ['For Maya', 'Small'],
  ['行到水穷处', 'Medium'],
];
const WORKBENCH_STYLE = `
  .workbench { background: ${BACKGROUND_COLOR} !important; }
  .phone-screen { box-shadow: 0 0 0 5px #1F2937 !important; }
  .phone figcaption, .home-add-button { visibility: hidden; }
  .widget-label svg { display: none; }
`;

async function capturePhone(page, index) {
  await page.waitForLoadState('networkidle');
  await waitForLayout(page);
  const box = await page.locator('.phone-screen').nth(index).boundingBox();
  return page.screenshot({
    style: WORKBENCH_STYLE,
    clip: {
      x: box.x - PHONE_MARGIN,
      y: box.y - PHONE_MARGIN,
      width: box.width + 2 * PHONE_MARGIN,
      height: box.height + 2 * PHONE_MARGIN,
    },
  });
}

async function saveImageRow(images, outputPath) {
  const row = await sharp(images, {join: {across: images.length}})
    .png()
    .toBuffer();
  await sharp(row)
    .resize(IMAGE_WIDTH - 2 * PHONE_MARGIN)
    .extend({
      top: PHONE_MARGIN,
      right: PHONE_MARGIN,
      bottom: PHONE_MARGIN,
      left: PHONE_MARGIN,
      background: BACKGROUND_COLOR,
    })
    .webp({quality: 92, smartSubsample: true})
    .toFile(outputPath);
}

test.use({deviceScaleFactor: 2});

test('screens', async ({page}) => {
  await openApp(page, 'samples');
  await unlockPremium(page);
  const appFrame = await openWorkbench(page);
  for (const [noteTitle, sizeName] of WIDGETS) {
    await waitForWidgetImage(await addWidget(page, noteTitle, sizeName));
  }
  const homeScreen = await capturePhone(page, 1);
  const board = await capturePhone(page, 0);

  await getButton(appFrame, /Saturday/).click();
  await getButton(appFrame, 'Theme').click();
  await appFrame.getByRole('radio', {name: 'Christmas'}).waitFor();
  const editor = await capturePhone(page, 0);

  await getButton(appFrame, 'Done').click();
  await leaveEditor(appFrame);
  await page.emulateMedia({colorScheme: 'dark'});
  await appFrame.getByTestId('board').evaluate((element, offset) => {
    element.scrollTop = offset;
  }, LOWER_CARDS_SCROLL_OFFSET);
  const darkBoard = await capturePhone(page, 0);

  await saveImageRow(
    [board, editor, homeScreen, darkBoard],
    'docs/images/screens.webp',
  );
});
