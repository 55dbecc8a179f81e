import { fireEvent, screen } from '@testing-library/react-native';

import { buildBooking, buildMembership, buildOrganisation } from '../../test/factories';
import { neverRespond, respondWithError } from '../../test/fakeApi';
import { flushRequests, renderScreen } from '../../test/renderScreen';
import { BookingEditorScreen } from './BookingEditorScreen';

const AVAILABILITY_ROUTE = { 'GET /availability': { items: [] } };

function renderNewForm(instant = '2027-03-10T06:00Z') {
  jest.setSystemTime(new Date(instant));
  const org = buildOrganisation({ timezone: 'Asia/Makassar', today: '2027-03-10' });
  return renderScreen(BookingEditorScreen, {
    membership: buildMembership({ org }),
    routes: AVAILABILITY_ROUTE,
  });
}

function renderEditForm(booking, routes) {
  return renderScreen(BookingEditorScreen, {
    params: { bookingId: 'booking-1' },
    routes: {
      ...AVAILABILITY_ROUTE,
      'GET /bookings/booking-1': booking,
      'PATCH /bookings/booking-1': booking,
      ...routes,
    },
  });
}

async function pressButton(name) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await flushRequests();
}

test("before 05:00 in the organisation's zone a walk-in can take last night", async () => {
  await renderNewForm('2027-03-09T20:59Z');
  await pressButton('Use last night');
  expect(screen.getByRole('button', { name: 'Check-in, Tue 9 Mar' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check-out · 1 night, Wed 10 Mar' })).toBeOnTheScreen();
});

test('from 05:00 last night is not offered', async () => {
  await renderNewForm('2027-03-09T21:00Z');
  expect(screen.queryByRole('button', { name: 'Use last night' })).toBeNull();
});

test.each([
  ['Phone', 'tel'],
  ['Total room revenue', 'decimal'],
  ['Email (optional)', 'email'],
])('%s has the %s keyboard and a Next key', async (label, inputMode) => {
  await renderNewForm();
  expect(screen.getByLabelText(label).props).toMatchObject({ inputMode, returnKeyType: 'next' });
});

test('an imported booking without a phone saves only the edited field', async () => {
  const { api } = await renderEditForm(buildBooking({ version: 4, guest_phone: null }));
  await fireEvent.changeText(screen.getByLabelText('Notes (optional)'), 'Vegetarian');
  await pressButton('Save booking');
  expect(api.getRequests('PATCH /bookings/booking-1')[0].body).toEqual({ version: 4, notes: 'Vegetarian' });
});

test("a booking's phone cannot be removed", async () => {
  await renderEditForm(buildBooking({ guest_phone: '+447400123456' }));
  await fireEvent.changeText(screen.getByLabelText('Phone'), '');
  await pressButton('Save booking');
  expect(screen.getByText("Enter the guest's phone number.")).toBeOnTheScreen();
});

test('a server error is shown and the typed text stays', async () => {
  await renderEditForm(buildBooking(), {
    'PATCH /bookings/booking-1': respondWithError(500, { code: 'internal_error' }),
  });
  await fireEvent.changeText(screen.getByLabelText('Notes (optional)'), 'Vegetarian');
  await pressButton('Save booking');
  expect(screen.getByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes (optional)')).toHaveDisplayValue('Vegetarian');
});

test('a booking that is loading shows a skeleton', async () => {
  await renderEditForm(neverRespond);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a booking that fails to load offers Retry', async () => {
  await renderEditForm(respondWithError(500));
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
