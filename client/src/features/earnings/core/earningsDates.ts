import type { Earnings } from '@sameway/contracts';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { formatDayHeading } from '../../../format/time';

// `parseISO` reads a calendar date as local midnight. `new Date` reads it as UTC, which shifts the day.

export const formatWeekName = (weekOffset: number): string => {
  if (weekOffset === 0) return 'This week';
  return weekOffset === 1 ? 'Last week' : `${weekOffset} weeks ago`;
};

/** "4 Jan – 10 Jan", with the year when the week ended in an earlier one. */
export const formatWeekRange = ({ days, today }: Earnings): string => {
  const [firstDay, lastDay] = [days[0], days.at(-1)];
  if (!firstDay || !lastDay) return '';
  const lastDate = parseISO(lastDay.date);
  const lastFormat = isSameYear(lastDate, parseISO(today)) ? 'd MMM' : 'd MMM yyyy';
  return `${format(parseISO(firstDay.date), 'd MMM')} – ${format(lastDate, lastFormat)}`;
};

export const formatDayName = (date: string, today: string): string =>
  formatDayHeading(parseISO(date), parseISO(today));

export const formatWeekday = (date: string): string => format(parseISO(date), 'EEE');
