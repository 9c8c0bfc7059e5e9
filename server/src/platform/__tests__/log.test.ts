import { expect, it } from 'vitest';

import { createLog } from '../log';

it("logs an error's cause, but not the data that a library hung on it", () => {
  const lines = [];
  const cause = Object.assign(new Error('A check failed'), {
    detail: 'Failing row contains (1450.00)',
  });

  createLog('info', { write: line => lines.push(line) }).error(
    { err: new Error('Not saved', { cause }) },
    'request failed',
  );

  expect(lines[0]).toContain('A check failed');
  expect(lines[0]).not.toContain('Failing row');
});
