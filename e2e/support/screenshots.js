const path = require('node:path');

const { Account } = require('./account');
const { expect, test: baseTest } = require('./fixtures');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', '..', 'screenshots');
const DEMO_EMAILS = { owner: 'owner@example.com', staff: 'staff@example.com' };
// Sheets and dialogs animate from JavaScript, which Playwright cannot fast-forward.
const ANIMATION_DURATION_MS = 400;
/** A name of the maximum length, 100 characters. */
const LONG_NAME =
  'The Most Serene Estate of the Oliveiras and Laranjeiras above the Western Cliffs of Ponta da Piedade';

const createDemoFixture = (email) => [
  async ({}, use) => use(await Account.signIn(email)),
  { scope: 'worker' },
];

const test = baseTest.extend({
  demoOwner: createDemoFixture(DEMO_EMAILS.owner),
  demoStaff: createDemoFixture(DEMO_EMAILS.staff),
});

/** Writes screenshots/<width>/<name>.png. */
async function captureScreen(page, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const { width } = page.viewportSize();
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, String(width), `${name}.png`) });
}

module.exports = { LONG_NAME, captureScreen, expect, test };
