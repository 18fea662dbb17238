import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { apparentEnuOf } from '@/astro/apparent';
import { clamp } from '@/astro/vector';
import type { SkyObject } from '@/catalog/sky-object';

import { isOnScreen } from '../camera';
import { arrowToward } from '../guidance';
import type { Lettering } from '../lettering';
import { scaledSizePt } from '../lettering';
import type { PlacedPatch } from '../placement';
import { screenPointOfLocus } from '../placement';
import { squareAround } from '../rects';
import type { ScreenRect } from '../scene';
import { colorOf, strokePaint } from '../skia-tools';
import { TICK_PT } from '../symbol-look';
import type { SkiaApi, View } from '../view';
import type { DrawnBody } from './bodies';

const DIRECTIONS = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
] as const;

/** The ring on the chosen object, the ticks on the target and the arrow that leads to it. */
export class Pointers {
  /** The arrow's words, or null while it is hidden. */
  caption: string | null = null;
  distanceDeg = 0;
  private readonly thin: SkPaint;
  private readonly bold: SkPaint;

  constructor(
    skia: SkiaApi,
    private readonly lettering: Lettering,
  ) {
    this.thin = strokePaint(skia, 1.3);
    this.bold = strokePaint(skia, 3.5);
  }

  /** Returns the rectangles that labels must leave free. */
  draw(canvas: SkCanvas, view: View, placed: PlacedPatch[], bodies: DrawnBody[]): ScreenRect[] {
    const { scene } = view;
    this.caption = null;
    if (!scene.selected && !scene.target) return [];
    this.thin.setColor(colorOf(scene.palette.marker, 0.9));
    if (scene.selected) this.ring(canvas, view, scene.selected, placed, bodies);
    if (!scene.target) return [];
    if (scene.target.id !== scene.selected?.id && !scene.framing)
      this.ring(canvas, view, scene.target, placed, bodies);

    const targetEnu = apparentEnuOf(scene.target.locus, view.frame);
    const arrow = scene.framing ? null : arrowToward(view.camera, targetEnu, scene.obstacles);
    this.distanceDeg = arrow?.distanceDeg ?? 0;
    if (!arrow) return [];
    const { tip, heading } = arrow;
    this.bold.setColor(colorOf(scene.palette.marker, 1));
    for (const side of [-1, 1]) {
      const wingX = tip.x - 12 * heading.x + side * 10 * heading.y;
      canvas.drawLine(
        tip.x,
        tip.y,
        wingX,
        tip.y - 12 * heading.y - side * 10 * heading.x,
        this.bold,
      );
    }
    canvas.drawLine(
      tip.x + heading.x,
      tip.y + heading.y,
      tip.x - 24 * heading.x,
      tip.y - 24 * heading.y,
      this.bold,
    );

    const below = scene.site && targetEnu[2] < 0 ? ', below horizon' : '';
    this.caption = `${scene.target.name} ${arrow.distanceDeg.toFixed(arrow.distanceDeg < 3 ? 1 : 0)}°${below}`;
    const box = this.lettering.measure(this.caption, scaledSizePt(13, scene));
    if (!box) return [];
    const { width, height } = box;
    const rect = {
      x: clamp(tip.x - heading.x * (32 + width / 2) - width / 2, 4, scene.widthPt - width - 4),
      y: tip.y - heading.y * (32 + height / 2) - height / 2,
      width,
      height,
    };
    this.lettering.write(canvas, view, box, rect, scene.palette.marker, 1);
    return [rect, squareAround({ x: tip.x - 12 * heading.x, y: tip.y - 12 * heading.y }, 12)];
  }

  private ring(
    canvas: SkCanvas,
    view: View,
    { id, kind, locus }: SkyObject,
    placed: PlacedPatch[],
    bodies: DrawnBody[],
  ): void {
    if (kind === 'constellation') return; // Its figure lights up instead.
    const point = screenPointOfLocus(view, placed, locus);
    if (!point || !isOnScreen(view.camera, point)) return;
    const radiusPt = bodies.find((body) => body.id === id)?.radiusPt ?? 3;
    const innerPt = radiusPt + TICK_PT.from;
    const outerPt = radiusPt + TICK_PT.to;
    for (const [x, y] of DIRECTIONS) {
      const dx = (x - y) * Math.SQRT1_2;
      const dy = (x + y) * Math.SQRT1_2;
      canvas.drawLine(
        point.x + dx * innerPt,
        point.y + dy * innerPt,
        point.x + dx * outerPt,
        point.y + dy * outerPt,
        this.thin,
      );
    }
  }
}
