import { earlier, later } from '@paraph/domain/rules/time';

import { formatAgo, formatRelative } from '../dates';

const NOW = new Date(2027, 0, 20, 12);

it('counts the hours since something recent', () => {
  expect(formatAgo(earlier(NOW, { hours: 3 }), NOW)).toBe('3 hours ago');
});

it('gives the date of something over a week old', () => {
  expect(formatAgo(earlier(NOW, { days: 8 }), NOW)).toBe('Jan 12, 2027');
});

it('puts nothing in the future when the phone’s clock is behind', () => {
  expect(formatAgo(later(NOW, { minutes: 5 }), NOW)).toBe('Just now');
});

it('counts a distant expiry in days', () => {
  expect(formatRelative(later(new Date(), { days: 60 }))).toBe('in 60 days');
});
