import {Client} from 'pg';

import {waitUntil} from './wait_until';
import {buildWireNote} from './wire_notes';

/**
 * Starts an upload and resolves once it waits for the account's row lock.
 * `releaseLock` then resolves to the upload's reply or error.
 */
export async function startBlockedUpload({databaseUrl, syncApi, session}) {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query('BEGIN');
  await client.query('SELECT FROM accounts WHERE user_id = $1 FOR UPDATE', [
    session.userId,
  ]);

  const outcome = syncApi
    .uploadNotes(session.token, [buildWireNote()])
    .catch(error => error);
  await waitUntil(async () => {
    const {rowCount} = await client.query(
      `SELECT FROM pg_locks
       WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`,
    );
    return rowCount > 0;
  });

  return {
    async releaseLock() {
      await client.end();
      return outcome;
    },
  };
}
