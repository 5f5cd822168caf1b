const { defineConfig } = require('@playwright/test');
const { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } = require('./dev/preview/launchPreview');

module.exports = defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE_CONTEXT_OPTIONS, actionTimeout: 20_000, launchOptions: getChromiumLaunchOptions() },
});
