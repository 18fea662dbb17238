import type { Vec3 } from '@/astro/vector';
import { addScaled, dot, length, normalize } from '@/astro/vector';
import { FACE_FROM_EQJ } from '@/catalog/cube-grid';

import type { Patch } from '../patches';

/** An arc of a great circle. */
export interface Stroke {
  fromEqj: Vec3;
  toEqj: Vec3;
  /** Every point of the stroke is this near `fromEqj`, as a chord. */
  chord: number;
  /** What the shader is told about it: a whole number. */
  code: number;
}

export const strokeOf = (fromEqj: Vec3, toEqj: Vec3, code: number): Stroke => ({
  fromEqj,
  toEqj,
  chord: length(addScaled(toEqj, fromEqj, -1)),
  code,
});

/** The sides of a closed outline. */
export const strokesRound = (cornersEqj: readonly Vec3[], code: number): Stroke[] =>
  cornersEqj.map((fromEqj, i) => strokeOf(fromEqj, cornersEqj[(i + 1) % cornersEqj.length]!, code));

/** Those that may cross a patch. */
export function strokesNear({ centerEqj, radiusRad }: Patch, strokes: readonly Stroke[]): Stroke[] {
  const near: Stroke[] = [];
  for (let i = 0; i < strokes.length; i++) {
    const stroke = strokes[i]!;
    const reach = stroke.chord + radiusRad;
    if (2 - 2 * dot(stroke.fromEqj, centerEqj) < reach * reach) near.push(stroke);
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
