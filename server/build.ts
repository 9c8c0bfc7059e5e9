import { build } from 'esbuild';
import { rm, writeFile } from 'node:fs/promises';

import manifest from './package.json';

await rm('dist', { recursive: true, force: true });

const { metafile } = await build({
  entryPoints: {
    main: 'src/main.ts',
    pdfWorker: 'src/pdf/worker.ts',
    setPlan: 'src/teams/setPlanCommand.ts',
  },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The domain package is TypeScript source, so it alone is bundled.
  external: Object.keys(manifest.dependencies).filter(
    name => name !== '@paraph/domain',
  ),
  sourcemap: true,
  metafile: true,
  logLevel: 'info',
});

// Lists every source file in the build, so that CI can show none is from dev/.
await writeFile('dist/meta.json', JSON.stringify(metafile));
