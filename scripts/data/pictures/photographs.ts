import { basename } from 'node:path';

import sharp from 'sharp';

import { type RaDec, wrapDeg } from '@/astro/vector';

import { readInputCsv } from '../read-input';
import { ease, luminance, mix, type Raster, readRaster } from './raster';

const MAX_SIZE_PX = 1024;
/** Its three Messier galaxies are a few dozen pixels each at half this size. */
const WIDE_FIELD = { file: 'virgo_cluster.png', sizePx: 2048 };
const CLUSTER_SATURATION = 0.55;

/** The oval inside which a photograph shows. Lengths are in half-widths from its centre. */
interface Vignette {
  right: number;
  down: number;
  halfWidth: number;
  halfHeight: number;
  /** 2 is an ellipse, and more is squarer. */
  power: number;
  /** The share of the way out at which the fade begins. */
  clear: number;
}

const ROUND: Vignette = { right: 0, down: 0, halfWidth: 1, halfHeight: 1, power: 2.2, clear: 0.68 };
const CLUSTER: Vignette = { ...ROUND, clear: 0.5 };
const SQUARE: Vignette = { ...ROUND, power: 5, clear: 0.8 };

/** For subjects that are off centre, reach into a corner, or have a frame inside the file. */
const VIGNETTES: Partial<Record<string, Vignette>> = {
  'm8.png': { right: 0.36, down: 0.14, halfWidth: 0.64, halfHeight: 0.5, power: 2.2, clear: 0.55 },
  'm16.png': { ...ROUND, down: 0.06, halfWidth: 0.95, halfHeight: 0.74, power: 2, clear: 0.35 },
  'm17.png': { ...ROUND, right: -0.22, down: 0.04, halfWidth: 0.78, halfHeight: 0.8, clear: 0.5 },
  'm31.png': SQUARE,
  'm42.png': { ...ROUND, right: 0.2, down: -0.25, halfWidth: 0.65, halfHeight: 0.75 },
  'm78.png': { ...ROUND, power: 2, clear: 0.4 },
  'm98.png': SQUARE,
  'pleiades.png': { ...SQUARE, power: 3, clear: 0.7 },
  [WIDE_FIELD.file]: { ...SQUARE, power: 12, clear: 0.88 },
};

type Row = { m: number } & Record<'file' | 'credit' | 'licence' | 'url' | 'corners', string>;

export interface Photograph {
  file: string;
  messierNumbers: number[];
  /** Top left, top right, bottom right, bottom left. */
  corners: RaDec[];
  source: { credit: string; licence: string; url: string };
}

export function listPhotographs(): Photograph[] {
  const rows = readInputCsv<Row>('messier-photos.csv');
  return [...new Map(rows.map((row) => [row.file, row])).values()].map((row) => ({
    file: row.file,
    messierNumbers: rows.filter(({ file }) => file === row.file).map(({ m }) => m),
    // The table starts at the bottom left and runs the other way round.
    corners: (JSON.parse(row.corners) as [number, number][])
      .map(([raDeg, decDeg]) => ({ raDeg: wrapDeg(raDeg), decDeg }))
      .reverse(),
    source: { credit: row.credit, licence: row.licence, url: row.url },
  }));
}

/** 0 at the vignette's centre and 1 on its rim. */
function reachOf(pixel: number, { width, height }: Raster, vignette: Vignette): number {
  const { right, down, halfWidth, halfHeight, power } = vignette;
  const x = Math.abs((2 * (pixel % width)) / (width - 1) - 1 - right) / halfWidth;
  const y = Math.abs((2 * Math.floor(pixel / width)) / (height - 1) - 1 - down) / halfHeight;
  return (x ** power + y ** power) ** (1 / power);
}

/** The sky glow of each channel: a low percentile of the picture's outskirts. */
function blackLevels(raster: Raster, vignette: Vignette): number[] {
  const outskirts: number[] = [];
  for (let pixel = 0; pixel < raster.width * raster.height; pixel += 7) {
    const reach = reachOf(pixel, raster, vignette);
    if (reach > 0.65 && reach < 0.95) outskirts.push(pixel);
  }
  return [0, 1, 2].map((channel) => {
    const levels = Float32Array.from(outskirts, (pixel) => raster.rgb[3 * pixel + channel]!).sort();
    return levels[Math.floor(0.3 * levels.length)]!;
  });
}

/** Ready to be added to the sky: no glow of its own, and black all along its border. */
export async function developPhotograph(path: string, isCluster: boolean): Promise<Raster> {
  const sizePx = path.endsWith(WIDE_FIELD.file) ? WIDE_FIELD.sizePx : MAX_SIZE_PX;
  const raster = await readRaster(sharp(path).resize(sizePx, null, { withoutEnlargement: true }));
  const vignette = VIGNETTES[basename(path)] ?? (isCluster ? CLUSTER : ROUND);
  const black = blackLevels(raster, vignette);
  // Cameras give clusters strong casts of green, purple and yellow that the stars do not have.
  const saturation = isCluster ? CLUSTER_SATURATION : 1;
  const { rgb } = raster;
  for (let at = 0; at < rgb.length; at += 3) {
    const reach = reachOf(at / 3, raster, vignette);
    const fade = ease(reach, 0.99, vignette.clear);
    for (let c = 0; c < 3; c++) {
      rgb[at + c] = Math.max(0, (rgb[at + c]! - black[c]!) / (1 - black[c]!));
    }
    const grey = luminance(rgb[at]!, rgb[at + 1]!, rgb[at + 2]!);
    for (let c = 0; c < 3; c++) rgb[at + c] = fade * mix(grey, rgb[at + c]!, saturation);
  }
  return raster;
}
