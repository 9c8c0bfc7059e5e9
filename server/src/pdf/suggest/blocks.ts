import { type Area, inSameColumn, inSameRow, isBetween, nearest } from './area';
import { textOver } from './neighbours';
import type { Phrase } from './readText';
import type { Spot } from './spot';
import { looksLikeName, meaningOf, partyIn } from './vocabulary';

// How far a line may be from the rest of its block.
const REACH_DOWN = 220;
const REACH_UP = 75;
const LABEL_WIDTH = 90;

/** A signature, with the name, date and other lines that go with it. */
export interface Block {
  signature: Spot;
  spots: Spot[];
}

export function findBlocks(spots: Spot[]): Block[] {
  const blocks = spots
    .filter(spot => spot.type === 'signature')
    .map(signature => ({ signature, spots: [signature] }));
  const details = spots
    .filter(({ type }) => type === 'name' || type === 'date' || type === 'text')
    .sort((a, b) => a.bottom - b.bottom);

  for (const spot of details) {
    const open = blocks.filter(
      block => !block.spots.some(other => asksTheSame(other, spot)),
    );
    const block =
      (spot.type === 'date'
        ? inRow(
            spot,
            open.filter(
              ({ signature }) =>
                inSameRow(signature, spot) && signature.left < spot.left,
            ),
          )
        : undefined) ??
      inColumn(
        spot,
        open.filter(({ signature }) => linesUp(signature, spot)),
      ) ??
      inRow(spot, open) ??
      inColumn(
        spot,
        open.filter(({ spots }) => spots.some(other => linesUp(other, spot))),
      );
    block?.spots.push(spot);
  }
  return blocks;
}

function linesUp(a: Spot, b: Spot): boolean {
  const withLabel = (spot: Spot): Area => ({
    ...spot,
    left: Math.min(spot.left, spot.labelLeft ?? spot.left),
  });
  return inSameColumn(withLabel(a), withLabel(b));
}

function asksTheSame(a: Spot, b: Spot): boolean {
  return a.type === b.type && (a.type !== 'text' || a.label === b.label);
}

function inColumn(spot: Spot, blocks: Block[]): Block | undefined {
  const drop = ({ spots, signature }: Block): number =>
    signature.bottom > spot.bottom
      ? spot.bottom - signature.bottom
      : spot.bottom - Math.max(...spots.map(other => other.bottom));

  // Lines mostly follow their signature, and a date nearly always does.
  const penalty = spot.type === 'date' ? REACH_DOWN : 6;

  return nearest(
    blocks.filter(block => isBetween(drop(block), -REACH_UP, REACH_DOWN)),
    block => (drop(block) < 0 ? penalty - drop(block) : drop(block)),
  );
}

function inRow(spot: Spot, blocks: Block[]): Block | undefined {
  return nearest(
    blocks.filter(block => block.spots.some(other => inSameRow(other, spot))),
    ({ signature }) =>
      signature.left < spot.left
        ? spot.left - signature.right
        : signature.right,
  );
}

/** Whose block it is, by its own labels or else by the heading over it. */
export function ownerOf(
  { signature, spots }: Block,
  phrases: Phrase[],
): string {
  const named = spots.find(spot => spot.owner);
  if (named) {
    return named.owner;
  }
  const firstLine: Area = {
    ...signature,
    left: signature.left - LABEL_WIDTH,
    bottom: Math.min(...spots.map(spot => spot.bottom)),
  };
  const headings = phrases.filter(({ text }) => isHeading(text));
  const heading =
    textOver({ ...firstLine, left: signature.left }, headings) ??
    textOver(firstLine, headings);
  return heading ? partyIn(heading.text) || heading.text.toLowerCase() : '';
}

function isHeading(text: string): boolean {
  return (
    looksLikeName(text) ||
    /^[\p{Lu}\s:]{4,}$/u.test(text) ||
    meaningOf(text) === 'party'
  );
}
