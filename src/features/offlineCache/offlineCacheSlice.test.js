import { sessionExpired, signedOut } from '../session/sessionSlice';
import { MAX_CACHE_LENGTH, MAX_ENTRY_COUNT, offlineCacheSlice, responseCached } from './offlineCacheSlice';

const cacheResponse = (key, data = 'data') =>
  responseCached({ membershipId: 'member-1', key, data, updatedAt: 1 });
const reduceToKeys = (actions) => actions.reduce(offlineCacheSlice.reducer, []).map(({ key }) => key);

test('a newer response replaces the one under its key', () => {
  expect(reduceToKeys([cacheResponse('a'), cacheResponse('b'), cacheResponse('a')])).toEqual(['a', 'b']);
});

test('the oldest response is evicted at the size limit', () => {
  const data = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);
  expect(reduceToKeys(['a', 'b', 'c'].map((key) => cacheResponse(key, data)))).toEqual(['c', 'b']);
});

test('the entry count is limited', () => {
  const actions = Array.from({ length: MAX_ENTRY_COUNT + 1 }, (_, index) => cacheResponse(`key-${index}`));
  expect(reduceToKeys(actions)).toHaveLength(MAX_ENTRY_COUNT);
});

test('a response over the size limit evicts no other', () => {
  expect(reduceToKeys([cacheResponse('a'), cacheResponse('b', 'x'.repeat(MAX_CACHE_LENGTH))])).toEqual(['a']);
});

test.each([signedOut(), sessionExpired()])('$type empties the cache', (action) => {
  expect(reduceToKeys([cacheResponse('a'), action])).toEqual([]);
});
