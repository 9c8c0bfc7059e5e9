import { type Area, inSameColumn, inSameRow, isBetween, widthOf } from './area';
import { ceilingOver, everythingOn, isPrompt, type Layout } from './blanks';
import type { LabelledBlank } from './labelBlanks';
import type { Phrase } from './readText';
import { meaningOf, partyIn } from './vocabulary';

const GAP = 4;
const WIDTH = 170;
const MIN_WIDTH = 70;
const ROOM_UNDER_LABEL = 42;
const PAGE_MARGIN = 36;

/** Some documents leave only white space after "Signature:", or under "Tenant's signature". */
export function findUnruledBlanks(
  layout: Layout,
  taken: LabelledBlank[],
): LabelledBlank[] {
  const things = [...everythingOn(layout), ...layout.tags];

  return layout.phrases.flatMap((label): LabelledBlank[] => {
    const meaning = meaningOf(label.text);
    const isServed = taken.some(
      blank =>
        (blank.meaning === meaning || inSameRow(blank.label, label)) &&
        [blank, blank.label].some(
          ({ bottom }) => Math.abs(bottom - label.bottom) < ROOM_UNDER_LABEL,
        ) &&
        (inSameColumn(blank.label, label) || inSameColumn(blank, label)),
    );
    if (!meaning || meaning === 'party' || isServed) {
      return [];
    }
    // The bare word is more likely a heading.
    const isCaption =
      meaning === 'signature' &&
      (partyIn(label.text) !== '' || /^\(\S+\)$/.test(label.text)) &&
      !taken.some(
        blank => blank.meaning === 'signature' && inSameRow(blank, label),
      );
    const space =
      (isPrompt(label) ? spaceAfter(label, things, layout) : undefined) ??
      (isCaption ? spaceUnder(label, things, layout) : undefined);
    return space
      ? [
          {
            ...space,
            top: ceilingOver({ ...space, left: label.left }, things) + GAP,
            kind: 'space',
            label,
            meaning,
          },
        ]
      : [];
  });
}

function spaceAfter(
  label: Phrase,
  things: Area[],
  page: Layout,
): Area | undefined {
  const left = label.right + GAP;
  const obstacles = [
    ...things.filter(thing => inSameRow(thing, label)),
    ...page.rules.upright.filter(wall =>
      isBetween(label.bottom, wall.top, wall.bottom),
    ),
  ].filter(thing => thing.right > label.right);
  const right = Math.min(
    left + WIDTH,
    page.width - PAGE_MARGIN,
    ...obstacles.map(thing => thing.left - GAP),
  );
  const space = { left, right, top: label.top, bottom: label.bottom + GAP };
  return widthOf(space) >= MIN_WIDTH ? space : undefined;
}

function spaceUnder(
  label: Phrase,
  things: Area[],
  page: Layout,
): Area | undefined {
  const top = label.bottom + GAP;
  const left = Math.min(label.left, page.width - PAGE_MARGIN - WIDTH);
  const space = {
    left,
    right: left + WIDTH,
    top,
    bottom: top + ROOM_UNDER_LABEL,
  };
  const isTaken = things.some(
    thing =>
      inSameColumn(thing, space) &&
      thing.bottom > space.top &&
      thing.top < space.bottom,
  );
  return isTaken || space.bottom > page.height ? undefined : space;
}
