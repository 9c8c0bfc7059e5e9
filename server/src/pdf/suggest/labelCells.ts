import { type Area, cutOut, isBetween, widthOf } from './area';
import {
  type Blank,
  ceilingOver,
  isPrompt,
  type Layout,
  roomOn,
  TOUCHING,
  uprightsTouching,
  withCeilings,
} from './blanks';
import {
  isDefinite,
  labelBlanks,
  type LabelledBlank,
  withLabel,
} from './labelBlanks';
import { ADJACENT, captionsUnder, textBefore, textOver } from './neighbours';
import type { Phrase } from './readText';
import { partyIn } from './vocabulary';

// A page with more than this is a table of figures.
const MAX_CELLS = 400;
const MIN_CELL_WIDTH = 8;

interface Cell extends Phrase {
  phrases: Phrase[];
}

/** Finds what the cells of tables and boxed forms are for. */
export function labelCells(layout: Layout): LabelledBlank[] {
  const cells = findCells(layout);
  const empty = cells
    .filter(cell => !cell.text)
    .flatMap(cell =>
      isInTable(cell, cells)
        ? labelEmptyCell(cell, cells)
        : labelLoneBox(cell, layout),
    );

  // A label with no other cell for its answer leaves room for it in its own.
  const selfContained = cells.filter(cell => {
    const next = cells.find(other => isBeside(cell, other));
    const isAnswered =
      next?.text && !asksForSomething(next) && cell.phrases.length === 1;
    return (
      cell.text && !isAnswered && !empty.some(({ label }) => label === cell)
    );
  });
  return [
    ...empty,
    ...selfContained.flatMap(cell => labelRoomIn(cell, layout)),
  ];
}

function findCells({ rules, phrases, leaders }: Layout): Cell[] {
  const floors = rules.across.flatMap(rule => {
    const walls = uprightsTouching(rule, rules).filter(
      ({ top }) => top < rule.top - TOUCHING,
    );
    const top = Math.min(...walls.map(wall => wall.top)) - TOUCHING;
    return walls.length > 0 ? cutOut({ ...rule, top }, walls) : [];
  });

  return floors
    .filter(floor => widthOf(floor) >= MIN_CELL_WIDTH)
    .slice(-MAX_CELLS)
    .flatMap(floor => {
      // A cell with no rule over it ends where its walls do.
      const area = {
        ...floor,
        top: Math.max(floor.top, ceilingOver(floor, rules.across)),
      };
      const isInside = (thing: Area): boolean =>
        isBetween((thing.left + thing.right) / 2, area.left, area.right) &&
        isBetween(thing.bottom, area.top, area.bottom);
      const inside = phrases.filter(isInside);
      const text = inside.map(phrase => phrase.text).join(' ');
      // Where a cell holds a leader, that is the place to write.
      return leaders.some(isInside) ? [] : [{ ...area, text, phrases: inside }];
    });
}

/** One label may serve a whole row or a whole column. */
function labelEmptyCell(cell: Cell, cells: Cell[]): LabelledBlank[] {
  const before = chainFrom(cell, cells, isBeside);
  const above = chainFrom(cell, cells, isOver).filter(
    heading => !cells.some(next => isBeside(heading, next) && !next.text),
  );
  const label =
    before.find(
      other =>
        asksForSomething(other) || (isPrompt(other) && !partyIn(other.text)),
    ) ?? above.find(asksForSomething);
  const owner = [...before, ...above]
    .map(({ text }) => partyIn(text))
    .find(Boolean);

  return label
    ? withLabel({ ...cell, kind: 'cell' }, label).map(blank => ({
        ...blank,
        owner,
      }))
    : [];
}

/** Its label is outside: before it, just over it, or else under it. */
function labelLoneBox(cell: Cell, layout: Layout): LabelledBlank[] {
  const box: Blank = { ...cell, kind: 'cell' };
  const justOver = layout.phrases.filter(({ bottom }) =>
    isBetween(box.top - bottom, 0, ADJACENT),
  );
  const label =
    textBefore(box, layout) ??
    textOver({ ...box, bottom: box.top + ADJACENT }, justOver) ??
    captionsUnder(box, layout)[0];
  return withLabel(box, label).filter(isDefinite);
}

function labelRoomIn(cell: Cell, layout: Layout): LabelledBlank[] {
  const room = withCeilings(
    roomOn({ ...cell, kind: 'cell' }, cell.phrases),
    layout,
  );
  return labelBlanks(room, { ...layout, phrases: cell.phrases }).filter(
    isDefinite,
  );
}

function asksForSomething(cell: Cell): boolean {
  return withLabel({ ...cell, kind: 'cell' }, cell).some(isDefinite);
}

/** The cells that lead up to one, nearest first. */
function chainFrom(
  cell: Cell,
  cells: Cell[],
  leadsTo: (a: Cell, b: Cell) => boolean,
): Cell[] {
  const previous = cells.find(other => leadsTo(other, cell));
  return previous ? [previous, ...chainFrom(previous, cells, leadsTo)] : [];
}

function isInTable(cell: Cell, cells: Cell[]): boolean {
  return cells.some(
    other =>
      isBeside(other, cell) || isOver(other, cell) || isOver(cell, other),
  );
}

function isBeside(left: Cell, right: Cell): boolean {
  return (
    left.bottom === right.bottom &&
    Math.abs(right.left - left.right) <= TOUCHING
  );
}

function isOver(upper: Cell, lower: Cell): boolean {
  return (
    upper.bottom === lower.top &&
    upper.bottom < lower.bottom &&
    Math.abs(upper.left - lower.left) <= TOUCHING
  );
}
