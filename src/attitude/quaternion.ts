import { cross, length, type Mat3, scale, type Vec3 } from '@/astro/vector';

/** A unit quaternion. As an attitude it turns device axes into East-North-Up. */
export type Quaternion = readonly [x: number, y: number, z: number, w: number];

export const NO_TURN: Quaternion = [0, 0, 0, 1];

/** The turn `inner`, then the turn `outer`. Renormalised, so that rounding never builds up. */
export function multiply(outer: Quaternion, inner: Quaternion): Quaternion {
  const x = outer[3] * inner[0] + outer[0] * inner[3] + outer[1] * inner[2] - outer[2] * inner[1];
  const y = outer[3] * inner[1] - outer[0] * inner[2] + outer[1] * inner[3] + outer[2] * inner[0];
  const z = outer[3] * inner[2] + outer[0] * inner[1] - outer[1] * inner[0] + outer[2] * inner[3];
  const w = outer[3] * inner[3] - outer[0] * inner[0] - outer[1] * inner[1] - outer[2] * inner[2];
  const norm = Math.sqrt(x * x + y * y + z * z + w * w);
  return [x / norm, y / norm, z / norm, w / norm];
}

/** A right-handed turn about the vector, by its length in radians. */
export function turnBy(rotationRad: Vec3): Quaternion {
  const angle = length(rotationRad);
  if (angle === 0) return NO_TURN;
  const factor = Math.sin(angle / 2) / angle;
  return [
    rotationRad[0] * factor,
    rotationRad[1] * factor,
    rotationRad[2] * factor,
    Math.cos(angle / 2),
  ];
}

/** The shortest turn from one attitude to another, as a rotation vector in East-North-Up. */
export function rotationBetween(from: Quaternion, to: Quaternion): Vec3 {
  const turn = multiply(to, [-from[0], -from[1], -from[2], from[3]]);
  const axis: Vec3 = [turn[0], turn[1], turn[2]];
  const sine = length(axis);
  if (sine === 0) return axis;
  return scale(axis, ((turn[3] < 0 ? -2 : 2) * Math.atan2(sine, Math.abs(turn[3]))) / sine);
}

/** The shortest turn that stands a vector upright. */
export function turnToUp(v: Vec3): Quaternion {
  const axis = cross(v, [0, 0, 1]);
  const sine = length(axis);
  if (sine === 0) return v[2] < 0 ? [1, 0, 0, 0] : NO_TURN;
  return turnBy(scale(axis, Math.atan2(sine, v[2]) / sine));
}

export function matrixOf(q: Quaternion): Mat3 {
  const x = q[0];
  const y = q[1];
  const z = q[2];
  const w = q[3];
  return [
    [1 - 2 * (y * y + z * z), 2 * (x * y - z * w), 2 * (x * z + y * w)],
    [2 * (x * y + z * w), 1 - 2 * (x * x + z * z), 2 * (y * z - x * w)],
    [2 * (x * z - y * w), 2 * (y * z + x * w), 1 - 2 * (x * x + y * y)],
  ];
}
