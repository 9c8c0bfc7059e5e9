import { useState } from 'react';

import { useDevice } from '../../../core/device/DeviceContext';
import type { LocalFile } from '../../../core/device/types';

export type PickWay = 'files' | 'camera' | 'photos';

/** `camera` and `photos` mean that access to them was denied. */
export type PickTrouble = 'camera' | 'photos' | 'tooMany' | 'unreadable';

interface Picking {
  /** Gives at most `limit` files, and none if the user cancels. */
  pick: (way: PickWay, limit?: number) => Promise<LocalFile[]>;
  trouble: PickTrouble | null;
}

export function usePickers(): Picking {
  const { pickers, permissions, files } = useDevice();
  const [trouble, setTrouble] = useState<PickTrouble | null>(null);
  const openers = {
    files: pickers.pickFiles,
    camera: pickers.takePhoto,
    photos: pickers.pickPhotos,
  };

  async function pick(way: PickWay, limit = Infinity): Promise<LocalFile[]> {
    setTrouble(null);
    try {
      if (way !== 'files' && (await permissions.request(way)) === 'denied') {
        setTrouble(way);
        return [];
      }
      const picked = await openers[way]();
      if (picked.length > limit) {
        setTrouble('tooMany');
        await Promise.all(
          picked.slice(limit).map(({ path }) => files.remove(path)),
        );
      }
      return picked.slice(0, limit);
    } catch {
      setTrouble('unreadable');
      return [];
    }
  }

  return { pick, trouble };
}
