import type { Box } from '../schemas/fields';

type Placed = Box & { page: number };

function isOnLineOf(first: Placed, field: Placed): boolean {
  const tolerance = Math.min(first.h, field.h) / 2;

  return field.page === first.page && field.y + tolerance <= first.y + first.h;
}

/** Page by page and line by line, where a line need not be exactly level. */
export function inReadingOrder<Item extends Placed>(fields: Item[]): Item[] {
  const topDown = [...fields].sort((a, b) => a.page - b.page || a.y - b.y);
  const lines: Item[][] = [];

  for (const field of topDown) {
    const line = lines.at(-1);
    if (line?.[0] && isOnLineOf(line[0], field)) {
      line.push(field);
    } else {
      lines.push([field]);
    }
  }
  return lines.flatMap(line => line.sort((a, b) => a.x - b.x));
}
