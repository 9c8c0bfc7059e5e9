import {
  mdiAccountArrowRightOutline,
  mdiCancel,
  mdiClockAlertOutline,
  mdiCloseCircleOutline,
  mdiLinkVariantOff,
} from '@mdi/js';
import type { ErrorReply, Person } from '@paraph/domain/schemas/common';
import type { DeadLinkCode } from '@paraph/domain/schemas/signing';
import type { ReactElement } from 'react';

import '../../components/Button.css';
import { CardPage, type CardPageProps } from '../../components/CardPage';

const DEAD_LINKS: Record<DeadLinkCode, CardPageProps> = {
  document_revoked: {
    emblem: { icon: mdiCancel, tone: 'danger' },
    title: 'Document revoked',
    lead: 'The sender withdrew this request, so it can no longer be opened or signed. There is nothing more for you to do.',
  },
  document_expired: {
    emblem: { icon: mdiClockAlertOutline, tone: 'warning' },
    title: 'Document expired',
    lead: 'The time to sign has run out. If you still need to sign, ask the sender to send it again.',
  },
  document_declined: {
    emblem: { icon: mdiCloseCircleOutline, tone: 'danger' },
    title: 'Document declined',
    lead: 'A recipient declined this document, which ends the request for everyone. There is nothing more for you to do.',
  },
  recipient_reassigned: {
    emblem: { icon: mdiAccountArrowRightOutline, tone: 'info' },
    title: 'Request reassigned',
    lead: 'The sender reassigned this request, so this link no longer works. If it is still meant for you, a newer email has your link.',
  },
  link_invalid: {
    emblem: { icon: mdiLinkVariantOff, tone: 'warning' },
    title: 'This link is not valid',
    lead: 'Part of it may have been cut off. Open it again from the email, or ask the sender for a reminder.',
  },
};

function isDeadLinkCode(code: string): code is DeadLinkCode {
  return code in DEAD_LINKS;
}

interface DeadLinkScreenProps {
  reason: ErrorReply;
  /** Known only where the link died while the page was open. */
  sender?: Person;
}

export function DeadLinkScreen({
  reason: { code },
  sender,
}: DeadLinkScreenProps): ReactElement {
  return (
    <CardPage {...DEAD_LINKS[isDeadLinkCode(code) ? code : 'link_invalid']}>
      {sender && (
        <a className='button button-secondary' href={`mailto:${sender.email}`}>
          Write to the sender
        </a>
      )}
    </CardPage>
  );
}
