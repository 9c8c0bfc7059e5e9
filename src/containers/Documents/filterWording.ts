import {
  type DocumentFilter,
  pinNameSchema,
} from '@paraph/domain/schemas/lists';

import { i18n } from '../../i18n';
import { formatDate } from '../../utils/dates';

const t = i18n.getFixedT(null, 'documents');

/** One thing that the filter sheet has set, and the change that undoes it. */
interface Narrowing {
  label: string;
  undo: Partial<DocumentFilter>;
}

function describeRange({
  from,
  to,
  lastDays,
}: DocumentFilter): string | undefined {
  if (lastDays) {
    return t('range.lastDays', { count: lastDays });
  }
  if (from && to) {
    return t('range.between', { from: formatDate(from), to: formatDate(to) });
  }
  if (from) {
    return t('range.since', { from: formatDate(from) });
  }
  return to && t('range.until', { to: formatDate(to) });
}

export function narrowingsOf(filter: DocumentFilter): Narrowing[] {
  const { group, statuses, recipient, sender } = filter;
  const candidates = [
    { label: group && t(`groups.${group}`), undo: { group: undefined } },
    {
      label: statuses?.map(status => t(`standing.${status}`)).join(', '),
      undo: { statuses: undefined },
    },
    {
      label: describeRange(filter),
      undo: { from: undefined, to: undefined, lastDays: undefined },
    },
    {
      label: recipient && t('parties.to', { names: recipient }),
      undo: { recipient: undefined },
    },
    {
      label: sender && t('parties.from', { name: sender }),
      undo: { sender: undefined },
    },
  ];
  return candidates.flatMap(({ label, undo }) =>
    label ? [{ label, undo }] : [],
  );
}

export function isNarrowed(filter: DocumentFilter): boolean {
  return narrowingsOf(filter).length > 0 || !!filter.search?.trim();
}

export function withoutNarrowings({
  scope,
  sort,
  direction,
}: DocumentFilter): DocumentFilter {
  return { scope, sort, direction };
}

/** A name to offer for a pin, like "Waiting for others, last 7 days". */
export function describeFilter(filter: DocumentFilter): string {
  const search = filter.search?.trim();
  const [first = '', ...others] = [
    ...(filter.scope === 'team' ? [t('scopes.team')] : []),
    ...(search ? [t('search.quoted', { search })] : []),
    ...narrowingsOf(filter).map(({ label }) => label),
  ];
  const runOn = others.map(
    part => part.charAt(0).toLowerCase() + part.slice(1),
  );
  const { maxLength } = pinNameSchema.shape.name;
  return [first, ...runOn].join(', ').slice(0, maxLength ?? undefined);
}
