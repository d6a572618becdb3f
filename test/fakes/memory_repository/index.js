import {createMemoryAccounts} from './memory_accounts.js';
import {createMemoryExpiringRows} from './memory_expiring_rows.js';
import {createMemoryNotes} from './memory_notes.js';

/** The server's repository interface on Maps. It has no Node-only imports. */
export function createMemoryRepository() {
  const tables = {accounts: new Map(), sessions: new Map()};

  return {
    tables,
    ...createMemoryAccounts(tables),
    ...createMemoryNotes(tables),
    ...createMemoryExpiringRows(),
    async checkHealth() {},
    async close() {},
  };
}
