const { Account } = require('./support/account');
const { getButton } = require('./support/app');
const { expect, test } = require('./support/fixtures');
const { selectOption, submitOrganisation } = require('./support/settings');

test('creating an organisation leads to the first property', async ({ openDevice }) => {
  const page = await openDevice(await Account.signIn());
  await submitOrganisation(page, { name: 'Ubud Hideaways', currency: 'IDR' });
  await expect(page.getByRole('heading', { name: 'Add your first property' })).toBeVisible();
});

test("the time zone defaults to the device's", async ({ openDevice }) => {
  const page = await openDevice(await Account.signIn(), { timezoneId: 'America/New_York' });
  await expect(getButton(page, 'Time zone, America/New York')).toBeVisible();
});

test('a time zone is found by its region', async ({ openDevice }) => {
  const page = await openDevice(await Account.signIn());
  await selectOption(page, 'Time zone', 'Bali');
  await expect(getButton(page, 'Time zone, Asia/Makassar')).toBeVisible();
});

test('each empty field shows its error', async ({ openDevice }) => {
  const page = await openDevice(await Account.signIn());
  await getButton(page, 'Create organisation').click();
  await expect(page.getByRole('alert')).toHaveText(['This is required.', 'Choose a currency from the list.']);
});

test('someone who signed in with another address can sign out', async ({ openDevice }) => {
  const account = await Account.signIn();
  const page = await openDevice(account);
  await expect(page.getByText(`You're signed in as ${account.email}.`)).toBeVisible();
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign in with email')).toBeVisible();
});
