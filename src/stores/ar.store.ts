import { create } from 'zustand';

import type { Site } from '@/astro/site';
import { type AltAz, clamp, type Mat3, shortestTurnDeg } from '@/astro/vector';
import { CompassWarning } from '@/attitude/compass-warning';
import { geomagneticFieldAt } from '@/attitude/geomagnetic';
import { viewFromEnuOf } from '@/attitude/pose';
import type { Quaternion } from '@/attitude/quaternion';
import { PoseSmoother } from '@/attitude/smoothing';
import { device } from '@/services/device.service';
import type { CameraPermission } from '@/services/device/device';

import { changeSettings, useSettingsStore } from './settings.store';

/** What stands between the sensors and a view that points true. */
type SensorFault = 'no-sensors' | 'no-compass' | 'unreliable-compass';

/** Nothing here changes per frame: the pose goes through `arPose`. */
interface ArState {
  /** AR is on, there is a site, and attitude has arrived. It holds while AR is out of sight. */
  steering: boolean;
  /** The camera's picture lies behind the sky. */
  feedShowing: boolean;
  camera: CameraPermission | 'unasked' | 'failed';
  sensorFault: SensorFault | null;
  /** The user's correction, added to where the sensors say that the view points. */
  alignment: AltAz;
}

const NO_ALIGNMENT: AltAz = { altDeg: 0, azDeg: 0 };
/** Gravity is never this far out, so a larger offset is a slip of the finger. */
const MAX_ALIGNMENT_ALT_DEG = 20;
/** Sensors get this long to speak before they count as absent. */
const SENSOR_GRACE_MS = 1500;
/** Focal length over the 4:3 picture's long side, for the usual 26 mm-equivalent main lens. */
const FOCAL_LENGTH_PER_LONG_SIDE = 26 / 34.61;

export const useArStore = create<ArState>(() => ({
  steering: false,
  feedShowing: false,
  camera: 'unasked',
  sensorFault: null,
  alignment: NO_ALIGNMENT,
}));

let held: { quaternion: Quaternion; screenRotationDeg: number } | null = null;
let pose: Mat3 | null = null;
const poseListeners = new Set<() => void>();

function publishPose(): void {
  const { alignment } = useArStore.getState();
  pose = held && viewFromEnuOf(held.quaternion, held.screenRotationDeg, alignment);
  poseListeners.forEach((listener) => listener());
}

/** `viewFromEnu` of the back camera, smoothed and aligned. Null unless AR steers. */
export const arPose = (): Mat3 | null => pose;

export function subscribeArPose(listener: () => void): () => void {
  poseListeners.add(listener);
  return () => void poseListeners.delete(listener);
}

export function toggleAr(): void {
  void changeSettings({ ar: !useSettingsStore.getState().ar });
}

function align(alignment: AltAz): void {
  useArStore.setState({ alignment });
  publishPose();
}

export function nudgeAlignment(deltaAzDeg: number, deltaAltDeg: number): void {
  const { azDeg, altDeg } = useArStore.getState().alignment;
  align({
    azDeg: shortestTurnDeg(azDeg + deltaAzDeg),
    altDeg: clamp(altDeg + deltaAltDeg, -MAX_ALIGNMENT_ALT_DEG, MAX_ALIGNMENT_ALT_DEG),
  });
}

export const resetAlignment = (): void => align(NO_ALIGNMENT);

/** The scale of the preview, which is a 4:3 picture cropped to fill the view. */
export function lensFocalLengthPt(widthPt: number, heightPt: number): number {
  const longSidePt = Math.max(widthPt, heightPt, (4 / 3) * Math.min(widthPt, heightPt));
  return FOCAL_LENGTH_PER_LONG_SIDE * longSidePt * useSettingsStore.getState().lensTrim;
}

export async function requestCamera(): Promise<void> {
  useArStore.setState({ camera: await device.cameraPermission() });
}

/** Asks for the camera, then follows the permission until the returned function is called. */
export function followCamera(): () => void {
  void requestCamera();
  return device.watchCameraPermission((camera) => useArStore.setState({ camera }));
}

function report(steering: boolean, sensorFault: SensorFault | null): void {
  const state = useArStore.getState();
  if (state.steering !== steering || state.sensorFault !== sensorFault) {
    useArStore.setState({ steering, sensorFault });
  }
}

/** Hands the view back to the finger. */
export function endSteering(sensorFault: SensorFault | null = null): void {
  held = pose = null;
  report(false, sensorFault);
}

/** Runs the sensors until the returned function is called. The last pose then stays. */
export function followSensors(site: Site): () => void {
  const smoother = new PoseSmoother();
  const warning = new CompassWarning();
  const silence = setTimeout(() => endSteering('no-sensors'), SENSOR_GRACE_MS);
  let firstS: number | null = null;

  // The real date: the Earth's field around the phone does not travel in time with the chart.
  const stop = device.attitude(geomagneticFieldAt(site, Date.now()), (reading) => {
    const { tS, screenRotationDeg } = reading;
    if (firstS === null) {
      firstS = tS;
      clearTimeout(silence);
    }
    held = { quaternion: smoother.next(tS, reading.quaternion), screenRotationDeg };
    publishPose();

    if ((tS - firstS) * 1000 < SENSOR_GRACE_MS) report(true, null);
    else if (!reading.hasCompass) report(true, 'no-compass');
    else report(true, warning.next(tS, reading.headingAccuracyDeg) ? 'unreliable-compass' : null);
  });
  return () => {
    clearTimeout(silence);
    stop();
  };
}
