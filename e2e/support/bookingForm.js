const { getButton, openTab } = require('./app');
const { expect, test: baseTest } = require('./frontDesk');

const DAY_FORMAT = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

function getInput(page, label) {
  return page.getByRole('textbox', { name: label });
}

/** A field that opens a picker. Its name is the label, then the chosen value. */
function getPicker(page, label) {
  return page.getByRole('button', { name: new RegExp(`^${label}[^,]*,`) });
}

function getFeedRow(page, guestName) {
  return page.getByTestId('booking-feed').getByRole('button').filter({ hasText: guestName });
}

async function chooseOption(page, label, name) {
  await getPicker(page, label).click();
  await page.getByRole('dialog').getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function chooseDay(page, date, shownDate) {
  if (date.slice(0, 7) > shownDate.slice(0, 7)) await getButton(page, 'Next month').click();
  await page.getByRole('button', { name: new RegExp(` ${DAY_FORMAT.format(new Date(date))}`) }).click();
}

/** Picks the nights from `from` to `to` days after today, in a form whose check-in is still today. */
async function chooseDates(page, account, from, to) {
  await getPicker(page, 'Check-in').click();
  await chooseDay(page, account.getDate(from), account.getDate(0));
  await chooseDay(page, account.getDate(to), account.getDate(from));
  await getButton(page, 'Use these dates').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function fillGuest(page, { name = 'Sofia Almeida', phone = '07400 123456', amount = '590' } = {}) {
  await getInput(page, 'Guest name').fill(name);
  await getInput(page, 'Phone').fill(phone);
  await getInput(page, 'Total room revenue').fill(amount);
}

function pressSave(page) {
  return getButton(page, 'Save booking').click();
}

async function saveBooking(page) {
  await pressSave(page);
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
}

async function openNewBookingForm(page) {
  await openTab(page, 'Bookings');
  await getButton(page, 'New booking').click();
  await expect(getInput(page, 'Guest name')).toBeVisible();
  return page;
}

async function openEditForm(page, guestName = 'Amelia Hart') {
  await openTab(page, 'Bookings');
  await page.getByRole('searchbox').fill(guestName);
  await getFeedRow(page, guestName).click();
  await page.getByRole('button', { name: /^Edit/ }).click();
  await expect(getInput(page, 'Notes')).toBeVisible();
  return page;
}

async function listBookings(account) {
  return (await account.request('GET', '/bookings')).items;
}

const test = baseTest.extend({
  /** Opens a new booking on a new device, with the Garden unit and every required field filled in. */
  openFilledForm: async ({ owner, property, openDevice }, use) =>
    use(async (guest) => {
      const page = await openNewBookingForm(await openDevice(owner));
      await chooseOption(page, 'Unit', property.units[0].name);
      await fillGuest(page, guest);
      return page;
    }),

  /** Opens the owner's Bookings tab on a new device. */
  openFeed: async ({ owner, openDevice }, use) =>
    use(async (account = owner) => {
      const page = await openDevice(account);
      await openTab(page, 'Bookings');
      return page;
    }),
});

module.exports = {
  chooseDates,
  chooseOption,
  expect,
  fillGuest,
  getFeedRow,
  getInput,
  getPicker,
  listBookings,
  openEditForm,
  openNewBookingForm,
  pressSave,
  saveBooking,
  test,
};
