import { baseApi } from '../../api/baseApi';

const EXPORT_TIMEOUT_MS = 120_000;

export const { useDownloadCsvMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // A mutation, because a file is fetched on each press and must not be cached or refetched.
    downloadCsv: build.mutation({
      query: ({ kind, params }) => ({ url: `/exports/${kind}.csv`, params, timeout: EXPORT_TIMEOUT_MS }),
    }),
  }),
});
