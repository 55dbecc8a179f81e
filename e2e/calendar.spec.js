const { disconnectServer, getButton, openTab, pressButton } = require('./support/app');
const { dragOverDays, getDay, getNextMonthDate, openCalendar } = require('./support/calendar');
const { expect, test } = require('./support/fixtures');

async function openNextMonth(openDevice, account) {
  const page = await openCalendar(openDevice, account);
  await pressButton(page, 'Next month');
  await expect(getDay(page, 28)).toBeVisible();
  return page;
}

function addStay(owner, unit, checkInDay, checkOutDay, values) {
  return owner.addBooking(unit, {
    check_in: getNextMonthDate(owner, checkInDay),
    check_out: getNextMonthDate(owner, checkOutDay),
    ...values,
  });
}

test('the month shows booked, full, blocked and free days', async ({ openDevice, owner }) => {
  const property = await owner.addProperty();
  await addStay(owner, property.units[0], 10, 12);
  await addStay(owner, property.units[1], 11, 12);
  await owner.addBlocks(property, {
    start_date: getNextMonthDate(owner, 13),
    end_date: getNextMonthDate(owner, 14),
  });

  const page = await openNextMonth(openDevice, owner);

  await expect(getDay(page, 10)).toContainText('1 of 2');
  await expect(getDay(page, 11)).toContainText('Full');
  await expect(getDay(page, 12)).toHaveAccessibleName(/, 2 free$/);
  await expect(getDay(page, 13)).toContainText('Blocked');
});

test('in all properties the month asks for a property', async ({ openDevice, owner }) => {
  await owner.addProperty();
  await owner.addProperty({ name: 'Villa Azul' });
  const page = await openCalendar(openDevice, owner);

  await expect(page.getByRole('heading', { name: 'Choose a property' })).toBeVisible();
  await pressButton(page, /Villa Azul/);

  await expect(page.getByRole('heading', { name: 'Blocks this month' })).toBeVisible();
});

test('a long press and drag blocks the nights under the finger', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openNextMonth(openDevice, owner);

  await dragOverDays(page, 10, 19);
  await page.mouse.up();
  await pressButton(page.getByRole('dialog', { name: 'Block 10 nights' }), 'Block dates');

  await expect(getButton(page, /^Owner stay · all units 10–20 /)).toBeVisible();
});

test('a long press on one day opens only the block sheet', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openNextMonth(openDevice, owner);

  await dragOverDays(page, 10, 10);
  await page.mouse.up();

  await expect(page.getByRole('dialog', { name: 'Block 1 night' })).toBeVisible();
  await expect(page.getByText('No stays or blocks on this day.')).toBeHidden();
});

test('a day lists its stays, and a stay opens its booking', async ({ openDevice, owner }) => {
  const { units } = await owner.addProperty();
  const booking = await addStay(owner, units[0], 10, 12);
  const page = await openNextMonth(openDevice, owner);

  await getDay(page, 11).click();
  await pressButton(page.getByRole('dialog'), /Amelia Hart/);

  await expect(page.getByRole('heading', { name: `Booking ${booking.reference}` })).toBeVisible();
});

test('a day starts a booking for its night', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openNextMonth(openDevice, owner);

  await getDay(page, 11).click();
  await pressButton(page.getByRole('dialog'), 'New booking');

  await expect(getButton(page, /^Check-in, \w+ 11 /)).toBeVisible();
});

test('a day blocks its night', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openNextMonth(openDevice, owner);

  await getDay(page, 11).click();
  await pressButton(page, 'Block night');
  await pressButton(page.getByRole('dialog'), 'Block dates');

  await expect(getDay(page, 11)).toContainText('Blocked');
});

test('a new block appears on a second device', async ({ openDevice, owner }) => {
  const property = await owner.addProperty();
  const staffPage = await openCalendar(openDevice, await owner.addMember({ properties: [property] }));
  const ownerPage = await openCalendar(openDevice, owner);

  await pressButton(ownerPage, 'Block dates');
  await pressButton(ownerPage.getByRole('dialog'), 'Block dates');

  await expect(getButton(staffPage, /, Today/)).toContainText('Blocked');
});

test('a month that never loaded says that the app is offline', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openDevice(owner);
  await openTab(page, 'Calendar');
  await expect(getDay(page, 28)).toBeVisible();

  await disconnectServer(page);
  await pressButton(page, 'Next month');

  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getDay(page, 28)).toBeHidden();
});
