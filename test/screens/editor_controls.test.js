import {act, fireEvent, screen} from '@testing-library/react-native';
import {SheetManager} from 'react-native-actions-sheet';

import {
  composeBodyHtml,
  enterBodyHtml,
  getCommandCalls,
  getNativeInput,
  renderEditor,
} from '../support/editor_driver';
import {advanceTime, pressByLabel} from '../support/screen_actions';

beforeEach(() => jest.useFakeTimers());

it.each([
  ['a new note', {}, true],
  ['a note with text', {title: 'Shop'}, false],
])('decides whether to focus %s', async (_, noteFields, expected) => {
  await renderEditor(noteFields);

  expect(screen.getByTestId('body-input')).toHaveProp('autoFocus', expected);
});

describe.each([
  ['Bold', 'bold', 'toggleBold', []],
  ['Italic', 'italic', 'toggleItalic', []],
  ['Underline', 'underline', 'toggleUnderline', []],
  ['Strikethrough', 'strikeThrough', 'toggleStrikeThrough', []],
  ['Checklist', 'checkboxList', 'toggleCheckboxList', [false]],
])('%s', (label, formatId, commandName, expectedArguments) => {
  it('toggles its format', async () => {
    await renderEditor();

    await pressByLabel(label);

    expect(getCommandCalls(commandName)).toEqual([expectedArguments]);
  });

  it('shows that its format is active', async () => {
    await renderEditor();

    act(() => getNativeInput().emitFormatState([formatId]));

    expect(screen.getByRole('switch', {checked: true})).toHaveAccessibleName(
      label,
    );
  });
});

it('focuses the body when a format is pressed', async () => {
  await renderEditor({title: 'Shop'});

  await pressByLabel('Checklist');

  expect(getCommandCalls('focus')).toHaveLength(1);
});

it('disables formats while the title has focus', async () => {
  await renderEditor();

  fireEvent(screen.getByLabelText('Title'), 'focus');

  expect(screen.getByLabelText('Bold')).toBeDisabled();
});

it('moves from the title to the body on Return', async () => {
  await renderEditor({title: 'Shop'});

  await act(async () =>
    fireEvent(screen.getByLabelText('Title'), 'submitEditing'),
  );

  expect(getCommandCalls('focus')).toHaveLength(1);
});

it.each([
  [false, true],
  [true, false],
])('changes starred from %s to %s', async (starred, expected) => {
  const {getStoredNote} = await renderEditor({title: 'Shop', starred});

  await pressByLabel('Star');

  expect(getStoredNote().starred).toBe(expected);
});

it('reports a failed autosave', async () => {
  const {storage} = await renderEditor();
  storage.writeError = new Error('ENOSPC');

  await enterBodyHtml('<p>milk</p>');
  await advanceTime(500);

  expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
});

describe('sheets', () => {
  const showSheet = jest.spyOn(SheetManager, 'show').mockResolvedValue();

  it.each([
    ['Theme', 'style', {tab: 'theme'}],
    ['Style', 'style', {tab: 'style'}],
    ['Reminder', 'reminder', {}],
    ['Share', 'share', {}],
  ])('%s opens the %s sheet', async (label, sheetId, payload) => {
    const {note} = await renderEditor({title: 'Shop'});

    await pressByLabel(label);

    expect(showSheet).toHaveBeenLastCalledWith(sheetId, {
      payload: {noteId: note.id, ...payload},
    });
  });

  it('open with the draft saved', async () => {
    const {getStoredNote} = await renderEditor();
    await composeBodyHtml('<p>안</p>');

    await pressByLabel('Share');

    expect(getStoredNote().plainText).toBe('안');
  });

  it('open with the body blurred', async () => {
    await renderEditor();

    await pressByLabel('Theme');

    expect(getCommandCalls('blur')).toHaveLength(1);
  });
});
