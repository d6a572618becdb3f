import {screen} from '@testing-library/react-native';

import {createFakeBilling} from '../fakes/fake_billing';
import {createFakeLinks} from '../fakes/fake_links';
import {renderApp} from '../support/render_app';
import {pressByRole} from '../support/screen_actions';
import {buildShoppingNote, NOTE_ID} from '../support/shopping_note';
import {createBoundWidgetStorage, readManifest} from '../support/widget_files';

const THREE_BINDINGS = [{}, {size: 'medium'}, {size: 'large'}];

beforeEach(() => jest.useFakeTimers());

function renderWidgetsScreen(bindings, options) {
  return renderApp({
    notes: [buildShoppingNote()],
    widgetStorage: createBoundWidgetStorage(bindings),
    links: createFakeLinks('app://widgets'),
    ...options,
  });
}

it('says that there are no widgets', async () => {
  await renderWidgetsScreen([]);

  expect(screen.getByText('No widgets yet')).toBeOnTheScreen();
});

it.each([
  [NOTE_ID, /Shop/],
  [null, /No note chosen/],
  ['00000000-0000-4000-8000-000000000002', /Note deleted/],
])('lists the widget of note %s as %s', async (noteId, name) => {
  await renderWidgetsScreen([{noteId}]);

  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});

it('opens the note of a widget', async () => {
  const {store} = await renderWidgetsScreen([{}]);

  await pressByRole('button', /Shop/);

  expect(store.editor.noteId).toBe(NOTE_ID);
});

it('marks the third free widget as locked', async () => {
  await renderWidgetsScreen(THREE_BINDINGS);

  expect(screen.getByRole('checkbox', {checked: false})).toHaveTextContent(
    /Large · Locked/,
  );
});

it('locks no widget with Premium', async () => {
  const billing = createFakeBilling({purchaseState: 'purchased'});

  await renderWidgetsScreen(THREE_BINDINGS, {billing});

  expect(screen.getByText('Large')).toBeOnTheScreen();
});

it('activates the locked widget that a free user taps', async () => {
  const {widgetStorage} = await renderWidgetsScreen(THREE_BINDINGS);

  await pressByRole('checkbox', /Locked/);

  expect(readManifest(widgetStorage).activeBindingIds).toEqual(['3', '1']);
});

it('reports a choice that cannot be stored', async () => {
  const {storage, toast} = await renderWidgetsScreen(THREE_BINDINGS);
  storage.writeError = new Error('ENOSPC');

  await pressByRole('checkbox', /Locked/);

  expect(toast.messages).toEqual([
    'Your choice couldn’t be saved. Please try again.',
  ]);
});
