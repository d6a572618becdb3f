import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {clampCardPosition, DRAG_THRESHOLD} from '../../utils/board_drag';
import {MOVE_TIMING} from './use_card_motion';

/** Returns the worklets that move a card with the pointer on the UI thread. */
export function useCardDrag({card, motion, viewport, onDrop, onLongPress}) {
  // Worklets copy what they capture to the UI thread, so none captures the note.
  const {x: restingX, y: restingY, side} = card;
  const {x, y, isDragging} = motion;
  const {scrollOffset, sharedMetrics, pointerY} = viewport;
  const origin = useSharedValue(null);
  const translation = useSharedValue({x: 0, y: 0});
  const hasMoved = useSharedValue(false);

  const reportDragging = isActive =>
    viewport.setDraggedCard(isActive ? card : null);

  const recordOrigin = touch => {
    'worklet';
    const {scale} = sharedMetrics.get();
    origin.set({
      touch,
      x: x.get(),
      y: y.get(),
      scrollOffset: scrollOffset.get(),
      pointerY: y.get() * scale + touch.y - scrollOffset.get(),
    });
  };

  const getTranslation = ({absoluteX, absoluteY}) => {
    'worklet';
    const {touch} = origin.get();
    return {x: absoluteX - touch.absoluteX, y: absoluteY - touch.absoluteY};
  };

  const updatePosition = () => {
    'worklet';
    const {scale, maxCardBottom} = sharedMetrics.get();
    const scrollDistance = scrollOffset.get() - origin.get().scrollOffset;
    const target = {
      x: origin.get().x + translation.get().x / scale,
      y: origin.get().y + (translation.get().y + scrollDistance) / scale,
      side,
    };
    const position = clampCardPosition(target, maxCardBottom);
    x.set(position.x);
    y.set(position.y);
  };

  const updateDrag = event => {
    'worklet';
    const offset = getTranslation(event);
    translation.set(offset);
    if (hasMoved.get() || Math.hypot(offset.x, offset.y) >= DRAG_THRESHOLD) {
      hasMoved.set(true);
      pointerY.set(origin.get().pointerY + offset.y);
      updatePosition();
    }
  };

  const startDrag = event => {
    'worklet';
    isDragging.set(true);
    scheduleOnRN(reportDragging, true);
    updateDrag(event);
  };

  const endDrag = isReleased => {
    'worklet';
    scheduleOnRN(reportDragging, false);
    if (!isReleased) {
      x.set(withTiming(restingX, MOVE_TIMING));
      y.set(withTiming(restingY, MOVE_TIMING));
    } else if (hasMoved.get()) {
      scheduleOnRN(onDrop, {x: x.get(), y: y.get()});
    } else {
      scheduleOnRN(onLongPress);
    }
    isDragging.set(false);
    hasMoved.set(false);
    pointerY.set(null);
  };

  // Keeps the card under a stationary pointer during edge scrolling.
  useAnimatedReaction(
    () => scrollOffset.get(),
    () => {
      if (hasMoved.get()) {
        updatePosition();
      }
    },
  );

  return {recordOrigin, getTranslation, startDrag, updateDrag, endDrag};
}
