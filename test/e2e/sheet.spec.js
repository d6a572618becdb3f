import {expect, test} from '@playwright/test';

import {getButton, openSettings} from './support/app';

test.use({viewport: {width: 820, height: 1180}});

test('an open sheet stays on screen when a tablet rotates', async ({page}) => {
  const lastOption = page.getByRole('radio').last();
  await openSettings(page);
  await getButton(page, /^Language/).click();
  await expect(lastOption).toBeInViewport({ratio: 1});

  await page.setViewportSize({width: 1180, height: 820});

  await expect(lastOption).toBeInViewport({ratio: 1});
});
