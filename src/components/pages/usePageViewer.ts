import type { PageBox } from '@paraph/domain/rules/fieldGeometry';
import type { Size } from '@paraph/domain/rules/ink';
import {
  type Camera,
  carryCamera,
  centreOn,
  keepInView,
  lookAtPage,
  type PageColumn,
  type PageFrame,
  type PagesInView,
  pagesInView,
  readableScale,
  stackPages,
} from '@paraph/domain/rules/pageCamera';
import type { PageSize } from '@paraph/domain/schemas/files';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Dimensions } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import {
  type CameraRig,
  glideCamera,
  readCamera,
  setCamera,
} from './cameraRig';

/**
 * These never change identity. What one brings into view stays there when the
 * keyboard opens or the phone turns, until the user moves the pages.
 */
export interface ViewerMoves {
  /** Centres a box, zoomed so that the text around it can be read. */
  showBox: (box: PageBox) => void;
  /** Centres a box and leaves the zoom alone. */
  centreBox: (box: PageBox) => void;
  showPage: (page: number) => void;
  scrollBy: (screens: number) => void;
  /** Stops keeping the last of these in view. */
  letGo: () => void;
}

export interface PageViewer extends ViewerMoves {
  column: PageColumn;
  rig: CameraRig;
  inView: PagesInView;
  /** The scale that pages are laid out at. It catches up when a zoom ends. */
  zoom: number;
  setZoom: (zoom: number) => void;
  setViewport: (viewport: Size) => void;
}

interface Target {
  page: number;
  aim: (column: PageColumn, frame: PageFrame) => Camera;
}

const AT_THE_TOP: Camera = { x: 0, y: 0, scale: 1 };
// A longer glide would load every page on the way.
const LONGEST_GLIDE_SCREENS = 2;

function cameraFor(target: Target | null, column: PageColumn): Camera | null {
  const frame = target && column.frames[target.page - 1];
  return frame ? target.aim(column, frame) : null;
}

function usePagesInView(column: PageColumn, rig: CameraRig): PagesInView {
  const [inView, setInView] = useState(() => pagesInView(column, AT_THE_TOP));

  useAnimatedReaction(
    () => pagesInView(column, readCamera(rig)),
    (now, before) => {
      if (
        now.first !== before?.first ||
        now.last !== before.last ||
        now.current !== before.current
      ) {
        scheduleOnRN(setInView, now);
      }
    },
    [column, rig],
  );
  return inView;
}

/** Where a `PageReader` is looking, and the ways to move it from code. */
export function usePageViewer(
  pages: readonly PageSize[],
  roomBelow = 0,
): PageViewer {
  const [viewport, setViewport] = useState<Size>(Dimensions.get('window'));
  const [zoom, setZoom] = useState(AT_THE_TOP.scale);
  const x = useSharedValue(AT_THE_TOP.x);
  const y = useSharedValue(AT_THE_TOP.y);
  const scale = useSharedValue(AT_THE_TOP.scale);
  const rig = useMemo(() => ({ x, y, scale }), [x, y, scale]);
  const { width, height } = viewport;
  const column = useMemo(
    () => stackPages(pages, { width, height }, roomBelow),
    [pages, width, height, roomBelow],
  );
  const laidOut = useRef(column);
  const target = useRef<Target | null>(null);

  useEffect(() => {
    const camera =
      cameraFor(target.current, column) ??
      carryCamera(readCamera(rig), laidOut.current, column);
    laidOut.current = column;
    scheduleOnUI(setCamera, rig, camera);
    setZoom(camera.scale);
  }, [column, rig]);

  const moves = useMemo((): ViewerMoves => {
    function moveTo(to: Camera): void {
      const from = readCamera(rig);
      const distance = Math.abs(to.y / to.scale - from.y / from.scale);
      if (distance < laidOut.current.viewport.height * LONGEST_GLIDE_SCREENS) {
        scheduleOnUI(glideCamera, rig, to, setZoom);
      } else {
        scheduleOnUI(setCamera, rig, to);
        setZoom(to.scale);
      }
    }

    function goTo(page: number, aim: Target['aim']): void {
      target.current = { page, aim };
      moveTo(cameraFor(target.current, laidOut.current) ?? readCamera(rig));
    }

    return {
      showBox: box =>
        goTo(box.page, (shown, frame) =>
          centreOn(shown, frame, box, readableScale(shown, frame, box)),
        ),
      centreBox: box =>
        goTo(box.page, (shown, frame) =>
          centreOn(shown, frame, box, rig.scale.get()),
        ),
      showPage: page => goTo(page, lookAtPage),
      scrollBy: screens => {
        const from = readCamera(rig);
        const by = screens * laidOut.current.viewport.height;
        target.current = null;
        moveTo(keepInView(laidOut.current, { ...from, y: from.y - by }));
      },
      letGo: () => {
        target.current = null;
      },
    };
  }, [rig]);

  const inView = usePagesInView(column, rig);
  return { ...moves, column, rig, inView, zoom, setZoom, setViewport };
}
