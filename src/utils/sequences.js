/** Returns `[createItem(0), …, createItem(count - 1)]`. */
export function createSequence(count, createItem) {
  return Array.from({length: count}, (_, index) => createItem(index));
}
