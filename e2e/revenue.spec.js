const {
  addNextMonthStay,
  createOwnerWithUnits,
  getDayRows,
  getNextMonthRow,
  openNextMonth,
  openRevenueHistory,
  selectSegment,
  stallRequests,
} = require('./support/analytics');
const { expect, test } = require('./support/fixtures');
const { getTimezoneOnOtherDate } = require('./support/timezones');

test("a month's row sums its days and shows its rates", async ({ openDevice, owner }) => {
  await addNextMonthStay(owner, (await owner.addProperty()).units[0], { room_revenue: '100' });
  const page = await openDevice(owner);
  await openNextMonth(page);
  await selectSegment(page, 'Monthly');
  await expect(getNextMonthRow(page, owner)).toContainText(
    /€100Occupancy\s5% · ADR\s€33\.33 · RevPAR\s€1\.\d\d/,
  );
});

test('Monthly lists twelve months and the year total', async ({ openDevice, owner }) => {
  await owner.addBooking((await owner.addProperty()).units[0], { check_out: owner.getDate(1) });
  const page = await openDevice(owner);
  await openRevenueHistory(page);
  await selectSegment(page, 'Monthly');
  await expect(page.getByRole('button', { name: /Occupancy.*ADR.*RevPAR/ })).toHaveCount(12);
  await expect(page.getByText(/^\d{4} total$/).locator('..')).toContainText('€900');
});

test("a month's row opens its days", async ({ openDevice, owner }) => {
  await addNextMonthStay(owner, (await owner.addProperty()).units[0]);
  const page = await openDevice(owner);
  await openNextMonth(page);
  await selectSegment(page, 'Monthly');
  await getNextMonthRow(page, owner).click();
  await expect(getDayRows(page)).toHaveCount(3);
});

test('tonight is earned and later nights are booked ahead', async ({ openDevice, owner }) => {
  const [garden, terrace] = (await owner.addProperty()).units;
  await owner.addBooking(garden, { check_out: owner.getDate(1), room_revenue: '200' });
  await addNextMonthStay(owner, terrace);
  const page = await openDevice(owner);
  await openRevenueHistory(page);
  await expect(page.getByText('€200 earned · €0 booked ahead')).toBeVisible();
  await page.getByRole('button', { name: 'Next month' }).click();
  await expect(page.getByText('€0 earned · €900 booked ahead')).toBeVisible();
});

test('touching a bar brings its day to the top', async ({ openDevice, owner }) => {
  await addNextMonthStay(owner, (await owner.addProperty()).units[0], { firstDay: 10 });
  const page = await openDevice(owner);
  await openNextMonth(page);
  // The chart, not the bar, receives the touch.
  await page.getByTestId('chart-bar').nth(2).click({ force: true });
  await expect(getDayRows(page)).toHaveText([/ 12 /, / 10 /, / 11 /]);
});

test('a month without revenue shows a note on a flat axis', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openDevice(owner);
  await openNextMonth(page);
  await expect(page.getByRole('img', { name: /^No revenue in / })).toBeVisible();
});

test("another month never shows the previous month's figures", async ({ openDevice, owner }) => {
  await owner.addBooking((await owner.addProperty()).units[0]);
  const page = await openDevice(owner);
  await openRevenueHistory(page);
  await expect(page.getByText('€300 earned')).toBeVisible();
  await stallRequests(page, '/revenue/daily');
  await page.getByRole('button', { name: 'Previous month' }).click();
  await expect(page.getByText('€300 earned')).toBeHidden();
  await expect(getDayRows(page)).toHaveCount(0);
});

test("a day lists each confirmed booking's share of that night", async ({ openDevice }) => {
  const { owner, units } = await createOwnerWithUnits({ currency: 'JPY' });
  await owner.addBooking(units[0], { guest_name: 'Kenji Sato', room_revenue: '10000' });
  await owner.addBooking(units[1], { guest_name: 'Tom Baker', status: 'pending' });
  const page = await openDevice(owner);
  await openRevenueHistory(page);
  await getDayRows(page).first().click();
  await expect(page.getByRole('button', { name: /Kenji Sato/ })).toContainText('¥3,334');
  await expect(page.getByRole('button', { name: /Tom Baker/ })).toBeHidden();
});

test("a day's booking opens its detail", async ({ openDevice, owner }) => {
  const { reference } = await owner.addBooking((await owner.addProperty()).units[0]);
  const page = await openDevice(owner);
  await openRevenueHistory(page);
  await getDayRows(page).first().click();
  await page.getByRole('button', { name: /Amelia Hart/ }).click();
  await expect(page.getByRole('heading', { name: `Booking ${reference}` })).toBeVisible();
});

test("the selected day is the organisation's today, not the device's", async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openDevice(owner, { timezoneId: getTimezoneOnOtherDate(owner.getDate()) });
  await openRevenueHistory(page);
  await expect(getDayRows(page)).toHaveText([
    new RegExp(`^\\w{3} ${new Date(owner.getDate()).getUTCDate()} `),
  ]);
});
