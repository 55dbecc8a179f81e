const { openRevenueHistory } = require('./support/analytics');
const { getButton, openTab, signInThroughPopup } = require('./support/app');
const { getFeedRow, getInput, pressSave, saveBooking } = require('./support/bookingForm');
const { getVisibleText } = require('./support/frontDesk');
const { expect, fillSampleBooking, OWNER_EMAIL, test } = require('./support/standIn');

// Longer than the app's request timeout of 15 s.
const LONG_DELAY_SECONDS = 120;
const TIMEOUT_MESSAGE = 'Pergola is taking too long to answer. Please try again.';
const SERVER_ERROR_MESSAGE = 'Something went wrong on our side. Please try again.';

function expectTimeoutMessage(page) {
  return expect(getVisibleText(page, TIMEOUT_MESSAGE)).toBeVisible({ timeout: 30_000 });
}

/** Sets the switches as the save leaves the device, so that no background request meets them first. */
function setSwitchesOnSave(page, setSwitches, switches) {
  const handleRoute = (route) => setSwitches(switches).then(() => route.continue());
  return page.route('**/bookings', handleRoute, { times: 1 });
}

test('a save that meets a 401 succeeds after a silent refresh', async ({ page, setSwitches }) => {
  await fillSampleBooking(page);
  await setSwitchesOnSave(page, setSwitches, { access_token_expired: true });
  await saveBooking(page);
  await expect(page.getByRole('heading', { name: 'Sofia Almeida' })).toBeVisible();
});

test('after a refused refresh, signing in returns to the unsaved form', async ({ page, setSwitches }) => {
  await fillSampleBooking(page);
  await setSwitchesOnSave(page, setSwitches, { access_token_expired: true, refresh_token_expired: true });
  await pressSave(page);
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await signInThroughPopup(page, OWNER_EMAIL);
  await expect(getInput(page, 'Guest name')).toHaveValue('Sofia Almeida');
});

test("a 409 links to the conflicting booking, and Back keeps the form's values", async ({
  page,
  setSwitches,
}) => {
  await fillSampleBooking(page);
  await setSwitches({ conflict: true });
  await pressSave(page);
  await getButton(page, 'View').click();
  await expect(page.getByRole('heading', { name: 'Amelia Hart' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getInput(page, 'Guest name')).toHaveValue('Sofia Almeida');
});

test('a screen whose load met a 500 recovers with Retry', async ({ page, setSwitches }) => {
  await setSwitches({ server_error: true });
  await openRevenueHistory(page);
  await expect(getVisibleText(page, SERVER_ERROR_MESSAGE)).toBeVisible();
  await setSwitches({});
  await getButton(page, 'Retry').click();
  await expect(page.getByTestId('chart-bar').first()).toBeVisible();
});

test('a form whose save met a 500 says so, and saves on the next attempt', async ({ page, setSwitches }) => {
  await fillSampleBooking(page);
  await setSwitches({ server_error: true });
  await pressSave(page);
  await expect(getVisibleText(page, SERVER_ERROR_MESSAGE)).toBeVisible();
  await setSwitches({});
  await saveBooking(page);
});

test('a slow load shows its skeleton, then times out', async ({ page, setSwitches }) => {
  await setSwitches({ read_delay_seconds: LONG_DELAY_SECONDS });
  await openRevenueHistory(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await expectTimeoutMessage(page);
});

test('a save that timed out is saved once by its retry', async ({ page, setSwitches }) => {
  await fillSampleBooking(page);
  await setSwitches({ write_delay_seconds: LONG_DELAY_SECONDS });
  await pressSave(page);
  await expectTimeoutMessage(page);
  await setSwitches({});
  await saveBooking(page);
  await page.reload();
  await openTab(page, 'Bookings');
  await expect(getFeedRow(page, 'Sofia Almeida')).toHaveCount(1);
});
