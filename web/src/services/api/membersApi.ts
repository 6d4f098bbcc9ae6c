import type {
  InviteMemberRequest,
  InviteMemberResponse,
  MemberAccount,
  PasswordLink,
  UpdateMemberRequest,
} from '@levelmark/core';

import { baseApi } from './baseApi';

export const {
  useListMembersQuery,
  useInviteMemberMutation,
  useUpdateMemberMutation,
  useCreatePasswordLinkMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listMembers: build.query<MemberAccount[], undefined>({
      query: () => 'company/members',
      providesTags: ['Members'],
    }),
    inviteMember: build.mutation<InviteMemberResponse, InviteMemberRequest>({
      query: (body) => ({ url: 'company/members', method: 'POST', body }),
      invalidatesTags: ['Members'],
    }),
    updateMember: build.mutation<MemberAccount, UpdateMemberRequest & { id: string }>({
      query: ({ id, ...body }) => ({ url: `company/members/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['Members'],
    }),
    createPasswordLink: build.mutation<PasswordLink, string>({
      query: (id) => ({ url: `company/members/${id}/password-link`, method: 'POST' }),
    }),
  }),
});
