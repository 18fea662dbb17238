import type { PointMode, SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { apparentEnuFromEqj } from '@/astro/apparent';
import type { Vec3 } from '@/astro/vector';
import { addScaled, clamp, dot, normalize, RAD_PER_DEG, separationDeg } from '@/astro/vector';

import { isOnScreen, project } from '../camera';
import type { Lettering } from '../lettering';
import type { Framing, ScreenPoint } from '../scene';
import { colorOf, strokePaint } from '../skia-tools';
import type { SkiaApi, View } from '../view';

const LINE_PAIRS = 1 as PointMode.Lines;
/** Great circles curve at wide fields, so longer edges are drawn in steps. */
const MAX_STEP_DEG = 4;
const MIN_NUMBERED_PANEL_PT = 30;

/** Camera frames and mosaic panels, with their numbers, centre and top. */
export class Frames {
  private readonly paint: SkPaint;

  constructor(
    skia: SkiaApi,
    private readonly lettering: Lettering,
  ) {
    this.paint = strokePaint(skia, 1.2);
  }

  draw(canvas: SkCanvas, view: View, { panels, centerEqj, upEqj }: Framing): void {
    const { scene, camera, frame } = view;
    const place = (eqj: Vec3): ScreenPoint | null =>
      project(camera, apparentEnuFromEqj(frame, eqj));
    const pairs: ScreenPoint[] = [];
    const join = (from: ScreenPoint | null, to: ScreenPoint | null): void => {
      if (from && to) pairs.push(from, to);
    };
    const first = panels[0]!.cornersEqj;
    const edgesDeg = [separationDeg(first[0], first[1]), separationDeg(first[1], first[2])];
    const steps = clamp(
      Math.ceil(Math.max(...edgesDeg) / MAX_STEP_DEG),
      1,
      panels.length > 9 ? 6 : 32,
    );
    const numbered =
      panels.length > 1 &&
      Math.min(...edgesDeg) * RAD_PER_DEG * camera.focalPt > MIN_NUMBERED_PANEL_PT;
    let topEqj = first[0];

    panels.forEach(({ cornersEqj, centerEqj: panelCenterEqj }, index) => {
      let last = place(cornersEqj[3]);
      for (let side = 0; side < 4; side++) {
        const fromEqj = cornersEqj[(side + 3) % 4]!;
        const toEqj = cornersEqj[side]!;
        for (let step = 1; step <= steps; step++) {
          const next = place(
            step === steps ? toEqj : normalize(addScaled(fromEqj, toEqj, step / (steps - step))),
          );
          join(last, next);
          last = next;
        }
      }
      if (dot(cornersEqj[0], upEqj) > dot(topEqj, upEqj)) topEqj = cornersEqj[0];
      const point = numbered ? place(panelCenterEqj) : null;
      const box =
        point && isOnScreen(camera, point) && this.lettering.measure(`${index + 1}`, 12, scene);
      if (!box) return;
      const { width, height } = box;
      this.lettering.write(
        canvas,
        box,
        { x: point.x - width / 2, y: point.y - height / 2, width, height },
        scene.palette.marker,
        1,
        view,
      );
    });

    const center = place(centerEqj);
    if (center && !numbered) {
      join({ x: center.x - 6, y: center.y }, { x: center.x + 6, y: center.y });
      join({ x: center.x, y: center.y - 6 }, { x: center.x, y: center.y + 6 });
    }
    // A roof over the middle of the top edge.
    const top = place(
      normalize(addScaled(centerEqj, upEqj, dot(topEqj, upEqj) / dot(topEqj, centerEqj))),
    );
    if (center && top) {
      const reach = Math.hypot(top.x - center.x, top.y - center.y) / 7 || 1;
      const x = (top.x - center.x) / reach;
      const y = (top.y - center.y) / reach;
      const peak = { x: top.x + 1.4 * x, y: top.y + 1.4 * y };
      join({ x: top.x + y, y: top.y - x }, peak);
      join({ x: top.x - y, y: top.y + x }, peak);
    }
    if (pairs.length === 0) return;
    this.paint.setColor(colorOf(scene.palette.marker, 0.9));
    canvas.drawPoints(LINE_PAIRS, pairs, this.paint);
  }
}
