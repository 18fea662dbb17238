import { placeOf } from '@/astro/apparent';
import { layOutMosaic } from '@/astro/mosaic';
import { raDecFromVector, vectorFromRaDec } from '@/astro/vector';
import { MESSIER_OBJECTS } from '@/catalog/messier';
import { knownObject } from '@/catalog/objects';

import { diskReader } from '../../scripts/disk-reader';
import { IdleSky, sceneWith, SCREEN } from '../../test/idle-sky';
import { screenPointOf } from './placement';

async function skyAt(request, changes = {}) {
  const sky = new IdleSky(diskReader, sceneWith(changes));
  sky.renderer.navigator.go({ ...request, instant: true });
  await sky.settle();
  return sky;
}

const panBy = ({ renderer }, stepPt) =>
  renderer.navigator.drag(SCREEN, SCREEN.center, { ...SCREEN.center, x: SCREEN.center.x + stepPt });
const labelsOf = ({ renderer }) => renderer.labels.shown.map(({ mark }) => mark.text);
const locusOf = (id) => knownObject(id).locus;

describe('loading', () => {
  test.each([85, 8])('the first stars at %d° show before 1 MB is read', async (fovDeg) => {
    const sky = new IdleSky(diskReader, sceneWith({}));
    sky.renderer.navigator.go({ locus: locusOf('M29'), fovDeg, instant: true });
    expect((await sky.untilStars()).skyBytes).toBeLessThan(1e6);
  });

  test.each([120, 70])('once at rest, a turn right round at %d° builds nothing', async (fovDeg) => {
    const sky = await skyAt({ fovDeg });
    const made = jest.spyOn(sky.skia, 'MakeVertices');
    for (let frame = 0; frame < 100; frame++) {
      panBy(sky, 40);
      await sky.frame();
      expect(sky.lags).toBe(false);
    }
    expect(made).not.toHaveBeenCalled();
  });

  test('a slow pan finds its meshes ready', async () => {
    const sky = await skyAt({ locus: locusOf('M29'), fovDeg: 8 });
    for (let frame = 0; frame < 200; frame++) {
      panBy(sky, 5);
      await sky.frame();
      expect(sky.lags).toBe(false);
    }
  });

  test('a sudden zoom out shows wider meshes in place of the missing ones, built a few a frame', async () => {
    const sky = await skyAt({ locus: locusOf('M29'), fovDeg: 1 });
    const made = jest.spyOn(sky.skia, 'MakeVertices');
    sky.renderer.navigator.zoom(SCREEN, 1 / 20, SCREEN.center);
    await sky.frame();
    expect([sky.lags, sky.hasHoles]).toEqual([true, false]);
    expect(labelsOf(sky)).toContain('Sadr');
    expect(made.mock.calls.length).toBeLessThanOrEqual(10);
    await sky.settle();
    expect(sky.lags).toBe(false);
  });

  test('after a jump of five thousand years Arcturus is named at its new place', async () => {
    const sky = await skyAt({ locus: locusOf('HIP69673'), fovDeg: 2 }, { site: null });
    sky.scene = sceneWith({ site: null, utcMs: Date.UTC(-3000, 5, 1) });
    await sky.settle();
    const { point } = sky.renderer.labels.shown.find(({ mark }) => mark.text === 'Arcturus').mark;
    expect(Math.hypot(point.x - SCREEN.center.x, point.y - SCREEN.center.y)).toBeLessThan(1);
  });
});

describe('memory', () => {
  test.each([25, 12, 6])(
    'a %d° view of any Messier object comes to rest within 96 MB',
    async (fovDeg) => {
      // On a tablet more pictures are large enough to show.
      const freeRect = { x: 0, y: 0, width: 1024, height: 1366 };
      const changes = { site: null, widthPt: 1024, heightPt: 1366, freeRect };
      const sky = await skyAt({ fovDeg }, changes);
      for (const { locus } of MESSIER_OBJECTS.filter(
        ({ number }) => number % 4 === 3 || number === 33,
      )) {
        sky.renderer.navigator.go({ locus, instant: true });
        await sky.settle();
        expect(sky.renderer.cachedBytes + sky.catalog.cachedBytes).toBeLessThan(96e6);
      }
    },
  );

  test('what leaves the caches is disposed', async () => {
    const sky = await skyAt({ fovDeg: 3 }, { site: null });
    const made = jest.spyOn(sky.skia, 'MakeVertices');
    for (const { locus } of MESSIER_OBJECTS.slice(0, 40)) {
      sky.renderer.navigator.go({ locus, instant: true });
      await sky.settle();
    }
    const { meshes, textures } = sky.renderer;
    const keptMeshes = [...meshes.kept.values()].filter(({ mesh }) => mesh.vertices);
    expect(made.mock.calls.length).toBeGreaterThan(keptMeshes.length);
    expect(sky.liveObjects).toBe(keptMeshes.length + textures.loaded.size);
  });
});

describe('what is drawn', () => {
  test.each([120, 85, 30])(
    'a planet sits among the drawn stars at %d°, also low down',
    async (fovDeg) => {
      const sky = await skyAt({ azDeg: 90, altDeg: fovDeg / 3, fovDeg });
      const {
        view,
        sky: { placed },
        labels,
      } = sky.renderer;
      const { raDeg, decDeg } = placeOf('saturn', view.frame).j2000;
      const starThere = screenPointOf(view, placed, vectorFromRaDec(raDeg, decDeg));
      const { point } = labels.shown.find(({ mark }) => mark.objectId === 'saturn').mark;
      expect(Math.hypot(point.x - starThere.x, point.y - starThere.y)).toBeLessThan(0.01);
    },
  );

  test.each(['M13', 'M57', 'perseids'])(
    'the target %s has its name at a wide field',
    async (id) => {
      const target = knownObject(id);
      const sky = await skyAt({ locus: target.locus, fovDeg: 85 }, { target });
      expect(labelsOf(sky)[0]).toBe(target.name);
    },
  );

  test('a mosaic of 100 panels is numbered in one draw, and a pan builds no more of it', async () => {
    const sky = await skyAt({ fovDeg: 45 });
    const { raDeg, decDeg } = raDecFromVector(sky.renderer.view.centerEqj);
    const grid = {
      center_ra: raDeg,
      center_dec: decDeg,
      rows: 10,
      cols: 10,
      overlap_pct: 20,
      rotation_deg: 0,
    };
    sky.scene.framing = layOutMosaic({ widthDeg: 1.5, heightDeg: 1 }, grid);
    await sky.settle();
    const [made, written] = ['MakeVertices', 'drawGlyphs'].map((call) =>
      jest.spyOn(sky.skia, call),
    );
    panBy(sky, 1);
    sky.draw();
    expect(written.mock.calls.map(([glyphs]) => glyphs.length)).toEqual([9 + 2 * 90 + 3]);
    expect(made).not.toHaveBeenCalled();
  });
});

test('a sky at rest asks for no frame until it has turned', async () => {
  const sky = await skyAt({ fovDeg: 70 }, { twinkle: false });
  expect(sky.draw()).toBeGreaterThan(1000);
});
