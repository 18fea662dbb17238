import table from '@assets/tables/eclipses.json';

import { parseIsoUtc } from '../civil-time';
import type { EclipseDepth } from './eclipse-discs';
import { ECLIPSE_YEARS } from './eclipse-years';

export interface Eclipse {
  body: 'sun' | 'moon';
  /** Where it is greatest. A hybrid eclipse is total. */
  depth: EclipseDepth;
  utcMs: number;
  magnitude: number;
}

export const listsEclipsesIn = (year: number): boolean =>
  year >= ECLIPSE_YEARS.first && year <= ECLIPSE_YEARS.last;

export function eclipsesBetween(startUtcMs: number, endUtcMs: number): Eclipse[] {
  // ISO times sort as text, so only the rows in the span need parsing.
  const start = new Date(startUtcMs).toISOString();
  const end = new Date(endUtcMs).toISOString();
  return table
    .filter((row) => row.max_utc >= start && row.max_utc < end)
    .map((row) => ({
      body: row.kind.startsWith('solar') ? 'sun' : 'moon',
      depth: row.kind.split('_')[1] as EclipseDepth,
      utcMs: parseIsoUtc(row.max_utc)!,
      magnitude: row.magnitude,
    }));
}
