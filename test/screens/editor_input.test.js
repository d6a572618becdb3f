import {act, fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {
  buildChecklist,
  buildParagraph,
  buildParagraphs,
} from '../fakes/note_builders';
import {
  composeBodyHtml,
  enterBodyHtml,
  focusBody,
  getCommandCalls,
  getNativeInput,
  getShownBody,
  renderEditor,
} from '../support/editor_driver';
import {advanceTime, pressByLabel} from '../support/screen_actions';

beforeEach(() => jest.useFakeTimers());

it('does not save the transient values of a mounting input', async () => {
  const {getStoredNote, note} = await renderEditor({
    body: buildParagraphs([' milk', '']),
  });

  await advanceTime(5000);

  expect(getStoredNote()).toBe(note);
});

it('writes nothing to the input during composition', async () => {
  await renderEditor();

  for (const text of ['ㅇ', '아', '안', '않']) {
    await composeBodyHtml(`<p>${text}</p>`);
    await advanceTime(2000);
  }

  expect(getCommandCalls('setValue')).toEqual([]);
});

it('autosaves text under composition', async () => {
  const {getStoredNote} = await renderEditor();

  await composeBodyHtml('<p>안</p>');
  await advanceTime(1000);

  expect(getStoredNote().plainText).toBe('안');
});

it('reads the input on suspend only where composition is unreported', async () => {
  const {appState} = await renderEditor();

  await act(() => appState.setActive(false));

  expect(getCommandCalls('getHTML')).toHaveLength(
    {ios: 1, android: 0}[Platform.OS],
  );
});

it('does not write an external change over text under composition', async () => {
  const {note, store} = await renderEditor({title: 'Shop'});
  await composeBodyHtml('<p>안</p>');

  await act(async () =>
    store.notes.updateNote(note.id, {body: buildParagraphs(['tea'])}),
  );
  await advanceTime(5000);

  expect(getCommandCalls('setValue')).toEqual([]);
});

describe('paste', () => {
  it.each([
    [
      'unsupported markup',
      '<h1>Plan</h1><p><a href="https://example.com"><b>go</b></a></p>',
      '<html><p>Plan</p><p><b>go</b></p></html>',
    ],
    [
      'Windows line endings',
      '<p>a&#13;</p><p>b</p>',
      '<html><p>a</p><p>b</p></html>',
    ],
    [
      'several checklist lines',
      '<ul data-type="checkbox"><li>a</li><li>b</li></ul>',
      '<html><ul data-type="checkbox"><li>a</li><li>b</li></ul></html>',
    ],
  ])('rewrites %s once', async (_, pastedHtml, expectedHtml) => {
    await renderEditor();

    await enterBodyHtml(pastedHtml);
    await advanceTime(5000);

    expect(getCommandCalls('setValue')).toEqual([[expectedHtml]]);
  });

  it('leaves plain paragraphs as they are', async () => {
    await renderEditor();

    await enterBodyHtml('<p>a</p><p>b</p>');
    await advanceTime(5000);

    expect(getCommandCalls('setValue')).toEqual([]);
  });

  it('removes 3 MB of text from the input', async () => {
    await renderEditor({body: buildParagraphs(['milk'])});

    await enterBodyHtml(`<p>milk${'a'.repeat(3000000)}</p>`);

    expect(getShownBody()).toEqual(buildParagraphs(['milk']));
  });

  it.each([
    [/up to 20,000 characters/, `<p>${'a'.repeat(20001)}</p>`],
    [/up to 1,000 lines/, '<p>a</p>'.repeat(1001)],
    [/any more formatting/, `<p>${'a<b>b</b>'.repeat(2501)}</p>`],
  ])('explains a refusal with %s', async (expectedMessage, pastedHtml) => {
    await renderEditor();

    await enterBodyHtml(pastedHtml);
    await advanceTime(1000);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('undo', () => {
  it('keeps the redo step through the transient values of setValue', async () => {
    await renderEditor();
    await enterBodyHtml('<p><b>one </b></p>');
    await enterBodyHtml('<p><b>one two</b></p>');
    await pressByLabel('Undo');
    await advanceTime(1000);

    await pressByLabel('Redo');

    expect(getShownBody().blocks).toEqual([
      buildParagraph('one two', {bold: true}),
    ]);
  });

  it('treats text under composition as the last step', async () => {
    await renderEditor();
    await enterBodyHtml('<p>one </p>');
    await composeBodyHtml('<p>one 안</p>');

    await pressByLabel('Undo');

    expect(getShownBody()).toEqual(buildParagraphs(['one ']));
  });

  it('puts the caret where the text changed', async () => {
    await renderEditor({body: buildParagraphs(['one three'])});
    await enterBodyHtml('<p>one, three</p>');

    await pressByLabel('Undo');

    expect(getCommandCalls('setSelection')).toEqual([[3, 3]]);
  });

  it('restores the title', async () => {
    await renderEditor({title: 'Shop'});
    fireEvent.changeText(screen.getByLabelText('Title'), 'Shopping');

    await pressByLabel('Undo');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Shop');
  });
});

describe('an external toggle', () => {
  async function toggleExternally() {
    const {note, store} = await renderEditor({
      body: buildChecklist(['milk', 'eggs']),
    });
    await focusBody();
    getNativeInput().moveCaret(4);
    await act(async () =>
      store.notes.updateNote(note.id, {
        body: buildChecklist(['milk', 'eggs'], ['eggs']),
      }),
    );
  }

  it('appears in the idle input', async () => {
    await toggleExternally();

    expect(getShownBody()).toEqual(buildChecklist(['milk', 'eggs'], ['eggs']));
  });

  it('leaves the caret where it was', async () => {
    await toggleExternally();

    expect(getCommandCalls('setSelection')).toEqual([[4, 4]]);
  });
});

describe('a title over the limit', () => {
  const LONG_TITLE = 'a'.repeat(98);

  async function appendToTitle(text) {
    await renderEditor({title: LONG_TITLE});
    fireEvent(screen.getByLabelText('Title'), 'focus');
    fireEvent.changeText(screen.getByLabelText('Title'), LONG_TITLE + text);
  }

  it('stays in the focused input, where it may be under composition', async () => {
    await appendToTitle('nihao');

    await advanceTime(5000);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(
      `${LONG_TITLE}nihao`,
    );
  });

  it('is cut on blur', async () => {
    await appendToTitle('nihao');

    fireEvent(screen.getByLabelText('Title'), 'blur');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(
      `${LONG_TITLE}ni`,
    );
  });

  it('is cut at once after a large paste', async () => {
    await appendToTitle('b'.repeat(3000000));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(
      `${LONG_TITLE}bb`,
    );
  });

  it('is explained', async () => {
    await appendToTitle('nihao');

    expect(
      screen.getByText('A title can have up to 100 characters.'),
    ).toBeOnTheScreen();
  });
});
