import type { SkCanvas } from '@shopify/react-native-skia';

import { clamp } from '@/astro/vector';

import type { Lettering } from '../lettering';
import { scaledSizePt } from '../lettering';
import type { Mark } from '../marks';
import { fadeToward } from '../ramp';
import { leastGap } from '../rects';
import type { ScreenRect } from '../scene';
import type { View } from '../view';

/** A label needs more room to appear than to stay, so that it does not flicker. */
const GAP_TO_APPEAR_PT = 9;
const GAP_TO_STAY_PT = 4;
const EDGE_MARGIN_PT = 4;

export interface ShownLabel {
  mark: Mark;
  rect: ScreenRect;
}

/** Names. A label keeps its place under its object; the loser of a clash fades. */
export class Labels {
  busy = false;
  shown: ShownLabel[] = [];
  private opacities = new Map<Mark['key'], number>();

  constructor(private readonly lettering: Lettering) {}

  /** `marks` come in order of rank. */
  draw(canvas: SkCanvas, view: View, marks: Mark[], obstacles: readonly ScreenRect[]): void {
    const { scene } = view;
    const winners = obstacles.slice();
    const losers: ScreenRect[] = [];
    const opacities = new Map<Mark['key'], number>();
    this.busy = false;
    this.shown = [];
    for (const mark of marks) {
      const box = mark.text && this.lettering.measure(mark.text, scaledSizePt(mark.sizePt, scene));
      if (!box) continue;
      const { width, height } = box;
      const centeredX = mark.point.x - width / 2;
      // At the screen's edge an object's name slides along under it, and a constellation's fades.
      const x = clamp(centeredX, EDGE_MARGIN_PT, scene.widthPt - EDGE_MARGIN_PT - width);
      const rect =
        mark.radiusPt === null
          ? { x: centeredX, y: mark.point.y - height / 2, width, height }
          : { x, y: mark.point.y + mark.radiusPt + 2, width, height };
      const roomPt = leastGap(rect, winners, GAP_TO_APPEAR_PT);
      if (roomPt < 0 || leastGap(rect, losers, 0) < 0) continue;

      const before = this.opacities.get(mark.key) ?? 0;
      const wins = rect.x === x && roomPt >= (before > 0 ? GAP_TO_STAY_PT : GAP_TO_APPEAR_PT);
      const opacity = wins && before === 1 ? 1 : fadeToward(before, Number(wins), view.stepMs);
      if (wins) winners.push(rect);
      if (opacity <= 0) continue;
      if (!wins) losers.push(rect);
      if (opacity < 1) this.busy = true;
      opacities.set(mark.key, opacity);
      this.shown.push({ mark, rect });
      this.lettering.write(
        canvas,
        view,
        box,
        rect,
        scene.palette[mark.ink],
        opacity * mark.opacity,
      );
    }
    this.opacities = opacities;
  }
}
