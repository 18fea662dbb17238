import { formatFixed, rounded, twoDigits } from './format-number';
import { wrapDeg } from './vector';

const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');
const TENTHS_OF_SECOND_PER_TURN = 864_000;

/** Splits seconds that are already rounded, so that 60 never shows. */
const sexagesimal = (seconds: number): string[] =>
  [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60].map(twoDigits);

/** "05h 35m 17.3s" */
export function formatRa(deg: number): string {
  const tenths =
    Math.round((wrapDeg(deg) / 360) * TENTHS_OF_SECOND_PER_TURN) % TENTHS_OF_SECOND_PER_TURN;
  const [hours, minutes, seconds] = sexagesimal(Math.floor(tenths / 10));
  return `${hours}h ${minutes}m ${seconds}.${tenths % 10}s`;
}

/** "−05° 23′ 28″" */
export function formatDec(deg: number): string {
  const arcsec = Math.round(Math.abs(deg) * 3600);
  const [degrees, minutes, seconds] = sexagesimal(arcsec);
  return `${deg < 0 && arcsec > 0 ? '−' : '+'}${degrees}° ${minutes}′ ${seconds}″`;
}

/** "−12.5°" */
export const formatDegrees = (deg: number, digits: number): string =>
  `${formatFixed(deg, digits)}°`;

/** In the unit that suits the size: "45.1″", "31.2′", "3.2°" */
export function formatAngularSize(arcmin: number): string {
  if (rounded(arcmin * 60, 1) < 60) return `${rounded(arcmin * 60, 1)}″`;
  if (rounded(arcmin, 1) < 60) return `${rounded(arcmin, 1)}′`;
  return `${rounded(arcmin / 60, 1)}°`;
}

/** The nearest of the sixteen points, such as "SSW". */
export const compassPoint = (azDeg: number): string =>
  COMPASS_POINTS[Math.round(wrapDeg(azDeg) / 22.5) % COMPASS_POINTS.length]!;

/** "−1.4" */
export const formatMagnitude = (vmag: number): string => formatFixed(vmag, 1);
