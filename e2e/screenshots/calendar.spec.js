const { API_URL } = require('../support/addresses');
const { openTab, pressButton } = require('../support/app');
const { addHotel, dragOverDays, getDay, openCalendar, scrollTimeline } = require('../support/calendar');
const { captureScreen, expect, test } = require('../support/screenshots');

const LONG_NAME = 'Maria Guadalupe de los Santos Fernández-Villanueva y Montenegro '.repeat(2).slice(0, 100);

test('month and block sheet', async ({ openDevice, demoOwner }) => {
  const page = await openCalendar(openDevice, demoOwner);
  await captureScreen(page, 'calendar-property-prompt');
  await pressButton(page, /Casa do Farol/);
  await expect(getDay(page, 14)).toBeVisible();
  await captureScreen(page, 'calendar-month');
  await pressButton(page, /, Today/);
  await captureScreen(page, 'calendar-day');
  await pressButton(page, 'Close');
  await dragOverDays(page, 25, 28);
  await captureScreen(page, 'calendar-drag');
  await page.mouse.up();
  await captureScreen(page, 'block-sheet');
});

test('timeline', async ({ openDevice, demoOwner }) => {
  const page = await openCalendar(openDevice, demoOwner, 'Timeline');
  await expect(page.getByTestId('timeline-row').first()).toBeVisible();
  await captureScreen(page, 'timeline');
  await scrollTimeline(page, { left: 850, top: 200 });
  await page.waitForResponse(/\/calendar\?/);
  await captureScreen(page, 'timeline-scrolled');
});

test('long names, conflict and offline', async ({ openDevice, owner }) => {
  const property = await owner.addProperty({ name: LONG_NAME, unitNames: [LONG_NAME, 'Loft', 'Terrace'] });
  await owner.addBooking(property.units[1], { guest_name: LONG_NAME });
  await owner.addBlocks(property, {
    unit_ids: [property.units[2].id],
    end_date: owner.getDate(2),
    note: LONG_NAME,
  });
  await owner.addBlocks(property, {
    start_date: owner.getDate(4),
    end_date: owner.getDate(7),
    reason: 'owner_stay',
  });
  const page = await openCalendar(openDevice, owner);
  await pressButton(page, /, Today/);
  await captureScreen(page, 'calendar-day-long-names');
  await pressButton(page, 'Block night');
  await pressButton(page.getByRole('dialog'), 'Block dates');
  await expect(page.getByRole('button', { name: 'View' })).toBeVisible();
  await captureScreen(page, 'block-conflict');
  await pressButton(page, 'Close');
  await page.context().setOffline(true);
  await captureScreen(page, 'calendar-offline');
  await page.context().setOffline(false);
  await openTab(page, 'Timeline');
  await expect(page.getByTestId('timeline-row').first()).toBeVisible();
  await captureScreen(page, 'timeline-long-names');
  await pressButton(page, /^Maintenance, Blocked/);
  await captureScreen(page, 'block-edit');
  await pressButton(page, 'Remove');
  await captureScreen(page, 'block-remove');
});

test('unit list', async ({ openDevice, owner }) => {
  await addHotel(owner, 100);
  const page = await openCalendar(openDevice, owner);
  await pressButton(page, 'Block dates');
  await pressButton(page, /^Units, /);
  await page.getByRole('checkbox', { name: 'Room 2', exact: true }).click();
  await captureScreen(page, 'block-units');
});

test('loading and error', async ({ openDevice, owner }) => {
  await owner.addProperty({ unitNames: [] });
  const page = await openDevice(owner);
  const calendarUrl = `${API_URL}/calendar?*`;
  const pendingRoutes = [];
  await page.route(calendarUrl, (route) => pendingRoutes.push(route));
  await openTab(page, 'Calendar');
  await captureScreen(page, 'calendar-loading');
  await openTab(page, 'Timeline');
  await captureScreen(page, 'timeline-loading');
  await Promise.all(pendingRoutes.map((route) => route.fulfill({ status: 500, json: {} })));
  await captureScreen(page, 'timeline-error');
});

test('timeline without units', async ({ openDevice, owner }) => {
  await owner.addProperty({ unitNames: [] });
  const page = await openCalendar(openDevice, owner, 'Timeline');
  await expect(page.getByText('No units yet')).toBeVisible();
  await captureScreen(page, 'timeline-empty');
});
