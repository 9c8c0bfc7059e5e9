// `npm run icons`: draws both apps' icons and launch screens from the mark and
// the palette.

import {
  darkPalette,
  lightPalette,
  type Palette,
} from '@paraph/domain/look/palette';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { repoPath } from '../../server/src/platform/repoPath';
import { type Artwork, asPicture, asVectorDrawable } from './artwork';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Paraph/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const { accent, paper, 'on-accent': markColour } = lightPalette;

const LAUNCH_MARK: Artwork = {
  side: 128,
  markSize: 84,
  markColour,
  disc: { diameter: 128, colour: accent },
};

async function save(file: string, content: string | Buffer): Promise<void> {
  await mkdir(path.dirname(repoPath(file)), { recursive: true });
  await writeFile(repoPath(file), content);
}

function saveXml(name: string, xml: string): Promise<void> {
  return save(
    `${ANDROID}/${name}.xml`,
    `<!-- Written by \`npm run icons\`. -->\n${xml}`,
  );
}

function saveContents(folder: string, contents: object): Promise<void> {
  const info = { author: 'xcode', version: 1 };
  return save(
    `${IOS}/${folder}/Contents.json`,
    `${JSON.stringify({ ...contents, info }, null, 2)}\n`,
  );
}

function androidColours(palette: Palette): string {
  return `<resources>
    <color name="accent">${palette.accent}</color>
    <color name="canvas">${palette.canvas}</color>
    <color name="control">${palette.warning}</color>
</resources>
`;
}

async function drawForAndroid(): Promise<void> {
  await saveXml('values/colors', androidColours(lightPalette));
  await saveXml('values-night/colors', androidColours(darkPalette));

  // Android fixes each side, and masks all but the middle of the first two.
  const drawables: Record<string, Artwork> = {
    ic_launcher_foreground: { side: 108, markSize: 52, markColour },
    launch_mark: { ...LAUNCH_MARK, side: 288 },
    ic_notification: {
      side: 24,
      markSize: 26,
      markColour: paper,
      strokeWidth: 5,
    },
  };
  for (const [name, artwork] of Object.entries(drawables)) {
    await saveXml(`drawable/${name}`, asVectorDrawable(artwork));
  }

  // Android 7 has no adaptive icons.
  const disc = { diameter: 44, colour: accent };
  for (const [density, scale] of Object.entries(DENSITIES)) {
    const icon = asPicture({ side: 48, markSize: 32, markColour, disc }, scale);
    await save(
      `${ANDROID}/mipmap-${density}/ic_launcher.png`,
      await icon.png().toBuffer(),
    );
  }
}

function iosColour(hex: string): object {
  const [red, green, blue] = [1, 3, 5].map(at => `0x${hex.slice(at, at + 2)}`);
  const components = { red, green, blue, alpha: '1.000' };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

async function drawForIos(): Promise<void> {
  const appearances = [{ appearance: 'luminosity', value: 'dark' }];
  await saveContents('Canvas.colorset', {
    colors: [
      iosColour(lightPalette.canvas),
      { ...iosColour(darkPalette.canvas), appearances },
    ],
  });

  // The App Store refuses an icon that has an alpha channel.
  const icon = asPicture({ side: 1024, markSize: 780, markColour }, 1);
  await save(
    `${IOS}/AppIcon.appiconset/AppIcon.png`,
    await icon.flatten({ background: accent }).png().toBuffer(),
  );
  await saveContents('AppIcon.appiconset', {
    images: [
      {
        filename: 'AppIcon.png',
        idiom: 'universal',
        platform: 'ios',
        size: '1024x1024',
      },
    ],
  });

  const images = [];
  for (const scale of [1, 2, 3]) {
    const filename = `LaunchMark@${scale}x.png`;
    await save(
      `${IOS}/LaunchMark.imageset/${filename}`,
      await asPicture(LAUNCH_MARK, scale).png().toBuffer(),
    );
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await saveContents('LaunchMark.imageset', { images });
}

await drawForAndroid();
await drawForIos();
