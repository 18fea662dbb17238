import { parseIsoUtc } from '@/astro/civil-time';
import type { Locus } from '@/astro/locus';
import { type RiseSet, riseSetFrom } from '@/astro/rise-set';

import { bodyIn } from './bodies';
import type { Checker, Measure, Row } from './checker';
import { numberIn } from './row-values';
import { locusIn } from './stars';

const TOLERANCE_S = 10;
const EVENTS = ['rise', 'transit', 'set'] as const;

function utcMsIn(row: Row, column: string): number {
  const utcMs = parseIsoUtc(row[column] ?? '');
  if (utcMs === null) throw new Error(`${column} "${row[column]}" is not an ISO 8601 time`);
  return utcMs;
}

function checkState(row: Row, { riseUtcMs, setUtcMs, upAtStart }: RiseSet): void {
  if (riseUtcMs !== null || setUtcMs !== null) return;
  const state = upAtStart ? 'always_up' : 'always_down';
  if (row.state !== state) throw new Error(`the state is ${state}, not ${row.state}`);
}

export const riseSetChecker: Checker = {
  columns: ['body', 'lat', 'lon', 'start_utc', 'state', 'rise_utc', 'transit_utc', 'set_utc'],
  measure(row) {
    const locus: Locus = row.ra_j2000 ? locusIn(row) : bodyIn(row);
    const site = { latDeg: numberIn(row, 'lat'), lonDeg: numberIn(row, 'lon'), elevM: 0 };
    const found = riseSetFrom(locus, site, utcMsIn(row, 'start_utc'));
    checkState(row, found);
    return EVENTS.flatMap((event): Measure[] => {
      const utcMs = found[`${event}UtcMs`];
      const column = `${event}_utc`;
      if (utcMs === null && row[column]) throw new Error(`the app finds no ${event}`);
      if (utcMs === null) return [];
      if (!row[column]) throw new Error(`the app finds a ${event} where there is none`);
      const errorS = Math.abs(utcMs - utcMsIn(row, column)) / 1000;
      return [{ label: event, error: errorS, tolerance: TOLERANCE_S }];
    });
  },
};
