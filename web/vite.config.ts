import { defineConfig, type Plugin } from 'vite';
import { compression } from 'vite-plugin-compression2';

// Node loads this file and cannot read the package's TypeScript by its name.
import { MARK } from '../domain/src/look/mark.ts';
import {
  darkPalette,
  lightPalette,
  type Palette,
} from '../domain/src/look/palette.ts';

const PALETTE_MODULE = 'virtual:palette.css';

function variables(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, colour]) => `--${name}: ${colour};`)
    .join('');
}

const PALETTE_CSS = `
  :root { ${variables(lightPalette)} }
  @media (prefers-color-scheme: dark) { :root { ${variables(darkPalette)} } }`;

const ICON_SVG = [
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARK.size} ${MARK.size}">`,
  `<rect width="100%" height="100%" rx="22%" fill="${lightPalette.accent}"/>`,
  `<path d="${MARK.path}" fill="none" stroke="${lightPalette.ink}" stroke-width="${MARK.strokeWidth}" stroke-linecap="round"/>`,
  '</svg>',
].join('');

/** Gives the pages the colours and the icon that the app and the mails use. */
function look(): Plugin {
  return {
    name: 'paraph-look',
    resolveId: id => (id === PALETTE_MODULE ? id : null),
    load: id => (id === PALETTE_MODULE ? PALETTE_CSS : null),
    transformIndexHtml: () => [
      {
        tag: 'link',
        injectTo: 'head',
        attrs: {
          rel: 'icon',
          href: `data:image/svg+xml,${encodeURIComponent(ICON_SVG)}`,
        },
      },
    ],
  };
}

export default defineConfig({
  plugins: [look(), compression({ include: /\.(js|css)$/ })],
  // Keeps the app's Tailwind set-up, one folder up, out of these pages.
  css: { postcss: {} },
  build: {
    // A font in the style sheet would load whether or not a page needs it.
    assetsInlineLimit: 0,
    cssCodeSplit: false,
    modulePreload: { polyfill: false },
    rolldownOptions: {
      // Shared rules carry 'worklet' for the phone, which means nothing here.
      checks: { moduleLevelDirective: false },
      input: ['index.html', 'open.html', 'sign.html', 'verify.html'],
    },
  },
});
