const {
  addFirstNight,
  createOwnerWithUnits,
  openExport,
  openPerformance,
  openRevenueHistory,
  readSharedFile,
  selectSegment,
} = require('./support/analytics');
const { expect, test } = require('./support/fixtures');

function getShareButton(page) {
  return page.getByRole('button', { name: 'Share as CSV' });
}

async function openExportScreen(openDevice, account) {
  const page = await openDevice(account);
  await openExport(page);
  return page;
}

test('the file is UTF-8 with one byte order mark, as Excel needs', async ({ openDevice, owner }) => {
  await owner.addBooking((await owner.addProperty()).units[0], { guest_name: 'Inês Costa' });
  const page = await openExportScreen(openDevice, owner);
  const { fileName, text } = await readSharedFile(page, getShareButton(page));
  expect(fileName).toBe('pergola-bookings.csv');
  expect(text).toMatch(/^\uFEFFreference,.*\r\n.*,Inês Costa,/);
});

test('a guest name that looks like a formula stays text', async ({ openDevice, owner }) => {
  await owner.addBooking((await owner.addProperty()).units[0], { guest_name: '=1+1' });
  const page = await openExportScreen(openDevice, owner);
  expect((await readSharedFile(page, getShareButton(page))).text).toContain(",'=1+1,");
});

test('the chosen property limits the bookings', async ({ openDevice, owner }) => {
  await owner.addBooking((await owner.addProperty()).units[0]);
  await owner.addBooking((await owner.addProperty({ name: 'Villa Azul' })).units[0], {
    guest_name: 'Kenji Sato',
  });
  const page = await openExportScreen(openDevice, owner);
  await page.getByRole('button', { name: /^Property,/ }).click();
  await page.getByRole('radio', { name: 'Villa Azul' }).click();
  const { text } = await readSharedFile(page, getShareButton(page));
  expect(text).toContain('Kenji Sato');
  expect(text).not.toContain('Amelia Hart');
});

test('a preset limits the bookings to its check-in dates', async ({ openDevice, owner }) => {
  const [unit] = (await owner.addProperty()).units;
  await addFirstNight(owner, unit);
  await addFirstNight(owner, unit, { monthOffset: -1, guest_name: 'Kenji Sato' });
  const page = await openExportScreen(openDevice, owner);
  await page.getByRole('radio', { name: 'Last month' }).click();
  const { text } = await readSharedFile(page, getShareButton(page));
  expect(text).toContain('Kenji Sato');
  expect(text).not.toContain('Amelia Hart');
});

test('the last chosen date is included', async ({ openDevice, owner }) => {
  const [garden, terrace] = (await owner.addProperty()).units;
  await owner.addBooking(garden);
  await owner.addBooking(terrace, { check_in: owner.getDate(1), guest_name: 'Kenji Sato' });
  const page = await openExportScreen(openDevice, owner);
  await page.getByRole('button', { name: /^To,/ }).click();
  await page.getByRole('button', { name: /, Today/ }).click();
  const { text } = await readSharedFile(page, getShareButton(page));
  expect(text).toContain('Amelia Hart');
  expect(text).not.toContain('Kenji Sato');
});

test('an export without bookings says so', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openExportScreen(openDevice, owner);
  await getShareButton(page).click();
  await expect(page.getByText('No bookings check in on these dates.')).toBeVisible();
});

test('staff export revenue for one property at a time', async ({ openDevice, owner }) => {
  const properties = [await owner.addProperty(), await owner.addProperty({ name: 'Villa Azul' })];
  const page = await openExportScreen(openDevice, await owner.addMember({ properties }));
  await selectSegment(page, 'Monthly revenue');
  await expect(page.getByRole('button', { name: 'Property, Casa do Farol' })).toBeVisible();
  expect((await readSharedFile(page, getShareButton(page))).text).toMatch(/^\uFEFFmonth,/);
});

test("Revenue history shares the year's months as plain numbers", async ({ openDevice }) => {
  const { owner, units } = await createOwnerWithUnits({ currency: 'IDR' });
  await addFirstNight(owner, units[0], { room_revenue: '12750000000' });
  const page = await openDevice(owner);
  await openRevenueHistory(page);
  await getShareButton(page).click();
  const { fileName, text } = await readSharedFile(
    page,
    page.getByRole('button', { name: /Monthly revenue for/ }),
  );
  expect(fileName).toBe(`pergola-revenue-${owner.getDate().slice(0, 4)}.csv`);
  expect(text).toContain(',12750000000.00,');
});

test("Performance shares the period's bookings", async ({ openDevice, owner }) => {
  await owner.addBooking((await owner.addProperty()).units[0]);
  const page = await openDevice(owner);
  await openPerformance(page);
  await getShareButton(page).click();
  const { text } = await readSharedFile(page, page.getByRole('button', { name: /Bookings arriving/ }));
  expect(text).toContain('Amelia Hart');
});
