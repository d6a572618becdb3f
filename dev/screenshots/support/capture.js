import {applyFontScale} from './font_scale';

const OUTPUT_DIRECTORY = 'build/screenshots';
// A measured layout, such as a sheet's, takes several frames to settle.
const LAYOUT_FRAME_COUNT = 8;

const DEVICES = {
  small: {width: 320, height: 568, insets: {top: 20, bottom: 0}},
  phone: {width: 390, height: 844, insets: {top: 47, bottom: 34}},
  tablet: {width: 820, height: 1180, insets: {top: 24, bottom: 20}},
};

const DEFAULT_VARIANT = {device: 'phone', colorScheme: 'light', language: 'en'};

// Translations use the small device, where they have the least room.
const VARIANTS = [
  DEFAULT_VARIANT,
  {device: 'phone', colorScheme: 'dark', language: 'en'},
  {device: 'tablet', colorScheme: 'dark', language: 'en'},
  {device: 'tablet', colorScheme: 'light', language: 'en'},
  {device: 'small', colorScheme: 'light', language: 'en'},
  {device: 'small', colorScheme: 'light', language: 'ja'},
  {device: 'small', colorScheme: 'light', language: 'zh-Hant'},
  {device: 'small', colorScheme: 'dark', language: 'zh-Hans'},
  {device: 'small', colorScheme: 'dark', language: 'ko'},
];

function setLanguage(appFrame, selectedLanguage) {
  return appFrame.evaluate(
    changes => window.previewStore.settings.updateSettings(changes),
    {selectedLanguage},
  );
}

export function waitForLayout(page) {
  return page.evaluate(async frameCount => {
    // Decorative papers mount in a deferred render.
    await new Promise(resolve => requestIdleCallback(resolve, {timeout: 2000}));
    for (let index = 0; index < frameCount; index++) {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
    }
  }, LAYOUT_FRAME_COUNT);
}

async function saveScreenshot(target, sceneName, variantName) {
  await target.screenshot({
    path: `${OUTPUT_DIRECTORY}/${sceneName}/${variantName}.png`,
  });
}

/** Returns `captureScene(sceneName, subject)`, which saves every variant. */
export async function createSceneCapture(page) {
  const session = await page.context().newCDPSession(page);

  async function setDevice(device) {
    const {width, height, insets} = DEVICES[device];
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.setViewportSize({width, height});
  }

  async function setVariant({device, colorScheme, language}) {
    await setDevice(device);
    await page.emulateMedia({colorScheme});
    await setLanguage(page, language);
  }

  await setDevice(DEFAULT_VARIANT.device);

  // `subject` is an optional locator to keep in view.
  return async function captureScene(sceneName, subject) {
    // A locator that matches English text would fail in other languages.
    const element = await subject?.elementHandle();

    async function captureVariant(variantName) {
      await waitForLayout(page);
      await element?.evaluate(node => node.scrollIntoView({block: 'center'}));
      await saveScreenshot(page, sceneName, variantName);
    }

    for (const variant of VARIANTS) {
      await setVariant(variant);
      await captureVariant(Object.values(variant).join('-'));
    }
    await setVariant(DEFAULT_VARIANT);
    await waitForLayout(page);
    const restoreFontScale = await applyFontScale(page, 2);
    await captureVariant('phone-light-en-large-text');
    await restoreFontScale();
  };
}

/** Widgets have fixed sizes, so only the colour scheme and language vary. */
export async function captureHomeScreen(page, appFrame, sceneName) {
  const variants = VARIANTS.filter(({device}) => device === 'small');
  for (const {colorScheme, language} of variants) {
    await page.emulateMedia({colorScheme});
    await setLanguage(appFrame, language);
    await appFrame.evaluate(() => window.previewStore.widgets.flushSnapshots());
    await waitForLayout(page);
    const homeScreen = page.locator('.home-screen');
    await saveScreenshot(homeScreen, sceneName, `${colorScheme}-${language}`);
  }
}
