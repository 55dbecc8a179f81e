const { API_URL } = require('../support/addresses');
const { openTab } = require('../support/app');
const {
  chooseDates,
  chooseOption,
  fillGuest,
  getFeedRow,
  getInput,
  getPicker,
  openEditForm,
  openNewBookingForm,
  pressSave,
} = require('../support/bookingForm');
const { captureScreen, expect, test } = require('../support/screenshots');

const LONG_NAME =
  'Maria da Conceição Albuquerque de Vasconcelos e Sousa Figueiredo Montenegro Pimentel Castelo Branco';

test('new booking', async ({ openDevice, demoOwner }) => {
  const page = await openNewBookingForm(await openDevice(demoOwner));
  await captureScreen(page, 'booking-form-new');
  await getPicker(page, 'Check-in').click();
  await captureScreen(page, 'booking-form-dates');
  await page.getByRole('button', { name: 'Use these dates' }).click();
  await getPicker(page, 'Unit').click();
  await captureScreen(page, 'booking-form-units');
  await page.getByRole('dialog').getByRole('radio').first().click();
  await getInput(page, 'Guest name').fill('ma');
  await expect(page.getByText('Returning guests')).toBeVisible();
  await captureScreen(page, 'booking-form-suggestions');
  await pressSave(page);
  await captureScreen(page, 'booking-form-errors');
  await fillGuest(page);
  await page.getByRole('radio', { name: 'Pending' }).click();
  await getInput(page, 'Notes').fill('Arriving about 18:00.');
  await page.context().setOffline(true);
  await captureScreen(page, 'booking-form-offline');
});

test('booking conflict', async ({ openDevice, owner }) => {
  const { units } = await owner.addProperty({ maxGuests: 2 });
  await owner.addBooking(units[1], { guest_name: 'Marta Ruiz' });
  const page = await openNewBookingForm(await openDevice(owner));
  await chooseOption(page, 'Unit', 'Terrace');
  await fillGuest(page);
  await pressSave(page);
  await expect(page.getByText('is booked by')).toBeVisible();
  await captureScreen(page, 'booking-form-conflict');
  await getPicker(page, 'Check-out').click();
  await expect(page.getByRole('dialog').getByText('Taken').first()).toBeVisible();
  await captureScreen(page, 'booking-form-taken-nights');
});

test('a longer stay and its new total', async ({ openDevice, owner }) => {
  await owner.request('PATCH', `/orgs/${owner.organisation.id}`, { currency: 'JPY' });
  await owner.addBooking((await owner.addProperty()).units[0], { room_revenue: '100000' });
  const page = await openEditForm(await openDevice(owner));
  await chooseDates(page, owner, 0, 5);
  await captureScreen(page, 'booking-form-new-total');
});

test('long values and a concurrent edit', async ({ openDevice, owner }) => {
  await owner.addOrganisation({ currency: 'IDR', timezone: 'Asia/Makassar' });
  await owner.request('PATCH', '/me', { name: 'Inês Costa' });
  const member = await owner.addMember({ role: 'owner' });
  const { units } = await owner.addProperty({
    name: 'Ubud Riverside Hideaway and Spa',
    unitNames: ['Two-bedroom pool villa with garden'],
  });
  const booking = await owner.addBooking(units[0], { guest_name: LONG_NAME, room_revenue: '12750000000' });
  const page = await openEditForm(await openDevice(member), 'Maria');
  await getInput(page, 'Total room revenue').focus();
  await captureScreen(page, 'booking-form-long-values');
  await getInput(page, 'Notes').fill('Vegetarian');
  await owner.request('PATCH', `/bookings/${booking.id}`, {
    version: 1,
    check_out: owner.getDate(4),
    notes: 'Late flight',
  });
  await pressSave(page);
  await expect(page.getByText('while you had it open')).toBeVisible();
  await captureScreen(page, 'booking-form-concurrent-edit');
  await page.reload();
  await openTab(page, 'Bookings');
  await expect(getFeedRow(page, 'Maria')).toBeVisible();
  await captureScreen(page, 'bookings-long-values');
});

test('walk-in after midnight', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const beforeLoad = (page) => page.clock.setSystemTime(owner.getInstant('01:00'));
  const page = await openNewBookingForm(await openDevice(owner, { beforeLoad }));
  await expect(page.getByRole('button', { name: 'Use last night' })).toBeVisible();
  await captureScreen(page, 'booking-form-last-night');
});

test('booking form while loading', async ({ openDevice, owner }) => {
  const beforeLoad = (page) => page.route(`${API_URL}/properties`, () => {});
  const page = await openDevice(owner, { beforeLoad });
  await openTab(page, 'Bookings');
  await page.getByRole('button', { name: 'New booking' }).click();
  await captureScreen(page, 'booking-form-loading');
});

test('notes of a cancelled booking', async ({ openDevice, owner }) => {
  const { units } = await owner.addProperty();
  await owner.transitionBooking(await owner.addBooking(units[0]), 'cancelled');
  await captureScreen(await openEditForm(await openDevice(owner)), 'booking-form-cancelled');
});

test('bookings feed', async ({ openDevice, demoOwner }) => {
  const page = await openDevice(demoOwner);
  await openTab(page, 'Bookings');
  await expect(getFeedRow(page, 'night').first()).toBeVisible();
  await captureScreen(page, 'bookings');
  await page.getByRole('searchbox').fill('mar');
  await expect(getFeedRow(page, 'night').first()).toContainText(/mar/i);
  await captureScreen(page, 'bookings-search');
  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText('No matching bookings')).toBeVisible();
  await captureScreen(page, 'bookings-no-matches');
  await page.getByRole('searchbox').clear();
  await expect(getFeedRow(page, 'night').first()).toBeVisible();
  await page.context().setOffline(true);
  await page.getByTestId('booking-feed').evaluate((list) => (list.scrollTop = 330));
  await captureScreen(page, 'bookings-offline');
});

test('bookings feed without content', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openDevice(owner);
  await openTab(page, 'Bookings');
  await expect(page.getByRole('heading', { name: 'No bookings yet' })).toBeVisible();
  await captureScreen(page, 'bookings-empty');
  await page.route(`${API_URL}/bookings?*`, () => {});
  await page.getByRole('tab', { name: 'Pending' }).click();
  await captureScreen(page, 'bookings-loading');
  await page.route(`${API_URL}/bookings?*`, (route) => route.fulfill({ status: 500, json: {} }));
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'bookings-error');
});
