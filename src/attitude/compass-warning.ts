const SHOW_ABOVE_DEG = 15;
const HIDE_BELOW_DEG = 12;
/** Long enough to read the banner, and to keep it from blinking. */
const SHORTEST_STATE_S = 2;

/** Decides when the calibration banner shows. */
export class CompassWarning {
  private showing = false;
  private changedS = -Infinity;

  next(tS: number, headingAccuracyDeg: number): boolean {
    const wanted = this.showing
      ? headingAccuracyDeg >= HIDE_BELOW_DEG
      : headingAccuracyDeg > SHOW_ABOVE_DEG;
    if (wanted !== this.showing && Math.abs(tS - this.changedS) >= SHORTEST_STATE_S) {
      this.showing = wanted;
      this.changedS = tS;
    }
    return this.showing;
  }
}
