import { movedEqj } from '@/astro/apparent';
import type { FixedLocus } from '@/astro/locus';
import type { Vec3 } from '@/astro/vector';
import { addScaled, dot, normalize } from '@/astro/vector';
import type { Constellation } from '@/catalog/constellations';
import { boundaryOf, CONSTELLATIONS } from '@/catalog/constellations';
import { cellContaining, facePointOf, isWithin } from '@/catalog/cube-grid';
import type { MessierObject } from '@/catalog/messier';
import { MESSIER_OBJECTS } from '@/catalog/messier';
import type { NamedStar } from '@/catalog/named-stars';
import { namedStars } from '@/catalog/named-stars';

import type { Patch } from '../patches';
import { patchKey, regionOf, WIDEST_LEVEL } from '../patches';
import { lineCodeOf } from './sprite-codes';
import type { Stroke } from './strokes';
import { strokeOf, strokesNear, strokesRound } from './strokes';

/** An object at its place on a cube face. */
export interface Anchored<Item> {
  item: Item;
  eqj: Vec3;
  a: number;
  b: number;
}

/** What can carry a name in some part of the sky. */
export interface Landmarks {
  /** Brightest first. */
  stars: Anchored<NamedStar>[];
  messier: Anchored<MessierObject>[];
  constellations: Anchored<Constellation>[];
}

interface Figure {
  strokes: Stroke[];
  centerEqj: Vec3;
  radiusRad: number;
}

const STARS_PER_STEP = 40;

const boundaries: Stroke[][] = [];

/** Each line is two strokes, from its stars to its middle, so that each end knows its star. */
function figureAt(index: number, epochYears: number): Figure {
  const { id, lines, locus } = CONSTELLATIONS[index]!;
  const strokes = (boundaries[index] ??= boundaryOf(id).flatMap((loop) =>
    strokesRound(loop, lineCodeOf(index, null)),
  )).slice();
  for (const [first, second] of lines) {
    const firstEqj = movedEqj(first.locus, epochYears);
    const secondEqj = movedEqj(second.locus, epochYears);
    const middleEqj = normalize(addScaled(firstEqj, secondEqj, 1));
    strokes.push(
      strokeOf(firstEqj, middleEqj, lineCodeOf(index, first.vmag)),
      strokeOf(secondEqj, middleEqj, lineCodeOf(index, second.vmag)),
    );
  }
  const centerEqj = movedEqj(locus, 0);
  const radiusRad = Math.acos(Math.min(...strokes.map(({ fromEqj }) => dot(fromEqj, centerEqj))));
  return { strokes, centerEqj, radiusRad };
}

/** The lines and named objects of one year, filed by the widest patches as they are asked for. */
export class Atlas {
  private readonly figures: Figure[] = [];
  private readonly strokes = new Map<number, Stroke[]>();
  private readonly landmarks = new Map<number, Landmarks>();
  private starsFiled = 0;

  constructor(readonly epochYears: number) {
    for (const item of MESSIER_OBJECTS) this.file(item, item.locus, (page) => page.messier);
    for (const item of CONSTELLATIONS) {
      for (const place of item.labelPlaces) this.file(item, place, (page) => page.constellations);
    }
  }

  *strokesNear(patch: Patch): Generator<undefined, Stroke[]> {
    while (this.figures.length < CONSTELLATIONS.length) {
      this.figures.push(figureAt(this.figures.length, this.epochYears));
      yield;
    }
    const region = regionOf(patch);
    let inRegion = this.strokes.get(region.key);
    if (!inRegion) {
      inRegion = this.figures
        .filter(
          ({ centerEqj, radiusRad }) =>
            dot(centerEqj, region.centerEqj) > Math.cos(radiusRad + region.radiusRad),
        )
        .flatMap(({ strokes }) => strokesNear(region, strokes));
      this.strokes.set(region.key, inRegion);
      yield;
    }
    return strokesNear(patch, inRegion);
  }

  *landmarksIn(patch: Patch): Generator<undefined, Landmarks> {
    const stars = namedStars();
    while (this.starsFiled < stars.length) {
      const star = stars[this.starsFiled++]!;
      this.file(star, star.locus, (page) => page.stars);
      if (this.starsFiled % STARS_PER_STEP === 0) yield;
    }
    const page = this.pageOf(regionOf(patch).key);
    const inside = ({ a, b }: Anchored<unknown>): boolean => isWithin(patch.bounds, a, b);
    return {
      stars: page.stars.filter(inside),
      messier: page.messier.filter(inside),
      constellations: page.constellations.filter(inside),
    };
  }

  private file<Item>(
    item: Item,
    locus: FixedLocus,
    listIn: (page: Landmarks) => Anchored<Item>[],
  ): void {
    const eqj = movedEqj(locus, this.epochYears);
    const cell = cellContaining(eqj, WIDEST_LEVEL);
    const { x, y } = facePointOf(cell.face, eqj);
    listIn(this.pageOf(patchKey(cell))).push({ item, eqj, a: x, b: y });
  }

  private pageOf(regionKey: number): Landmarks {
    let page = this.landmarks.get(regionKey);
    if (!page)
      this.landmarks.set(regionKey, (page = { stars: [], messier: [], constellations: [] }));
    return page;
  }
}
