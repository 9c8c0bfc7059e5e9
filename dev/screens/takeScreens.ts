// `npm run screens -- [journey…]`: pictures of every screen, in .data/screens.
//   --sharp           two pixels for each point
//   --build <folder>  use this build of the preview, and web/dist as it is
import { parseArgs } from 'node:util';

import { launchChromium } from '../chromium';
import { dataPath } from '../dataFolder';
import { buildPreview } from '../preview/startPreview';
import { buildWebPages } from '../webPages';
import { Album } from './album';
import { account } from './journeys/account';
import { lease } from './journeys/lease';
import { links } from './journeys/links';
import { received } from './journeys/received';
import { selfSign } from './journeys/selfSign';
import { settings } from './journeys/settings';
import { template } from './journeys/template';
import { tracking } from './journeys/tracking';
import { trouble } from './journeys/trouble';
import { waiver } from './journeys/waiver';
import { type Journey, runJourney } from './studio';

const JOURNEYS: Record<string, Journey> = {
  account,
  lease,
  waiver,
  template,
  selfSign,
  received,
  tracking,
  trouble,
  settings,
  links,
};

const { values: options, positionals: wanted } = parseArgs({
  allowPositionals: true,
  options: { sharp: { type: 'boolean' }, build: { type: 'string' } },
});
if (wanted.some(name => !Object.hasOwn(JOURNEYS, name))) {
  console.error(`The journeys are: ${Object.keys(JOURNEYS).join(', ')}.`);
  process.exit(1);
}
const chosen = Object.entries(JOURNEYS).filter(
  ([name]) => wanted.length === 0 || wanted.includes(name),
);

const previewBuild = options.build ?? dataPath('screens-build');
if (!options.build) {
  await Promise.all([buildPreview(previewBuild), buildWebPages()]);
}

const browser = await launchChromium();
const pixelRatio = options.sharp ? 2 : 1;
for (const [name, journey] of chosen) {
  const album = new Album(dataPath('screens', name));
  try {
    await runJourney(journey, { browser, album, previewBuild, pixelRatio });
    console.log(`${name}: ${album.folder}`);
  } catch (error) {
    console.error(`${name} got stuck.`, error);
    process.exitCode = 1;
  }
}
await browser.close();
process.exit();
