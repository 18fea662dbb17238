import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { addScaled, dot, normalize } from '@/astro/vector';

import { screenPointThrough } from '../corners';
import type { Lettering, Word } from '../lettering';
import { scaledSizePt } from '../lettering';
import { FRAMING_SKSL, FramingMeshes } from '../meshes/framing-meshes';
import type { PlacedPatch } from '../placement';
import { drawOnFaces, screenPointOf } from '../placement';
import { leastGap, squareAround } from '../rects';
import type { Framing, ScreenRect } from '../scene';
import { BLEND_SOURCE, colorOf, ShaderPaint, strokePaint } from '../skia-tools';
import type { SkiaApi, View } from '../view';
import type { DrawnSky } from './star-field';

/** Numbers shrink with their panels, down to the least size. */
const NUMBER_SIZE_PT = { full: 12, least: 7 };
const NUMBER_SHARE_OF_PITCH = 0.6;
const PLATE_RADIUS_PER_SIZE = 0.75;
const KEPT_FREE_PER_SIZE = 0.8;
const CROSS_ARM_PT = 6;

/** 0 when there is no room for numbers. */
function numberSizePt({ scene, camera }: View, pitchRad: number): number {
  const roomPt = Math.floor(NUMBER_SHARE_OF_PITCH * pitchRad * camera.focalPt);
  return roomPt < NUMBER_SIZE_PT.least
    ? 0
    : Math.min(scaledSizePt(NUMBER_SIZE_PT.full, scene), roomPt);
}

/** Camera frames and mosaic panels, with their numbers, centre and top, on the stars' patches. */
export class Frames {
  private readonly shader: ShaderPaint;
  private readonly paint: SkPaint;
  private meshes: FramingMeshes | null = null;

  constructor(
    private readonly skia: SkiaApi,
    private readonly lettering: Lettering,
  ) {
    this.shader = new ShaderPaint(skia, FRAMING_SKSL);
    this.paint = strokePaint(skia, 1.2);
  }

  /** Returns the rectangles that labels must leave free. */
  draw(canvas: SkCanvas, view: View, { placed, cut }: DrawnSky, framing: Framing): ScreenRect[] {
    const { scene, camera } = view;
    if (!this.meshes?.serves(framing, cut)) {
      this.meshes?.dispose();
      this.meshes = new FramingMeshes(this.skia, framing, cut);
    }
    const { meshes } = this;
    const sizePt = numberSizePt(view, meshes.pitchRad);
    const zoom = camera.focalPt / cut.focalPt;
    const paint = this.shader.with([...scene.palette.marker, zoom, PLATE_RADIUS_PER_SIZE * sizePt]);
    const words: Word[] = [];
    const sidePt = KEPT_FREE_PER_SIZE * sizePt;
    const covered = placed.filter(({ patch }) => meshes.pieceIn(patch).vertices);
    drawOnFaces(canvas, covered, (index) => {
      const { patch, screenFromFace } = covered[index]!;
      const { vertices, numbers } = meshes.pieceIn(patch);
      canvas.drawVertices(vertices!, BLEND_SOURCE, paint);
      for (let i = 0; sizePt > 0 && i < numbers.length; i++) {
        const { word, a, b } = numbers[i]!;
        const middle = screenPointThrough(screenFromFace, a, b);
        word.x = middle.x - sidePt / 2;
        word.y = middle.y - sidePt / 2;
        word.width = word.height = sidePt;
        words.push(word);
      }
    });
    this.lettering.writeMany(canvas, words, sizePt, scene.palette.marker);
    this.drawCenterAndTop(canvas, view, placed, framing, words);
    return words;
  }

  private drawCenterAndTop(
    canvas: SkCanvas,
    view: View,
    placed: PlacedPatch[],
    { panels, centerEqj, upEqj }: Framing,
    numberRects: ScreenRect[],
  ): void {
    const center = screenPointOf(view, placed, centerEqj);
    if (!center) return;
    const { paint } = this;
    paint.setColor(colorOf(view.scene.palette.marker, 0.9));
    const cross = squareAround(center, CROSS_ARM_PT);
    if (leastGap(cross, numberRects, 0) >= 0) {
      canvas.drawLine(cross.x, center.y, cross.x + cross.width, center.y, paint);
      canvas.drawLine(center.x, cross.y, center.x, cross.y + cross.height, paint);
    }
    // A roof over the middle of the top edge.
    const topLeftEqj = panels[0]!.cornersEqj[0];
    const rise = dot(topLeftEqj, upEqj) / dot(topLeftEqj, centerEqj);
    const top = screenPointOf(view, placed, normalize(addScaled(centerEqj, upEqj, rise)));
    if (!top) return;
    const reach = Math.hypot(top.x - center.x, top.y - center.y) / 7 || 1;
    const x = (top.x - center.x) / reach;
    const y = (top.y - center.y) / reach;
    for (const side of [-1, 1]) {
      canvas.drawLine(top.x + side * y, top.y - side * x, top.x + 1.4 * x, top.y + 1.4 * y, paint);
    }
  }
}
