import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { lightPalette } from './domain/src/look/palette';
import { FONTS } from './src/styles/fonts';

// ThemeProvider gives each variable its value for the theme in use.
const themedColours = Object.fromEntries(
  Object.keys(lightPalette).map(name => [name, `var(--${name})`]),
);

export default {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  presets: [nativewind],
  darkMode: 'class',
  theme: {
    colors: { ...themedColours, transparent: 'transparent' },
    // Android finds a weight by its file, so `font-bold` names a family.
    fontFamily: FONTS,
    fontWeight: {},
    fontSize: {
      xs: ['12px', '16px'],
      sm: ['14px', '20px'],
      base: ['16px', '22px'],
      lg: ['18px', '24px'],
      xl: ['20px', '28px'],
      '2xl': ['26px', '34px'],
      '3xl': ['32px', '40px'],
      // A line height pushes the text of an input off centre on iOS.
      input: '16px',
      code: ['24px', '32px'],
    },
    borderRadius: {
      none: '0px',
      sm: '8px',
      md: '12px',
      lg: '16px',
      xl: '20px',
      panel: '32px',
      full: '9999px',
    },
    extend: {
      letterSpacing: { tight: '-0.4px', wide: '1px' },
      spacing: { tile: '42px', touch: '44px', control: '50px' },
    },
  },
} satisfies Config;
