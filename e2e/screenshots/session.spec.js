const { getScopeSwitcher, openTab } = require('../support/app');
const { captureScreen, expect, test } = require('../support/screenshots');

test('sign-in', async ({ openDevice }) => {
  const page = await openDevice();
  await expect(page.getByRole('button', { name: 'Sign in with email' })).toBeVisible();
  await captureScreen(page, 'sign-in');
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
  await openTab(page, 'Front desk');
  await expect(page.getByRole('heading', { name: 'No properties assigned yet' })).toBeVisible();
  await captureScreen(page, 'no-assignments');
});
