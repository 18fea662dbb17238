import type { AltAz, RaDec } from '@/astro/vector';
import { enuFromAltAz, separationDeg, vectorFromRaDec } from '@/astro/vector';

import type { Measure, Row } from './checker';
import { numberIn, utcMsIn } from './row-values';

/** From the columns `ra_<suffix>` and `dec_<suffix>`. */
export const arcsecFromRaDec = (row: Row, suffix: string, place: RaDec): number =>
  separationDeg(
    vectorFromRaDec(numberIn(row, `ra_${suffix}`), numberIn(row, `dec_${suffix}`)),
    vectorFromRaDec(place.raDeg, place.decDeg),
  ) * 3600;

export const arcsecFromAltAz = (row: Row, place: AltAz): number =>
  separationDeg(
    enuFromAltAz(numberIn(row, 'alt'), numberIn(row, 'az')),
    enuFromAltAz(place.altDeg, place.azDeg),
  ) * 3600;

export const angleMeasure = (label: string, errorDeg: number, tolerance: number): Measure => ({
  label,
  error: Math.abs(errorDeg) * 3600,
  tolerance,
});

export const timeMeasure = (
  row: Row,
  column: string,
  utcMs: number,
  tolerance: number,
): Measure => ({
  label: column,
  error: Math.abs(utcMs - utcMsIn(row, column)) / 1000,
  tolerance,
  unit: ' s',
});

export const valueMeasure = (
  row: Row,
  column: string,
  value: number,
  tolerance: number,
  unit = '',
): Measure => ({
  label: column,
  error: Math.abs(value - numberIn(row, column)),
  tolerance,
  unit,
});

export function expectText(row: Row, column: string, text: string): void {
  if (row[column] !== text) throw new Error(`${column} is "${text}", not "${row[column]}"`);
}
