import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { clamp, RAD_PER_DEG } from '@/astro/vector';

import type { LitFigure } from '../lit-figure';
import type { MeshCache } from '../meshes/mesh-cache';
import type { MeshCut } from '../meshes/mesh-cut';
import { MeshSupply } from '../meshes/mesh-supply';
import type { PatchMesh } from '../meshes/patch-mesh';
import { SPRITE_SKSL } from '../meshes/sprite-shader';
import { levelAt, WIDEST_LEVEL, widestFovDegOf } from '../patches';
import type { PlacedPatch } from '../placement';
import { drawOnFaces, placePatches } from '../placement';
import { fadeToward, ramp } from '../ramp';
import { rectOf } from '../rects';
import { BLEND_ADD, BLEND_SOURCE, CLIP_INTERSECT, ShaderPaint } from '../skia-tools';
import type { SkiaApi, View } from '../view';

const WAITING_ZOOM = 1.3;
const TWINKLE_DEPTH = 0.3;
/** The stars that a deeper level adds come in at this pace. */
const MS_PER_MAG = 40;

/** The patches of a frame. `meshes` runs beside `placed`; a wider one may stand in, or none. */
export interface DrawnSky {
  cut: MeshCut;
  placed: PlacedPatch[];
  meshes: (PatchMesh | undefined)[];
}

/** Stars, Messier symbols, constellation lines and boundaries: one kept mesh per patch. */
export class StarField {
  /** More frames are needed to finish building or fading. */
  busy = false;
  private readonly sprites: ShaderPaint;
  private readonly supply: MeshSupply;
  /** By patch. A mesh that comes too late fades in, as its stand-in fades out. */
  private lateOpacities = new Map<number, number>();
  private level = WIDEST_LEVEL;
  private shownDepthMag = 0;
  private twinklePhaseRad = 0;

  constructor(
    skia: SkiaApi,
    private readonly cache: MeshCache,
  ) {
    this.sprites = new ShaderPaint(skia, SPRITE_SKSL, BLEND_ADD);
    this.supply = new MeshSupply(cache);
  }

  draw(canvas: SkCanvas, view: View, lit: LitFigure, groundHides: boolean): DrawnSky {
    const placed = this.place(view, groundHides);
    const cut = this.supply.cutOf(view, this.level);
    this.shownDepthMag = Math.min(
      cut.depthMag,
      Math.min(this.shownDepthMag, view.fadeOutMag) + view.stepMs / MS_PER_MAG,
    );
    if (this.shownDepthMag < Math.min(cut.depthMag, view.fadeOutMag)) this.busy = true;

    this.twinklePhaseRad = (this.twinklePhaseRad + view.stepMs / 1000) % (2 * Math.PI);

    let paint: SkPaint;
    let paintCut: MeshCut | undefined;
    const drawMesh = ({ vertices, cut: meshCut }: PatchMesh, opacity: number): void => {
      if (!vertices) return;
      if (meshCut !== paintCut) paint = this.sprites.with(this.uniforms(view, meshCut, lit));
      paintCut = meshCut;
      if (opacity < 1) paint.setAlphaf(opacity);
      canvas.drawVertices(vertices, BLEND_SOURCE, paint);
      if (opacity < 1) paint.setAlphaf(1);
    };

    const meshes: DrawnSky['meshes'] = [];
    const lateBefore = this.lateOpacities;
    const late = (this.lateOpacities = new Map<number, number>());
    drawOnFaces(canvas, placed, (index) => {
      const { patch } = placed[index]!;
      const own = (meshes[index] = this.cache.get(patch, this.level));
      const before = lateBefore.get(patch.key);
      if (own && before === undefined) return drawMesh(own, 1);
      const opacity = own ? fadeToward(before!, 1, view.stepMs) : 0;
      if (opacity < 1) late.set(patch.key, opacity);
      if (own) {
        drawMesh(own, opacity);
        this.busy = true;
      }
      const standIn = this.cache.standInFor(patch, this.level);
      if (!standIn) return;
      meshes[index] ??= standIn;
      canvas.save();
      canvas.clipRect(rectOf(patch.bounds), CLIP_INTERSECT, false);
      drawMesh(standIn, 1 - opacity);
      canvas.restore();
    });
    return { cut, placed, meshes };
  }

  /** Builds toward the level that suits the field, and places the level that can be shown. */
  private place(view: View, groundHides: boolean): PlacedPatch[] {
    const placeLevel = (level: number): ReturnType<typeof placePatches> =>
      placePatches(view, this.supply.patchesAround(view, level), groundHides);
    const wantedLevel = levelAt(view.camera.fovDeg);
    const { inView, placed } = placeLevel(wantedLevel);
    this.busy = this.supply.build(view, wantedLevel, inView);
    // Standing in costs a clip for each patch, so a deeper level first has a while to become whole.
    const overdue = view.camera.fovDeg < widestFovDegOf(this.level + 1) / WAITING_ZOOM;
    if (
      wantedLevel <= this.level ||
      overdue ||
      inView.every((patch) => this.cache.get(patch, wantedLevel))
    ) {
      this.level = wantedLevel;
    }
    return this.level === wantedLevel ? placed : placeLevel(this.level).placed;
  }

  private uniforms(view: View, cut: MeshCut, lit: LitFigure): number[] {
    const { scene, camera, frame } = view;
    const altRad = Math.asin(clamp(camera.viewFromEnu[2][2], -1, 1));
    const sinAlt = (offsetRad: number): number =>
      Math.sin(clamp(altRad + offsetRad, 0, Math.PI / 2));
    const lineOpacity = scene.lines
      ? 0.4 * (1 - 0.45 * view.lighting.day) * (0.45 + 0.55 * ramp(camera.fovDeg, 2, 20))
      : 0;
    // prettier-ignore
    return [
      ...view.centerEqj, camera.bend,
      ...frame.enuFromEqj[2], Number(scene.nightMode),
      Math.min(view.fadeOutMag, this.shownDepthMag), view.contrast, lit.index, lit.amount,
      cut.fadeOutMag, cut.contrast, camera.focalPt / cut.focalPt, camera.focalPt * RAD_PER_DEG / 60,
      view.hasAir && scene.twinkle ? TWINKLE_DEPTH : 0, this.twinklePhaseRad,
      sinAlt(-view.radiusRad), sinAlt(view.radiusRad),
      ...scene.palette.figure, lineOpacity,
      ...scene.palette.boundary, 0.6 * lineOpacity,
      ...scene.palette.deepSky, 0.7,
    ];
  }
}
