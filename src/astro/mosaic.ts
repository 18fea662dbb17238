import type { FieldOfView } from './optics';
import type { RaDec, Vec3 } from './vector';
import {
  addScaled,
  cross,
  DEG_PER_RAD,
  dot,
  eastNorthAt,
  normalize,
  RAD_PER_DEG,
  raDecFromVector,
  scale,
  vectorFromRaDec,
  wrapDeg,
} from './vector';

/** Nearer to a pole than this, a vector's own right ascension is rounding noise. */
const ON_POLE_RAD = 1e-12;

/** A grid on the J2000 sky, under the names that are stored and exported. */
export interface Grid {
  center_ra: number;
  center_dec: number;
  rows: number;
  cols: number;
  overlap_pct: number;
  /** The position angle of the grid's top, from north through east. */
  rotation_deg: number;
}

export interface Panel extends RaDec {
  /** These three count from 1 at the top left, row by row. */
  number: number;
  row: number;
  col: number;
  /** The position angle of this panel's top. It differs from the grid's as meridians converge. */
  rotationDeg: number;
  centerEqj: Vec3;
  /** Top left, top right, bottom right, bottom left. */
  cornersEqj: readonly [Vec3, Vec3, Vec3, Vec3];
}

export interface Mosaic {
  centerEqj: Vec3;
  upEqj: Vec3;
  panels: readonly Panel[];
  /** From edge to edge, through the centre. */
  totalField: FieldOfView;
}

/** Deprojects a point of the tangent plane at `center`. With north up, east is on the left. */
const fromPlane = (center: Vec3, up: Vec3, leftward: number, upward: number): Vec3 =>
  normalize(addScaled(addScaled(center, cross(up, center), leftward), up, upward));

function cornersOf(centerEqj: Vec3, gridUpEqj: Vec3, field: FieldOfView): Panel['cornersEqj'] {
  const upEqj = normalize(addScaled(gridUpEqj, centerEqj, -dot(gridUpEqj, centerEqj)));
  const x = Math.tan((field.widthDeg / 2) * RAD_PER_DEG);
  const y = Math.tan((field.heightDeg / 2) * RAD_PER_DEG);
  const at = (leftward: number, upward: number): Vec3 =>
    fromPlane(centerEqj, upEqj, leftward, upward);
  return [at(x, y), at(-x, y), at(-x, -y), at(x, -y)];
}

/** The one source of the panels that are drawn and of those that are exported. */
export function layOutMosaic(field: FieldOfView, grid: Grid): Mosaic {
  const { center_ra, center_dec, rows, cols } = grid;
  const centerEqj = vectorFromRaDec(center_ra, center_dec);
  const [east, north] = eastNorthAt(center_ra, center_dec);
  const turnRad = grid.rotation_deg * RAD_PER_DEG;
  const upEqj = addScaled(scale(north, Math.cos(turnRad)), east, Math.sin(turnRad));
  const offsetRad = (fieldDeg: number, count: number, index: number): number =>
    ((count + 1) / 2 - index) * fieldDeg * (1 - grid.overlap_pct / 100) * RAD_PER_DEG;

  const panels: Panel[] = [];
  for (let row = 1; row <= rows; row++) {
    for (let col = 1; col <= cols; col++) {
      const eqj = fromPlane(
        centerEqj,
        upEqj,
        offsetRad(field.widthDeg, cols, col),
        offsetRad(field.heightDeg, rows, row),
      );
      const place = raDecFromVector(eqj);
      if (Math.hypot(eqj[0], eqj[1]) < ON_POLE_RAD) place.raDeg = wrapDeg(center_ra);
      const [eastHere, northHere] = eastNorthAt(place.raDeg, place.decDeg);
      panels.push({
        ...place,
        number: panels.length + 1,
        row,
        col,
        rotationDeg: wrapDeg(Math.atan2(dot(upEqj, eastHere), dot(upEqj, northHere)) * DEG_PER_RAD),
        centerEqj: eqj,
        cornersEqj: cornersOf(eqj, upEqj, field),
      });
    }
  }

  const spanDeg = (fieldDeg: number, count: number): number =>
    2 * Math.atan(offsetRad(fieldDeg, count, 1)) * DEG_PER_RAD + fieldDeg;
  return {
    centerEqj,
    upEqj,
    panels,
    totalField: {
      widthDeg: spanDeg(field.widthDeg, cols),
      heightDeg: spanDeg(field.heightDeg, rows),
    },
  };
}
