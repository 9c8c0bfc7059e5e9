import type { Field } from '@paraph/domain/schemas/documents';
import type { Strokes } from '@paraph/domain/schemas/signatures';

// About 3 MB of JSON.
const MAX_POINTS_IN_REPLY = 200_000;

function strokesOf({ value }: Field): Strokes | null {
  return typeof value === 'object' && value?.kind === 'drawn'
    ? value.strokes
    : null;
}

function keepEvery(step: number, strokes: Strokes): Strokes {
  let seen = 0;
  return strokes
    .map(stroke => stroke.filter(() => seen++ % step === 0))
    .filter(stroke => stroke.length > 0);
}

/**
 * A drawing is stored once, but a reply repeats it in each of its fields. Where
 * that would swamp a phone, screens get fewer points. The PDF gets them all.
 */
export function thinInk(fields: Field[]): Field[] {
  const drawings = fields.map(strokesOf).filter(strokes => strokes !== null);
  let points = 0;
  for (const strokes of drawings) {
    points += strokes.reduce((sum, stroke) => sum + stroke.length, 0);
  }
  if (points <= MAX_POINTS_IN_REPLY) {
    return fields;
  }

  const step = Math.ceil(points / MAX_POINTS_IN_REPLY);
  const thinned = new Map<Strokes | null, Strokes>(
    [...new Set(drawings)].map(strokes => [strokes, keepEvery(step, strokes)]),
  );
  return fields.map(field => {
    const strokes = thinned.get(strokesOf(field));
    return strokes ? { ...field, value: { kind: 'drawn', strokes } } : field;
  });
}
