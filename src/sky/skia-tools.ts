import type {
  BlendMode,
  ClipOp,
  FilterMode,
  FontHinting,
  MipmapMode,
  PaintStyle,
  SkPaint,
  SkRuntimeEffect,
  SkShader,
  TileMode,
  VertexMode,
} from '@shopify/react-native-skia';

import type { Rgb } from './scene';
import type { SkiaApi } from './view';

// Skia's enum values. Importing the enums would load the native binding, which this layer avoids.
export const BLEND_SOURCE = 1 as BlendMode.Src;
export const BLEND_ADD = 12 as BlendMode.Plus;
export const CLIP_INTERSECT = 1 as ClipOp.Intersect;
export const FILTER_LINEAR = 1 as FilterMode.Linear;
export const HINTING_NONE = 0 as FontHinting.None;
export const MIPMAP_NONE = 0 as MipmapMode.None;
export const MIPMAP_LINEAR = 2 as MipmapMode.Linear;
const STROKE = 1 as PaintStyle.Stroke;
export const TILE_CLAMP = 0 as TileMode.Clamp;
export const TILE_REPEAT = 1 as TileMode.Repeat;
export const TRIANGLES = 0 as VertexMode.Triangles;

export const colorOf = (rgb: Rgb, alpha: number): Float32Array =>
  Float32Array.of(rgb[0], rgb[1], rgb[2], alpha);

export function strokePaint(skia: SkiaApi, widthPt: number): SkPaint {
  const paint = skia.Paint();
  paint.setStyle(STROKE);
  paint.setStrokeWidth(widthPt);
  return paint;
}

/** A paint that runs one SkSL program. */
export class ShaderPaint {
  private readonly paint: SkPaint;
  private readonly effect: SkRuntimeEffect;

  constructor(skia: SkiaApi, source: string, blend?: BlendMode) {
    const effect = skia.RuntimeEffect.Make(source);
    if (!effect) throw new Error('A sky shader did not compile.');
    this.effect = effect;
    this.paint = skia.Paint();
    this.paint.setAntiAlias(false);
    if (blend !== undefined) this.paint.setBlendMode(blend);
  }

  /** `uniforms` are in the order of their declaration. */
  with(uniforms: number[], children: SkShader[] = []): SkPaint {
    const shader = this.effect.makeShaderWithChildren(uniforms, children);
    this.paint.setShader(shader);
    shader.dispose(); // The paint holds its own reference.
    return this.paint;
  }
}
