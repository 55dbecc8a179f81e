const NOT_CANCELLED_STATUSES = ['pending', 'confirmed', 'in_house', 'completed'];

const PARAM_BUILDERS = {
  upcoming: (today) => ({ from: today, status: NOT_CANCELLED_STATUSES }),
  confirmed: (today) => ({ status: ['confirmed'], check_out_from: today }),
  pending: () => ({ status: ['pending'] }),
  past: (today) => ({ to: today, order: 'desc' }),
  cancelled: () => ({ status: ['cancelled'], order: 'desc' }),
};

export const FEED_FILTERS = Object.keys(PARAM_BUILDERS);

/** The parameters of GET /bookings. A `searchQuery` replaces `filter`, to cover all dates and statuses. */
export function buildFeedParams({ scope, filter, searchQuery, today }) {
  if (searchQuery) return { scope, search_query: searchQuery, order: 'desc' };
  return { scope, ...PARAM_BUILDERS[filter](today) };
}
