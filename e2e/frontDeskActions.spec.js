const { getButton } = require('./support/app');
const { expect, getCard, getHistoryEntries, getSegment, openBooking, test } = require('./support/frontDesk');

test('a guest who arrives after midnight can be checked in', async ({ addStay, openDesk }) => {
  await addStay({ from: -1, to: 0 });
  const page = await openDesk();
  await getButton(getCard(page), 'Check in').click();
  await expect(getSegment(page, 'In-house')).toHaveText('In-house 1');
});

test('Confirm makes a pending arrival ready for check-in on a second device', async ({
  addStay,
  openDesk,
}) => {
  await addStay({ status: 'pending' });
  const [page, secondPage] = [await openDesk(), await openDesk()];
  await getButton(getCard(page), 'Confirm').click();
  await expect(getButton(getCard(secondPage), 'Check in')).toBeEnabled();
});

test('No-show takes one tap and shows on a second device', async ({ addStay, openDesk }) => {
  await addStay({ from: -1 });
  const [page, secondPage] = [await openDesk(), await openBooking(await openDesk())];
  await getButton(getCard(page), 'No-show').click();
  await expect(getHistoryEntries(secondPage).first()).toContainText('Marked as a no-show');
});

test('Check out on the booked date takes one tap and shows on a second device', async ({
  addStay,
  openDesk,
}) => {
  await addStay({ from: -2, to: 0, isInHouse: true });
  const [page, secondPage] = [await openDesk('Departures'), await openDesk('Departures')];
  await getButton(getCard(page), 'Check out').click();
  await expect(getSegment(secondPage, 'Departures')).toHaveText('Departures 0');
});

for (const [action, segment, stay] of [
  ['Check in', 'Arrivals', {}],
  ['No-show', 'Arrivals', { from: -1 }],
  ['Check out', 'Departures', { from: -2, to: 0, isInHouse: true }],
]) {
  test(`Undo in the toast reverts ${action} on a second device`, async ({ addStay, openDesk }) => {
    await addStay(stay);
    const [page, secondPage] = [await openDesk(segment), await openDesk(segment)];
    await getButton(getCard(page), action).click();
    await expect(getCard(secondPage)).toBeHidden();
    await getButton(page, 'Undo').click();
    await expect(getCard(secondPage)).toBeVisible();
  });
}

test('a double tap on Check in sends one request', async ({ addStay, openDesk }) => {
  await addStay();
  await addStay({ unitIndex: 1, guest_name: 'Kenji Sato' });
  const page = await openDesk();
  const transitionUrls = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/transition') && transitionUrls.push(request.url()),
  );
  await getButton(getCard(page), 'Check in').dblclick();
  await expect(getSegment(page, 'In-house')).toHaveText('In-house 1');
  expect(transitionUrls).toHaveLength(1);
});

test('Check in to an occupied unit links to the guest who is in it', async ({ addStay, openDesk }) => {
  await addStay({ from: -2, to: 0, isInHouse: true, guest_name: 'Jonas Weber' });
  await addStay();
  const page = await openDesk();
  await getButton(getCard(page), 'Check in').click();
  await expect(page.getByRole('status')).toContainText('Jonas Weber is still checked in to Garden');
  await getButton(page, 'View').click();
  await expect(page.getByRole('heading', { name: 'Jonas Weber' })).toBeVisible();
});
