import path from 'node:path';

import {runner} from 'node-pg-migrate';

import {CONNECTION_TIMEOUT_MS} from './database.js';

export async function applyMigrations(databaseUrl) {
  try {
    await runner({
      databaseUrl: {
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      },
      dir: path.resolve(import.meta.dirname, '../../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // Instances that start together migrate one after another.
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } catch (cause) {
    throw new Error('Cannot migrate the database at DATABASE_URL', {cause});
  }
}
