const { API_URL } = require('./support/addresses');
const { dropNextWriteResponse, getButton, pressButton, signInThroughPopup } = require('./support/app');
const { addHotel, getDay, getNextMonthDate, openCalendar } = require('./support/calendar');
const { expect, test } = require('./support/fixtures');

const submitBlock = (page) => pressButton(page.getByRole('dialog'), 'Block dates');

async function openNewBlock(openDevice, account) {
  const page = await openCalendar(openDevice, account);
  await pressButton(page, 'Block dates');
  return page;
}

async function loadBlocks(owner) {
  const path = `/blocks?scope=all&from=${owner.getDate(0)}&to=${owner.getDate(90)}`;
  return (await owner.request('GET', path)).items;
}

test('a block is saved with its reason, chosen unit and note', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openNewBlock(openDevice, owner);

  await page.getByRole('radio', { name: 'Maintenance' }).click();
  await page.getByRole('checkbox', { name: 'Terrace' }).click();
  await page.getByLabel('Note (optional)').fill('New boiler');
  await submitBlock(page);

  await expect(getButton(page, /^Maintenance · Terrace .* New boiler/)).toBeVisible();
});

test('the dates of a block can be changed in its sheet', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openNewBlock(openDevice, owner);

  await pressButton(page, /^Dates, /);
  const picker = page.getByRole('dialog', { name: 'Dates to block' });
  await pressButton(picker, 'Next month');
  await getDay(picker, 5).click();
  await getDay(picker, 8).click();
  await pressButton(picker, 'Use these dates');
  await submitBlock(page);

  await expect
    .poll(() => loadBlocks(owner))
    .toMatchObject([{ start_date: getNextMonthDate(owner, 5), end_date: getNextMonthDate(owner, 8) }]);
});

test('units of a large hotel are chosen from a searchable list', async ({ openDevice, owner }) => {
  await addHotel(owner, 100);
  const page = await openNewBlock(openDevice, owner);

  await pressButton(page, 'Units, All units');
  await page.getByRole('checkbox', { name: 'Room 2', exact: true }).click();
  await page.getByRole('dialog', { name: 'Units' }).getByPlaceholder('Search').fill('87');
  await page.getByRole('checkbox', { name: 'Room 87' }).click();
  await pressButton(page, 'Done');
  await submitBlock(page);

  await expect
    .poll(async () => (await loadBlocks(owner)).map((block) => block.unit_name).sort())
    .toEqual(['Room 2', 'Room 87']);
});

test('a block can be edited', async ({ openDevice, owner }) => {
  await owner.addBlocks(await owner.addProperty());
  const page = await openCalendar(openDevice, owner);

  await pressButton(page, /^Maintenance · all units/);
  await page.getByRole('radio', { name: 'Enhancement' }).click();
  await pressButton(page, 'Save changes');

  await expect(getButton(page, /^Enhancement · all units/)).toBeVisible();
});

test('a block is removed after a confirmation', async ({ openDevice, owner }) => {
  await owner.addBlocks(await owner.addProperty());
  const page = await openCalendar(openDevice, owner);

  await pressButton(page, /^Maintenance · all units/);
  await pressButton(page, 'Remove');
  await pressButton(page, 'Remove block');

  await expect(page.getByText(/^Nothing is blocked/)).toBeVisible();
});

test('a conflict links to the booking, and the form returns as it was', async ({ openDevice, owner }) => {
  const { units } = await owner.addProperty();
  const booking = await owner.addBooking(units[0]);
  const page = await openNewBlock(openDevice, owner);
  await page.getByLabel('Note (optional)').fill('Family visit');
  await submitBlock(page);

  await expect(page.getByText(/^Garden is booked by Amelia Hart/)).toBeVisible();
  await pressButton(page, 'View');
  await expect(page.getByRole('heading', { name: `Booking ${booking.reference}` })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByLabel('Note (optional)')).toHaveValue('Family visit');
});

test('a conflict links to the other block, whose removal lets the form save', async ({
  openDevice,
  owner,
}) => {
  await owner.addBlocks(await owner.addProperty());
  const page = await openNewBlock(openDevice, owner);
  await submitBlock(page);

  await pressButton(page, 'View');
  await pressButton(page.getByRole('dialog', { name: 'Edit block' }), 'Remove');
  await pressButton(page, 'Remove block');
  await submitBlock(page);

  await expect.poll(() => loadBlocks(owner)).toMatchObject([{ reason: 'owner_stay' }]);
});

test('a retry after a lost response saves once', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openNewBlock(openDevice, owner);
  await dropNextWriteResponse(page);
  await submitBlock(page);
  await expect(page.getByText(/taking too long/)).toBeVisible();
  await submitBlock(page);

  await expect(page.getByText('1 night blocked')).toBeVisible();
  expect(await loadBlocks(owner)).toHaveLength(1);
});

test('closing an edited block asks before discarding', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openNewBlock(openDevice, owner);
  await page.getByLabel('Note (optional)').fill('Family visit');

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');

  await expect(page.getByLabel('Note (optional)')).toHaveValue('Family visit');
});

test('a block cannot be saved offline', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openNewBlock(openDevice, owner);

  await page.context().setOffline(true);

  await expect(getButton(page.getByRole('dialog'), 'Block dates')).toBeDisabled();
});

test('an unsaved block returns after the session expires', async ({ openDevice, owner }) => {
  await owner.addProperty();
  const page = await openNewBlock(openDevice, owner);
  await page.getByLabel('Note (optional)').fill('Family visit');
  await owner.request('POST', '/auth/logout', { refresh_token: owner.tokens.refresh_token });
  await page.route(`${API_URL}/blocks`, (route) => route.fulfill({ status: 401, json: {} }), { times: 1 });

  await submitBlock(page);
  await signInThroughPopup(page, owner.email);

  await expect(page.getByLabel('Note (optional)')).toHaveValue('Family visit');
});
