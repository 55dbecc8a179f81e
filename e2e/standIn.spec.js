const { openRevenueHistory, selectSegment } = require('./support/analytics');
const { getButton, openTab } = require('./support/app');
const { getInput, openEditForm, saveBooking } = require('./support/bookingForm');
const { getCard, getField, getSegment, openFrontDesk } = require('./support/frontDesk');
const { expect, test } = require('./support/standIn');

test('the stand-in serves Revenue history', async ({ page }) => {
  await openRevenueHistory(page);
  await selectSegment(page, 'Monthly');
  await expect(page.getByRole('button', { name: /Occupancy.*ADR\s€180/ }).first()).toBeVisible();
});

test('the stand-in checks a guest in', async ({ page }) => {
  await openFrontDesk(page);
  await getButton(getCard(page), 'Check in').click();
  await expect(getSegment(page, 'In-house')).toHaveText('In-house 3');
});

test('the stand-in edits a booking', async ({ page }) => {
  await openEditForm(page);
  await getInput(page, 'Notes').fill('Vegetarian');
  await saveBooking(page);
  await expect(getField(page, 'Notes').first()).toContainText('Vegetarian');
});

test('the stand-in blocks dates', async ({ page }) => {
  await openTab(page, 'Calendar');
  await openTab(page, 'Month');
  await getButton(page, 'Block dates').click();
  await page.getByRole('radio', { name: 'Maintenance' }).click();
  await page.getByRole('checkbox', { name: 'Loft' }).click();
  await getButton(page.getByRole('dialog'), 'Block dates').click();
  await expect(page.getByRole('button', { name: /^Maintenance · Loft/ })).toBeVisible();
});
