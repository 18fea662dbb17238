type Curve = (utcMs: number) => number;

const PRECISION_MS = 200;
const GOLDEN_SHARE = (3 - Math.sqrt(5)) / 2;

/** Bisects to the two moments between which a condition turns true. Time may run either way. */
export function turnBetween(
  holds: (utcMs: number) => boolean,
  falseMs: number,
  trueMs: number,
): [falseMs: number, trueMs: number] {
  while (Math.abs(trueMs - falseMs) > PRECISION_MS) {
    const middleMs = (falseMs + trueMs) / 2;
    if (holds(middleMs)) trueMs = middleMs;
    else falseMs = middleMs;
  }
  return [falseMs, trueMs];
}

/** Where a curve passes zero, between two moments given in either order. */
export function zeroBetween(curve: Curve, negativeMs: number, positiveMs: number): number {
  const [falseMs, trueMs] = turnBetween((utcMs) => curve(utcMs) > 0, negativeMs, positiveMs);
  return Math.round((falseMs + trueMs) / 2);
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
