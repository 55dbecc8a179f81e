const { getButton } = require('./support/app');
const {
  chooseDates,
  chooseOption,
  expect,
  getPicker,
  listBookings,
  openEditForm,
  openNewBookingForm,
  pressSave,
  saveBooking,
  test,
} = require('./support/bookingForm');

const VILLA = { name: 'Villa Azul', unitNames: ['Whole villa'] };

test('the unit list tells free units from taken ones', async ({ owner, addStay, openDevice }) => {
  await addStay();
  const page = await openNewBookingForm(await openDevice(owner));
  await getPicker(page, 'Unit').click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/Terrace.*Free/, /Garden.*Taken/]);
});

test("a unit is free from its guest's check-out day", async ({ owner, addStay, openFilledForm }) => {
  await addStay({ to: 2 });
  const page = await openFilledForm();
  await chooseDates(page, owner, 2, 4);
  await expect(page.getByText('Free on these dates', { exact: true })).toBeVisible();
});

test('the form warns when another device takes the chosen unit', async ({ addStay, openFilledForm }) => {
  const page = await openFilledForm();
  await addStay();
  await expect(page.getByText('Garden is taken on these dates.')).toBeVisible();
});

test("choosing another property's unit sets the property", async ({ owner, property, openDevice }) => {
  await owner.addProperty(VILLA);
  const page = await openNewBookingForm(await openDevice(owner));
  await chooseOption(page, 'Property', property.name);
  await chooseOption(page, 'Unit', 'Whole villa');
  await expect(getPicker(page, 'Property')).toContainText('Villa Azul');
});

test("a property's only unit is preselected", async ({ owner, property, openDevice }) => {
  await owner.addProperty(VILLA);
  const page = await openNewBookingForm(await openDevice(owner));
  await chooseOption(page, 'Property', 'Villa Azul');
  await expect(getPicker(page, 'Unit')).toContainText('Whole villa');
});

test("an edited booking's own nights count as free", async ({ owner, addStay, openDevice }) => {
  await addStay();
  const page = await openEditForm(await openDevice(owner));
  await chooseDates(page, owner, 1, 5);
  await expect(page.getByText('Free on these dates', { exact: true })).toBeVisible();
});

test('an overlap is refused beside the unit, with a link to the booking', async ({
  addStay,
  openFilledForm,
}) => {
  await addStay({ guest_name: 'Marta Ruiz' });
  const page = await openFilledForm();
  await page.getByRole('radio', { name: 'Pending' }).click();
  await pressSave(page);
  await expect(page.getByText('Garden is booked by Marta Ruiz')).toBeInViewport();
  await getButton(page, 'View').click();
  await expect(page.getByRole('heading', { name: 'Marta Ruiz' })).toBeVisible();
});

test('a refused booking saves in another unit', async ({ owner, property, openFilledForm }) => {
  await owner.addBlocks(property, { unit_ids: [property.units[0].id] });
  const page = await openFilledForm();
  await pressSave(page);
  await expect(page.getByText('Garden is blocked for maintenance')).toBeVisible();
  await chooseOption(page, 'Unit', 'Terrace');
  await expect(page.getByText('Garden is blocked for maintenance')).toBeHidden();
  await saveBooking(page);
  expect(await listBookings(owner)).toMatchObject([{ unit_name: 'Terrace' }]);
});

test('a conflicting block is removed without leaving the form', async ({
  owner,
  property,
  openFilledForm,
}) => {
  await owner.addBlocks(property);
  const page = await openFilledForm();
  await pressSave(page);
  await getButton(page, 'View').click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Remove block').click();
  await saveBooking(page);
  expect(await listBookings(owner)).toMatchObject([{ guest_name: 'Sofia Almeida' }]);
});

test('a guest who has stayed a night is offered no other property', async ({
  owner,
  addStay,
  openDevice,
}) => {
  await owner.addProperty(VILLA);
  await addStay({ from: -1, isInHouse: true });
  const page = await openEditForm(await openDevice(owner));
  await getPicker(page, 'Unit').click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/Garden/, /Terrace/]);
});
