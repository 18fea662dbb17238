import { DEG_PER_RAD } from './vector';

const ARCSEC_PER_UM_PER_MM = 206.265;

/** A telescope or lens with its sensor, under the names that are stored and exported. */
export interface Optics {
  focal_mm: number;
  reducer: number;
  sensor_w_mm: number;
  sensor_h_mm: number;
}

export interface FieldOfView {
  widthDeg: number;
  heightDeg: number;
}

export function fieldOfView({ focal_mm, reducer, sensor_w_mm, sensor_h_mm }: Optics): FieldOfView {
  const angleDeg = (sideMm: number): number =>
    2 * Math.atan(sideMm / (2 * focal_mm * reducer)) * DEG_PER_RAD;
  return { widthDeg: angleDeg(sensor_w_mm), heightDeg: angleDeg(sensor_h_mm) };
}

/** At the centre of the frame. */
export const arcsecPerPixel = (setup: Optics & { px_w: number }): number =>
  (ARCSEC_PER_UM_PER_MM * ((setup.sensor_w_mm * 1000) / setup.px_w)) /
  (setup.focal_mm * setup.reducer);

/** "2.24° × 1.49°" */
export const formatField = ({ widthDeg, heightDeg }: FieldOfView): string =>
  [widthDeg, heightDeg]
    .map((deg) => `${deg.toFixed(deg < 0.1 ? 3 : deg < 10 ? 2 : 1)}°`)
    .join(' × ');

/** "2.24° × 1.49° · 1.35″/px" */
export function formatOptics(setup: Optics & { px_w: number }): string {
  const arcsec = arcsecPerPixel(setup);
  return `${formatField(fieldOfView(setup))} · ${arcsec.toFixed(arcsec < 0.1 ? 3 : 2)}″/px`;
}
