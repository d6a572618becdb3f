import {getByteLength} from '@paperpin/protocol/byte_length';
import {MAX_UPLOAD_BYTES} from '@paperpin/protocol/sync_schema';

import {createAccountService} from '../../server/src/accounts/account_service';
import {ApiError} from '../../server/src/api_error';
import {createNoteService} from '../../server/src/notes/note_service';
import {createMemoryRepository} from './memory_repository';

const CLIENT_ADDRESS = '127.0.0.1';
const FIRST_RESET_CODE = 10000000;

function createFakeCryptography() {
  let sequenceNumber = 0;
  return {
    createId: () => `id-${++sequenceNumber}`,
    createToken: () => `token-${++sequenceNumber}`,
    createResetCode: () => String(FIRST_RESET_CODE + ++sequenceNumber),
    computeDigest: text => text,
    hashSecret: async secret => secret,
    verifySecret: async (hash, secret) => hash === secret,
  };
}

function copyAccounts(accounts) {
  const entries = [...accounts].map(([userId, account]) => [
    userId,
    {...account, notes: new Map(account.notes)},
  ]);
  return new Map(entries);
}

/** Maps the methods of SyncApi to the services, as the HTTP routes do. */
function createHandlers(dependencies) {
  const accounts = createAccountService(dependencies);
  const notes = createNoteService(dependencies);

  return {
    signUp: body => accounts.signUp(body),
    signIn: body => accounts.signIn(body, CLIENT_ADDRESS),
    requestPasswordReset: body =>
      accounts.requestPasswordReset(body, CLIENT_ADDRESS),
    confirmPasswordReset: body =>
      accounts.confirmPasswordReset(body, CLIENT_ADDRESS),
    async signOut(token) {
      await accounts.authenticateToken(token);
      await accounts.signOut(token);
    },
    async deleteAccount(token, password) {
      const account = await accounts.authenticateToken(token);
      await accounts.deleteAccount(account, {password}, CLIENT_ADDRESS);
    },
    async fetchNotes(token, since) {
      const account = await accounts.authenticateToken(token);
      return notes.readChanges(account, {since});
    },
    async uploadNotes(token, uploads) {
      const account = await accounts.authenticateToken(token);
      const body = {notes: uploads};
      if (getByteLength(JSON.stringify(body)) > MAX_UPLOAD_BYTES) {
        throw new ApiError('body_too_large', 'The request body is too large');
      }
      return notes.uploadNotes(account, body);
    },
  };
}

/** The server's own services on the in-memory repository, without HTTP. */
export function createFakeSyncServer() {
  const repository = createMemoryRepository();
  const cryptography = createFakeCryptography();
  const {tables} = repository;
  const resetMails = [];

  return {
    /** `{email, code, language}` of each reset mail. */
    resetMails,
    handlers: createHandlers({
      repository,
      cryptography,
      clock: {now: () => Date.now()},
      queueResetMail: mail => resetMails.push(mail),
    }),

    /** Resolves to the notes and tombstones of `email`, by syncVersion. */
    async getStoredNotes(email) {
      const {userId} = await repository.findAccountByEmail(email);
      const range = {since: 0, maxCount: Infinity, maxBytes: Infinity};
      return repository.readChangedNotes(userId, range);
    },

    revokeTokens: () => tables.sessions.clear(),

    createBackup: () => copyAccounts(tables.accounts),

    /** `isEpochRotated: false` omits the last step of the restore procedure. */
    restoreBackup(backup, {isEpochRotated = true} = {}) {
      tables.accounts = copyAccounts(backup);
      if (isEpochRotated) {
        for (const account of tables.accounts.values()) {
          account.syncEpoch = cryptography.createId();
        }
      }
    },
  };
}
