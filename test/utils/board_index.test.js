import {
  createBoardIndex,
  findCard,
  findVisibleCards,
} from '../../src/utils/board_index';
import {buildNote} from '../fakes/note_builders';
import {
  buildArrangedNotes,
  buildOverlappingNotes,
} from '../support/board_notes';

function getVisibleTitles(notes, range) {
  const cards = findVisibleCards(createBoardIndex(notes), {
    top: 0,
    bottom: 844,
    ...range,
  });
  return cards.map(card => card.note.title);
}

it('finds only the cards that intersect the range', () => {
  const titles = getVisibleTitles(buildArrangedNotes(100), {
    top: 1000,
    bottom: 1200,
  });

  expect(titles).toEqual(['Note 13', 'Note 12', 'Note 11', 'Note 10']);
});

it('orders starred cards in front of newer ones', () => {
  const titles = getVisibleTitles([
    buildNote({title: 'Starred', updatedAt: 1, starred: true}),
    buildNote({title: 'Newer', updatedAt: 3}),
    buildNote({title: 'Older', updatedAt: 2}),
  ]);

  expect(titles).toEqual(['Older', 'Newer', 'Starred']);
});

it.each([0, 5000])('includes the dragged card once in a range at %i', top => {
  const notes = buildArrangedNotes(1);
  const draggedCard = findCard(createBoardIndex(notes), notes[0].id);

  const titles = getVisibleTitles(notes, {top, bottom: top + 844, draggedCard});

  expect(titles).toEqual(['Note 0']);
});

it('limits thousands of overlapping cards to the front twelve', () => {
  expect(getVisibleTitles(buildOverlappingNotes(3000))).toHaveLength(12);
});

it('keeps an old card that newer overlapping cards do not cover', () => {
  const oldNote = buildNote({title: 'Old', updatedAt: 0, x: 100});

  expect(getVisibleTitles([...buildOverlappingNotes(3000), oldNote])).toContain(
    'Old',
  );
});

it('bounds the card count when thousands are scattered over one screen', () => {
  const notes = buildOverlappingNotes(3000).map((note, index) => ({
    ...note,
    x: (index * 37) % 210,
    y: (index * 101) % 670,
  }));

  expect(getVisibleTitles(notes).length).toBeLessThan(100);
});

it('shows cards with an unreachable y directly below the others', () => {
  const {cards} = createBoardIndex([
    buildNote(),
    buildNote({y: 10000000}),
    buildNote({y: 9000000}),
  ]);

  expect(cards.map(({x, y}) => `${x},${Math.round(y)}`)).toEqual([
    '16,16',
    '16,263',
    '201,263',
  ]);
});

it('keeps the position of every card of a long arranged Board', () => {
  const {cards} = createBoardIndex(buildArrangedNotes(2000, {cardSize: 'L'}));

  expect(cards.filter(card => card.y !== card.note.y)).toEqual([]);
});
