const {randomBytes} = require('node:crypto');

const {Client} = require('pg');

const ADMIN_URL =
  process.env.DATABASE_URL || 'postgres://postgres@localhost:5432/postgres';

async function queryDatabase(databaseUrl, sql) {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    const {rows} = await client.query(sql);
    return rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
async function createTestDatabase() {
  const name = `paperpin_test_${randomBytes(8).toString('hex')}`;
  try {
    await queryDatabase(ADMIN_URL, `CREATE DATABASE ${name}`);
  } catch ({message, code}) {
    throw new Error(
      `Cannot create a test database (${message || code}). Set DATABASE_URL ` +
        'to a running PostgreSQL server and a role with CREATEDB.',
    );
  }
  const url = new URL(ADMIN_URL);
  url.pathname = name;

  return {
    url: url.href,
    drop: () => queryDatabase(ADMIN_URL, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

module.exports = {createTestDatabase, queryDatabase};
