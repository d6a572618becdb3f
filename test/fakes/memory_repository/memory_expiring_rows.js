function incrementAttemptCount(row) {
  row.attemptCount += 1;
  return {...row};
}

export function createMemoryExpiringRows() {
  const resetCodes = new Map();
  const attemptCounters = new Map();

  return {
    async saveResetCode(emailDigest, {codeHash, expiresAt}) {
      resetCodes.set(emailDigest, {codeHash, expiresAt, attemptCount: 0});
    },

    async incrementResetAttempts(emailDigest) {
      const row = resetCodes.get(emailDigest);
      return row && incrementAttemptCount(row);
    },

    async deleteResetCode(emailDigest, codeHash) {
      const isCurrent = resetCodes.get(emailDigest)?.codeHash === codeHash;
      return isCurrent && resetCodes.delete(emailDigest);
    },

    async incrementAttemptCounter(key, {now, expiresAt}) {
      const row = attemptCounters.get(key);
      if (!row || row.expiresAt <= now) {
        attemptCounters.set(key, {attemptCount: 0, expiresAt});
      }
      return incrementAttemptCount(attemptCounters.get(key));
    },

    async deleteAttemptCounters(keys) {
      keys.forEach(key => attemptCounters.delete(key));
    },

    async deleteExpiredRows(now) {
      for (const table of [resetCodes, attemptCounters]) {
        for (const [key, row] of table) {
          if (row.expiresAt <= now) {
            table.delete(key);
          }
        }
      }
    },
  };
}
