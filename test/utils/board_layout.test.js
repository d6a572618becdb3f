import fc from 'fast-check';

import {createCard} from '../../src/utils/board_geometry';
import {arrangeNotes, findFreeSlot} from '../../src/utils/board_layout';
import {buildNote} from '../fakes/note_builders';
import {buildArrangedNotes} from '../support/board_notes';

const PROPERTY_OPTIONS = {seed: 20270109, numRuns: 100};
const cardSizeArbitrary = fc.constantFrom('S', 'M', 'L');
const notesArbitrary = fc
  .array(
    fc.record({
      cardSize: cardSizeArbitrary,
      starred: fc.boolean(),
      updatedAt: fc.nat(20),
      x: fc.integer({min: -100, max: 500}),
      y: fc.integer({min: -100, max: 2000}),
    }),
    {maxLength: 40, size: 'max'},
  )
  .map(notes => notes.map((note, index) => ({...note, id: String(index)})));

function areOverlapping(first, second) {
  return (
    first.x < second.x + second.side &&
    second.x < first.x + first.side &&
    first.y < second.y + second.side &&
    second.y < first.y + first.side
  );
}

function arrangeCards(notes) {
  return arrangeNotes(notes).map(position =>
    createCard({...notes[position.id], ...position}),
  );
}

function roundPosition({x, y}) {
  return [Math.round(x), Math.round(y)];
}

describe('arrangeNotes', () => {
  it('puts a starred note before a newer one', () => {
    const positions = arrangeNotes([
      buildNote({id: 'newer', updatedAt: 2}),
      buildNote({id: 'starred', updatedAt: 1, starred: true}),
    ]);

    expect(positions.map(({id}) => id)).toEqual(['starred', 'newer']);
  });

  it('puts a newer note before an older one', () => {
    const positions = arrangeNotes([
      buildNote({id: 'a', updatedAt: 1}),
      buildNote({id: 'b', updatedAt: 2}),
    ]);

    expect(positions.map(({id}) => id)).toEqual(['b', 'a']);
  });

  it.each([
    ['MMM', '16,16 201,16 16,201'],
    ['SSSS', '16,16 139,16 263,16 16,139'],
    ['LSSM', '16,16 263,16 263,139 16,263'],
    ['MLS', '16,16 16,201 263,201'],
  ])('places the sizes %s at %s', (cardSizes, expectedPositions) => {
    const notes = [...cardSizes].map((cardSize, index) =>
      buildNote({cardSize, updatedAt: 10 - index}),
    );

    const positions = arrangeNotes(notes).map(roundPosition);

    expect(positions.join(' ')).toBe(expectedPositions);
  });

  it('never overlaps cards', () => {
    const property = fc.property(notesArbitrary, notes => {
      const cards = arrangeCards(notes);
      return cards.every((card, index) =>
        cards.slice(0, index).every(other => !areOverlapping(card, other)),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps reading order', () => {
    const property = fc.property(notesArbitrary, notes => {
      const ranks = arrangeCards(notes)
        .sort((first, second) => first.y - second.y || first.x - second.x)
        .map(({note}) => (note.starred ? 100 : 0) + note.updatedAt);
      return ranks.slice(1).every((rank, index) => rank <= ranks[index]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('does not depend on the order of its input', () => {
    const property = fc.property(notesArbitrary, notes => {
      expect(arrangeNotes([...notes].reverse())).toEqual(arrangeNotes(notes));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('findFreeSlot', () => {
  it.each([
    [0, 'M', [16, 16]],
    [1, 'M', [201, 16]],
    [1, 'L', [16, 201]],
    [2, 'S', [16, 201]],
  ])(
    'follows %i medium cards with %s at %j',
    (noteCount, cardSize, expected) => {
      const slot = findFreeSlot(buildArrangedNotes(noteCount), cardSize);

      expect(roundPosition(slot)).toEqual(expected);
    },
  );

  it('reuses the slot of a removed card', () => {
    const notes = buildArrangedNotes(4).filter(note => note.title !== 'Note 1');

    expect(roundPosition(findFreeSlot(notes, 'M'))).toEqual([201, 16]);
  });

  it('ignores a card far below the others', () => {
    const notes = [buildNote({y: 10000000})];

    expect(findFreeSlot(notes, 'M')).toEqual({x: 16, y: 16});
  });

  it('never overlaps an existing card', () => {
    const property = fc.property(
      notesArbitrary,
      cardSizeArbitrary,
      (notes, cardSize) => {
        const card = createCard({cardSize, ...findFreeSlot(notes, cardSize)});
        return notes.every(note => !areOverlapping(card, createCard(note)));
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
