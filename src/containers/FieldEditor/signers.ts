import { inSigningOrder } from '@paraph/domain/rules/signingOrder';

import type { Option } from '../../components/option';
import type { LocalRecipient } from '../../reducers/drafts/types';

/** Those who can be given fields. A reviewer fills in nothing. */
export function signersOf(recipients: LocalRecipient[]): LocalRecipient[] {
  return inSigningOrder(recipients).filter(({ role }) => role !== 'reviewer');
}

export function findSigner(
  signers: LocalRecipient[],
  id: string | null,
): LocalRecipient | undefined {
  return signers.find(signer => signer.id === id);
}

export function signerOptions(signers: LocalRecipient[]): Option<string>[] {
  return signers.map(({ id, name }) => ({ value: id, label: name }));
}
