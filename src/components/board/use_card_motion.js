import {useEffect} from 'react';
import {Platform} from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {getRotationDegrees} from '../../utils/board_geometry';

export const MOVE_TIMING = {duration: 360, easing: Easing.out(Easing.cubic)};
// A new zIndex reattaches the other cards, and Android redraws a reattached SVG.
const DEPTH_PROPERTY = Platform.OS === 'android' ? 'elevation' : 'zIndex';

function useTransitionValue(targetValue) {
  const sharedValue = useSharedValue(targetValue);
  useEffect(() => {
    sharedValue.set(withTiming(targetValue, MOVE_TIMING));
  }, [sharedValue, targetValue]);
  return sharedValue;
}

/** Returns a card's animated style and the shared values that drive it. */
export function useCardMotion(card, scale) {
  const x = useTransitionValue(card.x);
  const y = useTransitionValue(card.y);
  const rotationDegrees = useTransitionValue(getRotationDegrees(card));
  const zoom = useSharedValue(1);
  const isDragging = useSharedValue(false);

  const animatedStyle = useAnimatedStyle(() => ({
    // The zoom keeps a dropped card in front until React has reordered it.
    [DEPTH_PROPERTY]: isDragging.get() || zoom.get() > 1 ? 1 : 0,
    transform: [
      {translateX: x.get() * scale},
      {translateY: y.get() * scale},
      {rotate: `${rotationDegrees.get()}deg`},
      {scale: zoom.get()},
    ],
  }));

  return {x, y, zoom, isDragging, animatedStyle};
}
