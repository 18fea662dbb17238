import type { TimeZoneChoice } from './civil-time';
import { civilFromUtcMs } from './civil-time';
import { twoDigits } from './format-number';
import { MS_PER_MINUTE } from './time';

const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

function formatYear(year: number): string {
  if (year < 1) return `${1 - year} BC`;
  return year < 1000 ? `AD ${year}` : String(year);
}

/** "2 Aug 2027", "15 Jun 763 BC (Julian)" */
export function formatDate(utcMs: number, zone: TimeZoneChoice): string {
  const { year, month, day, julian } = civilFromUtcMs(utcMs, zone);
  return `${day} ${MONTHS[month - 1]!.slice(0, 3)} ${formatYear(year)}${julian ? ' (Julian)' : ''}`;
}

/** "22:05" */
export function formatClock(utcMs: number, zone: TimeZoneChoice): string {
  const { hour, minute } = civilFromUtcMs(utcMs, zone);
  return `${twoDigits(hour)}:${twoDigits(minute)}`;
}

/** "UTC", "UTC+2", "UTC−3:30" */
export function formatOffset(utcMs: number, zone: TimeZoneChoice): string {
  const { offsetMinutes } = civilFromUtcMs(utcMs, zone);
  if (offsetMinutes === 0) return 'UTC';
  const size = Math.abs(offsetMinutes);
  const minutes = size % 60 === 0 ? '' : `:${twoDigits(size % 60)}`;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${Math.floor(size / 60)}${minutes}`;
}

/** "2 Aug 2027, 22:05 UTC+2" */
export const formatMoment = (utcMs: number, zone: TimeZoneChoice): string =>
  `${formatDate(utcMs, zone)}, ${formatClock(utcMs, zone)} ${formatOffset(utcMs, zone)}`;

/** For an event's time, before it is formatted: the formats drop the seconds, as a clock does. */
export const nearestMinuteMs = (utcMs: number): number =>
  Math.round(utcMs / MS_PER_MINUTE) * MS_PER_MINUTE;

/** "August 2027". Months start at 1. */
export const formatMonth = (year: number, month: number): string =>
  `${MONTHS[month - 1]} ${formatYear(year)}`;
