import {describeContract} from '../support/suite_setup';
import {
  buildLargeNotes,
  buildTombstone,
  buildWireNote,
  buildWireNotes,
} from '../support/wire_notes';

describeContract(api => {
  describe('an account with 19,999 notes', () => {
    const storedNote = buildWireNote();
    let account;

    beforeEach(async () => {
      account = await api.createAccount();
      await api.repository.runNoteTransaction(account.userId, transaction =>
        transaction.writeNotes([], {syncVersion: 0, noteCount: 19998}),
      );
      await account.putNote(storedNote);
    });

    it('accepts one more note', async () => {
      expect(await account.putNote(buildWireNote())).toMatchObject({
        status: 200,
      });
    });

    it('names the notes beyond the limit', async () => {
      const notes = buildWireNotes(3);

      expect(await account.putNotes(notes)).toMatchObject({
        status: 422,
        body: {code: 'note_limit_reached', noteIds: [notes[1].id, notes[2].id]},
      });
    });

    it('stores nothing of a refused batch', async () => {
      await account.putNotes(buildWireNotes(2));

      expect((await account.getNotes()).body.notes).toHaveLength(1);
    });

    it.each([
      ['an edit', [storedNote]],
      ['an unknown tombstone', [buildTombstone(buildWireNote())]],
      ['a replacement', [buildWireNote(), buildTombstone(storedNote)]],
    ])('accepts %s at the limit', async (_, notes) => {
      await account.putNote(buildWireNote());

      expect(await account.putNotes(notes)).toMatchObject({status: 200});
    });

    it.each([
      [200, 2],
      [422, 3],
    ])(
      'answers %i to %i notes after a repeated purge',
      async (status, count) => {
        await account.putNote(buildTombstone(storedNote));
        await account.putNote(buildTombstone(storedNote));

        expect(await account.putNotes(buildWireNotes(count))).toMatchObject({
          status,
        });
      },
    );
  });

  it('refuses a batch whose conflicts exceed 8 MB', async () => {
    const account = await api.createAccount();
    const batches = [24, 24, 24].map(buildLargeNotes);
    await Promise.all(batches.map(account.putNotes));
    const staleUploads = batches
      .flat()
      .map(note => ({...buildTombstone(note), baseVersion: 0}));

    expect(await account.putNotes(staleUploads)).toMatchObject({
      status: 409,
      body: {code: 'conflicts_too_large'},
    });
  });
});
