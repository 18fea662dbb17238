import { clamp } from '@/astro/vector';
import type { MessierObject } from '@/catalog/messier';

/*
 * Texture coordinates carry data in their whole part and the place within a sprite in the rest.
 *   star:   x = magnitude × 16 + colour,                      y = sector
 *   symbol: x = 4096 + (shape × 16 + size) × 64 + magnitude,  y = sector
 *   line:   x = −1 − points from its start,                   y = constellation × 32 + magnitude
 * The sector is the sprite's rough direction, enough to undo the projection's stretch and to know
 * its altitude. So zoom, limit and twinkle are uniforms, and cost no JavaScript per star.
 */
export const MIN_MAG = -1.5;
export const STAR_STEPS_PER_MAG = 15;
export const LINE_STEPS_PER_MAG = 4;
export const SYMBOL_STEPS_PER_MAG = 5;
export const FIRST_SYMBOL_CODE = 4096;
export const BOUNDARY_CODE = 31;
/** A cube face has this many sectors along each edge. */
export const SECTORS = 16;
/** Of a sprite, and half the width of a line, in texture coordinates. */
export const SPRITE_RADIUS = 0.24;
export const LINE_HALF_WIDTH_PT = 1.4;
export const SYMBOL_REACH_PT = 7.5;

/** The signs of a star atlas. Galaxies follow, one shape for each tilt. */
export const SYMBOL_SHAPES = { open: 0, other: 0, globular: 1, planetary: 2, nebula: 3, galaxy: 4 };
export const GALAXY_TILTS = 8;

/** `starMag` is that of the star where the line starts, or null on a boundary. */
export const lineCodeOf = (figureIndex: number, starMag: number | null): number =>
  figureIndex * 32 +
  (starMag === null
    ? BOUNDARY_CODE
    : clamp(Math.round((starMag - MIN_MAG) * LINE_STEPS_PER_MAG), 0, BOUNDARY_CODE - 1));

/** `tiltRad` is that of a galaxy's long axis, on the sprite's axes. Size is in half octaves. */
export function symbolCodeOf({ type, majorArcmin, vmag }: MessierObject, tiltRad: number): number {
  const tilt = (Math.round((tiltRad / Math.PI) * GALAXY_TILTS) + GALAXY_TILTS) % GALAXY_TILTS;
  const shape = SYMBOL_SHAPES[type] + (type === 'galaxy' ? tilt : 0);
  const size = clamp(Math.round(2 * Math.log2(majorArcmin)), 0, 15);
  return FIRST_SYMBOL_CODE + (shape * 16 + size) * 64 + Math.round(vmag * SYMBOL_STEPS_PER_MAG);
}
