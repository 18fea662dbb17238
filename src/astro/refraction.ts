import type { Vec3 } from './vector';
import { DEG_PER_RAD, RAD_PER_DEG } from './vector';

const TAPER_START_DEG = -1;
const TAPER_END_DEG = -5;

/** Sæmundsson's formula for 10 °C and 1010 hPa (Meeus, Astronomical Algorithms, 16.4). */
const saemundssonDeg = (altDeg: number): number =>
  (1.02 / Math.tan((altDeg + 10.3 / (altDeg + 5.11)) * RAD_PER_DEG) + 0.0019279) / 60;

const AT_TAPER_START_DEG = saemundssonDeg(TAPER_START_DEG);
const SLOPE_AT_TAPER_START = (saemundssonDeg(TAPER_START_DEG - 1e-4) - AT_TAPER_START_DEG) / 1e-4;

/** How much the air lifts an object. Fades out below the horizon, with no step and no kink. */
export function refractionDeg(airlessAltDeg: number): number {
  if (airlessAltDeg >= TAPER_START_DEG) return Math.max(0, saemundssonDeg(airlessAltDeg));
  if (airlessAltDeg <= TAPER_END_DEG) return 0;
  const depthDeg = TAPER_START_DEG - airlessAltDeg;
  const t = depthDeg / (TAPER_START_DEG - TAPER_END_DEG);
  return (AT_TAPER_START_DEG + SLOPE_AT_TAPER_START * depthDeg) * (1 - t * t * (3 - 2 * t));
}

const TABLE_STEPS = 2048;
const LOWEST_UP = Math.sin(TAPER_END_DEG * RAD_PER_DEG);
const STEPS_PER_UP = TABLE_STEPS / (1 - LOWEST_UP);
/** The lift is 0/0 at the zenith itself. */
const HIGHEST_UP = 0.9999;

/** By a unit vector's up component: what to add to that component to refract the vector. */
const LIFTS = Float64Array.from({ length: TABLE_STEPS + 2 }, (_, step) => {
  const alt = Math.asin(Math.min(LOWEST_UP + step / STEPS_PER_UP, HIGHEST_UP));
  const refraction = refractionDeg(alt * DEG_PER_RAD) * RAD_PER_DEG;
  return Math.sin(refraction) / Math.cos(alt + refraction);
});

function liftAt(airlessUp: number): number {
  const steps = (airlessUp - LOWEST_UP) * STEPS_PER_UP;
  if (steps <= 0) return 0;
  const index = steps | 0;
  const below = LIFTS[index]!;
  return below + (LIFTS[index + 1]! - below) * (steps - index);
}

/** Takes and gives a unit vector. */
export function refractEnu(airlessEnu: Vec3): Vec3 {
  const east = airlessEnu[0];
  const north = airlessEnu[1];
  const up = airlessEnu[2] + liftAt(airlessEnu[2]);
  const shrink = 1 / Math.sqrt(east * east + north * north + up * up);
  return [east * shrink, north * shrink, up * shrink];
}

/** Each round cuts the error at least threefold. */
const UNREFRACT_ROUNDS = 12;

/** The inverse of `refractEnu`. */
export function unrefractEnu(apparentEnu: Vec3): Vec3 {
  const up = apparentEnu[2];
  let airlessUp = up;
  let stretch = 1;
  for (let round = 0; round < UNREFRACT_ROUNDS; round++) {
    const lift = liftAt(airlessUp);
    stretch = lift * up + Math.sqrt(1 - lift * lift * (1 - up * up));
    airlessUp = stretch * up - lift;
  }
  return [apparentEnu[0] * stretch, apparentEnu[1] * stretch, airlessUp];
}
