import {act, screen} from '@testing-library/react-native';

import {createFakeLinks} from '../fakes/fake_links';
import {buildNote} from '../fakes/note_builders';
import {enterBodyHtml, renderEditor} from '../support/editor_driver';
import {renderApp} from '../support/render_app';
import {pressByLabel} from '../support/screen_actions';

function launchFromLink(note) {
  const links = createFakeLinks(`app://note/${note.id}`);
  return renderApp({notes: [note], links});
}

beforeEach(() => jest.useFakeTimers());

it('opens the note of a link that arrives before notes load', async () => {
  const {store} = await launchFromLink(buildNote({id: 'a', title: 'Dentist'}));

  expect(store.editor.noteId).toBe('a');
});

it('goes back to the Board from a note opened at launch', async () => {
  await launchFromLink(buildNote({title: 'Dentist'}));

  await pressByLabel('Back');

  expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
});

it('shows a toast for a link to a note in the Trash', async () => {
  const note = buildNote({title: 'Dentist', deletedAt: Date.now()});

  const {toast} = await launchFromLink(note);

  expect(toast.messages).toEqual(['Note was deleted']);
});

it('shows a toast for a link to an unknown note', async () => {
  const {links, toast} = await renderApp();

  await act(async () => links.emitUrl('app://note/unknown'));

  expect(toast.messages).toEqual(['Note was deleted']);
});

it('saves the open note before following a link', async () => {
  const {links, getStoredNote} = await renderEditor({title: 'Dentist'});
  await enterBodyHtml('<p>Tuesday</p>');

  await act(async () => links.emitUrl('app://widgets'));

  expect(getStoredNote().plainText).toBe('Tuesday');
});

it('opens Premium for app://premium', async () => {
  await renderApp({links: createFakeLinks('app://premium')});

  expect(await screen.findByText('Paperpin Premium')).toBeOnTheScreen();
});

it('opens a new note for app://new', async () => {
  await renderApp({links: createFakeLinks('app://new')});

  expect(await screen.findByTestId('editor-viewport')).toBeOnTheScreen();
});

it('shows the toast in a language chosen since launch', async () => {
  const {links, store, toast} = await renderApp();
  await act(() => store.settings.updateSettings({selectedLanguage: 'ko'}));

  await act(async () => links.emitUrl('app://note/unknown'));

  expect(toast.messages).toEqual([expect.stringContaining('메모')]);
});
