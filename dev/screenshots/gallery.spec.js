import {test} from '@playwright/test';
import sharp from 'sharp';

const SECTION_NAMES = ['square', 'wide', 'widgets', 'colors', 'styles'];

test.use({viewport: {width: 1600, height: 1000}, deviceScaleFactor: 2});

for (const sectionName of SECTION_NAMES) {
  test(`papers-${sectionName}`, async ({page}) => {
    await page.goto(`/?gallery=${sectionName}`);
    await page.getByRole('figure').first().waitFor();
    await page.waitForLoadState('networkidle');
    await page.evaluate(() => document.fonts.ready);

    const screenshot = await page.getByRole('main').screenshot();

    // Paper grain makes a PNG several times as large.
    await sharp(screenshot)
      .webp({quality: 88, smartSubsample: true})
      .toFile(`docs/images/papers-${sectionName}.webp`);
  });
}
