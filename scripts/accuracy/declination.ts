import { DEG_PER_RAD, shortestTurnDeg } from '@/astro/vector';
import { geomagneticFieldAt } from '@/attitude/geomagnetic';

import type { Checker, Measure } from './checker';
import { angleMeasure } from './measures';
import { numberIn } from './row-values';

const TOLERANCE_ARCSEC = 0.01 * 3600;

function utcMsOf(decimalYear: number): number {
  const year = Math.floor(decimalYear);
  return Date.UTC(year, 0) + (decimalYear - year) * (Date.UTC(year + 1, 0) - Date.UTC(year, 0));
}

/** For NOAA's test values of the World Magnetic Model. */
export const declinationChecker: Checker = {
  columns: ['decimal_year', 'height_km', 'lat', 'lon', 'declination', 'inclination'],
  measure(row) {
    const field = geomagneticFieldAt(
      {
        latDeg: numberIn(row, 'lat'),
        lonDeg: numberIn(row, 'lon'),
        elevM: numberIn(row, 'height_km') * 1000,
      },
      utcMsOf(numberIn(row, 'decimal_year')),
    );
    const compare = (column: string, deg: number): Measure =>
      angleMeasure(column, shortestTurnDeg(deg - numberIn(row, column)), TOLERANCE_ARCSEC);
    return [
      compare('declination', field.declinationDeg),
      compare('inclination', Math.atan2(field.downUt, field.horizontalUt) * DEG_PER_RAD),
    ];
  },
};
