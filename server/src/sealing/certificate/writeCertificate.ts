import { ALL_DISCLOSURES } from '@paraph/domain/rules/disclosure';
import type { Size } from '@paraph/domain/rules/ink';
import { phaseOf } from '@paraph/domain/rules/status';

import { chainHead } from '../../audit/chain';
import type { Certificate, Fact } from '../../pdf/seal/certificate/certificate';
import type { Seal } from '../../pdf/seal/signAndLock';
import type { Evidence } from '../loadEvidence';
import { describeEvents } from './describeEvents';
import { describePerson } from './describePerson';
import { knownFacts, PHASE_BADGES, utcTime } from './wording';

const LETTER = { width: 612, height: 792 };
const A4 = { width: 595.28, height: 841.89 };

/** The pages that end a sealed document, or the same as a trail of their own. */
export function writeCertificate(
  kind: 'completion' | 'trail',
  evidence: Evidence,
  seal: Seal,
  publicUrl: string,
): Certificate {
  const { document, recipients, file, events } = evidence;
  const isTrail = kind === 'trail';
  const verifyUrl = `${publicUrl}/verify`;

  return {
    heading: isTrail ? 'Audit trail' : 'Certificate of completion',
    paper: paperToMatch(file.pages[0] ?? A4),
    documentId: document.id,
    title: document.title,
    badge: PHASE_BADGES[isTrail ? phaseOf(document, seal.time) : 'completed'],
    facts: [...documentFacts(evidence), ...fileFacts(evidence)],
    people: recipients.map(recipient => describePerson(recipient, evidence)),
    events: describeEvents(events),
    sealFacts: sealFacts(evidence, seal, verifyUrl),
    verifyUrl,
    disclosures: ALL_DISCLOSURES.filter(({ version }) =>
      recipients.some(recipient => recipient.disclosureVersion === version),
    ),
  };
}

function paperToMatch({ width, height }: Size): Size {
  return Math.round(Math.min(width, height)) === LETTER.width ? LETTER : A4;
}

function documentFacts({ document, recipients, file }: Evidence): Fact[] {
  const hasEveryoneFinished =
    document.finalising || document.status === 'completed';
  const finishTimes = recipients.map(({ completedAt }) => Number(completedAt));

  return [
    { label: 'Document ID', value: document.id },
    {
      label: 'Sender',
      value: document.senderName,
      notes: [document.senderEmail],
    },
    ...knownFacts({
      Pages: `${file.pages.length}, without the certificate`,
      Sent: document.sentAt,
      ...(hasEveryoneFinished
        ? { 'Everyone finished': new Date(Math.max(...finishTimes)) }
        : { Expiry: document.expiresAt }),
    }),
  ];
}

function fileFacts({ document, file }: Evidence): Fact[] {
  const uploads = file.uploads.map(({ name, sha256, isSigned }) => ({
    label: 'Upload',
    value: name,
    notes: [
      `SHA-256 ${sha256}`,
      isSigned
        ? 'It had a digital signature, so the sealed PDF carries it untouched as an attachment.'
        : '',
    ],
  }));
  const working = {
    label: 'Working PDF',
    value:
      'The pages as they were shown to everyone, before any field was filled',
    notes: [`SHA-256 ${file.workingSha256}`],
  };
  const sealed = {
    label: 'Sealed PDF',
    value: 'The completed document with its certificate',
    notes: [`SHA-256 ${document.finalSha256}`],
  };
  return [...uploads, working, ...(document.finalSha256 ? [sealed] : [])];
}

function sealFacts(
  { document, events }: Evidence,
  seal: Seal,
  verifyUrl: string,
): Fact[] {
  return [
    {
      label: 'Audit chain head',
      value: `SHA-256 ${document.auditHead}`,
      notes: [
        chainHead(events) === document.auditHead
          ? `Each event's hash covers the one before it. This is the hash of event ${events.length}.`
          : 'Warning: the stored events no longer add up to this hash.',
      ],
    },
    {
      label: 'Sealed',
      value: utcTime(seal.time),
      notes: [
        seal.tsaUrl
          ? "Times are by the server's clock. The seal also has an RFC 3161 time stamp."
          : "Times are by the server's clock. The seal has no independent time stamp.",
      ],
    },
    {
      label: 'Seal certificate',
      value: seal.key.subject,
      notes: [`SHA-256 ${seal.key.fingerprint}`],
    },
    {
      label: 'How to verify',
      value: verifyUrl,
      notes: [
        'This file carries a PAdES digital signature, which makes any later change evident. Check it at the address above, or in a PDF reader that shows signatures.',
      ],
    },
  ];
}
