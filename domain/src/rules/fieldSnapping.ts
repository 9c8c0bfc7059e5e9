// Runs on the phone's UI thread, like fieldGeometry.
'worklet';

import type { Box } from '../schemas/fields';
import type { PageSize } from '../schemas/files';
import { moveBox, resizeBox } from './fieldGeometry';

/** Measured on the page, so that one drop lands alike at every zoom. */
export const SNAP_POINTS = 5;

export interface SnappedBox {
  box: Box;
  /** The neighbours' edges that the box now lines up with. */
  guideX: number | null;
  guideY: number | null;
}

interface Pull {
  by: number;
  guide: number | null;
}

type Edge = 'left' | 'right' | 'top' | 'bottom';

function edgeOf({ x, y, w, h }: Box, edge: Edge): number {
  switch (edge) {
    case 'left':
      return x;
    case 'right':
      return x + w;
    case 'top':
      return y;
    case 'bottom':
      return y + h;
  }
}

function nearestPull(
  box: Box,
  edges: Edge[],
  neighbours: readonly Box[],
  pageSide: number,
): Pull {
  let pull: Pull = { by: 0, guide: null };
  let reach = SNAP_POINTS / pageSide;
  for (const edge of edges) {
    for (const neighbour of neighbours) {
      const guide = edgeOf(neighbour, edge);
      const by = guide - edgeOf(box, edge);
      if (Math.abs(by) < reach) {
        reach = Math.abs(by);
        pull = { by, guide };
      }
    }
  }
  return pull;
}

export function snapPosition(
  box: Box,
  neighbours: readonly Box[],
  page: PageSize,
): SnappedBox {
  const x = nearestPull(box, ['left', 'right'], neighbours, page.width);
  const y = nearestPull(box, ['bottom', 'top'], neighbours, page.height);
  return {
    box: moveBox(box, { x: x.by, y: y.by }),
    guideX: x.guide,
    guideY: y.guide,
  };
}

export function snapSize(
  box: Box,
  neighbours: readonly Box[],
  page: PageSize,
): SnappedBox {
  const x = nearestPull(box, ['right'], neighbours, page.width);
  const y = nearestPull(box, ['bottom'], neighbours, page.height);
  return {
    box: resizeBox(box, { x: x.by, y: y.by }, page),
    guideX: x.guide,
    guideY: y.guide,
  };
}
