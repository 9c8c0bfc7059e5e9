import type { Instant } from '@paraph/domain/rules/time';
import moment from 'moment';

import { i18n } from '../i18n';

// The month is a word, so that a date reads the same in every country.

/** "Jan 7, 2027", in the phone's time zone. */
export function formatDate(time: Instant): string {
  return moment(time).format('ll');
}

/** "Jan 7, 2027 at 2:05 PM", in the phone's time zone. */
export function formatDateTime(time: Instant): string {
  // The no-break space keeps "PM" from landing on a line of its own.
  return moment(time).format('ll [at] h:mm\u00a0A');
}

/** "Just now" or "3 hours ago"; after a week, the date. */
export function formatAgo(time: Instant, now: Date = new Date()): string {
  if (moment(now).diff(time, 'minutes') < 1) {
    return i18n.t('justNow');
  }
  return moment(now).diff(time, 'weeks') < 1
    ? moment(time).from(now)
    : formatDate(time);
}

/** "in 5 hours" or "in 60 days". Expiry is set in days, so never "months". */
export function formatRelative(time: Instant): string {
  return moment
    .duration(moment(time).diff(moment()))
    .humanize(true, { d: Infinity });
}
