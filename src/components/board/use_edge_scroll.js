import {useCallback, useMemo} from 'react';
import {
  clamp,
  scrollTo,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import {getEdgeScrollVelocity} from '../../utils/board_drag';

/**
 * While active, scrolls whenever `pointerY` is near the viewport's top or
 * bottom edge. `pointerY` is null until a dragged card has moved.
 */
export function useEdgeScroll(scrollRef, scrollOffset, sharedMetrics) {
  const pointerY = useSharedValue(null);

  const handleFrame = useCallback(
    ({timeSincePreviousFrame}) => {
      'worklet';
      if (pointerY.get() === null || timeSincePreviousFrame === null) {
        return;
      }
      const {viewportHeight, maxScrollOffset} = sharedMetrics.get();
      const velocity = getEdgeScrollVelocity(pointerY.get(), viewportHeight);
      if (velocity !== 0) {
        const offset = scrollOffset.get() + velocity * timeSincePreviousFrame;
        scrollOffset.set(clamp(offset, 0, maxScrollOffset));
        scrollTo(scrollRef, 0, scrollOffset.get(), false);
      }
    },
    [pointerY, scrollOffset, scrollRef, sharedMetrics],
  );
  const {setActive} = useFrameCallback(handleFrame, false);

  return useMemo(() => ({pointerY, setActive}), [pointerY, setActive]);
}
