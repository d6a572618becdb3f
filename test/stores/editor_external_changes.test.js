import {buildChecklist, buildParagraphs} from '../fakes/note_builders';
import {createEditorStore} from '../support/editor_store';

beforeEach(() => jest.useFakeTimers());

async function openNote(body = buildParagraphs(['milk'])) {
  const app = await createEditorStore({body});
  return {
    ...app,
    async changeExternally(changes) {
      app.notes.updateNote(app.noteId, changes);
      await jest.advanceTimersByTimeAsync(0);
    },
    getActiveTexts: () => app.notes.activeNotes.map(note => note.plainText),
  };
}

describe('while idle', () => {
  it('shows an external change', async () => {
    const {changeExternally, getDraftText} = await openNote();

    await changeExternally({body: buildParagraphs(['tea'])});

    expect(getDraftText()).toBe('tea');
  });

  it('cannot undo past an external change', async () => {
    const {changeExternally, editor, enterText} = await openNote();
    enterText('milk!');
    await editor.flushDraft();

    await changeExternally({body: buildParagraphs(['tea'])});

    expect(editor.canUndo).toBe(false);
  });

  it('keeps the history when sync stores equal text', async () => {
    const {changeExternally, editor, enterText} = await openNote();
    enterText('milk!');
    await editor.flushDraft();

    await changeExternally({body: buildParagraphs(['milk!'])});

    expect(editor.canUndo).toBe(true);
  });
});

describe('while typing', () => {
  async function toggleWhileTyping() {
    const app = await openNote(buildChecklist(['milk', 'eggs']));
    app.editor.setBody(buildChecklist(['milk!', 'eggs']));
    await app.changeExternally({
      body: buildChecklist(['milk', 'eggs'], ['eggs']),
    });
    await jest.advanceTimersByTimeAsync(500);
    return app;
  }

  it('leaves the draft as typed', async () => {
    const {editor} = await toggleWhileTyping();

    expect(editor.draft.body).toEqual(buildChecklist(['milk!', 'eggs']));
  });

  it('keeps an external toggle through later saves', async () => {
    const {editor, getStoredNote} = await toggleWhileTyping();

    editor.setBody(buildChecklist(['milk!!', 'eggs']));
    editor.closeNote();

    expect(getStoredNote().body).toEqual(
      buildChecklist(['milk!!', 'eggs'], ['eggs']),
    );
  });

  it('keeps an external toggle through an undo', async () => {
    const {editor, getStoredNote} = await toggleWhileTyping();

    await editor.undoEdit();
    editor.closeNote();

    expect(getStoredNote().body).toEqual(
      buildChecklist(['milk', 'eggs'], ['eggs']),
    );
  });

  it('shows the merged text once typing stops', async () => {
    const {editor} = await toggleWhileTyping();

    await jest.advanceTimersByTimeAsync(1500);

    expect(editor.draft.body).toEqual(
      buildChecklist(['milk!', 'eggs'], ['eggs']),
    );
  });

  it('saves conflicting external text as one copy', async () => {
    const {changeExternally, editor, enterText, getActiveTexts} =
      await openNote();
    enterText('milk!');
    await changeExternally({body: buildParagraphs(['tea'])});
    await jest.advanceTimersByTimeAsync(500);

    enterText('milk!!');
    editor.closeNote();

    expect(getActiveTexts()).toEqual(['milk!!', 'tea']);
  });

  it('merges an external title with the typed body', async () => {
    const {changeExternally, editor, enterText, notes} = await openNote();
    enterText('milk!');
    await changeExternally({title: 'Shop'});

    editor.closeNote();

    expect(notes.activeNotes).toMatchObject([
      {title: 'Shop', plainText: 'milk!'},
    ]);
  });
});

describe.each([
  ['trashed', ({notes, noteId}) => notes.deleteNote(noteId)],
  ['purged', ({notes, noteId}) => notes.purgeNotes([noteId])],
])('a note that is %s elsewhere', (_, removeNote) => {
  it('is reported as deleted when idle', async () => {
    const app = await openNote();

    await removeNote(app);
    await jest.advanceTimersByTimeAsync(0);

    expect(app.editor.isNoteDeleted).toBe(true);
  });

  it('stays deleted when closed without an edit', async () => {
    const app = await openNote();
    await removeNote(app);

    app.editor.closeNote();

    expect(app.getActiveTexts()).toEqual([]);
  });

  it('returns to the Board as one note when typing continues', async () => {
    const app = await openNote();
    app.enterText('milk!');
    await removeNote(app);
    await jest.advanceTimersByTimeAsync(500);

    app.enterText('milk!!');
    app.editor.closeNote();

    expect(app.getActiveTexts()).toEqual(['milk!!']);
  });

  it('stays open after unsaved typing', async () => {
    const app = await openNote();
    app.enterText('milk!');

    await removeNote(app);
    await jest.advanceTimersByTimeAsync(5000);

    expect(app.editor.isNoteDeleted).toBe(false);
  });
});
