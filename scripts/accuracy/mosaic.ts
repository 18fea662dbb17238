import { layOutMosaic } from '@/astro/mosaic';
import { fieldOfView } from '@/astro/optics';
import { separationDeg, shortestTurnDeg, vectorFromRaDec } from '@/astro/vector';

import type { Checker, Row } from './checker';
import { angleMeasure } from './measures';
import { numberIn } from './row-values';

const OPTICS = ['focal_mm', 'reducer', 'sensor_w_mm', 'sensor_h_mm'] as const;
const GRID = ['center_ra', 'center_dec', 'rows', 'cols', 'overlap_pct', 'rotation_deg'] as const;
const RESULTS = ['fov_w', 'fov_h', 'panel', 'ra', 'dec', 'pa'] as const;

const numbersIn = <Name extends string>(row: Row, names: readonly Name[]): Record<Name, number> =>
  Object.fromEntries(names.map((name) => [name, numberIn(row, name)])) as Record<Name, number>;

/** For a file with one row per panel. */
export const mosaicChecker: Checker = {
  columns: [...OPTICS, ...GRID, ...RESULTS],
  measure(row) {
    const { fov_w, fov_h, panel: number, ra, dec, pa } = numbersIn(row, RESULTS);
    const field = fieldOfView(numbersIn(row, OPTICS));
    const panel = layOutMosaic(field, numbersIn(row, GRID)).panels[number - 1];
    if (!panel) throw new Error(`the plan has no panel ${number}`);
    return [
      angleMeasure('field', Math.hypot(field.widthDeg - fov_w, field.heightDeg - fov_h), 1),
      angleMeasure('panel centre', separationDeg(panel.centerEqj, vectorFromRaDec(ra, dec)), 1),
      angleMeasure('panel angle', shortestTurnDeg(panel.rotationDeg - pa), 36),
    ];
  },
};
