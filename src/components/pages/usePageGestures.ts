import type { Point } from '@paraph/domain/rules/fieldGeometry';
import { keepInView, zoomAround } from '@paraph/domain/rules/pageCamera';
import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { flingCamera, glideCamera, readCamera, setCamera } from './cameraRig';
import type { PageViewer } from './usePageViewer';

/**
 * Lets one finger drag something that lies on a page, in place of the pages.
 * All three are worklets, and their points are in the viewport.
 */
export interface PageDrag {
  /** Whether there is something to drag where the finger came down. */
  grab: (at: Point) => boolean;
  move: (to: Point) => void;
  release: (isDropped: boolean) => void;
}

const DOUBLE_TAP_ZOOM = 2.5;
// A single tap waits this long for a second one, so it is kept short.
const DOUBLE_TAP_MS = 220;
const TAP_SLOP = 24;

export function usePageGestures(
  { column, rig, setZoom, letGo }: PageViewer,
  drag?: PageDrag,
  onTap?: (at: Point) => void,
): ComposedGesture {
  const touchDown = useSharedValue<Point>({ x: 0, y: 0 });
  const isDragging = useSharedValue(false);

  const panAndPinch = useMemo(() => {
    const endDrag = (isDropped: boolean): void => {
      'worklet';
      if (isDragging.get()) {
        isDragging.set(false);
        drag?.release(isDropped);
      }
    };

    const pan = Gesture.Pan()
      .withTestId('pages-pan')
      .averageTouches(true)
      .enableTrackpadTwoFingerGesture(true)
      .onBegin(({ x, y }) => {
        // By the time that a pan starts, the finger has left this spot.
        touchDown.set({ x, y });
        setCamera(rig, readCamera(rig));
      })
      .onStart(({ numberOfPointers }) => {
        scheduleOnRN(letGo);
        if (drag && numberOfPointers === 1) {
          isDragging.set(drag.grab(touchDown.get()));
        }
      })
      .onChange(event => {
        if (isDragging.get()) {
          drag?.move({ x: event.x, y: event.y });
          return;
        }
        const { x, y, scale } = readCamera(rig);
        const moved = { x: x + event.changeX, y: y + event.changeY, scale };
        setCamera(rig, keepInView(column, moved));
      })
      .onEnd(({ velocityX, velocityY }, isLifted) => {
        if (isLifted && !isDragging.get()) {
          flingCamera(rig, column, { x: velocityX, y: velocityY });
        }
        endDrag(isLifted);
      });

    const pinch = Gesture.Pinch()
      .withTestId('pages-pinch')
      .onStart(() => {
        scheduleOnRN(letGo);
        // The first finger of a pinch may well have landed on a field.
        endDrag(false);
      })
      .onChange(({ focalX, focalY, scaleChange }) => {
        const camera = readCamera(rig);
        const focus = { x: focalX, y: focalY };
        const scale = camera.scale * scaleChange;
        setCamera(rig, zoomAround(column, camera, focus, scale));
      })
      .onEnd(() => scheduleOnRN(setZoom, rig.scale.get()));

    return Gesture.Simultaneous(pan, pinch);
  }, [column, rig, setZoom, letGo, drag, touchDown, isDragging]);

  const taps = useMemo(() => {
    const doubleTap = Gesture.Tap()
      .withTestId('pages-double-tap')
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MS)
      .maxDistance(TAP_SLOP)
      .onStart(({ x, y }) => {
        scheduleOnRN(letGo);
        const camera = readCamera(rig);
        const scale = camera.scale > 1.2 ? 1 : DOUBLE_TAP_ZOOM;
        glideCamera(rig, zoomAround(column, camera, { x, y }, scale), setZoom);
      });

    const tap = Gesture.Tap()
      .withTestId('pages-tap')
      .enabled(onTap !== undefined)
      .maxDistance(TAP_SLOP)
      .onStart(({ x, y }) => {
        if (onTap) {
          scheduleOnRN(onTap, { x, y });
        }
      });

    return Gesture.Exclusive(doubleTap, tap);
  }, [column, rig, setZoom, letGo, onTap]);

  return useMemo(() => Gesture.Race(panAndPinch, taps), [panAndPinch, taps]);
}
