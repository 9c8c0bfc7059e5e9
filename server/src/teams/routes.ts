import { idParamsSchema } from '@paraph/domain/schemas/common';
import {
  newTeamInviteSchema,
  teamNameSchema,
  type TeamOverview,
  teamOverviewSchema,
  teamRoleChangeSchema,
} from '@paraph/domain/schemas/teams';
import type { FastifyRequest } from 'fastify';

import { accountCallerOf, type CallerUser } from '../platform/auth/caller';
import { inTransaction } from '../platform/database/database';
import type { App } from '../platform/http/App';
import type { Services } from '../platform/services';
import { announceTeamChange } from './announceTeamChange';
import { createTeam } from './createTeam';
import { acceptInvite, dropInvite, inviteToTeam } from './invites';
import { changeRole, leaveTeam, removeMember } from './membership';
import { readTeamOverview } from './readTeamOverview';
import { renameTeam } from './renameTeam';

const common = { tags: ['Team'], response: { 200: teamOverviewSchema } };
const withId = { ...common, params: idParamsSchema };

export function teamRoutes(app: App, services: Services): void {
  const { db } = services;

  /** Every change is answered with the team as it then stands. */
  async function overviewAfter(
    request: FastifyRequest,
    change: (user: CallerUser) => Promise<void>,
  ): Promise<TeamOverview> {
    const { user } = accountCallerOf(request);
    const before = await readTeamOverview(services, user.id);
    await change(user);
    const after = await readTeamOverview(services, user.id);
    await announceTeamChange(services, [before, after]);
    return after;
  }

  app.get(
    '/team',
    { schema: { ...common, summary: 'Read my team and my invitations' } },
    request => readTeamOverview(services, accountCallerOf(request).user.id),
  );

  app.post(
    '/team',
    { schema: { ...common, summary: 'Create a team', body: teamNameSchema } },
    request =>
      overviewAfter(request, user =>
        createTeam(services, user, request.body.name),
      ),
  );

  app.patch(
    '/team',
    { schema: { ...common, summary: 'Rename the team', body: teamNameSchema } },
    request =>
      overviewAfter(request, user => renameTeam(db, user, request.body.name)),
  );

  app.post(
    '/team/leave',
    { schema: { ...common, summary: 'Leave the team' } },
    request =>
      overviewAfter(request, user =>
        inTransaction(db, tx => leaveTeam(tx, user)),
      ),
  );

  app.post(
    '/team/invites',
    {
      schema: {
        ...common,
        summary: 'Invite by email',
        body: newTeamInviteSchema,
      },
    },
    request =>
      overviewAfter(request, user =>
        inviteToTeam(services, user, request.body),
      ),
  );

  app.delete(
    '/team/invites/:id',
    { schema: { ...withId, summary: 'Cancel or turn down an invitation' } },
    request =>
      overviewAfter(request, user => dropInvite(db, user, request.params.id)),
  );

  app.post(
    '/team/invites/:id/accept',
    { schema: { ...withId, summary: 'Accept an invitation' } },
    request =>
      overviewAfter(request, user =>
        acceptInvite(services, user, request.params.id),
      ),
  );

  app.patch(
    '/team/members/:id',
    {
      schema: {
        ...withId,
        summary: "Change a member's role",
        body: teamRoleChangeSchema,
      },
    },
    request =>
      overviewAfter(request, user =>
        changeRole(db, user, request.params.id, request.body.role),
      ),
  );

  app.delete(
    '/team/members/:id',
    { schema: { ...withId, summary: 'Remove a member' } },
    request =>
      overviewAfter(request, user => removeMember(db, user, request.params.id)),
  );
}
