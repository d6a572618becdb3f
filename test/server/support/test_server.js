const {randomUUID} = require('node:crypto');

const {startServerProcess} = require('./server_process');
const {getResetCode, startSmtpListener} = require('./smtp_listener');
const {createTestDatabase} = require('./test_database');

function createCredentials() {
  return {email: `${randomUUID()}@example.com`, password: randomUUID()};
}

/**
 * Starts the real server on `port` with a temporary database and an SMTP
 * listener. `stop` removes all three. CommonJS, so that Jest, Playwright and
 * the benchmarks can all load it.
 */
async function startTestServer({port = 0} = {}) {
  const database = await createTestDatabase();
  const smtpListener = await startSmtpListener();
  const settings = {DATABASE_URL: database.url, SMTP_URL: smtpListener.url};
  const releaseResources = () =>
    Promise.all([smtpListener.stop(), database.drop()]);

  const server = await startServerProcess({...settings, PORT: port}).catch(
    async error => {
      await releaseResources();
      throw error;
    },
  );

  return {
    url: server.url,
    settings,
    getOutput: server.getOutput,
    waitForMail: smtpListener.waitForMail,
    waitForResetCode: email =>
      smtpListener.waitForMail(email).then(getResetCode),
    async stop() {
      await server.stop();
      await releaseResources();
    },
  };
}

module.exports = {createCredentials, startTestServer};
