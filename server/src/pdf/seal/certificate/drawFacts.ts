import type { Fact } from './certificate';
import {
  type Column,
  heightOf,
  linesOf,
  type PageFlow,
  STYLES,
} from './pageFlow';

const LABEL_WIDTH = 92;
const ROW_GAP = 2.5;

/** A label and its value for each fact, between two offsets from the margin. */
export function factRows(
  facts: Fact[],
  left: number,
  right: number,
): Column[][] {
  const valueWidth = right - LABEL_WIDTH;

  return facts.map(({ label, value, notes = [] }) => [
    { left, lines: linesOf(label, STYLES.quiet) },
    {
      left: LABEL_WIDTH,
      lines: [
        ...linesOf(value, STYLES.body, valueWidth),
        ...notes.flatMap(note => linesOf(note, STYLES.quiet, valueWidth)),
      ],
    },
  ]);
}

export function heightOfRows(rows: Column[][]): number {
  return rows
    .map(row => Math.max(...row.map(({ lines }) => heightOf(lines))))
    .reduce((total, height) => total + height + ROW_GAP, 0);
}

export function drawRows(flow: PageFlow, rows: Column[][]): void {
  for (const row of rows) {
    flow.writeRow(row);
    flow.skip(ROW_GAP);
  }
}

export function drawFacts(flow: PageFlow, facts: Fact[]): void {
  drawRows(flow, factRows(facts, 0, flow.width));
}
