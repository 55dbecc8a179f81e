const { readFile } = require('node:fs/promises');
const { expect } = require('@playwright/test');

const { Account } = require('./account');
const { API_URL } = require('./addresses');
const { openTab } = require('./app');

/** The card of tonight's revenue and occupancy on the Dashboard. */
function getTonightCard(page) {
  return page.getByRole('button', { name: /^Tonight's room revenue/ });
}

/** The tappable figures whose text starts with `label`. */
function getMetric(page, label) {
  return page.getByRole('button', { name: new RegExp(`^${label}`) });
}

function selectSegment(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

function openRevenueHistory(page) {
  return getTonightCard(page).click();
}

function openPerformance(page) {
  return page.getByRole('button', { name: 'Performance' }).click();
}

async function openExport(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Export/ }).click();
}

/** The date on `day` of the month that is `monthOffset` months from the organisation's current one. */
function getMonthDate(account, monthOffset, day) {
  const today = new Date(account.getDate());
  const date = new Date(Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + monthOffset, day));
  return date.toISOString().slice(0, 10);
}

/** Adds a stay of one night on the first of the month, which has always elapsed. */
function addFirstNight(account, unit, { monthOffset = 0, ...values } = {}) {
  const [checkIn, checkOut] = [1, 2].map((day) => getMonthDate(account, monthOffset, day));
  return account.addBooking(unit, { check_in: checkIn, check_out: checkOut, ...values });
}

/** Adds a confirmed stay from `firstDay` of next month, whose nights are all booked ahead. */
function addNextMonthStay(account, unit, { firstDay = 1, nightCount = 3, ...values } = {}) {
  const [checkIn, checkOut] = [firstDay, firstDay + nightCount].map((day) => getMonthDate(account, 1, day));
  return account.addBooking(unit, { check_in: checkIn, check_out: checkOut, ...values });
}

function expectTonightRevenue(page, amount) {
  return expect(getTonightCard(page).getByText(amount, { exact: true })).toBeVisible();
}

function expectOccupancy(page, percent) {
  return expect(page.getByRole('img', { name: `Occupancy tonight, ${percent}` })).toBeVisible();
}

function getDayRows(page) {
  return page.getByRole('button', { name: /^\w{3} \d+ \w{3} / });
}

async function openNextMonth(page) {
  await openRevenueHistory(page);
  await page.getByRole('button', { name: 'Next month' }).click();
}

function getNextMonthRow(page, owner) {
  const name = new Date(getMonthDate(owner, 1, 1)).toLocaleDateString('en', {
    month: 'long',
    timeZone: 'UTC',
  });
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

/** Resolves with the owner of a new organisation and the units of its only property. */
async function createOwnerWithUnits(organisationValues) {
  const owner = await Account.signIn();
  await owner.addOrganisation(organisationValues);
  return { owner, units: (await owner.addProperty()).units };
}

/** Leaves the requests to `path` unanswered. */
function stallRequests(page, path) {
  return page.route(`${API_URL}${path}?*`, () => {});
}

function failRequests(page, path) {
  return page.route(`${API_URL}${path}?*`, (route) => route.fulfill({ status: 500 }));
}

/** Clicks `button` and resolves with the shared file's name and text. */
async function readSharedFile(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return { fileName: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

module.exports = {
  addFirstNight,
  addNextMonthStay,
  createOwnerWithUnits,
  expectOccupancy,
  expectTonightRevenue,
  failRequests,
  getDayRows,
  getMetric,
  getMonthDate,
  getNextMonthRow,
  getTonightCard,
  openExport,
  openNextMonth,
  openPerformance,
  openRevenueHistory,
  readSharedFile,
  selectSegment,
  stallRequests,
};
