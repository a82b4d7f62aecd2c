import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** An ISO timestamp, epoch milliseconds or a date. Every function here uses the device's time zone. */
type Instant = string | number | Date;

/** "18:28" or "6:28 PM". `locale` defaults to the device's. */
export const formatTime = (instant: Instant, locale?: string): string =>
  new Date(instant).toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' });

/** "8 Jan 2027". */
export const formatDate = (instant: Instant): string => format(instant, 'd MMM yyyy');

/** "Today", "Yesterday", "Friday 8 January", with the year when it differs from that of `now`. */
export const formatDayHeading = (instant: Instant, now: Instant): string => {
  const ageDays = differenceInCalendarDays(now, instant);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  return format(instant, isSameYear(instant, now) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
};
