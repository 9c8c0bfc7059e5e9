import type { AuditAction } from '@paraph/domain/schemas/audit';
import type { Field } from '@paraph/domain/schemas/documents';
import type { Signature } from '@paraph/domain/schemas/signatures';

import type { CertifiedPerson } from '../../pdf/seal/certificate/certificate';
import type { RecipientRow } from '../../platform/database/tables/documents';
import { maskPhone } from '../../signing/mask';
import type { Evidence } from '../loadEvidence';
import { knownFacts, ROLE_NAMES, STATE_BADGES, utcTime } from './wording';

// The detail of these events says how the person reached the document.
const VISITS: AuditAction[] = ['viewed', 'signed', 'reviewed'];

export function describePerson(
  recipient: RecipientRow,
  evidence: Evidence,
): CertifiedPerson {
  const { name, email, role, order, state, consentedAt, disclosureVersion } =
    recipient;
  const badge = STATE_BADGES[state];
  const step = evidence.document.enforceOrder ? `, step ${order}` : '';
  const fields = evidence.fields.filter(
    ({ recipientId }) => recipientId === recipient.id,
  );

  return {
    name,
    email,
    badge,
    facts: knownFacts({
      Role: ROLE_NAMES[role] + step,
      Authentication: authenticationOf(recipient, evidence),
      Sent: recipient.sentAt,
      Viewed: recipient.viewedAt,
      Consented:
        consentedAt &&
        `${utcTime(consentedAt)}, to disclosure ${disclosureVersion}`,
      ...(recipient.completedAt && { [badge.text]: recipient.completedAt }),
      'Time zone': recipient.timeZone,
      Reason: recipient.declineReason,
      'IP address': recipient.ip,
      Device: recipient.device,
    }),
    signatures: state === 'signed' ? signaturesIn(fields) : [],
  };
}

function authenticationOf(
  recipient: RecipientRow,
  { events }: Evidence,
): string {
  const code = codeAskedOf(recipient);
  const lastVisit = events
    .filter(
      ({ recipientId, action }) =>
        recipientId === recipient.id && VISITS.includes(action),
    )
    .at(-1);

  // After a reassignment, earlier visits were somebody else's.
  if (!recipient.viewedAt || !lastVisit) {
    return code ? `Not opened. It takes ${code}` : 'Not opened';
  }
  return code ? `${lastVisit.detail}, with ${code}` : lastVisit.detail;
}

function codeAskedOf({ authType, phone }: RecipientRow): string | null {
  return {
    none: null,
    access_code: 'an access code from the sender',
    email_otp: 'a one-time code by email',
    sms_otp: `a one-time code by SMS to ${maskPhone(phone ?? '')}`,
  }[authType];
}

/** One example of each way in which the person signed, signatures first. */
function signaturesIn(fields: Field[]): CertifiedPerson['signatures'] {
  const examples = new Map<string, Signature>();
  for (const kind of ['Signature', 'Initials']) {
    for (const { type, value } of fields) {
      if (type === kind.toLowerCase() && value && typeof value !== 'string') {
        examples.set(`${kind}, ${value.kind}`, value);
      }
    }
  }
  return [...examples].map(([caption, signature]) => ({ caption, signature }));
}
