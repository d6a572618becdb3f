import {Keyboard} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';

/** Blurs both inputs, which commits any composition, and saves the draft. */
export async function endEditing(editor) {
  // Keyboard.dismiss knows only React Native's own inputs.
  editor.bodyInput?.getInput().blur();
  Keyboard.dismiss();
  await editor.flushDraft();
}

export async function openNoteSheet(editor, sheetId, payload) {
  await endEditing(editor);
  if (editor.noteId !== null) {
    SheetManager.show(sheetId, {payload: {noteId: editor.noteId, ...payload}});
  }
}
