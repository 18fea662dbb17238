/** The rows of assets/tables/*.json, shared by the data build and the modules that read them. */

export type MessierType = 'galaxy' | 'globular' | 'open' | 'nebula' | 'planetary' | 'other';

export type MessierRow = [
  number: number,
  ngc: string | null,
  commonName: string | null,
  type: MessierType,
  typeLabel: string,
  raDeg: number,
  decDeg: number,
  vmag: number,
  majorArcmin: number,
  minorArcmin: number,
  positionAngleDeg: number | null,
  constellationAbbr: string,
];

/** Brightest first. */
export type StarRow = [
  hip: number,
  raDeg: number,
  decDeg: number,
  pmRaMasPerYr: number,
  pmDecMasPerYr: number,
  vmag: number,
  properName: string | null,
  bayer: string | null,
  designation: string | null,
];

export type PlaceRow = [raDeg: number, decDeg: number];

export type ConstellationRow = [
  abbr: string,
  name: string,
  rank: 1 | 2 | 3,
  labelPlaces: [PlaceRow, ...PlaceRow[]],
  lines: [fromHip: number, toHip: number][],
];

/** Closed J2000 loops by constellation. */
export type BoundaryTable = Record<string, PlaceRow[][]>;
