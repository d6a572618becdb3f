export function createExpiringRowQueries({runQuery}) {
  return {
    async saveResetCode(emailDigest, {codeHash, expiresAt}) {
      await runQuery(
        `INSERT INTO reset_codes (email_digest, code_hash, expires_at)
         VALUES ($1, $2, $3)
         ON CONFLICT (email_digest) DO UPDATE
         SET code_hash = $2, expires_at = $3, attempt_count = 0`,
        [emailDigest, codeHash, expiresAt],
      );
    },

    async incrementResetAttempts(emailDigest) {
      const {rows} = await runQuery(
        `UPDATE reset_codes SET attempt_count = attempt_count + 1
         WHERE email_digest = $1
         RETURNING code_hash AS "codeHash", attempt_count AS "attemptCount",
           expires_at AS "expiresAt"`,
        [emailDigest],
      );
      return rows[0];
    },

    /** Resolves to false if the code was already deleted or replaced. */
    async deleteResetCode(emailDigest, codeHash) {
      const {rowCount} = await runQuery(
        'DELETE FROM reset_codes WHERE email_digest = $1 AND code_hash = $2',
        [emailDigest, codeHash],
      );
      return rowCount === 1;
    },

    /** A counter that is absent or expired at `now` restarts from 1. */
    async incrementAttemptCounter(key, {now, expiresAt}) {
      const {rows} = await runQuery(
        `INSERT INTO attempt_counters AS stored (key, attempt_count, expires_at)
         VALUES ($1, 1, $3)
         ON CONFLICT (key) DO UPDATE SET
           attempt_count = CASE WHEN stored.expires_at <= $2
             THEN 1 ELSE stored.attempt_count + 1 END,
           expires_at = CASE WHEN stored.expires_at <= $2
             THEN $3 ELSE stored.expires_at END
         RETURNING attempt_count AS "attemptCount", expires_at AS "expiresAt"`,
        [key, now, expiresAt],
      );
      return rows[0];
    },

    async deleteAttemptCounters(keys) {
      await runQuery('DELETE FROM attempt_counters WHERE key = ANY($1)', [
        keys,
      ]);
    },

    async deleteExpiredRows(now) {
      await runQuery('DELETE FROM reset_codes WHERE expires_at <= $1', [now]);
      await runQuery('DELETE FROM attempt_counters WHERE expires_at <= $1', [
        now,
      ]);
    },
  };
}
