import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { stellariumDir } from '../sources';
import { loadCatalog } from '../tycho';
import { writeTable } from '../write-table';
import { writeDeepSkyPictures } from './deep-sky';
import { licenceTexts } from './licences';
import { paintMilkyWay } from './milky-way';
import { readRaster, writeWebp } from './raster';

/** Writes assets/pictures, the table that places them, and the licence texts. */
export async function buildPictures(): Promise<void> {
  const sourceDir = stellariumDir();
  mkdirSync('assets/pictures', { recursive: true });

  await sharp(join(sourceDir, 'textures/moon_4k.jpg'))
    .resize(1024, 512)
    .webp({ quality: 88 })
    .toFile('assets/pictures/moon.webp');

  const panorama = await readRaster(sharp(join(sourceDir, 'textures/milkyway.png')));
  // A lower quality leaves blocks in the faint glow.
  await writeWebp(
    paintMilkyWay(panorama, loadCatalog().stars),
    'assets/pictures/milky_way.webp',
    97,
  );

  const rows = await writeDeepSkyPictures(join(sourceDir, 'nebulae/default'));
  writeTable('pictures', JSON.stringify(rows));
  writeTable('licences', JSON.stringify(licenceTexts()));
}
