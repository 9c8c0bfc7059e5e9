import type { CertifiedEvent } from './certificate';
import { linesOf, type PageFlow, STYLES } from './pageFlow';

const TIME_LEFT = 22;
const ACTION_LEFT = 138;
const ACTOR_WIDTH = 180;
const GUTTER = 10;
const PADDING = 3.5;

export function drawEvents(flow: PageFlow, events: CertifiedEvent[]): void {
  const actorLeft = flow.width - ACTOR_WIDTH;
  const actionWidth = actorLeft - ACTION_LEFT - GUTTER;

  flow.rule();
  events.forEach(({ time, action, detail, actor, origin }, index) => {
    flow.skip(PADDING);
    flow.writeRow([
      { left: 0, lines: linesOf(String(index + 1), STYLES.quiet) },
      { left: TIME_LEFT, lines: linesOf(time, STYLES.body) },
      {
        left: ACTION_LEFT,
        lines: [
          ...linesOf(action, STYLES.strong, actionWidth),
          ...linesOf(detail, STYLES.small, actionWidth),
        ],
      },
      {
        left: actorLeft,
        lines: [
          ...linesOf(actor, STYLES.body, ACTOR_WIDTH),
          ...origin.flatMap(part => linesOf(part, STYLES.small, ACTOR_WIDTH)),
        ],
      },
    ]);
    flow.skip(PADDING);
    flow.rule();
  });
}
