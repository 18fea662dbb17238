import type { SkCanvas } from '@shopify/react-native-skia';

import { apparentEnuOf } from '@/astro/apparent';
import { constellationAbbrAt } from '@/astro/constellation-at';
import { skyFrameAt } from '@/astro/frames';
import type { AssetReader } from '@/catalog/asset-reader';
import { CONSTELLATIONS } from '@/catalog/constellations';
import type { StarCatalog } from '@/catalog/star-catalog';

import type { Camera, Viewport } from './camera';
import { chartCamera, lensCamera } from './camera';
import { Air } from './layers/air';
import { Bodies } from './layers/bodies';
import { DeepSkyPictures } from './layers/deep-sky';
import { Frames } from './layers/frames';
import { Labels } from './layers/labels';
import { MeshCache } from './layers/mesh-cache';
import { Pointers } from './layers/pointers';
import type { LitFigure } from './layers/star-field';
import { StarField } from './layers/star-field';
import { Lettering } from './lettering';
import type { Mark } from './marks';
import { MarkFinder } from './marks';
import { Navigator } from './navigator';
import type { Pick } from './picking';
import { notableMarkNear, pickAt } from './picking';
import { fadeToward, mix } from './ramp';
import { centerOf } from './rects';
import { restMsAfter } from './rest-time';
import type { Scene, ScreenPoint } from './scene';
import type { FileEvents } from './textures';
import { Textures } from './textures';
import type { SkiaApi, View } from './view';
import { viewOf } from './view';

const IDENTIFY_REACH_PT = 70;
const FIGURE_CHECK_MS = 250;
const RECENTER_MS = 90;

/** Draws a scene layer by layer, and knows what it drew. */
export class SkyRenderer {
  readonly navigator = new Navigator();
  readonly labels: Labels;
  readonly pointers: Pointers;
  /** The last frame. */
  view: View | null = null;
  private readonly meshes: MeshCache;
  private readonly textures: Textures;
  private readonly lettering: Lettering;
  private readonly stars: StarField;
  private readonly pictures: DeepSkyPictures;
  private readonly bodies: Bodies;
  private readonly air: Air;
  private readonly frames: Frames;
  private readonly markFinder = new MarkFinder();
  private readonly lit: LitFigure = { index: -1, amount: 0 };
  private figureAtCenter = '';
  private figureAgeMs = Infinity;
  private marks: Mark[] = [];
  private animating = true;

  constructor(skia: SkiaApi, reader: AssetReader, catalog: StarCatalog, events: FileEvents) {
    this.meshes = new MeshCache(skia, catalog, events.onLoaded);
    this.textures = new Textures(skia, reader, events);
    this.lettering = new Lettering(skia, reader, events);
    this.stars = new StarField(skia, this.meshes);
    this.pictures = new DeepSkyPictures(skia, this.textures);
    this.bodies = new Bodies(skia, this.textures);
    this.air = new Air(skia, this.textures);
    this.frames = new Frames(skia, this.lettering);
    this.labels = new Labels(skia, this.lettering);
    this.pointers = new Pointers(skia, this.lettering, this.stars);
  }

  /** Everything has loaded, and nothing fades or flies. */
  get settled(): boolean {
    return (
      !this.animating && !this.meshes.building && !this.textures.loading && !this.lettering.loading
    );
  }

  private get groundHides(): boolean {
    return this.air.groundOpacity > 0.9;
  }

  /** Returns how long the picture stays good, in milliseconds. */
  draw(canvas: SkCanvas, scene: Scene, stepMs: number): number {
    const frame = skyFrameAt(scene.utcMs, scene.site);
    const { viewport, recentering } = this.viewportOf(scene, stepMs);
    this.navigator.step(stepMs, frame, viewport);
    const view = (this.view = viewOf(scene, frame, this.cameraOf(scene, viewport), stepMs));
    const lighting = this.lightFigure(view);

    // Light is added, so it needs something opaque beneath: black, or a veil over the camera.
    canvas.drawColor(Float32Array.of(0, 0, 0, scene.lensFocalPt === null ? 1 : 0.45));
    this.pictures.draw(canvas, view);
    this.stars.draw(canvas, view, this.lit, this.air.groundOpacity === 1);
    this.bodies.draw(canvas, view);
    this.air.draw(
      canvas,
      view,
      scene.target !== null && apparentEnuOf(scene.target.locus, frame)[2] < 0,
    );
    if (scene.framing) this.frames.draw(canvas, view, scene.framing);
    const taken = this.pointers.draw(canvas, view, this.bodies.drawn);
    this.marks = this.markFinder.find(view, this.stars, this.bodies.drawn, this.groundHides);
    this.labels.draw(canvas, view, this.marks, scene.obstacles.concat(taken));

    this.animating =
      recentering ||
      lighting ||
      this.navigator.moving ||
      this.stars.busy ||
      this.pictures.busy ||
      this.air.busy ||
      this.labels.busy;
    return this.animating ? 0 : restMsAfter(view);
  }

  pick(at: ScreenPoint): Pick | null {
    return (
      this.view &&
      pickAt(at, this.view, this.marks, this.labels.shown, this.stars, this.groundHides)
    );
  }

  /** The most notable object near the centre, or else the constellation there. */
  identify(): string | null {
    if (!this.view) return null;
    return (
      notableMarkNear(this.marks, this.view.camera.center, IDENTIFY_REACH_PT)?.objectId ??
      this.figureAtCenter
    );
  }

  private viewportOf(scene: Scene, stepMs: number): { viewport: Viewport; recentering: boolean } {
    const { widthPt, heightPt } = scene;
    const goal = scene.arViewFromEnu
      ? { x: widthPt / 2, y: heightPt / 2 }
      : centerOf(scene.freeRect);
    const last = this.view?.camera.widthPt === widthPt ? this.view.camera.center : goal;
    const recentering = Math.hypot(goal.x - last.x, goal.y - last.y) > 0.5;
    const share = recentering ? 1 - Math.exp(-stepMs / RECENTER_MS) : 1;
    const center = { x: mix(last.x, goal.x, share), y: mix(last.y, goal.y, share) };
    return { viewport: { widthPt, heightPt, center }, recentering };
  }

  private cameraOf({ arViewFromEnu, lensFocalPt }: Scene, viewport: Viewport): Camera {
    if (!arViewFromEnu) return this.navigator.camera(viewport);
    this.navigator.face(arViewFromEnu[2]);
    return lensFocalPt === null
      ? chartCamera(arViewFromEnu, viewport, this.navigator.fovDeg)
      : lensCamera(arViewFromEnu, viewport, lensFocalPt);
  }

  /** Fades the chosen constellation, or the one at the centre, in and out. True while it fades. */
  private lightFigure({ scene, centerEqj, stepMs }: View): boolean {
    this.figureAgeMs += stepMs;
    if (this.figureAgeMs > FIGURE_CHECK_MS || !this.animating) {
      this.figureAgeMs = 0;
      this.figureAtCenter = constellationAbbrAt(centerEqj);
    }
    const chosen = [scene.selected, scene.target].find(
      (object) => object?.kind === 'constellation',
    );
    const id = chosen?.id ?? this.figureAtCenter;
    const isLit = CONSTELLATIONS[this.lit.index]?.id === id;
    this.lit.amount = fadeToward(this.lit.amount, Number(isLit), stepMs);
    if (this.lit.amount <= 0)
      this.lit.index = CONSTELLATIONS.findIndex((figure) => figure.id === id);
    return this.lit.index >= 0 && this.lit.amount < 1;
  }
}
