import type { SkCanvas } from '@shopify/react-native-skia';

import { apparentEnuOf } from '@/astro/apparent';
import type { AssetReader } from '@/catalog/asset-reader';
import type { StarCatalog } from '@/catalog/star-catalog';

import type { Camera, Viewport } from './camera';
import { chartCamera, lensCamera } from './camera';
import { Air } from './layers/air';
import { Bodies } from './layers/bodies';
import { DeepSkyPictures } from './layers/deep-sky';
import { Frames } from './layers/frames';
import { Labels } from './layers/labels';
import { Pointers } from './layers/pointers';
import type { DrawnSky } from './layers/star-field';
import { StarField } from './layers/star-field';
import { Lettering } from './lettering';
import { LitFigure } from './lit-figure';
import type { Mark } from './marks';
import { marksOf } from './marks';
import { MeshCache } from './meshes/mesh-cache';
import { momentOf } from './moment';
import { Navigator } from './navigator';
import type { Pick } from './picking';
import { notableMarkNear, pickAt } from './picking';
import { mix } from './ramp';
import { centerOf } from './rects';
import { restMsAfter } from './rest-time';
import type { Scene, ScreenPoint } from './scene';
import type { FileEvents } from './textures';
import { Textures } from './textures';
import type { SkiaApi, View } from './view';
import { viewOf } from './view';

const IDENTIFY_REACH_PT = 70;
const RECENTER_MS = 90;

/** Draws a scene layer by layer, and knows what it drew. */
export class SkyRenderer {
  readonly navigator = new Navigator();
  readonly labels: Labels;
  readonly pointers: Pointers;
  /** These two are of the last frame. */
  view: View | null = null;
  sky: DrawnSky | null = null;
  private readonly meshes: MeshCache;
  private readonly textures: Textures;
  private readonly lettering: Lettering;
  private readonly stars: StarField;
  private readonly pictures: DeepSkyPictures;
  private readonly bodies: Bodies;
  private readonly air: Air;
  private readonly frames: Frames;
  private readonly lit = new LitFigure();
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
    this.labels = new Labels(this.lettering);
    this.pointers = new Pointers(skia, this.lettering);
  }

  /** Everything has loaded, and nothing fades or flies. */
  get settled(): boolean {
    return (
      !this.animating && !this.meshes.building && !this.textures.loading && !this.lettering.loading
    );
  }

  /** What the meshes and textures take. */
  get cachedBytes(): number {
    return this.meshes.bytes + this.textures.bytes;
  }

  private get groundHides(): boolean {
    return this.air.groundOpacity > 0.9;
  }

  /** Returns how long the picture stays good, in milliseconds. */
  draw(canvas: SkCanvas, scene: Scene, stepMs: number): number {
    const moment = momentOf(scene, this.view);
    const { frame } = moment;
    const { viewport, recentering } = this.viewportOf(scene, stepMs);
    this.navigator.step(stepMs, frame, viewport);
    const view = (this.view = viewOf(scene, moment, this.cameraOf(scene, viewport), stepMs));
    this.lit.step(view);

    // Light is added, so it needs something opaque beneath: black, or a veil over the camera.
    canvas.drawColor(Float32Array.of(0, 0, 0, scene.lensFocalPt === null ? 1 : 0.45));
    this.pictures.draw(canvas, view);
    // A camera frame is drawn over the ground too, and needs the patches there.
    const skipsGround = this.air.groundOpacity === 1 && !scene.framing;
    const sky = (this.sky = this.stars.draw(canvas, view, this.lit, skipsGround));
    this.bodies.draw(canvas, view, sky.placed);
    this.air.draw(
      canvas,
      view,
      scene.target !== null && apparentEnuOf(scene.target.locus, frame)[2] < 0,
    );
    const numbers = scene.framing ? this.frames.draw(canvas, view, sky, scene.framing) : [];
    const arrow = this.pointers.draw(canvas, view, sky.placed, this.bodies.drawn);
    this.marks = marksOf(view, sky, this.bodies.drawn, this.groundHides);
    this.labels.draw(canvas, view, this.marks, scene.obstacles.concat(numbers, arrow));

    this.animating =
      recentering ||
      this.lit.busy ||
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
      this.sky &&
      pickAt(at, this.view, this.marks, this.labels.shown, this.sky, this.groundHides)
    );
  }

  /** The most notable object near the centre, or else the constellation there. */
  identify(): string | null {
    if (!this.view) return null;
    return (
      notableMarkNear(this.marks, this.view.camera.center, IDENTIFY_REACH_PT)?.objectId ??
      this.lit.abbrAtCenter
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
}
