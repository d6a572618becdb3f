import {arrangeNotes} from '../../../src/utils/board_layout';
import {DAY_MS} from '../../../src/utils/durations';
import {getFullText} from '../../../src/utils/note_text';
import {buildChecklist} from '../../fakes/note_builders';
import {appendDraftBlock, toggleBlock} from '../sync_devices';

function openEditor({store: {editor}}, note) {
  if (editor.noteId !== note.id) {
    editor.openNote(note.id);
  }
  return editor;
}

/** Each takes `{device, note, number, tokens}`; `note` is on the Board. */
export const ACTIVE_NOTE_ACTIONS = {
  appendBlock({device, note, tokens}) {
    const editor = openEditor(device, note);
    appendDraftBlock(device, tokens.createToken());
    editor.closeNote();
  },
  appendBlockWithoutSaving({device, note, tokens}) {
    openEditor(device, note);
    appendDraftBlock(device, tokens.createToken());
  },
  removeBlock({device, note, number, tokens}) {
    const editor = openEditor(device, note);
    const blocks = [...editor.draft.body.blocks];
    tokens.markRemoved(blocks.splice(number % blocks.length, 1));
    editor.setBody({blocks});
    editor.saveDraft();
  },
  replaceTitle({device, note, tokens}) {
    const editor = openEditor(device, note);
    tokens.markRemoved(editor.draft.title);
    editor.setTitle(tokens.createToken());
    editor.saveDraft();
  },
  toggleBlock({device, note, number}) {
    toggleBlock(device, number % note.body.blocks.length, note.id);
  },
  dragNote({device, note, number}) {
    device.store.notes.updateNote(note.id, {x: number % 200, y: number});
  },
  deleteNote({device, note}) {
    device.store.notes.deleteNote(note.id);
  },
};

/** As above, with a `note` in the Trash. */
export const TRASHED_NOTE_ACTIONS = {
  restoreNote({device, note}) {
    device.store.notes.restoreNote(note.id);
  },
  purgeNote({device, note, tokens}) {
    tokens.markRemoved([note.title, note.plainText]);
    device.store.notes.purgeNotes([note.id]);
  },
};

export const BOARD_ACTIONS = {
  createNote({device, tokens}) {
    device.store.notes.createNote({
      title: tokens.createToken(),
      body: buildChecklist([tokens.createToken(), tokens.createToken()]),
    });
  },
  arrangeNotes({device}) {
    const {notes} = device.store;
    notes.moveNotes(arrangeNotes(notes.activeNotes));
  },
  expireTrash({device, tokens}) {
    const {notes} = device.store;
    tokens.markRemoved(notes.trashedNotes.map(getFullText));
    jest.setSystemTime(Date.now() + 31 * DAY_MS);
    notes.purgeExpiredNotes();
  },
  flushDraft({device}) {
    return device.store.editor.flushDraft();
  },
};
