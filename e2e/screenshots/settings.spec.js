const { Account, createEmail } = require('../support/account');
const { API_URL } = require('../support/addresses');
const { getButton, openTab } = require('../support/app');
const { LONG_NAME, captureScreen, expect, test } = require('../support/screenshots');
const { getRow, getTextField, openSetting } = require('../support/settings');

test('onboarding', async ({ openDevice }) => {
  const page = await openDevice(await Account.signIn());
  await expect(getButton(page, 'Create organisation')).toBeVisible();
  await captureScreen(page, 'onboarding');
  await getButton(page, 'Create organisation').click();
  await captureScreen(page, 'onboarding-errors');
  await page.getByRole('button', { name: 'Time zone, ' }).click();
  await captureScreen(page, 'onboarding-time-zones');
});

test('owner settings', async ({ openDevice, demoOwner }) => {
  const page = await openDevice(demoOwner);
  await openTab(page, 'Settings');
  await expect(page.getByText(/\d members/)).toBeVisible();
  await captureScreen(page, 'settings');
  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
  await getButton(page, 'Delete account').click();
  await expect(page.getByText('Appoint another owner first')).toBeVisible();
  await captureScreen(page, 'delete-account-last-owner');
  await getButton(page, 'Back').click();
  await getRow(page, 'Organisation').click();
  await captureScreen(page, 'organisation');
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: demoOwner.email }).click();
  await captureScreen(page, 'profile');
});

test('staff settings', async ({ openDevice, demoStaff }) => {
  const page = await openDevice(demoStaff);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-staff');
  await getRow(page, 'Organisation').click();
  await captureScreen(page, 'organisation-staff');
});

test('several organisations with a long name', async ({ openDevice, owner }) => {
  await owner.addOrganisation({ name: LONG_NAME, timezone: 'America/Argentina/Buenos_Aires' });
  await owner.request('PATCH', '/me', { name: LONG_NAME });
  const page = await openDevice(owner);
  await getRow(page, LONG_NAME).click();
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-long-names');
  await getRow(page, 'Switch organisation').click();
  await captureScreen(page, 'organisation-switch');
  await getButton(page, 'Close').last().click();
  await getRow(page, 'New organisation').click();
  await captureScreen(page, 'organisation-new');
  await getButton(page, 'Back').click();
  await getButton(page, 'Delete account').click();
  await expect(getButton(page, 'Delete my account')).toBeVisible();
  await captureScreen(page, 'delete-account');
});

test('team', async ({ openDevice, owner }) => {
  const properties = [await owner.addProperty(), await owner.addProperty({ name: LONG_NAME })];
  await owner.request('PATCH', '/me', { name: 'Inês Costa' });
  const page = await openDevice(owner);
  await openSetting(page, 'Team');
  await captureScreen(page, 'team-empty');

  const email = createEmail();
  const member = await owner.addMember({ properties });
  await member.request('PATCH', '/me', { name: LONG_NAME });
  await owner.request('POST', '/members', { email, role: 'staff', property_ids: [properties[0].id] });
  await expect(getRow(page, email)).toBeVisible();
  await captureScreen(page, 'team');
  await getRow(page, email).click();
  await captureScreen(page, 'team-member');
  await getButton(page, 'Back').click();
  await getButton(page, 'Invite someone').click();
  await getTextField(page, 'Email address').fill(email);
  await getButton(page, 'Send invitation').click();
  await captureScreen(page, 'team-invitation');
  await page.context().setOffline(true);
  await captureScreen(page, 'team-invitation-offline');
});

test('team that fails to load', async ({ openDevice, owner }) => {
  const page = await openDevice(owner, {
    beforeLoad: (page) => page.route(`${API_URL}/members`, (route) => route.fulfill({ status: 500 })),
  });
  await openSetting(page, 'Team');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'team-error');
});

test('settings screens while loading', async ({ openDevice, owner }) => {
  const page = await openDevice(owner, {
    beforeLoad: (page) => page.route(/\/(members|properties|deletion-plan)(\?|$)/, () => {}),
  });
  for (const [title, name] of [
    ['Team', 'team'],
    ['Properties', 'properties'],
    ['Delete account', 'delete-account'],
  ]) {
    await openSetting(page, title);
    await captureScreen(page, `${name}-loading`);
    await getButton(page, 'Back').click();
  }
});
