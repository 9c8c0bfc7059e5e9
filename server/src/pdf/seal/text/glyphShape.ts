import { operands } from '../pdfObjects';
import type { PlacedGlyph } from './placeGlyphs';

const OPERATORS: Record<string, string> = {
  M: 'm',
  L: 'l',
  Q: 'c',
  C: 'c',
  Z: 'h',
};

/** The operators that fill a glyph's outline. */
export function glyphShape(
  { glyph, typeface, x, y, scale }: PlacedGlyph,
  left: number,
  baseline: number,
): string {
  const commands = typeface.font.glyphToJson(glyph.id);

  const path = commands.map(({ type, values }, index) => {
    const from = commands[index - 1]?.values.slice(-2) ?? [];
    const onPage = (type === 'Q' ? asCubic(from, values) : values).map(
      (value, axis) =>
        axis % 2 ? baseline + y - scale * value : left + x + scale * value,
    );
    return `${operands(...onPage)} ${OPERATORS[type]}`;
  });
  return path.length > 0 ? `${path.join(' ')} f` : '';
}

/** TrueType has quadratic curves, and PDF only cubic ones. */
function asCubic(from: number[], [x = 0, y = 0, ...to]: number[]): number[] {
  const towardsControl = (value: number, axis: number): number =>
    (value + 2 * (axis ? y : x)) / 3;

  return [...from.map(towardsControl), ...to.map(towardsControl), ...to];
}
