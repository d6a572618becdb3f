import {screen} from '@testing-library/react-native';

import {DAY_MS} from '../../src/utils/durations';
import {buildNote} from '../fakes/note_builders';
import {getCardLabels} from '../support/board_queries';
import {renderApp} from '../support/render_app';
import {pressButton} from '../support/screen_actions';

function buildTrashedNote(ageDays, fields) {
  return buildNote({
    title: 'Dentist',
    deletedAt: Date.now() - ageDays * DAY_MS,
    ...fields,
  });
}

async function openTrash(notes) {
  const app = await renderApp({notes});
  await pressButton('Trash');
  return app;
}

it('shows the empty state without deleted notes', async () => {
  await openTrash([buildNote({title: 'Rent'})]);

  expect(screen.getByText('Trash is empty')).toBeOnTheScreen();
});

it('does not offer to empty an empty Trash', async () => {
  await openTrash([]);

  expect(screen.queryByRole('button', {name: 'Empty trash'})).toBeNull();
});

it('lists the days left, most recently deleted first', async () => {
  await openTrash([29, 0, 10].map(ageDays => buildTrashedNote(ageDays)));

  const labels = screen.getAllByText(/left$/).map(text => text.props.children);

  expect(labels).toEqual(['30 days left', '20 days left', '1 day left']);
});

it('counts the days of a synced deletion from its arrival', async () => {
  await openTrash([buildTrashedNote(400, {deletionReceivedAt: Date.now()})]);

  expect(screen.getByText('30 days left')).toBeOnTheScreen();
});

it('restores a note to the Board', async () => {
  await openTrash([buildTrashedNote(1)]);

  await pressButton('Restore');
  await pressButton('Back');

  expect(getCardLabels()).toEqual(['Dentist']);
});

it('reports a restore that could not be saved', async () => {
  const {storage} = await openTrash([buildTrashedNote(1)]);
  storage.writeError = new Error('ENOSPC');

  await pressButton('Restore');

  expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
});

it('names the note count before emptying the Trash', async () => {
  const {dialog} = await openTrash([buildTrashedNote(1), buildTrashedNote(2)]);

  await pressButton('Empty trash');

  expect(dialog.requests[0].message).toBe(
    '2 notes will be deleted forever. This can’t be undone.',
  );
});

describe.each(['Delete forever', 'Empty trash'])('%s', buttonName => {
  const trashedNote = buildTrashedNote(1);
  const activeNote = buildNote({title: 'Rent'});

  it('purges the note once confirmed', async () => {
    const {store} = await openTrash([trashedNote]);

    await pressButton(buttonName);

    expect(store.notes.getNote(trashedNote.id)).toBeUndefined();
  });

  it('keeps the note when cancelled', async () => {
    const {store, dialog} = await openTrash([trashedNote]);
    dialog.isConfirmed = false;

    await pressButton(buttonName);

    expect(store.notes.getNote(trashedNote.id)).toBeDefined();
  });

  it.each([
    ['restoreNote', trashedNote],
    ['deleteNote', activeNote],
  ])('keeps a note after %s during the dialog', async (actionName, note) => {
    const {store, dialog} = await openTrash([trashedNote, activeNote]);
    dialog.requestConfirmation = async () => {
      await store.notes[actionName](note.id);
      return true;
    };

    await pressButton(buttonName);

    expect(store.notes.getNote(note.id)).toBeDefined();
  });
});
