import { ALL_TAGS, baseApi } from '../../api/baseApi';
import { createUploadRequest } from '../../api/uploadRequest';

export const { useUploadImportMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // The server keeps no file, so every dry run and the import itself upload it again.
    uploadImport: build.mutation({
      query: ({ document, options, onProgress }) =>
        createUploadRequest({
          url: '/imports',
          document,
          fields: { options: JSON.stringify(options) },
          onProgress,
        }),
      invalidatesTags: (report, error, { options }) => (options.dry_run ? [] : ALL_TAGS),
    }),
  }),
});
