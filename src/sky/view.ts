import type { Skia } from '@shopify/react-native-skia';

import { eqjFromApparentEnu } from '@/astro/apparent';
import { unrefractEnu } from '@/astro/refraction';
import type { Vec3 } from '@/astro/vector';
import { dot } from '@/astro/vector';

import type { Camera } from './camera';
import { viewRayAt } from './camera';
import type { Lighting } from './lighting';
import { AIRLESS, lightingOf } from './lighting';
import type { Moment } from './moment';
import type { Scene } from './scene';
import { contrastAt, fadeOutMag } from './star-look';

export type SkiaApi = typeof Skia;

/** What every layer needs to know of one frame. */
export interface View extends Moment {
  scene: Scene;
  camera: Camera;
  frameNumber: number;
  /** Real time since the last frame, for fades. */
  stepMs: number;
  centerEqj: Vec3;
  /** From the centre to a corner of the screen. */
  radiusRad: number;
  hasAir: boolean;
  lighting: Lighting;
  fadeOutMag: number;
  contrast: number;
}

let framesSeen = 0;

export function viewOf(
  scene: Scene,
  { frame, bodies }: Moment,
  camera: Camera,
  stepMs: number,
): View {
  // In AR the real air is already there.
  const hasAir = scene.atmosphere && scene.site !== null && scene.arViewFromEnu === null;
  const lighting = hasAir
    ? lightingOf(frame, bodies.sun, bodies.moon, scene.nakedEyeLimitMag)
    : AIRLESS;
  const farthestCorner = {
    x: camera.center.x > camera.widthPt / 2 ? 0 : camera.widthPt,
    y: camera.center.y > camera.heightPt / 2 ? 0 : camera.heightPt,
  };
  return {
    scene,
    frame,
    camera,
    frameNumber: ++framesSeen,
    stepMs,
    centerEqj: eqjFromApparentEnu(frame, camera.viewFromEnu[2]),
    radiusRad: Math.acos(viewRayAt(camera, farthestCorner)[2]),
    bodies,
    hasAir,
    lighting,
    fadeOutMag: fadeOutMag(camera.fovDeg, scene.nakedEyeLimitMag) - lighting.lostMag,
    contrast: contrastAt(camera.fovDeg),
  };
}

const HORIZON_AIRLESS_UP = unrefractEnu([0, 1, 0])[2];

export const isBelowHorizon = ({ frame }: View, eqj: Vec3): boolean =>
  dot(frame.enuFromEqj[2], eqj) < HORIZON_AIRLESS_UP;
