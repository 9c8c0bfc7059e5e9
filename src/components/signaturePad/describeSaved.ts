import type { SavedSignature } from '@paraph/domain/schemas/signatures';

import { i18n } from '../../i18n';
import { formatDateTime } from '../../utils/dates';

/** Tells saved signatures apart for someone who cannot see them. */
export function describeSaved({
  signature,
  createdAt,
}: SavedSignature): string {
  return signature.kind === 'typed'
    ? i18n.t('signatures:described.typed', { text: signature.text })
    : i18n.t('signatures:described.drawn', { date: formatDateTime(createdAt) });
}
