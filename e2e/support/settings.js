const { API_URL } = require('./addresses');
const { getButton, openTab } = require('./app');

const getTextField = (page, name) => page.getByRole('textbox', { name, exact: true });

/** A list row, whose accessible name contains its title and subtitle. */
const getRow = (page, text) =>
  page.getByRole('button').filter({ has: page.getByText(text, { exact: true }), visible: true });

async function openSetting(page, title) {
  await openTab(page, 'Settings');
  await getRow(page, title).click();
}

async function openProperty(page, name = 'Casa do Farol') {
  await openSetting(page, 'Properties');
  await getRow(page, name).click();
}

async function openUnit(page, name = 'Garden') {
  await openProperty(page);
  await getRow(page, name).click();
}

function confirmDialog(page, label) {
  return getButton(page.getByRole('dialog'), label).click();
}

/** Chooses the first search result of the picker with this label. */
async function selectOption(page, label, searchText) {
  await page.getByRole('button', { name: `${label}, ` }).click();
  const sheet = page.getByRole('dialog', { name: label });
  await sheet.getByPlaceholder('Search').fill(searchText);
  await sheet.getByRole('radio', { name: searchText }).first().click();
  await sheet.waitFor({ state: 'hidden' });
}

/** Completes the form of a new organisation. The time zone stays the device's. */
async function submitOrganisation(page, { name, currency }) {
  await getTextField(page, 'Organisation name').fill(name);
  await selectOption(page, 'Currency', currency);
  await getButton(page, 'Create organisation').click();
}

/** Completes the form of a new property with the units "Room 1" to "Room <lastNumber>". */
async function submitNumberedProperty(page, { name, lastNumber }) {
  await getTextField(page, 'Property name').fill(name);
  await page.getByRole('radio', { name: 'Numbered rooms' }).click();
  await getTextField(page, 'Last number').fill(String(lastNumber));
  await getButton(page, 'Save property').click();
}

/** Takes a user without an organisation to the Dashboard of a EUR property with "Room 1" and "Room 2". */
async function onboardOwner(page) {
  await submitOrganisation(page, { name: 'Costa Stays', currency: 'EUR' });
  await getButton(page, 'Add property').click();
  await submitNumberedProperty(page, { name: 'Casa do Farol', lastNumber: 2 });
}

/** Lets the next POST to `path` reach the server, and replaces its response with a 500. */
function failNextResponse(page, path) {
  let hasFailed = false;
  return page.route(API_URL + path, async (route) => {
    if (hasFailed || route.request().method() !== 'POST') return route.fallback();
    hasFailed = true;
    await route.fetch();
    return route.fulfill({
      status: 500,
      json: { code: 'internal_error' },
      headers: { 'Access-Control-Allow-Origin': '*' },
    });
  });
}

module.exports = {
  confirmDialog,
  failNextResponse,
  getRow,
  getTextField,
  onboardOwner,
  openProperty,
  openSetting,
  openUnit,
  selectOption,
  submitNumberedProperty,
  submitOrganisation,
};
