import type { Site } from '@/astro/site';
import type { Attitude } from '@/attitude/fusion';
import type { GeomagneticField } from '@/attitude/geomagnetic';

export interface AttitudeReading extends Attitude {
  /** Seconds on a clock that never runs backwards. */
  tS: number;
  /** How far the screen's content is turned from the device's natural orientation. */
  screenRotationDeg: number;
}

export type CameraPermission = 'granted' | 'denied';
export type LocationRefusal = 'denied' | 'disabled' | 'unavailable' | 'timeout';
export type LocationResult = { site: Site } | { refusal: LocationRefusal };

/** A cold GPS start without a network is slow. */
export const FIX_TIMEOUT_MS = 60_000;
/** The sky looks the same for miles around, so a recent fix is as good as a new one. */
export const FIX_MAX_AGE_MS = 5 * 60_000;

/** The sensors and the camera. No method rejects: a failure is a refusal, or silence. */
export interface Device {
  /** Streams the attitude against true north until the returned function is called. */
  attitude(field: GeomagneticField, listener: (reading: AttitudeReading) => void): () => void;
  /** Asks the user if the system has no answer on record. */
  cameraPermission(): Promise<CameraPermission>;
  /** Reports answers given outside the app, without a prompt, until the result is called. */
  watchCameraPermission(listener: (permission: CameraPermission) => void): () => void;
  /** Aborting the signal ends the search, which then gives `timeout`. */
  location(signal?: AbortSignal): Promise<LocationResult>;
}

export const siteOfFix = (coords: {
  latitude: number;
  longitude: number;
  altitude: number | null;
}): Site => ({
  latDeg: coords.latitude,
  lonDeg: coords.longitude,
  elevM: Math.round(coords.altitude ?? 0),
});
