import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

/** Animated styles follow their values on the next frame. */
export const nextFrame = () =>
  act(
    () =>
      new Promise(resolve =>
        requestAnimationFrame(() => requestAnimationFrame(resolve)),
      ),
  );

/**
 * Sends a gesture the events that the phone would. `fireGestureHandler` does
 * the same, but always lifts the finger, and tests look while it is down.
 */
export async function touch(testId, down) {
  const { handlerTag } = getByGestureTestId(testId);
  const send = async (name, event) => {
    await act(() =>
      DeviceEventEmitter.emit(name, {
        handlerTag,
        numberOfPointers: 1,
        ...event,
      }),
    );
    await nextFrame();
  };
  const change = (oldState, state, event) =>
    send('onGestureHandlerStateChange', { oldState, state, ...event });
  const still = { velocityX: 0, velocityY: 0 };

  await change(State.UNDETERMINED, State.BEGAN, down);
  await change(State.BEGAN, State.ACTIVE, down);
  return {
    move: event =>
      send('onGestureHandlerEvent', { state: State.ACTIVE, ...event }),
    lift: () => change(State.ACTIVE, State.END, still),
    cancel: () => change(State.ACTIVE, State.CANCELLED, still),
  };
}

/** Where a spot of a page is drawn, read from the page's own transform. */
export function pointOf({ page = 1, x, y }) {
  const { width, height, transform } = getAnimatedStyle(
    screen.getByTestId(`page-${page}`),
  );
  const { translateX, translateY, scale } = Object.assign({}, ...transform);
  return {
    x: translateX + width / 2 + (x - 0.5) * width * scale,
    y: translateY + height / 2 + (y - 0.5) * height * scale,
  };
}

export async function tapAt(point, gesture = 'pages-tap') {
  const finger = await touch(gesture, point);
  await finger.lift();
}

/** Leaves the finger down. */
export async function startDrag(from, to) {
  const at = ({ x, y }) => ({
    x,
    y,
    translationX: x - from.x,
    translationY: y - from.y,
  });
  const finger = await touch('pages-pan', at(from));
  await finger.move(at({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }));
  await finger.move(at(to));
  return finger;
}

export async function drag(from, to) {
  const finger = await startDrag(from, to);
  await finger.lift();
}

export async function pinch({ x, y }, scale) {
  const between = { focalX: x, focalY: y, numberOfPointers: 2 };
  const fingers = await touch('pages-pinch', { ...between, scale: 1 });
  await fingers.move({ ...between, scale: (1 + scale) / 2 });
  await fingers.move({ ...between, scale });
  await fingers.lift();
}

/** Gives the reader the room that it has in the editor, 390 wide. */
export async function layOutReader() {
  await fireEvent(await screen.findByTestId('page-reader'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 520 } },
  });
  await nextFrame();
}

export const performAction = (element, actionName) =>
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
