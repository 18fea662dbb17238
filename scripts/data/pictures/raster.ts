import sharp, { type Sharp } from 'sharp';

import { clamp } from '@/astro/vector';

export type Rgb = readonly [red: number, green: number, blue: number];

/** Interleaved red, green and blue, where 0 is black and 1 is white. */
export interface Raster {
  width: number;
  height: number;
  rgb: Float32Array;
}

export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

export const mixRgb = (from: Rgb, to: Rgb, share: number): Rgb => [
  mix(from[0], to[0], share),
  mix(from[1], to[1], share),
  mix(from[2], to[2], share),
];

/** From 0 at `zeroAt` to 1 at `oneAt`, which may be the smaller of the two. */
export function ease(value: number, zeroAt: number, oneAt: number): number {
  const t = clamp((value - zeroAt) / (oneAt - zeroAt), 0, 1);
  return t * t * (3 - 2 * t);
}

export const bell = (value: number, width: number): number => Math.exp(-((value / width) ** 2));

export const luminance = (red: number, green: number, blue: number): number =>
  0.3 * red + 0.5 * green + 0.2 * blue;

export async function readRaster(image: Sharp): Promise<Raster> {
  const { data, info } = await image
    .flatten()
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const rgb = new Float32Array(data).map((level) => level / 255);
  return { width: info.width, height: info.height, rgb };
}

export async function writeWebp(raster: Raster, path: string, quality: number): Promise<void> {
  const levels = new Uint8ClampedArray(raster.rgb.map((value) => value * 255));
  await sharp(levels, { raw: { width: raster.width, height: raster.height, channels: 3 } })
    .webp({ quality, smartSubsample: true })
    .toFile(path);
}
