import { describe, expect, it } from 'vitest';

import { darkPalette, lightPalette } from '../palette';

const TONES = ['info', 'success', 'warning', 'danger'];

const TEXT_ON_GROUND = [
  ...['ink', 'muted', ...TONES].flatMap(text => [
    [text, 'surface'],
    [text, 'canvas'],
  ]),
  ...TONES.flatMap(tone => [
    [tone, `${tone}-tint`],
    ['ink', `${tone}-tint`],
  ]),
  ['muted', 'subtle'],
  ['on-accent', 'accent'],
  ['pen', 'paper'],
];

// WCAG 2's relative luminance.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const lights = colours.map(colour => luminance(colour) + 0.05);
  return Math.max(...lights) / Math.min(...lights);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s theme', (_name, palette) => {
  it.each(TEXT_ON_GROUND)('keeps %s readable on %s', (text, ground) => {
    expect(contrast(palette[text], palette[ground])).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
