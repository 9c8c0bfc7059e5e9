import { isSelfSigned } from '@paraph/domain/rules/parties';
import type { Person } from '@paraph/domain/schemas/common';
import type { DocumentSummary } from '@paraph/domain/schemas/documents';

import { i18n } from '../../i18n';

/** A draft need not have a title yet. */
export function titleOf({ title }: DocumentSummary): string {
  return title || i18n.t('drafts:untitled');
}

/** "Ann", "Ann and Bo", or "Ann and 3 others". */
export function namesOf(people: Person[]): string {
  const [first = '', ...others] = people.map(
    ({ name, email }) => name || email,
  );
  return others.length === 0
    ? first
    : i18n.t('documents:names', {
        first,
        second: others[0],
        count: others.length,
      });
}

/** Who is on the other side of a document. */
export function counterpartsOf(document: DocumentSummary): string {
  if (!document.viewer.isOwner) {
    return i18n.t('documents:parties.from', { name: document.sender.name });
  }
  if (document.recipients.length === 0) {
    return i18n.t('documents:parties.nobody');
  }
  return isSelfSigned(document)
    ? i18n.t('documents:parties.onlyMe')
    : i18n.t('documents:parties.to', { names: namesOf(document.recipients) });
}
