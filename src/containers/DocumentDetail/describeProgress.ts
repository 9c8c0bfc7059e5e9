import { isAwaited } from '@paraph/domain/rules/signingOrder';
import type { DocumentDetail } from '@paraph/domain/schemas/documents';

import { standingOf } from '../../components/documents/standing';
import { namesOf } from '../../components/documents/wording';
import { i18n } from '../../i18n';
import { formatDate } from '../../utils/dates';

const t = i18n.getFixedT(null, 'documentDetail', 'progress');

/** One sentence on where a document stands. */
export function describeProgress(document: DocumentDetail, now: Date): string {
  const { recipients, sender, completedAt, expiresAt } = document;
  const standing = standingOf(document, now);

  switch (standing) {
    case 'in_progress':
      return t(standing, { names: namesOf(recipients.filter(isAwaited)) });
    case 'declined':
      return t(standing, {
        names: namesOf(recipients.filter(({ state }) => state === 'declined')),
      });
    case 'revoked':
      return t(standing, { name: sender.name });
    case 'completed':
      return t(standing, { date: completedAt && formatDate(completedAt) });
    case 'expired':
      return t(standing, { date: expiresAt && formatDate(expiresAt) });
    default:
      return t(standing);
  }
}
