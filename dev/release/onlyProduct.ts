import assert from 'node:assert/strict';
import path from 'node:path';

import { repoPath } from '../../server/src/platform/repoPath';

const NOT_FOR_RELEASE = /^(dev|e2e|bench)\/|\/__(tests|mocks)__\/|\.test\.\w+$/;

/** Takes the absolute paths of all the sources of a build. */
export function assertOnlyProduct(sources: string[], entry: string): void {
  const files = sources.map(source =>
    path.relative(repoPath(), source).replaceAll(path.sep, '/'),
  );
  // Paths in a form that this did not expect would otherwise all pass.
  assert.ok(files.includes(entry), `${entry} is not among the sources.`);
  assert.deepEqual(
    files.filter(file => NOT_FOR_RELEASE.test(file)),
    [],
  );
}
