import type { Vec3 } from '@/astro/vector';
import { clamp, dot } from '@/astro/vector';
import type { Cell, CellBounds } from '@/catalog/cube-grid';
import { cellBounds, cellIndex, childCells, eqjFromFacePoint } from '@/catalog/cube-grid';

import type { Corner } from './corners';
import { cornerAt } from './corners';

export const WIDEST_LEVEL = 2;
export const DEEPEST_LEVEL = 8;

/** Each level serves one octave of zoom, and its cells span about a quarter of the field. */
export const levelAt = (fovDeg: number): number =>
  clamp(WIDEST_LEVEL + Math.floor(Math.log2(120 / fovDeg)), WIDEST_LEVEL, DEEPEST_LEVEL);

export const widestFovDegOf = (level: number): number => 120 / 2 ** (level - WIDEST_LEVEL);

/** A cell of the sky, laid flat on its cube face and drawn through one matrix. */
export interface Patch {
  key: number;
  cell: Cell;
  bounds: CellBounds;
  /** Round the patch from (aMin, bMin), first along a. Neighbours share them. */
  corners: [Corner, Corner, Corner, Corner];
  centerEqj: Vec3;
  radiusRad: number;
  parent: Patch | null;
  children: Patch[] | null;
}

export const patchKey = (cell: Cell): number => cellIndex(cell) * 16 + cell.level;

/** The patch of the widest level that holds this one. */
export const regionOf = (patch: Patch): Patch =>
  patch.cell.level > WIDEST_LEVEL ? regionOf(patch.parent!) : patch;

const RINGS = 8;
const MAX_CORNERS = 6000;
const CORNERS_PER_EDGE = (1 << DEEPEST_LEVEL) + 1;

/** The quadtree of patches. It grows where the view has been, and is cut down when it is large. */
export class PatchTree {
  /** How many patches it has made so far. */
  grown = 0;
  private readonly corners = new Map<number, Corner>();
  private faces: Patch[] = [];

  /** The patches that reach into a circle and are not split, roughly from its centre outward. */
  near(centerEqj: Vec3, radiusRad: number, isSplit: (patch: Patch) => boolean): Patch[] {
    if (this.faces.length === 0 || this.corners.size > MAX_CORNERS) {
      this.corners.clear();
      this.faces = [0, 1, 2, 3, 4, 5].map((face) =>
        this.grow({ face, level: 0, column: 0, row: 0 }, null),
      );
    }
    // Rings cost an interpreter far less than a sort.
    const rings: Patch[][] = Array.from({ length: RINGS }, () => []);
    const visit = (patches: Patch[]): void => {
      for (let i = 0; i < patches.length; i++) {
        const patch = patches[i]!;
        const distanceRad = Math.acos(clamp(dot(patch.centerEqj, centerEqj), -1, 1));
        const share = distanceRad / (radiusRad + patch.radiusRad);
        if (share >= 1) continue;
        if (isSplit(patch)) visit(patch.children ?? this.growChildren(patch));
        else rings[Math.floor(share * RINGS)]!.push(patch);
      }
    };
    visit(this.faces);
    return ([] as Patch[]).concat(...rings);
  }

  private growChildren(patch: Patch): Patch[] {
    return (patch.children = childCells(patch.cell).map((cell) => this.grow(cell, patch)));
  }

  private grow(cell: Cell, parent: Patch | null): Patch {
    const bounds = cellBounds(cell);
    const { aMin, aMax, bMin, bMax } = bounds;
    const corners: Patch['corners'] = [
      this.corner(cell, 0, 0, aMin, bMin),
      this.corner(cell, 1, 0, aMax, bMin),
      this.corner(cell, 1, 1, aMax, bMax),
      this.corner(cell, 0, 1, aMin, bMax),
    ];
    const centerEqj = eqjFromFacePoint(cell.face, (aMin + aMax) / 2, (bMin + bMax) / 2);
    let leastCos = 1;
    for (let i = 0; i < 4; i++) leastCos = Math.min(leastCos, dot(corners[i]!.eqj, centerEqj));
    const radiusRad = Math.acos(leastCos);
    this.grown++;
    const key = patchKey(cell);
    return { key, cell, bounds, corners, centerEqj, radiusRad, parent, children: null };
  }

  private corner(cell: Cell, across: number, up: number, a: number, b: number): Corner {
    const shift = DEEPEST_LEVEL - cell.level;
    const row = cell.face * CORNERS_PER_EDGE + ((cell.row + up) << shift);
    const key = row * CORNERS_PER_EDGE + ((cell.column + across) << shift);
    let corner = this.corners.get(key);
    if (!corner) this.corners.set(key, (corner = cornerAt(eqjFromFacePoint(cell.face, a, b))));
    return corner;
  }
}
