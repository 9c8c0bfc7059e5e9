import type { Point } from '@paraph/domain/rules/fieldGeometry';
import {
  type Camera,
  type PageColumn,
  panLimits,
} from '@paraph/domain/rules/pageCamera';
import {
  type SharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The camera as the UI thread holds it. Each part animates by itself. */
export type CameraRig = Record<keyof Camera, SharedValue<number>>;

const GLIDE = { duration: 260 };

export function readCamera({ x, y, scale }: CameraRig): Camera {
  'worklet';
  return { x: x.get(), y: y.get(), scale: scale.get() };
}

/** Also ends a glide or a fling that is under way. */
export function setCamera(rig: CameraRig, { x, y, scale }: Camera): void {
  'worklet';
  rig.x.set(x);
  rig.y.set(y);
  rig.scale.set(scale);
}

export function glideCamera(
  rig: CameraRig,
  { x, y, scale }: Camera,
  onRest: (scale: number) => void,
): void {
  'worklet';
  rig.x.set(withTiming(x, GLIDE));
  rig.y.set(withTiming(y, GLIDE));
  rig.scale.set(
    withTiming(scale, GLIDE, () => scheduleOnRN(onRest, rig.scale.get())),
  );
}

export function flingCamera(
  rig: CameraRig,
  column: PageColumn,
  velocity: Point,
): void {
  'worklet';
  const limits = panLimits(column, rig.scale.get());
  rig.x.set(withDecay({ velocity: velocity.x, clamp: limits.x }));
  rig.y.set(withDecay({ velocity: velocity.y, clamp: limits.y }));
}
