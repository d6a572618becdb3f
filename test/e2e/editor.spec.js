import {expect, test} from '@playwright/test';

import {
  buildChecklist,
  buildNote,
  buildParagraph,
  buildParagraphs,
  buildRun,
} from '../fakes/note_builders';
import {flushNoteWrites, getButton, openApp, restartApp} from './support/app';
import {
  createInputMethod,
  focusBodyEnd,
  getBodyBlocks,
  getBodyInput,
  getEditorCheckbox,
  getFormatButton,
  getTitleInput,
  leaveEditor,
  openNewNote,
  openNoteById,
  openStoredNote,
  pasteIntoBody,
} from './support/editor';

function getStoredNote(page) {
  return page.evaluate(() => window.previewStore.notes.activeNotes[0]);
}

function expectStoredNote(page, expectedFields) {
  return expect.poll(() => getStoredNote(page)).toMatchObject(expectedFields);
}

// Unlike toHaveText, this compares whitespace exactly.
function expectBlockTexts(page, expectedTexts) {
  return expect
    .poll(() => getBodyBlocks(page).allTextContents())
    .toEqual(expectedTexts);
}

async function reopenAfterRestart(page) {
  await leaveEditor(page);
  await flushNoteWrites(page);
  await restartApp(page);
  await openNoteById(page, (await getStoredNote(page)).id);
}

/** Returns 0 for a rule at the top of the line and 1 for one at its bottom. */
async function getRulePositionInLastLine(page) {
  const line = await getBodyBlocks(page).last().boundingBox();
  const ruleTops = await page
    .getByTestId('editor-viewport')
    .getByTestId('pattern-row')
    .evaluateAll(rules => rules.map(rule => rule.getBoundingClientRect().top));
  return (ruleTops.find(top => top >= line.y) - line.y) / line.height;
}

test.beforeEach(({page}) => openApp(page));

test('redo after two undos gives the text after one undo', async ({page}) => {
  await openNewNote(page);
  // Whole words, so that a slow machine cannot add a step by pausing.
  for (const word of ['one ', 'two ', 'three']) {
    await page.keyboard.insertText(word);
  }
  await getButton(page, 'Undo').click();
  await expectBlockTexts(page, ['one two\u00A0']);
  await getButton(page, 'Undo').click();
  await expectBlockTexts(page, ['one\u00A0']);

  await getButton(page, 'Redo').click();

  await expectBlockTexts(page, ['one two\u00A0']);
});

test('Return on an empty check block ends the list', async ({page}) => {
  await openStoredNote(
    page,
    buildNote({body: buildChecklist(['milk', '', 'eggs'])}),
  );
  await getBodyBlocks(page).nth(1).click();
  await expect(getFormatButton(page, 'Checklist')).toBeChecked();

  await page.keyboard.press('Enter');
  await page.keyboard.insertText('Later');

  await expectStoredNote(page, {
    plainText: 'milk\nLater\neggs',
    body: {blocks: [{type: 'check'}, {type: 'paragraph'}, {type: 'check'}]},
  });
});

test('a formatted checklist is saved as typed', async ({page}) => {
  await openNewNote(page);
  await getTitleInput(page).click();
  await page.keyboard.type('Shop\n');

  await getFormatButton(page, 'Checklist').click();
  await page.keyboard.type('milk\n');
  await getFormatButton(page, 'Bold').click();
  await page.keyboard.type('eggs');

  await expectStoredNote(page, {
    title: 'Shop',
    body: {
      blocks: [
        {type: 'check', runs: [buildRun('milk')]},
        {type: 'check', runs: [buildRun('eggs', {bold: true})]},
      ],
    },
  });
});

test('a toggle just before Back survives a restart', async ({page}) => {
  await openStoredNote(
    page,
    buildNote({body: buildChecklist(['milk', 'eggs'])}),
  );

  await getEditorCheckbox(page, 'eggs').click();
  await reopenAfterRestart(page);

  await expect(getEditorCheckbox(page, 'eggs')).toBeChecked();
});

test('an autosave does not interrupt Hangul composition', async ({page}) => {
  await openNewNote(page);
  const {composeText, commitText} = await createInputMethod(page);

  for (const text of ['ㅇ', '아', '안', '않']) {
    await composeText(text);
    await expectStoredNote(page, {plainText: text});
  }
  await commitText('않');

  await expectBlockTexts(page, ['않']);
});

test('the title limit applies after composition', async ({page}) => {
  const title = 'a'.repeat(98);
  await openStoredNote(page, buildNote({title}));
  await getTitleInput(page).press('ControlOrMeta+End');
  const {composeText, commitText} = await createInputMethod(page);

  await composeText('ni hao');
  await expectStoredNote(page, {title: `${title}ni`});
  await commitText('你好');

  await expectStoredNote(page, {title: `${title}你好`});
});

test('a refused 3 MB paste leaves the note as it was', async ({page}) => {
  await openStoredNote(page, buildNote({body: buildParagraphs(['milk'])}));
  await focusBodyEnd(page);

  await pasteIntoBody(page, {'text/plain': 'lorem '.repeat(500000)});
  await expect(page.getByText(/up to 20,000 characters/)).toBeVisible();
  await reopenAfterRestart(page);

  await expectBlockTexts(page, ['milk']);
});

test('characters that HTML treats specially survive reopening', async ({
  page,
}) => {
  await openNewNote(page);
  await page.keyboard.type('\n<b>x</b> & y\n\n\n  a  b \n \nend');
  await reopenAfterRestart(page);

  await focusBodyEnd(page);
  await page.keyboard.type('!');

  await expectStoredNote(page, {
    plainText: '\n<b>x</b> & y\n\n\n  a  b \n \nend!',
  });
});

test('spaces between formatted runs survive an edit', async ({page}) => {
  const runs = [
    buildRun('a', {bold: true}),
    buildRun(' '),
    buildRun('b ', {italic: true}),
    buildRun('c'),
  ];
  const blocks = ['paragraph', 'check'].map(type => ({
    type,
    checked: false,
    runs,
  }));
  await openStoredNote(page, buildNote({body: {blocks}}));

  await focusBodyEnd(page);
  await page.keyboard.type('!');

  await expectStoredNote(page, {plainText: 'a b c\na b c!'});
});

test('pasted HTML keeps only the formats of a note', async ({page}) => {
  await openNewNote(page);

  await pasteIntoBody(page, {
    'text/html':
      '<h1>Plan</h1><ul><li><a href="https://example.com"><b>go</b></a></li></ul>',
  });

  await expect(getBodyInput(page)).toHaveJSProperty(
    'innerHTML',
    '<p>Plan</p><p><b>go</b></p>',
  );
});

test('pasted Windows lines become one block each', async ({page}) => {
  await openNewNote(page);

  await pasteIntoBody(page, {'text/plain': 'milk\r\neggs'});

  await expectStoredNote(page, {body: buildParagraphs(['milk', 'eggs'])});
});

for (const textSize of [12, 32]) {
  test(`line 60 sits on a rule at text size ${textSize}`, async ({page}) => {
    const {blocks} = buildChecklist(Array(30).fill('milk'));
    const body = {
      blocks: blocks.flatMap(block => [block, buildParagraph('우유')]),
    };

    await openStoredNote(
      page,
      buildNote({body, textSize, paperPattern: 'lined'}),
    );

    await expect
      .poll(() => getRulePositionInLastLine(page))
      .toBeCloseTo(0.9, 1);
  });
}
