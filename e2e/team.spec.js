const { Account, createEmail } = require('./support/account');
const { getButton } = require('./support/app');
const { expect, test } = require('./support/fixtures');
const { confirmDialog, getRow, getTextField, openSetting } = require('./support/settings');

async function addInvitation(owner) {
  const email = createEmail();
  await owner.request('POST', '/members', { email, role: 'staff' });
  return email;
}

async function openInvitation(page, email) {
  await openSetting(page, 'Team');
  await getButton(page, 'Invite someone').click();
  await getTextField(page, 'Email address').fill(email);
}

async function openMember(page, email) {
  await openSetting(page, 'Team');
  await getRow(page, email).click();
}

test('an invitation is listed with its role and property', async ({ openDevice, owner }) => {
  await owner.addProperty();
  await owner.addProperty({ name: 'Villa Azul' });
  const email = createEmail();
  const page = await openDevice(owner);
  await openInvitation(page, email);
  await page.getByRole('checkbox', { name: 'Villa Azul' }).click();
  await getButton(page, 'Send invitation').click();
  await expect(getRow(page, email)).toContainText('Staff · Villa Azul');
});

test('an invited member becomes active on signing in', async ({ openDevice, owner }) => {
  const email = await addInvitation(owner);
  const page = await openDevice(owner);
  await openSetting(page, 'Team');
  await expect(page.getByRole('heading', { name: 'Invited' })).toBeVisible();
  await Account.signIn(email);
  await expect(page.getByRole('heading', { name: 'Invited' })).toBeHidden();
});

test('a malformed address is refused', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await openInvitation(page, 'maria@');
  await getButton(page, 'Send invitation').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a valid email address.');
});

test("a member's address cannot be invited again", async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await openInvitation(page, owner.email);
  await getButton(page, 'Send invitation').click();
  await expect(page.getByRole('alert')).toHaveText('This person is already on your team.');
});

test('an invitation can be resent', async ({ openDevice, owner }) => {
  const email = await addInvitation(owner);
  const page = await openDevice(owner);
  await openMember(page, email);
  await getButton(page, 'Resend invitation').click();
  await expect(page.getByText(`Invitation sent to ${email}`)).toBeVisible();
});

test("a staff member's properties can be changed", async ({ openDevice, owner }) => {
  const member = await owner.addMember({ properties: [await owner.addProperty()] });
  await owner.addProperty({ name: 'Villa Azul' });
  const page = await openDevice(owner);
  await openMember(page, member.email);
  await page.getByRole('checkbox', { name: 'Casa do Farol' }).click();
  await page.getByRole('checkbox', { name: 'Villa Azul' }).click();
  await getButton(page, 'Save').click();
  await expect(getRow(page, member.email)).toContainText('Staff · Villa Azul');
});

test('a staff member can be made an owner', async ({ openDevice, owner }) => {
  const member = await owner.addMember();
  const page = await openDevice(owner);
  await openMember(page, member.email);
  await page.getByRole('radio', { name: 'Owner' }).click();
  await getButton(page, 'Save').click();
  await expect(getRow(page, member.email)).toContainText('Owner');
});

test('an owner who becomes staff returns to Settings without Team', async ({ openDevice, owner }) => {
  await owner.addMember({ role: 'owner' });
  const page = await openDevice(owner);
  await openMember(page, owner.email);
  await page.getByRole('radio', { name: 'Staff' }).click();
  await getButton(page, 'Save').click();
  await expect(getRow(page, `${owner.email} · Staff`)).toBeVisible();
  await expect(getRow(page, 'Team')).toBeHidden();
});

test('the last owner cannot become staff', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await openMember(page, owner.email);
  await page.getByRole('radio', { name: 'Staff' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('An organisation needs an owner.');
});

test('a revoked member loses the organisation', async ({ openDevice, owner }) => {
  const member = await owner.addMember();
  const page = await openDevice(owner);
  await openMember(page, member.email);
  await getButton(page, 'Revoke access').click();
  await confirmDialog(page, 'Revoke');
  await expect(page.getByText("It's just you so far")).toBeVisible();
  expect((await member.request('GET', '/me')).memberships).toEqual([]);
});
