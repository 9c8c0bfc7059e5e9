import { MAX_FIELDS } from '@paraph/domain/limits';
import { inReadingOrder } from '@paraph/domain/rules/readingOrder';
import type { Suggestion } from '@paraph/domain/schemas/files';

import { isWitness } from './vocabulary';

/** Fields of one page that the same person fills in. */
export interface FieldGroup {
  fields: Omit<Suggestion, 'party'>[];
  /** What the page calls that person, if anything. */
  owner: string;
  /** Tells apart two tenants on a page, and counts from 0. */
  rank: number;
  /** Only a tag gives a number. */
  party?: number;
}

/** Numbers the parties by where each first signs. Witnesses come last. */
export function assignParties(found: FieldGroup[]): Suggestion[] {
  // An author who tags a signature has said where the fields go.
  const isTagged = found.some(group => group.party && hasSignature(group));
  const groups = isTagged ? found.map(withoutLines) : found;

  const signing = groups
    .filter(group => !group.party && hasSignature(group))
    .sort((a, b) => +isWitness(a.owner) - +isWitness(b.owner));
  const parties = [...new Set(signing.map(keyOf))];

  function partyOf(group: FieldGroup): number {
    const known = parties.indexOf(keyOf(group)) + 1;
    return group.party ?? (known || group.rank + 1);
  }

  const suggestions = groups.flatMap(group =>
    group.fields.map(field => ({ ...field, party: partyOf(group) })),
  );
  return inReadingOrder(suggestions)
    .sort((a, b) => a.party - b.party)
    .slice(0, MAX_FIELDS);
}

function hasSignature({ fields }: FieldGroup): boolean {
  return fields.some(({ type }) => type === 'signature');
}

function withoutLines(group: FieldGroup): FieldGroup {
  return {
    ...group,
    fields: group.fields.filter(({ source }) => source !== 'line'),
  };
}

function keyOf({ owner, rank }: FieldGroup): string {
  return `${owner} ${rank}`;
}
