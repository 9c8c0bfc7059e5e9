import { fitTextSize, type TextStyle } from '@paraph/domain/rules/fieldText';
import type { Size } from '@paraph/domain/rules/ink';

import { fontStack } from './fonts';

const MEASURING_SIZE = 100;
const WORDS = /[^\s-]*[\s-]+|[^\s-]+/g;

const ruler = document.createElement('canvas').getContext('2d');

export function measuringFont(family: string): string {
  return `500 ${MEASURING_SIZE}px ${fontStack(family)}`;
}

/** Widths are in ems. A word that is wider than a line is broken. */
function countLines(wordWidths: number[], lineWidth: number): number {
  let lines = 1;
  let used = 0;

  for (const width of wordWidths) {
    if (used > 0 && used + width > lineWidth) {
      lines += 1;
      used = 0;
    }
    used += width;
    lines += Math.floor(used / lineWidth);
    used %= lineWidth;
  }
  return lines;
}

/** The size in points that the seal will give a text, or null if too long. */
export function fittingSize(
  text: string,
  family: string,
  style: TextStyle,
  box: Size,
): number | null {
  if (!ruler) {
    return style.minSize;
  }
  ruler.font = measuringFont(family);
  const paragraphs = text
    .split('\n')
    .map(paragraph =>
      Array.from(
        paragraph.matchAll(WORDS),
        ([word]) => ruler.measureText(word).width / MEASURING_SIZE,
      ),
    );

  return fitTextSize(style, box, (size, width) =>
    paragraphs.reduce((sum, words) => sum + countLines(words, width / size), 0),
  );
}
