const {spawn} = require('node:child_process');
const {once} = require('node:events');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
const LISTENING_PATTERN = /Server listening at (http:[^"]+)"/;

/** Runs `scriptPath` with `settings` added to the environment. */
function spawnScript(scriptPath, settings) {
  const child = spawn(
    process.execPath,
    [path.join(PROJECT_DIRECTORY, scriptPath)],
    {env: {...process.env, ...settings}},
  );
  const chunks = [];
  child.stdout.on('data', chunk => chunks.push(chunk));
  child.stderr.on('data', chunk => chunks.push(chunk));
  const getOutput = () => Buffer.concat(chunks).toString();
  const completion = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    output: getOutput(),
  }));

  return {child, getOutput, completion};
}

function waitForUrl({child, getOutput, completion}) {
  return new Promise((resolve, reject) => {
    child.stdout.on('data', function matchOutput() {
      const match = getOutput().match(LISTENING_PATTERN);
      if (match) {
        child.stdout.off('data', matchOutput);
        resolve(match[1]);
      }
    });
    completion.then(({exitCode, output}) =>
      reject(new Error(`The server exited with code ${exitCode}: ${output}`)),
    );
  });
}

/** Starts the release entry point on loopback. `stop` resolves on its exit. */
async function startServerProcess(settings) {
  const script = spawnScript('server/src/main.js', {
    HOST: '127.0.0.1',
    PORT: 0,
    MAIL_FROM: 'Paperpin <no-reply@example.com>',
    AUTH_RATE_LIMIT: 100000,
    LOG_LEVEL: 'info',
    ...settings,
  });

  return {
    url: await waitForUrl(script),
    getOutput: script.getOutput,
    stop() {
      script.child.kill('SIGTERM');
      return script.completion;
    },
  };
}

module.exports = {spawnScript, startServerProcess};
