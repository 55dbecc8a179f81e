const { dropNextWriteResponse, getButton } = require('./support/app');
const { chooseOption, saveBooking } = require('./support/bookingForm');
const {
  chooseMenuAction,
  expect,
  getCard,
  getField,
  getHistoryEntries,
  getVisibleText,
  openBooking,
  test,
} = require('./support/frontDesk');

const FIVE_NIGHT_STAY = { from: -2, to: 3, isInHouse: true, room_revenue: '1000' };

async function openSheet(page, buttonName) {
  await getButton(getCard(page), buttonName).click();
  return page.getByRole('dialog');
}

test.describe('early check-out', () => {
  for (const [option, total] of [
    ['Full amount', '€1,000.00'],
    ['Pro rata', '€400.00'],
  ]) {
    test(`${option} shortens the stay for ${total} on a second device`, async ({ addStay, openDesk }) => {
      await addStay(FIVE_NIGHT_STAY);
      const secondPage = await openBooking(await openDesk('In-house'));
      const sheet = await openSheet(await openDesk('In-house'), 'Check out');
      await sheet.getByRole('radio', { name: option }).click();
      await getButton(sheet, 'Check out').click();
      await expect(getVisibleText(secondPage, '2 nights')).toBeVisible();
      await expect(getField(secondPage, 'Room revenue')).toContainText(total);
    });
  }

  for (const [currency, total, expectedTotal] of [
    ['JPY', '10001', '4000'],
    ['IDR', '12750000000.01', '5100000000.00'],
  ]) {
    test(`Pro rata is rounded to the precision of ${currency}`, async ({ owner, addStay, openDesk }) => {
      await owner.request('PATCH', `/orgs/${owner.organisation.id}`, { currency });
      const { id } = await addStay({ ...FIVE_NIGHT_STAY, room_revenue: total });
      const sheet = await openSheet(await openDesk('In-house'), 'Check out');
      await sheet.getByRole('radio', { name: 'Pro rata' }).click();
      await getButton(sheet, 'Check out').click();
      await expect
        .poll(() => owner.request('GET', `/bookings/${id}`))
        .toMatchObject({ room_revenue: expectedTotal });
    });
  }

  test('a typed amount becomes the total', async ({ addStay, openDesk }) => {
    await addStay(FIVE_NIGHT_STAY);
    const page = await openBooking(await openDesk('In-house'));
    await getButton(page, 'Check out').click();
    await page.getByRole('radio', { name: 'Another amount' }).click();
    await page.getByLabel('Amount for the whole stay').fill('612.50');
    await getButton(page.getByRole('dialog'), 'Check out').click();
    await expect(getField(page, 'Room revenue')).toContainText('€612.50');
  });

  test('closing the sheet asks before discarding a typed amount', async ({ addStay, openDesk }) => {
    await addStay(FIVE_NIGHT_STAY);
    const page = await openDesk('In-house');
    await openSheet(page, 'Check out');
    await page.getByRole('radio', { name: 'Another amount' }).click();
    await page.getByLabel('Amount for the whole stay').fill('600');
    await getButton(page, 'Close').click();
    await getButton(page, 'Keep editing').click();
    await expect(page.getByLabel('Amount for the whole stay')).toHaveValue('600');
  });

  test('an empty typed amount is refused', async ({ addStay, openDesk }) => {
    await addStay(FIVE_NIGHT_STAY);
    const sheet = await openSheet(await openDesk('In-house'), 'Check out');
    await sheet.getByRole('radio', { name: 'Another amount' }).click();
    await getButton(sheet, 'Check out').click();
    await expect(sheet).toContainText('Enter the amount for the whole stay.');
  });
});

test.describe('extend', () => {
  test('added nights keep the nightly rate on a second device', async ({ addStay, openDesk }) => {
    await addStay(FIVE_NIGHT_STAY);
    const secondPage = await openBooking(await openDesk('In-house'));
    const sheet = await openSheet(await openDesk('In-house'), 'Extend');
    await getButton(sheet, 'Increase Extra nights').click();
    await getButton(sheet, /^Extend to/).click();
    await expect(getVisibleText(secondPage, '7 nights')).toBeVisible();
    await expect(getField(secondPage, 'Room revenue')).toContainText('€1,400.00');
  });

  test('a retry after a lost response adds the night once', async ({ owner, addStay, openDesk }) => {
    const { id } = await addStay(FIVE_NIGHT_STAY);
    const page = await openDesk('In-house');
    const sheet = await openSheet(page, 'Extend');
    await dropNextWriteResponse(page);
    await getButton(sheet, /^Extend to/).click();
    await expect(sheet.getByRole('radio', { name: /^Keep the total/ })).toContainText('€1,200');
    await getButton(sheet, /^Extend to/).click();
    await expect(sheet).toBeHidden();
    expect(await owner.request('GET', `/bookings/${id}`)).toMatchObject({
      night_count: 6,
      room_revenue: '1200.00',
    });
  });

  test('a stay whose next night is taken extends in another unit', async ({ addStay, openDesk }) => {
    await addStay(FIVE_NIGHT_STAY);
    await addStay({ from: 3, to: 5, guest_name: 'Marta Ruiz' });
    const page = await openBooking(await openDesk('In-house'));
    await chooseMenuAction(page, 'Extend stay');
    await getButton(page, /^Extend to/).click();
    await getButton(page, 'Extend in another unit').click();
    await chooseOption(page, 'Unit', /Terrace.*Free/);
    await saveBooking(page);
    await expect(getField(page, 'Units')).toContainText(/Garden.*2 nights.*Terrace.*4 nights/);
    await expect(getField(page, 'Room revenue')).toContainText('€1,200.00');
  });

  test('a refusal is cleared when the night count changes', async ({ addStay, openDesk }) => {
    await addStay(FIVE_NIGHT_STAY);
    await addStay({ from: 4, to: 5, guest_name: 'Marta Ruiz' });
    const sheet = await openSheet(await openDesk('In-house'), 'Extend');
    await getButton(sheet, 'Increase Extra nights').click();
    await getButton(sheet, /^Extend to/).click();
    await expect(sheet.getByRole('alert')).toBeVisible();
    await getButton(sheet, 'Decrease Extra nights').click();
    await expect(sheet.getByRole('alert')).toBeHidden();
  });

  test('a taken night names the booking that holds it', async ({ addStay, openDesk }) => {
    await addStay(FIVE_NIGHT_STAY);
    await addStay({ from: 3, to: 5, guest_name: 'Marta Ruiz' });
    const page = await openDesk('In-house');
    const sheet = await openSheet(page, 'Extend');
    await getButton(sheet, /^Extend to/).click();
    await expect(sheet.getByRole('alert')).toContainText('Garden is booked by Marta Ruiz');
    await getButton(sheet, 'View').click();
    await expect(page.getByRole('heading', { name: 'Marta Ruiz' })).toBeVisible();
  });
});

test.describe('move', () => {
  async function openMoveScreen(page) {
    await chooseMenuAction(await openBooking(page), 'Move to another unit');
    return page;
  }

  test('an in-house guest keeps past nights in the old unit on a second device', async ({
    addStay,
    openDesk,
  }) => {
    await addStay(FIVE_NIGHT_STAY);
    const secondPage = await openBooking(await openDesk('In-house'));
    const page = await openMoveScreen(await openDesk('In-house'));
    await getButton(page, /^Terrace/).click();
    await getButton(page, 'Move guest').click();
    await expect(getField(secondPage, 'Units')).toContainText(/Garden.*2 nights.*Terrace.*3 nights/);
    await expect(getField(secondPage, 'Room revenue')).toContainText('€1,000.00');
  });

  test('in a full house two guests swap units on a second device', async ({ addStay, openDesk }) => {
    await addStay(FIVE_NIGHT_STAY);
    await addStay({ from: -1, unitIndex: 1, isInHouse: true, guest_name: 'Kenji Sato' });
    const secondPage = await openDesk('In-house');
    const page = await openMoveScreen(await openDesk('In-house'));
    await getButton(page, /^Terrace.*Kenji Sato/).click();
    await getButton(page, 'Swap units').click();
    await expect(getCard(secondPage)).toContainText('Terrace');
    await expect(getCard(secondPage, 'Kenji Sato')).toContainText('Garden');
  });

  test('a guest who is due out can move', async ({ addStay, openDesk }) => {
    await addStay({ from: -2, to: 0, isInHouse: true });
    const page = await openMoveScreen(await openDesk('Departures'));
    await getButton(page, /^Terrace/).click();
    await getButton(page, 'Move guest').click();
    await expect(getHistoryEntries(page).first()).toContainText('Garden → Terrace');
  });

  test('a unit blocked meanwhile becomes unavailable', async ({ owner, property, addStay, openDesk }) => {
    await addStay();
    const page = await openMoveScreen(await openDesk());
    await expect(getButton(page, /^Terrace/)).toBeEnabled();
    await owner.addBlocks(property, { unit_ids: [property.units[1].id] });
    await expect(getButton(page, /^Terrace.*Blocked/)).toBeDisabled();
  });

  test('a refused swap names the conflicting booking', async ({ addStay, openDesk }) => {
    await addStay();
    await addStay({ from: 3, to: 5, guest_name: 'Marta Ruiz' });
    await addStay({ to: 5, unitIndex: 1, guest_name: 'Kenji Sato' });
    const page = await openMoveScreen(await openDesk());
    await getButton(page, /^Terrace/).click();
    await getButton(page, 'Swap units').click();
    await expect(page.getByRole('alert')).toContainText('Garden is booked by Marta Ruiz');
  });
});
