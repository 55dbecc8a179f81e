const { getButton } = require('./support/app');
const { expect, getCard, getSegment, getVisibleText, test } = require('./support/frontDesk');

test('each segment counts its guests', async ({ addStay, openDesk }) => {
  await addStay();
  await addStay({ from: -2, to: 0, isInHouse: true, guest_name: 'Jonas Weber' });
  await addStay({ from: -1, unitIndex: 1, isInHouse: true, guest_name: 'Priya Nair' });
  const page = await openDesk();
  await expect(getSegment(page, '(Arrivals|Departures|In-house)')).toHaveText([
    'Arrivals 1',
    'Departures 1',
    'In-house 2',
  ]);
});

test('a card shows the unit, nights, guests and note', async ({ addStay, openDesk }) => {
  await addStay({ children: 1, notes: 'Needs a cot' });
  const page = await openDesk();
  await expect(getCard(page)).toContainText(
    /Casa do Farol · Garden.*3 nights.*2 adults, 1 child.*Needs a cot/,
  );
});

test('an overdue arrival is first and marked', async ({ addStay, openDesk }) => {
  await addStay();
  await addStay({ from: -1, to: 0, unitIndex: 1, guest_name: 'Daniel Cohen' });
  const page = await openDesk();
  await expect(page.getByRole('listitem')).toHaveText([
    /Daniel Cohen.*Due yesterday/,
    /Amelia Hart.*Confirmed/,
  ]);
});

test('an overdue departure is first and marked', async ({ addStay, openDesk }) => {
  await addStay({ from: -3, to: 0, isInHouse: true });
  await addStay({ from: -5, to: -2, unitIndex: 1, isInHouse: true, guest_name: 'Priya Nair' });
  const page = await openDesk('Departures');
  await expect(page.getByRole('listitem')).toHaveText([
    /Priya Nair.*2 days overdue/,
    /Amelia Hart.*Leaves today/,
  ]);
});

test("tomorrow's arrivals are one tap away", async ({ addStay, openDesk }) => {
  await addStay({ from: 1 });
  const page = await openDesk();
  await getButton(page, 'Tomorrow (1)').click();
  await expect(getCard(page)).toBeVisible();
});

test('owner stays that start or end today appear live', async ({ owner, property, openDesk }) => {
  const page = await openDesk();
  await owner.addBlocks(property, { reason: 'owner_stay' });
  await owner.addBlocks(property, {
    reason: 'owner_stay',
    start_date: owner.getDate(-2),
    end_date: owner.getDate(0),
  });
  await expect(getVisibleText(page, 'Owner stay starts today')).toBeVisible();
  await getSegment(page, 'Departures').click();
  await expect(getVisibleText(page, 'Owner stay ends today')).toBeVisible();
});

test('an owner stay opens its block', async ({ owner, property, openDesk }) => {
  await owner.addBlocks(property, { reason: 'owner_stay', note: 'Family visit' });
  const page = await openDesk();
  await getButton(page, /^Owner stay starts today/).click();
  await expect(page.getByLabel('Note (optional)')).toHaveValue('Family visit');
});

test('a walk-in is added from a list that has arrivals', async ({ addStay, openDesk }) => {
  await addStay();
  const page = await openDesk();
  await getButton(page, 'Add a walk-in').click();
  await expect(page.getByRole('heading', { name: 'New booking' })).toBeVisible();
});

test('a note added elsewhere appears live on the card', async ({ owner, addStay, openDesk }) => {
  const { id, version } = await addStay();
  const page = await openDesk();
  await owner.request('PATCH', `/bookings/${id}`, { version, notes: 'Flight delayed' });
  await expect(getCard(page)).toContainText('Flight delayed');
});

test('an empty list says what will appear in it', async ({ owner, openDesk }) => {
  await owner.addProperty();
  const page = await openDesk();
  await expect(page.getByRole('heading', { name: 'No arrivals to check in' })).toBeVisible();
});
