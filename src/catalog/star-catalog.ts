import { raDecFromVector } from '@/astro/vector';

import type { AssetReader } from './asset-reader';
import { BlockStore } from './block-store';
import type { Cell } from './cube-grid';
import { eqjFromFacePoint } from './cube-grid';
import { listedStar } from './named-stars';
import type { SkyObject } from './sky-object';
import type { StarBatch } from './star-batch';
import { collectStars } from './star-batch';
import type { TileId } from './star-layout';
import {
  cellOfTile,
  HIP_PAGE_LENGTH,
  hipPageAddress,
  layerOfTile,
  MAX_HIP,
  regionAddress,
  tileAddress,
} from './star-layout';
import type { StarRecord } from './star-record';
import { blankRecord, firstStepRad, readRecord, stepRad, tycAt, wordsPerStar } from './star-record';
import { tileSearches } from './tile-search';
import type { TycCode } from './tyc';
import { formatTyc, isTycInRange, tycCode } from './tyc';

export type { StarBatch };

function hipInRegion(region: Int32Array, tyc: TycCode): number | null {
  for (let at = 1 + (region[0] ?? 0); at < region.length; at += 2) {
    if (region[at] === tyc) return region[at + 1]!;
  }
  return null;
}

function starObject(
  star: StarRecord,
  { face, level, column, row }: Cell,
  hip: number | null,
): SkyObject {
  const a = Math.tan(firstStepRad(column, level) + star.u * stepRad(level));
  const b = Math.tan(firstStepRad(row, level) + star.v * stepRad(level));
  const tyc = formatTyc(star.tyc);
  return {
    id: hip ? `HIP${hip}` : `TYC${tyc}`,
    kind: 'star',
    name: hip ? `HIP ${hip}` : `TYC ${tyc}`,
    otherName: hip ? `TYC ${tyc}` : null,
    typeLabel: 'star',
    locus: {
      ...raDecFromVector(eqjFromFacePoint(face, a, b)),
      pmRaMasPerYr: star.pmRaMasPerYr,
      pmDecMasPerYr: star.pmDecMasPerYr,
    },
    vmag: Math.round(star.vmag * 100) / 100,
    sizeArcmin: null,
  };
}

/** Tycho-2, read a tile at a time. The stars of a faulty file are left out, and it is reported. */
export class StarCatalog {
  private readonly blocks: BlockStore;

  constructor(reader: AssetReader, onFault: (path: string) => void) {
    this.blocks = new BlockStore(reader, onFault);
  }

  get cachedBytes(): number {
    return this.blocks.cachedBytes;
  }

  /**
   * Every star within the limit whose moved place is in the cell, give or take `slackRad`. With one
   * slack, each star is in exactly one cell of a level. It yields `undefined` between short slices
   * of work, and a promise, which never rejects, when it must wait for a read.
   */
  *inCell(
    cell: Cell,
    limitMag: number,
    yearsSinceJ2000: number,
    slackRad = 0,
  ): Generator<Promise<unknown> | undefined, StarBatch> {
    const searches = tileSearches(cell, limitMag, yearsSinceJ2000, slackRad);
    const tiles: Int32Array[] = [];
    const reads: Promise<unknown>[] = [];
    searches.forEach((search, i) => {
      const words = this.blocks.get(tileAddress(search.tile));
      if (words instanceof Int32Array) tiles[i] = words;
      else reads.push(words.then((loaded) => (tiles[i] = loaded)));
    });
    if (reads.length > 0) yield Promise.all(reads);
    return yield* collectStars(cell, yearsSinceJ2000, searches, tiles);
  }

  /** A handle is a tile's id and the word at which the star's record starts. */
  async objectOf(handle: number): Promise<SkyObject | null> {
    const tile = handle >>> 16;
    const at = handle & 0xffff;
    const words = await this.blocks.get(tileAddress(tile));
    if (at >= words.length) return null;
    const star = blankRecord();
    readRecord(words, at, layerOfTile(tile), star);
    const hip = hipInRegion(await this.blocks.get(regionAddress(star.tyc)), star.tyc);
    return (hip ? listedStar(hip) : null) ?? starObject(star, cellOfTile(tile), hip);
  }

  async byTyc(region: number, number: number, component: number): Promise<SkyObject | null> {
    if (!isTycInRange(region, number, component)) return null;
    const tyc = tycCode(region, number, component);
    const star = await this.byCode(tyc);
    if (star) return star;
    // A component that was merged into a brighter star has only that star's HIP number.
    const hip = hipInRegion(await this.blocks.get(regionAddress(tyc)), tyc);
    return hip ? this.byHip(hip) : null;
  }

  async byHip(hip: number): Promise<SkyObject | null> {
    if (!(hip >= 1 && hip <= MAX_HIP)) return null;
    const listed = listedStar(hip);
    if (listed) return listed;
    const tyc = (await this.blocks.get(hipPageAddress(hip)))[hip % HIP_PAGE_LENGTH];
    return tyc ? this.byCode(tyc) : null;
  }

  private async byCode(tyc: TycCode): Promise<SkyObject | null> {
    const region = await this.blocks.get(regionAddress(tyc));
    for (let i = 1; i <= (region[0] ?? 0); i++) {
      const tile: TileId = region[i]!;
      const words = await this.blocks.get(tileAddress(tile));
      const stride = wordsPerStar(layerOfTile(tile));
      for (let at = 0; at < words.length; at += stride) {
        if (tycAt(words, at) === tyc) return this.objectOf((tile << 16) | at);
      }
    }
    return null;
  }
}
