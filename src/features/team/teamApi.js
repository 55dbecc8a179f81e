import { baseApi } from '../../api/baseApi';
import { useOfflineCache } from '../offlineCache/useOfflineCache';

const teamApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listMembers: build.query({
      query: () => ({ url: '/members' }),
      transformResponse: ({ items }) => items,
      providesTags: ['Member'],
    }),
    inviteMember: build.mutation({
      /** @param {import('../../api/baseApi').Schemas['MemberCreate']} data */
      query: (data) => ({ url: '/members', method: 'POST', data }),
      invalidatesTags: ['Member'],
    }),
    updateMember: build.mutation({
      query: ({ id, ...data }) => ({ url: `/members/${id}`, method: 'PATCH', data }),
      invalidatesTags: ['Member', 'Me'],
    }),
    resendInvitation: build.mutation({
      query: (id) => ({ url: `/members/${id}/resend`, method: 'POST' }),
    }),
    revokeMember: build.mutation({
      query: (id) => ({ url: `/members/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Member'],
    }),
  }),
});

export const {
  useInviteMemberMutation,
  useUpdateMemberMutation,
  useResendInvitationMutation,
  useRevokeMemberMutation,
} = teamApi;

/** @returns {{ currentData?: import('../../api/baseApi').Schemas['MemberResponse'][] }} */
export function useMembersQuery() {
  return useOfflineCache('members', teamApi.useListMembersQuery());
}
