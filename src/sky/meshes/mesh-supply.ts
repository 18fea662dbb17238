import type { Vec3 } from '@/astro/vector';
import { dot } from '@/astro/vector';

import type { Patch } from '../patches';
import { PatchTree, regionOf, WIDEST_LEVEL } from '../patches';
import { bendSplitsWidest, splitterFor } from '../splitting';
import type { View } from '../view';
import type { MeshCache } from './mesh-cache';
import { MeshCut } from './mesh-cut';

/** Building steps a frame. A still view hides a long frame; a moving one hurries only at need. */
const STEPS_PER_FRAME = { still: 48, hurried: 10, ahead: 3 };
/** Patches are made ready this far round the view, as a share of its radius. */
const LOOK_AHEAD = 0.3;
/** Patches are split along the horizon, and so are found again when it has moved. */
const HORIZON_DRIFT_RAD = 0.005;
const PATCHES_PER_STEP = 10;
const STILL_PT = 0.5;

type Heading = 'nowhere' | 'sideways' | 'in' | 'out';

interface Surroundings {
  searched: View;
  patches: Patch[];
}

/** Whether the patches that were found for one view also serve another. */
function serves(searched: View, view: View, level: number): boolean {
  const marginRad = (view.radiusRad * LOOK_AHEAD) / 2;
  const zenithOf = ({ frame }: View): Vec3 => frame.enuFromEqj[2];
  return (
    Math.abs(view.radiusRad - searched.radiusRad) < marginRad / 2 &&
    dot(searched.centerEqj, view.centerEqj) > Math.cos(marginRad) &&
    (level === WIDEST_LEVEL
      ? bendSplitsWidest(searched) === bendSplitsWidest(view)
      : dot(zenithOf(searched), zenithOf(view)) > Math.cos(HORIZON_DRIFT_RAD))
  );
}

/** Decides which meshes are built, and how much of each frame goes to that. */
export class MeshSupply {
  private readonly tree = new PatchTree();
  /** Whole, and then split for the bend. */
  private readonly widest = [WIDEST_LEVEL, WIDEST_LEVEL + 1].flatMap((level) =>
    this.tree.near([0, 0, 1], Math.PI, (patch) => patch.cell.level < level),
  );
  private readonly surroundings: Surroundings[] = [];
  private readonly cuts: MeshCut[] = [];
  private grownBefore = 0;
  private last: View | null = null;
  /** What all of the widest level was built for. After a jump in time it is renewed as it is met. */
  private wholeSkyCut: MeshCut | null = null;

  constructor(private readonly cache: MeshCache) {}

  cutOf({ scene }: View, level: number): MeshCut {
    const longSidePt = Math.max(scene.widthPt, scene.heightPt);
    const cut = this.cuts[level];
    return cut?.longSidePt === longSidePt && cut.nakedEyeLimitMag === scene.nakedEyeLimitMag
      ? cut
      : (this.cuts[level] = new MeshCut(level, longSidePt, scene.nakedEyeLimitMag));
  }

  /** Nearest first. The sky is searched again only when the view has used up part of its margin. */
  patchesAround(view: View, level: number): Patch[] {
    const kept = this.surroundings[level];
    if (kept && serves(kept.searched, view, level)) return kept.patches;
    const reachRad = view.radiusRad * (1 + LOOK_AHEAD);
    const patches = this.tree.near(view.centerEqj, reachRad, splitterFor(view, level));
    this.surroundings[level] = { searched: view, patches };
    return patches;
  }

  /** Builds for a frame. True when more frames are needed to finish. */
  build(view: View, level: number, inView: Patch[]): boolean {
    const { camera, centerEqj } = this.last ?? view;
    this.last = view;
    const zoom = view.camera.focalPt / camera.focalPt;
    const still =
      zoom === 1 && dot(view.centerEqj, centerEqj) >= Math.cos(STILL_PT / camera.focalPt);
    const heading = still ? 'nowhere' : zoom > 1 ? 'in' : zoom < 1 ? 'out' : 'sideways';

    const behind = !this.want(view, level, inView, heading);
    const pace = still ? 'still' : behind || heading === 'out' ? 'hurried' : 'ahead';
    // The frame that first meets a level has done its share by making the patches.
    let left =
      STEPS_PER_FRAME[pace] - Math.floor((this.tree.grown - this.grownBefore) / PATCHES_PER_STEP);
    this.grownBefore = this.tree.grown;
    if (left <= 0) return true;
    while (this.cache.building) {
      const taken = this.cache.work(left);
      if (taken === 0) return false; // A finished read wakes the loop.
      if ((left -= taken) <= 0) return true;
      this.want(view, level, inView, heading);
    }
    // One frame more, to see whether the view has come to rest.
    return !still && level > WIDEST_LEVEL;
  }

  /** Asks for meshes in the order of need, and is true if the view itself lacks none. */
  private want(view: View, level: number, inView: Patch[], heading: Heading): boolean {
    const { cache } = this;
    const years = view.frame.yearsSinceJ2000;
    const has = (patches: Patch[], ofLevel: number): boolean =>
      cache.want(patches, this.cutOf(view, ofLevel), years);
    const hasAround = (ofLevel: number): boolean => has(this.patchesAround(view, ofLevel), ofLevel);

    // The widest level comes from one small file, and can stand in for the others.
    const lacking = this.wholeSkyCut ? [] : inView.filter((patch) => !cache.get(patch, level));
    if (!has(lacking.map(regionOf), WIDEST_LEVEL) || !has(inView, level)) return false;
    if (heading === 'in' || !hasAround(level)) return true;
    if (heading !== 'sideways' && level > WIDEST_LEVEL && !hasAround(level - 1)) return true;
    const cut = this.cutOf(view, WIDEST_LEVEL);
    if (this.wholeSkyCut !== cut && has(this.widest, WIDEST_LEVEL)) this.wholeSkyCut = cut;
    return true;
  }
}
