const { disconnectServer, getButton, pressButton } = require('./support/app');
const { addHotel, getDay, getNextMonthDate, openCalendar, scrollTimeline } = require('./support/calendar');
const { expect, test } = require('./support/fixtures');

const DAY_WIDTH = 44;
const MAX_MOUNTED_ROW_COUNT = 40;

const openTimeline = (openDevice, account) => openCalendar(openDevice, account, 'Timeline');
const getBar = (page, label) => page.getByRole('button', { name: new RegExp(`^${label}, `) });

function getDateHeading(page, date) {
  const options = { day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC' };
  return page.getByLabel(`day ${new Date(date).toLocaleDateString('en-GB', options)}`);
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('two stays share their turnover day', async ({ openDevice, owner }) => {
  const { units } = await owner.addProperty();
  await owner.addBooking(units[0], { check_out: owner.getDate(2) });
  await owner.addBooking(units[0], {
    guest_name: 'Kenji Sato',
    check_in: owner.getDate(2),
    check_out: owner.getDate(4),
  });
  const page = await openTimeline(openDevice, owner);
  await expect(getBar(page, 'Kenji Sato')).toBeInViewport();

  const leavingBox = await getBar(page, 'Amelia Hart').boundingBox();
  const arrivingBox = await getBar(page, 'Kenji Sato').boundingBox();
  const { x: turnoverX } = await getCenter(getDateHeading(page, owner.getDate(2)));

  expect([leavingBox.x + leavingBox.width, arrivingBox.x]).toEqual([turnoverX, turnoverX]);
});

test('all properties are listed by name', async ({ openDevice, owner }) => {
  await owner.addProperty();
  await owner.addProperty({ name: 'Villa Azul', unitNames: ['Whole villa'] });

  const page = await openTimeline(openDevice, owner);

  await expect(page.getByTestId('timeline-units').getByRole('heading')).toHaveText([
    'Casa do Farol',
    'Villa Azul',
  ]);
});

test('a property without units leads to adding them', async ({ openDevice, owner }) => {
  await owner.addProperty({ unitNames: [] });
  const page = await openTimeline(openDevice, owner);
  await pressButton(page, 'Add units');
  await expect(page.getByRole('heading', { name: 'Add units' })).toBeVisible();
});

test('a stay opens its booking', async ({ openDevice, owner }) => {
  const booking = await owner.addBooking((await owner.addProperty()).units[0]);
  const page = await openTimeline(openDevice, owner);

  await getBar(page, 'Amelia Hart').click();

  await expect(page.getByRole('heading', { name: `Booking ${booking.reference}` })).toBeVisible();
});

test('the position is kept while a booking is open', async ({ openDevice, owner }) => {
  await owner.addBooking((await owner.addProperty()).units[0]);
  const page = await openTimeline(openDevice, owner);

  await getBar(page, 'Amelia Hart').click();
  await pressButton(page, 'Back');

  await expect(getBar(page, 'Amelia Hart')).toBeInViewport();
});

test('a block opens its sheet', async ({ openDevice, owner }) => {
  await owner.addBlocks(await owner.addProperty({ unitNames: ['Garden'] }), { note: 'New boiler' });
  const page = await openTimeline(openDevice, owner);

  await getBar(page, 'Maintenance').click();

  await expect(page.getByLabel('Note (optional)')).toHaveValue('New boiler');
});

test('a free night starts a booking for its unit and date', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openTimeline(openDevice, owner);
  const date = owner.getDate(3);
  await expect(getBar(page, 'Terrace')).toBeInViewport();

  const { x } = await getCenter(getDateHeading(page, date));
  const { y } = await getCenter(getBar(page, 'Terrace'));
  await page.touchscreen.tap(x, y);

  await expect(
    page.getByRole('button', { name: new RegExp(`^Check-in, \\w+ ${Number(date.slice(8))} `) }),
  ).toBeVisible();
  await expect(getButton(page, /^Unit, Terrace/)).toBeVisible();
});

test('the floating button starts a booking', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openTimeline(openDevice, owner);

  await pressButton(page, 'New booking');

  await expect(page.getByRole('heading', { name: 'New booking' })).toBeVisible();
});

test('a check-in elsewhere changes the bar', async ({ openDevice, owner }) => {
  const booking = await owner.addBooking((await owner.addProperty()).units[0]);
  const page = await openTimeline(openDevice, owner);
  await expect(getBar(page, 'Amelia Hart, Confirmed')).toBeVisible();

  await owner.transitionBooking(booking, 'in_house');

  await expect(getBar(page, 'Amelia Hart, In-house')).toBeVisible();
});

test('scrolling loads later dates and keeps names and dates pinned', async ({ openDevice, owner }) => {
  const { units } = await addHotel(owner, 60);
  await owner.addBooking(units[24], { check_in: owner.getDate(60), check_out: owner.getDate(62) });
  const page = await openTimeline(openDevice, owner);
  await expect(getBar(page, 'Room 1')).toBeInViewport();

  await scrollTimeline(page, { left: 60 * DAY_WIDTH, top: 1000 });

  await expect(getBar(page, 'Amelia Hart')).toBeInViewport();
  await expect(page.getByText('Room 25', { exact: true })).toBeInViewport();
  await expect(getDateHeading(page, owner.getDate(60))).toBeInViewport();
});

test('a label stays in view when its bar starts off screen', async ({ openDevice, owner }) => {
  await owner.addBooking((await owner.addProperty()).units[0], { check_out: owner.getDate(14) });
  const page = await openTimeline(openDevice, owner);
  await expect(getBar(page, 'Amelia Hart')).toBeInViewport();

  await scrollTimeline(page, { left: 8 * DAY_WIDTH });

  await expect(getBar(page, 'Amelia Hart').getByText('Amelia Hart')).toBeInViewport({ ratio: 1 });
});

test('the month button goes to a chosen date', async ({ openDevice, owner }) => {
  const { units } = await owner.addProperty();
  await owner.addBooking(units[0], {
    check_in: getNextMonthDate(owner, 25),
    check_out: getNextMonthDate(owner, 27),
  });
  const page = await openTimeline(openDevice, owner);
  await expect(getBar(page, 'Terrace')).toBeInViewport();
  await scrollTimeline(page, { left: DAY_WIDTH });

  const monthName = new Date(owner.getDate()).toLocaleDateString('en', { month: 'long', timeZone: 'UTC' });
  await pressButton(page, new RegExp(`^${monthName} .*Go to a date$`));
  await pressButton(page, 'Next month');
  await getDay(page, 25).click();

  await expect(getBar(page, 'Amelia Hart')).toBeInViewport();
});

test('a button leads back to today', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openTimeline(openDevice, owner);
  await expect(getBar(page, 'Garden')).toBeInViewport();
  await scrollTimeline(page, { left: 200 * DAY_WIDTH });

  await pressButton(page, 'Back to today');

  await expect(getDateHeading(page, owner.getDate(0))).toBeInViewport();
});

test('dates that fail to load offer a retry', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openTimeline(openDevice, owner);
  await expect(getBar(page, 'Garden')).toBeInViewport();

  await disconnectServer(page);
  await scrollTimeline(page, { left: 60 * DAY_WIDTH });

  await expect(page.getByText("Couldn't load these dates.")).toBeVisible();
});

test('500 units mount a bounded number of rows', async ({ openDevice, owner }) => {
  await addHotel(owner, 500);
  const page = await openTimeline(openDevice, owner);
  await expect(getBar(page, 'Room 1')).toBeInViewport();

  await scrollTimeline(page, { top: 12_000 });

  await expect(getBar(page, 'Room 255')).toBeInViewport();
  expect(await page.getByTestId('timeline-row').count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
