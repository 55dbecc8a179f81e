import { describeChange, describePointChange } from './changeDescriptions';

test('a decrease has its direction in the accessibility label', () => {
  expect(describeChange(-0.03)).toEqual({ direction: 'down', text: '3%', accessibilityLabel: 'Down 3%' });
});

test('a change that rounds to 0% is flat', () => {
  expect(describeChange(0.004)).toEqual({ direction: 'flat', text: 'No change' });
});

test('a change on zero has no percentage', () => {
  expect(describeChange(null)).toBeNull();
});

test('an occupancy change is in points', () => {
  expect(describePointChange(-0.004).text).toBe('0.4 points');
});
