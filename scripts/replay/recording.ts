import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { parse } from 'csv-parse/sync';

import { type Attitude, AttitudeFilter } from '@/attitude/fusion';
import type { GeomagneticField } from '@/attitude/geomagnetic';
import { upFromAccelerometer } from '@/attitude/raw-signs';

/** Grenoble in June 2016, where the Inria benchmark was recorded. */
const RECORDED_FIELD: GeomagneticField = { declinationDeg: 1.47, horizontalUt: 22.8, downUt: 41.2 };
const SENSOR_COLUMNS = ['t', 'ax', 'ay', 'az', 'gx', 'gy', 'gz', 'mx', 'my', 'mz'];

export interface ReplayedRow {
  /** The time as the file has it. */
  time: string;
  /** Every column. A blank or `nan` cell is NaN, which the filter takes as a missing sample. */
  values: number[];
  attitude: Attitude | null;
}

/** Runs a recording's sensor columns through the app's fusion. */
export function replay(path: string): ReplayedRow[] {
  const platform = /^(android|ios)/.exec(basename(path).toLowerCase())?.[1];
  if (!platform) throw new Error(`${path}: the file's name must start with "android" or "ios".`);
  const [header, ...rows] = parse(readFileSync(path), {
    bom: true,
    trim: true,
    skip_empty_lines: true,
  });
  if (SENSOR_COLUMNS.some((name, index) => header?.[index] !== name)) {
    throw new Error(`${path}: the first columns must be ${SENSOR_COLUMNS.join(',')}.`);
  }

  const filter = new AttitudeFilter(RECORDED_FIELD);
  return rows.map((cells, index) => {
    const values = cells.map((cell) => (cell === '' ? NaN : Number(cell)));
    const tS = values[0]!;
    if (!Number.isFinite(tS)) throw new Error(`${path}: row ${index + 1} has no valid time.`);
    const vectorAt = (at: number) => [values[at]!, values[at + 1]!, values[at + 2]!] as const;
    filter.addGyroscope(tS, vectorAt(4));
    filter.addAccelerometer(tS, upFromAccelerometer(platform, vectorAt(1)));
    filter.addMagnetometer(tS, vectorAt(7));
    return { time: cells[0]!, values, attitude: filter.attitude() };
  });
}
