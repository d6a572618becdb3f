import {act, screen} from '@testing-library/react-native';
import {SheetManager} from 'react-native-actions-sheet';

import {SHEET_IDS} from '../../src/components/sheets/sheet_ids';
import {renderApp} from '../support/render_app';
import {advanceTime, pressByRole} from '../support/screen_actions';
import {buildShoppingNote, NOTE_ID} from '../support/shopping_note';
import {createBoundWidgetStorage, readManifest} from '../support/widget_files';

// Covers the sheet animations, and captures that no card layout completes.
const SETTLE_DELAY_MS = 20000;

beforeEach(() => jest.useFakeTimers());

async function pressSheetControl(role, name) {
  await pressByRole(role, name);
  await advanceTime(SETTLE_DELAY_MS);
  await advanceTime(SETTLE_DELAY_MS);
}

async function addToHomeScreen(capabilities, bindings = []) {
  const widgetStorage = createBoundWidgetStorage(bindings, capabilities);
  await renderApp({notes: [buildShoppingNote()], widgetStorage});
  await act(async () => {
    SheetManager.show(SHEET_IDS.share, {payload: {noteId: NOTE_ID}});
  });
  await pressSheetControl('button', 'Add to Home Screen');
  return widgetStorage;
}

it('requests a pin from a launcher that supports it', async () => {
  const widgetStorage = await addToHomeScreen({canRequestPin: true});

  expect(widgetStorage.pinnedNoteIds).toEqual([NOTE_ID]);
});

it('shows no guide beside the pin dialog', async () => {
  await addToHomeScreen({canRequestPin: true});

  expect(screen.queryByText('This note will be offered first.')).toBeNull();
});

it.each([
  [{hasSystemPicker: true}, 'Pick a size and tap Add Widget.'],
  [
    {canRequestPin: true, isPinSupported: false},
    'Tap Widgets and find Paperpin.',
  ],
])(
  'shows the guide for a system with %j',
  async (capabilities, expectedStep) => {
    await addToHomeScreen(capabilities);

    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  },
);

it('chooses the note for the size selected in the guide', async () => {
  const widgetStorage = await addToHomeScreen({hasSystemPicker: true});

  await pressSheetControl('tab', 'Medium');

  expect(readManifest(widgetStorage).chosenNoteIds).toEqual({
    small: null,
    medium: NOTE_ID,
    large: null,
  });
});

it('warns a free user who has two widgets', async () => {
  await addToHomeScreen({hasSystemPicker: true}, [{}, {}]);

  expect(
    screen.getByText('Both of your free widgets are in use.'),
  ).toBeOnTheScreen();
});
