import type { Locus } from '@/astro/locus';
import type { Site } from '@/astro/site';
import type { Mat3, Vec3 } from '@/astro/vector';
import type { SkyObject } from '@/catalog/sky-object';

export interface ScreenPoint {
  x: number;
  y: number;
}

/** In points, from the top left of the sky view. */
export interface ScreenRect extends ScreenPoint {
  width: number;
  height: number;
}

/** One camera frame on the sky. Its edges are great circles. */
export interface FramePanel {
  /** J2000 unit vectors: top left, top right, bottom right, bottom left. */
  cornersEqj: readonly [Vec3, Vec3, Vec3, Vec3];
  centerEqj: Vec3;
}

/** The field-of-view overlay (one panel) or a mosaic (numbered in array order). */
export interface Framing {
  centerEqj: Vec3;
  /** The unit vector at the centre that points to the top of the frame. */
  upEqj: Vec3;
  panels: readonly FramePanel[];
}

/** Where to turn the view. */
export interface ViewRequest {
  /** A place to centre and to follow as time runs. */
  locus?: Locus;
  /** Or an apparent direction. One that is left out keeps its value. */
  azDeg?: number;
  altDeg?: number;
  /** Along the screen's long side. */
  fovDeg?: number;
  /** Or zoom until a circle this wide fits the part of the sky that no sheet covers. */
  fitDiameterDeg?: number;
  /** Go at once, without a flight. */
  instant?: boolean;
}

/** Red, green and blue from 0 to 1. */
export type Rgb = readonly [number, number, number];

export type SkyPalette = Record<
  'figure' | 'boundary' | 'starName' | 'bodyName' | 'deepSky' | 'cardinal' | 'marker' | 'outline',
  Rgb
>;

/** All that a frame is drawn from. */
export interface Scene {
  widthPt: number;
  heightPt: number;
  /** Pixels per point. */
  pixelRatio: number;
  utcMs: number;
  /** Simulated milliseconds per real one. */
  timeRate: number;
  site: Site | null;
  /** Set while the device steers: rows are screen right, screen up and forward. */
  arViewFromEnu: Mat3 | null;
  /** Set while the camera's picture shows behind the sky. */
  lensFocalPt: number | null;
  nakedEyeLimitMag: number;
  atmosphere: boolean;
  twinkle: boolean;
  lines: boolean;
  names: boolean;
  nightMode: boolean;
  palette: SkyPalette;
  fontScale: number;
  target: SkyObject | null;
  selected: SkyObject | null;
  framing: Framing | null;
  /** The part of the screen that no sheet covers. The view is centred in it. */
  freeRect: ScreenRect;
  /** Controls and sheets that labels and the arrow keep clear of. */
  obstacles: readonly ScreenRect[];
}
