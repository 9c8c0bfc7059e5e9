import {
  landHeldField,
  type Landing,
  landNewField,
} from '@paraph/domain/rules/fieldDrags';
import type { Point } from '@paraph/domain/rules/fieldGeometry';
import {
  type FieldBox,
  type Grip,
  gripAt,
  type Scene,
} from '@paraph/domain/rules/fieldGrips';
import type { Box, DraftField, FieldType } from '@paraph/domain/schemas/fields';
import { useEffect, useMemo } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { readCamera } from '../../../components/pages/cameraRig';
import type { PageDrag } from '../../../components/pages/usePageGestures';
import type { PageViewer } from '../../../components/pages/usePageViewer';

/** Where a dragged field is right now. React hears only of the drop. */
export interface LiveDrag extends Landing {
  /** Null for a new field on its way from the palette. */
  fieldId: string | null;
  isHeld: boolean;
}

export interface FieldDrags {
  live: SharedValue<LiveDrag | null>;
  onPage: PageDrag;
  /** A worklet. Shows where a field would land, given a point of the window. */
  hover: (type: FieldType, at: Point) => void;
  /** Where the viewport lies in the window. */
  origin: SharedValue<Point>;
}

interface DragNeeds {
  viewer: PageViewer;
  fields: DraftField[];
  selectedId: string | null;
  /** Must keep its identity. */
  onDrop: (fieldId: string, box: Box) => void;
}

export function useFieldDrags({
  viewer,
  fields,
  selectedId,
  onDrop,
}: DragNeeds): FieldDrags {
  const { column, rig } = viewer;
  const { first, last } = viewer.inView;
  const fieldsInView = useSharedValue<FieldBox[]>([]);
  const selected = useSharedValue(selectedId);
  const grip = useSharedValue<Grip | null>(null);
  const live = useSharedValue<LiveDrag | null>(null);
  const origin = useSharedValue<Point>({ x: 0, y: 0 });

  useEffect(() => {
    fieldsInView.set(
      fields
        .filter(({ page }) => page >= first && page <= last)
        .map(({ id, page, x, y, w, h }) => ({ id, page, x, y, w, h })),
    );
  }, [fieldsInView, fields, first, last]);

  useEffect(() => selected.set(selectedId), [selected, selectedId]);

  // A dropped field follows `live` until React has drawn it in its new place.
  useEffect(() => live.set(null), [live, fields]);

  return useMemo(() => {
    const readScene = (): Scene => {
      'worklet';
      return { column, camera: readCamera(rig), fields: fieldsInView.get() };
    };

    const onPage: PageDrag = {
      grab: at => {
        'worklet';
        grip.set(gripAt(readScene(), selected.get(), at));
        return grip.get() !== null;
      },
      move: to => {
        'worklet';
        const held = grip.get();
        const landing = held && landHeldField(readScene(), held, to);
        live.set(
          landing ? { ...landing, fieldId: held.field.id, isHeld: true } : null,
        );
      },
      release: isDropped => {
        'worklet';
        const drag = isDropped ? live.get() : null;
        live.set(drag && { ...drag, isHeld: false });
        if (drag?.fieldId) {
          scheduleOnRN(onDrop, drag.fieldId, drag.box);
        }
      },
    };

    const hover = (type: FieldType, at: Point): void => {
      'worklet';
      const { x, y } = origin.get();
      const landing = landNewField(readScene(), type, {
        x: at.x - x,
        y: at.y - y,
      });
      live.set(landing && { ...landing, fieldId: null, isHeld: true });
    };

    return { live, onPage, hover, origin };
  }, [column, rig, fieldsInView, selected, grip, live, origin, onDrop]);
}
