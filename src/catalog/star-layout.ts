import type { Cell } from './cube-grid';
import { cellIndex } from './cube-grid';
import type { TycCode } from './tyc';
import { TYC_REGION_COUNT, tycRegion } from './tyc';

/** A file of checksummed blocks. docs/data.md describes the format. */
export interface BlockFile {
  path: string;
  blockCount: number;
}

export interface BlockAddress {
  file: BlockFile;
  block: number;
}

/** The stars of one range of magnitude and speed, tiled on one level of the cube grid. */
export interface StarLayer {
  /** Its stars are fainter than this, and no fainter than `maxMag`. */
  baseMag: number;
  maxMag: number;
  magStep: number;
  /** Whether its stars move too fast for a byte, and so have a fourth word. */
  swift: boolean;
  level: number;
  /** Either one file, or one for each face. */
  files: readonly BlockFile[];
  firstBlock: number;
}

/** The largest motion along one axis that a byte holds. */
export const SLOW_MAS_PER_YR = 127;
/** Just above that of Barnard's Star. */
export const FASTEST_MAS_PER_YR = 10_400;

const tilesPerFace = (level: number): number => 4 ** level;
const SKY_AT_LEVEL_3 = 6 * tilesPerFace(3);

const blockFile = (name: string, blockCount: number): BlockFile => ({
  path: `stars/${name}.bin`,
  blockCount,
});
const filePerFace = (name: string): BlockFile[] =>
  [0, 1, 2, 3, 4, 5].map((face) => blockFile(`${name}_face${face}`, tilesPerFace(5)));

const BRIGHT = [blockFile('bright', 2 * SKY_AT_LEVEL_3)];
const MAG8 = [blockFile('mag8', 2 * SKY_AT_LEVEL_3)];
const MAG9 = [blockFile('mag9', 6 * tilesPerFace(4))];

// prettier-ignore
export const STAR_LAYERS: readonly StarLayer[] = [
  { baseMag: -1.5, maxMag: 7.5, magStep: 0.04, swift: false, level: 3, files: BRIGHT, firstBlock: 0 },
  { baseMag: -1.5, maxMag: 7.5, magStep: 0.04, swift: true, level: 3, files: BRIGHT, firstBlock: SKY_AT_LEVEL_3 },
  { baseMag: 7.5, maxMag: 8.8, magStep: 0.01, swift: false, level: 3, files: MAG8, firstBlock: 0 },
  { baseMag: 7.5, maxMag: 16.5, magStep: 0.04, swift: true, level: 3, files: MAG8, firstBlock: SKY_AT_LEVEL_3 },
  { baseMag: 8.8, maxMag: 10.1, magStep: 0.01, swift: false, level: 4, files: MAG9, firstBlock: 0 },
  { baseMag: 10.1, maxMag: 11.4, magStep: 0.01, swift: false, level: 5, files: filePerFace('mag11'), firstBlock: 0 },
  { baseMag: 11.4, maxMag: 16.5, magStep: 0.02, swift: false, level: 5, files: filePerFace('mag12'), firstBlock: 0 },
];

/** Names a tile in 16 bits: its layer (3) and its cell (13). */
export type TileId = number;

export const tileIdOf = (layerIndex: number, cell: Cell): TileId =>
  (layerIndex << 13) | cellIndex(cell);

export const layerOfTile = (tile: TileId): StarLayer => STAR_LAYERS[tile >>> 13]!;

export function cellOfTile(tile: TileId): Cell {
  const level = layerOfTile(tile).level;
  const index = tile & 0x1fff;
  const mask = (1 << level) - 1;
  return {
    face: index >>> (2 * level),
    level,
    column: index & mask,
    row: (index >>> level) & mask,
  };
}

export function tileAddress(tile: TileId): BlockAddress {
  const layer = layerOfTile(tile);
  const index = tile & 0x1fff;
  const tilesPerFile = (6 * tilesPerFace(layer.level)) / layer.files.length;
  return {
    file: layer.files[Math.floor(index / tilesPerFile)]!,
    block: layer.firstBlock + (index % tilesPerFile),
  };
}

export const MAX_HIP = 120_404;
export const HIP_PAGE_LENGTH = 256;

const IDS = blockFile('ids', TYC_REGION_COUNT + Math.ceil((MAX_HIP + 1) / HIP_PAGE_LENGTH));

/** The block holds a count, that many tile ids, and then pairs of TYC code and HIP number. */
export const regionAddress = (tyc: TycCode): BlockAddress => ({
  file: IDS,
  block: tycRegion(tyc) - 1,
});

/** The block holds the TYC code of each number in turn, or 0. */
export const hipPageAddress = (hip: number): BlockAddress => ({
  file: IDS,
  block: TYC_REGION_COUNT + Math.floor(hip / HIP_PAGE_LENGTH),
});

export const STAR_FILES: readonly BlockFile[] = [
  ...new Set(STAR_LAYERS.flatMap((layer) => layer.files)),
  IDS,
];
