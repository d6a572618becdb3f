export function createMemoryAccounts(tables) {
  function getRowByEmail(email) {
    return [...tables.accounts.values()].find(row => row.email === email);
  }

  return {
    async insertAccount(account) {
      if (getRowByEmail(account.email)) {
        return false;
      }
      const row = {...account, syncVersion: 0, noteCount: 0, notes: new Map()};
      tables.accounts.set(account.userId, row);
      return true;
    },

    async findAccountByEmail(email) {
      const row = getRowByEmail(email);
      return row && {...row};
    },

    async findAccountBySession(tokenDigest) {
      const row = tables.accounts.get(tables.sessions.get(tokenDigest));
      return row && {...row};
    },

    async setSyncEpoch(userId, syncEpoch) {
      tables.accounts.get(userId).syncEpoch = syncEpoch;
    },

    async resetCredentials(userId, passwordHash) {
      tables.accounts.get(userId).passwordHash = passwordHash;
      for (const [tokenDigest, sessionUserId] of tables.sessions) {
        if (sessionUserId === userId) {
          tables.sessions.delete(tokenDigest);
        }
      }
    },

    async deleteAccount(userId) {
      tables.accounts.delete(userId);
    },

    async insertSession({tokenDigest, userId, passwordHash}) {
      if (tables.accounts.get(userId)?.passwordHash !== passwordHash) {
        return false;
      }
      tables.sessions.set(tokenDigest, userId);
      return true;
    },

    async deleteSession(tokenDigest) {
      tables.sessions.delete(tokenDigest);
    },
  };
}
