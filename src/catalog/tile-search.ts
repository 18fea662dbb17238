import { dot, RAD_PER_MAS } from '@/astro/vector';

import type { Cell } from './cube-grid';
import { eqjFromFacePoint, FACE_FROM_EQJ } from './cube-grid';
import type { TileId } from './star-layout';
import { FASTEST_MAS_PER_YR, SLOW_MAS_PER_YR, STAR_LAYERS, tileIdOf } from './star-layout';
import type { RecordBox } from './star-record';
import { lastMagCode, stepRad, STEPS_PER_TILE } from './star-record';

/** The part of a tile that may hold stars which have moved into a cell. */
export interface TileSearch extends RecordBox {
  tile: TileId;
  /** The box is the cell itself, and its stars count as the cell's wherever they have moved. */
  byFiledPlace: boolean;
}

/** Angles from a face's centre, along its a and b axes. */
interface FaceBox {
  face: number;
  isCell: boolean;
  aMinRad: number;
  aMaxRad: number;
  bMinRad: number;
  bMaxRad: number;
}

const HALF_FACE_RAD = Math.PI / 4;

/** Boxes on the faces that together hold every place within `reachRad` of the cell. */
function boxesNear(cell: Cell, reachRad: number): FaceBox[] {
  const sideRad = Math.PI / 2 / (1 << cell.level);
  const aRad = cell.column * sideRad - HALF_FACE_RAD;
  const bRad = cell.row * sideRad - HALF_FACE_RAD;
  // A face's angles are longitudes about its axes, and it reaches latitude 45° about each.
  const padRad = reachRad / Math.cos(Math.min(HALF_FACE_RAD + reachRad, Math.PI / 2));
  const own: FaceBox = {
    face: cell.face,
    isCell: reachRad === 0,
    aMinRad: aRad - padRad,
    aMaxRad: aRad + sideRad + padRad,
    bMinRad: bRad - padRad,
    bMaxRad: bRad + sideRad + padRad,
  };
  const boxes = [own];
  const farthestRad = Math.max(-own.aMinRad, own.aMaxRad, -own.bMinRad, own.bMaxRad);
  if (own.isCell || farthestRad < HALF_FACE_RAD) return boxes;

  // For the other faces a circle round the cell stands in for it.
  const center = eqjFromFacePoint(
    cell.face,
    Math.tan(aRad + sideRad / 2),
    Math.tan(bRad + sideRad / 2),
  );
  const sinRadius = Math.sin(Math.min(sideRad + reachRad, Math.PI / 2));
  const halfWidthRad = (cosLatitude: number): number =>
    sinRadius < cosLatitude ? Math.asin(sinRadius / cosLatitude) : 2 * Math.PI;
  for (let face = 0; face < 6; face++) {
    if (face === cell.face) continue;
    const axes = FACE_FROM_EQJ[face]!;
    const a = dot(axes[0], center);
    const b = dot(axes[1], center);
    const depth = dot(axes[2], center);
    const aHalfRad = halfWidthRad(Math.hypot(a, depth));
    const bHalfRad = halfWidthRad(Math.hypot(b, depth));
    boxes.push({
      face,
      isCell: false,
      aMinRad: Math.atan2(a, depth) - aHalfRad,
      aMaxRad: Math.atan2(a, depth) + aHalfRad,
      bMinRad: Math.atan2(b, depth) - bHalfRad,
      bMaxRad: Math.atan2(b, depth) + bHalfRad,
    });
  }
  return boxes;
}

function addSearches(box: FaceBox, layerIndex: number, limitMag: number, out: TileSearch[]): void {
  const layer = STAR_LAYERS[layerIndex]!;
  const level = layer.level;
  const step = stepRad(level);
  const lastStep = (STEPS_PER_TILE << level) - 1;
  const uMin = Math.max(0, Math.round((box.aMinRad + HALF_FACE_RAD) / step));
  const uMax = Math.min(lastStep, Math.round((box.aMaxRad + HALF_FACE_RAD) / step) - 1);
  const vMin = Math.max(0, Math.round((box.bMinRad + HALF_FACE_RAD) / step));
  const vMax = Math.min(lastStep, Math.round((box.bMaxRad + HALF_FACE_RAD) / step) - 1);
  if (uMin > uMax || vMin > vMax) return;
  const maxMagCode = lastMagCode(layer, limitMag);
  for (let row = Math.floor(vMin / STEPS_PER_TILE); row * STEPS_PER_TILE <= vMax; row++) {
    const v = row * STEPS_PER_TILE;
    for (
      let column = Math.floor(uMin / STEPS_PER_TILE);
      column * STEPS_PER_TILE <= uMax;
      column++
    ) {
      const u = column * STEPS_PER_TILE;
      const tile = tileIdOf(layerIndex, { face: box.face, level, column, row });
      out.push({
        tile,
        byFiledPlace: box.isCell,
        uMin: uMin - u,
        uMax: uMax - u,
        vMin: vMin - v,
        vMax: vMax - v,
        maxMagCode,
      });
    }
  }
}

/**
 * Stars are filed by their places in 2000, so the search widens with time and a layer's speed. A
 * layer that has moved less than `slackRad` is not searched beyond the cell, which spares most reads.
 */
export function tileSearches(
  cell: Cell,
  limitMag: number,
  yearsSinceJ2000: number,
  slackRad: number,
): TileSearch[] {
  const boxesAt = (masPerYr: number): FaceBox[] => {
    const reachRad = masPerYr * Math.abs(yearsSinceJ2000) * RAD_PER_MAS;
    return boxesNear(cell, reachRad > slackRad ? reachRad : 0);
  };
  const slowBoxes = boxesAt(Math.SQRT2 * SLOW_MAS_PER_YR);
  const swiftBoxes = boxesAt(FASTEST_MAS_PER_YR);
  const searches: TileSearch[] = [];
  STAR_LAYERS.forEach((layer, layerIndex) => {
    if (lastMagCode(layer, limitMag) < 1) return;
    const boxes = layer.swift ? swiftBoxes : slowBoxes;
    boxes.forEach((box) => addSearches(box, layerIndex, limitMag, searches));
  });
  return searches;
}
