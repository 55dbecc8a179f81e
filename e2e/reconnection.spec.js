const { API_URL } = require('./support/addresses');
const { disconnectServer, getButton, getOfflineBanner, reconnectServer } = require('./support/app');
const { expect, getCard, openFrontDesk, test } = require('./support/frontDesk');

// Covers several of the app's polling intervals of 10 s.
const POLLING_OPTIONS = { timeout: 35_000 };

test('while the event stream is down, polling shows a new arrival', async ({
  addStay,
  openDevice,
  owner,
}) => {
  const beforeLoad = (page) => page.route(`${API_URL}/events`, (route) => route.abort());
  const page = await openFrontDesk(await openDevice(owner, { beforeLoad }));
  await addStay();
  await expect(getCard(page)).toBeVisible(POLLING_OPTIONS);
});

test('an open app recovers by itself once the server is reachable again', async ({ addStay, openDesk }) => {
  const page = await openDesk();
  await disconnectServer(page);
  await addStay();
  await expect(getOfflineBanner(page)).toBeVisible(POLLING_OPTIONS);
  await reconnectServer(page);
  await expect(getButton(getCard(page), 'Check in')).toBeEnabled(POLLING_OPTIONS);
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('an app that started without the server or a cache opens by itself', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openDevice(owner, { beforeLoad: disconnectServer });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await reconnectServer(page);
  await expect(page.getByText(/^Live · /)).toBeVisible({ timeout: 60_000 });
});
