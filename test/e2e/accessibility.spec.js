import {expect, test} from '@playwright/test';

import {buildNote} from '../fakes/note_builders';
import {addNotes, openApp, unlockPremium} from './support/app';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = [
  'button',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
];

// The title is a line of the note's text, which WCAG exempts as inline.
const INLINE_CONTROL_SELECTOR = '[data-testid="title-input"]';

// `path` names the controls that lead from the Board to the screen, and
// `control` one that shows that it has opened.
const SCREENS = [
  {name: 'Board', path: [], control: /Dentist/},
  {name: 'Editor', path: [/Dentist/], control: 'Bold'},
  {name: 'Theme', path: [/Dentist/, 'Theme'], control: 'Kraft'},
  {name: 'Style', path: [/Dentist/, 'Theme', 'Style'], control: 'Lemon'},
  {name: 'Reminder', path: [/Dentist/, 'Reminder'], control: /In 1 hour/},
  {name: 'Share', path: [/Dentist/, 'Share'], control: 'Copy text'},
  {name: 'Search', path: ['Search'], control: 'Search notes'},
  {name: 'Trash', path: ['Trash'], control: 'Restore'},
  {name: 'Settings', path: ['Settings'], control: 'Licences'},
  {name: 'Premium', path: ['Settings', /Paperpin Premium/], control: 'Done'},
  {name: 'Sign-in', path: ['Settings', 'Sync notes'], control: 'Email'},
];

function getControls(page, name) {
  return CONTROL_ROLES.map(role =>
    page.getByRole(role, {name, exact: true}),
  ).reduce((first, second) => first.or(second));
}

async function findInaccessibleControls(page) {
  const unlabeledControls = await getControls(page, /^$/).evaluateAll(
    elements => elements.map(element => element.outerHTML),
  );
  const smallControls = await getControls(page)
    .and(page.locator(`:not(${INLINE_CONTROL_SELECTOR})`))
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(
            element =>
              Math.min(element.offsetWidth, element.offsetHeight) < minSize,
          )
          .map(element => element.ariaLabel ?? element.textContent),
      MIN_TARGET_SIZE,
    );
  return [...unlabeledControls, ...smallControls];
}

test.use({
  viewport: {width: 320, height: 568},
  contextOptions: {reducedMotion: 'reduce'},
});

for (const screen of SCREENS) {
  test(`every control of ${screen.name} is a labelled 44 pt target`, async ({
    page,
  }) => {
    await openApp(page);
    await unlockPremium(page);
    await addNotes(page, [
      buildNote({title: 'Dentist'}),
      buildNote({title: 'Receipt', deletedAt: Date.now()}),
    ]);

    for (const name of screen.path) {
      await getControls(page, name).click();
    }
    await getControls(page, screen.control).waitFor();

    expect(await findInaccessibleControls(page)).toEqual([]);
  });
}
