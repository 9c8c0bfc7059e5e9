import { readsRightToLeft, type Run, widthOfClusters } from './shapeRun';
import type { Paragraph, Word } from './shapeText';
import { UNITS_PER_EM } from './typefaces';

/** A line that is ready to draw. Its runs go from left to right. */
export interface Line {
  runs: Run[];
  size: number;
  /** In points. */
  width: number;
  rightToLeft: boolean;
}

/** Breaks shaped text into lines. A word too wide for any line is cut. */
export function wrapText(
  paragraphs: Paragraph[],
  size: number,
  maxWidth: number,
): Line[] {
  const scale = size / UNITS_PER_EM;

  return paragraphs.flatMap(({ words, rightToLeft }) =>
    fillLines(words, maxWidth / scale).map(line => ({
      runs: inVisualOrder(line.flatMap(word => word.runs)),
      size,
      width: scale * line.reduce((width, word) => width + word.width, 0),
      rightToLeft,
    })),
  );
}

function fillLines(words: Word[], room: number): Word[][] {
  let line: Word[] = [];
  const lines = [line];
  let used = 0;

  for (const whole of words) {
    const pieces = whole.width > room ? cutIntoClusters(whole) : [whole];
    for (const word of pieces) {
      if (!word.isSpace && used > 0 && used + word.width > room) {
        line = [];
        lines.push(line);
        used = 0;
      }
      line.push(word);
      used += word.width;
    }
  }
  return lines.map(withoutTrailingSpace);
}

function withoutTrailingSpace(line: Word[]): Word[] {
  let end = line.length;
  while (line[end - 1]?.isSpace) {
    end -= 1;
  }
  return line.slice(0, end);
}

function cutIntoClusters({ runs, isSpace }: Word): Word[] {
  return runs.flatMap(run => {
    const pieces = run.clusters.map(cluster => {
      const width = widthOfClusters([cluster]);
      return { runs: [{ ...run, clusters: [cluster], width }], width, isSpace };
    });
    return readsRightToLeft(run.level) ? pieces.reverse() : pieces;
  });
}

/** Unicode's rule L2: from the deepest level up, turn each stretch around. */
function inVisualOrder(runs: Run[]): Run[] {
  const deepest = runs.reduce((level, run) => Math.max(level, run.level), 0);

  let ordered = runs;
  for (let level = deepest; level > 0; level -= 1) {
    const turned: Run[] = [];
    let stretchStart = 0;
    for (const run of ordered) {
      if (run.level >= level) {
        turned.splice(stretchStart, 0, run);
      } else {
        stretchStart = turned.push(run);
      }
    }
    ordered = turned;
  }
  return ordered;
}
