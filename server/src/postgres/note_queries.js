import {createNoteRow, parseNoteRow} from '../notes/note_rows.js';

// In the column order of the INSERT in upsertNotes.
const METADATA_FIELDS = [
  'id',
  'syncVersion',
  'updatedAt',
  'isTombstone',
  'byteLength',
];

async function upsertNotes(runQuery, userId, notes) {
  const rows = notes.map(createNoteRow);
  const columns = METADATA_FIELDS.map(field => rows.map(row => row[field]));
  // JSON text has no line feed. An array parameter would escape every quote.
  const contents = rows.map(row => row.content).join('\n');
  await runQuery(
    `INSERT INTO notes (user_id, note_id, sync_version, updated_at,
       is_tombstone, byte_length, content)
     SELECT $1, * FROM unnest($2::uuid[], $3::bigint[], $4::bigint[],
       $5::boolean[], $6::integer[], string_to_array($7, chr(10)))
     ON CONFLICT (user_id, note_id) DO UPDATE SET
       sync_version = excluded.sync_version,
       updated_at = excluded.updated_at,
       is_tombstone = excluded.is_tombstone,
       byte_length = excluded.byte_length,
       content = excluded.content`,
    [userId, ...columns, contents],
  );
}

function createTransaction(runQuery, userId, counters) {
  // A join on whole primary keys. With `note_id = ANY(...)` the planner scans
  // every note of an account that its statistics do not cover yet.
  async function selectNotes(columns, noteIds) {
    const {rows} = await runQuery(
      `SELECT ${columns}
       FROM unnest($1::uuid[], $2::uuid[]) AS keys (user_id, note_id)
       JOIN notes USING (user_id, note_id)`,
      [noteIds.map(() => userId), noteIds],
    );
    return rows;
  }

  return {
    counters,

    readMetadata(noteIds) {
      return selectNotes(
        `note_id AS id, sync_version AS "syncVersion", updated_at AS "updatedAt",
         is_tombstone AS "isTombstone", byte_length AS "byteLength"`,
        noteIds,
      );
    },

    async readNotes(noteIds) {
      const rows = await selectNotes('content', noteIds);
      return rows.map(parseNoteRow);
    },

    async writeNotes(notes, {syncVersion, noteCount}) {
      await upsertNotes(runQuery, userId, notes);
      await runQuery(
        `UPDATE accounts SET sync_version = $2, note_count = $3
         WHERE user_id = $1`,
        [userId, syncVersion, noteCount],
      );
    },
  };
}

export function createNoteQueries(database) {
  return {
    /** Resolves to the first notes after version `since`, within both limits. */
    async readChangedNotes(userId, {since, maxCount, maxBytes}) {
      const {rows} = await database.runQuery(
        `SELECT content FROM (
           SELECT content, sync_version,
             sum(byte_length) OVER (ORDER BY sync_version) AS page_bytes
           FROM notes
           WHERE user_id = $1 AND sync_version > $2
           ORDER BY sync_version
           LIMIT $3
         ) AS page
         WHERE page_bytes <= $4
         ORDER BY sync_version`,
        [userId, since, maxCount, maxBytes],
      );
      return rows.map(parseNoteRow);
    },

    /**
     * Runs `callback` under the account's row lock, so versions commit in order.
     * Its parameter is undefined if the account no longer exists.
     */
    runNoteTransaction(userId, callback) {
      return database.runTransaction(async runQuery => {
        const {rows} = await runQuery(
          `SELECT sync_version AS "syncVersion", note_count AS "noteCount"
           FROM accounts WHERE user_id = $1
           FOR NO KEY UPDATE`,
          [userId],
        );
        const [counters] = rows;
        return callback(
          counters && createTransaction(runQuery, userId, counters),
        );
      });
    },
  };
}
