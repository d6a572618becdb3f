import {MINUTE_MS} from '../durations.js';

const ROTATION_TIMEOUT_MS = 30 * MINUTE_MS;
const ACCOUNT_COLUMNS = `user_id AS "userId", email,
  password_hash AS "passwordHash", sync_epoch AS "syncEpoch",
  sync_version AS "syncVersion"`;

export function createAccountQueries({runQuery, runTransaction}) {
  return {
    /** Resolves to false if `email` already has an account. */
    async insertAccount({userId, email, passwordHash, syncEpoch}) {
      const {rowCount} = await runQuery(
        `INSERT INTO accounts (user_id, email, password_hash, sync_epoch)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (email) DO NOTHING`,
        [userId, email, passwordHash, syncEpoch],
      );
      return rowCount === 1;
    },

    async findAccountByEmail(email) {
      const {rows} = await runQuery(
        `SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE email = $1`,
        [email],
      );
      return rows[0];
    },

    async findAccountBySession(tokenDigest) {
      const {rows} = await runQuery(
        `SELECT ${ACCOUNT_COLUMNS} FROM sessions JOIN accounts USING (user_id)
         WHERE token_digest = $1`,
        [tokenDigest],
      );
      return rows[0];
    },

    async setSyncEpoch(userId, syncEpoch) {
      await runQuery('UPDATE accounts SET sync_epoch = $2 WHERE user_id = $1', [
        userId,
        syncEpoch,
      ]);
    },

    /** Resolves to the number of accounts. */
    async rotateSyncEpochs() {
      const {rowCount} = await runQuery({
        text: 'UPDATE accounts SET sync_epoch = gen_random_uuid()',
        query_timeout: ROTATION_TIMEOUT_MS,
      });
      return rowCount;
    },

    // Two statements, so that the second sees a session whose insertion the
    // first had to wait for.
    resetCredentials(userId, passwordHash) {
      return runTransaction(async runTransactionQuery => {
        await runTransactionQuery(
          'UPDATE accounts SET password_hash = $2 WHERE user_id = $1',
          [userId, passwordHash],
        );
        await runTransactionQuery('DELETE FROM sessions WHERE user_id = $1', [
          userId,
        ]);
      });
    },

    async deleteAccount(userId) {
      await runQuery('DELETE FROM accounts WHERE user_id = $1', [userId]);
    },

    /** Resolves to false if `passwordHash` is no longer the account's. */
    async insertSession({tokenDigest, userId, passwordHash}) {
      const {rowCount} = await runQuery(
        `INSERT INTO sessions (token_digest, user_id)
         SELECT $1, user_id FROM accounts
         WHERE user_id = $2 AND password_hash = $3
         FOR SHARE`,
        [tokenDigest, userId, passwordHash],
      );
      return rowCount === 1;
    },

    async deleteSession(tokenDigest) {
      await runQuery('DELETE FROM sessions WHERE token_digest = $1', [
        tokenDigest,
      ]);
    },
  };
}
