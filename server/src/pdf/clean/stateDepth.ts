const code = (character: string): number => character.charCodeAt(0);

const SAVE = code('q');
const RESTORE = code('Q');
const OPEN = code('(');
const CLOSE = code(')');
const ESCAPE = code('\\');
const COMMENT = code('%');
const SLASH = code('/');
const IMAGE_DATA = [code('I'), code('D')];
const LINE_ENDS = Buffer.from('\r\n');
const SPACES = Buffer.from('\0\t\n\f\r ');

const ENDS_WORD = new Uint8Array(256);
for (const byte of [...SPACES, ...Buffer.from('()<>[]{}/%')]) {
  ENDS_WORD[byte] = 1;
}

export interface StateDepth {
  /** Below zero if the content restores a state that it never saved. */
  lowest: number;
  last: number;
}

/** Counts the q and Q operators, which save and restore the graphics state. */
export function stateDepth(content: Buffer): StateDepth {
  let lowest = 0;
  let last = 0;

  for (let start = 0; start < content.length;) {
    const end = endOfToken(content, start);
    if (end - start === 1 && content[start] === SAVE) {
      last += 1;
    } else if (end - start === 1 && content[start] === RESTORE) {
      last -= 1;
      lowest = Math.min(lowest, last);
    }
    start = end;
  }
  return { lowest, last };
}

function endOfToken(content: Buffer, start: number): number {
  const first = content[start] ?? 0;
  if (first === OPEN) {
    return endOfString(content, start);
  }
  if (first === COMMENT) {
    return endOfLine(content, start);
  }
  let end = start + 1;
  if (ENDS_WORD[first] && first !== SLASH) {
    return end;
  }
  while (!ENDS_WORD[content[end] ?? 0]) {
    end += 1;
  }
  const startsImage =
    end - start === 2 &&
    first === IMAGE_DATA[0] &&
    content[start + 1] === IMAGE_DATA[1];
  return startsImage ? endOfImage(content, end) : end;
}

function endOfString(content: Buffer, start: number): number {
  let end = start + 1;
  for (let open = 1; open > 0 && end < content.length; end++) {
    if (content[end] === ESCAPE) {
      end += 1;
    } else if (content[end] === OPEN) {
      open += 1;
    } else if (content[end] === CLOSE) {
      open -= 1;
    }
  }
  return end;
}

function endOfLine(content: Buffer, start: number): number {
  const length = content
    .subarray(start)
    .findIndex(byte => LINE_ENDS.includes(byte));
  return length < 0 ? content.length : start + length;
}

/** An inline image's bytes run to an EI that stands alone. */
function endOfImage(content: Buffer, start: number): number {
  const standsAlone = (at: number): boolean =>
    ENDS_WORD[content[at - 1] ?? 0] === 1 &&
    SPACES.includes(content[at + 2] ?? 0);

  let end = content.indexOf('EI', start);
  while (end >= 0 && !standsAlone(end)) {
    end = content.indexOf('EI', end + 2);
  }
  return end < 0 ? start : end;
}
