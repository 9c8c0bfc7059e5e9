import type { Size } from '@paraph/domain/rules/ink';

import { numbersOf } from '../objects';
import { operands } from '../seal/pdfObjects';
import type { Annotation } from './annotations';

// By the number of a colour's parts: grey, RGB or CMYK.
const COLOUR_OPERATORS: Partial<Record<number, string>> = {
  1: 'g',
  3: 'rg',
  4: 'k',
};

/** The operators that draw a field's background and border, as a viewer would. */
export function fieldFrame(
  { dict, resolve }: Annotation,
  { width, height }: Size,
): string {
  const look = dict.getDict('MK', resolve);
  const pen = dict.getDict('BS', resolve);
  const background = numbersOf(look?.get('BG'), resolve);
  const border = numbersOf(look?.get('BC'), resolve);
  const setFill = COLOUR_OPERATORS[background.length];
  const setStroke = COLOUR_OPERATORS[border.length]?.toUpperCase();
  const line = pen?.getNumber('W', resolve)?.value ?? 1;

  const operators = [];
  if (setFill) {
    operators.push(
      operands(...background),
      setFill,
      operands(0, 0, width, height),
      're f',
    );
  }
  if (setStroke && line > 0) {
    const underline = `0 ${operands(line / 2)} m ${operands(width, line / 2)} l`;
    const box = `${operands(line / 2, line / 2, width - line, height - line)} re`;
    const path = pen?.getName('S', resolve)?.value === 'U' ? underline : box;
    operators.push(
      operands(...border),
      setStroke,
      operands(line),
      'w',
      path,
      'S',
    );
  }
  return operators.join(' ');
}
