import { XMLValidator } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import plist from 'plist';
import { glob } from 'tinyglobby';
import { z } from 'zod';

import manifest from '../../package.json';
import { check } from '../seals/report';
import { reactNative } from './reactNative';

const XML_FILES = [
  'android/app/src/**/*.xml',
  'ios/Paraph*/**/*.{plist,entitlements,xcprivacy,xcscheme}',
];
const FONT_FILES = [
  'assets/fonts/*',
  'node_modules/@react-native-vector-icons/*/fonts/*',
];

const codegenSchema = z.object({
  codegenConfig: z.object({ name: z.string() }).optional(),
});
const linkSchema = z.object({}).nullable();
const autolinkingSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ ios: linkSchema, android: linkSchema }) }),
  ),
});

/** What can be known of the two native projects without their SDKs. */
export async function checkNativeProjects(folder: string): Promise<void> {
  const { dependencies } = autolinkingSchema.parse(
    JSON.parse(await reactNative('config')),
  );

  await check('every native library is linked on both platforms', () => {
    const unlinked = Object.keys(manifest.dependencies).filter(name => {
      const { ios, android } = dependencies[name]?.platforms ?? {};
      return existsSync(`node_modules/${name}/android`) && !(ios && android);
    });
    return Promise.resolve(assert.deepEqual(unlinked, []));
  });

  const specs = Object.keys(dependencies).flatMap(name => {
    const text = readFileSync(`node_modules/${name}/package.json`, 'utf8');
    return codegenSchema.parse(JSON.parse(text)).codegenConfig?.name ?? [];
  });
  for (const platform of ['ios', 'android']) {
    await check(`codegen covers every library on ${platform}`, async () => {
      const output = path.join(folder, `codegen-${platform}`);
      await reactNative(
        'codegen',
        `--platform=${platform}`,
        `--outputPath=${output}`,
      );
      const written = String(await readdir(output, { recursive: true }));
      const missing = specs.filter(spec => !written.includes(spec));
      assert.deepEqual(missing, []);
    });
  }

  await check('every plist and XML file is well formed', async () => {
    for (const file of await glob(XML_FILES)) {
      const verdict = XMLValidator.validate(await readFile(file, 'utf8'));
      assert.equal(verdict, true, `${file}: ${JSON.stringify(verdict)}`);
    }
  });

  // Android takes the whole folder, so it cannot miss one.
  await check('iOS bundles and registers every font', async () => {
    const { UIAppFonts } = z
      .object({ UIAppFonts: z.array(z.string()) })
      .parse(plist.parse(await readFile('ios/Paraph/Info.plist', 'utf8')));
    const fonts = (await glob(FONT_FILES)).map(file => path.basename(file));
    assert.deepEqual(UIAppFonts.sort(), fonts.sort());

    const project = await readFile('ios/Paraph.xcodeproj/project.pbxproj');
    const unbundled = (await readdir('assets/fonts')).filter(
      font => !project.includes(`${font} in Resources`),
    );
    assert.deepEqual(unbundled, []);
  });
}
