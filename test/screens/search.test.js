import {act, fireEvent, screen} from '@testing-library/react-native';

import {buildNote, buildParagraphs} from '../fakes/note_builders';
import {buildArrangedNotes} from '../support/board_notes';
import {renderApp} from '../support/render_app';
import {pressButton} from '../support/screen_actions';

const NOTES = [
  buildNote({title: 'Café list', updatedAt: 1}),
  buildNote({
    title: 'Sunday',
    body: buildParagraphs(['CAFE at ten']),
    updatedAt: 2,
  }),
  buildNote({title: 'Old receipt', deletedAt: Date.now()}),
];

async function openSearch(query, notes = NOTES) {
  const app = await renderApp({notes});
  await pressButton('Search');
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Search notes'), query),
  );
  return app;
}

it('shows a prompt before typing', async () => {
  await openSearch('');

  expect(screen.getByText('Find any note')).toBeOnTheScreen();
});

it('highlights the matches, newest note first', async () => {
  await openSearch('cafe');

  const matches = screen.getAllByTestId('search-match');

  expect(matches.map(match => match.props.children)).toEqual(['CAFE', 'Café']);
});

it.each([
  ['cafe', '2 notes'],
  ['sunday', '1 note'],
  ['zebra', 'No matching notes'],
])('summarises the results for %j as %j', async (query, expectedText) => {
  await openSearch(query);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('excludes trashed notes', async () => {
  await openSearch('receipt');

  expect(screen.getByText('No matching notes')).toBeOnTheScreen();
});

it('returns to the prompt when the field is cleared', async () => {
  await openSearch('cafe');

  await pressButton('Clear search');

  expect(screen.getByText('Find any note')).toBeOnTheScreen();
});

it('opens a result in the Editor', async () => {
  const {store} = await openSearch('sunday');

  await pressButton(/Sunday/);

  expect(store.editor.noteId).toBe(NOTES[1].id);
});

it('drops a result whose note is deleted', async () => {
  const {store} = await openSearch('cafe');

  await act(() => store.notes.deleteNote(NOTES[0].id));

  expect(screen.getByText('1 note')).toBeOnTheScreen();
});

it('shows results once a large collection is normalised', async () => {
  const body = buildParagraphs(['word '.repeat(3900)]);

  await openSearch('note 29', buildArrangedNotes(30, {body}));

  expect(
    await screen.findByText('1 note', {}, {timeout: 20000}),
  ).toBeOnTheScreen();
});
