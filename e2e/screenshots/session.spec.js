const { API_URL } = require('../support/addresses');
const { getScopeSwitcher, openTab } = require('../support/app');
const { captureScreen, expect, test } = require('../support/screenshots');

test('sign-in', async ({ openDevice }) => {
  const page = await openDevice();
  await expect(page.getByRole('button', { name: 'Sign in with email' })).toBeVisible();
  await captureScreen(page, 'sign-in');
});

test('sign-in page', async ({ openDevice, owner }) => {
  const page = await openDevice();
  const button = page.getByRole('button', { name: 'Sign in with email' });
  const [popup] = await Promise.all([page.waitForEvent('popup'), button.click()]);
  await popup.setViewportSize(page.viewportSize());
  await popup.getByLabel('Email address').fill(owner.email);
  await captureScreen(popup, 'sign-in-page');
  await popup.getByRole('button', { name: 'Send code' }).click();
  await expect(popup.getByLabel('6-digit code')).toBeVisible();
  await captureScreen(popup, 'sign-in-code');
  await popup.getByLabel('6-digit code').fill('000000');
  await captureScreen(popup, 'sign-in-wrong-code');
});

test('expired session', async ({ openDevice }) => {
  const page = await openDevice({ tokens: { access_token: 'expired', refresh_token: 'expired' } });
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
});

test('account loading', async ({ openDevice, owner }) => {
  const page = await openDevice(owner, { beforeLoad: (page) => page.route(`${API_URL}/me`, () => {}) });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'account-loading');
});

test('access removed', async ({ openDevice, owner }) => {
  const staff = await owner.addMember({ properties: [await owner.addProperty()] });
  const page = await openDevice(staff);
  await expect(getScopeSwitcher(page)).toBeVisible();
  await owner.request('DELETE', `/members/${staff.memberId}`);
  await expect(page.getByText('You no longer have access')).toBeVisible();
  await captureScreen(page, 'access-removed');
});

// A render error logs to the console, which would fail a page from `openDevice`.
test('recovery screen', async ({ page, owner }) => {
  await owner.addProperty();
  await page.addInitScript(
    ({ apiUrl, tokens }) => {
      window.previewApiUrl = apiUrl;
      localStorage.setItem('tokens', JSON.stringify(tokens));
    },
    { apiUrl: API_URL, tokens: owner.tokens },
  );
  await page.route(`${API_URL}/stats?*`, (route) => route.fulfill({ json: {} }));
  await page.goto('/preview.html');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'recovery');
});

test('organisation picker', async ({ openDevice, owner }) => {
  await owner.addOrganisation({ name: 'Ubud Hideaways', currency: 'IDR', timezone: 'Asia/Makassar' });
  const page = await openDevice(owner);
  await expect(page.getByText('Ubud Hideaways')).toBeVisible();
  await captureScreen(page, 'organisation-picker');
});

test('scope sheet', async ({ openDevice, demoOwner }) => {
  const page = await openDevice(demoOwner);
  await getScopeSwitcher(page).click();
  await captureScreen(page, 'scope-sheet');
});

test('owner without properties', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await expect(page.getByRole('heading', { name: 'Add your first property' })).toBeVisible();
  await captureScreen(page, 'no-properties');
});

test('staff without properties', async ({ openDevice, owner }) => {
  const page = await openDevice(await owner.addMember());
  await expect(page.getByRole('heading', { name: 'No properties assigned yet' })).toBeVisible();
  await captureScreen(page, 'no-assignments');
  await openTab(page, 'Settings');
  await captureScreen(page, 'no-assignments-settings');
});
