import { formatPhone, parsePhone, splitPhone } from './phone';

test('parsePhone resolves a national number with the region', () => {
  expect(parsePhone('07400 123456', 'GB')).toBe('+447400123456');
});

test('parsePhone prefers a typed calling code to the region', () => {
  expect(parsePhone('+351 912 345 678', 'GB')).toBe('+351912345678');
});

test.each(['', '0740', 'call me'])('parsePhone refuses "%s"', (text) => {
  expect(parsePhone(text, 'GB')).toBeNull();
});

test('formatPhone groups the digits', () => {
  expect(formatPhone('+34612345678')).toBe('+34 612 34 56 78');
});

test.each(['+447400123456', '+5491155551234', '+390612345678', '+80012345678'])(
  'splitPhone returns field values that parse back to %s',
  (e164) => {
    const { region, nationalNumber } = splitPhone(e164);
    expect(parsePhone(nationalNumber, region)).toBe(e164);
  },
);
