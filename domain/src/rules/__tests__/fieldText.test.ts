import { describe, expect, it } from 'vitest';

import {
  FIELD_TEXT,
  fitTextSize,
  formatDateSigned,
  TYPED_SIGNATURE,
} from '../fieldText';

/** Counts the lines of a text that is this many ems long. */
const textOfLength = ems => (size, width) => Math.ceil((ems * size) / width);

describe('the size of a field’s text', () => {
  const oneLine = { width: 104, height: 15 };
  const tall = { width: 104, height: 60 };

  it('is the largest where there is room', () => {
    expect(fitTextSize(FIELD_TEXT, tall, textOfLength(3))).toBe(12);
  });

  it('shrinks until a long text fits', () => {
    expect(fitTextSize(FIELD_TEXT, oneLine, textOfLength(10))).toBe(10);
  });

  it('stays large where the text can wrap instead', () => {
    expect(fitTextSize(FIELD_TEXT, tall, textOfLength(20))).toBe(12);
  });

  it('shrinks for a typed signature, which never wraps', () => {
    expect(fitTextSize(TYPED_SIGNATURE, tall, textOfLength(12))).toBe(8);
  });

  it('is missing where the text would be too small to read', () => {
    expect(fitTextSize(FIELD_TEXT, oneLine, textOfLength(40))).toBeNull();
  });
});

describe('the date signed', () => {
  it.each([
    ['America/Los_Angeles', 'January 7, 2027'],
    ['Asia/Tokyo', 'January 8, 2027'],
  ])('is the day in %s, with its month in words', (timeZone, expected) => {
    const signedAt = new Date('2027-01-07T23:30:00Z');

    expect(formatDateSigned(signedAt, timeZone)).toBe(expected);
  });
});
