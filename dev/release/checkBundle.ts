import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import { repoPath } from '../../server/src/platform/repoPath';
import { outputOf } from '../seals/programs';
import { check } from '../seals/report';
import { assertOnlyProduct } from './onlyProduct';
import { reactNative } from './reactNative';

const HERMES_COMPILERS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Makes the JavaScript of a release as Gradle and Xcode do. */
export async function checkBundle(
  platform: 'ios' | 'android',
  folder: string,
): Promise<void> {
  const bundle = path.join(folder, `${platform}.js`);

  await check(`the ${platform} bundle builds, with its styles`, async () => {
    await reactNative(
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
    );
    // If NativeWind is not wired in, nothing fails and every screen is bare.
    const hasStyles = (await readFile(bundle)).includes('"bg-canvas":');
    assert.ok(hasStyles, "The bundle lacks NativeWind's compiled classes.");
  });

  await check(`the ${platform} bundle holds no dev or test code`, async () => {
    const { sources } = sourceMapSchema.parse(
      JSON.parse(await readFile(`${bundle}.map`, 'utf8')),
    );
    assertOnlyProduct(sources, 'index.js');
  });

  const machine = `${process.platform}-${process.arch}`;
  const compiler = HERMES_COMPILERS[machine];
  if (!compiler) {
    console.log(`skipped Hermes, which has no compiler for ${machine}`);
    return;
  }
  await check(`Hermes compiles the ${platform} bundle`, async () => {
    const bytecode = `${bundle}.hbc`;
    await outputOf(
      repoPath('node_modules/hermes-compiler/hermesc', compiler),
      ...['-emit-binary', '-O', '-w', '-out', bytecode, bundle],
    );
    console.log(
      `        ${await megabytes(bundle)} of JavaScript, ${await megabytes(bytecode)} of bytecode`,
    );
  });
}

async function megabytes(file: string): Promise<string> {
  return `${((await stat(file)).size / 1e6).toFixed(1)} MB`;
}
