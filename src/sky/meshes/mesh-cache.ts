import type { StarCatalog } from '@/catalog/star-catalog';

import type { Patch } from '../patches';
import { WIDEST_LEVEL } from '../patches';
import { MAX_SPLITS } from '../splitting';
import type { SkiaApi } from '../view';
import { Atlas } from './atlas';
import type { MeshCut } from './mesh-cut';
import type { PatchMesh } from './patch-mesh';
import { buildPatchMesh } from './patch-mesh';

const MAX_BYTES = 16e6;
const TRIMMED_SHARE = 0.1;
/** Several at once, so that their reads overlap. */
const MAX_JOBS = 8;
/** What is read must be checked, before the next frame. */
const STEPS_PER_READ = 2;

const keyOf = (patch: Patch, level: number): number => patch.key * 16 + level;

/** The whole sky is kept at the widest level: every wide view uses it, and it stands in for the rest. */
const mayGo = ({ cut }: PatchMesh): boolean => cut.level > WIDEST_LEVEL;

interface Job {
  steps: ReturnType<typeof buildPatchMesh>;
  reading: boolean;
}

/** Builds meshes a few steps at a time, and keeps the ones used last. */
export class MeshCache {
  bytes = 0;
  private readonly kept = new Map<number, { mesh: PatchMesh; usedAt: number }>();
  private readonly jobs = new Map<number, Job>();
  private atlas: Atlas | null = null;
  private uses = 0;

  constructor(
    private readonly skia: SkiaApi,
    private readonly catalog: StarCatalog,
    private readonly onRead: () => void,
  ) {}

  get building(): boolean {
    return this.jobs.size > 0;
  }

  /** `level` is the one that the mesh was cut for. */
  get(patch: Patch, level: number): PatchMesh | undefined {
    const entry = this.kept.get(keyOf(patch, level));
    if (entry) entry.usedAt = ++this.uses;
    return entry?.mesh;
  }

  /** The nearest thing to a patch's own mesh: that of a patch which holds it, or of a wider level. */
  standInFor(patch: Patch, level: number): PatchMesh | undefined {
    for (let wider: Patch | null = patch; wider; wider = wider.parent) {
      const widest = Math.max(WIDEST_LEVEL, wider.cell.level - MAX_SPLITS);
      const deepest = wider === patch ? level - 1 : Math.min(level, wider.cell.level);
      for (let cutFor = deepest; cutFor >= widest; cutFor--) {
        const mesh = this.get(wider, cutFor);
        if (mesh) return mesh;
      }
    }
    return undefined;
  }

  /**
   * Starts builds for those that lack a good mesh, and is true if there is none such. A stale mesh
   * serves until it is replaced.
   */
  want(patches: readonly Patch[], cut: MeshCut, epochYears: number): boolean {
    let allGood = true;
    for (let i = 0; i < patches.length; i++) {
      const patch = patches[i]!;
      const mesh = this.get(patch, cut.level);
      if (mesh?.cut === cut && Math.abs(mesh.epochYears - epochYears) < mesh.goodForYears) continue;
      if (this.jobs.size >= MAX_JOBS) return false;
      allGood = false;
      if (this.jobs.has(keyOf(patch, cut.level))) continue;
      const wholeYears = Math.round(epochYears);
      if (this.atlas?.epochYears !== wholeYears) this.atlas = new Atlas(wholeYears);
      const sources = { skia: this.skia, catalog: this.catalog, atlas: this.atlas };
      const steps = buildPatchMesh(sources, patch, cut, epochYears);
      this.jobs.set(keyOf(patch, cut.level), { steps, reading: false });
    }
    return allGood;
  }

  /** Returns how many steps it took. It may take fewer than allowed for want of jobs or of files. */
  work(allowedSteps: number): number {
    let taken = 0;
    for (const [key, job] of this.jobs) {
      while (!job.reading && taken < allowedSteps) {
        taken++;
        const step = job.steps.next();
        if (step.done) {
          this.keep(key, step.value);
          break;
        }
        if (step.value) {
          taken += STEPS_PER_READ;
          job.reading = true;
          void step.value.then(() => {
            job.reading = false;
            this.onRead();
          });
        }
      }
    }
    return taken;
  }

  private keep(key: number, mesh: PatchMesh): void {
    this.jobs.delete(key);
    this.release(key);
    this.kept.set(key, { mesh, usedAt: ++this.uses });
    this.bytes += mesh.bytes;
    if (this.bytes > MAX_BYTES) this.trim();
  }

  private trim(): void {
    const uses: number[] = [];
    this.kept.forEach(({ mesh, usedAt }) => mayGo(mesh) && uses.push(usedAt));
    // A typed array sorts without a comparator, whose calls would stall an interpreter.
    const lastUse = Float64Array.from(uses).sort()[Math.floor(uses.length * TRIMMED_SHARE)]!;
    this.kept.forEach(({ mesh, usedAt }, key) => {
      if (mayGo(mesh) && usedAt <= lastUse) this.release(key);
    });
  }

  private release(key: number): void {
    const mesh = this.kept.get(key)?.mesh;
    if (!mesh) return;
    mesh.vertices?.dispose(); // A recorded picture holds its own reference.
    this.bytes -= mesh.bytes;
    this.kept.delete(key);
  }
}
