import { type Area, inSameColumn, inSameRow, isBetween, nearest } from './area';
import { type Blank, ceilingOver, isPrompt, type Layout } from './blanks';
import type { Phrase } from './readText';
import { meaningOf } from './vocabulary';

// How far above its line a label at the side may be.
const SIDE_REACH = { leader: 6, space: 6, rule: 26, cell: 80 };
const CAPTION_GAP = 14;
const HEADING_GAP = 70;
export const ADJACENT = 12;

/** The text before a blank, in its row. A label may run over several lines. */
export function textBefore(
  blank: Blank,
  { phrases, rules }: Layout,
): Phrase | undefined {
  const top = Math.max(
    blank.bottom - SIDE_REACH[blank.kind],
    ceilingOver(blank, rules.across) + 3,
  );
  const inRow = phrases.filter(
    phrase =>
      phrase.right <= blank.left + 2 &&
      isBetween(phrase.bottom, top, blank.bottom + 4) &&
      hasWords(phrase),
  );
  const closest = nearest(inRow, phrase => blank.left - phrase.right);
  const lines = inRow.filter(
    phrase => closest && inSameColumn(phrase, closest),
  );
  const last = lines.at(-1);
  if (!last || lines.length === 1 || meaningOf(last.text)) {
    return last;
  }
  return { ...last, text: lines.map(line => line.text).join(' ') };
}

export function textAfter(
  blank: Blank,
  { phrases }: Layout,
): Phrase | undefined {
  const after = phrases.find(
    phrase =>
      inSameRow(phrase, blank) &&
      isBetween(phrase.left - blank.right, -2, ADJACENT),
  );
  // Of "(initial) I have the keys", only the bracket speaks of the blank.
  return after && { ...after, text: after.text.replace(/^(\(.*?\)).*/, '$1') };
}

/** From left to right. One long line may have several. */
export function captionsUnder(
  blank: Blank,
  { phrases }: Layout,
  maxGap = CAPTION_GAP,
): Phrase[] {
  const under = phrases.filter(
    phrase =>
      inSameColumn(phrase, blank) &&
      isBetween(phrase.top - blank.bottom, -2, maxGap),
  );
  return under
    .filter(phrase => under[0] && inSameRow(phrase, under[0]))
    .filter((phrase, index) => index === 0 || !runsOn(phrase))
    .filter(phrase => !startsDetails(phrase, phrases));
}

/** "Name:" with "Title:" in the next line is answered beside it, not over it. */
function startsDetails(phrase: Phrase, phrases: Phrase[]): boolean {
  return (
    isPrompt(phrase) &&
    meaningOf(phrase.text) === 'name' &&
    phrases.some(
      next =>
        isPrompt(next) &&
        inSameColumn(next, phrase) &&
        isBetween(next.top - phrase.bottom, 0, CAPTION_GAP),
    )
  );
}

/** Justified text has gaps as wide as those between two captions. */
function runsOn({ text }: Phrase): boolean {
  return /^\p{Ll}/u.test(text) && !meaningOf(text);
}

/** The nearest text over an area. */
export function textOver(area: Area, phrases: Phrase[]): Phrase | undefined {
  return nearest(
    phrases.filter(
      phrase =>
        inSameColumn(phrase, area) &&
        isBetween(area.bottom - phrase.bottom, 6, HEADING_GAP),
    ),
    phrase => area.bottom - phrase.bottom,
  );
}

function hasWords({ text }: Phrase): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}
