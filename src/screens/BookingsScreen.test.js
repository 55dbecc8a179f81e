import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildBooking } from '../../test/factories';
import { respondWithError } from '../../test/fakeApi';
import { flushRequests, renderScreen } from '../../test/renderScreen';
import { Avatar } from '../components/Avatar';
import { BookingsScreen } from './BookingsScreen';

jest.mock('../components/Avatar', () => ({ Avatar: jest.fn(() => null) }));

function buildPage(...guestNames) {
  return { items: guestNames.map((name) => buildBooking({ id: name, guest_name: name })), next_cursor: null };
}

function renderFeed(page) {
  return renderScreen(BookingsScreen, { routes: { 'GET /bookings': page } });
}

async function pullToRefresh() {
  await act(() => void screen.getByTestId('booking-feed').props.refreshControl.props.onRefresh());
  await flushRequests();
}

test('pull to refresh loads the current bookings', async () => {
  const { api } = await renderFeed(buildPage('Amelia Hart'));
  api.routes['GET /bookings'] = buildPage('Kenji Sato');
  await pullToRefresh();
  expect(screen.getByText('Kenji Sato')).toBeOnTheScreen();
});

test('a failed load recovers with Retry', async () => {
  const { api } = await renderFeed(respondWithError(500, {}));
  api.routes['GET /bookings'] = buildPage('Amelia Hart');
  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await flushRequests();
  expect(screen.getByText('Amelia Hart')).toBeOnTheScreen();
});

test('a refetch renders only the rows that changed', async () => {
  const { api } = await renderFeed(buildPage('Amelia Hart', 'Kenji Sato'));
  Avatar.mockClear();
  api.routes['GET /bookings'] = buildPage('Marta Ruiz', 'Amelia Hart', 'Kenji Sato');
  await pullToRefresh();
  expect(Avatar.mock.calls.map(([{ name }]) => name)).toEqual(['Marta Ruiz']);
});

test('the feed says that it needs a connection for its next page', async () => {
  const { services } = await renderFeed({ ...buildPage('Amelia Hart'), next_cursor: 'cursor-1' });
  await act(() => services.network.setConnected(false));
  expect(screen.getByText("More bookings will load when you're back online.")).toBeOnTheScreen();
});
