import {
  type Area,
  heightOf,
  inSameColumn,
  inSameRow,
  isBetween,
  widthOf,
} from './area';
import {
  type Blank,
  type Layout,
  MAX_RULE_WIDTH,
  ROOM_TO_SIGN,
} from './blanks';
import { isInvited } from './isInvited';
import type { LabelledBlank } from './labelBlanks';
import { meaningOf } from './vocabulary';

// About three lines of text.
const REACH = 50;
const ATTESTATION_REACH = 90;
const CLEAR_SPACE = 20;
const OFFICER_PROMPT = /^(?:by|title|its):/i;

/** A line with no label is to sign on if the words over or under it say who signs. */
export function labelBareLines(
  blanks: Blank[],
  labelled: LabelledBlank[],
  layout: Layout,
): LabelledBlank[] {
  const signatures = labelled.filter(({ meaning }) => meaning === 'signature');

  return blanks
    .filter(line => standsAlone(line, layout))
    .filter(
      line =>
        !labelled.some(
          other => inSameRow(other, line) && inSameColumn(other, line),
        ),
    )
    .filter(line => !blanks.some(other => isJustUnder(line, other)))
    .filter(line => !signatures.some(other => isJustUnder(other, line)))
    .filter(line => opensBlock(line, labelled, layout))
    .map(line => ({
      ...line,
      label: { ...line, text: '' },
      meaning: 'signature',
    }));
}

export function isJustUnder(lower: Area, upper: Area): boolean {
  return (
    inSameColumn(lower, upper) &&
    isBetween(lower.bottom - upper.bottom, 1, REACH)
  );
}

function standsAlone(line: Blank, { phrases }: Layout): boolean {
  const withMargins = {
    ...line,
    left: line.left - CLEAR_SPACE,
    right: line.right + CLEAR_SPACE,
  };
  return (
    !line.isLeftover &&
    widthOf(line) <= MAX_RULE_WIDTH &&
    heightOf(line) >= ROOM_TO_SIGN &&
    !phrases.some(
      phrase => inSameRow(phrase, line) && inSameColumn(phrase, withMargins),
    )
  );
}

function opensBlock(
  line: Blank,
  labelled: LabelledBlank[],
  layout: Layout,
): boolean {
  const under = layout.phrases.filter(phrase => isJustUnder(phrase, line));
  // Any form asks for a name and a date, so those alone do not tell.
  const asksWhoOrWhen = under
    .map(({ text }) => meaningOf(text))
    .some(meaning => meaning === 'name' || meaning === 'date');

  return (
    followsAttestation(line, layout) ||
    under.some(({ text }) => OFFICER_PROMPT.test(text)) ||
    (asksWhoOrWhen && isInvited(line, labelled, layout))
  );
}

/** Like "Signed, sealed and delivered by the purchaser". */
function followsAttestation(line: Blank, { phrases }: Layout): boolean {
  return phrases.some(
    phrase =>
      inSameColumn(phrase, line) &&
      isBetween(line.bottom - phrase.bottom, 0, ATTESTATION_REACH) &&
      /^(?:Signed|SIGNED)\b.*\b(?:by|BY)\b/.test(phrase.text),
  );
}
