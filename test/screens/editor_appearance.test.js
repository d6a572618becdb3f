import {act, fireEvent, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {useFocusedInputHandler} from 'react-native-keyboard-controller';

import {Paper} from '../../src/components/paper/paper';
import {createFakeLocale} from '../fakes/fake_locale';
import {buildParagraphs} from '../fakes/note_builders';
import {
  enterBodyHtml,
  getCommandCalls,
  getNativeInput,
  renderEditor,
} from '../support/editor_driver';
import {advanceTime} from '../support/screen_actions';

beforeEach(() => jest.useFakeTimers());

it('applies a style change at once', async () => {
  const {note, store} = await renderEditor({title: 'Shop'});

  await act(async () => store.notes.updateNote(note.id, {textSize: 32}));

  expect(screen.getByTestId('body-input')).toHaveStyle({fontSize: 32});
});

// The native input resets its text to defaultValue when its style changes.
it('keeps an edited title through a style change', async () => {
  const {note, store} = await renderEditor({title: 'Shop'});
  fireEvent.changeText(screen.getByLabelText('Title'), 'Shopping');

  await act(async () => store.notes.updateNote(note.id, {textSize: 32}));

  expect(screen.getByLabelText('Title')).toHaveProp('defaultValue', 'Shopping');
});

it('does not write to the title input for a keystroke', async () => {
  await renderEditor({title: 'Shop'});

  fireEvent.changeText(screen.getByLabelText('Title'), 'Shopping');
  await advanceTime(1000);

  expect(screen.getByLabelText('Title')).toHaveProp('defaultValue', 'Shop');
});

it('does not render the paper for a keystroke or its autosave', async () => {
  await renderEditor();
  const viewport = screen.getByTestId('editor-viewport');
  const paperProps = viewport.findByType(Paper).props;

  await enterBodyHtml('<p>a</p>');
  await advanceTime(1000);

  expect(viewport.findByType(Paper).props).toBe(paperProps);
});

describe('font family', () => {
  it('does not change while the input has focus', async () => {
    await renderEditor({fontId: 'handwriting'});

    await enterBodyHtml('<p>우유</p>');
    await advanceTime(1000);

    expect(screen.getByTestId('body-input')).toHaveStyle({
      fontFamily: 'Paperpin Hand',
    });
  });

  it('follows the script after blur', async () => {
    await renderEditor({fontId: 'handwriting'});
    await enterBodyHtml('<p>우유</p>');
    await advanceTime(1000);

    act(() => getNativeInput().emitFocus(false));

    expect(screen.getByTestId('body-input')).toHaveStyle({
      fontFamily: 'Paperpin Hand KO',
    });
  });

  it('follows the app language for a note without CJK text', async () => {
    await renderEditor(
      {fontId: 'handwriting'},
      {locale: createFakeLocale(['ja-JP'])},
    );

    expect(screen.getByTestId('body-input')).toHaveStyle({
      fontFamily: 'Paperpin Hand JA',
    });
  });
});

describe('a centred theme', () => {
  it('centres the existing paragraphs when it is chosen', async () => {
    const {note, store} = await renderEditor({body: buildParagraphs(['Luck'])});

    await act(async () =>
      store.notes.updateNote(note.id, {themeId: 'talisman'}),
    );
    await advanceTime(1000);

    expect(getCommandCalls('setValue')).toEqual([
      ['<html><p style="text-align: center">Luck</p></html>'],
    ]);
  });

  it.each([
    ['a paragraph', [], 'auto', 'center'],
    ['a checklist', ['checkboxList'], 'center', 'auto'],
  ])(
    'corrects the alignment of %s',
    async (_, formatIds, alignment, expected) => {
      await renderEditor({themeId: 'talisman'});

      act(() => getNativeInput().emitFormatState(formatIds, alignment));
      await advanceTime(1000);

      expect(getCommandCalls('setTextAlignment')).toEqual([[expected]]);
    },
  );
});

describe('caret', () => {
  const {scrollTo} = ScrollView.prototype;

  function setHeight(testId, height) {
    fireEvent(screen.getByTestId(testId), 'layout', {
      nativeEvent: {layout: {height}},
    });
  }

  async function renderWithCaretAt(y) {
    await renderEditor();
    scrollTo.mockClear();
    setHeight('title-input', 26);
    setHeight('editor-scroll-view', 500);
    const [{onSelectionChange}] = useFocusedInputHandler.mock.lastCall;
    const caret = {position: 1, x: 0, y};
    onSelectionChange({selection: {start: caret, end: caret}});
    await advanceTime(20);
  }

  it('does not scroll while visible', async () => {
    await renderWithCaretAt(400);

    expect(scrollTo).not.toHaveBeenCalled();
  });

  it('scrolls into view when it moves below the paper', async () => {
    await renderWithCaretAt(600);

    expect(scrollTo).toHaveBeenLastCalledWith({y: 132});
  });

  it('scrolls into view when the keyboard shrinks the paper', async () => {
    await renderWithCaretAt(400);

    setHeight('editor-scroll-view', 200);

    expect(scrollTo).toHaveBeenLastCalledWith({y: 232});
  });
});
