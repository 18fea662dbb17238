import { readdirSync, readFileSync } from 'node:fs';

import sharp from 'sharp';

import { GALACTIC_FROM_EQJ } from '@/astro/frames';
import { addScaled, dot, raDecFromVector, rotate, vectorFromRaDec, wrapDeg } from '@/astro/vector';
import { CREDITS, LICENCE_TEXTS } from '@/catalog/credits';
import { MESSIER_OBJECTS } from '@/catalog/messier';
import { DEEP_SKY_PICTURES, type DeepSkyPicture } from '@/catalog/pictures';

interface Grey {
  width: number;
  height: number;
  at: (x: number, y: number) => number;
}

async function readGrey(path: string): Promise<Grey> {
  const image = sharp(`assets/${path}`).greyscale().raw();
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  return { ...info, at: (x, y) => data[Math.floor(y) * info.width + Math.floor(x)]! };
}

const indices = (count: number): number[] => Array.from({ length: count }, (_, i) => i);

const mean = (values: number[]): number => values.reduce((a, b) => a + b) / values.length;

const meanAround = (grey: Grey, x: number, y: number): number =>
  mean(indices(81).map((i) => grey.at(x + (i % 9) - 4, y + Math.floor(i / 9) - 4)));

const pictureOf = (number: number): DeepSkyPicture | undefined =>
  DEEP_SKY_PICTURES.find(({ messierNumbers }) => messierNumbers.includes(number));

describe('credits', () => {
  test('every bundled picture has one', () => {
    const expected = ['pictures/milky_way.webp', 'pictures/moon.webp'];
    expect(
      readdirSync('assets/pictures')
        .map((file) => `pictures/${file}`)
        .sort(),
    ).toEqual([...expected, ...DEEP_SKY_PICTURES.map(({ path }) => path)].sort());
    const titles = CREDITS.flatMap(({ title }) => title.split(', '));
    const subjects = DEEP_SKY_PICTURES.flatMap(({ messierNumbers }) => messierNumbers);
    expect(titles).toEqual(
      expect.arrayContaining(['Milky Way panorama', 'Moon map', ...subjects.map((n) => `M${n}`)]),
    );
    expect(CREDITS.filter(({ credit, licence }) => !credit || !licence)).toEqual([]);
  });

  test('docs/credits.md lists what the app lists', () => {
    const page = readFileSync('docs/credits.md', 'utf8');
    for (const { title, credit, licence } of CREDITS) {
      expect(page).toContain(`| ${title} | ${credit} | ${licence} |`);
    }
  });

  test('licence texts include their disclaimers', () => {
    for (const { text } of LICENCE_TEXTS) expect(text).toMatch(/"AS IS"/);
  });
});

describe('the Milky Way', () => {
  let sky: Grey;
  beforeAll(async () => {
    sky = await readGrey('pictures/milky_way.webp');
  });

  function levelAt(raDeg: number, decDeg: number): number {
    const galactic = raDecFromVector(rotate(GALACTIC_FROM_EQJ, vectorFromRaDec(raDeg, decDeg)));
    const x = (wrapDeg(180 - galactic.raDeg) / 360) * sky.width;
    return meanAround(sky, x, ((90 - galactic.decDeg) / 180) * sky.height);
  }

  test('the bulge is brighter than the Coalsack and the poles', () => {
    const bulge = levelAt(270.9, -30);
    expect(bulge).toBeGreaterThan(2 * levelAt(188, -63.3));
    for (const y of [4, sky.height - 5]) expect(meanAround(sky, 100, y)).toBeLessThan(bulge / 50);
  });

  test('both Magellanic Clouds stand out at their places', () => {
    expect(levelAt(80.9, -69.76)).toBeGreaterThan(levelAt(80.9, -60) + 40);
    expect(levelAt(13.2, -72.83)).toBeGreaterThan(levelAt(13.2, -65) + 40);
  });

  test('the left and right edges meet', () => {
    const steps = indices(sky.height).map((y) => Math.abs(sky.at(0, y) - sky.at(sky.width - 1, y)));
    expect(mean(steps)).toBeLessThan(1);
  });
});

describe('deep-sky pictures', () => {
  const diffuse = MESSIER_OBJECTS.filter(({ type }) => type !== 'open' && type !== 'other');

  test.each(diffuse)('$id has light at its catalog place', async ({ number, locus }) => {
    const { path, corners } = pictureOf(number)!;
    const grey = await readGrey(path);
    const [topLeft, topRight, , bottomLeft] = corners.map((c) =>
      vectorFromRaDec(c.raDeg, c.decDeg),
    );
    const place = addScaled(vectorFromRaDec(locus.raDeg, locus.decDeg), topLeft!, -1);
    const [u, v] = [topRight!, bottomLeft!].map((corner) => {
      const side = addScaled(corner, topLeft!, -1);
      return dot(place, side) / dot(side, side);
    });
    expect(meanAround(grey, u! * grey.width, v! * grey.height)).toBeGreaterThan(50);
  });

  test.each(DEEP_SKY_PICTURES)('$path has its listed size and a black border', async (picture) => {
    const { width, height, at } = await readGrey(picture.path);
    expect([width, height]).toEqual([picture.widthPx, picture.heightPx]);
    const border = [
      ...indices(width).flatMap((x) => [at(x, 0), at(x, height - 1)]),
      ...indices(height).flatMap((y) => [at(0, y), at(width - 1, y)]),
    ];
    expect(mean(border)).toBeLessThan(1);
  });
});
