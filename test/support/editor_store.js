import {getPlainText} from '@paperpin/protocol/note_fields';

import {buildParagraphs} from '../fakes/note_builders';
import {createTestStore} from './create_test_store';

/** Starts a store whose editor has a new note with `noteFields` open. */
export async function createEditorStore(noteFields) {
  const app = await createTestStore();
  const {editor, notes} = app.store;
  const {id: noteId} = notes.createNote(noteFields);
  await notes.flushWrites();
  editor.openNote(noteId);
  return {
    ...app,
    editor,
    notes,
    noteId,
    enterText: text => editor.setBody(buildParagraphs(text.split('\n'))),
    getDraftText: () => getPlainText(editor.draft.body),
    getStoredNote: () => notes.getNote(noteId),
  };
}
