import {useMemo, useRef, useState} from 'react';
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {useEdgeScroll} from './use_edge_scroll';

// React renders once per step of scrolling, not once per frame.
const SCROLL_STEP_POINTS = 120;
// In board units.
const OVERSCAN = 240;

function getMountedRange(stepIndex, metrics) {
  const {scale, viewportHeight, maxScrollOffset} = metrics;
  const top = Math.min(stepIndex * SCROLL_STEP_POINTS, maxScrollOffset) / scale;
  return {top: top - OVERSCAN, bottom: top + viewportHeight / scale + OVERSCAN};
}

/**
 * Returns the `mountedRange` for `findVisibleCards`, the scroll handler, and a
 * stable `viewport` through which cards share state without rendering.
 */
export function useBoardViewport(metrics) {
  const scrollRef = useAnimatedRef();
  const scrollOffset = useSharedValue(0);
  const sharedMetrics = useDerivedValue(() => metrics);
  const edgeScroll = useEdgeScroll(scrollRef, scrollOffset, sharedMetrics);
  const draggedCardRef = useRef(null);
  const reportedStepIndex = useSharedValue(0);
  const [stepIndex, setStepIndex] = useState(0);

  const handleScroll = useAnimatedScrollHandler(({contentOffset}) => {
    scrollOffset.set(contentOffset.y);
    const nextStepIndex = Math.round(contentOffset.y / SCROLL_STEP_POINTS);
    if (nextStepIndex !== reportedStepIndex.get()) {
      reportedStepIndex.set(nextStepIndex);
      scheduleOnRN(setStepIndex, nextStepIndex);
    }
  });

  const viewport = useMemo(
    () => ({
      scrollRef,
      scrollOffset,
      sharedMetrics,
      pointerY: edgeScroll.pointerY,
      setDraggedCard(card) {
        draggedCardRef.current = card;
        edgeScroll.setActive(card !== null);
      },
    }),
    [scrollRef, scrollOffset, sharedMetrics, edgeScroll],
  );

  const mountedRange = {
    ...getMountedRange(stepIndex, metrics),
    draggedCard: draggedCardRef.current,
  };
  return {viewport, mountedRange, handleScroll};
}
