import { act } from '@testing-library/react-native';

import { respondWithError } from '../../../test/fakeApi';
import { flushRequests, renderScreen } from '../../../test/renderScreen';
import { baseApi } from '../../api/baseApi';
import { MAX_LIVE_PAGE_COUNT, PAGE_SIZE } from './feedPages';
import { useFeedPaging } from './useFeedPaging';
import { useFeedQuery } from './useFeedQuery';

const BOOKING_COUNT = 6 * PAGE_SIZE;

/** Runs the paging hooks against a feed whose ids are its sort keys and cursors. */
async function renderPaging() {
  const serverIds = Array.from({ length: BOOKING_COUNT }, (_, index) => index + 1);
  const recordProps = jest.fn();

  function listPage({ params: { cursor = 0, limit } }) {
    const ids = serverIds.filter((id) => id > cursor);
    const items = ids.slice(0, limit).map((id) => ({ id, check_in: '2027-03-10' }));
    return { items, next_cursor: ids.length > limit ? items.at(-1).id : null };
  }

  function List({ query }) {
    recordProps(useFeedPaging(query));
    return null;
  }

  function Screen() {
    const { query } = useFeedQuery({ filter: 'upcoming' });
    return query.currentData ? <List query={query} /> : null;
  }

  const { api, store } = await renderScreen(Screen, { routes: { 'GET /bookings': listPage } });
  const getProps = () => recordProps.mock.lastCall[0];
  return {
    api,
    serverIds,
    getListedIds: () => getProps().sections.flatMap(({ data }) => data.map(({ id }) => id)),
    async scrollThrough(...ids) {
      for (const id of ids) {
        await act(() => getProps().onViewableItemsChanged({ viewableItems: [{ item: { id } }] }));
        await flushRequests();
      }
    },
    async notifyChange() {
      await act(() => store.dispatch(baseApi.util.invalidateTags(['Booking'])));
      await flushRequests();
    },
  };
}

async function renderAtLastPage() {
  const feed = await renderPaging();
  await feed.scrollThrough(40, 90, 140, 190, 240, 290);
  return feed;
}

test('the feed starts with one page', async () => {
  const { getListedIds } = await renderPaging();
  expect(getListedIds()).toHaveLength(PAGE_SIZE);
});

test('scrolling lists every booking once, in order', async () => {
  const { getListedIds, serverIds } = await renderAtLastPage();
  expect(getListedIds()).toEqual(serverIds);
});

test('a change refetches only the pages around the viewport', async () => {
  const { api, notifyChange } = await renderAtLastPage();
  const requestCount = api.getRequests('GET /bookings').length;
  await notifyChange();
  expect(api.getRequests('GET /bookings')).toHaveLength(requestCount + MAX_LIVE_PAGE_COUNT);
});

test('a booking added above the live pages leaves no gap on scrolling back', async () => {
  const { getListedIds, notifyChange, scrollThrough, serverIds } = await renderAtLastPage();
  serverIds.unshift(0.5);
  await notifyChange();
  await scrollThrough(1);
  expect(getListedIds()).toEqual(serverIds.slice(0, MAX_LIVE_PAGE_COUNT * PAGE_SIZE));
});

test('a page that fails is not requested in a loop', async () => {
  const { api, scrollThrough } = await renderPaging();
  api.routes['GET /bookings'] = respondWithError(500);
  await scrollThrough(40);
  expect(api.getRequests('GET /bookings').filter(({ params }) => params.cursor)).toHaveLength(1);
});
