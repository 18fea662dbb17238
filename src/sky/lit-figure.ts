import { constellationAbbrAt } from '@/astro/constellation-at';
import type { Vec3 } from '@/astro/vector';
import { dot } from '@/astro/vector';
import { CONSTELLATIONS } from '@/catalog/constellations';

import { fadeToward } from './ramp';
import type { View } from './view';

const CHECK_EVERY_MS = 250;
const CHECK_BEYOND_PT = 3;

/** The constellation that lights up: the chosen one, or else the one at the centre. */
export class LitFigure {
  /** Its place in the catalog. */
  index = -1;
  amount = 0;
  abbrAtCenter = '';
  busy = false;
  private checkedEqj: Vec3 = [0, 0, 0];
  private checkAgeMs = Infinity;

  step({ scene, camera, centerEqj, stepMs }: View): void {
    const moved = dot(centerEqj, this.checkedEqj) < Math.cos(CHECK_BEYOND_PT / camera.focalPt);
    this.checkAgeMs += stepMs;
    if (moved && this.checkAgeMs > CHECK_EVERY_MS) {
      this.checkAgeMs = 0;
      this.checkedEqj = centerEqj;
      this.abbrAtCenter = constellationAbbrAt(centerEqj);
    }
    const chosen = [scene.selected, scene.target].find((item) => item?.kind === 'constellation');
    const id = chosen?.id ?? this.abbrAtCenter;
    this.amount = fadeToward(this.amount, Number(CONSTELLATIONS[this.index]?.id === id), stepMs);
    if (this.amount <= 0) this.index = CONSTELLATIONS.findIndex((figure) => figure.id === id);
    this.busy = (moved && this.checkAgeMs > 0) || (this.index >= 0 && this.amount < 1);
  }
}
