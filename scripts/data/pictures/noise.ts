import { ease, mix } from './raster';

/** In [0, 1), and the same on every machine. */
function hash(x: number, y: number, seed: number): number {
  let bits = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y, 0x165667b1) ^ Math.imul(seed, 0x9e3779b1);
  bits = Math.imul(bits ^ (bits >>> 15), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

export function seededRandom(seed: number): () => number {
  let draws = 0;
  return () => hash(++draws, 7919, seed);
}

const slopeFrom = (column: number, row: number, x: number, y: number, seed: number): number =>
  (hash(column, row, seed) - 0.5) * (x - column) +
  (hash(column, row, seed + 977) - 0.5) * (y - row);

function gradientNoise(x: number, y: number, seed: number): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const across = ease(x, left, left + 1);
  const upper = mix(slopeFrom(left, top, x, y, seed), slopeFrom(left + 1, top, x, y, seed), across);
  const lower = mix(
    slopeFrom(left, top + 1, x, y, seed),
    slopeFrom(left + 1, top + 1, x, y, seed),
    across,
  );
  return 3 * mix(upper, lower, ease(y, top, top + 1));
}

/** Fractal noise, mostly within ±1, whose largest features are one unit wide. */
export function clouds(x: number, y: number, seed: number, octaves = 5): number {
  if (octaves === 0) return 0;
  // Each octave is turned, which hides the lattice.
  const finer = clouds(1.6 * x - 1.2 * y + 5.3, 1.2 * x + 1.6 * y + 1.7, seed + 1, octaves - 1);
  return gradientNoise(x, y, seed) + 0.62 * finer;
}

/** A web of thin threads, from 0 between them to 1 on them. */
export const filaments = (x: number, y: number, seed: number): number =>
  Math.exp(-7 * Math.abs(clouds(x, y, seed, 4)));
