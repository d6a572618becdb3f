import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {buildNote, buildParagraphs} from '../fakes/note_builders';
import {
  composeBodyHtml,
  enterBodyHtml,
  getNativeInput,
  getShownBody,
  layOutEditor,
  renderEditor,
} from '../support/editor_driver';
import {
  advanceTime,
  pressByLabel,
  pressByText,
} from '../support/screen_actions';

const OTHER_NOTE = buildNote({body: buildParagraphs(['Other'])});
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

beforeEach(() => {
  jest.useFakeTimers();
  addBackListener.mockClear();
});

function pressSystemBack() {
  return act(async () =>
    addBackListener.mock.calls.findLast(([, listener]) => listener()),
  );
}

async function swipeBack() {
  const viewport = screen.getByTestId('editor-viewport');
  await act(async () => fireEvent(viewport, 'willDisappear'));
  await act(async () =>
    fireEvent(viewport, 'dismissed', {nativeEvent: {dismissCount: 1}}),
  );
}

function openOtherNote({links}) {
  return act(async () => links.emitUrl(`app://note/${OTHER_NOTE.id}`));
}

describe.each([
  ['the Back button', () => pressByLabel('Back')],
  ['the system Back', pressSystemBack],
  ['the back swipe', swipeBack],
  ['a link to another note', openOtherNote],
])('%s', (_, leaveEditor) => {
  it('saves text under composition', async () => {
    const app = await renderEditor({}, {notes: [OTHER_NOTE]});
    await composeBodyHtml('<p>안</p>');

    await leaveEditor(app);

    expect(app.getStoredNote().plainText).toBe('안');
  });

  it('discards an empty note', async () => {
    const app = await renderEditor({}, {notes: [OTHER_NOTE]});

    await leaveEditor(app);

    expect(app.getStoredNote()).toBeUndefined();
  });
});

it('shows the note of a link in place of the open one', async () => {
  const app = await renderEditor({title: 'Shop'}, {notes: [OTHER_NOTE]});

  await openOtherNote(app);
  await layOutEditor();

  expect(getShownBody()).toEqual(buildParagraphs(['Other']));
});

it('saves text under composition when the app leaves the foreground', async () => {
  const {appState, getStoredNote} = await renderEditor();
  await composeBodyHtml('<p>안</p>');

  await act(() => appState.setActive(false));

  expect(getStoredNote().plainText).toBe('안');
});

it('saves typing when the whole tree unmounts', async () => {
  const {getStoredNote} = await renderEditor();
  await enterBodyHtml('<p>milk</p>');

  screen.unmount();

  expect(getStoredNote().plainText).toBe('milk');
});

it('leaves even when the input does not answer', async () => {
  await renderEditor({title: 'Shop'});
  getNativeInput().isResponsive = false;

  await pressByLabel('Back');
  await advanceTime(1000);

  expect(screen.queryByTestId('editor-viewport')).toBeNull();
});

describe('Delete', () => {
  it('moves the note to the Trash with its latest text', async () => {
    const {store} = await renderEditor();
    await composeBodyHtml('<p>안</p>');

    await pressByLabel('Delete');

    expect(store.notes.trashedNotes).toMatchObject([{plainText: '안'}]);
  });

  it('can be undone', async () => {
    const {getStoredNote} = await renderEditor({title: 'Shop'});
    await pressByLabel('Delete');

    await pressByText('Undo');

    expect(getStoredNote().deletedAt).toBeNull();
  });

  it('offers no undo for an empty note', async () => {
    await renderEditor();

    await pressByLabel('Delete');

    expect(screen.queryByText('Undo')).toBeNull();
  });
});

it('says that an erased note is in the Trash', async () => {
  await renderEditor({body: buildParagraphs(['milk'])});
  await enterBodyHtml('');

  await pressByLabel('Back');

  expect(screen.getByText('Note moved to Trash')).toBeOnTheScreen();
});

describe('a deletion on another device', () => {
  it('closes the Editor', async () => {
    const {note, store} = await renderEditor({title: 'Shop'});

    await act(() => store.notes.purgeNotes([note.id]));

    expect(screen.queryByTestId('editor-viewport')).toBeNull();
  });

  it('is explained', async () => {
    const {note, store, toast} = await renderEditor({title: 'Shop'});

    await act(() => store.notes.deleteNote(note.id));

    expect(toast.messages).toEqual(['Note was deleted']);
  });
});

it('updates the card that a back swipe starts to uncover', async () => {
  await renderEditor({title: 'Shop'});
  await enterBodyHtml('<p>milk</p>');
  const card = screen.getByTestId('board-card', {includeHiddenElements: true});

  await act(async () => {
    fireEvent(screen.getByTestId('editor-viewport'), 'willDisappear');
    fireEvent(card, 'willAppear');
  });

  expect(card).toHaveProp('aria-label', 'Shop. milk');
});
