import type { RaDec } from './vector';

export const BODY_IDS = [
  'sun',
  'moon',
  'mercury',
  'venus',
  'mars',
  'jupiter',
  'saturn',
  'uranus',
  'neptune',
] as const;

export type BodyId = (typeof BODY_IDS)[number];

/** A catalog place: ICRS at epoch J2000. */
export interface FixedLocus extends RaDec {
  /** Includes cos(dec). */
  pmRaMasPerYr?: number;
  pmDecMasPerYr?: number;
}

/** Anything that can be pointed at. */
export type Locus = FixedLocus | BodyId;
