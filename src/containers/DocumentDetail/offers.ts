import {
  allowedActions,
  type DocumentAction,
} from '@paraph/domain/rules/allowedActions';
import { remindBlockedUntil } from '@paraph/domain/rules/schedule';
import { type Phase, phaseOf } from '@paraph/domain/rules/status';
import type { DocumentDetail } from '@paraph/domain/schemas/documents';

import { turnOf } from '../../components/documents/standing';
import type { IconName } from '../../components/Icon';
import { i18n } from '../../i18n';
import { formatRelative } from '../../utils/dates';

/** A draft is sent from the last step of its own flow. */
export type OfferedAction = Exclude<DocumentAction, 'send'>;

export interface Offer {
  action: OfferedAction;
  label: string;
  icon: IconName;
  /** Why it cannot be done right now. */
  obstacle: string | undefined;
}

interface Offers {
  /** What the user most likely came to do. */
  main: Offer | undefined;
  others: Offer[];
}

const ICONS: Record<OfferedAction, IconName> = {
  read: 'book-open-outline',
  edit: 'pencil-outline',
  sign: 'draw',
  host: 'account-supervisor-outline',
  remind: 'bell-ring-outline',
  extend: 'calendar-plus-outline',
  reassign: 'account-switch-outline',
  download: 'tray-arrow-down',
  download_audit: 'file-certificate-outline',
  clone: 'content-copy',
  revoke: 'cancel',
  delete: 'trash-can-outline',
};

const LIKELY: Record<Phase, OfferedAction[]> = {
  draft: ['edit'],
  in_progress: ['sign', 'host', 'remind'],
  finalising: [],
  completed: ['download'],
  // The way to try again.
  declined: ['clone'],
  revoked: ['clone'],
  expired: ['clone'],
};

function labelOf(
  action: OfferedAction,
  document: DocumentDetail,
  now: Date,
): string {
  switch (action) {
    case 'sign':
      return i18n.t(`documents:turns.${turnOf(document, now) ?? action}`);
    case 'host':
      return i18n.t('documents:turns.host');
    default:
      return i18n.t(`documentDetail:actions.${action}`);
  }
}

/** Drafts live on the phone, as do pages and sealed files once opened. */
function worksOffline(
  action: OfferedAction,
  { status }: DocumentDetail,
): boolean {
  return action === 'download'
    ? status === 'completed'
    : ['read', 'edit', 'delete'].includes(action);
}

function reminderObstacle(
  { lastRemindedAt }: DocumentDetail,
  now: Date,
): string | undefined {
  const until = remindBlockedUntil(lastRemindedAt, now);
  return until
    ? i18n.t('documentDetail:remind.blocked', { when: formatRelative(until) })
    : undefined;
}

/** The actions that the rules allow, as the screen offers them. */
export function offersFor(
  document: DocumentDetail,
  now: Date,
  isOnline: boolean,
): Offers {
  const obstacleTo = (action: OfferedAction): string | undefined => {
    if (!isOnline && !worksOffline(action, document)) {
      return i18n.t('documentDetail:actions.offline');
    }
    return action === 'remind' ? reminderObstacle(document, now) : undefined;
  };

  const offers = allowedActions(document, now)
    .filter(action => action !== 'send')
    .filter(action => action !== 'read' || document.pageCount > 0)
    .map(action => ({
      action,
      label: labelOf(action, document, now),
      icon: ICONS[action],
      obstacle: obstacleTo(action),
    }));

  const likely = LIKELY[phaseOf(document, now)];
  const main = offers.find(({ action }) => likely.includes(action));
  return { main, others: offers.filter(offer => offer !== main) };
}
