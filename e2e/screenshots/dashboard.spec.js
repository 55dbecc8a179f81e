const { API_URL } = require('../support/addresses');
const { disconnectServer } = require('../support/app');
const { captureScreen, expect, test } = require('../support/screenshots');

const STATS_URL = `${API_URL}/stats?*`;

async function captureDashboard(page, name, text = "Tonight's room revenue") {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, name);
}

test('dashboard', async ({ openDevice, demoOwner }) => {
  const page = await openDevice(demoOwner);
  await captureDashboard(page, 'dashboard');
  await page.getByRole('tab', { name: 'Last 30 days' }).click();
  await captureDashboard(page, 'dashboard-last-30-days', 'Against the same dates');
  await page.getByRole('tab', { name: 'This year' }).click();
  await captureDashboard(page, 'dashboard-this-year', 'Weekly occupancy');
  await disconnectServer(page);
  await page.reload();
  await captureDashboard(page, 'dashboard-offline', 'Offline — updated');
});

test('dashboard of a new organisation', async ({ openDevice, owner }) => {
  await owner.addProperty();
  await captureDashboard(await openDevice(owner), 'dashboard-empty');
});

test('dashboard for staff in all properties', async ({ openDevice, owner }) => {
  const properties = [await owner.addProperty(), await owner.addProperty({ name: 'Villa Azul' })];
  const page = await openDevice(await owner.addMember({ properties }));
  await captureDashboard(page, 'dashboard-staff', 'Choose a property');
});

test('dashboard while loading', async ({ openDevice, demoOwner }) => {
  const page = await openDevice(demoOwner, { beforeLoad: (page) => page.route(STATS_URL, () => {}) });
  await captureDashboard(page, 'dashboard-loading', 'Front desk today');
});

test('dashboard after a server error', async ({ openDevice, demoOwner }) => {
  const beforeLoad = (page) => page.route(STATS_URL, (route) => route.fulfill({ status: 500 }));
  await captureDashboard(await openDevice(demoOwner, { beforeLoad }), 'dashboard-error', 'Retry');
});
