import { join } from 'node:path';

import { rounded } from '@/astro/format-number';
import type { RaDec } from '@/astro/vector';
import { MESSIER_OBJECTS } from '@/catalog/messier';
import type { DeepSkyPicture } from '@/catalog/pictures';

import { illustrate } from './illustrations';
import { developPhotograph, listPhotographs, type Photograph } from './photographs';
import { type Raster, writeWebp } from './raster';

const QUALITY = 84;

type Subject = Pick<Photograph, 'messierNumbers' | 'corners'> & Partial<Pick<Photograph, 'source'>>;

const roundedPlace = ({ raDeg, decDeg }: RaDec): RaDec => ({
  raDeg: rounded(raDeg, 5),
  decDeg: rounded(decDeg, 5),
});

async function save(
  raster: Raster,
  { messierNumbers, corners, source }: Subject,
): Promise<DeepSkyPicture> {
  const path = `pictures/m${messierNumbers[0]}.webp`;
  await writeWebp(raster, join('assets', path), QUALITY);
  return {
    path,
    messierNumbers,
    kind: source ? 'photograph' : 'illustration',
    widthPx: raster.width,
    heightPx: raster.height,
    corners: corners.map(roundedPlace) as DeepSkyPicture['corners'],
    source,
  };
}

/** Writes the picture of each Messier object that has one, and returns the rows of their table. */
export async function writeDeepSkyPictures(photographsDir: string): Promise<DeepSkyPicture[]> {
  const photographs = listPhotographs();
  const rows: DeepSkyPicture[] = [];
  for (const object of MESSIER_OBJECTS) {
    const photograph = photographs.find((each) => each.messierNumbers[0] === object.number);
    if (photograph) {
      const path = join(photographsDir, photograph.file);
      rows.push(await save(await developPhotograph(path, object.type === 'globular'), photograph));
    }
    const drawing = illustrate(object);
    if (drawing) {
      const subject = { messierNumbers: [object.number], corners: drawing.corners };
      rows.push(await save(drawing.raster, subject));
    }
  }
  return rows;
}
