import { apparentEnuFromEqj } from '@/astro/apparent';
import type { Vec3 } from '@/astro/vector';
import { clamp, dot, RAD_PER_DEG, rotate, separationDeg } from '@/astro/vector';
import type { Cell, CellBounds } from '@/catalog/cube-grid';
import {
  cellBounds,
  cellIndex,
  childCells,
  eqjFromFacePoint,
  FACE_FROM_EQJ,
} from '@/catalog/cube-grid';

import { projectHomogeneous, screenFromUnitSquare } from './camera';
import type { ScreenPoint } from './scene';
import type { View } from './view';

export const WIDEST_LEVEL = 2;
const DEEPEST_LEVEL = 8;

/** Each level serves one octave of zoom, and its cells span about a quarter of the field. */
export const levelAt = (fovDeg: number): number =>
  clamp(WIDEST_LEVEL + Math.floor(Math.log2(120 / fovDeg)), WIDEST_LEVEL, DEEPEST_LEVEL);

export const widestFovDegOf = (level: number): number => 120 / 2 ** (level - WIDEST_LEVEL);

/** A cell of the sky, laid flat as a unit square and drawn through one matrix. */
export interface Patch {
  key: number;
  cell: Cell;
  bounds: CellBounds;
  cornersEqj: [Vec3, Vec3, Vec3, Vec3];
  centerEqj: Vec3;
  radiusRad: number;
}

export const patchKey = (cell: Cell): number => cellIndex(cell) * 16 + cell.level;

const MAX_KNOWN_PATCHES = 4000;
const known = new Map<number, Patch>();

function patchOf(cell: Cell): Patch {
  const key = patchKey(cell);
  let patch = known.get(key);
  if (!patch) {
    const bounds = cellBounds(cell);
    const { aMin, aMax, bMin, bMax } = bounds;
    const at = (a: number, b: number): Vec3 => eqjFromFacePoint(cell.face, a, b);
    const cornersEqj: Patch['cornersEqj'] = [
      at(aMin, bMin),
      at(aMax, bMin),
      at(aMax, bMax),
      at(aMin, bMax),
    ];
    const centerEqj = at((aMin + aMax) / 2, (bMin + bMax) / 2);
    const radiusRad =
      Math.max(...cornersEqj.map((corner) => separationDeg(corner, centerEqj))) * RAD_PER_DEG;
    patch = { key, cell, bounds, cornersEqj, centerEqj, radiusRad };
    if (known.size >= MAX_KNOWN_PATCHES) known.clear();
    known.set(key, patch);
  }
  return patch;
}

/** The patches of a level that reach into a circle, nearest first. */
export function patchesNear(centerEqj: Vec3, radiusRad: number, level: number): Patch[] {
  const found: Patch[] = [];
  const visit = (cell: Cell): void => {
    const patch = patchOf(cell);
    const reachRad = Math.min(Math.PI, radiusRad + patch.radiusRad);
    if (dot(patch.centerEqj, centerEqj) < Math.cos(reachRad)) return;
    if (cell.level === level) found.push(patch);
    else childCells(cell).forEach(visit);
  };
  for (let face = 0; face < 6; face++) visit({ face, level: 0, column: 0, row: 0 });
  return found.sort((a, b) => dot(b.centerEqj, centerEqj) - dot(a.centerEqj, centerEqj));
}

/** Where a direction, of any length, lies in the patch's unit square. */
export function patchPoint({ cell, bounds }: Patch, eqj: Vec3): ScreenPoint {
  const onFace = rotate(FACE_FROM_EQJ[cell.face]!, eqj);
  return {
    x: (onFace[0] / onFace[2] - bounds.aMin) / (bounds.aMax - bounds.aMin),
    y: (onFace[1] / onFace[2] - bounds.bMin) / (bounds.bMax - bounds.bMin),
  };
}

/** Halos reach this far beyond their patch. */
const OVERHANG_PT = 24;

/** The matrix that lays the unit square on four J2000 corners, or null when they are off screen. */
export function screenFromCorners(
  { camera, frame }: View,
  cornersEqj: readonly Vec3[],
): number[] | null {
  const corners: Vec3[] = [];
  let sharedOutside = 15;
  for (let i = 0; i < 4; i++) {
    const point = projectHomogeneous(camera, apparentEnuFromEqj(frame, cornersEqj[i]!));
    const w = point[2];
    sharedOutside &=
      (point[0] < -OVERHANG_PT * w ? 1 : 0) |
      (point[0] > (camera.widthPt + OVERHANG_PT) * w ? 2 : 0) |
      (point[1] < -OVERHANG_PT * w ? 4 : 0) |
      (point[1] > (camera.heightPt + OVERHANG_PT) * w ? 8 : 0);
    corners.push(point);
  }
  return sharedOutside
    ? null
    : screenFromUnitSquare(corners[0]!, corners[1]!, corners[2]!, corners[3]!);
}
