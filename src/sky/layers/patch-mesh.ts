import type { SkVertices } from '@shopify/react-native-skia';

import type { Vec3 } from '@/astro/vector';
import {
  addScaled,
  clamp,
  cross,
  eastNorthAt,
  normalize,
  RAD_PER_DEG,
  RAD_PER_MAS,
  raDecFromVector,
  separationDeg,
} from '@/astro/vector';
import { CONSTELLATIONS } from '@/catalog/constellations';
import type { StarCatalog } from '@/catalog/star-catalog';

import { focalPtAt } from '../camera';
import type { Patch } from '../patches';
import { patchPoint, widestFovDegOf } from '../patches';
import type { Scene, ScreenPoint } from '../scene';
import { TRIANGLES } from '../skia-tools';
import { contrastAt, fadeOutMag, starReachPt } from '../star-look';
import type { SkiaApi } from '../view';
import { clipStroke, strokesNear } from './figure-strokes';
import {
  BOUNDARY_CODE,
  LINE_HALF_WIDTH_PT,
  MAG_STEPS,
  MIN_MAG,
  SECTOR_DEG,
  SPRITE_RADIUS,
} from './sprite-shader';

/** What a level's meshes are cut for: sprites fit its widest field, depth its narrowest. */
export interface MeshCut {
  focalPt: number;
  fadeOutMag: number;
  contrast: number;
  depthMag: number;
}

export function meshCutOf(level: number, scene: Scene): MeshCut {
  const fovDeg = widestFovDegOf(level);
  return {
    focalPt: focalPtAt(fovDeg, Math.max(scene.widthPt, scene.heightPt)),
    fadeOutMag: fadeOutMag(fovDeg, scene.nakedEyeLimitMag),
    contrast: contrastAt(fovDeg),
    depthMag: fadeOutMag(fovDeg / 2, scene.nakedEyeLimitMag),
  };
}

export interface PatchMesh {
  vertices: SkVertices | null;
  stars: { count: number; eqj: Float64Array; vmag: Float32Array; handles: Uint32Array };
  cut: MeshCut;
  epochYears: number;
  /** Proper motion shows after this long. */
  goodForYears: number;
  bytes: number;
}

/** A triangle round the unit circle. */
const CORNER_EAST = [0, -Math.sqrt(3), Math.sqrt(3)];
const CORNER_NORTH = [2, -1, -1];
const STARS_PER_STEP = 24;
const sectorNorths = new Array<Vec3 | undefined>(64 * 32);

/** Builds a patch's stars and lines into one mesh, in steps. A yielded promise is a file read. */
export function* buildPatchMesh(
  skia: SkiaApi,
  catalog: StarCatalog,
  patch: Patch,
  cut: MeshCut,
  epochYears: number,
): Generator<Promise<unknown> | undefined, PatchMesh> {
  const stars = yield* catalog.inCell(patch.cell, cut.depthMag, epochYears);
  const places: ScreenPoint[] = [];
  const codes: ScreenPoint[] = [];

  for (let i = 0; i < stars.count; i++) {
    if (i % STARS_PER_STEP === 0) yield;
    const eqj: Vec3 = [stars.eqj[3 * i]!, stars.eqj[3 * i + 1]!, stars.eqj[3 * i + 2]!];
    const magCode = clamp(Math.round((stars.vmag[i]! - MIN_MAG) * MAG_STEPS), 0, 255);
    const colorCode = clamp(Math.round((stars.bv[i]! + 0.3) * 7), 0, 15);
    const { raDeg, decDeg } = raDecFromVector(eqj);
    const column = Math.floor(raDeg / SECTOR_DEG);
    const row = Math.min(31, Math.floor((decDeg + 90) / SECTOR_DEG));
    // The sprite's axes are those of its sector, which the shader can work out again.
    const north = (sectorNorths[column * 32 + row] ??= eastNorthAt(
      (column + 0.5) * SECTOR_DEG,
      (row + 0.5) * SECTOR_DEG - 90,
    )[1]);
    const spriteEast = normalize(cross(north, eqj));
    const spriteNorth = cross(eqj, spriteEast);
    const excessMag = (cut.fadeOutMag - MIN_MAG - magCode / MAG_STEPS) * cut.contrast;
    const reachRad = starReachPt(excessMag) / cut.focalPt;
    // Linear offsets keep the sprite's middle on the star.
    const middle = patchPoint(patch, eqj);
    const eastward = patchPoint(patch, addScaled(eqj, spriteEast, reachRad));
    const northward = patchPoint(patch, addScaled(eqj, spriteNorth, reachRad));
    for (let corner = 0; corner < 3; corner++) {
      const e = CORNER_EAST[corner]!;
      const n = CORNER_NORTH[corner]!;
      places.push({
        x: middle.x + (eastward.x - middle.x) * e + (northward.x - middle.x) * n,
        y: middle.y + (eastward.y - middle.y) * e + (northward.y - middle.y) * n,
      });
      codes.push({
        x: magCode * 16 + colorCode + 0.5 + e * SPRITE_RADIUS,
        y: column * 32 + row + 0.5 + n * SPRITE_RADIUS,
      });
    }
  }

  for (let figure = 0; figure < CONSTELLATIONS.length; figure++) {
    const strokes = strokesNear(patch, figure, epochYears);
    if (strokes.length > 0 || figure % 4 === 0) yield;
    for (const stroke of strokes) {
      const ends = clipStroke(patch, stroke);
      if (!ends) continue;
      const sideways = normalize(cross(stroke.fromEqj, stroke.toEqj));
      const magCode =
        stroke.starMag === null
          ? BOUNDARY_CODE
          : clamp(Math.round((stroke.starMag - MIN_MAG) * 4), 0, BOUNDARY_CODE - 1);
      const first = places.length;
      for (let corner = 0; corner < 4; corner++) {
        const end = ends[corner >> 1]!;
        const side = corner & 1 ? 1 : -1;
        places.push(
          patchPoint(patch, addScaled(end, sideways, (side * LINE_HALF_WIDTH_PT) / cut.focalPt)),
        );
        codes.push({
          x: -1 - separationDeg(stroke.fromEqj, end) * RAD_PER_DEG * cut.focalPt,
          y: figure * 32 + magCode + 0.5 + side * SPRITE_RADIUS,
        });
      }
      // Two more corners make the second triangle.
      places.push(places[first + 1]!, places[first + 2]!);
      codes.push(codes[first + 1]!, codes[first + 2]!);
    }
  }

  const visibleShiftRad = 0.15 / cut.focalPt;
  return {
    vertices: places.length > 0 ? skia.MakeVertices(TRIANGLES, places, codes) : null,
    stars,
    cut,
    epochYears,
    goodForYears: visibleShiftRad / (Math.max(stars.fastestMasPerYr, 100) * RAD_PER_MAS),
    bytes: 500 + places.length * 16 + stars.count * 36,
  };
}
