import fc from 'fast-check';

import {buildParagraphs} from '../../fakes/note_builders';
import {describeContract} from '../support/suite_setup';
import {
  buildTombstone,
  buildWireNote,
  buildWireNotes,
} from '../support/wire_notes';

describeContract(api => {
  let account;

  beforeEach(async () => {
    account = await api.createAccount();
  });

  async function getStoredNotes() {
    return (await account.getNotes()).body.notes;
  }

  describe('PUT /notes/{id}', () => {
    it('returns the note with its sync fields', async () => {
      const note = buildWireNote({deviceId: 'device-a'});

      const {body} = await account.putNote({...note, baseVersion: 0});

      expect(body).toEqual({note: {...note, syncVersion: 1}});
    });

    it('ignores local fields', async () => {
      const note = buildWireNote();

      await account.putNote({
        ...note,
        plainText: 'x',
        dirty: true,
        syncVersion: 9,
      });

      expect(await getStoredNotes()).toEqual([
        {...note, syncVersion: 1, deviceId: null},
      ]);
    });

    it.each([
      [200, {updatedAt: 1001}],
      [200, {updatedAt: 1000}],
      [409, {updatedAt: 999}],
      [200, {updatedAt: 1001, baseVersion: 1}],
      [409, {updatedAt: 1001, baseVersion: 0}],
      [409, {updatedAt: 1001, baseVersion: 2}],
      [409, {updatedAt: 999, baseVersion: 1}],
    ])(
      'answers %i to %j over version 1 of time 1000',
      async (status, changes) => {
        const note = buildWireNote({updatedAt: 1000});
        await account.putNote(note);

        expect(await account.putNote({...note, ...changes})).toMatchObject({
          status,
        });
      },
    );

    it('returns the stored note in a conflict', async () => {
      const note = buildWireNote({title: 'Stored'});
      await account.putNote(note);

      const {body} = await account.putNote({
        ...note,
        title: 'Stale',
        updatedAt: 1,
      });

      expect(body.note).toMatchObject({title: 'Stored', syncVersion: 1});
    });

    it('accepts an absent note with any baseVersion', async () => {
      const reply = await account.putNote(buildWireNote({baseVersion: 57}));

      expect(reply.status).toBe(200);
    });

    it('erases the text with a tombstone', async () => {
      const note = buildWireNote({title: 'Secret'});
      await account.putNote(note);

      await account.putNote({...note, ...buildTombstone(note)});

      expect(await getStoredNotes()).toEqual([
        {
          id: note.id,
          updatedAt: 2000,
          purgedAt: 2000,
          syncVersion: 2,
          deviceId: null,
        },
      ]);
    });

    it('accepts one of several concurrent edits of a version', async () => {
      const note = buildWireNote({baseVersion: 1});
      await account.putNote(note);

      const replies = await Promise.all(
        [note, note, note].map(account.putNote),
      );

      expect(replies.map(reply => reply.status).sort()).toEqual([
        200, 409, 409,
      ]);
    });
  });

  describe('PUT /notes', () => {
    it('returns one result for each note in request order', async () => {
      const [first, stale, last] = buildWireNotes(3, {baseVersion: 0});
      await account.putNote(stale);

      const {body} = await account.putNotes([first, stale, last]);

      expect(body.results).toEqual([
        {id: first.id, syncVersion: 2},
        {id: stale.id, conflict: expect.objectContaining({syncVersion: 1})},
        {id: last.id, syncVersion: 3},
      ]);
    });

    it('accepts an empty batch', async () => {
      expect((await account.putNotes([])).body).toEqual({results: []});
    });
  });

  describe('text', () => {
    it.each([
      ['NUL', 'a\0b'],
      ['lone surrogates', '\udc00 \ud83d'],
      ['escape syntax', '\\u0000 \\" {a,NULL} \'; --'],
      ['decomposed Hangul', '한글'.normalize('NFD')],
      ['a prototype key', '{"__proto__":{"a":1}}'],
    ])('round-trips %s', async (_, text) => {
      const note = buildWireNote({
        title: text,
        body: buildParagraphs([text]),
        deviceId: text,
      });

      await account.putNote(note);

      expect(await getStoredNotes()).toMatchObject([note]);
    });

    it('round-trips arbitrary UTF-16', async () => {
      const codeUnit = fc.nat(0xffff).map(code => String.fromCharCode(code));
      const titles = fc.sample(fc.string({unit: codeUnit}), {
        seed: 1,
        numRuns: 200,
      });

      await account.putNotes(titles.map(title => buildWireNote({title})));

      expect((await getStoredNotes()).map(note => note.title)).toEqual(titles);
    });
  });

  describe('another account', () => {
    const note = buildWireNote({title: 'Private'});
    let otherAccount;

    beforeEach(async () => {
      await account.putNote(note);
      otherAccount = await api.createAccount();
    });

    it('reads only its own notes', async () => {
      await otherAccount.putNote(buildWireNote({title: 'Other'}));

      const {body} = await otherAccount.getNotes();

      expect(body.notes).toMatchObject([{title: 'Other'}]);
    });

    it('cannot overwrite a note by its id', async () => {
      await otherAccount.putNote({...note, title: 'Other', updatedAt: 2000});

      expect(await getStoredNotes()).toMatchObject([{title: 'Private'}]);
    });

    it('cannot read a note through a conflict', async () => {
      const {body} = await otherAccount.putNote({
        ...note,
        title: 'Other',
        updatedAt: 1,
      });

      expect(body.note.title).toBe('Other');
    });
  });
});
