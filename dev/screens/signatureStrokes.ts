type Point = [x: number, y: number];

// "Example" in a quick hand, and its paraph, in hundredths of the pad.
const STROKES = [
  '24,26 22,18 16,20 13,31 16,41 20,43 14,47 9,60 11,71 18,70 25,57 28,51 30,60 33,68 38,60 43,50 39,54 38,65 42,63 45,52 45,65 49,60 52,51 51,66 56,51 56,65 61,50 61,64 65,58 68,48 65,72 63,90 66,62 71,49 73,56 69,65 75,59 81,38 82,21 79,27 77,50 78,64 83,59 87,50 85,47 83,57 86,65 93,55',
  '34,50 30,59 25,68',
  '22,85 38,79 58,77 78,76 90,73',
];

function toPoint(pair: string): Point {
  const [x, y] = pair.split(',');
  return [Number(x) / 100, Number(y) / 100];
}

export const SIGNATURE_STROKES: Point[][] = STROKES.map(stroke =>
  stroke.split(' ').map(toPoint),
);
