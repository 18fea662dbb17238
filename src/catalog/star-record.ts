import { clamp } from '@/astro/vector';

import type { StarLayer } from './star-layout';
import type { TycCode } from './tyc';

/** A tile's side is cut into this many steps of equal angle. */
export const STEPS_PER_TILE = 1 << 18;

const MIN_BV = -0.4;
const BV_STEP = 2.4 / 63;

export interface StarRecord {
  /** Steps from the tile's corner along the face's a and b axes. */
  u: number;
  v: number;
  pmRaMasPerYr: number;
  pmDecMasPerYr: number;
  vmag: number;
  bv: number;
  tyc: TycCode;
}

export const wordsPerStar = (layer: StarLayer): number => (layer.swift ? 4 : 3);

export function packRecord(star: StarRecord, layer: StarLayer): number[] {
  const magCode = Math.max(1, Math.round((star.vmag - layer.baseMag) / layer.magStep));
  const bvCode = clamp(Math.round((star.bv - MIN_BV) / BV_STEP), 0, 63);
  const words = [
    (star.u >>> 2) | ((star.v >>> 2) << 16),
    magCode | (bvCode << 8) | ((star.u & 3) << 14),
    star.tyc | ((star.v & 3) << 30),
  ];
  if (layer.swift) words.push((star.pmRaMasPerYr & 0xffff) | (star.pmDecMasPerYr << 16));
  else words[1]! |= ((star.pmRaMasPerYr & 0xff) << 16) | (star.pmDecMasPerYr << 24);
  return words;
}

/** The largest magnitude code of the layer's stars that are within a limit. */
export const lastMagCode = (layer: StarLayer, limitMag: number): number =>
  Math.floor((limitMag - layer.baseMag) / layer.magStep + 1e-6);

export const tycAt = (words: Int32Array, at: number): TycCode => words[at + 2]! & 0x3fffffff;

/**
 * Reads into `out` the first record from word `from` on that lies in the box, and returns its word,
 * or −1 if there is none. The search is in whole numbers, so a star passed over costs little.
 */
export function nextRecord(
  words: Int32Array,
  from: number,
  layer: StarLayer,
  box: RecordBox,
  out: StarRecord,
): number {
  const stride = wordsPerStar(layer);
  const uMin = box.uMin >> 2;
  const uMax = box.uMax >> 2;
  const vMin = box.vMin >> 2;
  const vMax = box.vMax >> 2;
  const maxMagCode = box.maxMagCode;
  const end = words.length;
  for (let at = from; at < end; at += stride) {
    if ((words[at + 1]! & 0xff) > maxMagCode) break;
    const place = words[at]!;
    const u = place & 0xffff;
    if (u < uMin || u > uMax) continue;
    const v = place >>> 16;
    if (v < vMin || v > vMax) continue;
    readRecord(words, at, layer, out);
    return at;
  }
  return -1;
}

/** In steps from the tile's corner. */
export interface RecordBox {
  uMin: number;
  uMax: number;
  vMin: number;
  vMax: number;
  maxMagCode: number;
}

export function readRecord(words: Int32Array, at: number, layer: StarLayer, out: StarRecord): void {
  const place = words[at]!;
  const light = words[at + 1]!;
  out.u = ((place & 0xffff) << 2) | ((light >>> 14) & 3);
  out.v = ((place >>> 16) << 2) | (words[at + 2]! >>> 30);
  out.vmag = layer.baseMag + (light & 0xff) * layer.magStep;
  out.bv = MIN_BV + ((light >>> 8) & 63) * BV_STEP;
  out.tyc = tycAt(words, at);
  out.pmRaMasPerYr = layer.swift ? (words[at + 3]! << 16) >> 16 : (light << 8) >> 24;
  out.pmDecMasPerYr = layer.swift ? words[at + 3]! >> 16 : light >> 24;
}

export const blankRecord = (): StarRecord => ({
  u: 0,
  v: 0,
  pmRaMasPerYr: 0,
  pmDecMasPerYr: 0,
  vmag: 0,
  bv: 0,
  tyc: 0,
});

/** The angle of one step. A face spans a right angle. */
export const stepRad = (level: number): number => Math.PI / 2 / (STEPS_PER_TILE << level);

/** The angle from the face's centre to the middle of the first step of a column or row of tiles. */
export const firstStepRad = (index: number, level: number): number =>
  (index * STEPS_PER_TILE + 0.5) * stepRad(level) - Math.PI / 4;
