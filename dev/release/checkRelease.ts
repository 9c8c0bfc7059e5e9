// `npm run check:release`, after `npm run build`: all of a release that can be
// checked without Xcode or the Android SDK. It writes only to a temporary folder.

import { readFile } from 'node:fs/promises';
import { z } from 'zod';

import { repoPath } from '../../server/src/platform/repoPath';
import { check, runChecks } from '../seals/report';
import { checkBundle } from './checkBundle';
import { checkNativeProjects } from './checkNativeProjects';
import { assertOnlyProduct } from './onlyProduct';

const serverBuildSchema = z.object({
  inputs: z.record(z.string(), z.unknown()),
});

await runChecks(async folder => {
  await check('the production server holds no dev or test code', async () => {
    const { inputs } = serverBuildSchema.parse(
      JSON.parse(await readFile('server/dist/meta.json', 'utf8')),
    );
    assertOnlyProduct(
      Object.keys(inputs).map(input => repoPath('server', input)),
      'server/src/main.ts',
    );
  });

  await checkNativeProjects(folder);

  // One after the other: each start of Metro empties NativeWind's output.
  await checkBundle('ios', folder);
  await checkBundle('android', folder);
});
