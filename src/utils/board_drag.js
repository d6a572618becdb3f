import {BOARD_WIDTH, MIN_CARD_INSET} from './board_geometry';
import {clampValue} from './numbers';

// In points. Below the slop of both platforms' scroll views, so that a drag is
// recognised before a scroll.
export const DRAG_THRESHOLD = 7;
const EDGE_ZONE_HEIGHT = 80;
const MAX_EDGE_SCROLL_POINTS_PER_MS = 0.9;

/** Returns 'pending', 'drag' or 'scroll' for a move that starts on a card. */
export function classifyMove(translation, isScrollable) {
  'worklet';
  if (Math.hypot(translation.x, translation.y) < DRAG_THRESHOLD) {
    return 'pending';
  }
  const isHorizontal = Math.abs(translation.x) > Math.abs(translation.y);
  return isHorizontal || !isScrollable ? 'drag' : 'scroll';
}

export function clampCardPosition({x, y, side}, maxBottom) {
  'worklet';
  return {
    x: clampValue(x, MIN_CARD_INSET, BOARD_WIDTH - MIN_CARD_INSET - side),
    y: clampValue(y, MIN_CARD_INSET, maxBottom - side),
  };
}

/** Returns points per millisecond; negative near the viewport's top edge. */
export function getEdgeScrollVelocity(pointerY, viewportHeight) {
  'worklet';
  const topDepth = clampValue(1 - pointerY / EDGE_ZONE_HEIGHT, 0, 1);
  const bottomDistance = viewportHeight - pointerY;
  const bottomDepth = clampValue(1 - bottomDistance / EDGE_ZONE_HEIGHT, 0, 1);
  return (bottomDepth - topDepth) * MAX_EDGE_SCROLL_POINTS_PER_MS;
}
