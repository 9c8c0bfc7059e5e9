import { MAX_RECIPIENTS } from '@paraph/domain/limits';
import type { Size } from '@paraph/domain/rules/ink';
import type { FieldType } from '@paraph/domain/schemas/fields';

import { asLabel, asOptions } from '../labels';
import { inSameRow, isBetween } from './area';
import type { PageText, Phrase } from './readText';
import type { Spot } from './spot';

interface TagKind extends Size {
  type: FieldType;
  spelling: RegExp;
}

const KINDS: TagKind[] = [
  {
    type: 'signature',
    spelling: /^(signature|sign|sig)\??$/i,
    width: 160,
    height: 30,
  },
  { type: 'initials', spelling: /^initials?\??$/i, width: 56, height: 24 },
  {
    type: 'date',
    spelling: /^date([ _]?signed)?\??$/i,
    width: 120,
    height: 16,
  },
  { type: 'name', spelling: /^name\??$/i, width: 160, height: 16 },
  { type: 'text', spelling: /^text\??$/i, width: 160, height: 16 },
  { type: 'dropdown', spelling: /^dropdown\??$/i, width: 140, height: 16 },
  { type: 'checkbox', spelling: /^check(box)?\??$/i, width: 14, height: 14 },
];

const BELOW_BASELINE = 4;
const MIN_WIDTH = 66;

/** Reads tags like {{signature:1}}, {{text?:2:Job title}} and {{dropdown:1:Plan:Basic|Plus}}. */
export function findTagSpots(text: PageText): Spot[] {
  return text.tags.flatMap((tag): Spot[] => {
    const [name = '', number = '', label = '', ...rest] = tag.text
      .slice(2, -2)
      .split(':')
      .map(part => part.trim());
    const kind = KINDS.find(({ spelling }) => spelling.test(name));
    const party = Number(number || 1);
    if (
      !kind ||
      !Number.isInteger(party) ||
      !isBetween(party, 1, MAX_RECIPIENTS)
    ) {
      return [];
    }
    const { type } = kind;
    const bottom = tag.bottom + BELOW_BASELINE;
    return [
      {
        left: tag.left,
        right:
          tag.left +
          Math.min(kind.width, Math.max(roomFor(tag, text), MIN_WIDTH)),
        top: bottom - kind.height,
        bottom,
        type,
        source: 'tag',
        label: asLabel(label),
        options:
          type === 'dropdown' ? asOptions(rest.join(':').split('|')) : [],
        required: type !== 'checkbox' && !name.endsWith('?'),
        owner: '',
        party,
      },
    ];
  });
}

function roomFor(tag: Phrase, { phrases, tags }: PageText): number {
  const following = [...phrases, ...tags].filter(
    next => inSameRow(next, tag) && next.left > tag.left,
  );
  return Math.min(...following.map(next => next.left - tag.left - 2));
}
