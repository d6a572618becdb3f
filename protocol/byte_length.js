/* global TextEncoder */

/** The byte limits of sync and backups count UTF-8. */
export function getByteLength(text) {
  return new TextEncoder().encode(text).length;
}
