import { createRequire } from 'node:module';
import path from 'node:path';

// Asking Node for the package gives the same answer from src/ and from dist/.
const serverManifest = createRequire(import.meta.url).resolve(
  '@paraph/server/package.json',
);

export function repoPath(...segments: string[]): string {
  return path.join(serverManifest, '../..', ...segments);
}
