import { fireEvent, screen } from '@testing-library/react-native';

import { buildMembership, buildProperty } from '../../test/factories';
import { neverRespond, respondWithError } from '../../test/fakeApi';
import { flushRequests, renderScreen } from '../../test/renderScreen';
import { DashboardScreen } from './DashboardScreen';

const METRICS = {
  room_revenue: '300.00',
  nights_sold: 1,
  units_available: 2,
  occupancy: 0.5,
  adr: '300.00',
  revpar: '150.00',
};
const UNANSWERED_ROUTES = { 'GET /stats': neverRespond, 'GET /bookings/frontdesk': neverRespond };

function buildJanuaryStats({ today = '2027-01-10', elapsedEndDate = '2027-01-11' } = {}) {
  const period = { ...METRICS, gbv: '900.00', start_date: '2027-01-01', end_date: '2027-02-01' };
  const periodToDate = { ...period, end_date: elapsedEndDate };
  return {
    today,
    tonight: METRICS,
    month_to_date: periodToDate,
    period,
    period_to_date: periodToDate,
    change: { gbv: 0.12, nights_sold: -0.03 },
    trend_interval: 'day',
    trend: [{ ...METRICS, date: today, end_date: elapsedEndDate }],
  };
}

function renderDashboard(statsResponse) {
  return renderScreen(DashboardScreen, { routes: { ...UNANSWERED_ROUTES, 'GET /stats': statsResponse } });
}

test('no request waits for another, and none is sent twice', async () => {
  const routes = { ...UNANSWERED_ROUTES, 'GET /properties': neverRespond };
  const { api } = await renderScreen(DashboardScreen, { routes });
  expect(Object.keys(routes).map((route) => api.getRequests(route).length)).toEqual([1, 1, 1]);
});

test('staff in all properties request no analytics', async () => {
  const properties = [buildProperty(), buildProperty({ id: 'property-2' })];
  const membership = buildMembership({ role: 'staff', property_ids: properties.map(({ id }) => id) });
  const { api } = await renderScreen(DashboardScreen, { membership, properties, routes: UNANSWERED_ROUTES });
  expect(api.getRequests('GET /stats')).toEqual([]);
});

test('during a period a change says that it is partial', async () => {
  await renderDashboard(buildJanuaryStats());
  expect(screen.getByText('12% on last year so far')).toBeOnTheScreen();
});

test("a total's explanation names the compared dates", async () => {
  await renderDashboard(buildJanuaryStats());
  await fireEvent.press(screen.getByText('Gross booking value'));
  expect(screen.getByText('The change compares 1–10 Jan with the same dates last year.')).toBeOnTheScreen();
});

test("on a period's last day a change covers all of it", async () => {
  await renderDashboard(buildJanuaryStats({ today: '2027-01-31', elapsedEndDate: '2027-02-01' }));
  expect(screen.getByText('12% on last year')).toBeOnTheScreen();
});

test('Retry loads the figures after a server error', async () => {
  const { api } = await renderDashboard(respondWithError(500, { code: 'unknown' }));
  api.routes['GET /stats'] = buildJanuaryStats();
  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await flushRequests();
  expect(screen.getByText('1 of 2 units sold')).toBeOnTheScreen();
});
