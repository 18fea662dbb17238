import type { SkCanvas } from '@shopify/react-native-skia';

import { apparentEnuFromEqj } from '@/astro/apparent';
import type { Vec3 } from '@/astro/vector';
import { clamp, dot } from '@/astro/vector';
import { cellContaining } from '@/catalog/cube-grid';

import { project } from '../camera';
import type { Patch } from '../patches';
import {
  levelAt,
  patchesNear,
  patchKey,
  patchPoint,
  screenFromCorners,
  WIDEST_LEVEL,
} from '../patches';
import { fadeToward, ramp } from '../ramp';
import type { ScreenPoint } from '../scene';
import { BLEND_ADD, BLEND_SOURCE, ShaderPaint } from '../skia-tools';
import type { SkiaApi, View } from '../view';
import type { MeshCache } from './mesh-cache';
import type { MeshCut, PatchMesh } from './patch-mesh';
import { meshCutOf } from './patch-mesh';
import { SPRITE_SKSL } from './sprite-shader';

/** Shares of a frame's time that go to building meshes. */
const BUILD_SHARE = 0.06;
/** While the view has holes, filling them matters more than the frame rate. */
const CATCH_UP_SHARE = 0.14;
/** Patches are made ready this far round the view, as a share of its radius. */
const LOOK_AHEAD = 0.3;
const MAX_REFRACTION_RAD = 0.015;
const TWINKLE_DEPTH = 0.3;

interface Placed {
  patch: Patch;
  matrix: number[];
}

/** The constellation that lights up, by its place in the catalog. */
export interface LitFigure {
  index: number;
  amount: number;
}

/** Stars, constellation lines and boundaries: one kept mesh and one matrix per patch. */
export class StarField {
  /** More frames are needed to finish building or fading. */
  busy = false;
  private readonly sprites: ShaderPaint;
  private readonly placed = new Map<number, Placed>();
  private readonly nearby = new Map<
    number,
    { centerEqj: Vec3; radiusRad: number; patches: Patch[] }
  >();
  private level = WIDEST_LEVEL;
  private shownDepthMag = 0;
  private groundHides = false;
  private twinklePhaseRad = 0;

  constructor(
    skia: SkiaApi,
    private readonly meshes: MeshCache,
  ) {
    this.sprites = new ShaderPaint(skia, SPRITE_SKSL, BLEND_ADD);
  }

  draw(canvas: SkCanvas, view: View, lit: LitFigure, groundHides: boolean): void {
    this.groundHides = groundHides;
    const wantedLevel = levelAt(view.camera.fovDeg);
    const wanted = this.place(view, wantedLevel);
    this.busy = this.build(view, wantedLevel, wanted);
    const ready = (placed: Placed[]): boolean =>
      placed.every(({ patch }) => this.meshes.get(patch));

    // Both levels give the same picture where they meet, so the change waits for a whole view.
    let shown = wanted;
    if (wantedLevel !== this.level) {
      if (wantedLevel < this.level || ready(wanted)) {
        this.level = wantedLevel;
        for (const { patch } of wanted) {
          const mesh = this.meshes.get(patch);
          if (mesh) mesh.opacity = 1;
        }
      } else shown = this.place(view, this.level);
    }

    const cut = meshCutOf(this.level, view.scene);
    this.shownDepthMag = Math.min(
      cut.depthMag,
      Math.min(this.shownDepthMag, view.fadeOutMag) + view.stepMs / 40,
    );
    if (this.shownDepthMag < Math.min(cut.depthMag, view.fadeOutMag)) this.busy = true;
    const paint = this.sprites.with(this.uniforms(view, cut, lit));
    this.placed.clear();
    for (const placed of shown) {
      const mesh = this.meshes.get(placed.patch);
      if (!mesh?.vertices) continue;
      this.placed.set(placed.patch.key, placed);
      const fading = mesh.opacity < 1;
      if (fading) {
        mesh.opacity = fadeToward(mesh.opacity, 1, view.stepMs);
        paint.setAlphaf(mesh.opacity);
        this.busy = true;
      }
      canvas.save();
      canvas.concat(placed.matrix);
      canvas.drawVertices(mesh.vertices, BLEND_SOURCE, paint);
      canvas.restore();
      if (fading) paint.setAlphaf(1);
    }
  }

  /** Where a J2000 direction is drawn: through its patch's matrix, so that it lands on the star. */
  screenPointOf(view: View, eqj: Vec3): ScreenPoint | null {
    const placed = this.placed.get(patchKey(cellContaining(eqj, this.level)));
    if (!placed) return project(view.camera, apparentEnuFromEqj(view.frame, eqj));
    const { x, y } = patchPoint(placed.patch, eqj);
    const m = placed.matrix;
    const w = m[6]! * x + m[7]! * y + m[8]!;
    return { x: (m[0]! * x + m[1]! * y + m[2]!) / w, y: (m[3]! * x + m[4]! * y + m[5]!) / w };
  }

  shownStars(): PatchMesh['stars'][] {
    return [...this.placed.values()].flatMap(({ patch }) => this.meshes.get(patch)?.stars ?? []);
  }

  private patchesAround({ centerEqj, radiusRad }: View, level: number): Patch[] {
    const kept = this.nearby.get(level);
    const stillGood =
      kept &&
      Math.abs(radiusRad / kept.radiusRad - 1) < LOOK_AHEAD / 4 &&
      dot(kept.centerEqj, centerEqj) > Math.cos((radiusRad * LOOK_AHEAD) / 3);
    if (stillGood) return kept.patches;
    const patches = patchesNear(centerEqj, radiusRad * (1 + LOOK_AHEAD), level);
    this.nearby.set(level, { centerEqj, radiusRad, patches });
    return patches;
  }

  private place(view: View, level: number): Placed[] {
    const placed: Placed[] = [];
    for (const patch of this.patchesAround(view, level)) {
      if (dot(patch.centerEqj, view.centerEqj) < Math.cos(1.1 * view.radiusRad + patch.radiusRad))
        continue;
      const sinAlt = dot(view.frame.enuFromEqj[2], patch.centerEqj);
      if (this.groundHides && sinAlt < -patch.radiusRad - MAX_REFRACTION_RAD) continue;
      const matrix = screenFromCorners(view, patch.cornersEqj);
      if (matrix) placed.push({ patch, matrix });
    }
    return placed;
  }

  /** Builds what is in view first, then its surroundings, then the next wider level. */
  private build(view: View, level: number, inView: Placed[]): boolean {
    const hasHoles = inView.some(({ patch }) => !this.meshes.get(patch));
    const deadlineMs = performance.now() + view.stepMs * (hasHoles ? CATCH_UP_SHARE : BUILD_SHARE);
    const years = view.frame.yearsSinceJ2000;
    const cut = meshCutOf(level, view.scene);
    for (;;) {
      for (const { patch } of inView) this.meshes.want(patch, cut, years);
      if (!hasHoles) {
        for (const patch of this.patchesAround(view, level)) this.meshes.want(patch, cut, years);
        if (level > WIDEST_LEVEL) {
          const widerCut = meshCutOf(level - 1, view.scene);
          for (const patch of this.patchesAround(view, level - 1))
            this.meshes.want(patch, widerCut, years);
        }
      }
      if (!this.meshes.work(deadlineMs)) return hasHoles && !this.meshes.building;
      if (performance.now() > deadlineMs) return true;
    }
  }

  private uniforms(view: View, cut: MeshCut, lit: LitFigure): number[] {
    const { scene, camera, frame } = view;
    this.twinklePhaseRad = (this.twinklePhaseRad + view.stepMs / 1000) % (2 * Math.PI);
    const altRad = Math.asin(clamp(camera.viewFromEnu[2][2], -1, 1));
    const sinAlt = (offsetRad: number): number =>
      Math.sin(clamp(altRad + offsetRad, 0, Math.PI / 2));
    const lineOpacity = scene.lines
      ? 0.4 * (1 - 0.45 * view.lighting.day) * (0.45 + 0.55 * ramp(camera.fovDeg, 2, 20))
      : 0;
    return [
      ...view.centerEqj,
      ...frame.enuFromEqj[2],
      sinAlt(-view.radiusRad),
      sinAlt(view.radiusRad),
      camera.bend,
      Math.min(view.fadeOutMag, this.shownDepthMag),
      view.contrast,
      cut.fadeOutMag,
      cut.contrast,
      camera.focalPt / cut.focalPt,
      view.hasAir && scene.twinkle ? TWINKLE_DEPTH : 0,
      this.twinklePhaseRad,
      Number(scene.nightMode),
      ...scene.palette.figure,
      lineOpacity,
      ...scene.palette.boundary,
      0.6 * lineOpacity,
      lit.index,
      lit.amount,
    ];
  }
}
