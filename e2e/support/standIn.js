const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createServer } = require('node:net');
const path = require('node:path');

const { PREVIEW_PORT } = require('./addresses');
const { signInThroughPopup } = require('./app');
const { chooseOption, fillGuest, openNewBookingForm } = require('./bookingForm');
const { expect, test: baseTest } = require('./fixtures');

const ROOT_DIRECTORY = path.join(__dirname, '..', '..');
const START_TIMEOUT_MS = 60_000;
const OWNER_EMAIL = 'owner@example.com';

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Opens a new booking in Loft, the sample's free unit, with every required field filled in. */
async function fillSampleBooking(page) {
  await openNewBookingForm(page);
  await chooseOption(page, 'Unit', 'Loft');
  await fillGuest(page);
}

const test = baseTest.extend({
  /** The address of a stand-in that only this test uses, so that its lists and switches are its own. */
  standInUrl: [
    async ({}, use) => {
      const port = await findFreePort();
      const url = `http://127.0.0.1:${port}`;
      const child = spawn('poetry', ['-P', 'server', 'run', 'python', '-m', 'dev.stand_in'], {
        cwd: ROOT_DIRECTORY,
        env: { ...process.env, API_HOST: '127.0.0.1', API_PORT: port, PREVIEW_PORT },
        stdio: ['ignore', 'ignore', 'inherit'],
      });
      try {
        await expect(() => fetch(`${url}/health`)).toPass({ timeout: START_TIMEOUT_MS });
        await use(url);
      } finally {
        // A graceful shutdown would wait for delayed responses.
        child.kill('SIGKILL');
      }
    },
    { timeout: 2 * START_TIMEOUT_MS },
  ],

  /** `setSwitches({ conflict: true })` turns those switches on and all others off. */
  setSwitches: async ({ request, standInUrl }, use) =>
    use((data) => request.put(`${standInUrl}/switches`, { data, failOnStatusCode: true })),

  /** A device that has signed in to the stand-in, and shows the Dashboard with live updates on. */
  page: async ({ openDevice, standInUrl }, use) => {
    const page = await openDevice(null, { apiUrl: standInUrl });
    let profileResponseCount = 0;
    page.on('response', (response) => response.url().endsWith('/me') && profileResponseCount++);
    await signInThroughPopup(page, OWNER_EMAIL);
    // The stream's first event refetches everything, which must not race a test's switches.
    await expect.poll(() => profileResponseCount).toBeGreaterThan(1);
    await expect(page.getByText(/^Live · /)).toBeVisible();
    await use(page);
  },
});

module.exports = { expect, fillSampleBooking, OWNER_EMAIL, test };
