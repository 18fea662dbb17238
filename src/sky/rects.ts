import type { CellBounds } from '@/catalog/cube-grid';

import type { ScreenPoint, ScreenRect } from './scene';

/** Negative when they overlap. */
const gapBetween = (a: ScreenRect, b: ScreenRect): number =>
  Math.max(a.x - b.x - b.width, b.x - a.x - a.width, a.y - b.y - b.height, b.y - a.y - a.height);

/** The least gap to the others, or `atMostPt` if that is less. */
export function leastGap(
  rect: ScreenRect,
  others: readonly ScreenRect[],
  atMostPt: number,
): number {
  const top = rect.y - atMostPt;
  const bottom = rect.y + rect.height + atMostPt;
  let gapPt = atMostPt;
  for (let i = 0; i < others.length; i++) {
    const other = others[i]!;
    if (other.y > bottom || other.y + other.height < top) continue;
    gapPt = Math.min(gapPt, gapBetween(rect, other));
  }
  return gapPt;
}

export const overlaps = (a: ScreenRect, b: ScreenRect, gapPt = 0): boolean =>
  gapBetween(a, b) < gapPt;

export const squareAround = ({ x, y }: ScreenPoint, halfSide: number): ScreenRect => ({
  x: x - halfSide,
  y: y - halfSide,
  width: 2 * halfSide,
  height: 2 * halfSide,
});

export const rectOf = ({ aMin, aMax, bMin, bMax }: CellBounds): ScreenRect => ({
  x: aMin,
  y: bMin,
  width: aMax - aMin,
  height: bMax - bMin,
});

export const centerOf = (rect: ScreenRect): ScreenPoint => ({
  x: rect.x + rect.width / 2,
  y: rect.y + rect.height / 2,
});

/** The larger of the parts of the screen above a sheet and to its left. */
export function rectBeside(
  sheet: ScreenRect | null,
  widthPt: number,
  heightPt: number,
): ScreenRect {
  const screen = { x: 0, y: 0, width: widthPt, height: heightPt };
  if (!sheet) return screen;
  return sheet.y * widthPt > sheet.x * heightPt
    ? { ...screen, height: sheet.y }
    : { ...screen, width: sheet.x };
}

/** What is left of an area under the controls that lie in its upper half. */
export function rectUnder(controls: readonly ScreenRect[], area: ScreenRect): ScreenRect {
  const bottoms = controls.map(({ y, height }) => y + height);
  const y = Math.max(area.y, ...bottoms.filter((bottom) => bottom < area.y + area.height / 2));
  return { ...area, y, height: area.y + area.height - y };
}
