const {defineConfig} = require('@playwright/test');

const rootConfig = require('../../playwright.config');

const previewServer = rootConfig.webServer;
const apiPort = previewServer.env.PORT;

module.exports = defineConfig({
  ...rootConfig,
  testDir: '.',
  outputDir: '../../build/screenshot-results',
  fullyParallel: true,
  timeout: 300000,
  use: {
    ...rootConfig.use,
    actionTimeout: rootConfig.expect.timeout,
    // Sheets and cards would otherwise still be moving after a resize.
    contextOptions: {reducedMotion: 'reduce'},
  },
  webServer: [
    previewServer,
    {
      command: 'node dev/api/main.mjs',
      cwd: previewServer.cwd,
      port: Number(apiPort),
      env: {PORT: apiPort},
    },
  ],
});
