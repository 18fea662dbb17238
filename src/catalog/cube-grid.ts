import type { Mat3, Vec3 } from '@/astro/vector';
import { clamp, dot, rotateBack } from '@/astro/vector';

/**
 * A cell of the quadtree on the six faces of a cube round the J2000 sphere. A face has 2^level
 * columns and rows, spaced by equal angles so that cells are of like size. Edges are great circles.
 */
export interface Cell {
  face: number;
  level: number;
  column: number;
  row: number;
}

/** Each face's rotation from Eqj: the rows are its a axis, its b axis and its outward normal. */
// prettier-ignore
export const FACE_FROM_EQJ: readonly Mat3[] = [
  [[0, 1, 0], [0, 0, 1], [1, 0, 0]],
  [[-1, 0, 0], [0, 0, 1], [0, 1, 0]],
  [[0, -1, 0], [0, 0, 1], [-1, 0, 0]],
  [[1, 0, 0], [0, 0, 1], [0, -1, 0]],
  [[1, 0, 0], [0, 1, 0], [0, 0, 1]],
  [[-1, 0, 0], [0, 1, 0], [0, 0, -1]],
];

/** A cell's edges in its face's gnomonic plane, where the whole face spans −1 to 1. */
export interface CellBounds {
  aMin: number;
  aMax: number;
  bMin: number;
  bMax: number;
}

const edgeAt = (index: number, level: number): number =>
  Math.tan((index / (1 << level) - 0.5) * (Math.PI / 2));

const indexAt = (gnomonic: number, level: number): number =>
  clamp(
    Math.floor((Math.atan(gnomonic) / (Math.PI / 2) + 0.5) * (1 << level)),
    0,
    (1 << level) - 1,
  );

export const cellBounds = ({ level, column, row }: Cell): CellBounds => ({
  aMin: edgeAt(column, level),
  aMax: edgeAt(column + 1, level),
  bMin: edgeAt(row, level),
  bMax: edgeAt(row + 1, level),
});

export const isWithin = (bounds: CellBounds, a: number, b: number): boolean =>
  a >= bounds.aMin && a < bounds.aMax && b >= bounds.bMin && b < bounds.bMax;

export function eqjFromFacePoint(face: number, a: number, b: number): Vec3 {
  const shrink = 1 / Math.sqrt(a * a + b * b + 1);
  return rotateBack(FACE_FROM_EQJ[face]!, [a * shrink, b * shrink, shrink]);
}

export function faceOf(eqj: Vec3): number {
  const x = Math.abs(eqj[0]);
  const y = Math.abs(eqj[1]);
  const z = Math.abs(eqj[2]);
  if (z > x && z > y) return eqj[2] > 0 ? 4 : 5;
  if (x >= y) return eqj[0] > 0 ? 0 : 2;
  return eqj[1] > 0 ? 1 : 3;
}

/** Where a direction, of any length, meets a face's plane: x is along a, and y along b. */
export function facePointOf(face: number, eqj: Vec3): { x: number; y: number } {
  const axes = FACE_FROM_EQJ[face]!;
  const depth = dot(axes[2], eqj);
  return { x: dot(axes[0], eqj) / depth, y: dot(axes[1], eqj) / depth };
}

export function cellContaining(eqj: Vec3, level: number): Cell {
  const face = faceOf(eqj);
  const { x, y } = facePointOf(face, eqj);
  return { face, level, column: indexAt(x, level), row: indexAt(y, level) };
}

/** The cell's place among the 6 × 4^level of its level. */
export const cellIndex = ({ face, level, column, row }: Cell): number =>
  (((face << level) + row) << level) + column;

export const childCells = ({ face, level, column, row }: Cell): Cell[] =>
  [0, 1, 2, 3].map((quadrant) => ({
    face,
    level: level + 1,
    column: 2 * column + (quadrant & 1),
    row: 2 * row + (quadrant >> 1),
  }));
