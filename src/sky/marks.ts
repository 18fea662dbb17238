import { dot, enuFromAltAz, RAD_PER_DEG } from '@/astro/vector';
import type { Constellation } from '@/catalog/constellations';
import { isWithin } from '@/catalog/cube-grid';
import type { MessierObject } from '@/catalog/messier';
import type { NamedStar } from '@/catalog/named-stars';
import { knownObject } from '@/catalog/objects';
import type { SkyObject } from '@/catalog/sky-object';

import { isOnScreen, project } from './camera';
import { screenPointThrough } from './corners';
import type { DrawnBody } from './layers/bodies';
import type { DrawnSky } from './layers/star-field';
import type { Anchored } from './meshes/atlas';
import type { PlacedPatch } from './placement';
import { screenPointOfLocus } from './placement';
import { ramp } from './ramp';
import type { ScreenPoint, SkyPalette } from './scene';
import { starRadiusPt } from './star-look';
import { MESSIER_FADE_MAG, SYMBOL_RADIUS_PT, TICK_PT } from './symbol-look';
import type { View } from './view';
import { isBelowHorizon } from './view';

/** Something on screen that can carry a label and be tapped. */
export interface Mark {
  /** Tells its label from the others from frame to frame. */
  key: object | string;
  objectId: string | null;
  text: string | null;
  ink: keyof SkyPalette;
  sizePt: number;
  point: ScreenPoint;
  /** The label keeps this far from the point; null centres it there. */
  radiusPt: number | null;
  /** Like a magnitude: the lower wins. */
  rank: number;
  opacity: number;
}

// Tuned: how much brighter than the fade-out a star must be to be named.
const STAR_NAME_MARGIN_MAG = 5.2;
const BAYER_MARGIN_MAG = 4.3;
const BAYER_FOV_DEG = 42;
/** The widest field that names a constellation, by its rank. */
const NAMED_BELOW_FOV_DEG = { 1: 180, 2: 110, 3: 85 };

const CARDINALS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'].map((text, i) => ({
  text,
  enu: enuFromAltAz(0, 45 * i),
  major: i % 2 === 0,
}));

const faintestNamedMag = ({ fadeOutMag, lighting, camera, scene }: View): number =>
  Math.min(
    fadeOutMag - 1.5,
    fadeOutMag +
      lighting.lostMag / 2 +
      (6.5 - scene.nakedEyeLimitMag) -
      (camera.fovDeg < BAYER_FOV_DEG ? BAYER_MARGIN_MAG : STAR_NAME_MARGIN_MAG),
  );

const starMark = (view: View, star: NamedStar, text: string, point: ScreenPoint): Mark => ({
  key: star,
  objectId: star.id,
  text,
  ink: 'starName',
  sizePt: 12,
  point,
  radiusPt: starRadiusPt((view.fadeOutMag - star.vmag) * view.contrast) + 1,
  rank: star.vmag,
  opacity: 0.85,
});

function messierMark({ camera, fadeOutMag }: View, item: MessierObject, point: ScreenPoint): Mark {
  const truePt = (item.minorArcmin / 120) * RAD_PER_DEG * camera.focalPt;
  return {
    key: item,
    objectId: item.id,
    text: camera.fovDeg < 15 && item.otherName ? `${item.name} · ${item.otherName}` : item.name,
    ink: 'deepSky',
    sizePt: 11,
    point,
    radiusPt: Math.max(SYMBOL_RADIUS_PT, Math.min(truePt, 120)),
    rank: item.vmag,
    opacity: 0.9 * ramp(fadeOutMag - item.vmag, MESSIER_FADE_MAG[0], MESSIER_FADE_MAG[1]),
  };
}

const spacedNames: Record<string, string> = {};

const constellationMark = (place: Anchored<Constellation>, point: ScreenPoint): Mark => ({
  key: place,
  objectId: place.item.id,
  text: (spacedNames[place.item.id] ??= [...place.item.name.toUpperCase()].join('\u2009')),
  ink: 'figure',
  sizePt: 11,
  point,
  radiusPt: null,
  rank: 1.5 + place.item.rank,
  opacity: 0.8,
});

const bodyMark = (view: View, { id, point, radiusPt, state }: DrawnBody): Mark => ({
  key: id,
  objectId: id,
  text: view.fadeOutMag - state.vmag > 2 ? knownObject(id)!.name : null,
  ink: 'bodyName',
  sizePt: 13,
  point,
  radiusPt: id === 'sun' ? 1.6 * radiusPt : radiusPt + 1,
  rank: state.vmag - 2,
  opacity: 0.95,
});

const cardinalMark = (text: string, major: boolean, point: ScreenPoint): Mark => ({
  key: text,
  objectId: null,
  text,
  ink: 'cardinal',
  sizePt: major ? 17 : 12,
  point,
  radiusPt: 2,
  rank: -9,
  opacity: 1,
});

function landmarkMarks(view: View, { placed, meshes }: DrawnSky, groundHides: boolean): Mark[] {
  const { camera, scene } = view;
  const shownPoint = (on: PlacedPatch, { a, b, eqj }: Anchored<unknown>): ScreenPoint | null => {
    // A mesh that stands in holds more than the patch.
    if (!isWithin(on.patch.bounds, a, b)) return null;
    const point = screenPointThrough(on.screenFromFace, a, b);
    return isOnScreen(camera, point) && !(groundHides && isBelowHorizon(view, eqj)) ? point : null;
  };
  const faintestStarMag = faintestNamedMag(view);
  const faintestMessierMag = view.fadeOutMag - MESSIER_FADE_MAG[0];
  const marks: Mark[] = [];
  for (let index = 0; index < placed.length; index++) {
    const landmarks = meshes[index]?.landmarks;
    if (!landmarks) continue;
    const { stars, messier, constellations } = landmarks;
    const on = placed[index]!;
    for (let i = 0; i < stars.length && stars[i]!.item.vmag <= faintestStarMag; i++) {
      const { item } = stars[i]!;
      const text = item.properName ?? (camera.fovDeg < BAYER_FOV_DEG ? item.bayer : null);
      const point = text && shownPoint(on, stars[i]!);
      if (point) marks.push(starMark(view, item, text, point));
    }
    for (let i = 0; i < messier.length; i++) {
      const { item } = messier[i]!;
      const point = item.vmag < faintestMessierMag && shownPoint(on, messier[i]!);
      if (point) marks.push(messierMark(view, item, point));
    }
    if (!scene.names || camera.fovDeg <= 10) continue;
    for (let i = 0; i < constellations.length; i++) {
      const place = constellations[i]!;
      const point = camera.fovDeg < NAMED_BELOW_FOV_DEG[place.item.rank] && shownPoint(on, place);
      if (point) marks.push(constellationMark(place, point));
    }
  }
  return marks;
}

const belowTicksPt = (radiusPt: number): number =>
  Math.max(radiusPt, (radiusPt + TICK_PT.to) * Math.SQRT1_2);

/** Takes an object's mark out of the list, or makes one, with its name whatever its brightness. */
function takeChosenMark(view: View, sky: DrawnSky, marks: Mark[], object: SkyObject): Mark | null {
  const index = marks.findIndex(({ objectId }) => objectId === object.id);
  if (index >= 0) {
    const mark = marks.splice(index, 1)[0]!;
    const radiusPt = mark.radiusPt && belowTicksPt(mark.radiusPt);
    return { ...mark, text: mark.text ?? object.name, radiusPt, opacity: 0.95 };
  }
  const point =
    object.kind !== 'constellation' && screenPointOfLocus(view, sky.placed, object.locus);
  if (!point || !isOnScreen(view.camera, point)) return null;
  const { id, name } = object;
  return {
    key: id,
    objectId: id,
    text: name,
    ink: 'marker',
    sizePt: 12,
    point,
    radiusPt: belowTicksPt(4),
    rank: 0,
    opacity: 0.95,
  };
}

/** The marks of a frame: the chosen objects', then the rest in order of rank. */
export function marksOf(
  view: View,
  sky: DrawnSky,
  bodies: DrawnBody[],
  groundHides: boolean,
): Mark[] {
  const { camera, scene } = view;
  const marks = landmarkMarks(view, sky, groundHides);
  for (const body of bodies) {
    const { apparentEnu, radiusDeg } = body.state;
    if (!groundHides || apparentEnu[2] > -radiusDeg * RAD_PER_DEG) marks.push(bodyMark(view, body));
  }
  const minCos = Math.cos(view.radiusRad);
  for (const { text, enu, major } of scene.site ? CARDINALS : []) {
    const point = dot(enu, camera.viewFromEnu[2]) > minCos && project(camera, enu);
    if (point && isOnScreen(camera, point)) marks.push(cardinalMark(text, major, point));
  }
  marks.sort((a, b) => a.rank - b.rank);
  for (const chosen of [scene.target, scene.selected]) {
    const mark = chosen && takeChosenMark(view, sky, marks, chosen);
    if (mark) marks.unshift(mark);
  }
  return marks;
}
