import { RAD_PER_DEG } from '@/astro/vector';

import { clouds, filaments, seededRandom } from './noise';
import type { Plate } from './plate';
import { bell, ease, mix, mixRgb, type Rgb } from './raster';

const OLD_STARS: Rgb = [1, 0.84, 0.68];
const YOUNG_STARS: Rgb = [0.55, 0.7, 1];
const HYDROGEN: Rgb = [1, 0.32, 0.45];
const WHITE: Rgb = [1, 0.96, 0.9];

/** What the catalog says of an object's outline. */
export interface Outline {
  seed: number;
  /** Minor axis over major axis. */
  roundness: number;
}

export interface SpiralForm {
  arms: number;
  pitchDeg: number;
  /** Where an arm crosses half the radius, from the major axis. */
  phaseDeg: number;
  /** In major half-axes, as is `extent`. */
  bulge: number;
  extent: number;
  /** From 0 for two clean arms to 1 for a fleece of fragments. */
  ragged: number;
  /** From 0 for a smooth yellow disc to 1 for a blue one full of knots. */
  youth: number;
}

const spheroid = (radius: number, size: number): number =>
  5 * Math.exp(-3.4 * (radius / size) ** 0.55);

/** Reddens as it dims. */
const behindDust = (colour: Rgb, depth: number): Rgb => [
  colour[0] * Math.exp(-0.7 * depth),
  colour[1] * Math.exp(-depth),
  colour[2] * Math.exp(-1.3 * depth),
];

export function drawSpiral(plate: Plate, { seed, roundness }: Outline, form: SpiralForm): void {
  const winding = 1 / Math.tan(form.pitchDeg * RAD_PER_DEG);
  const discAt = (x: number, y: number) => {
    const u = x / form.extent;
    const v = y / roundness / form.extent;
    const radius = Math.hypot(u, v);
    const turn = winding * Math.log((radius + 0.04) / 0.54);
    const angle = Math.atan2(v, u) - form.phaseDeg * RAD_PER_DEG;
    // Noise is read in a partly unwound frame, so that it trails along the arms.
    const trailU = radius * Math.cos(angle + 0.45 * turn);
    const trailV = radius * Math.sin(angle + 0.45 * turn);
    const wander = (0.45 + 3.4 * form.ragged) * clouds(3 * trailU, 3 * trailV, seed, 3);
    const phase = form.arms * (angle + turn) + wander;
    const clumps = Math.exp(0.75 * clouds(8 * u, 8 * v, seed + 20));
    const arm = (0.5 + 0.5 * Math.cos(phase)) ** 2.5 * ease(radius, 0.4 * form.bulge, form.bulge);
    return { radius, trailU, trailV, phase, young: arm * clumps * ease(radius, 1.15, 0.65) };
  };

  plate.paint((x, y, emit) => {
    const { radius, trailU, trailV, phase, young } = discAt(x, y);
    const lane = (0.5 + 0.5 * Math.cos(phase + 0.75)) ** 8;
    const threads = filaments(6 * trailU, 6 * trailV, seed + 40);
    const dust =
      (lane * (0.35 + 1.5 * threads) + 0.5 * threads) *
      ease(radius, 0.02, 0.6 * form.bulge) *
      ease(radius, 1, 0.3);
    const disc = 1.05 * Math.exp(-radius / 0.42) * ease(radius, 1.3, 0.6);
    const discColour = mixRgb(OLD_STARS, YOUNG_STARS, 0.8 * ease(radius, 0.15, 0.8));
    emit(behindDust(discColour, dust), disc);
    const armColour = mixRgb(WHITE, YOUNG_STARS, ease(radius, 0.1, 0.5));
    emit(behindDust(armColour, dust), young * mix(0.3, 1.15, form.youth) * Math.exp(-1.1 * radius));
    const bulge = spheroid(Math.hypot(x, y / mix(roundness, 1, 0.3)), form.bulge);
    emit(behindDust(OLD_STARS, 0.5 * dust), bulge);
  });

  const random = seededRandom(seed);
  for (let tries = 0; tries < 26_000 * form.youth; tries++) {
    const x = 2 * random() - 1;
    const y = (2 * random() - 1) * roundness;
    if (3 * random() > discAt(x, y).young ** 2) continue;
    const isGas = random() < 0.16;
    const amount = 0.08 + 0.8 * random() ** 5;
    if (isGas) plate.dot(x, y, 1 + 1.8 * random() ** 2, HYDROGEN, amount + 0.15);
    else plate.dot(x, y, 0.8 + 0.6 * random(), YOUNG_STARS, amount);
  }
}

export function drawElliptical(plate: Plate, { roundness }: Outline): void {
  plate.paint((x, y, emit) => {
    const radius = Math.hypot(x, y / roundness);
    emit(mixRgb(OLD_STARS, WHITE, 0.4), 1.6 * spheroid(radius, 0.48) * ease(radius, 1.35, 0.6));
  });
}

/** M51 with NGC 5195, which lies 4.4′ from it at position angle 15°. */
export function drawWhirlpool(plate: Plate, outline: Outline): void {
  const form = { arms: 2, pitchDeg: 18, phaseDeg: 0, bulge: 0.11, extent: 0.68 };
  drawSpiral(plate, outline, { ...form, ragged: 0.04, youth: 1 });
  plate.paint((x, y, emit) => {
    const radius = Math.hypot(x + 0.545, y + 0.342);
    const dust =
      bell(y + 0.4 + 0.35 * (x + 0.545), 0.04) *
      bell(radius, 0.2) *
      Math.exp(clouds(14 * x, 14 * y, 5));
    emit(behindDust(OLD_STARS, 0.8 * dust), 1.3 * spheroid(radius, 0.25));
    emit(WHITE, 0.07 * bell(radius, 0.33) * (1 + 0.3 * clouds(3 * x, 3 * y, 9, 2)));
  });
}

/** M82: an edge-on disc torn by dust, with hydrogen blown out of both faces. */
export function drawStarburst(plate: Plate, { seed }: Outline): void {
  plate.paint((x, y, emit) => {
    const radius = Math.hypot(x, (y + 0.03 * x ** 3) / 0.24);
    const patches = Math.max(0, 0.25 + clouds(11 * x + 4 * y, 9 * y, seed));
    const dust = (2 * patches + 1.3 * bell(x + 0.6 * y, 0.035)) * bell(x, 0.45) * bell(y, 0.13);
    const colour = mixRgb(OLD_STARS, [0.72, 0.8, 1], ease(radius, 0.05, 0.6));
    emit(behindDust(colour, dust), 3.6 * Math.exp(-radius / 0.29) * ease(radius, 1.35, 0.7));
    const coneWidth = 0.09 + 0.33 * Math.abs(y);
    const streaks = 0.35 + filaments((1.3 * x) / coneWidth, 4 * y, seed + 20);
    const outflow = bell(x, coneWidth) * bell(y, 0.3) * Math.exp(0.6 * clouds(9 * x, 9 * y, seed));
    emit([1, 0.16, 0.2], 0.8 * outflow * streaks);
  });
}

export function drawGlobular(plate: Plate, { seed }: Outline): void {
  plate.paint((x, y, emit) => {
    const radius = Math.hypot(x, y);
    emit(WHITE, (2.6 / (1 + (radius / 0.095) ** 2)) * ease(radius, 1.2, 0.1));
  });
  const random = seededRandom(seed);
  for (let star = 0; star < 7000; star++) {
    const radius = 0.24 * Math.sqrt(1 / (1 - 0.965 * random()) - 1);
    const angle = 2 * Math.PI * random();
    const giant = random() ** 22;
    const colour = mixRgb(random() < 0.25 ? YOUNG_STARS : WHITE, OLD_STARS, giant);
    const amount = 0.08 + 0.35 * random() ** 3 + 2 * giant;
    plate.dot(
      radius * Math.cos(angle),
      radius * Math.sin(angle),
      0.8 + 0.5 * giant,
      colour,
      amount,
    );
  }
}
