import {useId} from 'react';
import {LinearGradient, Path, RadialGradient, Stop} from 'react-native-svg';

export const HORIZONTAL = {x1: 0, y1: 0, x2: 1, y2: 0};
export const VERTICAL = {x1: 0, y1: 0, x2: 0, y2: 1};
export const DIAGONAL = {x1: 0, y1: 0, x2: 1, y2: 1};

/**
 * Fills `path` with a gradient. `geometry` is linear, `{x1, y1, x2, y2}`, or
 * radial, `{cx, cy, r}`, in fractions of the path's bounds. Each of `stops` is
 * `[offset, color, opacity]`.
 */
export function GradientFill({path, geometry, stops, transform}) {
  const gradientId = useId();
  const Gradient = 'r' in geometry ? RadialGradient : LinearGradient;

  return (
    <>
      <Gradient id={gradientId} {...geometry}>
        {stops.map(([offset, color, opacity = 1]) => (
          <Stop
            key={offset}
            offset={offset}
            stopColor={color}
            stopOpacity={opacity}
          />
        ))}
      </Gradient>
      <Path d={path} fill={`url(#${gradientId})`} transform={transform} />
    </>
  );
}
