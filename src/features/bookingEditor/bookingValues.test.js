import { buildBooking, buildProperty } from '../../../test/factories';
import {
  buildNewFormValues,
  listChangedFields,
  rebaseFormValues,
  toBookingValues,
  toFormValues,
} from './bookingValues';

const hotel = buildProperty({ id: 'hotel' });
const villa = buildProperty({ id: 'villa', units: [{ id: 'whole-villa', max_guests: 8, active: true }] });

function buildValues(options) {
  return buildNewFormValues({
    id: 'id',
    properties: [hotel, villa],
    scope: 'all',
    today: '2027-03-10',
    ...options,
  });
}

test.each([
  ['a valid phone', '+351912345678'],
  ['a phone that its country does not assign', '+3510000000'],
  ['no phone', null],
])('an untouched form of a booking with %s has no changes', (_, guest_phone) => {
  const booking = buildBooking({ guest_phone, room_revenue: '900.50' });
  const values = toBookingValues(toFormValues(booking), { precision: 2, savedPhone: guest_phone });
  expect(listChangedFields(booking, values)).toEqual([]);
});

test('a new booking is for tonight', () => {
  expect(buildValues()).toMatchObject({ check_in: '2027-03-10', check_out: '2027-03-11' });
});

test('a new booking in all properties has no property', () => {
  expect(buildValues()).toMatchObject({ property_id: null, unit_id: null });
});

test("a new booking starts with the scope's property and its only unit", () => {
  expect(buildValues({ scope: 'villa' })).toMatchObject({ property_id: 'villa', unit_id: 'whole-villa' });
});

test('an initial unit and night select their property and one night', () => {
  const initialValues = { unit_id: 'hotel-unit-2', check_in: '2027-03-31' };
  expect(buildValues({ scope: 'villa', initialValues })).toMatchObject({
    ...initialValues,
    property_id: 'hotel',
    check_out: '2027-04-01',
  });
});

test("rebasing keeps an edited unit together with the unit's property", () => {
  const formValues = toFormValues(buildBooking({ property_id: 'hotel', unit_id: 'hotel-unit-2' }));
  const latestBooking = buildBooking({ property_id: 'villa', unit_id: 'whole-villa' });
  expect(rebaseFormValues(formValues, ['unit_id'], latestBooking)).toMatchObject({
    property_id: 'hotel',
    unit_id: 'hotel-unit-2',
  });
});
