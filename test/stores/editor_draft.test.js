import {createEditorStore} from '../support/editor_store';

describe('history', () => {
  it('saves the text that undo restores', async () => {
    const {editor, enterText, getStoredNote} = await createEditorStore();
    enterText('one ');
    enterText('one two');
    await editor.flushDraft();

    await editor.undoEdit();
    await editor.flushDraft();

    expect(getStoredNote().plainText).toBe('one ');
  });

  it('restores the undone text on redo', async () => {
    const {editor, enterText, getDraftText} = await createEditorStore();
    enterText('one');
    await editor.undoEdit();

    await editor.redoEdit();

    expect(getDraftText()).toBe('one');
  });

  it('drops the redo steps after a new edit', async () => {
    const {editor, enterText} = await createEditorStore();
    enterText('one');
    await editor.undoEdit();

    enterText('two');

    expect(editor.canRedo).toBe(false);
  });

  it('ignores an undo beyond the first step', async () => {
    const {editor, enterText, getDraftText} = await createEditorStore();
    enterText('one');

    await Promise.all([editor.undoEdit(), editor.undoEdit()]);

    expect(getDraftText()).toBe('');
  });

  it('does not revert a style change', async () => {
    const {editor, enterText, getStoredNote, noteId, notes} =
      await createEditorStore();
    enterText('one');
    notes.updateNote(noteId, {textSize: 24});

    await editor.undoEdit();
    await editor.flushDraft();

    expect(getStoredNote()).toMatchObject({plainText: '', textSize: 24});
  });

  it('is empty after reopening', async () => {
    const {editor, enterText, noteId} = await createEditorStore();
    enterText('one');
    editor.closeNote();

    editor.openNote(noteId);

    expect(editor.canUndo).toBe(false);
  });
});

describe('limits', () => {
  const LONG_TITLE = 'a'.repeat(98);

  it('keeps the previous body when the new one is too long', async () => {
    const {enterText, getDraftText} = await createEditorStore();
    enterText('Keep');

    enterText('a'.repeat(20001));

    expect(getDraftText()).toBe('Keep');
  });

  it('clears the exceeded limit at the next accepted edit', async () => {
    const {editor, enterText} = await createEditorStore();
    enterText('a'.repeat(20001));

    enterText('a');

    expect(editor.exceededLimit).toBeNull();
  });

  it('never stores a title over the limit', async () => {
    const {editor, getStoredNote} = await createEditorStore({
      title: LONG_TITLE,
    });

    editor.setTitle(`${LONG_TITLE}nihao`);
    await editor.flushDraft();

    expect(getStoredNote().title).toBe(`${LONG_TITLE}ni`);
  });

  it('joins the lines of a pasted title', async () => {
    const {editor} = await createEditorStore();

    editor.setTitle('one\r\ntwo');

    expect(editor.draft.title).toBe('one two');
  });
});
