import { formatFixed } from './format-number';

export const METERS_PER_UNIT = { m: 1, ft: 0.3048 };

export type ElevationUnit = keyof typeof METERS_PER_UNIT;

/** "1703 ft", with a no-break space. */
export const formatElevation = (elevM: number, unit: ElevationUnit): string =>
  `${formatFixed(elevM / METERS_PER_UNIT[unit], 0)}\u00a0${unit}`;
