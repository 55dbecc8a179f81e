import { countStayedNights } from './actionRules';

test.each([
  ['leaving on the day of arrival keeps one night', '2027-03-10', 1],
  ['leaving midway keeps the nights so far', '2027-03-12', 2],
  ['leaving late keeps the booked nights', '2027-03-17', 5],
])('%s', (name, today, expectedNightCount) => {
  expect(countStayedNights({ check_in: '2027-03-10', night_count: 5 }, today)).toBe(expectedNightCount);
});
