import { getMoveDates, listMoveOptions } from './moveOptions';

const TODAY = '2027-03-12';
const BOOKING = {
  id: 'booking-1',
  unit_id: 'garden',
  status: 'in_house',
  adults: 2,
  children: 1,
  check_in: '2027-03-10',
  check_out: '2027-03-15',
};

function buildStay(startDate, endDate, status = 'confirmed') {
  return { booking_id: startDate, status, start_date: startDate, end_date: endDate, check_out: endDate };
}

function getOption(unitValues, { isFree = false } = {}) {
  const unit = { id: 'terrace', active: true, max_guests: 4, stays: [], blocks: [], ...unitValues };
  const dates = getMoveDates(BOOKING, TODAY);
  return listMoveOptions({
    booking: BOOKING,
    dates,
    calendarUnits: [unit],
    freeUnits: isFree ? [unit] : [],
  })[0];
}

test.each([
  ['a confirmed booking moves whole', { status: 'confirmed' }, '2027-03-10', '2027-03-15'],
  ['an in-house guest moves from today', {}, TODAY, '2027-03-15'],
  ['a guest who is due out needs tonight', { check_out: TODAY }, TODAY, '2027-03-13'],
])('%s', (name, values, from, to) => {
  expect(getMoveDates({ ...BOOKING, ...values }, TODAY)).toEqual({ from, to });
});

test('a unit whose guest has left today is free', () => {
  expect(getOption({ stays: [buildStay('2027-03-09', TODAY, 'completed')] }, { isFree: true }).kind).toBe(
    'free',
  );
});

test('a unit whose guest is still to check out today is a swap', () => {
  expect(getOption({ stays: [buildStay('2027-03-09', TODAY, 'in_house')] }, { isFree: true }).kind).toBe(
    'swap',
  );
});

test.each([
  ['tooSmall', { max_guests: 2 }],
  ['blocked', { blocks: [{ start_date: '2027-03-14', end_date: '2027-03-20' }] }],
  ['severalBookings', { stays: [buildStay(TODAY, '2027-03-13'), buildStay('2027-03-13', '2027-03-15')] }],
  ['taken', { stays: [buildStay(TODAY, '2027-03-13', 'completed')] }],
])('a unit is unavailable with the reason %s', (reason, unitValues) => {
  expect(getOption(unitValues)).toMatchObject({ kind: 'unavailable', reason });
});

test("inactive units and the booking's own are not offered", () => {
  expect([getOption({ active: false }), getOption({ id: 'garden' })]).toEqual([undefined, undefined]);
});
