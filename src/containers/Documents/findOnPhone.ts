import { phaseOf } from '@paraph/domain/rules/status';
import type { Person } from '@paraph/domain/schemas/common';
import type { DocumentSummary } from '@paraph/domain/schemas/documents';
import type {
  DashboardGroup,
  DocumentFilter,
} from '@paraph/domain/schemas/lists';
import Fuse from 'fuse.js';
import moment from 'moment';

import { turnOf } from '../../components/documents/standing';
import { withoutRepeats } from '../../reducers/paging';

const ANYWHERE = { ignoreLocation: true, ignoreDiacritics: true };
const SEARCHED = [
  'title',
  'sender.name',
  'sender.email',
  'recipients.name',
  'recipients.email',
];
// The share of a search's letters that may be wrong.
const TYPO_ALLOWANCE = 0.3;

const SORT_KEYS = {
  created: 'createdAt',
  updated: 'updatedAt',
  expiry: 'expiresAt',
} as const;

function isInGroup(
  document: DocumentSummary,
  group: DashboardGroup,
  now: Date,
): boolean {
  const phase = phaseOf(document, now);
  const isOpen = phase === 'in_progress' || phase === 'finalising';
  switch (group) {
    case 'waiting_for_me':
      return turnOf(document, now) !== null;
    case 'waiting_for_others':
      return isOpen && turnOf(document, now) === null;
    case 'needs_attention':
      return isOpen && document.attention.length > 0;
    case 'completed':
      return phase === 'completed';
    case 'drafts':
      return phase === 'draft';
  }
}

function isInRange(
  { createdAt }: DocumentSummary,
  { from, to, lastDays }: DocumentFilter,
  now: Date,
): boolean {
  const created = moment(createdAt);
  return (
    (!from || created.isSameOrAfter(from, 'day')) &&
    (!to || created.isSameOrBefore(to, 'day')) &&
    (!lastDays ||
      created.isAfter(moment(now).subtract(lastDays, 'days'), 'day'))
  );
}

function includesPerson(people: Person[], text: string): boolean {
  const options = { ...ANYWHERE, keys: ['name', 'email'], threshold: 0 };
  return new Fuse(people, options).search(text).length > 0;
}

function passes(
  document: DocumentSummary,
  filter: DocumentFilter,
  now: Date,
): boolean {
  const { group, statuses, recipient, sender } = filter;
  const phase = phaseOf(document, now);
  const status = phase === 'finalising' ? 'in_progress' : phase;
  return (
    (!group || isInGroup(document, group, now)) &&
    (!statuses?.length || statuses.includes(status)) &&
    isInRange(document, filter, now) &&
    (!recipient || includesPerson(document.recipients, recipient)) &&
    (!sender || includesPerson([document.sender], sender))
  );
}

/** Filters rows without the server. A search puts its best match first. */
export function findOnPhone(
  rows: DocumentSummary[],
  filter: DocumentFilter,
  now: Date,
): DocumentSummary[] {
  const passing = withoutRepeats(rows).filter(row => passes(row, filter, now));
  const search = filter.search?.trim();

  if (search) {
    const options = { ...ANYWHERE, keys: SEARCHED, threshold: TYPO_ALLOWANCE };
    return new Fuse(passing, options).search(search).map(({ item }) => item);
  }

  // A draft has no expiry, and comes last in both directions.
  const sign = filter.direction === 'asc' ? 1 : -1;
  const rankOf = (row: DocumentSummary): number => {
    const time = row[SORT_KEYS[filter.sort]];
    return time ? sign * Date.parse(time) : Number.MAX_SAFE_INTEGER;
  };
  return passing.sort((a, b) => rankOf(a) - rankOf(b));
}
