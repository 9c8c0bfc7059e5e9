import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { preview } from 'vite';

const ROOT = path.resolve(import.meta.dirname, '../..');
const DEFAULT_OUT_DIR = path.join(ROOT, '.data/preview');

export interface PreviewOptions {
  apiUrl: string;
  port: number;
  outDir?: string;
}

export interface Preview {
  url: string;
  close: () => Promise<void>;
}

/** Serves a build, because reordering by drag fails under Vite's dev server. */
export async function startPreview(options: PreviewOptions): Promise<Preview> {
  await buildPreview(options.outDir);
  return servePreview(options);
}

/** The build has a process of its own, or it would hold up the server in this one. */
export async function buildPreview(outDir = DEFAULT_OUT_DIR): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [
      'node_modules/vite/bin/vite.js',
      'build',
      '--config=dev/preview/vite.config.ts',
      `--outDir=${outDir}`,
    ],
    { cwd: ROOT },
  );
}

export async function servePreview({
  apiUrl,
  port,
  outDir = DEFAULT_OUT_DIR,
}: PreviewOptions): Promise<Preview> {
  const server = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir },
    preview: {
      host: '127.0.0.1',
      port,
      // All but the page and its assets is the server's, so CORS never comes up.
      proxy: { '^/(?!assets/)\\w': { target: apiUrl, ws: true } },
    },
  });
  return {
    url: server.resolvedUrls?.local[0] ?? '',
    close: () => server.close(),
  };
}
