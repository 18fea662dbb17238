import { compose, RAD_PER_MAS, rotate, transpose } from '@/astro/vector';

import type { Cell } from './cube-grid';
import { cellBounds, FACE_FROM_EQJ } from './cube-grid';
import { cellOfTile, layerOfTile } from './star-layout';
import { blankRecord, firstStepRad, nextRecord, stepRad, wordsPerStar } from './star-record';
import type { TileSearch } from './tile-search';

/** The stars of one cell. The arrays may be longer than `count`. */
export interface StarBatch {
  count: number;
  /** The places on the cell's face, with proper motion applied. */
  a: Float64Array;
  b: Float64Array;
  vmag: Float32Array;
  bv: Float32Array;
  /** For `StarCatalog.objectOf`. */
  handles: Uint32Array;
  fastestMasPerYr: number;
}

export const BYTES_PER_STAR = 28;

/** Work is counted in stars moved. Passing over a star costs about a tenth of that. */
const WORK_PER_SLICE = 100;
const WORK_PER_WORD_PASSED = 1 / 30;
const WORK_PER_TILE = 3;

const batchFor = (capacity: number): StarBatch => ({
  count: 0,
  a: new Float64Array(capacity),
  b: new Float64Array(capacity),
  vmag: new Float32Array(capacity),
  bv: new Float32Array(capacity),
  handles: new Uint32Array(capacity),
  fastestMasPerYr: 0,
});

function withRoomFor(moreStars: number, batch: StarBatch): StarBatch {
  if (batch.count + moreStars <= batch.a.length) return batch;
  const larger = batchFor(Math.ceil(1.5 * batch.count) + moreStars);
  for (const column of ['a', 'b', 'vmag', 'bv', 'handles'] as const) {
    larger[column].set(batch[column]);
  }
  larger.count = batch.count;
  larger.fastestMasPerYr = batch.fastestMasPerYr;
  return larger;
}

/** How far the search of a tile has come, and the work of the slice so far. */
interface Progress {
  /** −1 when the tile is done. */
  word: number;
  work: number;
}

// Not part of the generator, whose variables an interpreter keeps on the heap.
function moveStars(
  cell: Cell,
  yearsSinceJ2000: number,
  search: TileSearch,
  words: Int32Array,
  progress: Progress,
  batch: StarBatch,
): void {
  const { aMin, aMax, bMin, bMax } = cellBounds(cell);
  const cellAxes = FACE_FROM_EQJ[cell.face]!;
  const layer = layerOfTile(search.tile);
  const tile = cellOfTile(search.tile);
  const tileAxes = FACE_FROM_EQJ[tile.face]!;
  const stride = wordsPerStar(layer);
  const step = stepRad(layer.level);
  const firstARad = firstStepRad(tile.column, layer.level);
  const firstBRad = firstStepRad(tile.row, layer.level);
  const radPerMasPerYr = yearsSinceJ2000 * RAD_PER_MAS;
  // The celestial pole, on the axes of the tile's face.
  const poleA = tileAxes[0][2];
  const poleB = tileAxes[1][2];
  const poleOut = tileAxes[2][2];
  const cellFromTile = tile.face === cell.face ? null : compose(cellAxes, transpose(tileAxes));
  const { sqrt, tan } = Math;
  const star = blankRecord();
  let { word, work } = progress;
  let fastestSquared = batch.fastestMasPerYr ** 2;

  while (work < WORK_PER_SLICE) {
    const at = nextRecord(words, word, layer, search, star);
    work += 1 + ((at < 0 ? words.length : at) - word) * WORK_PER_WORD_PASSED;
    word = at < 0 ? -1 : at + stride;
    if (at < 0) break;

    // This is movedEqj on the face's axes, where it allocates nothing and needs no RA or Dec.
    const a0 = tan(firstARad + star.u * step);
    const b0 = tan(firstBRad + star.v * step);
    const length = sqrt(a0 * a0 + b0 * b0 + 1);
    const sinDec = (a0 * poleA + b0 * poleB + poleOut) / length;
    const radPerRate = radPerMasPerYr / sqrt(1 - sinDec * sinDec);
    const east = star.pmRaMasPerYr * radPerRate;
    const north = star.pmDecMasPerYr * radPerRate;
    const kept = 1 - north * sinDec;
    let a = kept * a0 + north * length * poleA + east * (poleB - poleOut * b0);
    let b = kept * b0 + north * length * poleB + east * (poleOut * a0 - poleA);
    let out = kept + north * length * poleOut + east * (poleA * b0 - poleB * a0);
    if (cellFromTile) [a, b, out] = rotate(cellFromTile, [a, b, out]);

    // Behind the cell's face no value lies between the bounds, since they are then reversed.
    const outside = a < aMin * out || a >= aMax * out || b < bMin * out || b >= bMax * out;
    if (outside && !search.byFiledPlace) continue;
    const index = batch.count++;
    batch.a[index] = a / out;
    batch.b[index] = b / out;
    batch.vmag[index] = star.vmag;
    batch.bv[index] = star.bv;
    batch.handles[index] = (search.tile << 16) | at;
    const speedSquared =
      star.pmRaMasPerYr * star.pmRaMasPerYr + star.pmDecMasPerYr * star.pmDecMasPerYr;
    if (speedSquared > fastestSquared) fastestSquared = speedSquared;
  }
  batch.fastestMasPerYr = sqrt(fastestSquared);
  progress.word = word;
  progress.work = work + WORK_PER_TILE;
}

/** Moves the stars of the searched tiles, and collects those that end up in the cell. */
export function* collectStars(
  cell: Cell,
  yearsSinceJ2000: number,
  searches: readonly TileSearch[],
  tiles: readonly Int32Array[],
): Generator<undefined, StarBatch> {
  const progress = { word: 0, work: 0 };
  let batch = batchFor(WORK_PER_SLICE);
  for (let i = 0; i < searches.length; i++) {
    for (progress.word = 0; progress.word >= 0;) {
      if (progress.work >= WORK_PER_SLICE) {
        progress.work = 0;
        yield;
      }
      batch = withRoomFor(Math.ceil(WORK_PER_SLICE - progress.work), batch);
      moveStars(cell, yearsSinceJ2000, searches[i]!, tiles[i]!, progress, batch);
    }
  }
  return batch;
}
