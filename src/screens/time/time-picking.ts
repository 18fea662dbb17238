import { civilFromUtcMs, type TimeZoneChoice, utcMsFromCivil } from '@/astro/civil-time';
import { MS_PER_DAY } from '@/astro/time';
import { parseWhole, type Typed } from '@/astro/typed-number';

const YEAR_LIMIT = 3000;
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

/** An astronomical year, from `2027`, `−762` or `763 BC`. */
export function parseYear(text: string): Typed {
  const digits = text.replace(/\s*BCE?\s*$/i, '');
  const typed = parseWhole(digits);
  if ('cause' in typed) return typed;
  const beforeChrist = digits !== text;
  if (beforeChrist && typed.value < 1) return { cause: 'Years BC count from 1, with no sign.' };
  const year = beforeChrist ? 1 - typed.value : typed.value;
  return Math.abs(year) <= YEAR_LIMIT
    ? { value: year }
    : { cause: `Must be between −${YEAR_LIMIT} and ${YEAR_LIMIT}.` };
}
