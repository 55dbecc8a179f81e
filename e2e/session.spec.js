const { getScopeSwitcher, signInThroughPopup } = require('./support/app');
const { expect, test } = require('./support/fixtures');

async function createTwoOrganisations(owner) {
  await owner.addProperty({ name: 'Casa do Farol' });
  await owner.addOrganisation({ name: 'Ubud Hideaways', currency: 'IDR', timezone: 'Asia/Makassar' });
  await owner.addProperty({ name: 'Villa Sawah' });
}

test("signing in with an emailed code opens the user's only organisation", async ({ openDevice, owner }) => {
  await owner.addProperty({ name: 'Casa do Farol' });
  const page = await openDevice();
  await signInThroughPopup(page, owner.email);
  await expect(getScopeSwitcher(page)).toContainText('Casa do Farol');
});

test('closing the sign-in page leaves the button ready for another attempt', async ({ openDevice }) => {
  const page = await openDevice();
  const button = page.getByRole('button', { name: 'Sign in with email' });
  const [popup] = await Promise.all([page.waitForEvent('popup'), button.click()]);
  await popup.close();
  await expect(button).toBeEnabled();
});

test('a member of several organisations chooses one', async ({ openDevice, owner }) => {
  await createTwoOrganisations(owner);
  const page = await openDevice(owner);
  await page.getByRole('button', { name: 'Ubud Hideaways' }).click();
  await expect(getScopeSwitcher(page)).toContainText('Villa Sawah');
});

test('a refused access token is refreshed silently', async ({ openDevice, owner }) => {
  await owner.addProperty({ name: 'Casa do Farol' });
  const page = await openDevice({ tokens: { ...owner.tokens, access_token: 'expired' } });
  await expect(getScopeSwitcher(page)).toContainText('Casa do Farol');
});

test('a refused refresh token returns to sign-in', async ({ openDevice, owner }) => {
  await owner.request('POST', '/auth/logout', { refresh_token: owner.tokens.refresh_token });
  const page = await openDevice({ tokens: { ...owner.tokens, access_token: 'expired' } });
  await expect(page.getByText('Your session has ended.')).toBeVisible();
});

test('revoking a member closes the organisation in their open app', async ({ openDevice, owner }) => {
  const staff = await owner.addMember({ properties: [await owner.addProperty()] });
  const page = await openDevice(staff);
  await expect(getScopeSwitcher(page)).toBeVisible();
  await owner.request('DELETE', `/members/${staff.memberId}`);
  await expect(page.getByText('You no longer have access to Costa Stays.')).toBeVisible();
  await expect(getScopeSwitcher(page)).toBeHidden();
});
