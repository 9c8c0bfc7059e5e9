import { mdiCloseCircleOutline, mdiTextBoxOutline } from '@mdi/js';
import { inSigningOrder } from '@paraph/domain/rules/signingOrder';
import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type {
  Recipient,
  RecipientRole,
  RecipientState,
} from '@paraph/domain/schemas/recipients';
import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { type Tone, toneColours } from '../../components/tone';
import './request.css';

const ROLES: Record<RecipientRole, string> = {
  signer: 'Signer',
  reviewer: 'Reviewer',
  in_person: 'In person',
};

interface Standing {
  label: string;
  tone: Tone;
}

const YOUR_TURN: Standing = { label: 'Your turn', tone: 'warning' };
const WAITING: Standing = { label: 'Waiting', tone: 'info' };
const STANDINGS: Record<RecipientState, Standing> = {
  pending: { label: 'After you', tone: 'info' },
  sent: WAITING,
  viewed: WAITING,
  signed: { label: 'Signed', tone: 'success' },
  reviewed: { label: 'Approved', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
};

const EXPIRY_FORMAT = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'long',
  timeStyle: 'short',
});

interface PartyProps {
  recipient: Recipient;
  isViewer: boolean;
}

function Party({ recipient, isViewer }: PartyProps): ReactElement {
  const { label, tone } = isViewer ? YOUR_TURN : STANDINGS[recipient.state];

  return (
    <li className='request-party'>
      <div>
        <bdi>{recipient.name}</bdi>
        <p className='muted'>{ROLES[recipient.role]}</p>
      </div>
      <span className='request-standing' style={toneColours(tone)}>
        {label}
      </span>
    </li>
  );
}

interface RequestDetailsProps {
  document: DocumentDetail;
  onReadDisclosure: () => void;
  onDecline: () => void;
}

export function RequestDetails({
  document: { title, sender, message, recipients, viewer, expiresAt },
  onReadDisclosure,
  onDecline,
}: RequestDetailsProps): ReactElement {
  return (
    <div className='request-details'>
      <section>
        <h2 className='eyebrow'>Document</h2>
        <bdi>{title}</bdi>
      </section>
      <section>
        <h2 className='eyebrow'>From</h2>
        <bdi>{sender.name}</bdi>
        <p className='muted'>{sender.email}</p>
        {message && <blockquote dir='auto'>{message}</blockquote>}
      </section>
      <section>
        <h2 className='eyebrow'>Recipients</h2>
        <ul className='stack'>
          {inSigningOrder(recipients).map(recipient => (
            <Party
              key={recipient.id}
              recipient={recipient}
              isViewer={recipient.id === viewer.recipientId}
            />
          ))}
        </ul>
      </section>
      {expiresAt && (
        <section>
          <h2 className='eyebrow'>Expires</h2>
          <time dateTime={expiresAt}>
            {EXPIRY_FORMAT.format(new Date(expiresAt))}
          </time>
        </section>
      )}
      <div className='request-options'>
        <button type='button' onClick={onReadDisclosure}>
          <Icon path={mdiTextBoxOutline} size={20} />
          Read the disclosure
        </button>
        <button type='button' className='request-decline' onClick={onDecline}>
          <Icon path={mdiCloseCircleOutline} size={20} />
          Decline this request
        </button>
      </div>
    </div>
  );
}
