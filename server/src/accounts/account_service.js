import {
  accountDeletionSchema,
  resetConfirmationSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
} from '@paperpin/protocol/auth_schema';

import {ApiError, parseInput} from '../api_error.js';
import {
  createAttemptLimiter,
  PASSWORD_LIMITS,
  RESET_REQUEST_LIMITS,
} from './attempt_limiter.js';
import {createResetCodes} from './reset_codes.js';

function createCredentialsError() {
  return new ApiError('invalid_credentials', 'email or password is incorrect');
}

/** The rules of the account routes. Each method validates its own input. */
export function createAccountService(dependencies) {
  const {repository, cryptography, queueResetMail} = dependencies;
  const passwordLimiter = createAttemptLimiter(dependencies, PASSWORD_LIMITS);
  const resetLimiter = createAttemptLimiter(dependencies, RESET_REQUEST_LIMITS);
  const resetCodes = createResetCodes(dependencies);

  async function createSession({userId, email, passwordHash}) {
    const token = cryptography.createToken();
    // Fails if a concurrent reset replaced the password that was just verified.
    const isCreated = await repository.insertSession({
      tokenDigest: cryptography.computeDigest(token),
      userId,
      passwordHash,
    });
    if (!isCreated) {
      throw createCredentialsError();
    }
    return {token, userId, email};
  }

  /** Resolves to the account of `email` if `password` is its password. */
  async function verifyCredentials({email, password}, clientAddress) {
    await passwordLimiter.recordAttempt(email, clientAddress);
    const account = await repository.findAccountByEmail(email);
    if (!account) {
      // Takes as long as the verification below.
      await cryptography.hashSecret(password);
      return undefined;
    }
    if (!(await cryptography.verifySecret(account.passwordHash, password))) {
      return undefined;
    }
    await passwordLimiter.clearAttempts(email, clientAddress);
    return account;
  }

  return {
    async authenticateToken(token) {
      const tokenDigest = cryptography.computeDigest(token);
      const account = await repository.findAccountBySession(tokenDigest);
      if (!account) {
        throw new ApiError('invalid_token', 'Expected a valid Bearer token');
      }
      return account;
    },

    async signUp(body) {
      const {email, password} = parseInput(signUpSchema, body);
      const account = {
        userId: cryptography.createId(),
        email,
        passwordHash: await cryptography.hashSecret(password),
        syncEpoch: cryptography.createId(),
      };
      if (!(await repository.insertAccount(account))) {
        throw new ApiError('email_taken', 'email already has an account', {
          field: 'email',
        });
      }
      return createSession(account);
    },

    async signIn(body, clientAddress) {
      const credentials = parseInput(signInSchema, body);
      const account = await verifyCredentials(credentials, clientAddress);
      if (!account) {
        throw createCredentialsError();
      }
      return createSession(account);
    },

    async signOut(token) {
      await repository.deleteSession(cryptography.computeDigest(token));
    },

    async requestPasswordReset(body, clientAddress) {
      const {email, language} = parseInput(resetRequestSchema, body);
      await resetLimiter.recordAttempt(email, clientAddress);
      const code = await resetCodes.issueCode(email);
      if (await repository.findAccountByEmail(email)) {
        queueResetMail({email, code, language});
      }
    },

    async confirmPasswordReset(body, clientAddress) {
      const {email, code, password} = parseInput(resetConfirmationSchema, body);
      const isRedeemed = await resetCodes.redeemCode(email, code);
      const account =
        isRedeemed && (await repository.findAccountByEmail(email));
      if (!account) {
        throw new ApiError(
          'invalid_reset_code',
          'code is incorrect or expired',
          {field: 'code'},
        );
      }
      const passwordHash = await cryptography.hashSecret(password);
      await repository.resetCredentials(account.userId, passwordHash);
      await passwordLimiter.clearAttempts(email, clientAddress);
      return createSession({...account, passwordHash});
    },

    async deleteAccount({userId, email}, body, clientAddress) {
      const {password} = parseInput(accountDeletionSchema, body);
      if (!(await verifyCredentials({email, password}, clientAddress))) {
        throw new ApiError('invalid_password', 'password is incorrect', {
          field: 'password',
        });
      }
      await repository.deleteAccount(userId);
    },
  };
}
