import type { SkyPalette } from '@/sky/scene';

/** The inks of lines and labels on the sky. */
export const SKY_PALETTE: SkyPalette = {
  figure: [0.52, 0.72, 0.9],
  boundary: [0.55, 0.5, 0.7],
  starName: [0.9, 0.92, 0.97],
  bodyName: [1, 0.89, 0.68],
  deepSky: [0.62, 0.86, 0.78],
  cardinal: [0.95, 0.56, 0.45],
  marker: [0.29, 0.87, 0.5],
  outline: [0, 0, 0],
};

/** Red stays at 0.68 or less, under the cap on wide-gamut screens too. */
export const NIGHT_SKY_PALETTE: SkyPalette = {
  figure: [0.66, 0, 0],
  boundary: [0.5, 0, 0],
  starName: [0.68, 0, 0],
  bodyName: [0.68, 0, 0],
  deepSky: [0.66, 0, 0],
  cardinal: [0.68, 0, 0],
  marker: [0.68, 0, 0],
  outline: [0, 0, 0],
};
