import { MAX_STROKE_POINTS } from '@paraph/domain/limits';
import { clamp } from '@paraph/domain/rules/fieldGeometry';
import {
  extendStroke,
  PAD_PEN_WIDTH,
  type Point,
  smoothStrokes,
  toSvgPath,
} from '@paraph/domain/rules/ink';
import type { Strokes } from '@paraph/domain/schemas/signatures';
import { type PointerEvent, type ReactElement, useRef } from 'react';

import { PenPath } from '../../components/PenPath';

// The pad has units of its own, so turning the phone only scales the strokes.
const WIDTH = 400;
const HEIGHT = 200;

interface DrawPadProps {
  strokes: Strokes;
  hint: string;
  onChange: (change: (strokes: Strokes) => Strokes) => void;
}

/** A browser gathers the moves of one frame into a single event. */
function pointsOf({ currentTarget, nativeEvent }: PointerEvent): Point[] {
  const pad = currentTarget.getBoundingClientRect();
  // Safari has had getCoalescedEvents only since 18.2.
  const moves = [...(nativeEvent.getCoalescedEvents?.() ?? []), nativeEvent];

  return moves.map(({ clientX, clientY }) => [
    clamp((clientX - pad.x) / pad.width, 0, 1) * WIDTH,
    clamp((clientY - pad.y) / pad.height, 0, 1) * HEIGHT,
  ]);
}

/** Chromium takes a quick flourish for a fling, and swallows the next tap. */
function preventFling(pad: HTMLElement | null): void {
  pad?.addEventListener('touchmove', event => event.preventDefault(), {
    passive: false,
  });
}

export function DrawPad({
  strokes,
  hint,
  onChange,
}: DrawPadProps): ReactElement {
  // A second finger, or the side of a hand, must not join the stroke.
  const penId = useRef<number | null>(null);

  function draw(event: PointerEvent, startsStroke: boolean): void {
    const points = pointsOf(event);

    onChange(before => {
      const earlier = startsStroke ? before : before.slice(0, -1);
      const begun = before[earlier.length] ?? [];
      const after = [...earlier, points.reduce(extendStroke, begun)];
      return after.flat().length > MAX_STROKE_POINTS ? before : after;
    });
  }

  return (
    <div ref={preventFling} className='draw-pad'>
      {strokes.length === 0 && <span aria-hidden>{hint}</span>}
      <svg
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        role='img'
        aria-label='Drawing pad. To use the keyboard instead, choose Type.'
        onPointerDown={event => {
          if (penId.current === null && event.button === 0) {
            penId.current = event.pointerId;
            event.currentTarget.setPointerCapture(event.pointerId);
            draw(event, true);
          }
        }}
        onPointerMove={event => {
          if (event.pointerId === penId.current) {
            draw(event, false);
          }
        }}
        onLostPointerCapture={event => {
          if (event.pointerId === penId.current) {
            penId.current = null;
          }
        }}>
        <PenPath
          path={toSvgPath(smoothStrokes(strokes))}
          width={PAD_PEN_WIDTH}
        />
      </svg>
    </div>
  );
}
