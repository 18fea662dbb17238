import * as fc from 'fast-check';

import { SKY_PALETTE } from '@/components/sky-palette';

import { overlaps } from '../rects';
import { Labels } from './labels';

const lettering = {
  measure: (text, sizePt) => ({
    text,
    width: 0.6 * sizePt * text.length,
    height: 1.2 * sizePt,
  }),
  write() {},
};
const RAIL = { x: 0, y: 760, width: 390, height: 84 };
const viewAt = (fontScale) => ({
  stepMs: 16,
  scene: { widthPt: 390, fontScale, palette: SKY_PALETTE },
});
const markAt = (key, x, y) => ({
  key,
  text: 'Betelgeuse',
  ink: 'starName',
  sizePt: 12,
  point: { x, y },
  radiusPt: 3,
  opacity: 1,
});

test('labels never overlap each other or the controls, also while the view zooms out', () => {
  const points = fc.array(
    fc.tuple(fc.integer({ min: -195, max: 195 }), fc.integer({ min: -422, max: 422 })),
    { maxLength: 40, size: 'max' },
  );
  fc.assert(
    fc.property(points, fc.constantFrom(1, 2), (offsets, fontScale) => {
      const labels = new Labels(lettering);
      for (let scale = 1; scale > 0.4; scale -= 0.05) {
        const marks = offsets.map(([x, y], i) => markAt(`${i}`, 195 + x * scale, 422 + y * scale));
        labels.draw(null, viewAt(fontScale), marks, [RAIL]);
        const rects = [RAIL, ...labels.shown.map(({ rect }) => rect)];
        expect(rects.filter((a, i) => rects.slice(0, i).some((b) => overlaps(a, b)))).toEqual([]);
      }
    }),
  );
});

test('the brighter object wins, and the loser fades where it stands', () => {
  const labels = new Labels(lettering);
  const shownAfter = (frames, gapPt) => {
    for (let i = 0; i < frames; i++)
      labels.draw(
        null,
        viewAt(1),
        [markAt('bright', 195, 300), markAt('faint', 195, 300 + gapPt)],
        [],
      );
    return labels.shown.map(({ mark }) => mark.key);
  };
  expect(shownAfter(30, 40)).toEqual(['bright', 'faint']);
  expect(shownAfter(10, 16)).toEqual(['bright', 'faint']);
  expect(shownAfter(10, 16)).toEqual(['bright']);
});

test('a name at the edge slides in, so that it is whole', () => {
  const labels = new Labels(lettering);
  labels.draw(null, viewAt(1), [markAt('left', 2, 300), markAt('right', 388, 300)], []);
  const [left, right] = labels.shown.map(({ rect }) => rect);
  expect(left.x).toBeGreaterThan(0);
  expect(right.x + right.width).toBeLessThan(390);
});
