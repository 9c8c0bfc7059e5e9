import { cleanPdf } from '../../clean/cleanPdf';
import { findFieldGroups } from '../../suggest/findFieldGroups';
import { assignParties } from '../../suggest/parties';
import { rawPdf, text } from './rawPdf';

export const BLANK = '_'.repeat(22);

export function rule(x: number, y: number, width = 180) {
  return `${x} ${y} m ${x + width} ${y} l S\n`;
}

/** Lines of text, one under the other. */
export function column(lines: string[], x = 72, top = 600) {
  return lines.map((line, index) => text(line, x, top - index * 28)).join('');
}

export function captioned(caption: string, x: number, y: number) {
  return rule(x, y) + text(caption, x, y - 12);
}

/** A table with borders, whose cells are 120 by 30 from (72, 600) down. */
export function table(rows: string[][]) {
  const cell = (words: string, x: number, y: number) =>
    `${x} ${y} 120 30 re S\n${text(words, x + 4, y + 11)}`;
  return rows
    .flatMap((row, down) =>
      row.map((words, across) =>
        cell(words, 72 + across * 120, 570 - down * 30),
      ),
    )
    .join('');
}

export async function suggestionsFor(bytes: Uint8Array) {
  const working = await cleanPdf(bytes);
  const lastPage = working.pages.length;
  return assignParties(findFieldGroups({ ...working, firstPage: 1, lastPage }));
}

/** Each suggestion's type and party, like "signature 1, date 1". */
export async function suggestedOn(content: string) {
  const suggestions = await suggestionsFor(rawPdf({ content }));
  return suggestions.map(({ type, party }) => `${type} ${party}`).join(', ');
}
