import type { SkCanvas } from '@shopify/react-native-skia';

import { apparentEnuFromEqj, astrometricEqjOf } from '@/astro/apparent';
import type { Locus } from '@/astro/locus';
import type { Vec3 } from '@/astro/vector';
import { dot } from '@/astro/vector';
import { faceOf, facePointOf, isWithin } from '@/catalog/cube-grid';

import { project } from './camera';
import type { Corner, Homography } from './corners';
import { projectCorners, screenFromRect, screenPointThrough } from './corners';
import type { Patch } from './patches';
import type { ScreenPoint } from './scene';
import type { View } from './view';

export interface PlacedPatch {
  patch: Patch;
  screenFromFace: Homography;
}

/** A patch takes another's matrix if that lays its corners this well. */
const SHARING_MISS_PT = 0.35;
const MAX_REFRACTION_RAD = 0.015;
/** Halos and refraction bring things into view from a little farther out. */
const VIEW_REACH = 1.1;

function lands(matrix: Homography, a: number, b: number, { x, y, w }: Corner): boolean {
  const point = screenPointThrough(matrix, a, b);
  return Math.abs(point.x - x / w) + Math.abs(point.y - y / w) < SHARING_MISS_PT;
}

const fits = (matrix: Homography, { bounds, corners }: Patch): boolean =>
  lands(matrix, bounds.aMin, bounds.bMin, corners[0]) &&
  lands(matrix, bounds.aMax, bounds.bMax, corners[2]) &&
  lands(matrix, bounds.aMax, bounds.bMin, corners[1]) &&
  lands(matrix, bounds.aMin, bounds.bMax, corners[3]);

const mayBeInView = (view: View, centerEqj: Vec3, radiusRad: number): boolean =>
  dot(centerEqj, view.centerEqj) > Math.cos(VIEW_REACH * view.radiusRad + radiusRad);

/**
 * Those of the patches that are on screen: in the order given, and in that of drawing, with their
 * matrices. In a perspective view most of a face shares one, and Skia joins meshes that follow each
 * other under one matrix into one draw.
 */
export function placePatches(
  view: View,
  nearestFirst: Patch[],
  groundHides: boolean,
): { inView: Patch[]; placed: PlacedPatch[] } {
  const zenithEqj = view.frame.enuFromEqj[2];
  const mayShare = view.camera.bend === 0;
  const sharers: PlacedPatch[][] = [[], [], [], [], [], []];
  const loners: PlacedPatch[] = [];
  const inView: Patch[] = [];
  for (let i = 0; i < nearestFirst.length; i++) {
    const patch = nearestFirst[i]!;
    const { centerEqj, radiusRad } = patch;
    if (!mayBeInView(view, centerEqj, radiusRad)) continue;
    if (groundHides && dot(zenithEqj, centerEqj) < -radiusRad - MAX_REFRACTION_RAD) continue;
    if (!projectCorners(view, patch.corners)) continue;
    inView.push(patch);
    const onFace = sharers[patch.cell.face]!;
    const shared = onFace[0]?.screenFromFace;
    if (mayShare && shared && fits(shared, patch)) onFace.push({ patch, screenFromFace: shared });
    else {
      const screenFromFace = screenFromRect(patch.bounds, patch.corners);
      (shared ? loners : onFace).push({ patch, screenFromFace });
    }
  }
  return { inView, placed: loners.concat(...sharers) };
}

/** Calls `draw` for each patch, with the canvas set to its face's coordinates. */
export function drawOnFaces(
  canvas: SkCanvas,
  placed: readonly PlacedPatch[],
  draw: (index: number) => void,
): void {
  for (let i = 0; i < placed.length;) {
    const { screenFromFace } = placed[i]!;
    canvas.save();
    canvas.concat(screenFromFace);
    while (placed[i]?.screenFromFace === screenFromFace) draw(i++);
    canvas.restore();
  }
}

/** Where a J2000 direction is drawn: through its patch's matrix, so that it lands on the star. */
export function screenPointOf(
  view: View,
  placed: readonly PlacedPatch[],
  eqj: Vec3,
): ScreenPoint | null {
  const face = faceOf(eqj);
  const { x, y } = facePointOf(face, eqj);
  const home = placed.find(({ patch }) => patch.cell.face === face && isWithin(patch.bounds, x, y));
  return home
    ? screenPointThrough(home.screenFromFace, x, y)
    : project(view.camera, apparentEnuFromEqj(view.frame, eqj));
}

export const screenPointOfLocus = (
  view: View,
  placed: readonly PlacedPatch[],
  locus: Locus,
): ScreenPoint | null => screenPointOf(view, placed, astrometricEqjOf(locus, view.frame));
