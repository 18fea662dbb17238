import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { RAD_PER_DEG } from '@/astro/vector';

import type { Lettering } from '../lettering';
import type { Mark } from '../marks';
import { SYMBOL_RADIUS_PT } from '../marks';
import { fadeToward, ramp } from '../ramp';
import { overlaps, squareAround } from '../rects';
import type { ScreenRect } from '../scene';
import { colorOf, strokePaint } from '../skia-tools';
import type { SkiaApi, View } from '../view';

/** A label needs more room to appear than to stay, so that it does not flicker. */
const GAP_TO_APPEAR_PT = 9;
const GAP_TO_STAY_PT = 4;

export interface ShownLabel {
  mark: Mark;
  rect: ScreenRect;
}

function anyOverlap(rect: ScreenRect, others: readonly ScreenRect[], gapPt: number): boolean {
  for (let i = 0; i < others.length; i++) if (overlaps(rect, others[i]!, gapPt)) return true;
  return false;
}

/** Names and Messier symbols. A label keeps its place under its object; the loser of a clash fades. */
export class Labels {
  busy = false;
  shown: ShownLabel[] = [];
  private opacities = new Map<string, number>();
  private readonly symbolPaint: SkPaint;

  constructor(
    skia: SkiaApi,
    private readonly lettering: Lettering,
  ) {
    this.symbolPaint = strokePaint(skia, 1);
  }

  /** `marks` come in order of rank. */
  draw(canvas: SkCanvas, view: View, marks: Mark[], obstacles: readonly ScreenRect[]): void {
    const { scene } = view;
    const winners = obstacles.slice();
    const drawn = obstacles.slice();
    const opacities = new Map<string, number>();
    this.busy = false;
    this.shown = [];
    for (const mark of marks) {
      if (mark.messier) this.drawSymbol(canvas, view, mark, mark.messier);
      const box = mark.text && this.lettering.measure(mark.text, mark.sizePt, scene);
      if (!box) continue;
      const rect = {
        x: mark.point.x - box.width / 2,
        y: mark.point.y + (mark.radiusPt === null ? -box.height / 2 : mark.radiusPt + 2),
        width: box.width,
        height: box.height,
      };
      const before = this.opacities.get(mark.key) ?? 0;
      const gapPt = before > 0 ? GAP_TO_STAY_PT : GAP_TO_APPEAR_PT;
      const fits = rect.x > gapPt - 4 && rect.x + rect.width < scene.widthPt + 4 - gapPt;
      if (anyOverlap(rect, drawn, 0)) continue;
      const wins = fits && !anyOverlap(rect, winners, gapPt);
      if (wins) winners.push(rect);

      const opacity = fadeToward(before, Number(wins), view.stepMs);
      if (opacity <= 0) continue;
      if (opacity < 1) this.busy = true;
      opacities.set(mark.key, opacity);
      drawn.push(rect);
      this.shown.push({ mark, rect });
      this.lettering.write(
        canvas,
        box,
        rect,
        scene.palette[mark.ink],
        opacity * mark.opacity,
        view,
      );
    }
    this.opacities = opacities;
  }

  /** The atlas signs: an oval, a crossed circle, a circle, a square, a ringed dot. */
  private drawSymbol(
    canvas: SkCanvas,
    view: View,
    { point, opacity }: Mark,
    messier: NonNullable<Mark['messier']>,
  ): void {
    const truePt = (messier.majorArcmin / 120) * RAD_PER_DEG * view.camera.focalPt;
    const share = ramp(truePt, 20, 9);
    if (share === 0) return;
    const { x, y } = point;
    const r = SYMBOL_RADIUS_PT;
    const paint = this.symbolPaint;
    paint.setColor(colorOf(view.scene.palette.deepSky, 0.7 * opacity * share));
    if (messier.type === 'galaxy') {
      canvas.drawOval({ x: x - 1.3 * r, y: y - 0.65 * r, width: 2.6 * r, height: 1.3 * r }, paint);
    } else if (messier.type === 'nebula') {
      canvas.drawRect(squareAround(point, 0.9 * r), paint);
    } else {
      canvas.drawCircle(x, y, r, paint);
      if (messier.type === 'planetary') canvas.drawCircle(x, y, r / 3, paint);
      if (messier.type === 'globular') {
        canvas.drawLine(x - r, y, x + r, y, paint);
        canvas.drawLine(x, y - r, x, y + r, paint);
      }
    }
  }
}
