// A prime below 2³², and a prime above every code unit. Their product is exact.
const HASH_MODULUS = 4294967291;
const HASH_BASE = 1000003;

/** Returns a 32-bit hash in hexadecimal. Stored ids depend on its values. */
export function hashText(text) {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * HASH_BASE + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash.toString(16);
}
