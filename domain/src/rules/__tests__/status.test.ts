import { describe, expect, it } from 'vitest';

import { documentStatusSchema } from '../../schemas/documents';
import { canBecome, isExpiringSoon, phaseOf } from '../status';
import { later } from '../time';

const now = new Date('2027-01-07T10:00:00Z');
const expiringIn = duration => ({
  status: 'in_progress',
  finalising: false,
  expiresAt: later(now, duration),
});

it('allows five changes of status and no others', () => {
  const statuses = documentStatusSchema.options;

  const changes = statuses.flatMap(from =>
    statuses.filter(to => canBecome(from, to)).map(to => `${from} > ${to}`),
  );

  expect(changes).toEqual([
    'draft > in_progress',
    'in_progress > completed',
    'in_progress > declined',
    'in_progress > revoked',
    'in_progress > expired',
  ]);
});

describe('the phase', () => {
  it('is in progress until the moment of expiry', () => {
    expect(phaseOf(expiringIn({ seconds: 1 }), now)).toBe('in_progress');
    expect(phaseOf(expiringIn({ seconds: 0 }), now)).toBe('expired');
  });

  it('stays finalising past the expiry', () => {
    expect(
      phaseOf({ ...expiringIn({ days: -1 }), finalising: true }, now),
    ).toBe('finalising');
  });
});

describe('expiring soon', () => {
  it('starts three days before expiry', () => {
    expect(isExpiringSoon(expiringIn({ days: 3 }), now)).toBe(true);
    expect(isExpiringSoon(expiringIn({ days: 3, seconds: 1 }), now)).toBe(
      false,
    );
  });

  it('ends with expiry', () => {
    expect(isExpiringSoon(expiringIn({ days: 0 }), now)).toBe(false);
  });
});
