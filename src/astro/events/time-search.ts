type Curve = (utcMs: number) => number;

const PRECISION_MS = 200;
const GOLDEN_SHARE = (3 - Math.sqrt(5)) / 2;

/** Bisects to where a curve changes sign between two moments, given in either order. */
export function zeroBetween(curve: Curve, fromMs: number, toMs: number): number {
  const startsPositive = curve(fromMs) > 0;
  while (Math.abs(toMs - fromMs) > PRECISION_MS) {
    const middleMs = (fromMs + toMs) / 2;
    if (curve(middleMs) > 0 === startsPositive) fromMs = middleMs;
    else toMs = middleMs;
  }
  return Math.round((fromMs + toMs) / 2);
}

/** Golden-section search of a curve with one dip. */
export function lowestBetween(curve: Curve, fromMs: number, toMs: number): number {
  let bestMs = fromMs + GOLDEN_SHARE * (toMs - fromMs);
  let best = curve(bestMs);
  while (Math.abs(toMs - fromMs) > PRECISION_MS) {
    const probeMs = bestMs + GOLDEN_SHARE * (toMs - bestMs);
    const value = curve(probeMs);
    if (value < best) [fromMs, bestMs, best] = [bestMs, probeMs, value];
    else [fromMs, toMs] = [probeMs, fromMs];
  }
  return Math.round(bestMs);
}
