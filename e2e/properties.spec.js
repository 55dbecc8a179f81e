const { getButton } = require('./support/app');
const { expect, test } = require('./support/fixtures');
const {
  confirmDialog,
  failNextResponse,
  getRow,
  getTextField,
  openProperty,
  openSetting,
  submitNumberedProperty,
} = require('./support/settings');

const listProperties = async (owner) => (await owner.request('GET', '/properties')).items;

async function openNewProperty(page) {
  await openSetting(page, 'Properties');
  await getButton(page, 'Add property').click();
}

async function openPropertyEditor(page) {
  await openProperty(page);
  await getButton(page, 'Edit property').click();
}

async function submitNamedProperty(page, [firstUnitName, secondUnitName]) {
  await getTextField(page, 'Property name').fill('Casa do Farol');
  await page.getByRole('radio', { name: 'Named rooms' }).click();
  await getTextField(page, 'Unit 1').fill(firstUnitName);
  await getButton(page, 'Add another unit').click();
  await getTextField(page, 'Unit 2').fill(secondUnitName);
  await getButton(page, 'Save property').click();
}

test('a whole villa needs only its name', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await openNewProperty(page);
  await getTextField(page, 'Property name').fill('Villa Azul');
  await getButton(page, 'Save property').click();
  await expect(getRow(page, 'Villa Azul')).toContainText('1 unit');
});

test('Room 1 to Room 14 are added in one step', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await openNewProperty(page);
  await submitNumberedProperty(page, { name: 'Casa do Farol', lastNumber: 14 });
  await expect(getRow(page, 'Casa do Farol')).toContainText('14 units');
});

test('named rooms are saved with the property', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await openNewProperty(page);
  await submitNamedProperty(page, ['Garden', 'Terrace']);
  await expect(page.getByText('Casa do Farol added')).toBeVisible();
  expect(await listProperties(owner)).toMatchObject([{ units: [{ name: 'Garden' }, { name: 'Terrace' }] }]);
});

test('a repeated unit name is refused beside its field', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await openNewProperty(page);
  await submitNamedProperty(page, ['Garden', 'garden']);
  await expect(page.getByRole('alert')).toHaveText('Another unit has this name.');
});

test('more than 500 units are refused', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await openNewProperty(page);
  await submitNumberedProperty(page, { name: 'Casa do Farol', lastNumber: 501 });
  await expect(page.getByRole('alert')).toHaveText('A property can have up to 500 units.');
});

test('an error in another layout does not prevent saving a whole villa', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await openNewProperty(page);
  await submitNamedProperty(page, ['Garden', '']);
  await page.getByRole('radio', { name: 'Whole villa' }).click();
  await getButton(page, 'Save property').click();
  await expect(getRow(page, 'Casa do Farol')).toContainText('1 unit');
});

test('a retry after a failed response saves one property', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await failNextResponse(page, '/properties');
  await openNewProperty(page);
  await submitNumberedProperty(page, { name: 'Casa do Farol', lastNumber: 2 });
  await expect(page.getByText('Something went wrong on our side.')).toBeVisible();

  await getButton(page, 'Save property').click();

  await expect(page.getByText('Casa do Farol added')).toBeVisible();
  expect(await listProperties(owner)).toHaveLength(1);
});

test('saving is disabled with a reason while offline', async ({ openDevice, owner }) => {
  const page = await openDevice(owner);
  await openNewProperty(page);
  await page.context().setOffline(true);
  await expect(getButton(page, 'Save property')).toBeDisabled();
  await expect(page.getByText('Reconnect to make changes.').filter({ visible: true })).toBeVisible();
});

test("an edit keeps another owner's change to a different field", async ({ openDevice, owner }) => {
  const { id } = await owner.addProperty();
  const page = await openDevice(owner);
  await openPropertyEditor(page);
  await getTextField(page, 'Property name').fill('Casa Nova');
  await owner.request('PATCH', `/properties/${id}`, { locality: 'Sagres' });
  await expect(getTextField(page, 'Area (optional)')).toHaveValue('Sagres');

  await getButton(page, 'Save').click();

  await expect(page.getByText('Property saved')).toBeVisible();
  expect(await listProperties(owner)).toMatchObject([{ name: 'Casa Nova', locality: 'Sagres' }]);
});

test('a property without bookings can be deleted', async ({ openDevice, owner }) => {
  await owner.addProperty();
  await owner.addProperty({ name: 'Villa Azul' });
  const page = await openDevice(owner);
  await openPropertyEditor(page);
  await getButton(page, 'Delete property').click();
  await confirmDialog(page, 'Delete');
  await expect(getRow(page, 'Villa Azul')).toBeVisible();
  await expect(getRow(page, 'Casa do Farol')).toBeHidden();
});

test('a property with past bookings is archived instead of deleted', async ({ openDevice, owner }) => {
  const { units } = await owner.addProperty();
  await owner.addBooking(units[0], { check_in: owner.getDate(-5), check_out: owner.getDate(-2) });
  const page = await openDevice(owner);
  await openPropertyEditor(page);
  await expect(getButton(page, 'Delete property')).toBeHidden();
  await getButton(page, 'Archive property').click();
  await confirmDialog(page, 'Archive');
  await expect(getButton(page, 'Restore property')).toBeVisible();
});

test('a refused archive names the upcoming stay', async ({ openDevice, owner }) => {
  const { units } = await owner.addProperty();
  await owner.addBooking(units[0]);
  const page = await openDevice(owner);
  await openPropertyEditor(page);
  await getButton(page, 'Archive property').click();
  await confirmDialog(page, 'Archive');
  await expect(page.getByRole('alert')).toContainText('Amelia Hart is booked in Garden');
});

test('an archived property can be restored', async ({ openDevice, owner }) => {
  const { id } = await owner.addProperty();
  await owner.request('PATCH', `/properties/${id}`, { active: false });
  const page = await openDevice(owner);
  await openProperty(page);
  await getButton(page, 'Restore property').click();
  await expect(page.getByText('Casa do Farol restored')).toBeVisible();
  expect(await listProperties(owner)).toMatchObject([{ active: true }]);
});
