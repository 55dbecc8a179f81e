const { readFile } = require('node:fs/promises');

const { getButton, pressButton } = require('./support/app');
const {
  AMELIA_ROW,
  HEADER,
  IMPORTS_URL,
  chooseFile,
  expect,
  getHeading,
  listBookings,
  openImport,
  submitImport,
  test,
} = require('./support/imports');

test.beforeEach(({ owner }) => owner.addProperty());

test('a clear file is imported without a question', async ({ uploadFile, importAndListBookings }) => {
  const page = await uploadFile([HEADER, AMELIA_ROW]);
  expect(await importAndListBookings(page)).toMatchObject([
    { guest_name: 'Amelia Hart', unit_name: 'Garden', check_in: '2040-03-04', room_revenue: '900.00' },
  ]);
});

test('a binary XLS workbook is uploaded unchanged', async ({ uploadFile, importAndListBookings }) => {
  const workbook = await readFile(require.resolve('../server/tests/imports/reservations.xls'));
  const page = await uploadFile(workbook, 'reservations.xls');
  expect(await importAndListBookings(page)).toMatchObject([
    { guest_name: 'Ruiz, Marta', room_revenue: '968.00' },
  ]);
});

test('the preview writes no booking', async ({ owner, uploadFile }) => {
  const page = await uploadFile([HEADER, AMELIA_ROW]);
  await expect(getHeading(page, '1 booking')).toBeVisible();
  expect(await listBookings(owner)).toEqual([]);
});

test('a file over 10 MB is refused without an upload', async ({ openDevice, owner }) => {
  const page = await openImport(await openDevice(owner));
  const uploads = [];
  await page.route(IMPORTS_URL, (route) => uploads.push(route));
  await chooseFile(page, Buffer.alloc(10 * 1024 * 1024 + 1, 'a'));
  await expect(page.getByRole('alert')).toContainText('more than 10 MB');
  expect(uploads).toEqual([]);
});

test('an empty file is refused with its cause', async ({ uploadFile }) => {
  const page = await uploadFile([]);
  await expect(page.getByRole('alert')).toHaveText('This file has no bookings in it.');
});

test('an upload can be cancelled', async ({ openDevice, owner }) => {
  const page = await openImport(await openDevice(owner));
  await page.route(IMPORTS_URL, () => {});
  await chooseFile(page, [HEADER, AMELIA_ROW]);
  await pressButton(page, 'Cancel');
  await expect(getButton(page, 'Choose a file')).toBeEnabled();
});

test('a refused row shows its number and cause', async ({ uploadFile }) => {
  const page = await uploadFile([HEADER, AMELIA_ROW, 'Jonas Weber,Garden,2040-03-06,2040-03-08,2,400']);
  await pressButton(page, /1 row can't be imported/);
  await expect(page.getByText('Row 3', { exact: true })).toBeVisible();
  await expect(page.getByText('Row 2 has the same unit on some of these nights.')).toBeVisible();
});

test('thousands of refused rows are virtualised', async ({ uploadFile }) => {
  const rows = Array.from({ length: 3000 }, (_, index) => `Guest ${index},Garden,soon,2040-03-07,2,900`);
  const page = await uploadFile([HEADER, AMELIA_ROW, ...rows]);
  await pressButton(page, /3,000 rows can't be imported/);
  await expect(page.getByText('Row 3', { exact: true })).toBeVisible();
  expect(await page.getByText(/^Row \d+$/).count()).toBeLessThan(300);
});

test('the same file again adds nothing', async ({ uploadFile }) => {
  const page = await uploadFile([HEADER, AMELIA_ROW]);
  await submitImport(page);
  await pressButton(page, 'Import another file');
  await chooseFile(page, [HEADER, AMELIA_ROW]);
  await expect(getHeading(page, 'Nothing to add')).toBeVisible();
  await expect(getButton(page, /1 duplicate/)).toBeVisible();
});

test('a changed booking links to the booking', async ({ uploadFile }) => {
  const page = await uploadFile([`Reference,${HEADER}`, `A1,${AMELIA_ROW}`]);
  await submitImport(page);
  await pressButton(page, 'Import another file');
  await chooseFile(page, [`Reference,${HEADER}`, `A1,${AMELIA_ROW.replace('900', '950')}`]);
  await pressButton(page, /1 booking has changed/);
  await pressButton(page, /€900 in Pergola, €950 in the file/);
  await expect(getHeading(page, 'Amelia Hart')).toBeVisible();
});

test("Airbnb's amount is explained as the payout", async ({ uploadFile }) => {
  const page = await uploadFile([
    'Confirmation code,Guest name,Listing,Start date,End date,Earnings',
    'HM1,Amelia Hart,Garden,2040-03-04,2040-03-07,€900.00',
  ]);
  await expect(page.getByText(/your payout after its fees/)).toBeVisible();
});

test('a retry after a lost response imports once', async ({ owner, uploadFile, importAndListBookings }) => {
  const page = await uploadFile([HEADER, AMELIA_ROW]);
  await expect(getHeading(page, '1 booking')).toBeVisible();
  await page.route(
    IMPORTS_URL,
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 504, headers: { 'Access-Control-Allow-Origin': '*' } });
    },
    { times: 1 },
  );
  await submitImport(page);
  await expect(page.getByRole('alert')).toContainText('safe to try again');
  expect(await listBookings(owner)).toHaveLength(1);
  expect(await importAndListBookings(page)).toHaveLength(1);
  await expect(getHeading(page, '1 booking imported')).toBeVisible();
});

test('importing is disabled while offline', async ({ uploadFile }) => {
  const page = await uploadFile([HEADER, AMELIA_ROW]);
  await expect(getButton(page, 'Import 1 booking')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(getButton(page, 'Import 1 booking')).toBeDisabled();
});

test('leaving before the import asks first', async ({ uploadFile }) => {
  const page = await uploadFile([HEADER, AMELIA_ROW]);
  await expect(getHeading(page, '1 booking')).toBeVisible();
  await pressButton(page, 'Close');
  await pressButton(page, 'Stay');
  await expect(getHeading(page, '1 booking')).toBeVisible();
});

test('the result leads to the calendar', async ({ uploadFile }) => {
  const page = await uploadFile([HEADER, AMELIA_ROW]);
  await submitImport(page);
  await pressButton(page, 'Open the calendar');
  await expect(page.getByRole('tab', { name: 'Calendar', selected: true })).toBeVisible();
});
