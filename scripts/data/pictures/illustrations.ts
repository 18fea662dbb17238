import { layOutMosaic } from '@/astro/mosaic';
import { type RaDec, raDecFromVector } from '@/astro/vector';
import type { MessierObject } from '@/catalog/messier';

import { drawCrab, drawDumbbell, drawLittleDumbbell, drawOwl, drawRing } from './nebula-likenesses';
import { Plate } from './plate';
import type { Raster } from './raster';
import {
  drawElliptical,
  drawGlobular,
  drawSpiral,
  drawStarburst,
  drawWhirlpool,
  type Outline,
  type SpiralForm,
} from './stellar-likenesses';

/** From the centre of a picture to its edge, in major half-axes of its object. */
const HALF_WIDTH = 1.5;

interface Likeness {
  draw: (plate: Plate, outline: Outline) => void;
  /** For nebulae, to which the catalog gives no angle. Approximate. */
  positionAngleDeg?: number;
}

const TWO_ARMS = { arms: 2, pitchDeg: 15, phaseDeg: 0, extent: 1 };

const spiral = (
  form: Pick<SpiralForm, 'bulge' | 'ragged' | 'youth'> & Partial<SpiralForm>,
): Likeness => ({ draw: (plate, outline) => drawSpiral(plate, outline, { ...TWO_ARMS, ...form }) });

const LIKENESSES: Partial<Record<number, Likeness>> = {
  1: { draw: drawCrab, positionAngleDeg: 125 },
  15: { draw: drawGlobular },
  27: { draw: drawDumbbell, positionAngleDeg: 120 },
  51: { draw: drawWhirlpool },
  57: { draw: drawRing, positionAngleDeg: 60 },
  58: spiral({ bulge: 0.3, ragged: 0.2, youth: 0.2 }),
  63: spiral({ arms: 4, pitchDeg: 13, bulge: 0.2, ragged: 1, youth: 0.45 }),
  76: { draw: drawLittleDumbbell, positionAngleDeg: 130 },
  81: spiral({ bulge: 0.34, phaseDeg: 40, ragged: 0.05, youth: 0.45 }),
  82: { draw: drawStarburst },
  96: spiral({ pitchDeg: 10, bulge: 0.36, ragged: 0.3, youth: 0.25 }),
  97: { draw: drawOwl, positionAngleDeg: 135 },
  101: spiral({ arms: 4, pitchDeg: 24, bulge: 0.08, ragged: 0.5, youth: 0.9 }),
  105: { draw: drawElliptical },
  106: spiral({ pitchDeg: 20, phaseDeg: 20, bulge: 0.2, ragged: 0.25, youth: 0.55 }),
};

/** Of a square frame with north up. */
function cornersAround({ raDeg, decDeg }: RaDec, sideDeg: number): RaDec[] {
  const { panels } = layOutMosaic(
    { widthDeg: sideDeg, heightDeg: sideDeg },
    { center_ra: raDeg, center_dec: decDeg, rows: 1, cols: 1, overlap_pct: 0, rotation_deg: 0 },
  );
  return panels[0]!.cornersEqj.map(raDecFromVector);
}

/** A drawing at the catalog's place, size and angle, or null for an object that needs none. */
export function illustrate(object: MessierObject): { raster: Raster; corners: RaDec[] } | null {
  const likeness = LIKENESSES[object.number];
  if (!likeness) return null;
  const angleDeg = object.positionAngleDeg ?? likeness.positionAngleDeg ?? 0;
  const plate = new Plate(object.majorArcmin > 10 ? 768 : 384, HALF_WIDTH, angleDeg);
  likeness.draw(plate, { seed: object.number, roundness: object.minorArcmin / object.majorArcmin });
  const sideDeg = (HALF_WIDTH * object.majorArcmin) / 60;
  return { raster: plate.develop(), corners: cornersAround(object.locus, sideDeg) };
}
