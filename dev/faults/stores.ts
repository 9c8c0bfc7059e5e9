import { mkdirSync, renameSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { storeIn } from '../productionServer';
import { startSeaweed } from '../standIns/seaweed';
import { type Dependency, openGate } from './gate';

/** A shared directory. While it is away, an empty one stands in its place. */
export function openVolume(folder: string): Dependency {
  const mountPoint = path.join(folder, 'store');

  function mount(name: string): void {
    mkdirSync(path.join(folder, name), { recursive: true });
    symlinkSync(name, `${mountPoint}.next`);
    renameSync(`${mountPoint}.next`, mountPoint);
  }

  mount('volume');
  return {
    settings: { STORAGE_DIR: mountPoint },
    takeAway: () => mount('empty'),
    giveBack: () => mount('volume'),
    close: () => Promise.resolve(),
  };
}

export async function openBucket(): Promise<Dependency> {
  const seaweed = await startSeaweed();
  const gate = await openGate('S3_ENDPOINT', seaweed.settings.endpoint);
  return {
    ...gate,
    settings: { ...storeIn(seaweed.settings), ...gate.settings },
    async close() {
      await gate.close();
      await seaweed.close();
    },
  };
}
