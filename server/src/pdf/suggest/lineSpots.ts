import { clamp } from '@paraph/domain/rules/fieldGeometry';
import type { FieldType } from '@paraph/domain/schemas/fields';

import { asLabel } from '../labels';
import {
  type Area,
  heightOf,
  inSameColumn,
  inSameRow,
  isBetween,
  widthOf,
} from './area';
import { findBlanks, type Layout } from './blanks';
import { labelBlanks, type LabelledBlank } from './labelBlanks';
import { labelCells } from './labelCells';
import type { Spot } from './spot';
import { findUnruledBlanks } from './unruledBlanks';
import { invitesSigning, partyIn } from './vocabulary';

type LineType = Exclude<FieldType, 'checkbox' | 'dropdown'>;

// A blank narrower than `needs` is for something else. The rest bound the field.
const SIZES = {
  signature: {
    needs: 40,
    minWidth: 70,
    maxWidth: 300,
    minHeight: 18,
    maxHeight: 32,
  },
  initials: {
    needs: 15,
    minWidth: 28,
    maxWidth: 70,
    minHeight: 14,
    maxHeight: 24,
  },
  date: {
    needs: 30,
    minWidth: 66,
    maxWidth: 150,
    minHeight: 11,
    maxHeight: 17,
  },
  name: {
    needs: 55,
    minWidth: 55,
    maxWidth: 300,
    minHeight: 11,
    maxHeight: 17,
  },
  text: {
    needs: 55,
    minWidth: 55,
    maxWidth: 400,
    minHeight: 11,
    maxHeight: 17,
  },
};

const SAME_BLOCK = 60;
const INVITATION_REACH = 400;
const ROOM_TO_SIGN = 16;

/** The signature, initials, name, date and title lines of a page. */
export function findLineSpots(layout: Layout): Spot[] {
  const lines = labelBlanks(findBlanks(layout), layout);
  const cells = labelCells(layout).filter(
    cell => !lines.some(line => line.label === cell.label),
  );
  const ruled = [...lines, ...cells];
  const blanks = [...ruled, ...findUnruledBlanks(layout, ruled)];

  return blanks.flatMap(blank => {
    const type = typeOf(blank, blanks, layout);
    return type && widthOf(blank) >= SIZES[type].needs
      ? [toSpot(blank, type)]
      : [];
  });
}

/** A line that says only whose it is may be for a signature, a name or neither. */
function typeOf(
  blank: LabelledBlank,
  blanks: LabelledBlank[],
  layout: Layout,
): LineType | undefined {
  const { meaning, label } = blank;
  if (meaning !== 'party' && meaning !== 'signer') {
    return meaning;
  }
  const isNear = (wanted: LineType): boolean =>
    blanks.some(other => other.meaning === wanted && inSameBlock(other, blank));
  const isInvited = layout.phrases.some(
    phrase =>
      isBetween(blank.bottom - phrase.bottom, 0, INVITATION_REACH) &&
      invitesSigning(phrase.text),
  );

  if (label.bottom > blank.bottom + 4) {
    const isLikely =
      meaning === 'party' || isInvited || isNear('date') || isNear('signature');
    return isLikely && heightOf(blank) >= ROOM_TO_SIGN
      ? 'signature'
      : undefined;
  }
  if (isNear('signature')) {
    return 'text';
  }
  // At the head of a form, "Client" and "Date" only ask for a name and a day.
  const endsPage =
    layout.phrases.filter(phrase => phrase.bottom < blank.top).length >
    layout.phrases.length / 3;
  return isInvited || (isNear('date') && endsPage) ? 'signature' : undefined;
}

function inSameBlock(a: Area, b: Area): boolean {
  return (
    inSameRow(a, b) ||
    (inSameColumn(a, b) && Math.abs(a.bottom - b.bottom) <= SAME_BLOCK)
  );
}

function toSpot(blank: LabelledBlank, type: LineType): Spot {
  const { minWidth, maxWidth, minHeight, maxHeight } = SIZES[type];
  const inset = blank.kind === 'leader' ? 0 : 2;
  const left = blank.left + inset;
  const bottom = blank.bottom - (blank.kind === 'cell' ? inset : 0);
  const { text } = blank.label;

  return {
    left,
    right: left + clamp(widthOf(blank) - 2 * inset, minWidth, maxWidth),
    top: bottom - clamp(bottom - blank.top - 2, minHeight, maxHeight),
    bottom,
    type,
    source: 'line',
    label:
      type === 'text'
        ? asLabel(text.replace(/^\((.*)\)$|\s*[:：]$/, '$1'))
        : '',
    options: [],
    required: type !== 'text',
    owner:
      blank.meaning === 'signer'
        ? text.toLowerCase()
        : partyIn(`${text} ${blank.owner ?? ''}`),
    labelLeft:
      blank.left - blank.label.right < SAME_BLOCK
        ? blank.label.left
        : undefined,
  };
}
