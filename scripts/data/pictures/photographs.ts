import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import sharp from 'sharp';

import { type RaDec, wrapDeg } from '@/astro/vector';

import { ease, luminance, mix, type Raster, readRaster } from './raster';

const MAX_SIZE_PX = 1024;
/** Its three Messier galaxies are a few dozen pixels each at half this size. */
const WIDE_FIELD = { file: 'virgo_cluster.png', sizePx: 2048 };
/** Their subjects reach into the corners, so a round fade would cut them. */
const FULL_FRAME = ['m31.png', 'pleiades.png', 'm8.png', 'm17.png', 'm98.png', WIDE_FIELD.file];
const CLUSTER_SATURATION = 0.55;

type Row = Record<'m' | 'file' | 'credit' | 'licence' | 'url' | 'corners', string>;

export interface Photograph {
  file: string;
  messierNumbers: number[];
  /** Top left, top right, bottom right, bottom left. */
  corners: RaDec[];
  source: { credit: string; licence: string; url: string };
}

export function listPhotographs(): Photograph[] {
  const table = readFileSync(join(__dirname, '../inputs/messier-photos.csv'));
  const rows = parse<Row>(table, { columns: true });
  return [...new Map(rows.map((row) => [row.file, row])).values()].map((row) => ({
    file: row.file,
    messierNumbers: rows.filter(({ file }) => file === row.file).map(({ m }) => Number(m)),
    // The table starts at the bottom left and runs the other way round.
    corners: (JSON.parse(row.corners) as [number, number][])
      .map(([raDeg, decDeg]) => ({ raDeg: wrapDeg(raDeg), decDeg }))
      .reverse(),
    source: { credit: row.credit, licence: row.licence, url: row.url },
  }));
}

/** 0 at the centre and 1 where the picture must be black. A higher power is squarer. */
function reachOf(pixel: number, { width, height }: Raster, power: number): number {
  const x = Math.abs((2 * (pixel % width)) / (width - 1) - 1);
  const y = Math.abs((2 * Math.floor(pixel / width)) / (height - 1) - 1);
  return (x ** power + y ** power) ** (1 / power);
}

/** The sky glow of each channel: a low percentile of the picture's outskirts. */
function blackLevels(raster: Raster): number[] {
  const outskirts: number[] = [];
  for (let pixel = 0; pixel < raster.width * raster.height; pixel += 7) {
    const reach = reachOf(pixel, raster, 2);
    if (reach > 0.6 && reach < 0.85) outskirts.push(pixel);
  }
  return [0, 1, 2].map((channel) => {
    const levels = Float32Array.from(outskirts, (pixel) => raster.rgb[3 * pixel + channel]!).sort();
    return levels[Math.floor(0.35 * levels.length)]!;
  });
}

/** Ready to be added to the sky: no glow of its own, and black all along its border. */
export async function developPhotograph(path: string, isCluster: boolean): Promise<Raster> {
  const sizePx = path.endsWith(WIDE_FIELD.file) ? WIDE_FIELD.sizePx : MAX_SIZE_PX;
  const raster = await readRaster(sharp(path).resize(sizePx, null, { withoutEnlargement: true }));
  const isFullFrame = FULL_FRAME.some((file) => path.endsWith(file));
  const black = blackLevels(raster);
  // Cameras give clusters strong casts of green, purple and yellow that the stars do not have.
  const saturation = isCluster ? CLUSTER_SATURATION : 1;
  const { rgb } = raster;
  for (let at = 0; at < rgb.length; at += 3) {
    const reach = reachOf(at / 3, raster, isFullFrame ? 5 : 2.2);
    const fade = ease(reach, 0.99, isFullFrame ? 0.8 : isCluster ? 0.5 : 0.68);
    for (let c = 0; c < 3; c++) {
      rgb[at + c] = Math.max(0, (rgb[at + c]! - black[c]!) / (1 - black[c]!));
    }
    const grey = luminance(rgb[at]!, rgb[at + 1]!, rgb[at + 2]!);
    for (let c = 0; c < 3; c++) rgb[at + c] = fade * mix(grey, rgb[at + c]!, saturation);
  }
  return raster;
}
