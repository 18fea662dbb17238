import { mix, ramp } from './ramp';

// The constants in this file are tuned by eye.
const WHOLE_CATALOG_MAG = 16.2;
const MIN_RADIUS_PT = 0.7;
const BASE_RADIUS_PT = 0.52;
const GROWTH_PER_MAG = 0.27;
const MAX_EXCESS_MAG = 9.2;
const HALO_FROM_MAG = 2.5;
const HALO_FULL_MAG = 7;
const HALO_RADII = 5;

/** The magnitude at which stars fade to nothing. Zoom deepens it until the whole catalog shows. */
export function fadeOutMag(fovDeg: number, nakedEyeLimitMag: number): number {
  const octaves = Math.log2(60 / fovDeg);
  const zoomedMag = nakedEyeLimitMag + 0.9 + octaves * (octaves > 0 ? 1.25 : 0.4);
  return mix(
    zoomedMag,
    WHOLE_CATALOG_MAG,
    0.9 * ramp(octaves, 3.5, 6) + 0.1 * ramp(octaves, 5, 5.9),
  );
}

/** Deep fields span more magnitudes, so each one counts for less. */
export const contrastAt = (fovDeg: number): number =>
  mix(1, 0.86, ramp(Math.log2(60 / fovDeg), 0, 6));

/** `excessMag` is how much brighter than the fade-out a star is, times the contrast. */
export const starRadiusPt = (excessMag: number): number =>
  Math.max(
    MIN_RADIUS_PT,
    BASE_RADIUS_PT * Math.exp(GROWTH_PER_MAG * Math.min(excessMag, MAX_EXCESS_MAG)),
  );

/** How far a star's light reaches, halo included. */
export const starReachPt = (excessMag: number): number =>
  0.8 +
  starRadiusPt(excessMag) * (1.5 + HALO_RADII * ramp(excessMag, HALO_FROM_MAG, HALO_FULL_MAG));

/** The same laws for the GPU, and a star's light at a distance from its centre. */
export const STAR_LOOK_SKSL = `
float starRadius(float excess) {
  return max(${MIN_RADIUS_PT}, ${BASE_RADIUS_PT} * exp(${GROWTH_PER_MAG} * min(excess, ${MAX_EXCESS_MAG})));
}
float haloShare(float excess) { return smoothstep(${HALO_FROM_MAG}, ${HALO_FULL_MAG}, excess); }
float starReach(float excess) { return 0.8 + starRadius(excess) * (1.5 + ${HALO_RADII} * haloShare(excess)); }
float3 starLight(float distancePt, float reachPt, float excess, float3 tint) {
  float radius = starRadius(excess);
  float q = distancePt / radius;
  float core = 1 - smoothstep(0.62 * radius - 0.35, radius + 0.35, distancePt);
  float halo = haloShare(excess) * (0.42 / (1 + 1.1 * q * q)) * (1 - smoothstep(0.3 * reachPt, reachPt, distancePt));
  float3 coreTint = mix(tint, float3(1), haloShare(excess) * 0.8 * (1 - smoothstep(0.2, 0.9, q)));
  float strength = clamp(excess / 2.4, 0, 1);
  return (core * coreTint + halo * tint * tint) * strength * (1.5 - 0.5 * strength);
}`;

/** Night mode keeps only brightness, in red. */
export const NIGHT_SKSL = `
float3 forEyes(float3 light, float night) {
  return mix(light, float3(dot(light, float3(0.4, 0.45, 0.15)), 0, 0), night);
}`;
