export function clampValue(value, min, max) {
  'worklet';
  return Math.max(min, Math.min(value, max));
}
