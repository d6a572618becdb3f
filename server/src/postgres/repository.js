import {createAccountQueries} from './account_queries.js';
import {createDatabase} from './database.js';
import {createExpiringRowQueries} from './expiring_row_queries.js';
import {createNoteQueries} from './note_queries.js';

export function createPostgresRepository(databaseUrl) {
  const database = createDatabase(databaseUrl);

  return {
    ...createAccountQueries(database),
    ...createNoteQueries(database),
    ...createExpiringRowQueries(database),
    async checkHealth() {
      await database.runQuery('SELECT 1');
    },
    close: database.close,
  };
}
