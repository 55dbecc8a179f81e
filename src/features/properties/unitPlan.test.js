import { findTakenName, getSeriesContinuation, listSeriesNames } from './unitPlan';

describe('listSeriesNames', () => {
  test('includes both ends of the range', () => {
    const names = listSeriesNames({ prefix: 'Room ', firstNumber: '9', lastNumber: '11' });
    expect(names).toEqual(['Room 9', 'Room 10', 'Room 11']);
  });

  test('keeps leading zeros', () => {
    const names = listSeriesNames({ prefix: 'Room', firstNumber: '09', lastNumber: '10' });
    expect(names).toEqual(['Room 09', 'Room 10']);
  });

  test('gives bare numbers without a prefix', () => {
    expect(listSeriesNames({ prefix: '', firstNumber: '101', lastNumber: '102' })).toEqual(['101', '102']);
  });

  test.each(['', '2', '7.5'])('is empty from 5 to "%s"', (lastNumber) => {
    expect(listSeriesNames({ prefix: 'Room', firstNumber: '5', lastNumber })).toEqual([]);
  });
});

describe('getSeriesContinuation', () => {
  test('follows the last numbered unit', () => {
    const continuation = getSeriesContinuation(['Sea Suite 01', 'Sea Suite 02', 'Terrace']);
    expect(continuation).toEqual({ prefix: 'Sea Suite', firstNumber: '03' });
  });

  test('has an empty prefix after bare numbers', () => {
    expect(getSeriesContinuation(['101', '102'])).toEqual({ prefix: '', firstNumber: '103' });
  });

  test('is undefined when no unit is numbered', () => {
    expect(getSeriesContinuation(['Garden', 'Terrace'])).toBeUndefined();
  });
});

test('findTakenName ignores case and surrounding spaces', () => {
  expect(findTakenName(['Loft', 'garden '], ['Garden'])).toBe('garden ');
});
