import { expect, it } from 'vitest';

import { MAX_THREADS } from '../../pdf/threads';
import { inOwnersLane } from '../ownersLane';

it("leaves a thread for others while one account's work never ends", async () => {
  let started = 0;
  const endless = () => new Promise(() => (started += 1));
  for (let file = 0; file < 10; file++) {
    void inOwnersLane({ ownerId: 'busy' }, endless);
  }

  await inOwnersLane({ ownerId: 'other' }, async () => undefined);

  expect(started).toBe(MAX_THREADS - 1);
});
