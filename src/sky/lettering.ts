import type { SkCanvas, SkFont, SkPaint, SkTypeface } from '@shopify/react-native-skia';

import type { AssetReader } from '@/catalog/asset-reader';

import type { Rgb, Scene, ScreenRect } from './scene';
import { colorOf } from './skia-tools';
import type { FileEvents } from './textures';
import type { SkiaApi, View } from './view';

const FONT_PATH = 'fonts/Inter_400Regular.ttf';
const MAX_FONT_SCALE = 2.5;
const LINE_HEIGHT = 1.2;
const BASELINE = 0.8;

export interface TextBox {
  text: string;
  font: SkFont;
  width: number;
  height: number;
}

/** Not `getTextWidth`: on phones it sums in integers, and so loses up to a point a glyph. */
const widthPtOf = (text: string, font: SkFont): number =>
  font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);

/** Measures and writes text in the bundled font, at the system's font scale. */
export class Lettering {
  loading = true;
  private typeface: SkTypeface | null = null;
  private readonly sizes = new Map<number, { font: SkFont; boxes: Map<string, TextBox> }>();
  private readonly paint: SkPaint;

  constructor(
    private readonly skia: SkiaApi,
    reader: AssetReader,
    events: FileEvents,
  ) {
    this.paint = skia.Paint();
    void reader
      .read(FONT_PATH)
      .then((file) => {
        this.typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(file));
        if (!this.typeface) throw new Error(`${FONT_PATH} is not a font.`);
      })
      .catch(() => events.onFault(FONT_PATH))
      .then(() => {
        this.loading = false;
        events.onLoaded();
      });
  }

  /** Null until the font is there. */
  measure(text: string, baseSizePt: number, scene: Scene): TextBox | null {
    if (!this.typeface) return null;
    const sizePt = baseSizePt * Math.min(scene.fontScale, MAX_FONT_SCALE);
    let size = this.sizes.get(sizePt);
    if (!size)
      this.sizes.set(
        sizePt,
        (size = { font: this.skia.Font(this.typeface, sizePt), boxes: new Map() }),
      );
    let box = size.boxes.get(text);
    if (!box) {
      if (size.boxes.size > 2000) size.boxes.clear();
      box = {
        text,
        font: size.font,
        width: widthPtOf(text, size.font),
        height: sizePt * LINE_HEIGHT,
      };
      size.boxes.set(text, box);
    }
    return box;
  }

  write(
    canvas: SkCanvas,
    box: TextBox,
    at: ScreenRect,
    color: Rgb,
    opacity: number,
    { scene, lighting }: View,
  ): void {
    const baseline = at.y + box.height * BASELINE;
    const plate = scene.lensFocalPt === null ? Math.max(lighting.day, 0.6 * lighting.afterglow) : 1;
    if (plate > 0.05) {
      // A dark plate keeps text readable on a bright sky or camera picture.
      this.paint.setColor(colorOf(scene.palette.outline, 0.55 * plate * opacity));
      canvas.drawRRect(
        { rect: { x: at.x - 3, y: at.y, width: at.width + 6, height: at.height }, rx: 4, ry: 4 },
        this.paint,
      );
    }
    this.paint.setColor(colorOf(color, opacity));
    canvas.drawText(box.text, at.x, baseline, this.paint, box.font);
  }
}
