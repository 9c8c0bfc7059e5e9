import type { Person } from '../schemas/common';
import type { Viewer } from '../schemas/documents';
import type { Recipient } from '../schemas/recipients';
import { isAwaited, isInvited } from './signingOrder';

export type Party = Pick<
  Recipient,
  'id' | 'email' | 'role' | 'state' | 'authType'
>;

export interface Parties<R = Party> {
  sender: Pick<Person, 'email'>;
  recipients: readonly R[];
}

/** "Only me": the sender is the one recipient. */
export function isSelfSigned({
  sender,
  recipients,
}: Parties<Pick<Party, 'email' | 'role'>>): boolean {
  const [only, ...others] = recipients;
  return (
    others.length === 0 &&
    only?.email === sender.email &&
    only.role === 'signer'
  );
}

/** The recipient that the viewer is, if any. */
export function ownRecipient<R extends Pick<Party, 'id'>>(document: {
  viewer: Viewer;
  recipients: readonly R[];
}): R | undefined {
  return document.recipients.find(
    ({ id }) => id === document.viewer.recipientId,
  );
}

/** A guest signs on the sender's device, and a self-signer is already there. */
export function signsByLink(document: Parties, recipient: Party): boolean {
  return recipient.role !== 'in_person' && !isSelfSigned(document);
}

export function recipientsToRemind<R extends Party>(document: Parties<R>): R[] {
  return document.recipients.filter(
    recipient => isAwaited(recipient) && signsByLink(document, recipient),
  );
}

export function canBeHosted(recipient: Party): boolean {
  return recipient.role === 'in_person' && isAwaited(recipient);
}

export function canBeReassigned(recipient: Party): boolean {
  return !isInvited(recipient) || isAwaited(recipient);
}
