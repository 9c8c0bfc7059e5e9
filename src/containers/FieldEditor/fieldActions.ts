import {
  moveBox,
  type Point,
  resizeBox,
} from '@paraph/domain/rules/fieldGeometry';
import type { Box } from '@paraph/domain/schemas/fields';
import type { PageSize } from '@paraph/domain/schemas/files';

/** How a screen reader's user moves and resizes, in place of dragging. */
const NUDGES = [
  'up',
  'down',
  'left',
  'right',
  'wider',
  'narrower',
  'taller',
  'shorter',
] as const;
type Nudge = (typeof NUDGES)[number];

export const FIELD_ACTIONS = [
  'edit',
  ...NUDGES,
  'duplicate',
  'repeat',
  'remove',
] as const;
export type FieldAction = (typeof FIELD_ACTIONS)[number];

const NUDGE_POINTS = 12;

const NUDGE_STEPS: Record<Nudge, Point & { apply: typeof resizeBox }> = {
  up: { apply: moveBox, x: 0, y: -1 },
  down: { apply: moveBox, x: 0, y: 1 },
  left: { apply: moveBox, x: -1, y: 0 },
  right: { apply: moveBox, x: 1, y: 0 },
  wider: { apply: resizeBox, x: 1, y: 0 },
  narrower: { apply: resizeBox, x: -1, y: 0 },
  taller: { apply: resizeBox, x: 0, y: 1 },
  shorter: { apply: resizeBox, x: 0, y: -1 },
};

export function nudgeBox(box: Box, nudge: Nudge, page: PageSize): Box {
  const { apply, x, y } = NUDGE_STEPS[nudge];
  const by = {
    x: (x * NUDGE_POINTS) / page.width,
    y: (y * NUDGE_POINTS) / page.height,
  };
  return apply(box, by, page);
}
