import {createRange, createSequence} from './sequences';

/** Returns whether `point` lies more than `insets` inside the edges of `size`. */
export function isWithinInsets({x, y}, {width, height}, insets) {
  return (
    x > insets.left &&
    x < width - insets.right &&
    y > insets.top &&
    y < height - insets.bottom
  );
}

/**
 * Returns the points of a grid that covers `size`, with even rows shifted by half
 * a column. Omits the points within `hiddenInsets`, which a later layer covers.
 */
export function createStaggeredGrid(
  size,
  {columnPitch, rowPitch, hiddenInsets},
) {
  return createRange(0, size.height + 2 * rowPitch, rowPitch).flatMap(
    (y, rowIndex) => {
      const startX = rowIndex % 2 === 0 ? -columnPitch / 2 : 0;
      return createRange(startX, size.width + columnPitch / 2, columnPitch)
        .map(x => ({x, y}))
        .filter(point => !isWithinInsets(point, size, hiddenInsets));
    },
  );
}

/** Returns one random point in `size` for each `areaPerPoint` square units. */
export function createRandomPoints({width, height}, areaPerPoint, getRandom) {
  return createSequence(Math.round((width * height) / areaPerPoint), () => ({
    x: getRandom(0, width),
    y: getRandom(0, height),
  }));
}

/** Splits `length` into segments of at most `maxLength`, as a strip repeats. */
export function createStripSegments(length, maxLength) {
  return createRange(0, length, maxLength).map(offset => ({
    offset,
    length: Math.min(maxLength, length - offset),
  }));
}
