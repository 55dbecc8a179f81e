export const PAGE_SIZE = 50;
/** The query holds this many pages around the viewport, so a refetch never makes more requests. */
export const MAX_LIVE_PAGE_COUNT = 3;

export function getFirstLivePageIndex({ pageParams }) {
  return pageParams[0].length;
}

/** True when a page was refetched alone and no longer ends where the next one starts. */
export function hasCursorMismatch({ pages, pageParams }) {
  return pageParams.slice(1).some((cursors, index) => cursors.at(-1) !== pages[index].next_cursor);
}

/** The bookings of each page to list. `previousPages` above the live ones stay, to keep the scroll offset. */
export function mergePages(previousPages, data) {
  return [...previousPages.slice(0, getFirstLivePageIndex(data)), ...data.pages.map(({ items }) => items)];
}

/** Returns SectionList sections by `check_in`. Of a booking's two copies, the later one is listed. */
export function groupByCheckIn(bookings) {
  const sections = new Map();
  const lastIndexById = new Map(bookings.map(({ id }, index) => [id, index]));
  for (const booking of bookings.filter(({ id }, index) => lastIndexById.get(id) === index)) {
    if (!sections.has(booking.check_in)) sections.set(booking.check_in, { key: booking.check_in, data: [] });
    sections.get(booking.check_in).data.push(booking);
  }
  return [...sections.values()];
}
