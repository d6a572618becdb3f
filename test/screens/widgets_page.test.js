import {act, fireEvent, screen} from '@testing-library/react-native';

import {createFakeBilling} from '../fakes/fake_billing';
import {createFakeLinks} from '../fakes/fake_links';
import {renderApp} from '../support/render_app';
import {
  buildGroceryNote,
  createBoundWidgetStorage,
  NOTE_ID,
  readManifest,
} from '../support/widget_support';

const THREE_BINDINGS = [{}, {size: 'medium'}, {size: 'large'}];

beforeEach(() => jest.useFakeTimers());

function renderWidgetsPage(bindings, options) {
  return renderApp({
    notes: [buildGroceryNote()],
    widgetStorage: createBoundWidgetStorage(bindings),
    links: createFakeLinks('app://widgets'),
    ...options,
  });
}

function pressElement(role, name) {
  return act(async () => fireEvent.press(screen.getByRole(role, {name})));
}

it('says that there are no widgets', async () => {
  await renderWidgetsPage([]);

  expect(screen.getByText('No widgets yet')).toBeOnTheScreen();
});

it.each([
  [NOTE_ID, /Groceries/],
  [null, /No note chosen/],
  ['00000000-0000-4000-8000-000000000002', /Note deleted/],
])('lists the widget of note %s as %s', async (noteId, name) => {
  await renderWidgetsPage([{noteId}]);

  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});

it('opens the note of a widget', async () => {
  const {store} = await renderWidgetsPage([{}]);

  await pressElement('button', /Groceries/);

  expect(store.editor.noteId).toBe(NOTE_ID);
});

it('marks the third free widget as locked', async () => {
  await renderWidgetsPage(THREE_BINDINGS);

  expect(screen.getByRole('checkbox', {checked: false})).toHaveTextContent(
    /Large · Locked/,
  );
});

it('locks no widget with Premium', async () => {
  const billing = createFakeBilling({purchaseState: 'purchased'});

  await renderWidgetsPage(THREE_BINDINGS, {billing});

  expect(screen.getByText('Large')).toBeOnTheScreen();
});

it('activates the locked widget that a free user taps', async () => {
  const {widgetStorage} = await renderWidgetsPage(THREE_BINDINGS);

  await pressElement('checkbox', /Locked/);

  expect(readManifest(widgetStorage).activeBindingIds).toEqual(['3', '1']);
});

it('reports a choice that cannot be stored', async () => {
  const {storage, toast} = await renderWidgetsPage(THREE_BINDINGS);
  storage.writeError = new Error('ENOSPC');

  await pressElement('checkbox', /Locked/);

  expect(toast.messages).toEqual([
    'Your choice couldn’t be saved. Please try again.',
  ]);
});
