const {defineConfig} = require('@playwright/test');

const {findChromiumPath} = require('./dev/chromium');

// The API that sync tests start listens on the next port.
const previewPort = Number(process.env.E2E_PORT ?? 5183);
const baseURL = `http://127.0.0.1:${previewPort}`;
const viteOptions = '--config dev/preview/vite.config.mjs --logLevel error';

module.exports = defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/test-results',
  reporter: 'list',
  forbidOnly: true,
  workers: 2,
  timeout: 90000,
  expect: {timeout: 15000},
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'America/New_York',
    launchOptions: {executablePath: findChromiumPath()},
  },
  webServer: {
    command: `vite build ${viteOptions} && vite preview ${viteOptions}`,
    cwd: __dirname,
    url: baseURL,
    env: {PREVIEW_PORT: String(previewPort), PORT: String(previewPort + 1)},
    reuseExistingServer: !process.env.CI,
    timeout: 240000,
  },
});
