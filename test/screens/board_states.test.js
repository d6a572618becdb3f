import {act, screen} from '@testing-library/react-native';
import {getObserverTree} from 'mobx';

import {createFakeStorage} from '../fakes/fake_storage';
import {buildNote} from '../fakes/note_builders';
import {getCardLabels, performCardAction} from '../support/board_queries';
import {renderApp} from '../support/render_app';
import {pressButton} from '../support/screen_actions';

const NOTE = buildNote({title: 'Dentist'});
const UNREADABLE_MESSAGE =
  '1 note couldn’t be opened. Its data is still on this device.';

function renderWithReadError() {
  const storage = createFakeStorage();
  storage.readError = new Error('I/O error');
  return renderApp({storage, notes: [NOTE]});
}

function renderWithUnreadableRecord() {
  return renderApp({
    storage: createFakeStorage({'note:corrupt': '{"id":'}),
    notes: [NOTE],
  });
}

async function renderWithWriteError() {
  const app = await renderApp({notes: [NOTE]});
  app.storage.writeError = new Error('ENOSPC');
  await performCardAction('Dentist', 'moveDown');
  return app;
}

it('shows a hint on an empty Board', async () => {
  await renderApp();

  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});

it('disables Arrange on an empty Board', async () => {
  await renderApp();

  expect(screen.getByRole('button', {name: 'Arrange'})).toBeDisabled();
});

it('shows an indicator while notes load', async () => {
  const storage = createFakeStorage();
  storage.getAllKeys = () => new Promise(() => {});

  await renderApp({storage});

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

describe('after a failed read', () => {
  it('reports the failure', async () => {
    await renderWithReadError();

    expect(screen.getByText('Couldn’t open your notes')).toBeOnTheScreen();
  });

  it('does not show an empty Board', async () => {
    await renderWithReadError();

    expect(screen.queryByText('No notes yet')).toBeNull();
  });

  it('disables New note', async () => {
    await renderWithReadError();

    expect(screen.getByRole('button', {name: 'New note'})).toBeDisabled();
  });

  it('loads the notes on retry', async () => {
    const {storage} = await renderWithReadError();
    storage.readError = null;

    await pressButton('Try again');

    expect(getCardLabels()).toEqual(['Dentist']);
  });
});

it('asks for an update when the notes have a newer format', async () => {
  await renderApp({storage: createFakeStorage({formatVersion: '99'})});

  expect(screen.getByText('Update Paperpin')).toBeOnTheScreen();
});

describe('with an unreadable record', () => {
  it('shows the other notes', async () => {
    await renderWithUnreadableRecord();

    expect(getCardLabels()).toEqual(['Dentist']);
  });

  it('reports the record', async () => {
    await renderWithUnreadableRecord();

    expect(screen.getByText(UNREADABLE_MESSAGE)).toBeOnTheScreen();
  });

  it('lets the user dismiss the notice', async () => {
    await renderWithUnreadableRecord();

    await pressButton('Close');

    expect(screen.queryByText(UNREADABLE_MESSAGE)).toBeNull();
  });
});

describe('after a failed write', () => {
  it('reports the unsaved change', async () => {
    await renderWithWriteError();

    expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
  });

  it('clears the report once a retry succeeds', async () => {
    const {storage} = await renderWithWriteError();
    storage.writeError = null;

    await pressButton('Try again');

    expect(screen.queryByText(/aren’t saved yet/)).toBeNull();
  });
});

describe('while another screen covers the Board', () => {
  async function editCoveredNote() {
    const {store} = await renderApp({notes: [NOTE]});
    await pressButton('Trash');
    await act(async () => store.notes.updateNote(NOTE.id, {title: 'Doctor'}));
    return store;
  }

  it('does not render note changes', async () => {
    await editCoveredNote();

    expect(
      screen.getByTestId('board-card', {includeHiddenElements: true}),
    ).toHaveProp('aria-label', 'Dentist');
  });

  it('does not recompute the note list', async () => {
    const store = await editCoveredNote();

    expect(
      getObserverTree(store.notes, 'activeNotes').observers,
    ).toBeUndefined();
  });

  it('shows note changes on return', async () => {
    await editCoveredNote();

    await pressButton('Back');

    expect(getCardLabels()).toEqual(['Doctor']);
  });
});
