const { disconnectServer, getButton, getOfflineBanner, openTab } = require('./support/app');
const { chooseDates, expect, listBookings, pressSave, test } = require('./support/bookingForm');
const { getCard, getVisibleText, openBooking, openFrontDesk } = require('./support/frontDesk');
const { getRow } = require('./support/settings');

test('a stay that overlaps a booked night is refused, naming the booking', async ({
  addStay,
  openFilledForm,
  owner,
}) => {
  await addStay({ from: 10, to: 13, guest_name: 'Marta Ruiz' });
  const page = await openFilledForm();
  await chooseDates(page, owner, 12, 14);
  await pressSave(page);
  await expect(page.getByText('Garden is booked by Marta Ruiz')).toBeVisible();
  expect(await listBookings(owner)).toHaveLength(1);
});

test('Check in moves the guest to In-house on a second device', async ({ addStay, openDesk }) => {
  await addStay();
  const [page, secondPage] = [await openDesk(), await openDesk('In-house')];
  await getButton(getCard(page), 'Check in').click();
  await expect(getCard(secondPage)).toContainText('In-house');
});

test("Check in is disabled, with the reason, for tomorrow's booking", async ({ addStay, openDesk }) => {
  await addStay({ from: 1 });
  const page = await openDesk();
  await getButton(page, 'Tomorrow (1)').click();
  await openBooking(page);
  await expect(getButton(page, 'Check in')).toBeDisabled();
  await expect(getVisibleText(page, /^Check-in opens on /)).toBeVisible();
});

test("Call dials the guest's number", async ({ addStay, openDesk }) => {
  await addStay();
  const page = await openDesk();
  const dialledNumbers = [];
  await page.exposeFunction('dialPhoneNumber', (number) => dialledNumbers.push(number));
  await getButton(getCard(page), 'Call').click();
  await expect.poll(() => dialledNumbers).toEqual(['+447400123456']);
});

test("staff see neither another property's bookings nor Team", async ({
  addStay,
  openDevice,
  owner,
  property,
}) => {
  await addStay();
  const otherProperty = await owner.addProperty({ name: 'Villa Azul' });
  await owner.addBooking(otherProperty.units[0], { guest_name: 'Kenji Sato' });
  const page = await openFrontDesk(await openDevice(await owner.addMember({ properties: [property] })));
  await expect(page.getByRole('listitem')).toHaveText([/Amelia Hart/]);
  await openTab(page, 'Bookings');
  await expect(page.getByTestId('booking-feed')).toContainText('Amelia Hart');
  await expect(page.getByTestId('booking-feed')).not.toContainText('Kenji Sato');
  await openTab(page, 'Settings');
  await expect(getRow(page, 'Export bookings')).toBeVisible();
  await expect(getRow(page, 'Team')).toBeHidden();
});

test('offline, the cached list shows with Check in disabled and explained', async ({ addStay, openDesk }) => {
  await addStay();
  const page = await openDesk();
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('tomorrow_arrivals')),
  );
  await disconnectServer(page);
  await page.reload();
  await openFrontDesk(page);
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getButton(getCard(page), 'Check in')).toBeDisabled();
  await expect(getCard(page)).toContainText(/offline/i);
});
