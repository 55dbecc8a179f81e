const { disconnectServer, getScopeSwitcher, openTab, selectScope } = require('./support/app');
const { expect, test } = require('./support/fixtures');

function createProperties(owner, names) {
  return Promise.all(names.map((name) => owner.addProperty({ name })));
}

test('the chosen scope applies to every tab', async ({ openDevice, owner }) => {
  await createProperties(owner, ['Casa do Farol', 'Villa Azul']);
  const page = await openDevice(owner);
  await selectScope(page, 'Villa Azul');
  await openTab(page, 'Front desk');
  await expect(getScopeSwitcher(page)).toContainText('Villa Azul');
});

test('the chosen scope is restored by a cold start without a server', async ({ openDevice, owner }) => {
  await createProperties(owner, ['Casa do Farol', 'Villa Azul']);
  const page = await openDevice(owner);
  await selectScope(page, 'Villa Azul');
  await page.waitForFunction(() => localStorage.getItem('offlineCache')?.includes('Villa Azul'));
  await disconnectServer(page);
  await page.reload();
  await expect(getScopeSwitcher(page)).toContainText('Villa Azul');
  await expect(page.getByText(/^Offline/)).toBeVisible();
});

test('staff choose among their own properties only', async ({ openDevice, owner }) => {
  const [first, second] = await createProperties(owner, ['Casa do Farol', 'Villa Azul', 'Quinta']);
  const page = await openDevice(await owner.addMember({ properties: [first, second] }));
  await getScopeSwitcher(page).click();
  await expect(page.getByRole('radio')).toContainText(['All properties', 'Casa do Farol', 'Villa Azul']);
  await expect(page.getByRole('radio')).toHaveCount(3);
});

test('a first assignment reaches the open app of a staff member', async ({ openDevice, owner }) => {
  const property = await owner.addProperty();
  const staff = await owner.addMember();
  const page = await openDevice(staff);
  await expect(page.getByText('No properties assigned yet; ask your owner.')).toBeVisible();
  await owner.request('PATCH', `/members/${staff.memberId}`, { property_ids: [property.id] });
  await expect(getScopeSwitcher(page)).toContainText(property.name);
});
