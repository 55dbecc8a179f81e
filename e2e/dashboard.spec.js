const {
  addFirstNight,
  createOwnerWithUnits,
  expectOccupancy,
  expectTonightRevenue,
  failRequests,
  getMetric,
  getTonightCard,
  selectSegment,
  stallRequests,
} = require('./support/analytics');
const { disconnectServer } = require('./support/app');
const { expect, test } = require('./support/fixtures');
const { getTimezoneOnOtherDate } = require('./support/timezones');

test('the trend of a new organisation says that no nights are sold', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openDevice(owner);
  await expect(page.getByRole('img', { name: 'No nights sold in this period' })).toBeVisible();
});

test('a new organisation is led to its first booking', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openDevice(owner);
  await page.getByRole('button', { name: 'Add booking' }).click();
  await expect(page.getByLabel('Guest name')).toBeVisible();
});

test('occupancy is a dash when every unit is blocked', async ({ openDevice, owner }) => {
  await owner.addBlocks(await owner.addProperty());
  await expectOccupancy(await openDevice(owner), '—');
});

test('ADR and RevPAR leave out the nights after tonight', async ({ openDevice, owner }) => {
  await owner.addBooking((await owner.addProperty()).units[0]);
  const page = await openDevice(owner);
  await expect(getMetric(page, 'ADR')).toContainText('€300');
  await expect(getMetric(page, 'RevPAR')).toContainText('€150');
});

test('a period chip changes the totals and the printed dates', async ({ openDevice, owner }) => {
  await owner.addBooking((await owner.addProperty()).units[0]);
  const page = await openDevice(owner);
  await selectSegment(page, 'Last 30 days');
  await expect(getMetric(page, 'Nights sold')).toHaveText('Nights sold1');
  await selectSegment(page, 'This year');
  await expect(page.getByRole('heading', { name: '1 Jan – 31 Dec' })).toBeVisible();
});

test('nothing moves while another period loads', async ({ openDevice, owner }) => {
  await owner.addBooking((await owner.addProperty()).units[0]);
  const page = await openDevice(owner);
  const heading = page.getByRole('heading', { name: 'Front desk today' });
  await expect(page.getByRole('img', { name: /^Occupancy trend/ })).toBeVisible();
  const initialBox = await heading.boundingBox();
  await stallRequests(page, '/stats');
  await selectSegment(page, 'This year');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  expect((await heading.boundingBox()).y).toBeCloseTo(initialBox.y, 0);
});

test('a total shows its change on last year', async ({ openDevice, owner }) => {
  const [unit] = (await owner.addProperty()).units;
  await addFirstNight(owner, unit, { monthOffset: -12, room_revenue: '200' });
  await addFirstNight(owner, unit, { room_revenue: '150' });
  const page = await openDevice(owner);
  await expect(getMetric(page, 'Gross booking value').getByLabel(/^Down 25%/)).toBeVisible();
});

test('changes are hidden when there is no last year', async ({ openDevice, owner }) => {
  await owner.addBooking((await owner.addProperty()).units[0]);
  const page = await openDevice(owner);
  await expect(getMetric(page, 'Gross booking value')).toHaveText('Gross booking value€900');
  await expect(page.getByText('last year')).toBeHidden();
});

test('a front desk shortcut shows its count and opens its list', async ({ openDevice, owner }) => {
  const booking = await owner.addBooking((await owner.addProperty()).units[0]);
  await owner.transitionBooking(booking, 'in_house');
  const page = await openDevice(owner);
  await page.getByRole('button', { name: /1 In-house$/ }).click();
  await expect(page.getByRole('tab', { name: /^In-house/, selected: true })).toBeVisible();
});

test('staff in all properties see counts, and figures after choosing one', async ({ openDevice, owner }) => {
  const properties = [await owner.addProperty(), await owner.addProperty({ name: 'Villa Azul' })];
  await owner.addBooking(properties[1].units[0]);
  const page = await openDevice(await owner.addMember({ properties }));
  await expect(page.getByRole('button', { name: /1 Arrivals$/ })).toBeVisible();
  await expect(getTonightCard(page)).toBeHidden();
  await page.getByRole('button', { name: /Villa Azul/ }).click();
  await expectTonightRevenue(page, '€300');
});

test('a cold start without the server shows the cached figures', async ({ openDevice, owner }) => {
  await owner.addBooking((await owner.addProperty()).units[0]);
  const page = await openDevice(owner);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('month_to_date'));
  await disconnectServer(page);
  await page.reload();
  await expect(page.getByText(/^Offline — updated \d\d:\d\d/)).toBeVisible();
  await expectTonightRevenue(page, '€300');
  await expect(getTonightCard(page)).not.toContainText('Live');
});

test('a server error offers Retry and keeps the front desk counts', async ({ openDevice, owner }) => {
  await owner.addBooking((await owner.addProperty()).units[0]);
  const page = await openDevice(owner, { beforeLoad: (page) => failRequests(page, '/stats') });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByRole('button', { name: /1 Arrivals$/ })).toBeVisible();
});

for (const { currency, total, expected } of [
  { currency: 'JPY', total: '10000', expected: '¥3,334' },
  { currency: 'IDR', total: '38250000000', expected: 'Rp 12,750,000,000' },
]) {
  test(`${currency} ${total} over three nights is ${expected} tonight`, async ({ openDevice }) => {
    const { owner, units } = await createOwnerWithUnits({ currency });
    await owner.addBooking(units[0], { room_revenue: total });
    await expectTonightRevenue(await openDevice(owner), expected);
  });
}

test("the date and tonight are the organisation's, not the device's", async ({ openDevice, owner }) => {
  await owner.addBooking((await owner.addProperty()).units[0]);
  const page = await openDevice(owner, { timezoneId: getTimezoneOnOtherDate(owner.getDate()) });
  const today = new Date(owner.getDate());
  const weekday = today.toLocaleDateString('en', { weekday: 'long', timeZone: 'UTC' });
  await expect(page.getByRole('heading', { name: `${weekday} ${today.getUTCDate()} ` })).toBeVisible();
  await expectTonightRevenue(page, '€300');
});
