import '../../locales/i18n';

import { describeDay, getDayStyle, listDaySections } from './calendarDays';

const buildDay = (unitCount, bookedCount, blockedCount) => ({
  unit_count: unitCount,
  booked_count: bookedCount,
  blocked_count: blockedCount,
});

function buildUnit(name, [startDay, endDay], [checkInDay, checkOutDay] = [startDay, endDay]) {
  const [start_date, end_date, check_in, check_out] = [startDay, endDay, checkInDay, checkOutDay].map(
    (day) => `2027-03-${day}`,
  );
  return { name, stays: [{ booking_id: 'booking-1', start_date, end_date, check_in, check_out }] };
}

function summariseSections(units, date) {
  return listDaySections({ units, blocks: [] }, date).map(({ key, data }) => [
    key,
    ...data.map((item) => item.unit_name),
  ]);
}

test('blocked units do not count towards a full house', () => {
  expect(getDayStyle(buildDay(4, 3, 1))).toEqual({
    appearance: 'fullyBooked',
    caption: 'Full',
    isPartlyBlocked: true,
  });
});

test('a property of one unit is booked rather than full', () => {
  expect(getDayStyle(buildDay(1, 1, 0)).caption).toBe('Booked');
});

test('a day without units in service is not blocked', () => {
  expect(getDayStyle(buildDay(0, 0, 0)).appearance).toBe('free');
});

test('a description leaves out counts of zero', () => {
  expect(describeDay(buildDay(4, 3, 0))).toBe('3 booked · 1 free');
});

test('stays are grouped as arriving, staying and leaving', () => {
  const units = [buildUnit('Garden', [10, 12]), buildUnit('Loft', [11, 13]), buildUnit('Ocean', [12, 14])];

  expect(summariseSections(units, '2027-03-12')).toEqual([
    ['arriving', 'Ocean'],
    ['staying', 'Loft'],
    ['leaving', 'Garden'],
  ]);
});

test('a guest who changes unit is listed once, in the new unit', () => {
  const units = [buildUnit('Garden', [10, 12], [10, 14]), buildUnit('Loft', [12, 14], [10, 14])];

  expect(summariseSections(units, '2027-03-12')).toEqual([['staying', 'Loft']]);
});
