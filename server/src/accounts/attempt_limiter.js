import {ApiError} from '../api_error.js';
import {MINUTE_MS, SECOND_MS} from '../durations.js';

// One client address can use only a fraction of an account's attempts, so it
// cannot lock out the owner at another address.
export const PASSWORD_LIMITS = {
  action: 'password',
  windowMs: 15 * MINUTE_MS,
  maxPerAddress: 10,
  maxPerAccount: 100,
};

export const RESET_REQUEST_LIMITS = {
  action: 'reset',
  windowMs: 30 * MINUTE_MS,
  maxPerAddress: 4,
  maxPerAccount: 10,
};

export function createRateLimitError(remainingMs) {
  const retryAfterSeconds = Math.ceil(remainingMs / SECOND_MS);
  return new ApiError(
    'rate_limited',
    `Too many attempts; retry in ${retryAfterSeconds} s`,
    {retryAfterSeconds},
  );
}

/** Counts attempts by e-mail address, whether or not it has an account. */
export function createAttemptLimiter(
  {repository, cryptography, clock},
  limits,
) {
  function getKey(...parts) {
    return cryptography.computeDigest([limits.action, ...parts].join(' '));
  }

  async function incrementCounter(key, maxCount) {
    const now = clock.now();
    const counter = await repository.incrementAttemptCounter(key, {
      now,
      expiresAt: now + limits.windowMs,
    });
    if (counter.attemptCount > maxCount) {
      throw createRateLimitError(counter.expiresAt - now);
    }
  }

  return {
    async recordAttempt(email, clientAddress) {
      await incrementCounter(
        getKey(email, clientAddress),
        limits.maxPerAddress,
      );
      await incrementCounter(getKey(email), limits.maxPerAccount);
    },

    clearAttempts(email, clientAddress) {
      return repository.deleteAttemptCounters([
        getKey(email, clientAddress),
        getKey(email),
      ]);
    },
  };
}
