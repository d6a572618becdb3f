import {saveConflictedCopies} from '../../../src/stores/sync/note_copies';
import {createTestStore} from '../../support/create_test_store';
import {buildShoppingNote} from '../../support/shopping_note';

describe('saveConflictedCopies', () => {
  const note = buildShoppingNote();
  let store;

  beforeEach(async () => {
    ({store} = await createTestStore({notes: [note]}));
  });

  function saveCopy(conflictingNote) {
    saveConflictedCopies(store, [conflictingNote]);
    return store.notes.activeNotes.find(({id}) => id !== note.id);
  }

  it.each([
    ['a title', 'Shop', 'Shop (conflicted copy)'],
    ['no title', '', 'Conflicted copy'],
    [
      'template syntax',
      '{{title}} $t(sync.title) $&',
      '{{title}} $t(sync.title) $& (conflicted copy)',
    ],
    ['the longest title', 'a'.repeat(100), 'a'.repeat(100)],
  ])('titles the copy of a note with %s', (_, title, expected) => {
    expect(saveCopy({...note, title}).title).toBe(expected);
  });

  it('translates the title', async () => {
    await store.settings.updateSettings({selectedLanguage: 'ko'});

    expect(saveCopy(note).title).toBe('Shop (충돌 사본)');
  });

  it('puts the copy of a trashed version in a free Board slot', () => {
    const copy = saveCopy({...note, deletedAt: 1});

    expect(copy).toMatchObject({x: 201, y: 16, deletedAt: null});
  });

  it('adds no duplicate for the same text', () => {
    saveCopy(note);
    saveCopy(note);

    expect(store.notes.noteCount).toBe(2);
  });

  it('adds another copy when the first was purged', () => {
    store.notes.purgeNotes([saveCopy(note).id]);

    expect(saveCopy(note).plainText).toBe('milk\neggs');
  });

  it('keeps the copy of a local-only note on the device', () => {
    store.notes.updateLocalFields(note.id, {uploadConsent: 'denied'});

    expect(saveCopy(note).uploadConsent).toBe('denied');
  });
});
