import {expect, test} from '@playwright/test';

import {buildNote, buildParagraphs} from '../fakes/note_builders';
import {addNotes, openApp, restartApp} from './support/app';

/** Returns how far, in em, each block's last baseline is above the next rule. */
function measureBaselineGaps(blocks) {
  return blocks.map(block => {
    const text = block.firstElementChild;
    const marker = text.appendChild(document.createElement('span'));
    marker.style.display = 'inline-block';
    const baselineY = marker.getBoundingClientRect().bottom;
    const ruleSelector = '[data-testid="pattern-row"]';
    const rules = block
      .closest(`:has(${ruleSelector})`)
      .querySelectorAll(ruleSelector);
    const ruleY = [...rules]
      .map(rule => rule.getBoundingClientRect().top)
      .find(y => y >= baselineY);
    return (ruleY - baselineY) / parseFloat(getComputedStyle(text).fontSize);
  });
}

test('card text sits on the rules in every font at every size', async ({
  page,
}) => {
  await page.goto('/?gallery=sizes');
  const blocks = page.getByTestId('card-block');
  await expect(blocks).toHaveCount(252);
  await page.evaluate(() => document.fonts.ready);

  const gaps = await blocks.evaluateAll(measureBaselineGaps);

  expect(Math.max(...gaps)).toBeLessThan(0.36);
});

test('a 20,000-character note ends on the last whole line of its card', async ({
  page,
}) => {
  await openApp(page);
  const body = buildParagraphs(['word '.repeat(4000)]);

  await addNotes(page, [buildNote({body, fontId: 'typewriter'})]);

  await expect(page.getByText(/word.*…/)).toHaveCSS('height', '120px');
});

test('a reload does not add the sample notes again', async ({page}) => {
  await openApp(page, 'samples');
  await page.evaluate(() => {
    const {notes} = window.previewStore;
    return notes.purgeNotes([notes.activeNotes[0].id]);
  });

  await restartApp(page);

  expect(await page.evaluate(() => window.previewStore.notes.noteCount)).toBe(
    16,
  );
});
