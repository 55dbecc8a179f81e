const { Account } = require('./support/account');
const { getButton } = require('./support/app');
const { expect, test } = require('./support/fixtures');
const { getRow, getTextField, openSetting } = require('./support/settings');

async function submitDeletion(page, confirmation) {
  await getTextField(page, 'Type your email address to confirm').fill(confirmation);
  await getButton(page, 'Delete my account').click();
}

test('the only member is warned that the organisation is deleted too', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await openSetting(page, 'Delete account');
  await expect(page.getByText('Costa Stays has no other members. It will be deleted too')).toBeVisible();
});

test('typing the email address deletes the account and its organisation', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await openSetting(page, 'Delete account');
  await submitDeletion(page, owner.email);
  await expect(getButton(page, 'Sign in with email')).toBeVisible();
  expect((await Account.signIn(owner.email)).organisation).toBeUndefined();
});

test('another address does not confirm the deletion', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await openSetting(page, 'Delete account');
  await submitDeletion(page, 'someone@example.com');
  await expect(page.getByText('Type your email address to confirm.')).toBeVisible();
});

test('the last owner of a team is sent to appoint another', async ({ openDevice, owner }) => {
  const member = await owner.addMember();
  const page = await openDevice(owner);
  await openSetting(page, 'Delete account');
  await getRow(page, 'Open Team').click();
  await expect(getRow(page, member.email)).toBeVisible();
});

test('a user without an organisation deletes the account from onboarding', async ({ openDevice }) => {
  const account = await Account.signIn();
  const page = await openDevice(account);
  await getButton(page, 'Delete account').click();
  await submitDeletion(page, account.email);
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
});
