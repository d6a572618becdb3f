import {DAY_MS} from '../../src/utils/durations';
import {getRemainingTrashDays} from '../../src/utils/trash';

it.each([
  [-5, 30],
  [0, 30],
  [1, 29],
  [29.9, 1],
  [30, 0],
  [400, 0],
])('leaves, %d days after deletion, %d days', (elapsedDays, expected) => {
  expect(getRemainingTrashDays(0, elapsedDays * DAY_MS)).toBe(expected);
});
