/**
 * Vectors carry their frame in their name:
 * - `Eqj`: J2000 equator. x to the equinox, z to the north celestial pole.
 * - `Eqd`: true equator and equinox of date.
 * - `Enu`: east, north, up at the observer.
 */
export type Vec3 = readonly [x: number, y: number, z: number];

/** Three rows. A rotation named `bFromA` turns a vector of frame A into frame B. */
export type Mat3 = readonly [Vec3, Vec3, Vec3];

export const RAD_PER_DEG = Math.PI / 180;
export const DEG_PER_RAD = 180 / Math.PI;
export const RAD_PER_MAS = RAD_PER_DEG / 3_600_000;

export const IDENTITY: Mat3 = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

export const clamp = (value: number, low: number, high: number): number =>
  value < low ? low : value > high ? high : value;

/** Into [0, 360). */
export const wrapDeg = (deg: number): number => ((deg % 360) + 360) % 360;

/** The same turn, in [−180, 180). */
export const shortestTurnDeg = (deg: number): number => wrapDeg(deg + 180) - 180;

export const dot = (a: Vec3, b: Vec3): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const cross = (a: Vec3, b: Vec3): Vec3 => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

export const scale = (v: Vec3, factor: number): Vec3 => [
  v[0] * factor,
  v[1] * factor,
  v[2] * factor,
];

/** a + factor × b */
export const addScaled = (a: Vec3, b: Vec3, factor: number): Vec3 => [
  a[0] + b[0] * factor,
  a[1] + b[1] * factor,
  a[2] + b[2] * factor,
];

export const length = (v: Vec3): number => Math.sqrt(dot(v, v));

export const normalize = (v: Vec3): Vec3 => scale(v, 1 / length(v));

/** Precise for tiny and for nearly opposite angles, unlike acos. */
export const separationDeg = (a: Vec3, b: Vec3): number =>
  Math.atan2(length(cross(a, b)), dot(a, b)) * DEG_PER_RAD;

// Written out, because calls are dear on an interpreter and this runs hundreds of times a frame.
export function rotate(m: Mat3, v: Vec3): Vec3 {
  const x = v[0];
  const y = v[1];
  const z = v[2];
  const a = m[0];
  const b = m[1];
  const c = m[2];
  return [
    a[0] * x + a[1] * y + a[2] * z,
    b[0] * x + b[1] * y + b[2] * z,
    c[0] * x + c[1] * y + c[2] * z,
  ];
}

/** Applies the inverse of a rotation. */
export const rotateBack = (m: Mat3, v: Vec3): Vec3 => [
  m[0][0] * v[0] + m[1][0] * v[1] + m[2][0] * v[2],
  m[0][1] * v[0] + m[1][1] * v[1] + m[2][1] * v[2],
  m[0][2] * v[0] + m[1][2] * v[1] + m[2][2] * v[2],
];

export const transpose = (m: Mat3): Mat3 => [
  [m[0][0], m[1][0], m[2][0]],
  [m[0][1], m[1][1], m[2][1]],
  [m[0][2], m[1][2], m[2][2]],
];

/** `compose(cFromB, bFromA)` is `cFromA`. */
export const compose = (outer: Mat3, inner: Mat3): Mat3 => [
  rotateBack(inner, outer[0]),
  rotateBack(inner, outer[1]),
  rotateBack(inner, outer[2]),
];

export interface RaDec {
  raDeg: number;
  decDeg: number;
}

export interface AltAz {
  altDeg: number;
  /** From north through east. */
  azDeg: number;
}

export function vectorFromRaDec(raDeg: number, decDeg: number): Vec3 {
  const ra = raDeg * RAD_PER_DEG;
  const dec = decDeg * RAD_PER_DEG;
  return [Math.cos(dec) * Math.cos(ra), Math.cos(dec) * Math.sin(ra), Math.sin(dec)];
}

export const raDecFromVector = (v: Vec3): RaDec => ({
  raDeg: wrapDeg(Math.atan2(v[1], v[0]) * DEG_PER_RAD),
  decDeg: Math.atan2(v[2], Math.hypot(v[0], v[1])) * DEG_PER_RAD,
});

export const enuFromAltAz = (altDeg: number, azDeg: number): Vec3 =>
  vectorFromRaDec(90 - azDeg, altDeg);

export function altAzFromEnu(enu: Vec3): AltAz {
  const { raDeg, decDeg } = raDecFromVector(enu);
  return { altDeg: decDeg, azDeg: wrapDeg(90 - raDeg) };
}

/** The unit vectors toward east and north at a place. On a pole they follow the given RA. */
export function eastNorthAt(raDeg: number, decDeg: number): [east: Vec3, north: Vec3] {
  return [vectorFromRaDec(raDeg + 90, 0), vectorFromRaDec(raDeg, decDeg + 90)];
}
