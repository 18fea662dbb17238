import type { StarCatalog } from '@/catalog/star-catalog';

import type { Patch } from '../patches';
import type { SkiaApi } from '../view';
import type { MeshCut, PatchMesh } from './patch-mesh';
import { buildPatchMesh } from './patch-mesh';

const MAX_BYTES = 20e6;
const MAX_JOBS = 6;

export interface KeptMesh extends PatchMesh {
  opacity: number;
  usedAt: number;
}

interface Job {
  steps: ReturnType<typeof buildPatchMesh>;
  reading: boolean;
}

/** Builds meshes a little at a time, and keeps the ones used last. */
export class MeshCache {
  private readonly meshes = new Map<number, KeptMesh>();
  private readonly jobs = new Map<number, Job>();
  private bytes = 0;
  private uses = 0;

  constructor(
    private readonly skia: SkiaApi,
    private readonly catalog: StarCatalog,
    private readonly onRead: () => void,
  ) {}

  get building(): boolean {
    return this.jobs.size > 0;
  }

  get(patch: Patch): KeptMesh | undefined {
    const mesh = this.meshes.get(patch.key);
    if (mesh) mesh.usedAt = ++this.uses;
    return mesh;
  }

  /** Starts a build unless the patch has a good mesh. A stale one serves until it is replaced. */
  want(patch: Patch, cut: MeshCut, epochYears: number): void {
    if (this.jobs.size >= MAX_JOBS) return;
    const mesh = this.get(patch);
    const good =
      mesh?.cut.focalPt === cut.focalPt &&
      mesh.cut.depthMag === cut.depthMag &&
      Math.abs(mesh.epochYears - epochYears) < mesh.goodForYears;
    if (good || this.jobs.has(patch.key)) return;
    this.jobs.set(patch.key, {
      steps: buildPatchMesh(this.skia, this.catalog, patch, cut, epochYears),
      reading: false,
    });
  }

  /** Works until the deadline. False when nothing could be done, for want of jobs or of files. */
  work(deadlineMs: number): boolean {
    let worked = false;
    for (const [key, job] of this.jobs) {
      while (!job.reading) {
        if (worked && performance.now() > deadlineMs) return true;
        worked = true;
        const step = job.steps.next();
        if (step.done) {
          this.keep(key, step.value);
          break;
        }
        if (step.value) {
          job.reading = true;
          void step.value.then(() => {
            job.reading = false;
            this.onRead();
          });
        }
      }
    }
    return worked;
  }

  private keep(key: number, mesh: PatchMesh): void {
    const opacity = this.meshes.get(key)?.opacity ?? 0;
    this.jobs.delete(key);
    this.release(key);
    this.meshes.set(key, { ...mesh, opacity, usedAt: ++this.uses });
    this.bytes += mesh.bytes;
    if (this.bytes <= MAX_BYTES) return;
    for (const [oldKey] of [...this.meshes].sort((a, b) => a[1].usedAt - b[1].usedAt)) {
      if (this.bytes > 0.8 * MAX_BYTES) this.release(oldKey);
    }
  }

  private release(key: number): void {
    const mesh = this.meshes.get(key);
    if (!mesh) return;
    mesh.vertices?.dispose(); // A recorded picture holds its own reference.
    this.bytes -= mesh.bytes;
    this.meshes.delete(key);
  }
}
