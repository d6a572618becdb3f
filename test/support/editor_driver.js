import {act, fireEvent, screen} from '@testing-library/react-native';

import {parseRichDoc} from '../../src/utils/rich_doc_html';
import {buildNote} from '../fakes/note_builders';
import {renderApp} from './render_app';

const VIEWPORT_LAYOUT = {x: 16, y: 16, width: 358, height: 600};

/** The Editor mounts its paper and inputs after this layout event. */
export function layOutEditor() {
  return act(async () =>
    fireEvent(screen.getByTestId('editor-viewport'), 'layout', {
      nativeEvent: {layout: VIEWPORT_LAYOUT},
    }),
  );
}

/** Launches the app and opens a note with `noteFields` in the Editor. */
export async function renderEditor(noteFields, {notes = [], ...services} = {}) {
  const app = await renderApp({notes, ...services});
  const note = buildNote(noteFields);
  // Added after launch, which discards empty notes.
  await act(() => app.store.notes.putRecords([note]));
  await act(async () => app.links.emitUrl(`app://note/${note.id}`));
  await layOutEditor();
  return {...app, note, getStoredNote: () => app.store.notes.getNote(note.id)};
}

export function getNativeInput() {
  return screen.getByTestId('body-input').props.nativeInput;
}

export function getShownBody() {
  return parseRichDoc(getNativeInput().html);
}

/** Returns the arguments of each call of the input's method `commandName`. */
export function getCommandCalls(commandName) {
  return getNativeInput()
    .commands.filter(command => command.name === commandName)
    .map(command => command.args);
}

export function focusBody() {
  return act(async () => getNativeInput().emitFocus(true));
}

/** Makes `blocksHtml` the input's whole content, as typing or a paste does. */
export async function enterBodyHtml(blocksHtml) {
  await focusBody();
  await act(async () =>
    getNativeInput().enterHtml(`<html>${blocksHtml}</html>`),
  );
}

/** Like `enterBodyHtml`, with the text still under IME composition. */
export async function composeBodyHtml(blocksHtml) {
  await focusBody();
  await act(async () =>
    getNativeInput().composeHtml(`<html>${blocksHtml}</html>`),
  );
}
