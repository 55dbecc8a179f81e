const { getButton } = require('../support/app');
const { LONG_NAME, captureScreen, expect, test } = require('../support/screenshots');
const {
  confirmDialog,
  getRow,
  getTextField,
  openProperty,
  openSetting,
  openUnit,
} = require('../support/settings');

test('new property', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await openSetting(page, 'Properties');
  await captureScreen(page, 'properties-empty');
  await getButton(page, 'Add property').click();
  await captureScreen(page, 'property-new');
  await getTextField(page, 'Property name').fill('Casa do Farol');
  await page.getByRole('radio', { name: 'Numbered rooms' }).click();
  await getTextField(page, 'Last number').fill('14');
  await captureScreen(page, 'property-new-numbered');
  await page.getByRole('radio', { name: 'Named rooms' }).click();
  await getTextField(page, 'Unit 1').fill('Garden Suite');
  await getButton(page, 'Add another unit').click();
  await getTextField(page, 'Unit 2').fill('Garden Suite');
  await getButton(page, 'Save property').click();
  await captureScreen(page, 'property-new-named');
});

test('properties', async ({ openDevice, demoOwner }) => {
  const page = await openDevice(demoOwner);
  await openSetting(page, 'Properties');
  await captureScreen(page, 'properties');
  await getRow(page, 'Casa do Farol').click();
  await captureScreen(page, 'property');
  await getButton(page, 'Add units').click();
  await captureScreen(page, 'units-new');
  await getButton(page, 'Back').click();
  await getButton(page, 'Edit property').click();
  await getButton(page, 'Archive property').click();
  await confirmDialog(page, 'Archive');
  await expect(getButton(page, 'View')).toBeVisible();
  await captureScreen(page, 'property-archive-refused');
});

test('archived property with long names', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const { id, units } = await owner.addProperty({ name: LONG_NAME, unitNames: [LONG_NAME, 'Garden'] });
  await owner.request('PATCH', `/units/${units[0].id}`, { active: false });
  await owner.request('PATCH', `/properties/${id}`, { active: false });
  const page = await openDevice(owner);
  await openProperty(page, LONG_NAME);
  await captureScreen(page, 'property-archived');
  await getButton(page, 'Back').click();
  await page.context().setOffline(true);
  await captureScreen(page, 'properties-offline');
});

test('unit', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openDevice(owner);
  await openUnit(page);
  await captureScreen(page, 'unit');
  await getButton(page, 'Create link').click();
  await expect(getButton(page, 'Copy link')).toBeVisible();
  await getButton(page, 'Delete unit').scrollIntoViewIfNeeded();
  await captureScreen(page, 'unit-calendar-link');
});
