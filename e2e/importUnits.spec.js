const { getButton, pressButton } = require('./support/app');
const {
  AMELIA_ROW,
  HEADER,
  chooseOption,
  expect,
  getHeading,
  submitImport,
  test,
} = require('./support/imports');

const DOUBLE_ROWS = ['Amelia Hart', 'Jonas Weber'].map(
  (name) => `${name},Double,2040-03-04,2040-03-07,2,900`,
);

const listUnitNames = (bookings) => bookings.map((booking) => booking.unit_name).sort();
const listProperties = async (owner) => (await owner.request('GET', '/properties')).items;

test('a room type is matched to several units', async ({ owner, uploadFile, importAndListBookings }) => {
  await owner.addProperty();
  const page = await uploadFile([HEADER, ...DOUBLE_ROWS]);
  await pressButton(page, /^Double/);
  await page.getByRole('checkbox', { name: 'Garden' }).click();
  await page.getByRole('checkbox', { name: 'Terrace' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Continue');
  expect(listUnitNames(await importAndListBookings(page))).toEqual(['Garden', 'Terrace']);
});

test('a room type can become several new units', async ({ uploadFile, importAndListBookings }) => {
  const page = await uploadFile([HEADER, ...DOUBLE_ROWS]);
  await pressButton(page, /^Double/);
  await pressButton(page, 'Increase Units of this kind');
  await pressButton(page, 'Done');
  await pressButton(page, 'Continue');
  expect(listUnitNames(await importAndListBookings(page))).toEqual(['Double 1', 'Double 2']);
});

test('a name can be left out', async ({ owner, uploadFile }) => {
  await owner.addProperty();
  const page = await uploadFile([HEADER, AMELIA_ROW, ...DOUBLE_ROWS]);
  await pressButton(page, /^Double/);
  await page.getByRole('radio', { name: 'Leave these rows out' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Continue');
  await expect(page.getByText('2 rows left out')).toBeVisible();
});

test('hundreds of units and their properties are created in one step', async ({ owner, uploadFile }) => {
  await owner.addProperty();
  const rows = Array.from(
    { length: 460 },
    (_, index) => `Hotel ${index % 2},Guest,R${index},2040-03-04,2040-03-07,2,90`,
  );
  const page = await uploadFile([`Property,${HEADER}`, ...rows]);
  await pressButton(page, 'Add these 460 as new units');
  await pressButton(page, 'Continue');
  await expect(getButton(page, 'Import 460 bookings')).toBeVisible({ timeout: 30_000 });
  await submitImport(page);
  await expect(getHeading(page, '460 bookings imported')).toBeVisible({ timeout: 30_000 });
  expect((await listProperties(owner)).map(({ units }) => units.length)).toEqual([2, 230, 230]);
});

test('the preview creates no unit', async ({ owner, uploadFile }) => {
  const page = await uploadFile([HEADER, AMELIA_ROW]);
  await pressButton(page, 'Continue');
  await expect(getHeading(page, '1 booking')).toBeVisible();
  expect(await listProperties(owner)).toEqual([]);
});

test('a new unit can be changed from the preview', async ({ uploadFile, importAndListBookings }) => {
  const page = await uploadFile([HEADER, ...DOUBLE_ROWS]);
  await pressButton(page, 'Continue');
  await pressButton(page, /Units.*1 name in the file/);
  await pressButton(page, /^Double.*New unit/);
  await pressButton(page, 'Increase Units of this kind');
  await pressButton(page, 'Done');
  await pressButton(page, 'Continue');
  expect(listUnitNames(await importAndListBookings(page))).toEqual(['Double 1', 'Double 2']);
});

test('a corrected guest column resizes a new unit', async ({ uploadFile, importAndListBookings }) => {
  const page = await uploadFile([`${HEADER},Heads`, `${AMELIA_ROW},7`]);
  await pressButton(page, 'Continue');
  await pressButton(page, /Not imported: Heads/);
  await chooseOption(page, /^Heads/, 'Adults');
  await pressButton(page, 'Continue');
  await expect(page.getByText('New unit · Sleeps 7')).toBeVisible();
  await pressButton(page, 'Continue');
  expect(await importAndListBookings(page)).toMatchObject([{ adults: 7 }]);
});
