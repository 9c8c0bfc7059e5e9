import { isInvited } from '@paraph/domain/rules/signingOrder';
import type { User } from '@paraph/domain/schemas/accounts';
import type { Viewer } from '@paraph/domain/schemas/documents';

import type { SummaryRows } from './storedDocument';

export function viewerOf(
  { document, recipients }: SummaryRows,
  user: Pick<User, 'id' | 'email' | 'emailConfirmed' | 'teamId' | 'role'>,
): Viewer {
  const own = recipients.find(
    recipient => recipient.email === user.email && isInvited(recipient),
  );
  return {
    isOwner: document.ownerId === user.id,
    isTeamAdmin:
      user.role === 'admin' &&
      user.teamId !== null &&
      user.teamId === document.teamId,
    recipientId: own && user.emailConfirmed ? own.id : null,
  };
}

/** The sender's side sees everyone's phone, IP and device. */
export function isOnSendersSide(viewer: Viewer): boolean {
  return viewer.isOwner || viewer.isTeamAdmin;
}
