import { type Duration, millisecondsIn } from '@paraph/domain/rules/time';

import type { Clock } from '../../server/src/platform/clock';

/** Ticks like the real one, from wherever it was last moved to. */
export class MovableClock implements Clock {
  private offset = 0;

  now(): Date {
    return new Date(Date.now() + this.offset);
  }

  advance(duration: Duration): void {
    this.offset += millisecondsIn(duration);
  }

  set(time: Date | string): void {
    this.offset = new Date(time).getTime() - Date.now();
  }
}
