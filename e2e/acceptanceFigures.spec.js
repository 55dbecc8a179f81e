const { createEmail } = require('./support/account');
const {
  addFirstNight,
  addNextMonthStay,
  expectOccupancy,
  expectTonightRevenue,
  getDayRows,
  getMetric,
  getNextMonthRow,
  getTonightCard,
  openNextMonth,
  selectSegment,
} = require('./support/analytics');
const { openTab, selectScope, signInThroughPopup } = require('./support/app');
const { getFeedRow } = require('./support/bookingForm');
const { expect, getSegment, test } = require('./support/frontDesk');
const { onboardOwner } = require('./support/settings');
const { getDaytimeTimezone } = require('./support/timezones');

test('a fresh account onboards to a Dashboard with no revenue and 0% occupancy', async ({ openDevice }) => {
  const page = await openDevice(null, { timezoneId: getDaytimeTimezone() });
  await signInThroughPopup(page, createEmail());
  await onboardOwner(page);
  await expectTonightRevenue(page, '€0');
  await expectOccupancy(page, '0%');
});

test('900 over three nights in one of two units is 300 tonight at 50%', async ({
  addStay,
  openDevice,
  owner,
}) => {
  await addStay({ from: 0, to: 3, room_revenue: '900' });
  const page = await openDevice(owner);
  await expectTonightRevenue(page, '€300');
  await expectOccupancy(page, '50%');
});

test('blocking the other unit for maintenance raises occupancy to 100%', async ({
  addStay,
  openDevice,
  owner,
  property,
}) => {
  await addStay();
  const page = await openDevice(owner);
  await expect(getTonightCard(page)).toContainText('Live · 1 of 2 units sold');
  await owner.addBlocks(property, { unit_ids: [property.units[1].id], reason: 'maintenance' });
  await expectOccupancy(page, '100%');
});

test('a pending booking is under Pending, and enters gross booking value once confirmed', async ({
  addStay,
  openDevice,
  owner,
}) => {
  const booking = await addStay({ status: 'pending' });
  const page = await openDevice(owner);
  await openTab(page, 'Bookings');
  await getSegment(page, 'Pending').click();
  await expect(getFeedRow(page, 'Amelia Hart')).toBeVisible();
  await openTab(page, 'Dashboard');
  await expect(getMetric(page, 'Gross booking value')).toContainText('€0');
  await owner.transitionBooking(booking, 'confirmed');
  await expect(getMetric(page, 'Gross booking value')).toContainText('€900');
});

test("only the three booked days have bars, and the month's row is their sum", async ({
  openDevice,
  owner,
  property,
}) => {
  for (const [firstDay, amount] of [
    [3, '100'],
    [10, '250.50'],
    [21, '80'],
  ]) {
    await addNextMonthStay(owner, property.units[0], { firstDay, nightCount: 1, room_revenue: amount });
  }
  const page = await openDevice(owner);
  await openNextMonth(page);
  await expect(getDayRows(page)).toHaveText([/ 3 .*€100/, / 10 .*€250\.50/, / 21 .*€80/]);
  await expect(page.getByTestId('chart-bar')).toHaveCount(3);
  await selectSegment(page, 'Monthly');
  await expect(getNextMonthRow(page, owner)).toContainText('€430.50');
});

test('nights sold in all properties is the sum of each property', async ({ openDevice, owner }) => {
  const [garden, terrace] = (await owner.addProperty()).units;
  const [villa] = (await owner.addProperty({ name: 'Villa Azul' })).units;
  for (const unit of [garden, terrace, villa]) await addFirstNight(owner, unit);
  const page = await openDevice(owner);
  await expect(getMetric(page, 'Nights sold')).toHaveText('Nights sold3');
  await selectScope(page, 'Casa do Farol');
  await expect(getMetric(page, 'Nights sold')).toHaveText('Nights sold2');
  await selectScope(page, 'Villa Azul');
  await expect(getMetric(page, 'Nights sold')).toHaveText('Nights sold1');
});
