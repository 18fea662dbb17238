import type { Locus } from '@/astro/locus';
import type { Vec3 } from '@/astro/vector';

/** In points, from the top left of the sky view. */
export interface ScreenRect {
  x: number;
  y: number;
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
  /** Or zoom until a circle this wide fits the part of the sky that no panel covers. */
  fitDiameterDeg?: number;
  /** Go at once, without a flight. */
  instant?: boolean;
}
