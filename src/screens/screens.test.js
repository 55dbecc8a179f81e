// Renders every screen on the phone presets, where NativeWind's native runtime and React Native's own
// components run instead of their browser versions.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';

import { buildOrganisation } from '../../test/factories';
import { neverRespond } from '../../test/fakeApi';
import { flushRequests, renderScreen } from '../../test/renderScreen';
import { buildSample, buildSampleRoutes, SAMPLE_ID } from '../../test/sampleResponses';

jest.mock('expo-crypto', () => require('node:crypto'));

const SCREEN_NAMES = readdirSync('src/screens')
  .filter((fileName) => fileName.endsWith('Screen.js'))
  .map((fileName) => fileName.replace('.js', ''));
const PARAMS = {
  bookingId: SAMPLE_ID,
  memberId: SAMPLE_ID,
  propertyId: SAMPLE_ID,
  unitId: SAMPLE_ID,
  date: buildOrganisation().today,
};
const COMPLETE_REPORT = { missing_columns: [], questions: [], unknown_statuses: [], unmatched_units: [] };
// These requests take their parameters from the booking that the screen loads first.
const DEPENDENT_ROUTES = {
  BookingEditorScreen: ['GET /availability'],
  BookingMoveScreen: ['GET /availability', 'GET /calendar'],
};

function renderWithSamples(screenName, { routes, ...options } = {}) {
  return renderScreen(require(`./${screenName}`)[screenName], {
    params: PARAMS,
    routes: { ...buildSampleRoutes(), ...routes },
    ...options,
  });
}

async function pressElement(role, name) {
  await fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await flushRequests();
}

/** Every route except the properties, which the tabs have loaded before another screen opens. */
function listOwnRoutes() {
  return Object.keys(buildSampleRoutes()).filter((route) => route !== 'GET /properties');
}

function expectContent() {
  expect(screen.getAllByRole('heading')).not.toEqual([]);
  expect(screen.queryByLabelText('Loading')).toBeNull();
  expect(screen.queryByText(/^Retry$|no longer exists|undefined|NaN|Invalid date|{{/)).toBeNull();
  // NativeWind logs when a class added after the first render remounts its component.
  expect(console.log).not.toHaveBeenCalled();
}

beforeEach(() => jest.spyOn(console, 'log').mockImplementation().mockClear());

test.each(SCREEN_NAMES.filter((name) => name !== 'AccountLoadingScreen'))(
  '%s shows its data',
  async (name) => {
    await renderWithSamples(name);
    expectContent();
  },
);

test('AccountLoadingScreen shows a skeleton', async () => {
  await renderWithSamples('AccountLoadingScreen');
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test.each(['BookingEditorScreen', 'MemberEditorScreen', 'PropertyEditorScreen'])(
  '%s shows the form of a new record',
  async (name) => {
    await renderWithSamples(name, { params: undefined });
    expectContent();
  },
);

test.each([
  ['CalendarScreen', 'tab', 'Timeline'],
  ['CalendarScreen', 'button', /Today/],
  ['CalendarScreen', 'button', 'Block dates'],
  ['BookingEditorScreen', 'button', /^Check-in/],
  ['BookingEditorScreen', 'button', /^Country/],
  ['BookingOverviewScreen', 'button', /^More/],
  ['DashboardScreen', 'button', /^Showing/],
  ['ExportScreen', 'tab', /revenue/i],
  ['FrontDeskScreen', 'tab', /^In-house/],
  ['RevenueHistoryScreen', 'tab', 'Monthly'],
])('%s shows its data after a press on the %s %s', async (screenName, role, name) => {
  await renderWithSamples(screenName);
  await pressElement(role, name);
  expectContent();
});

test.each([...Object.keys(COMPLETE_REPORT), 'errors'])(
  'ImportScreen shows a report with %s',
  async (field) => {
    const sampleReport = buildSample('ImportReport');
    const report = { ...sampleReport, ...COMPLETE_REPORT, [field]: sampleReport[field] };
    const { services } = await renderWithSamples('ImportScreen', { routes: { 'POST /imports': report } });
    services.files.pickDocument.mockResolvedValue({ name: 'stays.csv', size: 1, formPart: 'content' });

    await pressElement('button', 'Choose a file');

    expect(screen.queryByRole('button', { name: 'Choose a file' })).toBeNull();
    expectContent();
  },
);

test.each(SCREEN_NAMES)('%s sends no request in series that could run together', async (name) => {
  const pendingRoutes = Object.fromEntries(listOwnRoutes().map((route) => [route, neverRespond]));
  const pending = await renderWithSamples(name, { routes: pendingRoutes });
  await screen.unmount();
  const { api } = await renderWithSamples(name);

  const laterRoutes = listOwnRoutes().filter(
    (route) => api.getRequests(route).length > 0 && pending.api.getRequests(route).length === 0,
  );

  expect(laterRoutes).toEqual(DEPENDENT_ROUTES[name] ?? []);
});

test.each([
  ['BookingMoveScreen', 'GET /availability'],
  ['BookingOverviewScreen', `GET /bookings/${SAMPLE_ID}`],
  ['CalendarScreen', 'GET /calendar'],
  ['DashboardScreen', 'GET /stats'],
  ['PerformanceScreen', 'GET /stats/performance'],
  ['PropertiesScreen', 'GET /properties'],
  ['PropertyOverviewScreen', 'GET /properties'],
  ['RevenueDayScreen', 'GET /bookings'],
  ['RevenueHistoryScreen', 'GET /revenue/daily'],
  ['TeamScreen', 'GET /members'],
])('pulling down on %s repeats %s once', async (name, route) => {
  const { api } = await renderWithSamples(name);
  const requestCount = api.getRequests(route).length;
  const [list] = screen.container.queryAll((element) => element.props.refreshControl);

  await act(() => void list.props.refreshControl.props.onRefresh());
  await flushRequests();

  expect(api.getRequests(route)).toHaveLength(requestCount + 1);
});
