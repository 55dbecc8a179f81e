const { getButton, openTab } = require('./app');
const { test: baseTest, expect } = require('./fixtures');

function getCard(page, guestName = 'Amelia Hart') {
  return page.getByRole('listitem').filter({ hasText: guestName });
}

function getSegment(page, name) {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) });
}

function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** The row of a booking's details that starts with `label`. */
function getField(page, label) {
  return getVisibleText(page, label).locator('..');
}

function getHistoryEntries(page) {
  return page.getByRole('list', { name: 'History' }).getByRole('listitem');
}

async function openFrontDesk(page, segment = 'Arrivals') {
  await openTab(page, 'Front desk');
  // The count appears once the lists have loaded.
  await expect(getSegment(page, segment)).toHaveText(/\d$/);
  await getSegment(page, segment).click();
  return page;
}

async function openBooking(page, guestName = 'Amelia Hart') {
  await getCard(page, guestName).getByText(guestName).click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  return page;
}

async function chooseMenuAction(page, name) {
  await getButton(page, 'More actions').click();
  await getButton(page.getByRole('dialog'), name).click();
}

const test = baseTest.extend({
  property: async ({ owner }, use) => use(await owner.addProperty()),

  /** `addStay({ from, to, unitIndex, isInHouse, ...values })` adds a booking; dates are days from today. */
  addStay: async ({ owner, property }, use) =>
    use(async ({ from = 0, to = 3, unitIndex = 0, isInHouse = false, ...values } = {}) => {
      const dates = { check_in: owner.getDate(from), check_out: owner.getDate(to) };
      const booking = await owner.addBooking(property.units[unitIndex], { ...dates, ...values });
      return isInHouse ? owner.transitionBooking(booking, 'in_house') : booking;
    }),

  /** Opens a segment of the owner's front desk on a new device. */
  openDesk: async ({ owner, openDevice }, use) =>
    use(async (segment) => openFrontDesk(await openDevice(owner), segment)),
});

module.exports = {
  chooseMenuAction,
  expect,
  getCard,
  getField,
  getHistoryEntries,
  getSegment,
  getVisibleText,
  openBooking,
  openFrontDesk,
  test,
};
