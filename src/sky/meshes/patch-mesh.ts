import type { SkVertices } from '@shopify/react-native-skia';

import { addScaled, clamp, eastNorthAt, RAD_PER_DEG, RAD_PER_MAS, scale } from '@/astro/vector';
import type { MessierObject } from '@/catalog/messier';
import type { StarBatch } from '@/catalog/star-batch';
import { BYTES_PER_STAR } from '@/catalog/star-batch';
import type { StarCatalog } from '@/catalog/star-catalog';

import type { Patch } from '../patches';
import type { SkiaApi } from '../view';
import type { Anchored, Atlas, Landmarks } from './atlas';
import type { MeshCut } from './mesh-cut';
import { MeshWriter } from './mesh-writer';
import { MIN_MAG, STAR_STEPS_PER_MAG, SYMBOL_REACH_PT, symbolCodeOf } from './sprite-codes';

export interface PatchMesh {
  vertices: SkVertices | null;
  stars: StarBatch;
  landmarks: Landmarks;
  cut: MeshCut;
  epochYears: number;
  /** Proper motion shows after this long. */
  goodForYears: number;
  bytes: number;
}

/** A step is about 0.15 ms of Hermes on a desktop. */
const STARS_PER_STEP = 100;
const STROKES_PER_STEP = 20;
/** A star may stray this far from the patch that draws it. */
const SLACK_PT = 6;
const VISIBLE_SHIFT_PT = 0.15;
/** What the engines spend on a mesh beside its vertices and stars. */
const MESH_OVERHEAD_BYTES = 2000;

function addStars(writer: MeshWriter, stars: StarBatch, first: number, cut: MeshCut): void {
  const { a, b, vmag, bv } = stars;
  const end = Math.min(stars.count, first + STARS_PER_STEP);
  for (let i = first; i < end; i++) {
    const magCode = clamp(((vmag[i]! - MIN_MAG) * STAR_STEPS_PER_MAG + 0.5) | 0, 0, 255);
    const colorCode = clamp(((bv[i]! + 0.3) * 7 + 0.5) | 0, 0, 15);
    writer.addSprite(a[i]!, b[i]!, cut.reachesRad[magCode]!, magCode * 16 + colorCode);
  }
}

function addSymbol(
  writer: MeshWriter,
  { item, a, b }: Anchored<MessierObject>,
  cut: MeshCut,
): void {
  const [east, north] = eastNorthAt(item.locus.raDeg, item.locus.decDeg);
  const angleRad = (item.positionAngleDeg ?? 90) * RAD_PER_DEG;
  const longAxisEqj = addScaled(scale(north, Math.cos(angleRad)), east, Math.sin(angleRad));
  const code = symbolCodeOf(item, writer.tiltRadOf(a, b, longAxisEqj));
  writer.addSprite(a, b, SYMBOL_REACH_PT / cut.focalPt, code);
}

/** Builds a patch's stars, symbols and lines into one mesh, in steps. A yielded promise is a read. */
export function* buildPatchMesh(
  { skia, catalog, atlas }: { skia: SkiaApi; catalog: StarCatalog; atlas: Atlas },
  patch: Patch,
  cut: MeshCut,
  epochYears: number,
): Generator<Promise<unknown> | undefined, PatchMesh> {
  const stars = yield* catalog.inCell(patch.cell, cut.depthMag, epochYears, SLACK_PT / cut.focalPt);
  const writer = new MeshWriter(patch, cut.focalPt);
  for (let first = 0; first < stars.count; first += STARS_PER_STEP) {
    yield;
    addStars(writer, stars, first, cut);
  }
  const landmarks = yield* atlas.landmarksIn(patch);
  for (const messier of landmarks.messier) addSymbol(writer, messier, cut);
  const strokes = yield* atlas.strokesNear(patch);
  for (let i = 0; i < strokes.length; i++) {
    if (i % STROKES_PER_STEP === STROKES_PER_STEP / 2) yield;
    writer.addStroke(strokes[i]!);
  }

  const fastestRadPerYr = Math.max(stars.fastestMasPerYr, 100) * RAD_PER_MAS;
  return {
    vertices: writer.finish(skia),
    stars,
    landmarks,
    cut,
    epochYears,
    goodForYears: VISIBLE_SHIFT_PT / cut.focalPt / fastestRadPerYr,
    bytes: MESH_OVERHEAD_BYTES + writer.bytes + stars.a.length * BYTES_PER_STAR,
  };
}
