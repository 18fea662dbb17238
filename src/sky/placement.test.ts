import * as fc from 'fast-check';

import { apparentEnuFromEqj, eqjFromApparentEnu } from '@/astro/apparent';
import { cellContaining } from '@/catalog/cube-grid';

import { anyBetween } from '../../test/arbitraries';
import { sceneWith, SCREEN } from '../../test/idle-sky';
import { chartCamera, levelViewFromEnu, project, unproject } from './camera';
import { momentOf } from './moment';
import { levelAt, patchKey, PatchTree } from './patches';
import { placePatches, screenPointOf } from './placement';
import { splitterFor } from './splitting';
import { viewOf } from './view';

const anyPoint = fc.record({ x: anyBetween(0, 390), y: anyBetween(0, 844) });
const anyAzimuth = anyBetween(0, 360);

function placedView(fovDeg, altDeg, azDeg, changes = {}) {
  const scene = sceneWith(changes);
  const camera = chartCamera(levelViewFromEnu(altDeg, azDeg), SCREEN, fovDeg);
  const view = viewOf(scene, momentOf(scene, null), camera, 16);
  const near = new PatchTree().near(
    view.centerEqj,
    1.3 * view.radiusRad,
    splitterFor(view, levelAt(fovDeg)),
  );
  return { view, ...placePatches(view, near, false) };
}

/** How far from its true place the star under a screen point is drawn. */
function missPt({ view, placed }, at) {
  const eqj = eqjFromApparentEnu(view.frame, unproject(view.camera, at));
  const drawn = screenPointOf(view, placed, eqj);
  const exact = project(view.camera, apparentEnuFromEqj(view.frame, eqj));
  return Math.hypot(drawn.x - exact.x, drawn.y - exact.y);
}

test('without air, every star is drawn within 3 pt of its place, at any field', () => {
  fc.assert(
    fc.property(
      anyBetween(1, 120),
      anyBetween(-90, 90),
      anyAzimuth,
      anyPoint,
      (fov, alt, az, at) => {
        expect(missPt(placedView(fov, alt, az, { site: null }), at)).toBeLessThan(3);
      },
    ),
    { numRuns: 400 },
  );
});

test('below a 60° field that holds at the horizon too, where refraction curves', () => {
  fc.assert(
    fc.property(
      anyBetween(1, 60),
      anyBetween(-0.5, 0.5),
      anyAzimuth,
      anyPoint,
      (fov, share, az, at) => {
        const view = placedView(fov, share * fov, az);
        fc.pre(unproject(view.view.camera, at)[2] > 0);
        expect(missPt(view, at)).toBeLessThan(3);
      },
    ),
    { numRuns: 400 },
  );
});

test('a narrow view high in the sky needs one matrix for each face', () => {
  fc.assert(
    fc.property(anyBetween(1, 30), anyBetween(45, 90), anyAzimuth, (fov, alt, az) => {
      const { placed } = placedView(fov, alt, az);
      const matrices = new Set(placed.map(({ screenFromFace }) => screenFromFace));
      expect(matrices.size).toBe(new Set(placed.map(({ patch }) => patch.cell.face)).size);
    }),
  );
});

test('exactly one placed patch lies under each point of the screen', () => {
  fc.assert(
    fc.property(
      anyBetween(1, 120),
      anyBetween(-30, 90),
      anyAzimuth,
      anyPoint,
      (fov, alt, az, at) => {
        const { view, placed } = placedView(fov, alt, az);
        const eqj = eqjFromApparentEnu(view.frame, unproject(view.camera, at));
        const holds = ({ patch: { cell } }) =>
          patchKey(cellContaining(eqj, cell.level)) === patchKey(cell);
        expect(placed.filter(holds)).toHaveLength(1);
      },
    ),
    { numRuns: 400 },
  );
});
