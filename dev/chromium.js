const which = require('which');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath() {
  const installedPaths = CHROMIUM_COMMANDS.map(name =>
    which.sync(name, {nothrow: true}),
  );
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? installedPaths.find(Boolean);
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  }
  return chromiumPath;
}

module.exports = {findChromiumPath};
