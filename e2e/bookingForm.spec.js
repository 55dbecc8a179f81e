const { getButton } = require('./support/app');
const {
  chooseDates,
  chooseOption,
  expect,
  fillGuest,
  getInput,
  getPicker,
  listBookings,
  openEditForm,
  openNewBookingForm,
  pressSave,
  saveBooking,
  test,
} = require('./support/bookingForm');
const { chooseMenuAction, openBooking } = require('./support/frontDesk');

test('a new booking saves every field and opens its detail', async ({ owner, property, openFilledForm }) => {
  const page = await openFilledForm();
  await chooseDates(page, owner, 2, 4);
  await getButton(page, 'Increase Children').click();
  await getInput(page, 'Email').fill('sofia@example.com');
  await page.getByRole('radio', { name: 'Operator' }).click();
  await page.getByRole('radio', { name: 'Pending' }).click();
  await getInput(page, 'Notes').fill('Needs a cot');
  await saveBooking(page);

  await expect(page.getByRole('heading', { name: 'Sofia Almeida' })).toBeVisible();
  expect(await listBookings(owner)).toMatchObject([
    {
      unit_id: property.units[0].id,
      guest_phone: '+447400123456',
      guest_email: 'sofia@example.com',
      adults: 2,
      children: 1,
      check_in: owner.getDate(2),
      check_out: owner.getDate(4),
      room_revenue: '590.00',
      channel: 'operator',
      status: 'pending',
      notes: 'Needs a cot',
    },
  ]);
});

test('an empty form names each missing field', async ({ owner, property, openDevice }) => {
  const page = await openNewBookingForm(await openDevice(owner));
  await pressSave(page);
  await expect(page.getByRole('alert')).toHaveText([
    'Choose a unit.',
    "Enter the guest's name.",
    "Enter the guest's phone number.",
    'Enter the total for the stay, or 0.',
  ]);
});

test('an email that the server refuses is marked beside its field', async ({ openFilledForm }) => {
  const page = await openFilledForm();
  await getInput(page, 'Email').fill('sofia@');
  await pressSave(page);
  await expect(page.getByText('Enter a valid email address.')).toBeInViewport();
});

test('a national phone number is read with the chosen country', async ({ openFilledForm }) => {
  const page = await openFilledForm({ phone: '912 345 678' });
  await getPicker(page, 'Country code').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Portugal');
  await page.getByRole('radio', { name: 'Portugal' }).click();
  await expect(page.getByText('Portugal · +351 912 345 678')).toBeVisible();
});

test('the amount shows the nightly rate that it implies', async ({ owner, openFilledForm }) => {
  const page = await openFilledForm({ amount: '590' });
  await chooseDates(page, owner, 1, 3);
  await expect(page.getByText('€295 a night')).toBeVisible();
});

test('more guests than the unit sleeps are not saved', async ({ owner, openFilledForm }) => {
  const page = await openFilledForm();
  await getButton(page, 'Increase Children').click({ clickCount: 3 });
  await pressSave(page);
  await expect(page.getByText('Garden sleeps 4.')).toBeInViewport();
  expect(await listBookings(owner)).toEqual([]);
});

test("a returning guest's details are filled in from a suggestion", async ({
  owner,
  addStay,
  openDevice,
}) => {
  await addStay({
    from: -9,
    to: -7,
    guest_name: 'José Ruiz',
    guest_phone: '+34612345678',
    guest_email: 'jose@example.com',
  });
  const page = await openNewBookingForm(await openDevice(owner));
  await getInput(page, 'Guest name').fill('jose');
  await page.getByRole('button', { name: 'José Ruiz' }).click();
  await expect(getInput(page, 'Guest name')).toHaveValue('José Ruiz');
  await expect(page.getByText('Spain · +34 612 34 56 78')).toBeVisible();
  await expect(getInput(page, 'Email')).toHaveValue('jose@example.com');
});

test('"Book another unit" saves the same guest and dates', async ({ owner, addStay, openDesk }) => {
  const { guest_name, guest_phone, check_in, check_out } = await addStay();
  const page = await openBooking(await openDesk());
  await chooseMenuAction(page, 'Book another unit');
  await chooseOption(page, 'Unit', 'Terrace');
  await getInput(page, 'Total room revenue').fill('600');
  await saveBooking(page);
  const stay = { guest_name, guest_phone, check_in, check_out };
  expect(await listBookings(owner)).toMatchObject([stay, stay]);
});

test('a walk-in at 01:00 is booked for last night', async ({ owner, property, openDevice }) => {
  const beforeLoad = (page) => page.clock.setSystemTime(owner.getInstant('01:00'));
  const page = await openNewBookingForm(await openDevice(owner, { beforeLoad }));
  await getButton(page, 'Use last night').click();
  await chooseOption(page, 'Unit', 'Garden');
  await fillGuest(page);
  await saveBooking(page);
  expect(await listBookings(owner)).toMatchObject([
    { check_in: owner.getDate(-1), check_out: owner.getDate(0) },
  ]);
});

test('staff with one property can take a booking', async ({ owner, property, openDevice }) => {
  const page = await openNewBookingForm(await openDevice(await owner.addMember({ properties: [property] })));
  await chooseOption(page, 'Unit', /Garden.*Free/);
  await fillGuest(page);
  await saveBooking(page);
  expect(await listBookings(owner)).toHaveLength(1);
});

test('an edit returns to the detail, which shows it', async ({ owner, addStay, openDevice }) => {
  await addStay();
  const page = await openEditForm(await openDevice(owner));
  await getInput(page, 'Guest name').fill('Amelia Hart-Jones');
  await saveBooking(page);
  await expect(page.getByRole('heading', { name: 'Amelia Hart-Jones' })).toBeVisible();
});

test('a cancelled booking edits only its notes', async ({ owner, addStay, openDevice }) => {
  await owner.transitionBooking(await addStay(), 'cancelled');
  const page = await openEditForm(await openDevice(owner));
  await expect(page.getByRole('textbox')).toHaveCount(1);
  await getInput(page, 'Notes').fill('Refunded');
  await saveBooking(page);
  expect(await listBookings(owner)).toMatchObject([{ status: 'cancelled', notes: 'Refunded' }]);
});

test('closing an edited form asks first', async ({ openFilledForm }) => {
  const page = await openFilledForm();
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await expect(getInput(page, 'Guest name')).toHaveValue('Sofia Almeida');
});

test('closing an untouched form asks nothing', async ({ owner, property, openDevice }) => {
  const page = await openNewBookingForm(await openDevice(owner));
  await getButton(page, 'Close').click();
  await expect(page.getByRole('heading', { name: 'Bookings', exact: true })).toBeVisible();
});

test('Save is disabled offline', async ({ openFilledForm }) => {
  const page = await openFilledForm();
  await page.context().setOffline(true);
  await expect(getButton(page, 'Save booking')).toBeDisabled();
});
