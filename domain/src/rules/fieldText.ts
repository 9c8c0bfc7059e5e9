// How a value is set inside its field, on screen and in the sealed PDF alike.
// Every length is in points.

import { fitInk, type Ink, type Size } from './ink';

/** The lines, taken together, are always centred from top to bottom. */
export interface TextStyle {
  maxSize: number;
  minSize: number;
  /** Kept clear at the left and at the right. */
  padding: number;
  /** A multiple of the size. */
  lineHeight: number;
  align: 'left' | 'center';
  wraps: boolean;
}

/** Text, name, date and dropdown fields. */
export const FIELD_TEXT: TextStyle = {
  maxSize: 12,
  minSize: 6,
  padding: 2,
  lineHeight: 1.2,
  align: 'left',
  wraps: true,
};

/** Typed signatures and initials. The tall line leaves room for flourishes. */
export const TYPED_SIGNATURE: TextStyle = {
  maxSize: 32,
  minSize: 6,
  padding: 4,
  lineHeight: 1.3,
  align: 'center',
  wraps: false,
};

const SIZE_STEP = 0.5;

/** On an oversized page text may be larger, but may still shrink as far. */
export function grown(style: TextStyle, growth = 1): TextStyle {
  return { ...style, maxSize: Math.round(style.maxSize * growth) };
}

/**
 * The largest size at which a text fits a field, or null if even the smallest
 * does not. `countLines` says how many lines the text takes at a size and
 * width, and answers Infinity where it cannot be made that narrow.
 */
export function fitTextSize(
  style: TextStyle,
  box: Size,
  countLines: (size: number, width: number) => number,
): number | null {
  const width = box.width - 2 * style.padding;

  for (let size = style.maxSize; size >= style.minSize; size -= SIZE_STEP) {
    const room = Math.floor(box.height / (size * style.lineHeight));
    const maxLines = style.wraps ? room : Math.min(room, 1);
    if (width > 0 && maxLines > 0 && countLines(size, width) <= maxLines) {
      return size;
    }
  }
  return null;
}

/** The tick of a checkbox. It is drawn as ink, so it needs no font. */
export function checkMark(box: Size): Ink {
  const penWidth = Math.min(box.width, box.height) / 7;

  return fitInk(
    [
      [
        [0, 5],
        [3.5, 8.5],
      ],
      [
        [3.5, 8.5],
        [10, 0],
      ],
    ],
    box,
    penWidth,
  );
}

/**
 * "January 7, 2027": a month in words reads the same in every country. The phone
 * leaves out its own zone, because Hermes throws on some real zone names.
 */
export function formatDateSigned(signedAt: Date, timeZone?: string): string {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  }).format(signedAt);
}

/** A date field that holds this holds any date. */
export const WIDEST_DATE_SIGNED = 'September 30, 2000';
