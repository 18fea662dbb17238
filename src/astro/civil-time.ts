import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from './time';

export type TimeZoneChoice = 'local' | 'utc';

/** Years are astronomical (0 is 1 BC) and months start at 1. */
interface CivilFields {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
  second: number;
}

interface CivilTime extends CivilFields {
  /** Ahead of UTC. */
  offsetMinutes: number;
  /** The date is of the Julian calendar, as all are before 15 October 1582. */
  julian: boolean;
}

const GREGORIAN_START_MS = Date.UTC(1582, 9, 15);

/** Unlike `Date.UTC`, this does not read years 0–99 as 1900–1999. */
const gregorianMidnightMs = (year: number, month: number, day: number): number =>
  new Date(0).setUTCFullYear(year, month - 1, day);

// The Julian calendar repeats every four years, and 1968–1971 is such a cycle in `Date` too.
const CYCLE_MS = 1461 * MS_PER_DAY;
const CYCLE_YEAR = 1968;
const CYCLE_START_MS = Date.UTC(CYCLE_YEAR, 0, 1);
const JULIAN_LAG_MS = 13 * MS_PER_DAY;

function julianMidnightMs(year: number, month: number, day: number): number {
  const cycles = Math.floor((year - CYCLE_YEAR) / 4);
  return gregorianMidnightMs(year - 4 * cycles, month, day) + cycles * CYCLE_MS + JULIAN_LAG_MS;
}

const clockMs = (hour: number, minute: number, second: number): number =>
  hour * MS_PER_HOUR + minute * MS_PER_MINUTE + Math.round(second * 1000);

/** Whole minutes: before standard time, a zone's offset is its city's mean time. */
const offsetMinutesAt = (utcMs: number, zone: TimeZoneChoice): number =>
  zone === 'utc' ? 0 : 0 - Math.round(new Date(utcMs).getTimezoneOffset());

export function civilFromUtcMs(utcMs: number, zone: TimeZoneChoice): CivilTime {
  const offsetMinutes = offsetMinutesAt(utcMs, zone);
  const wallMs = Math.floor(utcMs) + offsetMinutes * MS_PER_MINUTE;
  const julian = wallMs < GREGORIAN_START_MS;
  const cycles = julian ? Math.floor((wallMs - JULIAN_LAG_MS - CYCLE_START_MS) / CYCLE_MS) : 0;
  const wall = new Date(julian ? wallMs - JULIAN_LAG_MS - cycles * CYCLE_MS : wallMs);
  return {
    year: wall.getUTCFullYear() + 4 * cycles,
    month: wall.getUTCMonth() + 1,
    day: wall.getUTCDate(),
    hour: wall.getUTCHours(),
    minute: wall.getUTCMinutes(),
    second: wall.getUTCSeconds(),
    offsetMinutes,
    julian,
  };
}

/** A time that the clocks repeat is read as the first; one that they skip moves forward. */
export function utcMsFromCivil(fields: CivilFields, zone: TimeZoneChoice): number {
  const { year, month, day, hour, minute, second } = fields;
  const gregorianMs = gregorianMidnightMs(year, month, day);
  const midnightMs =
    gregorianMs < GREGORIAN_START_MS ? julianMidnightMs(year, month, day) : gregorianMs;
  const wallMs = midnightMs + clockMs(hour, minute, second);
  const offsetBefore = offsetMinutesAt(wallMs - MS_PER_DAY, zone);
  const offset = [offsetBefore, offsetMinutesAt(wallMs + MS_PER_DAY, zone)].find(
    (minutes) => offsetMinutesAt(wallMs - minutes * MS_PER_MINUTE, zone) === minutes,
  );
  return wallMs - (offset ?? offsetBefore) * MS_PER_MINUTE;
}

const ISO_DATE = /([+-]\d{4,6}|\d{4})-(\d\d)-(\d\d)/;
const ISO_CLOCK = /([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?/;
const ISO_ZONE = /Z|([+-])([01]\d|2[0-3]):?([0-5]\d)/;
const ISO_TIME = new RegExp(
  `^${ISO_DATE.source}(?:[T ]${ISO_CLOCK.source}(?:${ISO_ZONE.source})?)?$`,
  'i',
);

/**
 * Reads ISO 8601, whose dates are Gregorian in every year. With no offset the time is UTC.
 * Null for other text and for a day that does not exist. The caller checks the range.
 */
export function parseIsoUtc(text: string): number | null {
  const match = ISO_TIME.exec(text.trim());
  if (!match) return null;
  const part = (group: number): number => Number(match[group] ?? 0);
  const midnight = new Date(gregorianMidnightMs(part(1), part(2), part(3)));
  if (midnight.getUTCMonth() + 1 !== part(2) || midnight.getUTCDate() !== part(3)) return null;
  const offsetMs = (match[7] === '-' ? -1 : 1) * clockMs(part(8), part(9), 0);
  return midnight.getTime() + clockMs(part(4), part(5), part(6)) - offsetMs;
}
