import { fireEvent, screen } from '@testing-library/react-native';

import { buildProperty } from '../../test/factories';
import { respondWithError } from '../../test/fakeApi';
import { pressButton } from '../../test/renderApp';
import { renderScreen } from '../../test/renderScreen';
import { ROUTES } from '../navigation/routes';
import { UnitEditorScreen } from './UnitEditorScreen';

const UNIT = { id: 'unit-1', name: 'Garden', max_guests: 4, active: true, in_service_from: '2027-01-01' };

function renderUnitEditor(routes, unitId = UNIT.id) {
  const properties = [buildProperty({ units: [UNIT] })];
  return renderScreen(UnitEditorScreen, { params: { unitId }, properties, routes });
}

test('saving a unit sends only the edited fields', async () => {
  const { api } = await renderUnitEditor({ 'PATCH /units/unit-1': UNIT });
  await fireEvent.changeText(screen.getByLabelText('Unit name'), 'Loft');
  await pressButton('Save');
  expect(api.getRequests('PATCH /units/unit-1').map(({ body }) => body)).toEqual([{ name: 'Loft' }]);
});

test('a refusal links to the booking that it names', async () => {
  const conflict = { type: 'booking', id: 'booking-1', start_date: '2027-01-10', end_date: '2027-01-12' };
  const { navigation } = await renderUnitEditor({
    'PATCH /units/unit-1': respondWithError(409, { code: 'max_guests_below_booking', conflict }),
  });
  await pressButton('Decrease Max guests');
  await pressButton('Save');
  await pressButton('View');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: ROUTES.bookingOverview,
    params: { bookingId: 'booking-1' },
  });
});

test('a new calendar link is copied to the clipboard', async () => {
  const url = 'https://api.example.com/calendar-feeds/secret.ics';
  const { services } = await renderUnitEditor({ 'POST /units/unit-1/calendar-feed': { url } });
  await pressButton('Create link');
  await pressButton('Copy link');
  expect(services.clipboard.copy).toHaveBeenCalledWith(url);
});

test('the editor of a deleted unit says that it no longer exists', async () => {
  await renderUnitEditor({}, 'deleted-unit');
  expect(screen.getByText('This no longer exists. It may have been deleted.')).toBeOnTheScreen();
});
