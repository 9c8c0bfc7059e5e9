import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  root: `${import.meta.dirname}/app`,
  logLevel: 'error',
  plugins: [
    // Maps react-native to react-native-web. Stand-ins come in by `main.tsx`.
    rnw({
      jsxImportSource: 'nativewind',
      jsxRuntime: 'automatic',
      // Drags do nothing unless these packages' worklets are compiled too.
      exclude: /\/node_modules\/(?!@?react-native|@gorhom)/,
      babel: { plugins: ['react-native-worklets/plugin'] },
    }),
  ],
  css: { postcss: { plugins: [tailwind()] } },
  build: { emptyOutDir: true, minify: false, reportCompressedSize: false },
});
