const { getButton } = require('./support/app');
const {
  chooseMenuAction,
  expect,
  getCard,
  getField,
  getHistoryEntries,
  getSegment,
  getVisibleText,
  openBooking,
  openFrontDesk,
  test,
} = require('./support/frontDesk');

test('the details show every field and the nightly rate', async ({ addStay, openDesk }) => {
  await addStay({ guest_email: 'amelia@example.com', channel: 'operator', notes: 'Anniversary stay' });
  const page = await openBooking(await openDesk());
  await expect(getField(page, 'Room revenue')).toContainText('€900.00');
  await expect(getField(page, 'Nightly rate')).toContainText('€300.00');
  await expect(getField(page, 'Channel')).toContainText('Operator');
  await expect(getField(page, 'Guests')).toContainText('2 adults');
  await expect(getField(page, 'Phone')).toContainText('+44 7400 123456');
  await expect(getField(page, 'Email')).toContainText('amelia@example.com');
  await expect(getField(page, 'Notes')).toContainText('Anniversary stay');
});

test('an edit made elsewhere enters the history with its values, time and member', async ({
  owner,
  addStay,
  openDesk,
}) => {
  await owner.request('PATCH', '/me', { name: 'Inês Costa' });
  const { id, version } = await addStay();
  const page = await openBooking(await openDesk());
  const { events } = await owner.request('PATCH', `/bookings/${id}`, { version, room_revenue: '750' });
  const time = new Date(events.at(-1).at).toLocaleTimeString('en-GB', {
    timeZone: owner.organisation.timezone,
    timeStyle: 'short',
  });
  await expect(getHistoryEntries(page).first()).toContainText(
    `${time} · Inês CostaRoom revenue: €900.00 → €750.00`,
  );
});

test('Cancel asks first, then removes the arrival on a second device', async ({ addStay, openDesk }) => {
  await addStay();
  const [page, secondPage] = [await openBooking(await openDesk()), await openDesk()];
  await chooseMenuAction(page, 'Cancel booking');
  await getButton(page.getByRole('dialog', { name: 'Cancel this booking?' }), 'Cancel booking').click();
  await expect(getSegment(secondPage, 'Arrivals')).toHaveText('Arrivals 0');
});

test('Undo on a cancelled booking restores it on a second device', async ({ owner, addStay, openDesk }) => {
  const booking = await addStay();
  const page = await openBooking(await openDesk());
  await owner.transitionBooking(booking, 'cancelled');
  const secondPage = await openDesk();
  await getButton(page, 'Undo').click();
  await expect(getCard(secondPage)).toContainText('Confirmed');
});

test('undoing a check-out names the guest who took the nights', async ({ owner, addStay, openDesk }) => {
  const booking = await addStay({ from: -2, isInHouse: true });
  const page = await openBooking(await openDesk('In-house'));
  await owner.transitionBooking(booking, 'completed');
  await expect(getVisibleText(page, 'Checked out by mistake?')).toBeVisible();
  await addStay({ guest_name: 'Kenji Sato' });
  await chooseMenuAction(page, 'Undo check-out');
  await expect(page.getByRole('status')).toContainText('Garden is booked by Kenji Sato');
});

test('deleting a pending booking tells a second device that has it open', async ({ addStay, openDesk }) => {
  await addStay({ status: 'pending' });
  const [page, secondPage] = [await openBooking(await openDesk()), await openBooking(await openDesk())];
  await chooseMenuAction(page, 'Delete booking');
  await getButton(page.getByRole('dialog', { name: 'Delete this booking?' }), 'Delete booking').click();
  await expect(getSegment(page, 'Arrivals')).toHaveText('Arrivals 0');
  await expect(secondPage.getByRole('heading', { name: 'This booking was deleted' })).toBeVisible();
  await expect(getButton(secondPage, 'Confirm')).toBeHidden();
});

test('an open booking is hidden once its property is unassigned', async ({
  owner,
  property,
  addStay,
  openDevice,
}) => {
  await addStay();
  const otherProperty = await owner.addProperty({ name: 'Villa Azul' });
  const staff = await owner.addMember({ properties: [property] });
  const page = await openBooking(await openFrontDesk(await openDevice(staff)));
  await owner.request('PATCH', `/members/${staff.memberId}`, { property_ids: [otherProperty.id] });
  await expect(page.getByRole('heading', { name: "You can't open this booking" })).toBeVisible();
  await expect(getVisibleText(page, 'Amelia Hart')).toBeHidden();
});

test('staff are told why they cannot edit a completed booking', async ({
  owner,
  property,
  addStay,
  openDevice,
}) => {
  const booking = await addStay({ from: -2, to: 0, isInHouse: true });
  const staff = await owner.addMember({ properties: [property] });
  const page = await openBooking(await openFrontDesk(await openDevice(staff), 'Departures'));
  await owner.transitionBooking(booking, 'completed');
  await getButton(page, 'More actions').click();
  await expect(
    page.getByRole('button', { name: /Only an owner can edit a completed booking/ }),
  ).toBeDisabled();
});

test('Edit opens the form with the booking', async ({ addStay, openDesk }) => {
  await addStay();
  const page = await openBooking(await openDesk());
  await getButton(page, 'Edit').click();
  await expect(page.getByRole('textbox', { name: 'Guest name' })).toHaveValue('Amelia Hart');
});

test('Book another unit opens a form with the same guest', async ({ addStay, openDesk }) => {
  await addStay();
  const page = await openBooking(await openDesk());
  await chooseMenuAction(page, 'Book another unit');
  await expect(page.getByRole('textbox', { name: 'Guest name' })).toHaveValue('Amelia Hart');
});

test('offline, a booking opens with the details that its card had', async ({ addStay, openDesk }) => {
  await addStay();
  const page = await openDesk();
  await page.context().setOffline(true);
  await openBooking(page);
  await expect(getField(page, 'Room revenue')).toContainText('€900.00');
  await expect(getField(page, 'History')).toContainText("when you're back online");
});

test('offline, every write on a booking is disabled', async ({ addStay, openDesk }) => {
  await addStay();
  const page = await openBooking(await openDesk());
  await page.context().setOffline(true);
  await expect(getButton(page, 'Check in')).toBeDisabled();
  await expect(getButton(page, 'Edit')).toBeDisabled();
  await getButton(page, 'More actions').click();
  await expect(page.getByRole('button', { name: /^Cancel booking.*offline/i })).toBeDisabled();
});
