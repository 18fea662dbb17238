import { RAD_PER_MAS } from '@/astro/vector';

import type { Cell } from './cube-grid';
import { cellBounds, FACE_FROM_EQJ } from './cube-grid';
import { cellOfTile, layerOfTile } from './star-layout';
import { blankRecord, firstStepRad, nextRecord, stepRad, wordsPerStar } from './star-record';
import type { TileSearch } from './tile-search';

export interface StarBatch {
  count: number;
  /** x, y and z of each unit vector, with proper motion applied. */
  eqj: Float64Array;
  vmag: Float32Array;
  bv: Float32Array;
  /** For `StarCatalog.objectOf`. */
  handles: Uint32Array;
  fastestMasPerYr: number;
}

/** Work is counted in stars moved. Passing over a star costs about a twelfth of that. */
const WORK_PER_SLICE = 100;
const WORK_PER_WORD_PASSED = 1 / 36;
const WORK_PER_TILE = 3;

/** Moves the stars of the searched tiles, and collects those that end up in the cell. */
export function* collectStars(
  cell: Cell,
  yearsSinceJ2000: number,
  searches: readonly TileSearch[],
  tiles: readonly Int32Array[],
): Generator<undefined, StarBatch> {
  const { aMin, aMax, bMin, bMax } = cellBounds(cell);
  const cellA = FACE_FROM_EQJ[cell.face]![0];
  const cellB = FACE_FROM_EQJ[cell.face]![1];
  const cellNormal = FACE_FROM_EQJ[cell.face]![2];
  const radPerMasPerYr = yearsSinceJ2000 * RAD_PER_MAS;
  const star = blankRecord();
  const eqj: number[] = [];
  const vmag: number[] = [];
  const bv: number[] = [];
  const handles: number[] = [];
  let fastestSquared = 0;
  let work = 0;

  for (let i = 0; i < searches.length; i++) {
    const search = searches[i]!;
    const words = tiles[i]!;
    const layer = layerOfTile(search.tile);
    const tileCell = cellOfTile(search.tile);
    const stride = wordsPerStar(layer);
    const step = stepRad(layer.level);
    const firstARad = firstStepRad(tileCell.column, layer.level);
    const firstBRad = firstStepRad(tileCell.row, layer.level);
    const tileA = FACE_FROM_EQJ[tileCell.face]![0];
    const tileB = FACE_FROM_EQJ[tileCell.face]![1];
    const tileNormal = FACE_FROM_EQJ[tileCell.face]![2];
    work += WORK_PER_TILE + words.length * WORK_PER_WORD_PASSED;

    for (let at = -stride; ;) {
      if (++work > WORK_PER_SLICE) {
        work = 0;
        yield;
      }
      at = nextRecord(words, at + stride, layer, search, star);
      if (at < 0) break;

      // This is movedEqj, written out so that it allocates nothing and needs no RA or Dec.
      const a = Math.tan(firstARad + star.u * step);
      const b = Math.tan(firstBRad + star.v * step);
      const depth = 1 / Math.sqrt(a * a + b * b + 1);
      const x0 = (a * tileA[0] + b * tileB[0] + tileNormal[0]) * depth;
      const y0 = (a * tileA[1] + b * tileB[1] + tileNormal[1]) * depth;
      const z0 = (a * tileA[2] + b * tileB[2] + tileNormal[2]) * depth;
      const cosDec = Math.sqrt(x0 * x0 + y0 * y0);
      const east = (star.pmRaMasPerYr * radPerMasPerYr) / cosDec;
      const north = (star.pmDecMasPerYr * radPerMasPerYr) / cosDec;
      const x = x0 - east * y0 - north * z0 * x0;
      const y = y0 + east * x0 - north * z0 * y0;
      const z = z0 + north * cosDec * cosDec;

      // Behind the cell's face no value lies between the bounds, since they are then reversed.
      const alongNormal = x * cellNormal[0] + y * cellNormal[1] + z * cellNormal[2];
      const alongA = x * cellA[0] + y * cellA[1] + z * cellA[2];
      if (alongA < aMin * alongNormal || alongA >= aMax * alongNormal) continue;
      const alongB = x * cellB[0] + y * cellB[1] + z * cellB[2];
      if (alongB < bMin * alongNormal || alongB >= bMax * alongNormal) continue;

      const toUnit = 1 / Math.sqrt(x * x + y * y + z * z);
      eqj.push(x * toUnit, y * toUnit, z * toUnit);
      vmag.push(star.vmag);
      bv.push(star.bv);
      handles.push((search.tile << 16) | at);
      const speedSquared =
        star.pmRaMasPerYr * star.pmRaMasPerYr + star.pmDecMasPerYr * star.pmDecMasPerYr;
      if (speedSquared > fastestSquared) fastestSquared = speedSquared;
    }
  }

  return {
    count: handles.length,
    eqj: new Float64Array(eqj),
    vmag: new Float32Array(vmag),
    bv: new Float32Array(bv),
    handles: new Uint32Array(handles),
    fastestMasPerYr: Math.sqrt(fastestSquared),
  };
}
