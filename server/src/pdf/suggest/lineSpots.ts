import { clamp } from '@paraph/domain/rules/fieldGeometry';
import type { FieldType } from '@paraph/domain/schemas/fields';

import { asLabel } from '../labels';
import { type Area, heightOf, inSameColumn, inSameRow, widthOf } from './area';
import { isJustUnder, labelBareLines } from './bareLines';
import { findBlanks, type Layout, ROOM_TO_SIGN } from './blanks';
import { isInvited } from './isInvited';
import { labelBlanks, type LabelledBlank } from './labelBlanks';
import { labelCells } from './labelCells';
import type { Spot } from './spot';
import { findUnruledBlanks } from './unruledBlanks';
import { partyIn } from './vocabulary';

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

/** The signature, initials, name, date and title lines of a page. */
export function findLineSpots(layout: Layout): Spot[] {
  const empty = findBlanks(layout);
  const lines = labelBlanks(empty, layout);
  const cells = labelCells(layout).filter(
    cell => !lines.some(line => line.label === cell.label),
  );
  const ruled = [...lines, ...labelBareLines(empty, lines, layout), ...cells];
  const blanks = [...ruled, ...findUnruledBlanks(layout, ruled)];

  const signatureLines = ruled.filter(
    line => typeOf(line, blanks, layout) === 'signature',
  );

  return blanks.flatMap(blank => {
    const type = asksWhoSigned(blank, signatureLines)
      ? 'name'
      : typeOf(blank, blanks, layout);
    return type && widthOf(blank) >= SIZES[type].needs
      ? [toSpot(blank, type)]
      : [];
  });
}

/** Under a line to sign on, a "By:" with no line of its own is for the name. */
function asksWhoSigned(blank: LabelledBlank, signatureLines: Area[]): boolean {
  return (
    blank.kind === 'space' &&
    /^by:$/i.test(blank.label.text) &&
    signatureLines.some(line => isJustUnder(blank.label, line))
  );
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
  const followsInvitation = isInvited(blank, blanks, layout);

  if (label.bottom > blank.bottom + 4) {
    const isLikely =
      meaning === 'party' ||
      followsInvitation ||
      isNear('date') ||
      isNear('signature');
    return isLikely && heightOf(blank) >= ROOM_TO_SIGN
      ? 'signature'
      : undefined;
  }
  if (isNear('signature')) {
    // "Tenant: ____" asks for a name there, and "____ (Tenant)" does not.
    return label.left > blank.left ? 'signature' : 'text';
  }
  // At the head of a form, "Client" and "Date" only ask for a name and a day.
  const endsPage =
    layout.phrases.filter(phrase => phrase.bottom < blank.top).length >
    layout.phrases.length / 3;
  return followsInvitation || (isNear('date') && endsPage)
    ? 'signature'
    : undefined;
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
