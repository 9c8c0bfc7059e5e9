import * as harfbuzz from 'harfbuzzjs';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';

// Manrope as published joins "(c)" into "©" and "--" into one dash, and React
// Native cannot turn that off. Our copies have an empty `liga` feature.
it.each(['Medium', 'SemiBold', 'Bold'])(
  'Manrope %s draws each character as it was typed',
  weight => {
    const text = 'Section 7(c) -- a -> b <- c <3 d';
    const file = new URL(
      `../../../../assets/fonts/Manrope-${weight}.ttf`,
      import.meta.url,
    );
    const face = new harfbuzz.Face(new harfbuzz.Blob(readFileSync(file)));
    const buffer = new harfbuzz.Buffer();
    buffer.addText(text);
    buffer.guessSegmentProperties();

    harfbuzz.shape(new harfbuzz.Font(face), buffer);

    expect(buffer.getGlyphInfosAndPositions()).toHaveLength(text.length);
  },
);
