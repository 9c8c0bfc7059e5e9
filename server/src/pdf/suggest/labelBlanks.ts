import { inSameColumn, inSameRow, isBetween, widthOf } from './area';
import { type Blank, isPrompt, type Layout, MAX_RULE_WIDTH } from './blanks';
import {
  ADJACENT,
  captionsUnder,
  textAfter,
  textBefore,
  textOver,
} from './neighbours';
import type { Phrase } from './readText';
import {
  isOrganisation,
  looksLikeName,
  type Meaning,
  meaningOf,
} from './vocabulary';

const CLOSE_LABEL_GAP = 40;
const CAPTION_MARGIN = 8;
const TIGHT_CAPTION_GAP = 6;
const DOUBLE_SPACED_GAP = 24;

export interface LabelledBlank extends Blank {
  label: Phrase;
  /** `signer` is a printed name under a line. */
  meaning: Meaning | 'signer';
  /** The party that heads its row or column in a table. */
  owner?: string;
}

/** Finds what each blank is for, by the words around it. Others are left out. */
export function labelBlanks(blanks: Blank[], layout: Layout): LabelledBlank[] {
  const open = blanks.filter(blank => !isInSentence(blank, layout));

  // A label just before a blank is the surest, and then belongs to no other.
  const prompted = open.map(blank =>
    withLabel(blank, closeLabel(blank, blanks, layout)).filter(isDefinite),
  );
  const labelled = prompted.flat();
  const ifFree = (phrase?: Phrase): Phrase | undefined =>
    labelled.some(
      ({ label }) =>
        phrase && inSameRow(label, phrase) && inSameColumn(label, phrase),
    )
      ? undefined
      : phrase;

  for (const blank of open.filter(
    ({ isLeftover }, index) => !isLeftover && !prompted[index]?.length,
  )) {
    const close = closeLabel(blank, blanks, layout);
    const asksForMore = close && isPrompt(close) && !meaningOf(close.text);
    // In a form, the prompt under a line is the next question.
    const captions = captionsUnder(blank, layout)
      .filter(ifFree)
      .filter(caption => !close || !isPrompt(caption));
    const over = close ? undefined : ifFree(labelOver(blank, layout));

    const readings = [
      over && isPrompt(over) && captions.every(isPrompt)
        ? withLabel(blank, over)
        : [],
      byCaptions(
        blank,
        asksForMore
          ? captions.filter(({ left }) => left >= blank.left)
          : captions,
      ),
      withLabel(blank, ifFree(textAfter(blank, layout))),
      withLabel(blank, ifFree(ownLabel(blank, blanks, layout))),
      bySharedLabel(blank, labelled, layout),
      withLabel(blank, over).filter(isDefinite),
      close
        ? []
        : byCaptions(blank, farCaptions(blank, layout).filter(ifFree)).filter(
            isDefinite,
          ),
    ].filter(reading => reading.length > 0);
    labelled.push(
      ...(readings.find(reading => reading.some(isDefinite)) ??
        readings[0] ??
        []),
    );
  }
  return labelled;
}

export function isDefinite({ meaning }: LabelledBlank): boolean {
  return meaning !== 'party' && meaning !== 'signer';
}

export function withLabel(blank: Blank, label?: Phrase): LabelledBlank[] {
  const meaning = label && !isAnswered(label) && meaningOf(label.text);
  if (!meaning) {
    return [];
  }
  const isPlainlyItsLabel =
    isPrompt(label) ||
    (meaning === 'signature' &&
      isBetween(label.top - blank.bottom, 0, TIGHT_CAPTION_GAP));
  const isDivider =
    blank.kind === 'rule' &&
    widthOf(blank) > MAX_RULE_WIDTH &&
    !isPlainlyItsLabel;
  return isDivider ? [] : [{ ...blank, label, meaning }];
}

/** Over a line, "Company" says whose block it is, and asks for no name. */
function labelOver(blank: Blank, { phrases }: Layout): Phrase | undefined {
  const over = textOver(blank, phrases);
  return over && isOrganisation(over.text) ? undefined : over;
}

/** That far down, a prompt or a sentence is the start of something else. */
function farCaptions(blank: Blank, layout: Layout): Phrase[] {
  return captionsUnder(blank, layout, DOUBLE_SPACED_GAP).filter(
    caption => !isPrompt(caption) && !caption.text.endsWith('.'),
  );
}

/** Like "Name: Example Tenant", or a placeholder like "[Name]". */
function isAnswered(label: Phrase): boolean {
  const { text } = label;
  const isPlaceholder =
    /^[[{]|[\]}]$/.test(text) && !/^\[(signature|sign here)/i.test(text);
  return (
    !isPrompt(label) &&
    (isPlaceholder || /[:：]\s*[\p{L}\p{N}/]{2}/u.test(text))
  );
}

function isInSentence(blank: Blank, layout: Layout): boolean {
  const after = textAfter(blank, layout)?.text ?? '';
  const before = textBefore(blank, layout);
  const followsWords =
    before !== undefined &&
    blank.left - before.right <= ADJACENT &&
    /^\p{Ll}.*\p{Ll}$/u.test(before.text) &&
    !['signature', 'date'].includes(before.text);
  return followsWords || (/^[\p{Ll},;.\d]/u.test(after) && !meaningOf(after));
}

/** The text before a blank, unless another blank or an answer follows it first. */
function ownLabel(
  blank: Blank,
  blanks: Blank[],
  layout: Layout,
): Phrase | undefined {
  const label = textBefore(blank, layout);
  const isTaken =
    label &&
    (isFilled(blank, label, layout) ||
      blanks.some(
        other =>
          other !== blank &&
          inSameRow(other, blank) &&
          isBetween(other.left, label.right - 2, blank.left),
      ));
  return isTaken ? undefined : label;
}

function closeLabel(
  blank: Blank,
  blanks: Blank[],
  layout: Layout,
): Phrase | undefined {
  const label = ownLabel(blank, blanks, layout);
  return label &&
    (isPrompt(label) || blank.left - label.right <= CLOSE_LABEL_GAP)
    ? label
    : undefined;
}

function isFilled(blank: Blank, label: Phrase, { phrases }: Layout): boolean {
  return phrases.some(
    phrase =>
      inSameRow(phrase, label) &&
      isBetween(phrase.left, blank.left, blank.right - ADJACENT),
  );
}

function byCaptions(blank: Blank, captions: Phrase[]): LabelledBlank[] {
  const parts = captions.flatMap((caption, index): LabelledBlank[] => {
    const next = captions[index + 1];
    const part = {
      ...blank,
      left: index === 0 ? blank.left : caption.left,
      right: next ? next.left - CAPTION_MARGIN : blank.right,
    };
    const reading = withLabel(part, caption);
    const namesSigner =
      looksLikeName(caption.text.replace(/^(by|(print(ed)? )?name):/i, '')) &&
      widthOf(blank) <= MAX_RULE_WIDTH;
    return reading.length === 0 && namesSigner
      ? [{ ...part, label: caption, meaning: 'signer' }]
      : reading;
  });
  // Among words that mean nothing to us, "Tenant" is only part of a sentence.
  return parts.length === captions.length ? parts : parts.filter(isDefinite);
}

/** One label may serve several like blanks in its row, one for each party. */
function bySharedLabel(
  blank: Blank,
  labelled: LabelledBlank[],
  layout: Layout,
): LabelledBlank[] {
  const label = textBefore(blank, layout);
  const isShared = labelled.some(
    other =>
      inSameRow(other, blank) &&
      other.label.text === label?.text &&
      isBetween(widthOf(blank) / widthOf(other), 0.7, 1.4),
  );
  return label && isShared && !isFilled(blank, label, layout)
    ? withLabel(blank, label)
    : [];
}
