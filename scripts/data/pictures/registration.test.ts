import { join } from 'node:path';

import sharp from 'sharp';

import { addScaled, normalize, separationDeg, vectorFromRaDec } from '@/astro/vector';
import { cellContaining, cellIndex, eqjFromFacePoint } from '@/catalog/cube-grid';
import { DEEP_SKY_PICTURES } from '@/catalog/pictures';
import { StarCatalog } from '@/catalog/star-catalog';
import { lensCamera, levelViewFromEnu, project, projectHomogeneous } from '@/sky/camera';
import { screenFromRect } from '@/sky/corners';

import { ASSETS_DIR, diskReader } from '../../disk-reader';

const catalog = new StarCatalog(diskReader, (path) => {
  throw new Error(path);
});

async function starsRound(places) {
  const cells = new Map(
    places.map((eqj) => cellContaining(eqj, 4)).map((cell) => [cellIndex(cell), cell]),
  );
  const stars = [];
  for (const cell of cells.values()) {
    const steps = catalog.inCell(cell, 12, 10);
    let step = steps.next();
    for (; !step.done; step = steps.next()) await step.value;
    for (let i = 0; i < step.value.count; i++)
      stars.push(eqjFromFacePoint(cell.face, step.value.a[i], step.value.b[i]));
  }
  return stars;
}

// Slides the catalog's stars over the photograph, placed as the renderer places it.
test.each([8, 13, 20, 31, 33, 42, 45])(
  'the photograph of M%d sits within 15″ of the stars',
  async (number) => {
    const { path, corners, widthPx, heightPx } = DEEP_SKY_PICTURES.find(({ messierNumbers }) =>
      messierNumbers.includes(number),
    );
    const grey = await sharp(join(ASSETS_DIR, path)).greyscale().raw().toBuffer();
    const cornersEqj = corners.map(({ raDeg, decDeg }) => vectorFromRaDec(raDeg, decDeg));
    const arcsecPerPx = (3600 * separationDeg(cornersEqj[0], cornersEqj[1])) / widthPx;
    const viewport = { widthPt: 1, heightPt: 1, center: { x: 0, y: 0 } };
    const camera = lensCamera(
      levelViewFromEnu(corners[0].decDeg, 90 - corners[0].raDeg),
      viewport,
      1000,
    );
    const m = screenFromRect(
      { aMin: 0, aMax: 1, bMin: 0, bMax: 1 },
      cornersEqj.map((eqj) => projectHomogeneous(camera, eqj)).map(([x, y, w]) => ({ x, y, w })),
    );
    const places = (
      await starsRound([...cornersEqj, normalize(addScaled(cornersEqj[0], cornersEqj[2], 1))])
    )
      .map((eqj) => {
        const { x, y } = project(camera, eqj);
        const [a, b, c] = [0, 1, 2].map((i) => m[i] - x * m[6 + i]);
        const [d, e, f] = [0, 1, 2].map((i) => m[3 + i] - y * m[6 + i]);
        return [
          (widthPx * (b * f - c * e)) / (a * e - b * d),
          (heightPx * (c * d - a * f)) / (a * e - b * d),
        ];
      })
      .filter(([x, y]) => x > 20 && y > 20 && x < widthPx - 20 && y < heightPx - 20);
    expect(places.length).toBeGreaterThanOrEqual(3);

    let best = { light: 0, shiftPx: Infinity };
    for (let dy = -15; dy <= 15; dy += 0.5) {
      for (let dx = -15; dx <= 15; dx += 0.5) {
        const light = places.reduce(
          (sum, [x, y]) => sum + grey[Math.floor(y + dy) * widthPx + Math.floor(x + dx)],
          0,
        );
        if (light > best.light) best = { light, shiftPx: Math.hypot(dx, dy) };
      }
    }
    expect(best.shiftPx * arcsecPerPx).toBeLessThan(15);
  },
);
