import type { FixedLocus } from '../locus';

export interface Shower {
  id: string;
  name: string;
  /** The Sun's longitude at the peak, on the J2000 ecliptic. */
  peakLongitudeDeg: number;
  activeDaysBefore: number;
  activeDaysAfter: number;
  /** At the peak. */
  radiant: FixedLocus;
  /** Meteors an hour under a dark sky with the radiant overhead. */
  zhr: number;
}

type Row = [
  id: string,
  name: string,
  longitude: number,
  before: number,
  after: number,
  ra: number,
  dec: number,
  zhr: number,
];

/** After the International Meteor Organization's working list. Rates and spans are approximate. */
const ROWS: Row[] = [
  ['quadrantids', 'Quadrantids', 283.15, 7, 9, 230, 49, 110],
  ['lyrids', 'Lyrids', 32.32, 8, 8, 271, 34, 18],
  ['eta-aquariids', 'Eta Aquariids', 45.5, 17, 22, 338, -1, 50],
  ['delta-aquariids', 'Southern Delta Aquariids', 127, 18, 24, 340, -16, 25],
  ['alpha-capricornids', 'Alpha Capricornids', 127, 27, 16, 307, -10, 5],
  ['perseids', 'Perseids', 140, 27, 11, 48, 58, 100],
  ['draconids', 'Draconids', 195.4, 2, 2, 262, 54, 5],
  ['orionids', 'Orionids', 208, 19, 17, 95, 16, 20],
  ['southern-taurids', 'Southern Taurids', 223, 46, 15, 52, 15, 7],
  ['northern-taurids', 'Northern Taurids', 230, 23, 28, 58, 22, 5],
  ['leonids', 'Leonids', 235.27, 11, 13, 152, 22, 15],
  ['geminids', 'Geminids', 262.2, 10, 6, 112, 33, 150],
  ['ursids', 'Ursids', 270.7, 5, 4, 217, 76, 10],
];

export const SHOWERS: readonly Shower[] = ROWS.map(
  ([id, name, peakLongitudeDeg, activeDaysBefore, activeDaysAfter, raDeg, decDeg, zhr]) => ({
    id,
    name,
    peakLongitudeDeg,
    activeDaysBefore,
    activeDaysAfter,
    radiant: { raDeg, decDeg },
    zhr,
  }),
);
