import * as fc from 'fast-check';

import { anyBetween } from '../../test/arbitraries';
import { layOutMosaic, type Panel } from './mosaic';
import { fieldOfView, formatField, formatOptics } from './optics';
import { addScaled, cross, dot, normalize, separationDeg, type Vec3 } from './vector';

const SCOPE = { focal_mm: 600, reducer: 1, sensor_w_mm: 23.5, sensor_h_mm: 15.6, px_w: 6000 };
const GRID = { center_ra: 0, center_dec: 88, rows: 1, cols: 3, overlap_pct: 20, rotation_deg: 0 };

const covers = ({ cornersEqj, centerEqj }: Panel, point: Vec3): boolean =>
  cornersEqj.every((corner, index) => {
    const edge = cross(corner, cornersEqj[(index + 1) % 4]!);
    return dot(edge, point) * dot(edge, centerEqj) >= 0;
  });

test('field and scale follow the focal length times the reducer', () => {
  expect(formatOptics(SCOPE)).toBe('2.24° × 1.49° · 1.35″/px');
  expect(formatOptics({ ...SCOPE, focal_mm: 500, reducer: 2 })).toBe('1.35° × 0.89° · 0.81″/px');
});

test('each panel near the pole has its own angle', () => {
  const { panels } = layOutMosaic(fieldOfView(SCOPE), GRID);
  [41.88, 0, 318.12].forEach((deg, index) =>
    expect(panels[index]!.rotationDeg).toBeCloseTo(deg, 2),
  );
});

test('a 10 mm lens keeps its whole field, also on a pole', () => {
  const field = fieldOfView({ focal_mm: 10, reducer: 1, sensor_w_mm: 22.3, sensor_h_mm: 14.9 });
  expect(formatField(field)).toBe('96.2° × 73.4°');
  const [a, b, c, d] = layOutMosaic(field, { ...GRID, center_dec: 90, cols: 1 }).panels[0]!
    .cornersEqj;
  expect(separationDeg(addScaled(a, d, 1), addScaled(b, c, 1))).toBeCloseTo(field.widthDeg, 9);
  expect(separationDeg(addScaled(a, b, 1), addScaled(c, d, 1))).toBeCloseTo(field.heightDeg, 9);
});

test('neighbours overlap at least as asked, anywhere on the sky', () => {
  const anyGrid = fc.record({
    center_ra: anyBetween(0, 360),
    center_dec: fc.oneof(anyBetween(-90, 90), fc.constantFrom(-90, 90)),
    rows: fc.integer({ min: 1, max: 10 }),
    cols: fc.integer({ min: 1, max: 10 }),
    overlap_pct: anyBetween(0, 50),
    rotation_deg: anyBetween(0, 360),
  });
  const anyField = fc.record({ widthDeg: anyBetween(0.05, 5), heightDeg: anyBetween(0.05, 5) });
  fc.assert(
    fc.property(anyField, anyGrid, (field, grid) => {
      const { panels } = layOutMosaic(field, grid);
      const overlaps = (a: Panel, b: Panel, sideDeg: number): boolean =>
        100 * (1 - separationDeg(a.centerEqj, b.centerEqj) / sideDeg) >= grid.overlap_pct - 1e-6 &&
        [a, b].every((panel) => covers(panel, normalize(addScaled(a.centerEqj, b.centerEqj, 1))));
      return panels.every(
        (panel, index) =>
          (panel.col === 1 || overlaps(panel, panels[index - 1]!, field.widthDeg)) &&
          (panel.row === 1 || overlaps(panel, panels[index - grid.cols]!, field.heightDeg)),
      );
    }),
  );
});
