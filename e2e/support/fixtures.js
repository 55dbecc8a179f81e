const { test: baseTest, expect } = require('@playwright/test');

const { Account } = require('./account');
const { API_URL, PREVIEW_URL } = require('./addresses');

// Chromium itself logs each refused or failed request.
const EXPECTED_MESSAGE_PATTERN = /^Failed to load resource/;

function createStorageState(account) {
  const localStorage = account ? [{ name: 'tokens', value: JSON.stringify(account.tokens) }] : [];
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

function collectConsoleProblems(context, problems) {
  context.on('weberror', (webError) => problems.push(webError.error().stack));
  context.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !EXPECTED_MESSAGE_PATTERN.test(message.text())) problems.push(message.text());
  });
}

const test = baseTest.extend({
  /** The owner of a new organisation that has no properties. */
  owner: async ({}, use) => {
    const owner = await Account.signIn();
    await owner.addOrganisation();
    await use(owner);
  },

  /**
   * `openDevice(account)` starts the app on a new device and resolves with its page; without an account the
   * device is signed out. A console warning or error on any device fails the test.
   */
  openDevice: async ({ browser }, use) => {
    const contexts = [];
    const problems = [];

    await use(async (account, { apiUrl = API_URL, beforeLoad, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        storageState: createStorageState(account),
        ...contextOptions,
      });
      contexts.push(context);
      collectConsoleProblems(context, problems);
      await context.addInitScript((url) => (window.previewApiUrl = url), apiUrl);
      // The only WebSockets are the bundler's. Left unconnected, they reload nothing during a test.
      await context.routeWebSocket(/./, () => {});
      const page = await context.newPage();
      await beforeLoad?.(page);
      await page.goto('/preview.html');
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(problems, 'console warnings and errors').toEqual([]);
  },
});

module.exports = { expect, test };
