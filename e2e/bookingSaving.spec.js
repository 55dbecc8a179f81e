const { API_URL } = require('./support/addresses');
const { dropNextWriteResponse, getButton, signInThroughPopup } = require('./support/app');
const {
  expect,
  getInput,
  listBookings,
  openEditForm,
  pressSave,
  saveBooking,
  test,
} = require('./support/bookingForm');

/** Presses Save so that the server handles the request but the app gets no response. */
async function saveWithLostResponse(page) {
  await dropNextWriteResponse(page);
  await pressSave(page);
  await expect(page.getByText('Pergola is taking too long to answer.')).toBeVisible();
}

async function saveAfterOtherEdit(page, owner, booking, otherValues) {
  await owner.request('PATCH', `/bookings/${booking.id}`, { version: booking.version, ...otherValues });
  await pressSave(page);
  await expect(page.getByText('changed this booking while you had it open')).toBeInViewport();
}

test('a double tap saves once', async ({ owner, openFilledForm }) => {
  const page = await openFilledForm();
  await getButton(page, 'Save booking').dblclick();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  expect(await listBookings(owner)).toHaveLength(1);
});

test('a retry after a lost response saves once', async ({ owner, openFilledForm }) => {
  const page = await openFilledForm();
  await saveWithLostResponse(page);
  await saveBooking(page);
  expect(await listBookings(owner)).toMatchObject([{ version: 1 }]);
});

test('a retry with a changed field updates the booking that was saved', async ({ owner, openFilledForm }) => {
  const page = await openFilledForm();
  await saveWithLostResponse(page);
  await getInput(page, 'Total room revenue').fill('640');
  await saveBooking(page);
  expect(await listBookings(owner)).toMatchObject([{ room_revenue: '640.00' }]);
});

test('a retry as confirmed confirms the pending booking that was saved', async ({
  owner,
  openFilledForm,
}) => {
  const page = await openFilledForm();
  await page.getByRole('radio', { name: 'Pending' }).click();
  await saveWithLostResponse(page);
  await page.getByRole('radio', { name: 'Confirmed' }).click();
  await saveBooking(page);
  expect(await listBookings(owner)).toMatchObject([{ status: 'confirmed' }]);
});

test('a retried edit can revert a field that the lost attempt saved', async ({
  owner,
  addStay,
  openDevice,
}) => {
  await addStay();
  const page = await openEditForm(await openDevice(owner));
  await getInput(page, 'Notes').fill('Vegetarian');
  await saveWithLostResponse(page);
  await getInput(page, 'Notes').clear();
  await saveBooking(page);
  expect(await listBookings(owner)).toMatchObject([{ notes: '', version: 3 }]);
});

test('the second editor sees what changed and keeps what they typed', async ({
  owner,
  addStay,
  openDevice,
}) => {
  const booking = await addStay();
  const page = await openEditForm(await openDevice(await owner.addMember({ role: 'owner' })));
  await getInput(page, 'Notes').fill('Vegetarian');
  await saveAfterOtherEdit(page, owner, booking, { room_revenue: '950', notes: 'Late flight' });
  await expect(page.getByRole('alert').getByRole('listitem')).toHaveText([
    /Total room revenue.*€950.00/,
    /Notes · saving replaces this with yours.*Late flight/,
  ]);
  await expect(getInput(page, 'Notes')).toHaveValue('Vegetarian');
});

test("saving again keeps the first editor's other fields", async ({ owner, addStay, openDevice }) => {
  const booking = await addStay();
  const page = await openEditForm(await openDevice(owner));
  await getInput(page, 'Notes').fill('Vegetarian');
  await saveAfterOtherEdit(page, owner, booking, { room_revenue: '950', guest_phone: '+34612345678' });
  await saveBooking(page);
  expect(await listBookings(owner)).toMatchObject([
    { room_revenue: '950.00', guest_phone: '+34612345678', notes: 'Vegetarian' },
  ]);
});

test('a form that session expiry interrupted saves after signing in', async ({ owner, openFilledForm }) => {
  const page = await openFilledForm();
  await owner.request('POST', '/auth/logout', { refresh_token: owner.tokens.refresh_token });
  await page.route(`${API_URL}/bookings`, (route) => route.fulfill({ status: 401, json: {} }), { times: 1 });
  await pressSave(page);
  await signInThroughPopup(page, owner.email);
  await saveBooking(page);
  await expect(page.getByRole('heading', { name: 'Sofia Almeida' })).toBeVisible();
});
