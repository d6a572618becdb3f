import fc from 'fast-check';

import {
  createCard,
  getResizeChanges,
  getRotationDegrees,
} from '../../src/utils/board_geometry';
import {buildNote} from '../fakes/note_builders';

it.each([
  ['S', 111.3],
  ['M', 173],
  ['L', 234.7],
])('gives a card of size %s a side of %d', (cardSize, expectedSide) => {
  expect(createCard(buildNote({cardSize})).side).toBeCloseTo(expectedSide, 1);
});

it.each([
  [-500, -500, {x: 8, y: 8}],
  [9000, 40, {x: 209, y: 40}],
])('clamps the position %i, %i to the Board', (x, y, expectedPosition) => {
  expect(createCard(buildNote({x, y}))).toMatchObject(expectedPosition);
});

it('keeps an enlarged card within the right margin', () => {
  expect(getResizeChanges(buildNote({x: 201}), 'L').x).toBeCloseTo(139.3, 1);
});

it('does not rotate a card on a grid slot', () => {
  expect(getRotationDegrees(createCard(buildNote({x: 201, y: 386})))).toBe(0);
});

it.each([30, 90])('derives the rotation at x %i from the note id', x => {
  const card = createCard(buildNote({id: 'a', x}));

  expect(getRotationDegrees(card)).toBeCloseTo(-2.42);
});

it.each([
  ['S', 5],
  ['M', 3],
  ['L', 3],
])('rotates size %s by at most %i degrees', (cardSize, maxDegrees) => {
  const property = fc.property(fc.uuid(), id => {
    const card = createCard({id, cardSize, x: 30, y: 30});
    return Math.abs(getRotationDegrees(card)) <= maxDegrees;
  });

  fc.assert(property, {seed: 1});
});
