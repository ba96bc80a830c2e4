const { defineConfig } = require('@playwright/test');
const which = require('which');

const PORT = 8083;
const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');

module.exports = defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'line',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    actionTimeout: 20_000,
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    ...['dark', 'light'].map((colorScheme) => ({
      name: colorScheme,
      testDir: 'test/screenshots',
      use: { colorScheme },
    })),
  ],
  webServer: {
    command: `serve dev/build --single --no-clipboard --no-request-logging --listen tcp://localhost:${PORT}`,
    env: { NO_UPDATE_CHECK: '1' },
    port: PORT,
  },
});
