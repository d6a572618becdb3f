import {test as baseTest} from '@playwright/test';

import {openApp} from '../../../test/e2e/support/app';
import {buildNote, buildParagraphs} from '../../../test/fakes/note_builders';
import {createSceneCapture} from './capture';

export const SCENE_TIME = Date.parse('2026-05-09T09:41:00-04:00');

export const test = baseTest.extend({
  async page({page}, provideFixture) {
    // Playwright's clock would also replace requestAnimationFrame.
    await page.addInitScript(offsetMs => {
      const getSystemTime = Date.now;
      Date.now = () => getSystemTime() + offsetMs;
    }, SCENE_TIME - Date.now());
    await provideFixture(page);
  },
  async captureScene({page}, provideFixture) {
    await provideFixture(await createSceneCapture(page));
  },
});

export function buildLongNote(fields) {
  const paragraph =
    'Take the early train to the coast, leave the bags at the guesthouse ' +
    'and walk the cliff path as far as the lighthouse before the tide turns.';
  return buildNote({
    title:
      'Everything to book, pack, borrow and remember before the long weekend ' +
      'by the sea in September',
    body: buildParagraphs(Array(120).fill(paragraph)),
    ...fields,
  });
}

/** Opens the sample note whose title is `title` in the Editor. */
export async function openSampleNote(page, title) {
  await openApp(page, 'samples');
  await page.getByText(title, {exact: true}).click();
}

/** Makes a service's method never settle, to hold a loading or busy state. */
export function stubPendingCall(page, serviceName, methodName) {
  return page.evaluate(
    ([service, method]) => {
      window.previewServices[service][method] = () => new Promise(() => {});
    },
    [serviceName, methodName],
  );
}

export function stubFailingCall(page, serviceName, methodName) {
  return page.evaluate(
    ([service, method]) => {
      window.previewServices[service][method] = () =>
        Promise.reject(new Error(`Simulated ${service}.${method} failure`));
    },
    [serviceName, methodName],
  );
}
