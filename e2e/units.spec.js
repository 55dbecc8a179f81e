const { getButton } = require('./support/app');
const { expect, test } = require('./support/fixtures');
const {
  confirmDialog,
  failNextResponse,
  getRow,
  getTextField,
  openProperty,
  openUnit,
} = require('./support/settings');

const listUnits = async (owner) => (await owner.request('GET', '/units')).items;

async function openNewUnits(page) {
  await openProperty(page);
  await getButton(page, 'Add units').click();
}

async function selectNextMonthAsServiceStart(page) {
  await page.getByRole('button', { name: 'In service from, ' }).click();
  await getButton(page, 'Next month').click();
  await page.getByRole('button', { name: /day 15 / }).click();
  await getButton(page, 'Save').click();
}

test('added rooms continue the numbering', async ({ openDevice, owner }) => {
  await owner.addProperty({ unitNames: ['Suite 1', 'Suite 2'] });
  const page = await openDevice(owner);
  await openNewUnits(page);
  await getTextField(page, 'Last number').fill('3');
  await getButton(page, 'Save units').click();
  await expect(getRow(page, 'Suite 3')).toBeVisible();
});

test('a range that includes a saved unit names it', async ({ openDevice, owner }) => {
  await owner.addProperty({ unitNames: ['Room 1', 'Room 2'] });
  const page = await openDevice(owner);
  await openNewUnits(page);
  await getTextField(page, 'First number').fill('2');
  await getTextField(page, 'Last number').fill('4');
  await getButton(page, 'Save units').click();
  await expect(page.getByRole('alert')).toHaveText('Room 2 already exists.');
});

test('a retry after a failed response adds the units once', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openDevice(owner);
  await failNextResponse(page, '/units/batch');
  await openNewUnits(page);
  await getTextField(page, 'Unit 1').fill('Loft');
  await getButton(page, 'Save units').click();
  await expect(page.getByText('Something went wrong on our side.')).toBeVisible();

  await getButton(page, 'Save units').click();

  await expect(page.getByText('1 unit added')).toBeVisible();
  expect(await listUnits(owner)).toHaveLength(3);
});

test('search finds one of 500 units', async ({ openDevice, owner }) => {
  const units = Array.from({ length: 500 }, (_, index) => ({ name: `Room ${index + 1}`, max_guests: 2 }));
  await owner.addProperty({ units, unitNames: [] });
  const page = await openDevice(owner);
  await openProperty(page);
  await page.getByPlaceholder('Search units').fill('499');
  await expect(getRow(page, 'Room 499')).toBeVisible();
});

test('a changed capacity appears in the list', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openDevice(owner);
  await openUnit(page);
  await getButton(page, 'Increase Max guests').click();
  await getButton(page, 'Save').click();
  await expect(getRow(page, 'Garden')).toContainText('Sleeps 5');
});

test("another unit's name is refused beside the field", async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openDevice(owner);
  await openUnit(page);
  await getTextField(page, 'Unit name').fill('Terrace');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('This property already has a unit with that name.');
});

test('a deactivated unit is marked in the list', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openDevice(owner);
  await openUnit(page);
  await page.getByRole('switch', { name: 'Active' }).click();
  await getButton(page, 'Save').click();
  await expect(getRow(page, 'Garden')).toContainText('Inactive');
});

test('a capacity below an upcoming stay names its guest', async ({ openDevice, owner }) => {
  const { units } = await owner.addProperty();
  await owner.addBooking(units[0], { adults: 4 });
  const page = await openDevice(owner);
  await openUnit(page);
  await getButton(page, 'Decrease Max guests').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText("Amelia Hart's stay");
});

test('the in-service date can be corrected', async ({ openDevice, owner }) => {
  await owner.addProperty({ unitNames: ['Garden'] });
  const page = await openDevice(owner);
  await openUnit(page);
  await selectNextMonthAsServiceStart(page);
  await expect(page.getByText('Unit saved')).toBeVisible();
  const [unit] = await listUnits(owner);
  expect(unit.in_service_from > owner.getDate()).toBe(true);
});

test('an in-service date after the first stay is refused', async ({ openDevice, owner }) => {
  const { units } = await owner.addProperty();
  await owner.addBooking(units[0]);
  const page = await openDevice(owner);
  await openUnit(page);
  await selectNextMonthAsServiceStart(page);
  await expect(page.getByRole('alert')).toHaveText("Choose a date on or before this unit's first stay.");
});

test('a unit without bookings can be deleted', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openDevice(owner);
  await openUnit(page);
  await getButton(page, 'Delete unit').click();
  await confirmDialog(page, 'Delete');
  await expect(getRow(page, 'Terrace')).toBeVisible();
  await expect(getRow(page, 'Garden')).toBeHidden();
});

test.describe('calendar link', () => {
  const getFeedStatus = async (url) => (await fetch(url)).status;

  async function createFeed(owner) {
    const { units } = await owner.addProperty();
    const { url } = await owner.request('POST', `/units/${units[0].id}/calendar-feed`);
    return url;
  }

  test('a created link serves the calendar', async ({ openDevice, owner }) => {
    await owner.addProperty();
    const page = await openDevice(owner);
    await openUnit(page);
    await getButton(page, 'Create link').click();
    const response = await fetch(await page.getByText(/^http/).textContent());
    expect(await response.text()).toContain('BEGIN:VCALENDAR');
  });

  test('replacing a link stops the previous one', async ({ openDevice, owner }) => {
    const previousUrl = await createFeed(owner);
    const page = await openDevice(owner);
    await openUnit(page);
    await getButton(page, 'Replace link').click();
    await confirmDialog(page, 'Replace');
    await expect(getButton(page, 'Copy link')).toBeVisible();
    expect(await getFeedStatus(previousUrl)).toBe(404);
  });

  test('revoking a link stops it', async ({ openDevice, owner }) => {
    const url = await createFeed(owner);
    const page = await openDevice(owner);
    await openUnit(page);
    await getButton(page, 'Revoke link').click();
    await confirmDialog(page, 'Revoke');
    await expect(getButton(page, 'Create link')).toBeVisible();
    expect(await getFeedStatus(url)).toBe(404);
  });
});
