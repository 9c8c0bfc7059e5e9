import type { Viewer } from '../schemas/documents';
import {
  canBeHosted,
  ownRecipient,
  type Parties,
  recipientsToRemind,
} from './parties';
import { isAwaited } from './signingOrder';
import { type Phase, phaseOf, type Progress } from './status';

const DOCUMENT_ACTIONS = [
  'read',
  'edit',
  'send',
  'sign',
  'host',
  'remind',
  'extend',
  'reassign',
  'download',
  'download_audit',
  'clone',
  'revoke',
  'delete',
] as const;

/** `read` is seeing the pages. `sign` also covers approving and declining. */
export type DocumentAction = (typeof DOCUMENT_ACTIONS)[number];

/** What the rules need of a DocumentSummary. */
export interface ViewedDocument extends Progress, Parties {
  viewer: Viewer;
}

type ActionsByPhase = Record<Phase, DocumentAction[]>;

const OWNER_ACTIONS: ActionsByPhase = {
  draft: ['read', 'edit', 'send', 'clone', 'delete'],
  in_progress: [
    'read',
    'host',
    'remind',
    'extend',
    'reassign',
    'download',
    'download_audit',
    'clone',
    'revoke',
  ],
  finalising: ['read', 'download_audit', 'clone'],
  completed: ['read', 'download', 'download_audit', 'clone'],
  declined: ['read', 'download', 'download_audit', 'clone'],
  revoked: ['read', 'download', 'download_audit', 'clone'],
  expired: ['download_audit', 'clone'],
};

// The trail shows everyone's IP and device, so recipients get it only once it
// is part of the sealed file.
const RECIPIENT_ACTIONS: ActionsByPhase = {
  draft: [],
  in_progress: ['read', 'sign', 'download'],
  finalising: ['read'],
  completed: ['read', 'download', 'download_audit'],
  declined: [],
  revoked: [],
  expired: [],
};

const TEAM_ADMIN_ACTIONS: ActionsByPhase = {
  draft: [],
  in_progress: ['read', 'remind'],
  finalising: ['read'],
  completed: ['read'],
  declined: ['read'],
  revoked: ['read'],
  expired: [],
};

function tablesFor(viewer: Viewer): ActionsByPhase[] {
  return [
    ...(viewer.isOwner ? [OWNER_ACTIONS] : []),
    ...(viewer.recipientId ? [RECIPIENT_ACTIONS] : []),
    ...(viewer.isTeamAdmin ? [TEAM_ADMIN_ACTIONS] : []),
  ];
}

function hasSomeoneFor(
  action: DocumentAction,
  document: ViewedDocument,
): boolean {
  switch (action) {
    case 'sign': {
      const own = ownRecipient(document);
      return own !== undefined && isAwaited(own) && own.role !== 'in_person';
    }
    case 'host':
      return document.recipients.some(canBeHosted);
    case 'remind':
      return recipientsToRemind(document).length > 0;
    default:
      return true;
  }
}

export function isAllowed(
  action: DocumentAction,
  document: ViewedDocument,
  now: Date,
): boolean {
  const phase = phaseOf(document, now);
  return (
    tablesFor(document.viewer).some(table => table[phase].includes(action)) &&
    hasSomeoneFor(action, document)
  );
}

/** In the order in which a screen would list them. */
export function allowedActions(
  document: ViewedDocument,
  now: Date,
): DocumentAction[] {
  return DOCUMENT_ACTIONS.filter(action => isAllowed(action, document, now));
}

/** Tells "not now" apart from "not you". */
export function isEverAllowed(action: DocumentAction, viewer: Viewer): boolean {
  return tablesFor(viewer).some(table =>
    Object.values(table).some(actions => actions.includes(action)),
  );
}

/**
 * A recipient's code guards pages and files in the app too. Where this is true,
 * being signed in is not enough: the action takes a signing session.
 */
export function needsSigningSession(
  action: DocumentAction,
  document: ViewedDocument,
  now: Date,
): boolean {
  const own = ownRecipient(document);
  const viewer = { ...document.viewer, recipientId: null };
  return (
    own !== undefined &&
    own.authType !== 'none' &&
    !isAllowed(action, { ...document, viewer }, now)
  );
}
