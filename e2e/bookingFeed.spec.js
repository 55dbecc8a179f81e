const { disconnectServer, getButton, openTab, selectScope } = require('./support/app');
const { expect, getFeedRow, saveBooking, test } = require('./support/bookingForm');
const { getSegment } = require('./support/frontDesk');

// One page more than the feed keeps live.
const LONG_FEED_ROW_COUNT = 160;

function getGuestRows(page) {
  return getFeedRow(page, 'night');
}

async function addStaysOfEachKind(owner, addStay) {
  await addStay({ guest_name: 'Earlier Guest', from: -9, to: -7 });
  await addStay({ guest_name: 'Undecided Guest', from: -1, to: 1, status: 'pending' });
  await addStay({ guest_name: 'Arriving Guest', from: 2, to: 4 });
  await owner.transitionBooking(
    await addStay({ guest_name: 'Withdrawn Guest', from: 5, to: 6 }),
    'cancelled',
  );
}

async function addLongFeed(addStay) {
  const addNight = (_, day) => addStay({ guest_name: `Guest ${day}.`, from: day, to: day + 1 });
  return Promise.all(Array.from({ length: LONG_FEED_ROW_COUNT }, addNight));
}

function scrollUntilVisible(page, guestName, distance) {
  return expect(async () => {
    await page.getByTestId('booking-feed').evaluate((list, top) => list.scrollBy({ top }), distance);
    await expect(getFeedRow(page, guestName)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
}

test('bookings are grouped under their check-in dates', async ({ addStay, openFeed }) => {
  await addStay({ from: 1, to: 2 });
  await addStay({ from: 0, to: 1 });
  await addStay({ from: 0, to: 1, unitIndex: 1 });
  const page = await openFeed();
  await expect(page.getByTestId('booking-feed').getByRole('heading')).toHaveText([
    /^Today · /,
    /^Tomorrow · /,
  ]);
});

for (const [chip, expectedNames] of Object.entries({
  Upcoming: ['Arriving Guest'],
  Confirmed: ['Arriving Guest'],
  Pending: ['Undecided Guest'],
  Past: ['Undecided Guest', 'Earlier Guest'],
  Cancelled: ['Withdrawn Guest'],
})) {
  test(`${chip} lists only its bookings, in order`, async ({ owner, addStay, openFeed }) => {
    await addStaysOfEachKind(owner, addStay);
    const page = await openFeed();
    await getSegment(page, chip).click();
    await expect(getGuestRows(page)).toHaveText(expectedNames.map((name) => new RegExp(name)));
  });
}

for (const [kind, getSearchText] of Object.entries({
  'name without accents': () => 'jose',
  'phone digits': () => '612 345',
  reference: ({ reference }) => reference,
})) {
  test(`a search by ${kind} finds a past cancelled booking`, async ({ owner, addStay, openFeed }) => {
    await addStay();
    const booking = await addStay({ guest_name: 'José Ruiz', guest_phone: '+34612345678', from: -9, to: -7 });
    await owner.transitionBooking(booking, 'cancelled');
    const page = await openFeed();
    await page.getByRole('searchbox').fill(getSearchText(booking));
    await expect(getGuestRows(page)).toHaveText([/José Ruiz/]);
  });
}

test('a search without matches can widen to all properties', async ({ owner, addStay, openFeed }) => {
  await addStay();
  await owner.addProperty({ name: 'Villa Azul' });
  const page = await openFeed();
  await selectScope(page, 'Villa Azul');
  await page.getByRole('searchbox').fill('amelia');
  await getButton(page, 'Search all properties').click();
  await expect(getFeedRow(page, 'Amelia Hart')).toBeVisible();
});

test('a booking saved on one device appears on another', async ({ property, openFeed, openFilledForm }) => {
  const otherPage = await openFeed();
  await expect(otherPage.getByRole('heading', { name: 'No bookings yet' })).toBeVisible();
  await saveBooking(await openFilledForm());
  await expect(getFeedRow(otherPage, 'Sofia Almeida')).toBeVisible();
});

test('an owner without bookings is offered Add booking and Import', async ({ property, openFeed }) => {
  const page = await openFeed();
  await expect(getButton(page, 'Add booking')).toBeVisible();
  await expect(getButton(page, 'Import bookings')).toBeVisible();
});

test('staff are not offered Import', async ({ owner, property, openFeed }) => {
  const page = await openFeed(await owner.addMember({ properties: [property] }));
  await expect(page.getByRole('heading', { name: 'No bookings yet' })).toBeVisible();
  await expect(getButton(page, 'Import bookings')).toBeHidden();
});

test('an empty filter does not claim that there are no bookings', async ({ addStay, openFeed }) => {
  await addStay({ from: -9, to: -7 });
  await expect((await openFeed()).getByRole('heading', { name: 'No upcoming bookings' })).toBeVisible();
});

test('the feed opens from the cache after an offline cold start', async ({ addStay, openFeed }) => {
  await addStay();
  const page = await openFeed();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('bookingFeed/'));
  await disconnectServer(page);
  await page.reload();
  await openTab(page, 'Bookings');
  await expect(getFeedRow(page, 'Amelia Hart')).toBeVisible();
  await expect(page.getByText(/^Offline — updated/).last()).toBeVisible();
});

test('offline, a row opens its booking', async ({ addStay, openFeed }) => {
  await addStay({ from: 5, to: 7 });
  const page = await openFeed();
  await expect(getFeedRow(page, 'Amelia Hart')).toBeVisible();
  await page.context().setOffline(true);
  await getFeedRow(page, 'Amelia Hart').click();
  await expect(page.getByRole('heading', { name: 'Amelia Hart' })).toBeVisible();
});

test('a long feed scrolls to its end with few rows mounted', async ({ addStay, openFeed }) => {
  await addLongFeed(addStay);
  const page = await openFeed();
  await scrollUntilVisible(page, `Guest ${LONG_FEED_ROW_COUNT - 1}.`, 3000);
  expect(await getGuestRows(page).count()).toBeLessThan(80);
});

test('the date of the top row stays pinned while its header scrolls away', async ({ addStay, openFeed }) => {
  for (let day = 0; day < 10; day++) await addStay({ from: day, to: day + 1 });
  const page = await openFeed();
  await expect(getGuestRows(page).first()).toBeVisible();
  await page.getByTestId('booking-feed').evaluate((list) => list.scrollBy({ top: 200 }));
  await expect(page.getByTestId('pinned-date')).toHaveText(/^Tomorrow · /);
});

test('a row changed while far above the viewport is current on return', async ({
  owner,
  addStay,
  openFeed,
}) => {
  const [firstBooking] = await addLongFeed(addStay);
  const page = await openFeed();
  await scrollUntilVisible(page, `Guest ${LONG_FEED_ROW_COUNT - 1}.`, 3000);
  await owner.request('PATCH', `/bookings/${firstBooking.id}`, { version: 1, guest_name: 'Renamed Guest' });
  await scrollUntilVisible(page, 'Renamed Guest', -100_000);
});
