import {describeContract} from '../support/suite_setup';
import {
  buildLargeNotes,
  buildWireNote,
  buildWireNotes,
} from '../support/wire_notes';

describeContract(api => {
  let account;

  beforeEach(async () => {
    account = await api.createAccount();
  });

  async function getPage(since) {
    return (await account.getNotes(since)).body;
  }

  async function getPageSizes(since = 0) {
    const {notes, syncVersion, hasMore} = await getPage(since);
    const laterSizes = hasMore ? await getPageSizes(syncVersion) : [];
    return [notes.length, ...laterSizes];
  }

  it('returns an empty page for a new account', async () => {
    expect(await getPage(0)).toEqual({
      notes: [],
      syncVersion: 0,
      syncEpoch: expect.any(String),
      hasMore: false,
    });
  });

  it('returns the changes after the cursor in version order', async () => {
    const notes = ['A', 'B', 'C'].map(title => buildWireNote({title}));
    await account.putNotes(notes);
    await account.putNote({...notes[0], title: 'A edited'});

    expect(await getPage(2)).toMatchObject({
      notes: [{title: 'C'}, {title: 'A edited'}],
      syncVersion: 4,
    });
  });

  it.each([
    [[200, 200, 100], [500]],
    [
      [200, 200, 101],
      [500, 1],
    ],
  ])('returns batches of %j as pages of %j', async (batchSizes, pageSizes) => {
    await Promise.all(
      batchSizes.map(size => account.putNotes(buildWireNotes(size))),
    );

    expect(await getPageSizes()).toEqual(pageSizes);
  });

  it('ends a page at 4 MB', async () => {
    await account.putNotes(buildLargeNotes(20));
    await account.putNotes(buildLargeNotes(20));

    expect(await getPageSizes()).toEqual([34, 6]);
  });

  describe('with the counter at 1', () => {
    let syncEpoch;

    beforeEach(async () => {
      await account.putNote(buildWireNote({title: 'Restored'}));
      ({syncEpoch} = await getPage(0));
    });

    it('keeps syncEpoch for the cursor 1', async () => {
      expect((await getPage(1)).syncEpoch).toBe(syncEpoch);
    });

    it('changes syncEpoch for the cursor 2', async () => {
      expect((await getPage(2)).syncEpoch).not.toBe(syncEpoch);
    });

    it('returns the changed syncEpoch to other devices', async () => {
      const page = await getPage(2);

      expect((await getPage(1)).syncEpoch).toBe(page.syncEpoch);
    });

    it('restarts the cursor 2 from the first change', async () => {
      expect(await getPage(2)).toMatchObject({
        notes: [{title: 'Restored'}],
        syncVersion: 1,
      });
    });
  });
});
