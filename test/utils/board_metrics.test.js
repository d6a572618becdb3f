import {getBoardMetrics, getRevealOffset} from '../../src/utils/board_metrics';

const LAYOUT = {width: 390, height: 700, bottomInset: 34, cardsBottom: 2000};

it.each([
  [390, 390],
  [780, 780],
  [1366, 840],
])('fits a viewport %i wide with content %i wide', (width, expectedWidth) => {
  expect(getBoardMetrics({...LAYOUT, width}).contentWidth).toBe(expectedWidth);
});

it.each([
  [189, 0],
  [658, 0],
  [700, 227],
])('lets cards that end at %i scroll by %i', (cardsBottom, expectedOffset) => {
  const {maxScrollOffset} = getBoardMetrics({...LAYOUT, cardsBottom});

  expect(maxScrollOffset).toBe(expectedOffset);
});

it.each([
  ['above', 16, 0],
  ['inside', 600, 500],
  ['below', 1500, 1250],
])('reveals a card %s the viewport', (_, y, expectedOffset) => {
  const offset = getRevealOffset({y, side: 200}, 500, getBoardMetrics(LAYOUT));

  expect(offset).toBe(expectedOffset);
});
