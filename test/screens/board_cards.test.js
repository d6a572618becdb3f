import {act, screen} from '@testing-library/react-native';

import {HOUR_MS} from '../../src/utils/durations';
import {buildChecklist, buildNote} from '../fakes/note_builders';
import {getCardLabels, performCardAction} from '../support/board_queries';
import {renderApp} from '../support/render_app';
import {pressButton, pressElement} from '../support/screen_actions';

const NOTE = buildNote({title: 'Dentist', x: 100, y: 100});

function getPosition(store) {
  const {x, y} = store.notes.getNote(NOTE.id);
  return [Math.round(x), Math.round(y)];
}

it('draws a starred card in front of a newer one', async () => {
  await renderApp({
    notes: [buildNote({title: 'Rent', starred: true, updatedAt: 1}), NOTE],
  });

  expect(getCardLabels()).toEqual(['Dentist', 'Rent. Starred']);
});

it('shows a badge only on starred cards', async () => {
  await renderApp({notes: [buildNote({title: 'Rent', starred: true}), NOTE]});

  expect(screen.getAllByTestId('star-badge')).toHaveLength(1);
});

describe('with a screen reader', () => {
  it('labels a card with the checked state of each block', async () => {
    const body = buildChecklist(['Milk', 'Eggs'], ['Milk']);

    await renderApp({notes: [buildNote({title: 'Shop', body})]});

    expect(getCardLabels()).toEqual(['Shop. Milk, ticked. Eggs, not ticked']);
  });

  it('labels a card that has a reminder', async () => {
    const {store} = await renderApp({notes: [NOTE]});

    await act(() => store.reminders.setReminder(NOTE.id, Date.now() + HOUR_MS));

    expect(getCardLabels()).toEqual(['Dentist. Reminder set']);
  });

  it('opens a card in the Editor', async () => {
    const {store} = await renderApp({notes: [NOTE]});

    await performCardAction('Dentist', 'activate');

    expect(store.editor.noteId).toBe(NOTE.id);
  });

  it.each([
    ['moveUp', [100, 38]],
    ['moveDown', [100, 162]],
    ['moveLeft', [38, 100]],
    ['moveRight', [162, 100]],
  ])('moves a card one cell with %s', async (actionName, expectedPosition) => {
    const {store} = await renderApp({notes: [NOTE]});

    await performCardAction('Dentist', actionName);

    expect(getPosition(store)).toEqual(expectedPosition);
  });
});

describe('the size sheet', () => {
  async function openSizeSheet() {
    const app = await renderApp({notes: [NOTE]});
    await performCardAction('Dentist', 'resize');
    return app;
  }

  it('marks the current size', async () => {
    await openSizeSheet();

    expect(await screen.findByRole('radio', {name: 'Medium'})).toBeChecked();
  });

  it('saves the chosen size', async () => {
    const {store} = await openSizeSheet();
    const option = await screen.findByRole('radio', {name: 'Large'});

    await pressElement(option);

    expect(store.notes.getNote(NOTE.id).cardSize).toBe('L');
  });

  it('reports a note that is purged while it is open', async () => {
    const {store} = await openSizeSheet();

    await act(() => store.notes.purgeNotes([NOTE.id]));

    expect(await screen.findByText('Note was deleted')).toBeOnTheScreen();
  });
});

describe('Arrange', () => {
  async function arrangeBoard() {
    const app = await renderApp({notes: [NOTE]});
    await pressButton('Arrange');
    return app;
  }

  it('moves a card to the grid', async () => {
    const {store} = await arrangeBoard();

    expect(getPosition(store)).toEqual([16, 16]);
  });

  it('triggers a haptic', async () => {
    const {haptics} = await arrangeBoard();

    expect(haptics.events).toEqual(['success']);
  });

  it('restores the previous position on Undo', async () => {
    const {store} = await arrangeBoard();

    await pressButton('Undo');

    expect(getPosition(store)).toEqual([100, 100]);
  });

  it('keeps its Undo after a second press', async () => {
    const {store} = await arrangeBoard();
    await pressButton('Arrange');

    await pressButton('Undo');

    expect(getPosition(store)).toEqual([100, 100]);
  });

  it('does not undo a later move', async () => {
    const {store} = await arrangeBoard();
    await performCardAction('Dentist', 'moveDown');

    await pressButton('Undo');

    expect(getPosition(store)).toEqual([16, 78]);
  });

  it('reports a Board that is already arranged', async () => {
    const {toast} = await arrangeBoard();

    await pressButton('Arrange');

    expect(toast.messages).toEqual(['Your notes are already arranged']);
  });
});
