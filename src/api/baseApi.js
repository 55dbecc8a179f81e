import { createApi } from '@reduxjs/toolkit/query/react';

import { toApiError } from './apiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** Everything that a change to a booking or a block can affect. */
export const INVENTORY_TAGS = ['Booking', 'Block', 'Stats'];
/** Everything that a change to a property or a unit can affect. */
export const PROPERTY_TAGS = ['Property', ...INVENTORY_TAGS];
export const ALL_TAGS = ['Me', 'Member', ...PROPERTY_TAGS];

/** @param {import('axios').AxiosRequestConfig} request */
async function sendRequest(request, { extra, signal }) {
  try {
    const { data } = await extra.apiClient.request({ ...request, signal });
    return { data };
  } catch (error) {
    return { error: toApiError(error) };
  }
}

/** Each feature adds its endpoints with `injectEndpoints`. The cache holds one organisation at a time. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: ALL_TAGS,
  endpoints: () => ({}),
});
