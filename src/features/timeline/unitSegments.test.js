import { listUnitSegments } from './unitSegments';

const RANGE = { startDate: '2027-03-10', endDate: '2027-03-20' };

const buildRange = (startDay, endDay) => ({
  start_date: `2027-03-${startDay}`,
  end_date: `2027-03-${endDay}`,
});

function summariseSegments(values) {
  const unit = { stays: [], blocks: [], service_periods: [buildRange(10, 20)], ...values };
  return listUnitSegments(unit, RANGE).map(
    ({ type, startDate, endDate }) => `${type} ${startDate.slice(8)}-${endDate.slice(8)}`,
  );
}

test('the nights between stays and blocks are free', () => {
  expect(summariseSegments({ stays: [buildRange(16, 18)], blocks: [buildRange(12, 14)] })).toEqual([
    'free 10-12',
    'block 12-14',
    'free 14-16',
    'stay 16-18',
    'free 18-20',
  ]);
});

test('a turnover day leaves no free night', () => {
  expect(summariseSegments({ stays: [buildRange(10, 15), buildRange(15, 20)] })).toEqual([
    'stay 10-15',
    'stay 15-20',
  ]);
});

test('a stay is clipped to the range', () => {
  expect(summariseSegments({ stays: [buildRange('01', 31)] })).toEqual(['stay 10-20']);
});

test('a stay that ends on the first date has no segment', () => {
  expect(summariseSegments({ stays: [buildRange('08', 10)] })).toEqual(['free 10-20']);
});

test('empty nights outside the service periods are out of service', () => {
  expect(summariseSegments({ service_periods: [buildRange(12, 15)] })).toEqual([
    'outOfService 10-12',
    'free 12-15',
    'outOfService 15-20',
  ]);
});
