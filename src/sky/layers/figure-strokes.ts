import { movedEqj } from '@/astro/apparent';
import type { Vec3 } from '@/astro/vector';
import { addScaled, dot, length, normalize, vectorFromRaDec } from '@/astro/vector';
import { boundaryOf, CONSTELLATIONS } from '@/catalog/constellations';
import { FACE_FROM_EQJ } from '@/catalog/cube-grid';

import type { Patch } from '../patches';

/** Half of a figure's line, from its star to the middle, or one step of a boundary. */
export interface Stroke {
  fromEqj: Vec3;
  toEqj: Vec3;
  /** Of the star at `fromEqj`; null on a boundary. */
  starMag: number | null;
  /** Every point of the stroke is this near `fromEqj`, as a chord. */
  chord: number;
}

const strokeOf = (fromEqj: Vec3, toEqj: Vec3, starMag: number | null): Stroke => ({
  fromEqj,
  toEqj,
  starMag,
  chord: length(addScaled(toEqj, fromEqj, -1)),
});

interface Figure {
  epochYears: number;
  strokes: Stroke[];
  centerEqj: Vec3;
  radiusRad: number;
}

const figures: Figure[] = [];

function figureAt(index: number, epochYears: number): Figure {
  const kept = figures[index];
  if (kept?.epochYears === epochYears) return kept;
  const { id, lines, labelPlaces } = CONSTELLATIONS[index]!;
  const strokes =
    kept?.strokes.filter((stroke) => stroke.starMag === null) ??
    boundaryOf(id).flatMap((loop) =>
      loop.map((fromEqj, i) => strokeOf(fromEqj, loop[(i + 1) % loop.length]!, null)),
    );
  for (const [first, second] of lines) {
    const firstEqj = movedEqj(first.locus, epochYears);
    const secondEqj = movedEqj(second.locus, epochYears);
    const toEqj = normalize(addScaled(firstEqj, secondEqj, 1));
    strokes.push(strokeOf(firstEqj, toEqj, first.vmag), strokeOf(secondEqj, toEqj, second.vmag));
  }
  const centerEqj = vectorFromRaDec(labelPlaces[0]!.raDeg, labelPlaces[0]!.decDeg);
  const radiusRad = Math.acos(Math.min(...strokes.map((stroke) => dot(stroke.fromEqj, centerEqj))));
  return (figures[index] = { epochYears, strokes, centerEqj, radiusRad });
}

/** Those of a constellation's strokes that may cross a patch. */
export function strokesNear(patch: Patch, figureIndex: number, yearsSinceJ2000: number): Stroke[] {
  const { centerEqj, radiusRad, strokes } = figureAt(figureIndex, Math.round(yearsSinceJ2000));
  if (dot(centerEqj, patch.centerEqj) < Math.cos(radiusRad + patch.radiusRad)) return [];
  const [x, y, z] = patch.centerEqj;
  const near: Stroke[] = [];
  for (let i = 0; i < strokes.length; i++) {
    const from = strokes[i]!.fromEqj;
    const reach = strokes[i]!.chord + patch.radiusRad;
    if (2 - 2 * (from[0] * x + from[1] * y + from[2] * z) < reach * reach) near.push(strokes[i]!);
  }
  return near;
}

/** The ends of the part of a stroke inside a patch (Liang–Barsky on its four edge planes). */
export function clipStroke(
  { cell, bounds }: Patch,
  { fromEqj, toEqj }: Stroke,
): [Vec3, Vec3] | null {
  const axes = FACE_FROM_EQJ[cell.face]!;
  const fromDepth = dot(axes[2], fromEqj);
  const toDepth = dot(axes[2], toEqj);
  let enter = 0;
  let leave = 1;
  for (let side = 0; side < 4; side++) {
    const axis = axes[side >> 1]!;
    const edge =
      side === 0 ? bounds.aMin : side === 1 ? bounds.aMax : side === 2 ? bounds.bMin : bounds.bMax;
    const sign = side & 1 ? -1 : 1;
    const fromInside = sign * (dot(axis, fromEqj) - edge * fromDepth);
    const toInside = sign * (dot(axis, toEqj) - edge * toDepth);
    if (fromInside < 0 && toInside < 0) return null;
    if (fromInside < 0) enter = Math.max(enter, fromInside / (fromInside - toInside));
    if (toInside < 0) leave = Math.min(leave, fromInside / (fromInside - toInside));
  }
  const chord = addScaled(toEqj, fromEqj, -1);
  if (enter >= leave || dot(chord, chord) < 1e-14) return null;
  return [normalize(addScaled(fromEqj, chord, enter)), normalize(addScaled(fromEqj, chord, leave))];
}
