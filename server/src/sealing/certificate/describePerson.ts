import type { Field } from '@paraph/domain/schemas/documents';
import { isSelfSigned } from '@paraph/domain/rules/parties';

import { partiesOf } from '../../documents/toSummary';
import type { CertifiedPerson } from '../../pdf/seal/certificate/certificate';
import type { RecipientRow } from '../../platform/database/tables/documents';
import { maskPhone } from '../../signing/mask';
import type { Evidence } from '../loadEvidence';
import { knownFacts, ROLE_NAMES, STATE_BADGES } from './wording';

export function describePerson(
  recipient: RecipientRow,
  evidence: Evidence,
): CertifiedPerson {
  const { name, email, role, order, state, disclosureVersion } = recipient;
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
      Authentication: wayIn(recipient, evidence) + codeAskedOf(recipient),
      Sent: recipient.sentAt,
      Viewed: recipient.viewedAt,
      Consented: recipient.consentedAt,
      Disclosure: disclosureVersion && `Version ${disclosureVersion}`,
      ...(recipient.completedAt && { [badge.text]: recipient.completedAt }),
      Reason: recipient.declineReason,
      'IP address': recipient.ip,
      Device: recipient.device,
    }),
    signatures: state === 'signed' ? signaturesIn(fields) : [],
  };
}

function wayIn({ role }: RecipientRow, evidence: Evidence): string {
  if (role === 'in_person') {
    return `In person, hosted by ${evidence.document.senderName}`;
  }
  return isSelfSigned(partiesOf(evidence))
    ? 'Paraph account with this confirmed email'
    : 'Private link mailed to this address, or its confirmed Paraph account';
}

function codeAskedOf({ authType, phone }: RecipientRow): string {
  switch (authType) {
    case 'none':
      return '';
    case 'access_code':
      return ', and an access code from the sender';
    case 'email_otp':
      return ', and a one-time code by email';
    case 'sms_otp':
      return `, and a one-time code by SMS to ${maskPhone(phone ?? '')}`;
  }
}

/** One example of each way in which the person signed. */
function signaturesIn(fields: Field[]): CertifiedPerson['signatures'] {
  const all = fields.flatMap(({ type, value }) => {
    if (!value || typeof value === 'string') {
      return [];
    }
    const kind = type === 'initials' ? 'Initials' : 'Signature';
    return { caption: `${kind}, ${value.kind}`, signature: value };
  });
  const captions = [...new Set(all.map(({ caption }) => caption))]
    .sort()
    .reverse();

  return captions.flatMap(
    wanted => all.find(({ caption }) => caption === wanted) ?? [],
  );
}
