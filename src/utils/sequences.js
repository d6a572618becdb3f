/** Returns `[createItem(0), …, createItem(count - 1)]`. */
export function createSequence(count, createItem) {
  return Array.from({length: count}, (_, index) => createItem(index));
}

/** Returns `start`, `start + step` and so on, below `end`. */
export function createRange(start, end, step) {
  const count = Math.ceil((end - start) / step);
  return createSequence(count, index => start + index * step);
}

/** Divides `length` into `count` equal parts of a `pitch` near `targetPitch`. */
export function divideLength(length, targetPitch) {
  const count = Math.max(1, Math.round(length / targetPitch));
  return {count, pitch: length / count};
}
