import {Gesture} from 'react-native-gesture-handler';
import {withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {classifyMove, DRAG_THRESHOLD} from '../../utils/board_drag';

const HOLD_DURATION_MS = 300;
const PRESSED_ZOOM = 0.975;
const DRAGGED_ZOOM = 1.06;
const ZOOM_TIMING = {duration: 140};

function createDragGesture({zoom}, {startDrag, updateDrag, endDrag}, onStart) {
  return Gesture.Pan()
    .maxPointers(1)
    .onStart(event => {
      zoom.set(withTiming(DRAGGED_ZOOM, ZOOM_TIMING));
      startDrag(event);
      if (onStart) {
        scheduleOnRN(onStart);
      }
    })
    .onUpdate(updateDrag)
    .onEnd((event, isReleased) => {
      zoom.set(withTiming(1, ZOOM_TIMING));
      endDrag(isReleased);
    });
}

// Activates manually, because offset criteria cannot compare the two axes.
function createMoveGesture(motion, drag, sharedMetrics) {
  const {isDragging} = motion;
  const {recordOrigin, getTranslation} = drag;
  return createDragGesture(motion, drag)
    .manualActivation(true)
    .onTouchesDown(event => {
      'worklet';
      if (!isDragging.get()) {
        recordOrigin(event.changedTouches[0]);
      }
    })
    .onTouchesMove((event, stateManager) => {
      'worklet';
      if (isDragging.get()) {
        return;
      }
      const translation = getTranslation(event.changedTouches[0]);
      const intent = classifyMove(
        translation,
        sharedMetrics.get().isScrollable,
      );
      if (intent === 'drag') {
        stateManager.activate();
      } else if (intent === 'scroll') {
        stateManager.fail();
      }
    });
}

function createTapGesture({zoom, isDragging}, onTap) {
  return Gesture.Tap()
    .maxDistance(DRAG_THRESHOLD)
    .onBegin(() => zoom.set(withTiming(PRESSED_ZOOM, ZOOM_TIMING)))
    .onStart(() => scheduleOnRN(onTap))
    .onFinalize(() => {
      if (!isDragging.get()) {
        zoom.set(withTiming(1, ZOOM_TIMING));
      }
    });
}

/** A vertical swipe fails all three gestures, which lets the Board scroll. */
export function createCardGesture({motion, drag, viewport, onTap, onHold}) {
  return Gesture.Race(
    createMoveGesture(motion, drag, viewport.sharedMetrics),
    createDragGesture(motion, drag, onHold).activateAfterLongPress(
      HOLD_DURATION_MS,
    ),
    createTapGesture(motion, onTap),
  );
}
