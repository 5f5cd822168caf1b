import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import type { FormatDistanceToken, Locale } from 'date-fns/locale';
import { tr } from 'date-fns/locale/tr';
import { MINUTE_MS } from '../config/limits';

const SHORT_UNITS: Partial<Record<FormatDistanceToken, string>> = {
  xMinutes: 'dk',
  xHours: 'sa',
  xDays: 'gün',
  xMonths: 'ay',
  xYears: 'yıl',
};

/** The `tr` locale has no short units: it prints "5 dakika önce". */
const shortTurkishLocale: Locale = { ...tr, formatDistance: (token, count) => `${count} ${SHORT_UNITS[token]} önce` };

type Time = number | string;

/** "az önce", "5 dk önce", "2 sa önce". A future time counts as now. */
export function formatRelativeTime(time: Time, now: number): string {
  if (now - new Date(time).getTime() < MINUTE_MS) return 'az önce';
  return formatDistanceStrict(time, now, { locale: shortTurkishLocale, roundingMethod: 'floor' });
}

/** "10 Ocak Pazar" */
export function formatDayAndWeekday(time: Time): string {
  return format(time, 'd MMMM EEEE', { locale: tr });
}

/** "Paz" */
export function formatShortWeekday(time: Time): string {
  return format(time, 'EEE', { locale: tr });
}

/** "8 Ocak 2027, 21:14" */
export function formatDateAndTime(time: Time): string {
  return format(time, 'd MMMM yyyy, HH:mm', { locale: tr });
}

/** "09:41" today, and "8 Oca 09:41" on another day. */
export function formatClockTime(time: Time, now: number): string {
  return format(time, isSameDay(time, now) ? 'HH:mm' : 'd MMM HH:mm', { locale: tr });
}

/** "2027-01-10", in local time. */
export function formatIsoDate(time: Time): string {
  return format(time, 'yyyy-MM-dd');
}
