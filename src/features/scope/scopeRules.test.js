import { listScopes, resolveScope } from './scopeRules';

test.each([
  ['owner', ['a'], ['all', 'a']],
  ['staff', ['a'], ['a']],
  ['staff', ['a', 'b'], ['all', 'a', 'b']],
])('%s with properties %j can choose %j', (role, propertyIds, expectedScopes) => {
  expect(listScopes(role, propertyIds)).toEqual(expectedScopes);
});

test('a stored scope is kept while it is available', () => {
  expect(resolveScope('staff', ['a', 'b'], 'b')).toBe('b');
});

test('a stored property that is no longer available gives way to all properties', () => {
  expect(resolveScope('owner', ['a', 'b'], 'c')).toBe('all');
});

test('staff left with one property move from all properties to it', () => {
  expect(resolveScope('staff', ['a'], 'all')).toBe('a');
});
