import {createHash, randomBytes, randomInt, randomUUID} from 'node:crypto';

import {Algorithm, hash, verify} from '@node-rs/argon2';
import {RESET_CODE_LENGTH} from '@paperpin/protocol/auth_schema';

const TOKEN_BYTES = 32;
const ARGON2_MEMORY_KIB = 19 * 1024;
const ARGON2_OPTIONS = {
  algorithm: Algorithm.Argon2id,
  memoryCost: ARGON2_MEMORY_KIB,
  timeCost: 2,
  parallelism: 1,
};

export const cryptography = {
  createId: () => randomUUID(),

  createToken: () => randomBytes(TOKEN_BYTES).toString('base64url'),

  createResetCode() {
    const number = randomInt(10 ** RESET_CODE_LENGTH);
    return String(number).padStart(RESET_CODE_LENGTH, '0');
  },

  /** A deterministic digest, for tokens and lookup keys. */
  computeDigest: text => createHash('sha256').update(text).digest('base64url'),

  /** A salted, slow hash, for guessable secrets: passwords and reset codes. */
  hashSecret: secret => hash(secret, ARGON2_OPTIONS),

  verifySecret: (secretHash, secret) => verify(secretHash, secret),
};
