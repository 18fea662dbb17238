/** A Tycho identifier in 30 bits: TYC1 (14), TYC2 (14) and TYC3 − 1 (2). */
export type TycCode = number;

export const TYC_REGION_COUNT = 9537;
const MAX_TYC2 = 12121;

export const tycCode = (region: number, number: number, component: number): TycCode =>
  (region << 16) | (number << 2) | (component - 1);

/** TYC1, counted from 1. */
export const tycRegion = (code: TycCode): number => code >>> 16;

/** As in '5949-2777-1'. */
export const formatTyc = (code: TycCode): string =>
  `${tycRegion(code)}-${(code & 0xffff) >>> 2}-${(code & 3) + 1}`;

const isWholeUpTo = (value: number, max: number): boolean =>
  Number.isInteger(value) && value >= 1 && value <= max;

export const isTycInRange = (region: number, number: number, component: number): boolean =>
  isWholeUpTo(region, TYC_REGION_COUNT) &&
  isWholeUpTo(number, MAX_TYC2) &&
  isWholeUpTo(component, 4);
