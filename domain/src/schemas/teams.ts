import { z } from 'zod';

import { teamRoleSchema } from './accounts';
import { emailSchema, nameSchema, personSchema } from './common';

export const planSchema = z.enum(['free', 'paid']);
export type Plan = z.infer<typeof planSchema>;

export const teamMemberSchema = personSchema.extend({
  id: z.string(),
  role: teamRoleSchema,
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const teamInviteSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: teamRoleSchema,
  teamName: z.string(),
  invitedBy: z.string(),
  expiresAt: z.string(),
});
export type TeamInvite = z.infer<typeof teamInviteSchema>;

export const teamSchema = z.object({
  id: z.string(),
  name: z.string(),
  plan: planSchema,
  members: z.array(teamMemberSchema),
  /** Empty unless the caller is an admin. */
  invites: z.array(teamInviteSchema),
});
export type Team = z.infer<typeof teamSchema>;

export const teamNameSchema = z.object({ name: nameSchema });

export const newTeamInviteSchema = z.object({
  email: emailSchema,
  role: teamRoleSchema.default('member'),
});
export type NewTeamInvite = z.infer<typeof newTeamInviteSchema>;

export const teamRoleChangeSchema = z.object({ role: teamRoleSchema });

/** The caller's team, and the invitations that are addressed to the caller. */
export const teamOverviewSchema = z.object({
  team: teamSchema.nullable(),
  invites: z.array(teamInviteSchema),
});
export type TeamOverview = z.infer<typeof teamOverviewSchema>;
