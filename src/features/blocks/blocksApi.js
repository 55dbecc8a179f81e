import { baseApi, INVENTORY_TAGS } from '../../api/baseApi';

/** @typedef {import('../../api/baseApi').Schemas['BlockResponse']} Block */

const blocksApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getBlock: build.query({ query: (id) => ({ url: `/blocks/${id}` }) }),
    addBlocks: build.mutation({
      query: (data) => ({ url: '/blocks', method: 'POST', data }),
      invalidatesTags: INVENTORY_TAGS,
    }),
    editBlock: build.mutation({
      query: ({ id, ...data }) => ({ url: `/blocks/${id}`, method: 'PATCH', data }),
      invalidatesTags: INVENTORY_TAGS,
    }),
    removeBlock: build.mutation({
      query: (id) => ({ url: `/blocks/${id}`, method: 'DELETE' }),
      invalidatesTags: INVENTORY_TAGS,
    }),
  }),
});

export const { useLazyGetBlockQuery, useAddBlocksMutation, useEditBlockMutation, useRemoveBlockMutation } =
  blocksApi;
