const { getButton, openTab } = require('./support/app');
const { expect, test } = require('./support/fixtures');
const {
  confirmDialog,
  getRow,
  getTextField,
  openSetting,
  selectOption,
  submitOrganisation,
} = require('./support/settings');

test('a saved name appears on the profile card', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await openSetting(page, 'Add your name');
  await getTextField(page, 'Your name').fill('Inês Costa');
  await getButton(page, 'Save').click();
  await expect(getRow(page, 'Inês Costa')).toBeVisible();
});

test('leaving an edited form asks before discarding', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await openSetting(page, 'Add your name');
  await getTextField(page, 'Your name').fill('Inês Costa');
  await getButton(page, 'Back').click();
  await confirmDialog(page, 'Keep editing');
  await expect(getTextField(page, 'Your name')).toHaveValue('Inês Costa');
});

test('an owner changes the currency before the first booking', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await openSetting(page, 'Organisation');
  await selectOption(page, 'Currency', 'Japanese Yen');
  await getButton(page, 'Save').click();
  await expect(getRow(page, `JPY · ${owner.organisation.timezone}`)).toBeVisible();
});

test('a booking made while the app is open locks the currency', async ({ openDevice, owner }) => {
  const { units } = await owner.addProperty();
  const page = await openDevice(owner);
  await openTab(page, 'Settings');
  await expect(getRow(page, '1 property · 2 units')).toBeVisible();
  await owner.addBooking(units[0]);

  await getRow(page, 'Organisation').click();

  await expect(getButton(page, 'Currency, EUR · Euro')).toBeDisabled();
  await expect(page.getByText('so it can no longer change')).toBeVisible();
});

test('a new organisation opens once it is created', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openDevice(owner);
  await openSetting(page, 'New organisation');
  await submitOrganisation(page, { name: 'Ubud Hideaways', currency: 'IDR' });
  await openTab(page, 'Settings');
  await expect(page.getByRole('heading', { name: 'Ubud Hideaways' })).toBeVisible();
});

test('switching opens the other organisation', async ({ openDevice, owner }) => {
  await owner.addOrganisation({ name: 'Ubud Hideaways' });
  const page = await openDevice(owner);
  await getRow(page, 'Costa Stays').click();
  await openSetting(page, 'Switch organisation');
  await getRow(page, 'Ubud Hideaways').click();
  await openTab(page, 'Settings');
  await expect(page.getByRole('heading', { name: 'Ubud Hideaways' })).toBeVisible();
});

test('a member who leaves their only organisation reaches onboarding', async ({ openDevice, owner }) => {
  const page = await openDevice(await owner.addMember());
  await openSetting(page, 'Organisation');
  await getButton(page, 'Leave organisation').click();
  await confirmDialog(page, 'Leave');
  await expect(getButton(page, 'Create organisation')).toBeVisible();
});

test('the only owner is told why they cannot leave', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await openSetting(page, 'Organisation');
  await expect(page.getByText("You're the only owner.")).toBeVisible();
  await expect(getButton(page, 'Leave organisation')).toBeDisabled();
});

test('an owner turns the monthly statement on', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Monthly statement' }).click();
  await expect(page.getByText(`Statements will go to ${owner.email}`)).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Monthly statement' })).toBeChecked();
  expect((await owner.request('GET', '/me')).memberships).toMatchObject([{ monthly_statement: true }]);
});

test("staff see none of the owners' settings", async ({ openDevice, owner }) => {
  const page = await openDevice(await owner.addMember({ properties: [await owner.addProperty()] }));
  await openTab(page, 'Settings');
  await expect(getRow(page, 'Export bookings')).toBeVisible();
  await expect(page.getByText(/^(Properties|Team|Import bookings|Monthly statement)$/)).toHaveCount(0);
});

test('signing out returns to the sign-in screen', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await openSetting(page, 'Sign out');
  await confirmDialog(page, 'Sign out');
  await expect(getButton(page, 'Sign in with email')).toBeVisible();
});
