import { civilFromUtcMs, type TimeZoneChoice, utcMsFromCivil } from '@/astro/civil-time';
import { MS_PER_DAY } from '@/astro/time';
import { parseWhole, type Typed } from '@/astro/typed-number';

const YEAR_LIMIT = 3000;
const ERA = /\bA\.?D\.?(?=[\s\d])|(?:A\.?D|B\.?C(?:\.?E)?|C\.?E)\.?\s*$/i;
const PRECISE_FROM_MS = Date.UTC(1800, 0, 1);
const PRECISE_UNTIL_MS = Date.UTC(2201, 0, 1);

export const isApproximate = (utcMs: number): boolean =>
  utcMs < PRECISE_FROM_MS || utcMs >= PRECISE_UNTIL_MS;

/** Keeps the clock and the day, or takes the last day of a shorter month. */
export function shiftMonths(utcMs: number, months: number, zone: TimeZoneChoice): number {
  const from = civilFromUtcMs(utcMs, zone);
  const index = from.year * 12 + from.month - 1 + months;
  const year = Math.floor(index / 12);
  const to = { ...from, year, month: index - year * 12 + 1 };
  while (civilFromUtcMs(utcMsFromCivil(to, 'utc'), 'utc').month !== to.month) to.day--;
  return utcMsFromCivil(to, zone);
}

/** Keeps the clock, also across a change to or from summer time. */
export function shiftDays(utcMs: number, days: number, zone: TimeZoneChoice): number {
  const wallMs = utcMsFromCivil(civilFromUtcMs(utcMs, zone), 'utc') + days * MS_PER_DAY;
  return utcMsFromCivil(civilFromUtcMs(wallMs, 'utc'), zone);
}

/** An astronomical year, from `2027`, `−762`, `763 BC` or `AD 50`. */
export function parseYear(text: string): Typed {
  const era = ERA.exec(text)?.[0];
  const typed = parseWhole(text.replace(ERA, ''));
  if ('cause' in typed) return typed;
  if (era && typed.value < 1) return { cause: 'Years BC and AD count from 1, with no sign.' };
  const year = era && /b/i.test(era) ? 1 - typed.value : typed.value;
  return Math.abs(year) <= YEAR_LIMIT
    ? { value: year }
    : { cause: `Must be between −${YEAR_LIMIT} and ${YEAR_LIMIT}.` };
}
