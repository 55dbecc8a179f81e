import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildBooking } from '../../test/factories';
import { respondWithError } from '../../test/fakeApi';
import { advanceTime, flushRequests, renderScreen } from '../../test/renderScreen';
import { baseApi } from '../api/baseApi';
import { formatGuestCount } from '../features/bookings/guestCount';
import { playSuccessHaptic } from '../utils/haptics';
import { FrontDeskScreen } from './FrontDeskScreen';

jest.mock('../utils/haptics');
// A card calls formatGuestCount once per render, with its booking.
jest.mock('../features/bookings/guestCount');

const FRONT_DESK_ROUTE = 'GET /bookings/frontdesk';
const [FIRST, SECOND, THIRD] = ['1', '2', '3'].map((id) => buildBooking({ id, guest_name: `Guest ${id}` }));

function buildFrontDesk(lists) {
  const emptyLists = {
    arrivals: [],
    departures: [],
    in_house: [],
    tomorrow_arrivals: [],
    owner_arrivals: [],
    owner_departures: [],
  };
  return JSON.parse(JSON.stringify({ today: FIRST.check_in, ...emptyLists, ...lists }));
}

function renderFrontDesk(lists, { routes, params } = {}) {
  return renderScreen(FrontDeskScreen, {
    params,
    routes: { [FRONT_DESK_ROUTE]: buildFrontDesk(lists), ...routes },
  });
}

function pressFirstButton(name) {
  return fireEvent.press(screen.getAllByRole('button', { name })[0]);
}

async function openExtendSheet() {
  const booking = buildBooking({ id: '1', status: 'in_house', allowed_actions: ['check_out', 'extend'] });
  const context = await renderFrontDesk(
    { in_house: [booking] },
    { params: { segment: 'in_house' }, routes: { 'GET /bookings/1': booking } },
  );
  await pressFirstButton('Extend');
  await flushRequests();
  return context;
}

beforeEach(() => jest.clearAllMocks());

test('a change re-renders only the changed card', async () => {
  const { api, store } = await renderFrontDesk({ arrivals: [FIRST, SECOND, THIRD] });
  formatGuestCount.mockClear();
  api.routes[FRONT_DESK_ROUTE] = buildFrontDesk({ arrivals: [SECOND, { ...THIRD, notes: 'Late' }] });
  await act(() => store.dispatch(baseApi.util.invalidateTags(['Booking'])));
  await flushRequests();
  expect(formatGuestCount.mock.calls.map(([{ id }]) => id)).toEqual([THIRD.id]);
});

test('a long list renders only its first cards', async () => {
  await renderFrontDesk({
    arrivals: Array.from({ length: 300 }, (_, index) => buildBooking({ id: String(index) })),
  });
  expect(screen.getAllByRole('button', { name: 'Check in' }).length).toBeLessThan(30);
});

test('pulling down reloads the list', async () => {
  const { api } = await renderFrontDesk({ arrivals: [FIRST] });
  api.routes[FRONT_DESK_ROUTE] = buildFrontDesk({ arrivals: [SECOND] });
  const [list] = screen.container.queryAll((element) => element.props.refreshControl);
  await act(() => void list.props.refreshControl.props.onRefresh());
  await flushRequests();
  expect(screen.getByText(SECOND.guest_name)).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { api } = await renderFrontDesk({}, { routes: { [FRONT_DESK_ROUTE]: respondWithError(500, {}) } });
  api.routes[FRONT_DESK_ROUTE] = buildFrontDesk({ arrivals: [FIRST] });
  await pressFirstButton('Retry');
  await flushRequests();
  expect(screen.getByText(FIRST.guest_name)).toBeOnTheScreen();
});

test('a check-in plays the success haptic', async () => {
  await renderFrontDesk({ arrivals: [FIRST] }, { routes: { 'POST /bookings/1/transition': FIRST } });
  await pressFirstButton('Check in');
  await advanceTime(1000);
  expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
});

test('a double tap does not check in the guest whose card moves under it', async () => {
  const { api } = await renderFrontDesk(
    { arrivals: [FIRST, SECOND] },
    { routes: { 'POST /bookings/1/transition': FIRST } },
  );
  api.routes[FRONT_DESK_ROUTE] = buildFrontDesk({ arrivals: [SECOND] });
  await pressFirstButton('Check in');
  await flushRequests();
  expect(screen.queryByText(FIRST.guest_name)).toBeNull();
  await pressFirstButton('Check in');
  await advanceTime(1000);
  expect(api.getRequests('POST /bookings/2/transition')).toEqual([]);
});

test('a guest without a phone number has no Call button', async () => {
  await renderFrontDesk({ arrivals: [FIRST, { ...SECOND, guest_phone: null }] });
  expect(screen.getAllByRole('button', { name: 'Call' })).toHaveLength(1);
});

test('a double tap that opens the Extend sheet does not submit it', async () => {
  const { api } = await openExtendSheet();
  await fireEvent.press(screen.getByRole('button', { name: /^Extend to/ }));
  await flushRequests();
  expect(api.getRequests('PATCH /bookings/1')).toEqual([]);
});

test('Android back closes the Extend sheet', async () => {
  await openExtendSheet();
  await fireEvent(screen.getByLabelText('Extend stay'), 'requestClose');
  expect(screen.queryByText('Extend stay')).toBeNull();
});
