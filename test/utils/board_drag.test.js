import {
  clampCardPosition,
  classifyMove,
  getEdgeScrollVelocity,
} from '../../src/utils/board_drag';

it.each([
  [3, 3, true, 'pending'],
  [-30, 20, true, 'drag'],
  [20, -30, true, 'scroll'],
  [0, 30, false, 'drag'],
])(
  'classifies a move of %i, %i with isScrollable %s as %s',
  (x, y, isScrollable, expected) => {
    expect(classifyMove({x, y}, isScrollable)).toBe(expected);
  },
);

it.each([
  [-50, {x: 8, y: 8}],
  [100, {x: 100, y: 100}],
  [900, {x: 209, y: 527}],
])('clamps a card dragged to %i to the Board', (coordinate, expected) => {
  const target = {x: coordinate, y: coordinate, side: 173};

  expect(clampCardPosition(target, 700)).toEqual(expected);
});

it.each([
  [-100, -0.9],
  [40, -0.45],
  [350, 0],
  [660, 0.45],
  [800, 0.9],
])('gives pointerY %i a scroll velocity of %d', (pointerY, expected) => {
  expect(getEdgeScrollVelocity(pointerY, 700)).toBe(expected);
});
