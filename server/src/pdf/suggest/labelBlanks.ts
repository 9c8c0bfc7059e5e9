import { type Area, inSameColumn, inSameRow, isBetween, widthOf } from './area';
import { type Blank, isPrompt, type Layout } from './blanks';
import {
  ADJACENT,
  captionsUnder,
  textAfter,
  textBefore,
  textOver,
} from './neighbours';
import type { Phrase } from './readText';
import { looksLikeName, type Meaning, meaningOf } from './vocabulary';

const CLOSE_LABEL_GAP = 40;
const CAPTION_MARGIN = 8;
// A longer rule divides the page, unless a label plainly says otherwise.
const MAX_RULE_WIDTH = 380;

export interface LabelledBlank extends Blank {
  label: Phrase;
  /** `signer` is a printed name under a line. */
  meaning: Meaning | 'signer';
}

/** Finds what each blank is for, by the words around it. Others are left out. */
export function labelBlanks(blanks: Blank[], layout: Layout): LabelledBlank[] {
  const open = blanks.filter(blank => !isInSentence(blank, layout));

  // A label just before a blank is the surest, and then belongs to no other.
  const prompted = new Map(
    open.map(blank => [blank, byCloseLabel(blank, blanks, layout)]),
  );
  const labelled = [...prompted.values()].flat();
  const isFree = (phrase: Phrase): boolean =>
    !labelled.some(
      ({ label }) => inSameRow(label, phrase) && inSameColumn(label, phrase),
    );

  for (const blank of open.filter(blank => !prompted.get(blank)?.length)) {
    const before = textBefore(blank, layout);
    const ownBefore = before && isNextTo(before, blank, blanks) ? [before] : [];
    const captions =
      blank.kind === 'cell' ? [] : captionsUnder(blank, layout).filter(isFree);
    const around = [
      textAfter(blank, layout),
      ...ownBefore,
      textOver(blank, layout.phrases),
    ]
      .filter(phrase => phrase !== undefined)
      .filter(isFree);

    const readings = [
      byCaptions(blank, captions),
      ...around.map(phrase => withLabel(blank, phrase)),
      byTable(blank, before, labelled),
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

function withLabel(blank: Blank, label: Phrase): LabelledBlank[] {
  const meaning = meaningOf(label.text);
  const isDivider =
    blank.kind === 'rule' &&
    widthOf(blank) > MAX_RULE_WIDTH &&
    !isPrompt(label);
  return meaning && !isDivider && !isAnswered(label)
    ? [{ ...blank, label, meaning }]
    : [];
}

/** Like "Name: Example Tenant". */
function isAnswered(label: Phrase): boolean {
  return /[:：]\s*[\p{L}\p{N}[{/]{2}/u.test(label.text) && !isPrompt(label);
}

function isInSentence(blank: Blank, layout: Layout): boolean {
  const after = textAfter(blank, layout)?.text ?? '';
  const before = textBefore(blank, layout);
  const followsWords =
    before !== undefined &&
    blank.left - before.right <= ADJACENT &&
    /^\p{Ll}.*\p{Ll}$/u.test(before.text);
  return followsWords || (/^[\p{Ll},;.\d]/u.test(after) && !meaningOf(after));
}

function isNextTo(label: Area, blank: Blank, blanks: Blank[]): boolean {
  return !blanks.some(
    other =>
      other !== blank &&
      inSameRow(other, blank) &&
      isBetween(other.left, label.right - 2, blank.left) &&
      !isRestOfLabelCell(other, label, blanks),
  );
}

/** The room beside a label in its own cell, where the next cell is the one to fill. */
function isRestOfLabelCell(
  blank: Blank,
  label: Area,
  blanks: Blank[],
): boolean {
  return (
    blank.kind === 'cell' &&
    blank.left <= label.right &&
    blanks.some(
      next =>
        next.kind === 'cell' &&
        inSameRow(next, blank) &&
        isBetween(next.left - blank.right, 0, 3) &&
        widthOf(next) > Math.min(widthOf(blank), 100),
    )
  );
}

function byCloseLabel(
  blank: Blank,
  blanks: Blank[],
  layout: Layout,
): LabelledBlank[] {
  const label = textBefore(blank, layout);
  const isClose =
    label &&
    isNextTo(label, blank, blanks) &&
    !isRestOfLabelCell(blank, label, blanks) &&
    (isPrompt(label) ||
      blank.kind === 'cell' ||
      blank.left - label.right <= CLOSE_LABEL_GAP);
  return isClose ? withLabel(blank, label).filter(isDefinite) : [];
}

function byCaptions(blank: Blank, captions: Phrase[]): LabelledBlank[] {
  return captions.flatMap((caption, index): LabelledBlank[] => {
    const next = captions[index + 1];
    const part = {
      ...blank,
      left: index === 0 ? blank.left : caption.left,
      right: next ? next.left - CAPTION_MARGIN : blank.right,
    };
    // "[Name]" stands for the signer's printed name, and does not ask for it.
    const isPrinted =
      isAnswered(caption) || /^\[(?!.*(sign|date|print))/i.test(caption.text);
    const reading = isPrinted ? [] : withLabel(part, caption);
    const namesSigner =
      looksLikeName(caption.text) && widthOf(part) <= MAX_RULE_WIDTH;
    return reading.length === 0 && namesSigner
      ? [{ ...part, label: caption, meaning: 'signer' }]
      : reading;
  });
}

/** In a table, one label serves a whole row or a whole column. */
function byTable(
  blank: Blank,
  before: Phrase | undefined,
  labelled: LabelledBlank[],
): LabelledBlank[] {
  const inColumn = labelled.find(
    other =>
      blank.kind === 'cell' &&
      Math.abs(other.bottom - blank.top) < 2 &&
      inSameColumn(other.label, blank),
  );
  const inRow = labelled.find(
    other =>
      inSameRow(other, blank) &&
      other.label.text === before?.text &&
      isBetween(widthOf(blank) / widthOf(other), 0.7, 1.4),
  );
  const model = inColumn ?? inRow;
  return model ? [{ ...model, ...blank }] : [];
}
