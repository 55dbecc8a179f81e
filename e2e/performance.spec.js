const {
  addFirstNight,
  getMetric,
  getMonthDate,
  openPerformance,
  selectSegment,
} = require('./support/analytics');
const { expect, test } = require('./support/fixtures');

async function openReport(openDevice, account) {
  const page = await openDevice(account);
  await openPerformance(page);
  await expect(getMetric(page, 'Next 30 days')).toBeVisible();
  return page;
}

test('Performance opens on the period chosen on the Dashboard', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openDevice(owner);
  await selectSegment(page, 'This year');
  await openPerformance(page);
  await expect(getMetric(page, 'Next 30 days')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'This year', selected: true })).toBeVisible();
});

test('properties are ranked by revenue, with their rates', async ({ openDevice, owner }) => {
  await addFirstNight(owner, (await owner.addProperty()).units[0], { room_revenue: '100.01' });
  await addFirstNight(owner, (await owner.addProperty({ name: 'Villa Azul' })).units[0]);
  const page = await openReport(openDevice, owner);
  await expect(page.getByRole('button', { name: /Occupancy.*ADR.*RevPAR/ })).toHaveText([
    /^Villa Azul€900.*ADR\s€900/,
    /^Casa do Farol€100\.01/,
  ]);
});

test('each channel shows its share of revenue', async ({ openDevice, owner }) => {
  const [garden, terrace] = (await owner.addProperty()).units;
  await addFirstNight(owner, garden, { channel: 'operator', room_revenue: '300' });
  await addFirstNight(owner, terrace, { channel: 'direct', room_revenue: '100' });
  const page = await openReport(openDevice, owner);
  await expect(getMetric(page, 'Operator')).toContainText('75% of revenue · 1 night');
});

test('average stay and lead time describe the arrivals of the period', async ({ openDevice, owner }) => {
  const [garden, terrace] = (await owner.addProperty()).units;
  await owner.addBooking(garden);
  await owner.addBooking(terrace, { check_out: owner.getDate(2) });
  const page = await openReport(openDevice, owner);
  await expect(page.getByRole('button', { name: 'Average stay 2.5 nights 2 bookings' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Lead time 0 days' })).toBeVisible();
});

test('one cancellation in two bookings is a rate of 50%', async ({ openDevice, owner }) => {
  const [garden, terrace] = (await owner.addProperty()).units;
  await owner.addBooking(garden);
  await owner.transitionBooking(await owner.addBooking(terrace), 'cancelled');
  const page = await openReport(openDevice, owner);
  await expect(page.getByRole('button', { name: 'Cancellation rate 50% 1 cancelled' })).toBeVisible();
});

test('a blocked night is listed by reason and lowers total occupancy', async ({ openDevice, owner }) => {
  const property = await owner.addProperty();
  await owner.addBooking(property.units[0]);
  await owner.addBlocks(property, { unit_ids: [property.units[1].id], reason: 'owner_stay' });
  const page = await openReport(openDevice, owner);
  await selectSegment(page, 'Last 30 days');
  await expect(getMetric(page, 'Occupancy')).toContainText('100%');
  await expect(page.getByRole('button', { name: 'Total occupancy 50%' })).toBeVisible();
  await expect(getMetric(page, 'Owner stay')).toContainText('1 night');
});

test('pace counts a stay only in the windows that reach it', async ({ openDevice, owner }) => {
  const [unit] = (await owner.addProperty()).units;
  await owner.addBooking(unit, { check_in: owner.getDate(40), check_out: owner.getDate(43) });
  const page = await openReport(openDevice, owner);
  await expect(getMetric(page, 'Next \\d+ days')).toContainText([
    /€0\s*0\snights/,
    /€900\s*3\snights/,
    /€900\s*3\snights/,
  ]);
});

test('pace compares with what was booked a year ago', async ({ openDevice, owner }) => {
  const [unit] = (await owner.addProperty()).units;
  // A stay entered after it began counts as booked on its check-in date.
  const [checkIn, checkOut] = [getMonthDate(owner, -13, 1), getMonthDate(owner, -8, 1)];
  await owner.addBooking(unit, { check_in: checkIn, check_out: checkOut });
  const page = await openReport(openDevice, owner);
  await expect(getMetric(page, 'Next 30 days')).toContainText(/Last year €[\d.]+ · 30\snights/);
});

test('the comparison shows both years and the change', async ({ openDevice, owner }) => {
  const [unit] = (await owner.addProperty()).units;
  await addFirstNight(owner, unit, { monthOffset: -12, room_revenue: '200' });
  await addFirstNight(owner, unit, { room_revenue: '250' });
  const page = await openReport(openDevice, owner);
  await expect(
    page.getByRole('button', { name: /^Room revenue €250 Last year €200.* Up 25%/ }),
  ).toBeVisible();
});

test('the comparison is hidden when there is no last year', async ({ openDevice, owner }) => {
  await owner.addBooking((await owner.addProperty()).units[0]);
  const page = await openReport(openDevice, owner);
  await expect(page.getByText(/last year/i)).toHaveCount(0);
});

test('tapping a metric explains it', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openReport(openDevice, owner);
  await getMetric(page, 'RevPAR').click();
  await expect(page.getByRole('dialog', { name: 'RevPAR' })).toContainText('Revenue per available room is');
});
