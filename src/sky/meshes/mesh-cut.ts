import { focalPtAt } from '../camera';
import { widestFovDegOf } from '../patches';
import { contrastAt, fadeOutMag, starReachPt } from '../star-look';
import { MIN_MAG, STAR_STEPS_PER_MAG } from './sprite-codes';

/** What a level's meshes are cut for: sprites fit its widest field, depth its narrowest. */
export class MeshCut {
  readonly focalPt: number;
  readonly fadeOutMag: number;
  readonly contrast: number;
  readonly depthMag: number;
  /** A star's reach by its magnitude's code. */
  readonly reachesRad: number[];

  constructor(
    readonly level: number,
    readonly longSidePt: number,
    readonly nakedEyeLimitMag: number,
  ) {
    const fovDeg = widestFovDegOf(level);
    this.focalPt = focalPtAt(fovDeg, longSidePt);
    this.fadeOutMag = fadeOutMag(fovDeg, nakedEyeLimitMag);
    this.contrast = contrastAt(fovDeg);
    this.depthMag = fadeOutMag(fovDeg / 2, nakedEyeLimitMag);
    this.reachesRad = Array.from({ length: 256 }, (_, code) => {
      const excessMag = (this.fadeOutMag - MIN_MAG - code / STAR_STEPS_PER_MAG) * this.contrast;
      return starReachPt(excessMag) / this.focalPt;
    });
  }
}
