import type { SkCanvas, SkFont, SkPaint, SkTextBlob, SkTypeface } from '@shopify/react-native-skia';

import type { AssetReader } from '@/catalog/asset-reader';

import type { Rgb, Scene, ScreenPoint, ScreenRect } from './scene';
import { colorOf, HINTING_NONE, strokePaint } from './skia-tools';
import type { FileEvents } from './textures';
import type { SkiaApi, View } from './view';

const FONT_PATH = 'fonts/Inter_400Regular.ttf';
const MAX_FONT_SCALE = 2.5;
const MAX_BOXES = 2000;
const LINE_HEIGHT = 1.2;
const BASELINE = 0.8;
/** Dark enough for a contrast of 4.5 with the dimmest ink at the horizon. */
const PLATE_OPACITY = { day: 0.82, afterglow: 0.75, camera: 0.62 };
/** In narrower fields a label can lie on a bright galaxy or nebula, so it gets a dark rim. */
const RIM_BELOW_FOV_DEG = 30;
const RIM_PT = 2.5;
const RIM_OPACITY = 0.62;

export interface TextBox {
  blob: SkTextBlob;
  font: SkFont;
  sizePt: number;
  glyphs: number[];
  /** Of each glyph. */
  advances: number[];
  width: number;
  height: number;
}

/** Text that is moved from frame to frame, because making a hundred anew would slow an interpreter. */
export interface Word extends ScreenRect {
  text: string;
  box: TextBox | null;
}

export const wordOf = (text: string): Word => ({
  x: 0,
  y: 0,
  width: 0,
  height: 0,
  text,
  box: null,
});

/** Left alone, Skia rounds each letter's shape, width and place to whole pixels. */
function evenlySpacedFont(skia: SkiaApi, typeface: SkTypeface, sizePt: number): SkFont {
  const font = skia.Font(typeface, sizePt);
  font.setHinting(HINTING_NONE);
  font.setLinearMetrics(true);
  font.setSubpixel(1 as unknown as boolean); // Phones read a number here, and throw on `true`.
  return font;
}

function boxOf(skia: SkiaApi, text: string, font: SkFont, sizePt: number): TextBox {
  // Not `getTextWidth`: on phones it sums in integers, and so loses up to a point a glyph.
  const glyphs = font.getGlyphIDs(text);
  const advances = font.getGlyphWidths(glyphs);
  const width = advances.reduce((sum, advance) => sum + advance, 0);
  return {
    blob: skia.TextBlob.MakeFromText(text, font),
    font,
    sizePt,
    glyphs,
    advances,
    width,
    height: sizePt * LINE_HEIGHT,
  };
}

/** Text that moves by whole pixels keeps its letters' spacing, and Skia keeps its glyphs' quads. */
const onPixel = (pt: number, { pixelRatio }: Scene): number =>
  Math.round(pt * pixelRatio) / pixelRatio;

export const scaledSizePt = (baseSizePt: number, { fontScale }: Scene): number =>
  baseSizePt * Math.min(fontScale, MAX_FONT_SCALE);

/** Measures and writes text in the bundled font. */
export class Lettering {
  loading = true;
  private typeface: SkTypeface | null = null;
  private readonly sizes = new Map<number, { font: SkFont; boxes: Map<string, TextBox> }>();
  private readonly inks = new Map<Rgb, { paint: SkPaint; opacity: number }>();
  private readonly rim: SkPaint;
  /** Skia copies these, so they are used again. */
  private readonly run = { glyphs: [] as number[], origins: [] as ScreenPoint[] };

  constructor(
    private readonly skia: SkiaApi,
    reader: AssetReader,
    events: FileEvents,
  ) {
    this.rim = strokePaint(skia, RIM_PT);
    this.rim.setStrokeMiter(1);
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
  measure(text: string, sizePt: number): TextBox | null {
    if (!this.typeface) return null;
    let size = this.sizes.get(sizePt);
    if (!size) {
      const font = evenlySpacedFont(this.skia, this.typeface, sizePt);
      this.sizes.set(sizePt, (size = { font, boxes: new Map() }));
    }
    let box = size.boxes.get(text);
    if (!box) {
      if (size.boxes.size > MAX_BOXES) {
        size.boxes.forEach(({ blob }) => blob.dispose());
        size.boxes.clear();
      }
      size.boxes.set(text, (box = boxOf(this.skia, text, size.font, sizePt)));
    }
    return box;
  }

  write(
    canvas: SkCanvas,
    { scene, lighting, camera }: View,
    box: TextBox,
    at: ScreenRect,
    color: Rgb,
    opacity: number,
  ): void {
    const x = onPixel(at.x, scene);
    const baseline = onPixel(at.y + box.height * BASELINE, scene);
    const plate =
      scene.lensFocalPt === null
        ? Math.max(PLATE_OPACITY.day * lighting.day, PLATE_OPACITY.afterglow * lighting.afterglow)
        : PLATE_OPACITY.camera;
    if (plate > 0.03) {
      // A dark plate keeps text readable on a bright sky or camera picture.
      canvas.drawRRect(
        { rect: { x: at.x - 3, y: at.y, width: at.width + 6, height: at.height }, rx: 4, ry: 4 },
        this.paintFor(scene.palette.outline, Math.min(plate, opacity)),
      );
    } else if (camera.fovDeg < RIM_BELOW_FOV_DEG) {
      this.rim.setColor(colorOf(scene.palette.outline, RIM_OPACITY * opacity));
      canvas.drawTextBlob(box.blob, x, baseline, this.rim);
    }
    canvas.drawTextBlob(box.blob, x, baseline, this.paintFor(color, opacity));
  }

  /** Many short words in one draw, each centred in its rectangle. */
  writeMany(canvas: SkCanvas, words: Word[], sizePt: number, color: Rgb): void {
    if (!this.typeface || words.length === 0) return;
    const { glyphs, origins } = this.run;
    let count = 0;
    for (let index = 0; index < words.length; index++) {
      const word = words[index]!;
      if (word.box?.sizePt !== sizePt) word.box = this.measure(word.text, sizePt)!;
      const { glyphs: letters, advances, width, height } = word.box;
      let x = word.x + (word.width - width) / 2;
      const y = word.y + word.height / 2 + height * (BASELINE - 0.5);
      for (let i = 0; i < letters.length; x += advances[i++]!) {
        const origin = (origins[count] ??= { x, y });
        origin.x = x;
        origin.y = y;
        glyphs[count++] = letters[i]!;
      }
    }
    glyphs.length = origins.length = count;
    canvas.drawGlyphs(glyphs, origins, 0, 0, words[0]!.box!.font, this.paintFor(color, 1));
  }

  /** A paint for each colour, so that most labels need no call to set one up. */
  private paintFor(color: Rgb, opacity: number): SkPaint {
    let ink = this.inks.get(color);
    if (!ink) this.inks.set(color, (ink = { paint: this.skia.Paint(), opacity: NaN }));
    if (ink.opacity !== opacity) ink.paint.setColor(colorOf(color, (ink.opacity = opacity)));
    return ink.paint;
  }
}
