import {reaction} from 'mobx';

import {buildNote, buildNotes} from '../fakes/note_builders';
import backupFixture from '../fixtures/backup_v1.json';
import {buildBackup, importFile} from '../support/backup_files';
import {createTestStore, restartTestStore} from '../support/create_test_store';

const NOTE = buildNote({title: 'Groceries'});
const BACKUP = buildBackup([NOTE]);

function getTitles({store}) {
  return store.notes.activeNotes.map(note => note.title);
}

describe('reading a file', () => {
  const compactJson = JSON.stringify(backupFixture);
  const indentedJson = JSON.stringify(backupFixture, null, '\t');

  it.each([
    ['format 1', compactJson],
    ['a byte order mark', `\uFEFF${compactJson}`],
    ['indentation', indentedJson],
    ['CRLF line ends', indentedJson.replaceAll('\n', '\r\n')],
    ['an unknown field', JSON.stringify({device: 'phone', ...backupFixture})],
  ])('accepts %s', async (_, contents) => {
    const app = await createTestStore();

    await importFile(app, contents);

    expect(app.store.notes.activeNotes).toMatchObject([
      {title: 'Café 장보기', plainText: '牛乳 🥛\nCrème fraîche', x: 120.5},
    ]);
  });

  it.each([
    ['a cut-off file', 'corrupt', BACKUP.slice(0, -20)],
    ['an empty file', 'corrupt', ''],
    ['a missing note list', 'corrupt', buildBackup([], {notes: null})],
    ['plain text', 'foreign', 'Milk, eggs'],
    ['JSON of another app', 'foreign', '{"notes":[]}'],
    ['JSON null', 'foreign', 'null'],
    ['format 2', 'newerFormat', buildBackup([NOTE], {formatVersion: 2})],
    ['a file over 50 MB', 'tooLarge', BACKUP.padEnd(50000001)],
    ['a dismissed picker', 'cancelled', null],
  ])('reports %s as %s', async (_, status, contents) => {
    const app = await createTestStore();

    expect(await importFile(app, contents)).toEqual({status});
  });

  it('reports a file that cannot be read', async () => {
    const app = await createTestStore();
    app.filePicker.error = new Error('ENOENT');

    expect(await importFile(app, BACKUP)).toEqual({status: 'unreadable'});
  });

  it('adds nothing when the last note is invalid', async () => {
    const app = await createTestStore();
    const notes = [...buildNotes(300), buildNote({textSize: 99})];

    await importFile(app, buildBackup(notes));

    expect(app.store.notes.noteCount).toBe(0);
  });

  it('reports progress on a large file', async () => {
    const app = await createTestStore();
    const progressValues = [];
    const stopReaction = reaction(
      () => app.store.backup.progress,
      progress => progressValues.push(progress),
    );

    await importFile(app, buildBackup(buildNotes(800)));
    stopReaction();

    expect(progressValues).toEqual([0.25, 0.5, 0.75, null]);
  });
});

describe('merging', () => {
  it('counts each kind of note', async () => {
    const app = await createTestStore({notes: [NOTE]});
    const trashedNote = buildNote({title: 'Old', deletedAt: 1});

    const result = await importFile(
      app,
      buildBackup([NOTE, trashedNote, ...buildNotes(2)]),
    );

    expect(result).toMatchObject({
      activeCount: 2,
      trashedCount: 1,
      skippedCount: 1,
    });
  });

  it('stores the imported notes', async () => {
    const app = await createTestStore();

    await importFile(app, BACKUP);

    expect(getTitles(await restartTestStore(app))).toEqual(['Groceries']);
  });

  it('keeps a newer local edit on a second import', async () => {
    const app = await createTestStore();
    await importFile(app, BACKUP);
    app.store.notes.updateNote(NOTE.id, {title: 'Edited'});

    await importFile(app, BACKUP);

    expect(getTitles(app)).toEqual(['Edited']);
  });

  it('adds a note once when the file repeats it', async () => {
    const app = await createTestStore();

    const result = await importFile(app, buildBackup([NOTE, NOTE]));

    expect(result).toMatchObject({activeCount: 1, skippedCount: 1});
  });

  it.each([1, 2])('adds newer text as one copy in %d imports', async count => {
    const app = await createTestStore({notes: [NOTE]});
    const newerNote = {...NOTE, title: 'Newer', updatedAt: NOTE.updatedAt + 1};

    for (let index = 0; index < count; index++) {
      await importFile(app, buildBackup([newerNote]));
    }

    expect(getTitles(app)).toEqual(['Groceries', 'Newer']);
  });

  it('does not apply a deletion from the file', async () => {
    const app = await createTestStore({notes: [NOTE]});
    const updatedAt = NOTE.updatedAt + 1;

    await importFile(
      app,
      buildBackup([{...NOTE, updatedAt, deletedAt: updatedAt}]),
    );

    expect(app.store.notes.getAllRecords()).toEqual([NOTE]);
  });

  it('keeps a note that arrives while the file is being read', async () => {
    const app = await createTestStore();
    const stopReaction = reaction(
      () => app.store.backup.progress,
      () => {
        stopReaction();
        app.store.notes.putRecords([{...NOTE, title: 'Synced'}]);
      },
    );

    await importFile(app, buildBackup([NOTE, ...buildNotes(300)]));

    expect(app.store.notes.getNote(NOTE.id).title).toBe('Synced');
  });

  it('restarts the 30 days of a trashed note', async () => {
    const app = await createTestStore();
    await importFile(app, buildBackup([{...NOTE, deletedAt: 1}]));

    const {store} = await restartTestStore(app);

    expect(store.notes.trashedNotes).toHaveLength(1);
  });

  it.each([
    [19999, 0],
    [20001, 2],
  ])(
    'of %d notes added to one, leaves out %d',
    async (count, overLimitCount) => {
      const app = await createTestStore({notes: [NOTE]});

      const result = await importFile(app, buildBackup(buildNotes(count)));

      expect(result).toMatchObject({activeCount: 19999, overLimitCount});
    },
  );

  it('arranges imported cards below the lowest existing card', async () => {
    const app = await createTestStore({notes: [{...NOTE, y: 150}]});

    await importFile(app, buildBackup(buildNotes(2)));

    expect(app.store.notes.activeNotes).toMatchObject([
      {x: 16, y: 150},
      {x: 16, y: 386},
      {x: 201, y: 386},
    ]);
  });
});

describe('a note that was deleted forever', () => {
  async function purgeThenImport(app) {
    const {notes} = app.store;
    await notes.purgeNotes(notes.activeNotes.map(note => note.id));
    await importFile(app, BACKUP);
  }

  it('returns under another id', async () => {
    const app = await createTestStore({notes: [NOTE]});

    await purgeThenImport(app);

    expect(app.store.notes.activeNotes).toMatchObject([
      {id: expect.not.stringMatching(NOTE.id), title: 'Groceries'},
    ]);
  });

  it('is not duplicated by a second import', async () => {
    const app = await createTestStore({notes: [NOTE]});
    await purgeThenImport(app);

    await importFile(app, BACKUP);

    expect(getTitles(app)).toEqual(['Groceries']);
  });

  it('returns again after a second purge', async () => {
    const app = await createTestStore({notes: [NOTE]});
    await purgeThenImport(app);

    await purgeThenImport(app);

    expect(getTitles(app)).toEqual(['Groceries']);
  });
});
