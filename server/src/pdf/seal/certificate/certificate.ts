import type { Size } from '@paraph/domain/rules/ink';
import type { Signature } from '@paraph/domain/schemas/signatures';
import type { Disclosure } from '@paraph/domain/schemas/signing';

export interface Fact {
  label: string;
  value: string;
  /** Quieter lines under the value. */
  notes?: string[];
}

export interface Badge {
  text: string;
  tone: 'success' | 'info' | 'warning' | 'danger';
}

export interface CertifiedPerson {
  name: string;
  email: string;
  badge: Badge;
  facts: Fact[];
  signatures: { caption: string; signature: Signature }[];
}

export interface CertifiedEvent {
  time: string;
  action: string;
  detail: string;
  actor: string;
  /** The actor's email, IP address and device, as far as they are known. */
  origin: string[];
}

/** The words of a certificate of completion, or of an audit trail. */
export interface Certificate {
  heading: string;
  paper: Size;
  documentId: string;
  title: string;
  badge: Badge;
  facts: Fact[];
  people: CertifiedPerson[];
  events: CertifiedEvent[];
  sealFacts: Fact[];
  verifyUrl: string;
  disclosures: Disclosure[];
}
