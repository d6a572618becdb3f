export function findFreeSlot() {
  return {x: 16, y: 16};
}
