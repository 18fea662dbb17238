import { RAD_PER_DEG } from '@/astro/vector';
import type { Attitude } from '@/attitude/fusion';
import { multiply, turnBy } from '@/attitude/quaternion';

import type { Device } from './device';

const SAMPLE_INTERVAL_MS = 16;
/** Browsers fuse the sensors themselves and keep the accuracy private; this is a typical one. */
const ASSUMED_ACCURACY_DEG = 10;

/** The angles are intrinsic Z-X'-Y'' turns from magnetic north (W3C Device Orientation, 3.1). */
function attitudeOf(event: DeviceOrientationEvent, declinationDeg: number): Attitude | null {
  const { alpha, beta, gamma, absolute } = event;
  if (beta === null || gamma === null) return null;
  const hasCompass = absolute && alpha !== null;
  const heading = turnBy([0, 0, ((alpha ?? 0) - declinationDeg) * RAD_PER_DEG]);
  const tilt = multiply(turnBy([beta * RAD_PER_DEG, 0, 0]), turnBy([0, gamma * RAD_PER_DEG, 0]));
  return {
    quaternion: multiply(heading, tilt),
    headingAccuracyDeg: hasCompass ? ASSUMED_ACCURACY_DEG : 180,
    hasCompass,
  };
}

/** Safari sends no events until asked, and can be asked only just after a tap. */
function askForMotion(): void {
  const events = window.DeviceOrientationEvent as { requestPermission?(): Promise<unknown> };
  events?.requestPermission?.().catch(() => undefined); // A refusal shows as silence.
}

export const watchWebAttitude: Device['attitude'] = (field, listener) => {
  askForMotion();
  let latest: Attitude | null = null;
  const onOrientation = (event: DeviceOrientationEvent): void => {
    // The relative event serves only until one that knows north has come.
    if (latest?.hasCompass && !event.absolute) return;
    latest = attitudeOf(event, field.declinationDeg) ?? latest;
  };
  const listening = new AbortController();
  window.addEventListener('deviceorientationabsolute', onOrientation, { signal: listening.signal });
  window.addEventListener('deviceorientation', onOrientation, { signal: listening.signal });

  // Browsers report changes only, while smoothing needs a steady stream in order to settle.
  const timer = setInterval(() => {
    if (!latest) return;
    const screenRotationDeg = window.screen.orientation.angle;
    listener({ ...latest, tS: performance.now() / 1000, screenRotationDeg });
  }, SAMPLE_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    listening.abort();
  };
};
