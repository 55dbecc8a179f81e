const {
  addFirstNight,
  failRequests,
  getTonightCard,
  openExport,
  openPerformance,
  openRevenueHistory,
  selectSegment,
  stallRequests,
} = require('../support/analytics');
const { disconnectServer } = require('../support/app');
const { LONG_NAME, captureScreen, expect, test } = require('../support/screenshots');

/** Captures the screen once `text` has loaded and is scrolled into view. */
async function captureText(page, name, text) {
  const element = page.getByText(text).filter({ visible: true }).first();
  await expect(element).toBeVisible();
  await element.scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

function clickButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

/** Captures the Dashboard and every screen that it leads to. */
async function captureReports(page, suffix) {
  await captureText(page, `dashboard${suffix}`, 'Gross booking value');
  await openRevenueHistory(page);
  await captureText(page, `revenue-daily${suffix}`, 'earned');
  await clickButton(page, /nights? sold/);
  await captureText(page, `revenue-day${suffix}`, /share of this night|^No nights sold$/);
  await clickButton(page, 'Back');
  await selectSegment(page, 'Monthly');
  await captureText(page, `revenue-monthly${suffix}`, 'January');
  await captureText(page, `revenue-year-total${suffix}`, /^\d{4} total/);
  await clickButton(page, 'Back');
  await openPerformance(page);
  await captureText(page, `performance${suffix}`, 'Average stay');
  await page
    .getByRole('heading', { name: 'By channel' })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, `performance-breakdowns${suffix}`);
  await captureText(page, `performance-pace${suffix}`, 'Tap any figure');
}

test('reports', async ({ openDevice, demoOwner }) => {
  test.slow();
  const page = await openDevice(demoOwner);
  await captureReports(page, '');
  await clickButton(page, /^Next 30 days/);
  await captureScreen(page, 'performance-explanation');
});

test('reports of a new organisation', async ({ openDevice, owner }) => {
  test.slow();
  await owner.addProperty();
  await captureReports(await openDevice(owner), '-empty');
});

test('reports with long names and large amounts', async ({ openDevice, owner }) => {
  test.slow();
  await owner.request('PATCH', `/orgs/${owner.organisation.id}`, { currency: 'IDR' });
  const [garden, terrace] = (await owner.addProperty({ name: LONG_NAME })).units;
  await owner.addProperty({ name: 'Villa Azul' });
  await owner.addBooking(garden, {
    guest_name: LONG_NAME,
    check_out: owner.getDate(1),
    room_revenue: '12750000000',
  });
  await owner.addBooking(terrace, { check_in: owner.getDate(1), room_revenue: '12750000000' });
  await addFirstNight(owner, terrace, { monthOffset: -12, room_revenue: '10250000000' });
  await captureReports(await openDevice(owner), '-long');
});

test('dashboard periods', async ({ openDevice, demoOwner }) => {
  const page = await openDevice(demoOwner);
  await selectSegment(page, 'Last 30 days');
  await captureText(page, 'dashboard-last-30-days', /on last year$/);
  await selectSegment(page, 'This year');
  await captureText(page, 'dashboard-this-year', 'Weekly occupancy');
});

test('dashboard for staff in all properties', async ({ openDevice, owner }) => {
  const properties = [await owner.addProperty(), await owner.addProperty({ name: 'Villa Azul' })];
  const page = await openDevice(await owner.addMember({ properties }));
  await captureText(page, 'dashboard-staff', 'Choose a property');
});

for (const [state, interceptRequests] of Object.entries({ loading: stallRequests, error: failRequests })) {
  test(`reports in the ${state} state`, async ({ openDevice, demoOwner }) => {
    const page = await openDevice(demoOwner, { beforeLoad: (page) => interceptRequests(page, '/stats') });
    await captureText(page, `dashboard-${state}`, 'Front desk today');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await interceptRequests(page, '/revenue/daily');
    await interceptRequests(page, '/stats/performance');
    await page.reload();
    await openRevenueHistory(page);
    await captureScreen(page, `revenue-${state}`);
    await clickButton(page, 'Back');
    await openPerformance(page);
    await captureScreen(page, `performance-${state}`);
  });
}

test('reports offline', async ({ openDevice, demoOwner }) => {
  const page = await openDevice(demoOwner);
  await expect(getTonightCard(page)).toBeVisible();
  await disconnectServer(page);
  await selectSegment(page, 'This year');
  await captureText(page, 'dashboard-offline', 'Offline — updated');
  await openRevenueHistory(page);
  await captureScreen(page, 'revenue-offline');
  await clickButton(page, 'Share as CSV');
  await captureScreen(page, 'share-menu-offline');
});

test('export', async ({ openDevice, demoOwner }) => {
  const page = await openDevice(demoOwner);
  await openExport(page);
  await captureText(page, 'export-bookings', 'Check-in dates');
  await selectSegment(page, 'Monthly revenue');
  await captureScreen(page, 'export-revenue');
});
