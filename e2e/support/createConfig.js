const { existsSync } = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const { getPreviewEnvironment } = require('../../dev/previewEnvironment');
const { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } = require('./addresses');

const ROOT_DIRECTORY = path.join(__dirname, '..', '..');
const CHROMIUM_PATHS = [
  process.env.CHROMIUM_PATH,
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/snap/bin/chromium',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function createConfig({ serverFlags = '', use, ...overrides }) {
  return defineConfig({
    globalSetup: require.resolve('./buildPreview'),
    outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
      baseURL: PREVIEW_URL,
      viewport: { width: 390, height: 844 },
      hasTouch: true,
      locale: 'en-GB',
      // Far from the organisations' zone, so that a date taken from the device fails a test.
      timezoneId: 'America/Los_Angeles',
      actionTimeout: 15_000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: CHROMIUM_PATHS.find((candidate) => candidate && existsSync(candidate)),
      },
      ...use,
    },
    webServer: [
      {
        name: 'server',
        command: `poetry -P server run python -m dev.server --temporary ${serverFlags}`,
        cwd: ROOT_DIRECTORY,
        env: { API_HOST: '127.0.0.1', API_PORT, PREVIEW_PORT },
        url: `${API_URL}/health`,
        timeout: 180_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
      },
      {
        name: 'preview',
        command: `npx expo start --localhost --port ${PREVIEW_PORT}`,
        cwd: ROOT_DIRECTORY,
        env: { ...getPreviewEnvironment(API_PORT), API_URL },
        url: `${PREVIEW_URL}/status`,
        timeout: 180_000,
        reuseExistingServer: !process.env.CI,
      },
    ],
    ...overrides,
  });
}

module.exports = { createConfig };
