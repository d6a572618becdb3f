// The Park–Miller generator, whose products stay within a double's integers.
const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Returns `getRandom(min, max)`, whose sequence depends only on `seed`. */
export function createRandom(seed) {
  let state = (seed * MULTIPLIER) % MODULUS;
  return function getRandom(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}
