import {pickPortableFields} from '@paperpin/protocol/note_fields';
import fc from 'fast-check';

import {
  buildChecklist,
  buildNote,
  buildNotes,
  buildParagraphs,
} from '../fakes/note_builders';
import {exportFile, importFile} from '../support/backup_files';
import {createTestStore, restartTestStore} from '../support/create_test_store';

const NOTE = buildNote({title: 'Groceries'});

it('shares one dated JSON file', async () => {
  const {store, sharing} = await createTestStore({notes: [NOTE]});

  await store.backup.exportBackup();

  expect(sharing.sharedItems).toMatchObject([
    {
      fileName: expect.stringMatching(
        /^paperpin-backup-\d{4}-\d\d-\d\d\.json$/,
      ),
      mimeType: 'application/json',
    },
  ]);
});

it.each(['reminderId', 'syncVersion', 'dirty', 'base'])(
  'leaves out the local field %s',
  async field => {
    const note = {...NOTE, base: {title: 'Erased text'}};
    const app = await createTestStore({notes: [note]});

    const backup = JSON.parse(await exportFile(app));

    expect(backup.notes[0]).not.toHaveProperty(field);
  },
);

it('includes notes in the Trash', async () => {
  const app = await createTestStore({notes: [NOTE]});
  await app.store.notes.deleteNote(NOTE.id);

  expect(await exportFile(app)).toContain('Groceries');
});

it('has nothing to export when only tombstones remain', async () => {
  const {store} = await createTestStore({notes: [NOTE]});
  await store.notes.purgeNotes([NOTE.id]);

  expect(await store.backup.exportBackup()).toEqual({
    status: 'nothingToExport',
  });
});

it('reports a damaged note that it leaves out', async () => {
  const damagedNote = buildNote({title: 'Damaged', colorHex: 'yellow'});
  const {store} = await createTestStore({notes: [NOTE, damagedNote]});

  expect(await store.backup.exportBackup()).toEqual({
    status: 'exported',
    exportedCount: 1,
    omittedCount: 1,
  });
});

it('refuses to write more UTF-8 bytes than import accepts', async () => {
  const body = buildParagraphs(['한'.repeat(20000)]);
  const notes = buildNotes(840, {body});
  const {store} = await createTestStore({notes});

  expect(await store.backup.exportBackup()).toEqual({status: 'exportTooLarge'});
});

it('reports a file that cannot be written', async () => {
  const {store, sharing} = await createTestStore({notes: [NOTE]});
  sharing.error = new Error('ENOSPC');

  expect(await store.backup.exportBackup()).toEqual({status: 'exportFailed'});
});

it('reports no export when the share dialog is cancelled', async () => {
  const {store, sharing} = await createTestStore({notes: [NOTE]});
  sharing.result = 'cancelled';

  expect(await store.backup.exportBackup()).toEqual({status: 'cancelled'});
});

it('is unavailable when the notes failed to load', async () => {
  const app = await createTestStore({notes: [NOTE]});
  app.storage.readError = new Error('I/O');

  const {store} = await restartTestStore(app);

  expect(store.backup.isAvailable).toBe(false);
});

it('restores any note unchanged on a new device', async () => {
  // Single code units include control characters and lone surrogates.
  const codeUnit = fc.nat(0xffff).map(String.fromCharCode);
  const text = fc.string({unit: codeUnit, minLength: 5, maxLength: 100});
  const noteFields = fc.record({
    title: text,
    body: fc.array(text).map(texts => buildChecklist(texts, texts.slice(1))),
    x: fc.double({min: 1, max: 390, noNaN: true}),
    starred: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(noteFields, async fields => {
      const note = buildNote(fields);
      const contents = await exportFile(await createTestStore({notes: [note]}));
      const newDevice = await createTestStore();

      await importFile(newDevice, contents);

      expect(newDevice.store.notes.activeNotes).toMatchObject([
        pickPortableFields(note),
      ]);
    }),
    {seed: 4, numRuns: 40},
  );
});
