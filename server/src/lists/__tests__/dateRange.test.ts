import { expect, it } from 'vitest';

import { dateRangeOf } from '../dateRange';

const now = new Date('2027-01-07T20:00:00Z');

it('gives a day on which the clocks go forward its 23 hours', () => {
  const day = {
    from: '2027-03-14',
    to: '2027-03-14',
    timeZone: 'America/New_York',
  };

  expect(dateRangeOf(day, now)).toEqual({
    start: new Date('2027-03-14T05:00:00Z'),
    end: new Date('2027-03-15T04:00:00Z'),
  });
});

it("counts the last days back from the user's today", () => {
  const { start } = dateRangeOf(
    { lastDays: 7, timeZone: 'Asia/Calcutta' },
    now,
  );

  expect(start).toEqual(new Date('2027-01-02T00:00:00+05:30'));
});
