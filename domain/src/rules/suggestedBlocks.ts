import type { Suggestion } from '../schemas/files';
import { collides, isSameBox, keepOnPage } from './fieldGeometry';
import { groupByPage } from './groupByPage';
import { blankField, type NewField } from './newFields';

/** What one party of the document is expected to fill in. */
export interface SuggestedBlock {
  party: number;
  suggestions: Suggestion[];
  /** Null leaves the block out. */
  recipientId: string | null;
}

/**
 * The blocks that are still worth offering, the first party's going to the
 * first signer. A block that was accepted is not offered again when some of
 * its fields are deleted, and no suggestion lands on a field that is there.
 */
export function suggestedBlocks(
  suggestions: readonly Suggestion[],
  fields: readonly NewField[],
  signerIds: readonly string[],
): SuggestedBlock[] {
  const fieldsByPage = groupByPage(fields);
  const acceptedParties = new Set<number>();
  const servedSigners = new Set<string | null>();
  const free: Suggestion[] = [];

  for (const suggestion of suggestions) {
    const onPage = fieldsByPage.get(suggestion.page) ?? [];
    const box = keepOnPage(suggestion);
    const accepted = onPage.find(field => isSameBox(field, box));
    if (accepted) {
      acceptedParties.add(suggestion.party);
      servedSigners.add(accepted.recipientId);
    } else if (!onPage.some(field => collides(field, box))) {
      free.push(suggestion);
    }
  }

  return [...new Set(free.map(({ party }) => party))]
    .filter(party => !acceptedParties.has(party))
    .sort((a, b) => a - b)
    .map(party => {
      const signerId = signerIds[party - 1] ?? null;
      return {
        party,
        suggestions: free.filter(suggestion => suggestion.party === party),
        recipientId: servedSigners.has(signerId) ? null : signerId,
      };
    });
}

export function fieldsOfBlocks(blocks: readonly SuggestedBlock[]): NewField[] {
  return blocks
    .filter(({ recipientId }) => recipientId !== null)
    .flatMap(({ suggestions, recipientId }) =>
      suggestions.map(({ type, page, label, options, required, ...box }) => ({
        ...blankField(type, recipientId, { page, ...keepOnPage(box) }),
        label,
        options,
        required,
      })),
    );
}

/** The one to look at: the first signature, or else the first of all. */
export function mainField<Item extends Pick<Suggestion, 'type'>>(
  fields: readonly Item[],
): Item | undefined {
  return fields.find(({ type }) => type === 'signature') ?? fields[0];
}
