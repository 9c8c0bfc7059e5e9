import { screen } from '@testing-library/react-native';

import { tap } from '../../../../../e2e/app/support/actions';
import {
  nextFrame,
  pointOf,
  tapAt,
  touch,
} from '../../../../components/pages/__tests__/support/pageGestures';

/** Taps a tool of the palette, such as "Signature", and then a spot of a page. */
export async function placeField(tool, spot = { x: 0.5, y: 0.5 }) {
  await screen.findByTestId(`page-${spot.page ?? 1}`);
  await tap(tool);
  await nextFrame();
  await tapAt(pointOf(spot));
}

export async function dragFromPalette(tool, { x, y }) {
  const finger = await touch(`palette-${tool}`, {
    absoluteX: 40,
    absoluteY: 2000,
  });
  await finger.move({ absoluteX: x, absoluteY: y });
  await finger.lift();
}
