import { clamp, RAD_PER_DEG } from '@/astro/vector';

/** One value a pixel over the whole sphere: equirectangular, twice as wide as high. */
export type SkyMap = Float32Array;

const BLUR_PASSES = 3;

const heightOf = (map: SkyMap): number => Math.sqrt(map.length / 2);

export const cosLatitudeOfRow = (row: number, height: number): number =>
  Math.sin(((row + 0.5) / height) * 180 * RAD_PER_DEG);

/** The decay of a two-way exponential filter whose passes add up to a Gaussian of this width. */
function decayFor(sigmaPx: number): number {
  const variance = sigmaPx ** 2 / BLUR_PASSES;
  return (variance + 1 - Math.sqrt(2 * variance + 1)) / variance;
}

function blurRing(ring: Float32Array, sigmaPx: number): void {
  const decay = decayFor(sigmaPx);
  const runUp = Math.min(ring.length, Math.ceil(6 * sigmaPx));
  for (let sweep = 0; sweep < 2 * BLUR_PASSES; sweep++) {
    let level = ring[ring.length - runUp]!;
    for (let x = ring.length - runUp; x < ring.length; x++) {
      level = ring[x]! + decay * (level - ring[x]!);
    }
    for (let x = 0; x < ring.length; x++) ring[x] = level = ring[x]! + decay * (level - ring[x]!);
    ring.reverse();
  }
}

/** Round on the sphere and continuous across the seam. Its cost does not grow with its width. */
export function blurred(map: SkyMap, sigmaDeg: number): SkyMap {
  const height = heightOf(map);
  const width = 2 * height;
  const sigmaPx = (sigmaDeg * height) / 180;
  const out = map.slice();
  for (let y = 0; y < height; y++) {
    const alongRowPx = Math.min(sigmaPx / cosLatitudeOfRow(y, height), width / 4);
    blurRing(out.subarray(y * width, (y + 1) * width), alongRowPx);
  }
  const decay = decayFor(sigmaPx);
  for (let sweep = 0; sweep < 2 * BLUR_PASSES; sweep++) {
    for (let i = width; i < out.length; i++) out[i]! += decay * (out[i - width]! - out[i]!);
    out.reverse();
  }
  return out;
}

/** The median of the 5×5 pixels around one. */
export function medianAround(map: SkyMap, index: number, window: Float32Array): number {
  const height = heightOf(map);
  const width = 2 * height;
  const row = Math.floor(index / width);
  for (let k = 0; k < 25; k++) {
    const y = clamp(row + Math.floor(k / 5) - 2, 0, height - 1);
    window[k] = map[y * width + ((index + (k % 5) - 2 + width) % width)]!;
  }
  return window.sort()[12]!;
}

function catmullRom(distance: number): number {
  const d = Math.abs(distance);
  return d < 1 ? (1.5 * d - 2.5) * d * d + 1 : ((2.5 - 0.5 * d) * d - 4) * d + 2;
}

/** Bicubic. `u` and `v` run from 0 to 1 across and down the map. */
export function sampleAt(map: SkyMap, u: number, v: number): number {
  const height = heightOf(map);
  const width = 2 * height;
  const x = u * width - 0.5;
  const y = v * height - 0.5;
  let sum = 0;
  for (let row = Math.floor(y) - 1; row <= Math.floor(y) + 2; row++) {
    const start = clamp(row, 0, height - 1) * width;
    const weight = catmullRom(y - row);
    for (let column = Math.floor(x) - 1; column <= Math.floor(x) + 2; column++) {
      sum += map[start + ((column + width) % width)]! * weight * catmullRom(x - column);
    }
  }
  return sum;
}
