import type { SkPicture } from '@shopify/react-native-skia';
import { Skia } from '@shopify/react-native-skia';
import { AppState } from 'react-native';

import { bundledFiles } from '@/services/bundled-files.service';
import type { FrameClock } from '@/sky/frame-loop';
import { FrameLoop } from '@/sky/frame-loop';
import { SkyRenderer } from '@/sky/renderer';
import { turnShows } from '@/sky/rest-time';
import type { Scene, ViewRequest } from '@/sky/scene';
import { arPose, subscribeArPose } from '@/stores/ar.store';
import { reportFileFault, starCatalog } from '@/stores/catalog.store';
import { useViewStore } from '@/stores/view.store';

import type { SceneProps } from './read-scene';
import { readScene, SCENE_STORES } from './read-scene';
import { feelArrival, StatusPublisher } from './sky-status';

type ShowPicture = (picture: SkPicture, scene: Scene) => void;

const FIT_MARGIN = 1.15;

const DISPLAY_CLOCK: FrameClock = {
  nowMs: () => performance.now(),
  onNextDisplayFrame(callback) {
    const id = requestAnimationFrame(callback);
    return () => cancelAnimationFrame(id);
  },
  after(delayMs, callback) {
    const id = setTimeout(callback, delayMs);
    return () => clearTimeout(id);
  },
};

/** Joins the stores to the renderer and hands its pictures to the view, without React. */
export class SkySession {
  readonly loop = new FrameLoop(DISPLAY_CLOCK, (stepMs) => this.drawFrame(stepMs));
  readonly renderer = new SkyRenderer(Skia, bundledFiles, starCatalog, {
    onLoaded: this.loop.wake,
    onFault: reportFileFault,
  });
  private readonly status = new StatusPublisher(this.renderer);
  private readonly recorder = Skia.PictureRecorder();
  private props: SceneProps | null = null;
  private show: ShowPicture | null = null;
  private picture: SkPicture | null = null;
  private obeyed: { request: ViewRequest | null; fitPt: number } = { request: null, fitPt: 0 };

  constructor(readonly reducedMotion: boolean) {}

  setProps(props: SceneProps): void {
    this.props = props;
    this.loop.wake();
  }

  /** Runs until the returned function is called. */
  start(show: ShowPicture): () => void {
    this.show = show;
    const refresh = (): void => {
      this.loop.setPaused(
        useViewStore.getState().covered || AppState.currentState === 'background',
      );
      this.loop.wake();
    };
    const appState = AppState.addEventListener('change', refresh);
    const stops = [
      subscribeArPose(() => this.followPose()),
      ...SCENE_STORES.map((store) => store.subscribe(refresh)),
    ];
    refresh();
    return () => {
      appState.remove();
      stops.forEach((stop) => stop());
      this.loop.setPaused(true);
    };
  }

  private followPose(): void {
    const { view } = this.renderer;
    const pose = arPose();
    if (view && pose && turnShows(view.camera, pose)) this.loop.wake();
  }

  private drawFrame(stepMs: number): number {
    if (!this.props?.widthPt || !this.show) return Infinity;
    const scene = readScene(this.props, this.reducedMotion);
    this.obeyRequest(scene);
    const canvas = this.recorder.beginRecording({
      x: 0,
      y: 0,
      width: scene.widthPt,
      height: scene.heightPt,
    });
    const goodForMs = this.renderer.draw(canvas, scene, stepMs);
    const picture = this.recorder.finishRecordingAsPicture();
    this.show(picture, scene);
    this.picture?.dispose(); // The view holds its own reference while it draws.
    this.picture = picture;

    feelArrival(this.renderer);
    this.status.noteFrame();
    return goodForMs;
  }

  private obeyRequest({ freeRect, widthPt, heightPt }: Scene): void {
    const { request } = useViewStore.getState();
    // A sheet that opens or grows changes what fits.
    const fitPt = request?.fitDiameterDeg ? Math.min(freeRect.width, freeRect.height) : 0;
    const refit = fitPt !== this.obeyed.fitPt && this.renderer.navigator.moving;
    if (!request || (request === this.obeyed.request && !refit)) return;
    this.obeyed = { request, fitPt };
    this.status.noteUnrest();
    const fovDeg = request.fitDiameterDeg
      ? (request.fitDiameterDeg * FIT_MARGIN * Math.max(widthPt, heightPt)) / fitPt
      : request.fovDeg;
    this.renderer.navigator.go({
      ...request,
      fovDeg,
      instant: request.instant || this.reducedMotion,
    });
  }
}
