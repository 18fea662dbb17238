import type { Locus } from '@/astro/locus';
import { riseSetFrom } from '@/astro/rise-set';

import type { Checker, Measure } from './checker';
import { expectText, timeMeasure } from './measures';
import { bodyIn, locusIn, numberIn, utcMsIn } from './row-values';

const TOLERANCE_S = 10;
const EVENTS = ['rise', 'transit', 'set'] as const;

export const riseSetChecker: Checker = {
  columns: ['body', 'lat', 'lon', 'start_utc', 'state', 'rise_utc', 'transit_utc', 'set_utc'],
  measure(row) {
    const locus: Locus = row.ra_j2000 ? locusIn(row) : bodyIn(row);
    const site = { latDeg: numberIn(row, 'lat'), lonDeg: numberIn(row, 'lon'), elevM: 0 };
    const found = riseSetFrom(locus, site, utcMsIn(row, 'start_utc'));
    if (found.riseUtcMs === null && found.setUtcMs === null) {
      expectText(row, 'state', found.upAtStart ? 'always_up' : 'always_down');
    }
    return EVENTS.flatMap((event): Measure[] => {
      const utcMs = found[`${event}UtcMs`];
      const column = `${event}_utc`;
      if (utcMs === null && row[column]) throw new Error(`the app finds no ${event}`);
      if (utcMs === null) return [];
      if (!row[column]) throw new Error(`the app finds a ${event} where there is none`);
      return [{ ...timeMeasure(row, column, utcMs, TOLERANCE_S), label: event }];
    });
  },
};
