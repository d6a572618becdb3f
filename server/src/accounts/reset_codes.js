import {RESET_CODE_LIFETIME_MINUTES} from '@paperpin/protocol/auth_schema';

import {MINUTE_MS} from '../durations.js';

const MAX_ATTEMPT_COUNT = 5;

/**
 * Codes are stored for addresses without an account too, so that the duration
 * of neither operation reveals whether an account exists.
 */
export function createResetCodes({repository, cryptography, clock}) {
  return {
    /** Returns a new code, which replaces any earlier code of `email`. */
    async issueCode(email) {
      const code = cryptography.createResetCode();
      await repository.saveResetCode(cryptography.computeDigest(email), {
        codeHash: await cryptography.hashSecret(code),
        expiresAt: clock.now() + RESET_CODE_LIFETIME_MINUTES * MINUTE_MS,
      });
      return code;
    },

    /** Resolves to true at most once for each issued code. */
    async redeemCode(email, code) {
      const emailDigest = cryptography.computeDigest(email);
      const stored = await repository.incrementResetAttempts(emailDigest);
      const isValid =
        stored !== undefined &&
        stored.attemptCount <= MAX_ATTEMPT_COUNT &&
        stored.expiresAt > clock.now() &&
        (await cryptography.verifySecret(stored.codeHash, code));
      return (
        isValid && repository.deleteResetCode(emailDigest, stored.codeHash)
      );
    },
  };
}
