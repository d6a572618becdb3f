import {BOARD_WIDTH, GRID_PITCH, MIN_CARD_INSET} from './board_geometry';
import {clampValue} from './numbers';

// A tablet's width in portrait. A wider viewport centres the Board.
const MAX_CONTENT_WIDTH = 840;
// Room to drop a card below the last one, and to scroll it above the Undo bar.
const TRAILING_SPACE = 3 * GRID_PITCH;
const ROUNDING_TOLERANCE = 0.5;

/**
 * `cardsBottom` and the returned `maxCardBottom` are in board units, and every
 * other length is in points.
 */
export function getBoardMetrics({width, height, bottomInset, cardsBottom}) {
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH);
  const scale = contentWidth / BOARD_WIDTH;
  const visibleBottom = (height - bottomInset) / scale - MIN_CARD_INSET;
  const isScrollable = cardsBottom > visibleBottom + ROUNDING_TOLERANCE;
  const maxCardBottom = isScrollable
    ? cardsBottom + TRAILING_SPACE
    : visibleBottom;
  return {
    scale,
    contentWidth,
    viewportHeight: height,
    maxScrollOffset: (maxCardBottom - visibleBottom) * scale,
    maxCardBottom,
    isScrollable,
  };
}

/** Returns `scrollOffset` if `card` is in full view, or one that centres it. */
export function getRevealOffset(card, scrollOffset, metrics) {
  const {scale, viewportHeight, maxScrollOffset} = metrics;
  const top = card.y * scale;
  const bottom = (card.y + card.side) * scale;
  if (top >= scrollOffset && bottom <= scrollOffset + viewportHeight) {
    return scrollOffset;
  }
  const centeredOffset = (top + bottom - viewportHeight) / 2;
  return clampValue(centeredOffset, 0, maxScrollOffset);
}
