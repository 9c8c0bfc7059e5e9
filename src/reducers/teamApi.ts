import type { TeamRole } from '@paraph/domain/schemas/accounts';
import type { NewTeamInvite, TeamOverview } from '@paraph/domain/schemas/teams';

import { api } from './api';

// Membership decides the plan, and which documents an admin sees.
const MEMBERSHIP = ['Team', 'Documents', 'Dashboard'] as const;

const teamApi = api.injectEndpoints({
  endpoints: build => ({
    team: build.query<TeamOverview, void>({
      query: () => ({ url: '/team' }),
      providesTags: ['Team'],
    }),
    createTeam: build.mutation<TeamOverview, { name: string }>({
      query: data => ({ url: '/team', method: 'POST', data }),
      invalidatesTags: MEMBERSHIP,
    }),
    renameTeam: build.mutation<TeamOverview, { name: string }>({
      query: data => ({ url: '/team', method: 'PATCH', data }),
      invalidatesTags: ['Team'],
    }),
    inviteMember: build.mutation<TeamOverview, NewTeamInvite>({
      query: data => ({ url: '/team/invites', method: 'POST', data }),
      invalidatesTags: ['Team'],
    }),
    removeInvite: build.mutation<TeamOverview, string>({
      query: id => ({ url: `/team/invites/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Team'],
    }),
    acceptInvite: build.mutation<TeamOverview, string>({
      query: id => ({ url: `/team/invites/${id}/accept`, method: 'POST' }),
      invalidatesTags: MEMBERSHIP,
    }),
    changeRole: build.mutation<TeamOverview, { id: string; role: TeamRole }>({
      query: ({ id, ...data }) => ({
        url: `/team/members/${id}`,
        method: 'PATCH',
        data,
      }),
      invalidatesTags: MEMBERSHIP,
    }),
    removeMember: build.mutation<TeamOverview, string>({
      query: id => ({ url: `/team/members/${id}`, method: 'DELETE' }),
      invalidatesTags: MEMBERSHIP,
    }),
    leaveTeam: build.mutation<TeamOverview, void>({
      query: () => ({ url: '/team/leave', method: 'POST' }),
      invalidatesTags: MEMBERSHIP,
    }),
  }),
});

export const {
  useTeamQuery,
  useCreateTeamMutation,
  useRenameTeamMutation,
  useInviteMemberMutation,
  useRemoveInviteMutation,
  useAcceptInviteMutation,
  useChangeRoleMutation,
  useRemoveMemberMutation,
  useLeaveTeamMutation,
} = teamApi;
