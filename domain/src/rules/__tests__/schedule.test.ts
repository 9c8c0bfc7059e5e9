import { describe, expect, it } from 'vitest';

import {
  expiryAlertAt,
  extensionProblem,
  remindBlockedUntil,
} from '../schedule';
import { earlier, later } from '../time';

const now = new Date('2027-01-07T10:00:00Z');
const inDays = days => later(now, { days });

describe('the expiry alert', () => {
  it('falls the given days before expiry', () => {
    expect(expiryAlertAt(inDays(10), 3, now)).toEqual(inDays(7));
  });

  it('is off at zero days', () => {
    expect(expiryAlertAt(inDays(10), 0, now)).toBeNull();
  });

  it('is skipped where its time has already gone by', () => {
    expect(expiryAlertAt(inDays(2), 3, now)).toBeNull();
  });
});

describe('Remind', () => {
  it('is blocked for the rest of the hour after a reminder', () => {
    expect(remindBlockedUntil(earlier(now, { minutes: 59 }), now)).toEqual(
      later(now, { minutes: 1 }),
    );
  });

  it('is free an hour later', () => {
    expect(remindBlockedUntil(earlier(now, { hours: 1 }), now)).toBeNull();
  });
});

describe('an extension', () => {
  it('must move the expiry later', () => {
    expect(extensionProblem(inDays(10), inDays(10), now)).toMatch(
      /after the current expiry/,
    );
  });

  it('reaches 180 days from now and no further', () => {
    expect(extensionProblem(inDays(10), inDays(180), now)).toBeNull();
    expect(extensionProblem(inDays(10), inDays(181), now)).toMatch(
      /at most 180 days/,
    );
  });
});
