import { clouds, filaments } from './noise';
import type { Plate } from './plate';
import { bell, ease, mixRgb, type Rgb } from './raster';
import type { Outline } from './stellar-likenesses';

const OXYGEN: Rgb = [0.3, 0.74, 0.9];
const NITROGEN: Rgb = [1, 0.24, 0.17];
const HOT_STAR: Rgb = [0.8, 0.88, 1];

const mottle = (x: number, y: number, seed: number, depth: number): number =>
  Math.exp(depth * clouds(5 * x, 5 * y, seed));

/** M1: a blue synchrotron glow in a cage of filaments. */
export function drawCrab(plate: Plate, { seed, roundness }: Outline): void {
  plate.paint((x, y, emit) => {
    const bent = y + 0.09 * Math.sin(3.2 * x);
    const radius = Math.hypot(x, bent / roundness) * (1 + 0.16 * clouds(2.6 * x, 2.6 * y, seed));
    emit([0.58, 0.76, 1], 1.15 * bell(radius, 0.62) * mottle(x / 2, y / 2, seed + 10, 0.3));
    const web = filaments(3.4 * x, 3.8 * y, seed + 20) + 0.6 * filaments(7 * x, 7 * y, seed + 30);
    const colour = mixRgb([1, 0.72, 0.3], NITROGEN, ease(radius, 0.3, 0.95));
    emit(colour, 0.55 * web ** 1.5 * mottle(x, y, seed + 40, 0.8) * ease(radius, 1.08, 0.72));
  });
}

/** M27: a bright hourglass across the minor axis, inside a fainter oval. */
export function drawDumbbell(plate: Plate, { seed, roundness }: Outline): void {
  plate.paint((x, y, emit) => {
    const rough = 1 + 0.06 * clouds(4 * x, 4 * y, seed);
    const oval = Math.hypot(x, y / roundness) * rough;
    const round = (Math.hypot(x, y) / roundness) * rough;
    const hourglass = bell(x + 0.08 * y, 0.22 + 0.95 * y * y);
    emit(OXYGEN, 0.36 * ease(oval, 1.1, 0.68) * mottle(x / 2, y / 2, seed + 10, 0.25));
    const body = hourglass * ease(round, 1, 0.65) * mottle(x, y, seed + 20, 0.45);
    emit([0.6, 0.88, 0.88], body * (0.5 + 0.5 * bell(round - 0.55, 0.3)));
    emit(NITROGEN, 0.9 * hourglass * bell(round - 0.88, 0.14) * mottle(x, y, seed + 30, 0.8));
    emit(NITROGEN, 0.06 * bell(oval - 0.98, 0.08) * mottle(x, y, seed + 30, 0.8));
  });
  plate.dot(0, 0, 1.8, HOT_STAR, 2.5);
}

/** M57: blue within, then green, yellow and red outward. */
export function drawRing(plate: Plate, { seed }: Outline): void {
  plate.paint((x, y, emit) => {
    const radius = Math.hypot(x / 1.13, y / 0.84) * (1 + 0.045 * clouds(4 * x, 4 * y, seed));
    const sides = 0.7 + 0.45 * ease(Math.abs(y), 0.1, 0.6);
    const knots = sides * mottle(x, y, seed + 10, 0.3);
    emit([0.2, 0.45, 0.95], 0.5 * ease(radius, 0.75, 0.3));
    emit([0.35, 0.9, 0.7], 0.8 * bell(radius - 0.6, 0.17) * knots);
    emit([1, 0.75, 0.28], 1.05 * bell(radius - 0.76, 0.12) * knots);
    emit(NITROGEN, 0.85 * bell(radius - 0.9, 0.11) * mottle(x, y, seed + 20, 0.5));
    emit(NITROGEN, 0.07 * bell(radius - 1, 0.3) * (0.5 + filaments(3 * x, 3 * y, seed)));
  });
  plate.dot(0, 0, 2.6, HOT_STAR, 1.8);
}

/** M76: a bar with bright ends, and a faint loop on either side. */
export function drawLittleDumbbell(plate: Plate, { seed }: Outline): void {
  plate.paint((x, y, emit) => {
    const knots = mottle(x, y, seed, 0.45);
    const bar = bell(x, 0.21) * ease(Math.abs(y), 0.68, 0.4);
    emit([0.55, 0.88, 0.9], bar * knots * (0.6 + 0.9 * bell(Math.abs(y) - 0.33, 0.17)));
    emit(NITROGEN, 0.9 * bell(x, 0.25) * bell(Math.abs(y) - 0.53, 0.12) * knots);
    const lobe =
      Math.hypot((Math.abs(x) - 0.42) / 0.56, y / 0.5) + 0.1 * clouds(3 * x, 3 * y, seed);
    const rim = bell(lobe - 0.9, 0.17) * (0.6 + 0.5 * Math.tanh(6 * x * y)) * knots;
    emit(OXYGEN, 0.2 * ease(lobe, 1.15, 0.6));
    emit(mixRgb(OXYGEN, NITROGEN, ease(Math.abs(x), 0.4, 0.95)), 0.28 * rim);
  });
}

/** M97: an even disc with two hollows for eyes. */
export function drawOwl(plate: Plate, { seed }: Outline): void {
  plate.paint((x, y, emit) => {
    const rough = 0.04 * clouds(3 * x, 3 * y, seed);
    const radius = Math.hypot(x, y) + rough;
    const eyes = bell(Math.hypot(Math.abs(x) - 0.37, 0.85 * y) + rough, 0.29);
    const disc = ease(radius, 1.1, 0.68) * (1 - 0.78 * eyes);
    emit(OXYGEN, 0.6 * disc * mottle(x / 2, y / 2, seed + 10, 0.16));
    emit(NITROGEN, 0.24 * bell(radius - 1, 0.11) * mottle(x, y, seed + 20, 0.4));
  });
  plate.dot(0, 0, 2, HOT_STAR, 2);
}
