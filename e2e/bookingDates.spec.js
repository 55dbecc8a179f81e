const { getButton } = require('./support/app');
const {
  chooseDates,
  expect,
  getInput,
  getPicker,
  listBookings,
  openEditForm,
  saveBooking,
  test,
} = require('./support/bookingForm');
const { getDay, getNextMonthDate } = require('./support/calendar');

function addNextMonthStay(owner, unit) {
  return owner.addBooking(unit, {
    check_in: getNextMonthDate(owner, 10),
    check_out: getNextMonthDate(owner, 13),
  });
}

test('the check-out changes with one tap on a day', async ({ owner, property, openDevice }) => {
  await addNextMonthStay(owner, property.units[0]);
  const page = await openEditForm(await openDevice(owner));
  await getPicker(page, 'Check-out').click();
  await getDay(page, 15).click();
  await getButton(page, 'Use these dates').click();
  await expect(getPicker(page, 'Check-out')).toHaveAccessibleName(/^Check-out · 5 nights/);
});

test("the picker marks the unit's taken nights, and not the check-out day", async ({
  owner,
  property,
  openFilledForm,
}) => {
  await addNextMonthStay(owner, property.units[0]);
  const page = await openFilledForm();
  await getPicker(page, 'Check-in').click();
  await getButton(page, 'Next month').click();
  await expect(getButton(page, /, Taken$/)).toHaveText([/^10/, /^11/, /^12/]);
});

test('a longer stay is offered the total at the same nightly rate', async ({
  owner,
  addStay,
  openDevice,
}) => {
  await addStay({ room_revenue: '900' });
  const page = await openEditForm(await openDevice(owner));
  await chooseDates(page, owner, 0, 5);
  await getButton(page, 'Update total').click();
  await saveBooking(page);
  expect(await listBookings(owner)).toMatchObject([{ night_count: 5, room_revenue: '1500.00' }]);
});

test('typing a total dismisses the offer', async ({ owner, addStay, openDevice }) => {
  await addStay();
  const page = await openEditForm(await openDevice(owner));
  await chooseDates(page, owner, 0, 5);
  await expect(getButton(page, 'Update total')).toBeVisible();
  await getInput(page, 'Total room revenue').fill('1400');
  await expect(getButton(page, 'Update total')).toBeHidden();
});
