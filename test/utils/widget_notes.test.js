import fc from 'fast-check';

import {updateNewestNotes} from '../../src/utils/widget_notes';

describe('updateNewestNotes', () => {
  const recordArbitrary = fc.record({
    id: fc.nat(120),
    updatedAt: fc.nat(),
    deletedAt: fc.constantFrom(null, null, null, 1),
  });
  const recordsArbitrary = fc.uniqueArray(recordArbitrary, {
    selector: record => record.updatedAt,
    minLength: 200,
  });

  it('equals the 50 newest active notes after any sequence of changes', () => {
    const property = fc.property(recordsArbitrary, records => {
      const recordsById = new Map();
      const getActiveNotes = () =>
        [...recordsById.values()].filter(({deletedAt}) => deletedAt === null);
      let newestNotes = [];

      for (const record of records) {
        recordsById.set(record.id, record);
        newestNotes = updateNewestNotes(newestNotes, [record], getActiveNotes);
      }

      const sortedNotes = getActiveNotes().sort(
        (first, second) => second.updatedAt - first.updatedAt,
      );
      expect(newestNotes).toEqual(sortedNotes.slice(0, 50));
    });

    fc.assert(property, {seed: 1, numRuns: 30});
  });

  it('does not read the other notes for a save', () => {
    const getActiveNotes = jest.fn();
    const note = {id: 'a', updatedAt: 1, deletedAt: null};

    updateNewestNotes([note], [{...note, updatedAt: 2}], getActiveNotes);

    expect(getActiveNotes).not.toHaveBeenCalled();
  });
});
