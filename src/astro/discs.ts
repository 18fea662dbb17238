import { clamp } from './vector';

/** The part of a disc that lies beyond the chord it shares with another. */
function segmentArea(radius: number, otherRadius: number, separation: number): number {
  const cosine = (separation ** 2 + radius ** 2 - otherRadius ** 2) / (2 * separation * radius);
  const angle = 2 * Math.acos(clamp(cosine, -1, 1));
  return (radius ** 2 * (angle - Math.sin(angle))) / 2;
}

/** The share of a small disc's area that another disc covers, from 0 to 1. */
export function coveredFraction(
  radiusDeg: number,
  coverRadiusDeg: number,
  separationDeg: number,
): number {
  if (separationDeg >= radiusDeg + coverRadiusDeg) return 0;
  if (separationDeg <= Math.abs(radiusDeg - coverRadiusDeg)) {
    return Math.min(1, (coverRadiusDeg / radiusDeg) ** 2);
  }
  const lens =
    segmentArea(radiusDeg, coverRadiusDeg, separationDeg) +
    segmentArea(coverRadiusDeg, radiusDeg, separationDeg);
  return Math.min(1, lens / (Math.PI * radiusDeg ** 2));
}
