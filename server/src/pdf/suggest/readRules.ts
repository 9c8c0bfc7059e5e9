import { type PageFrame, type Rect, transformRect } from '../pageFrame';
import { pdfium, readFloats, readIntegers } from '../pdfium';
import { type Area, areaOf, heightOf, inRows, widthOf } from './area';

const PATH_OBJECT = 2;
const FORM_OBJECT = 5;
const LINE_TO = 0;
const MOVE_TO = 2;

const MAX_THICKNESS = 2.5;
const MAX_DOT_GAP = 3;
const MIN_LENGTH = 8;
// A page with more than this is a map or a chart.
const MAX_PATHS = 5000;
const MAX_SEGMENTS = 2000;

export interface Rules {
  across: Area[];
  upright: Area[];
}

interface Path {
  handle: number;
  /** From the path's own coordinates outwards to the page's. */
  matrices: number[][];
}

/** The straight lines of a page: rules to write on, underlines and table borders. */
export function readRules(page: number, frame: PageFrame): Rules {
  const objects = Array.from(
    { length: pdfium.FPDFPage_CountObjects(page) },
    (_, index) => pdfium.FPDFPage_GetObject(page, index),
  );
  const marks = objects
    .flatMap(object => pathsIn(object, []))
    .slice(0, MAX_PATHS)
    .flatMap(({ handle, matrices }) =>
      marksOf(handle).map(mark =>
        areaOf(frame, matrices.reduce(transformRect, mark)),
      ),
    );

  return {
    across: joinPieces(marks.filter(mark => heightOf(mark) <= MAX_THICKNESS)),
    upright: marks.filter(
      mark => widthOf(mark) <= MAX_THICKNESS && heightOf(mark) >= MIN_LENGTH,
    ),
  };
}

function pathsIn(handle: number, outer: number[][]): Path[] {
  const type = pdfium.FPDFPageObj_GetType(handle);
  if (type !== PATH_OBJECT && type !== FORM_OBJECT) {
    return [];
  }
  const matrices = [
    readFloats(6, out => pdfium.FPDFPageObj_GetMatrix(handle, out)),
    ...outer,
  ];
  if (type === PATH_OBJECT) {
    return [{ handle, matrices }];
  }
  return Array.from(
    { length: pdfium.FPDFFormObj_CountObjects(handle) },
    (_, index) =>
      pathsIn(pdfium.FPDFFormObj_GetObject(handle, index), matrices),
  ).flat();
}

/** A line is either a stroked segment, or a filled shape that is thin. */
function marksOf(path: number): Rect[] {
  const [, isStroked] = readIntegers(2, out =>
    pdfium.FPDFPath_GetDrawMode(path, out, out + 4),
  );
  const readColour = isStroked
    ? pdfium.FPDFPageObj_GetStrokeColor
    : pdfium.FPDFPageObj_GetFillColor;
  const rgba = readIntegers(4, out =>
    readColour(path, out, out + 4, out + 8, out + 12),
  );
  const count = pdfium.FPDFPath_CountSegments(path);
  if (rgba.every(part => part === 255) || count > MAX_SEGMENTS) {
    return [];
  }

  const marks: Rect[] = [];
  let previous: Rect | undefined;
  for (let index = 0; index < count; index++) {
    const segment = pdfium.FPDFPath_GetPathSegment(path, index);
    const type = pdfium.FPDFPathSegment_GetType(segment);
    const [x = 0, y = 0] = readFloats(2, out =>
      pdfium.FPDFPathSegment_GetPoint(segment, out, out + 4),
    );
    const point = { left: x, right: x, bottom: y, top: y };

    if (!isStroked) {
      marks.push(around(point, type === MOVE_TO ? point : marks.pop()));
    } else if (type === LINE_TO) {
      marks.push(around(point, previous));
    }
    previous = point;
  }
  return marks;
}

function around(a: Rect, b = a): Rect {
  return {
    left: Math.min(a.left, b.left),
    bottom: Math.min(a.bottom, b.bottom),
    right: Math.max(a.right, b.right),
    top: Math.max(a.top, b.top),
  };
}

/** A dotted line comes as dots, and a table's border as one piece for each cell. */
function joinPieces(pieces: Area[]): Area[] {
  const rules: Area[] = [];
  for (const row of inRows(pieces, 1.5)) {
    let rule: Area | undefined;
    for (const piece of row) {
      if (rule && piece.left - rule.right <= MAX_DOT_GAP) {
        rule.right = Math.max(rule.right, piece.right);
      } else {
        rule = { ...piece };
        rules.push(rule);
      }
    }
  }
  return rules.filter(rule => widthOf(rule) >= MIN_LENGTH);
}
