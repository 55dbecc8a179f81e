const { getButton, openTab } = require('../support/app');
const {
  chooseMenuAction,
  expect,
  getCard,
  getSegment,
  openBooking,
  openFrontDesk,
  test,
} = require('../support/frontDesk');
const { captureScreen } = require('../support/screenshots');

const LONG_NAME =
  'Maria Alexandra Wolfeschlegelsteinhausenbergerdorff de Albuquerque e Vasconcelos Bragança Montgomery';
const FRONT_DESK_URL = '**/bookings/frontdesk*';
const BOOKING_URL = /\/bookings\/[0-9a-f-]{36}$/;

const respondWithServerError = (route) =>
  route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });

async function addBusyDay(owner) {
  const property = await owner.addProperty({
    unitNames: ['Garden', 'Terrace', 'Ocean', 'Loft', 'Cove', 'Dune', 'Pine'],
  });
  const addStay = (unitIndex, name, from, to, values) =>
    owner.addBooking(property.units[unitIndex], {
      guest_name: name,
      check_in: owner.getDate(from),
      check_out: owner.getDate(to),
      ...values,
    });
  await addStay(0, 'Daniel Cohen', -1, 3);
  await addStay(1, 'Amelia Hart', 0, 4, {
    children: 1,
    guest_email: 'amelia@example.com',
    notes: 'Arriving about 18:00. Anniversary stay.',
  });
  await addStay(2, 'Chidi Okafor', 0, 2, { status: 'pending' });
  await addStay(3, 'Marta Ruiz', 1, 4);
  await owner.transitionBooking(await addStay(3, 'Priya Nair', -4, -1), 'in_house');
  await owner.transitionBooking(await addStay(2, 'Jonas Weber', -2, 0), 'in_house');
  await owner.transitionBooking(
    await addStay(4, 'Ingrid Larsen', -2, 3, { room_revenue: '1475' }),
    'in_house',
  );
  await owner.addBlocks(property, {
    unit_ids: [property.units[5].id],
    reason: 'owner_stay',
    note: 'Family visit',
  });
}

test.beforeEach(({ owner }) => owner.request('PATCH', '/me', { name: 'Inês Costa' }));

test('front desk lists', async ({ owner, openDesk }) => {
  await addBusyDay(owner);
  const page = await openDesk();
  await captureScreen(page, 'front-desk-arrivals');
  await getButton(getCard(page), 'Check in').click();
  await expect(getCard(page)).toBeHidden();
  await captureScreen(page, 'front-desk-undo');
  await getButton(page, 'Tomorrow (1)').click();
  await captureScreen(page, 'front-desk-tomorrow');
  await getSegment(page, 'Departures').click();
  await captureScreen(page, 'front-desk-departures');
  await getSegment(page, 'In-house').click();
  await page.context().setOffline(true);
  await captureScreen(page, 'front-desk-offline');
  await openBooking(page, 'Ingrid Larsen');
  await captureScreen(page, 'booking-from-cache');
});

test('front desk without data', async ({ owner, openDevice }) => {
  await owner.addProperty();
  const page = await openFrontDesk(await openDevice(owner));
  await captureScreen(page, 'front-desk-empty');

  for (const [state, handler] of Object.entries({ loading: () => {}, error: respondWithServerError })) {
    const device = await openDevice(owner, {
      beforeLoad: (newPage) => newPage.route(FRONT_DESK_URL, handler),
    });
    await openTab(device, 'Front desk');
    await captureScreen(device, `front-desk-${state}`);
  }
});

test('booking and its menu', async ({ owner, openDesk }) => {
  await addBusyDay(owner);
  const page = await openBooking(await openDesk());
  await captureScreen(page, 'booking');
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'booking-menu');
  await getButton(page, 'Cancel booking').click();
  await captureScreen(page, 'booking-cancel');
  await getButton(page, 'Keep booking').click();
  await page.context().setOffline(true);
  await captureScreen(page, 'booking-offline');
});

test('booking without data', async ({ addStay, openDesk }) => {
  await addStay();
  const handlers = {
    loading: () => {},
    error: respondWithServerError,
    deleted: (route) => route.fulfill({ status: 404, headers: { 'Access-Control-Allow-Origin': '*' } }),
  };
  for (const [state, handler] of Object.entries(handlers)) {
    const page = await openDesk();
    await page.route(BOOKING_URL, handler);
    await getCard(page).getByText('Amelia Hart').click();
    await captureScreen(page, `booking-${state}`);
  }
});

test('changes to a stay', async ({ owner, openDesk }) => {
  await addBusyDay(owner);
  const page = await openBooking(await openDesk('In-house'), 'Ingrid Larsen');
  await chooseMenuAction(page, 'Move to another unit');
  await expect(page.getByRole('button', { name: /^Pine/ })).toBeVisible();
  await captureScreen(page, 'booking-move');
  await page.getByRole('button', { name: /^Pine/ }).click();
  await captureScreen(page, 'booking-move-dialog');
  await getButton(page, 'Move guest').click();
  await chooseMenuAction(page, 'Extend stay');
  await captureScreen(page, 'booking-extend');
  await page.getByRole('button', { name: /^Extend to/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'booking-moved');
  await page.getByText('Created as confirmed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'booking-history');
  await getButton(page, 'Check out').click();
  await captureScreen(page, 'booking-early-check-out');
});

test('long name and large amount', async ({ owner, addStay, openDesk }) => {
  await owner.request('PATCH', `/orgs/${owner.organisation.id}`, { currency: 'IDR' });
  await addStay({ from: -5, to: -2, unitIndex: 1, isInHouse: true, guest_name: LONG_NAME });
  await addStay({
    from: -2,
    isInHouse: true,
    guest_name: `Dr ${LONG_NAME.slice(6)}`,
    room_revenue: '12750000000',
  });
  await addStay({ from: 3, to: 5, guest_name: 'Marta Ruiz' });
  const page = await openDesk('In-house');
  await captureScreen(page, 'front-desk-long');
  await openBooking(page, 'Dr Alexandra');
  await captureScreen(page, 'booking-long');
  await chooseMenuAction(page, 'Extend stay');
  await page.getByRole('button', { name: /^Extend to/ }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'booking-extend-long');
  await getButton(page, 'Close').click();
  await getButton(page, 'Check out').click();
  await page.getByRole('radio', { name: 'Another amount' }).click();
  await captureScreen(page, 'booking-early-check-out-long');
});
