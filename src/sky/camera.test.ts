import * as fc from 'fast-check';

import { skyFrameAt } from '@/astro/frames';
import { enuFromAltAz, separationDeg } from '@/astro/vector';

import { chartCamera, lensCamera, levelViewFromEnu, project, unproject } from './camera';
import { arrowToward } from './guidance';
import { Navigator } from './navigator';

const viewport = { widthPt: 390, heightPt: 844, center: { x: 195, y: 422 } };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const point = fc.record({ x: between(0, 390), y: between(0, 844) });
const frame = skyFrameAt(Date.UTC(2027, 0, 6), { latDeg: 48, lonDeg: 11, elevM: 0 });
const facingSouth = levelViewFromEnu(0, 180);

test('projecting undoes unprojecting at every field', () => {
  fc.assert(
    fc.property(between(1, 120), between(-90, 90), point, (fovDeg, altDeg, at) => {
      const camera = chartCamera(levelViewFromEnu(altDeg, 77), viewport, fovDeg);
      const back = project(camera, unproject(camera, at));
      expect(Math.hypot(back.x - at.x, back.y - at.y)).toBeLessThan(1e-6);
    }),
  );
});

test('the field is measured along the long side', () => {
  fc.assert(
    fc.property(between(1, 120), (fovDeg) => {
      const camera = chartCamera(facingSouth, viewport, fovDeg);
      expect(
        separationDeg(unproject(camera, { x: 195, y: 0 }), unproject(camera, { x: 195, y: 844 })),
      ).toBeCloseTo(fovDeg, 6);
    }),
  );
});

test('over the camera a star 20° off axis lands at f·tan 20°, west to the right', () => {
  const { x } = project(lensCamera(facingSouth, viewport, 634), enuFromAltAz(0, 200));
  expect(x - 195).toBeCloseTo(634 * Math.tan(Math.PI / 9), 6);
});

test('what lies behind the viewer is not projected', () => {
  expect(project(chartCamera(facingSouth, viewport, 120), enuFromAltAz(0, 0))).toBeNull();
});

describe('navigator', () => {
  const facing = (altDeg, fovDeg) => Object.assign(new Navigator(), { altDeg, fovDeg });
  const missPt = (navigator, enu, at) => {
    const { x, y } = project(navigator.camera(viewport), enu);
    return Math.hypot(x - at.x, y - at.y);
  };

  test('the sky stays under the finger', () => {
    fc.assert(
      fc.property(
        between(1, 120),
        between(-15, 15),
        point,
        between(-8, 8),
        between(-8, 8),
        (fovDeg, altDeg, from, dx, dy) => {
          const navigator = facing(altDeg, fovDeg);
          const grabbed = unproject(navigator.camera(viewport), from);
          const to = { x: from.x + dx, y: from.y + dy };
          navigator.drag(viewport, from, to);
          expect(missPt(navigator, grabbed, to)).toBeLessThan(0.01);
        },
      ),
    );
  });

  test.each([
    [88, 2],
    [80, 60],
    [75, 120],
  ])('and near the zenith: altitude %d°, field %d°', (altDeg, fovDeg) => {
    const navigator = facing(altDeg, fovDeg);
    const grabbed = unproject(navigator.camera(viewport), { x: 200, y: 500 });
    navigator.drag(viewport, { x: 200, y: 500 }, { x: 210, y: 495 });
    expect(missPt(navigator, grabbed, { x: 210, y: 495 })).toBeLessThan(0.01);
  });

  test('a pinch holds its focal point and stops at the limits', () => {
    const navigator = facing(30, 80);
    const focus = { x: 80, y: 600 };
    const held = unproject(navigator.camera(viewport), focus);
    navigator.zoom(viewport, 1.3, focus);
    expect(missPt(navigator, held, focus)).toBeLessThan(0.01);
    navigator.zoom(viewport, 1e6, focus);
    expect(navigator.fovDeg).toBe(1);
    navigator.zoom(viewport, 1e-6, focus);
    expect(navigator.fovDeg).toBe(120);
  });

  test('a fling glides to rest', () => {
    const navigator = facing(30, 80);
    navigator.fling({ x: 600, y: 0 });
    for (let i = 0; i < 120; i++) navigator.step(16, frame, viewport);
    expect(navigator.moving).toBe(false);
    expect(navigator.azDeg).toBeLessThan(170);
  });
});

describe('target arrow', () => {
  const camera = chartCamera(facingSouth, viewport, 60);

  test('takes the short way to a target behind the user', () => {
    const arrow = arrowToward(camera, enuFromAltAz(0, 10), []);
    expect(arrow.heading.x).toBeCloseTo(-1);
    expect(arrow.distanceDeg).toBeCloseTo(170);
    expect(arrow.tip.x).toBeCloseTo(26);
  });

  test('hides within 2°, but only when the target is on screen', () => {
    expect(arrowToward(camera, enuFromAltAz(2.1, 180), [])).not.toBeNull();
    expect(arrowToward(camera, enuFromAltAz(1.9, 180), [])).toBeNull();
    expect(
      arrowToward(chartCamera(facingSouth, viewport, 1), enuFromAltAz(1.9, 180), []),
    ).not.toBeNull();
  });

  test('stops short of the controls', () => {
    const rail = { x: 0, y: 760, width: 390, height: 84 };
    expect(arrowToward(camera, enuFromAltAz(-70, 180), [rail]).tip.y).toBeLessThan(760);
  });
});
