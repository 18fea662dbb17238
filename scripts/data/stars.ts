import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { rotate, vectorFromRaDec } from '@/astro/vector';
import { blockChecksum } from '@/catalog/block-store';
import { cellContaining, FACE_FROM_EQJ } from '@/catalog/cube-grid';
import type { BlockAddress, TileId } from '@/catalog/star-layout';
import {
  HIP_PAGE_LENGTH,
  hipPageAddress,
  regionAddress,
  SLOW_MAS_PER_YR,
  STAR_FILES,
  STAR_LAYERS,
  tileAddress,
  tileIdOf,
} from '@/catalog/star-layout';
import { firstStepRad, packRecord, stepRad } from '@/catalog/star-record';
import { TYC_REGION_COUNT, tycCode, tycRegion } from '@/catalog/tyc';

import { ASSETS_DIR } from '../disk-reader';
import { loadCatalog } from './tycho';
import type { Star } from './tycho-rows';

function fileStar(star: Star): { tile: TileId; words: number[] } {
  const swift =
    Math.max(Math.abs(star.pmRaMasPerYr), Math.abs(star.pmDecMasPerYr)) > SLOW_MAS_PER_YR;
  const layerIndex = STAR_LAYERS.findIndex((it) => it.swift === swift && star.vmag <= it.maxMag);
  const layer = STAR_LAYERS[layerIndex]!;
  const eqj = vectorFromRaDec(star.raDeg, star.decDeg);
  const cell = cellContaining(eqj, layer.level);
  const [a, b, depth] = rotate(FACE_FROM_EQJ[cell.face]!, eqj);
  const stepsFrom = (index: number, along: number): number =>
    Math.round((Math.atan2(along, depth) - firstStepRad(index, cell.level)) / stepRad(cell.level));
  const record = { ...star, u: stepsFrom(cell.column, a), v: stepsFrom(cell.row, b) };
  return { tile: tileIdOf(layerIndex, cell), words: packRecord(record, layer) };
}

/** Each block's first word and checksum, the file's length in words, and then the blocks. */
function packBlocks(blocks: number[][]): Int32Array {
  let start = 2 * blocks.length + 1;
  const file = new Int32Array(blocks.reduce((sum, words) => sum + words.length, start));
  file[2 * blocks.length] = file.length;
  blocks.forEach((words, block) => {
    file.set([start, blockChecksum(Int32Array.from(words), block)], 2 * block);
    file.set(words, start);
    start += words.length;
  });
  return file;
}

export function buildStars(): void {
  const { stars, hipOfMergedTyc, counts } = loadCatalog();
  const blocksByFile = new Map(
    STAR_FILES.map((file) => [file, Array.from({ length: file.blockCount }, (): number[] => [])]),
  );
  const blockAt = ({ file, block }: BlockAddress): number[] => blocksByFile.get(file)![block]!;
  const tilesByRegion = Array.from({ length: TYC_REGION_COUNT }, () => new Set<TileId>());

  for (const star of [...stars].sort((a, b) => a.vmag - b.vmag)) {
    const { tile, words } = fileStar(star);
    blockAt(tileAddress(tile)).push(...words);
    tilesByRegion[tycRegion(star.tyc) - 1]!.add(tile);
  }
  tilesByRegion.forEach((tiles, index) => {
    blockAt(regionAddress(tycCode(index + 1, 1, 1))).push(tiles.size, ...tiles);
  });
  for (const { hip, tyc } of stars) {
    if (hip === null) continue;
    blockAt(regionAddress(tyc)).push(tyc, hip);
    blockAt(hipPageAddress(hip))[hip % HIP_PAGE_LENGTH] = tyc;
  }
  for (const [tyc, hip] of hipOfMergedTyc) blockAt(regionAddress(tyc)).push(tyc, hip);

  mkdirSync(join(ASSETS_DIR, 'stars'), { recursive: true });
  for (const [file, blocks] of blocksByFile) {
    writeFileSync(join(ASSETS_DIR, file.path), packBlocks(blocks));
  }
  console.log('Stars:', counts);
}
