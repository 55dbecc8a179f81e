import { shortenName } from './shortenName';

test.each([
  ['a name that fits is kept', 'Kenji Sato', 10, 'Kenji Sato'],
  ['the first name becomes an initial', 'Kenji Sato', 7, 'K. Sato'],
  ['the last name alone is the shortest form', 'Kenji Sato', 3, 'Sato'],
  ['a single word is kept', 'Madonna', 3, 'Madonna'],
])('%s', (title, name, maxLength, expectedName) => {
  expect(shortenName(name, maxLength)).toBe(expectedName);
});
