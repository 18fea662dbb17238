import { apparentEnuFromEqj, movedEqj } from '@/astro/apparent';
import type { Vec3 } from '@/astro/vector';
import { dot, enuFromAltAz, RAD_PER_DEG, vectorFromRaDec } from '@/astro/vector';
import { CONSTELLATIONS } from '@/catalog/constellations';
import { MESSIER_OBJECTS } from '@/catalog/messier';
import { namedStars } from '@/catalog/named-stars';
import { knownObject } from '@/catalog/objects';

import { isOnScreen, project } from './camera';
import type { DrawnBody } from './layers/bodies';
import type { StarField } from './layers/star-field';
import { ramp } from './ramp';
import type { ScreenPoint, SkyPalette } from './scene';
import { starRadiusPt } from './star-look';
import type { View } from './view';

/** Something on screen that can carry a label and be tapped. */
export interface Mark {
  key: string;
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
  messier?: (typeof MESSIER_OBJECTS)[number];
}

interface Candidate {
  eqj: Vec3;
  /** Null when the mark does not show in this view. */
  markAt: (view: View, point: ScreenPoint) => Mark | null;
}

// Tuned: how much brighter than the fade-out an object must be to be marked.
const STAR_NAME_MARGIN_MAG = 5.2;
const BAYER_MARGIN_MAG = 4.3;
const BAYER_FOV_DEG = 42;
const MESSIER_MARGIN_MAG = 1.2;
export const SYMBOL_RADIUS_PT = 4.5;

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

function candidatesNear(view: View, radiusRad: number): Candidate[] {
  const candidates: Candidate[] = [];
  const minCos = Math.cos(Math.min(Math.PI, radiusRad));
  const add = (eqj: Vec3, markAt: Candidate['markAt']): void => {
    if (dot(eqj, view.centerEqj) > minCos) candidates.push({ eqj, markAt });
  };
  const years = view.frame.yearsSinceJ2000;
  const faintestMag = faintestNamedMag(view) + 0.4;
  const centerDecDeg = Math.asin(view.centerEqj[2]) / RAD_PER_DEG;
  const reachDeg = radiusRad / RAD_PER_DEG + Math.abs(years) / 600; // No named star moves 6″ a year.

  for (const star of namedStars()) {
    if (star.vmag > faintestMag) break;
    if (!star.properName && view.camera.fovDeg > 1.5 * BAYER_FOV_DEG) continue;
    if (Math.abs(star.locus.decDeg - centerDecDeg) > reachDeg) continue;
    add(movedEqj(star.locus, years), (now, point) => {
      const text = star.properName ?? (now.camera.fovDeg < BAYER_FOV_DEG ? star.bayer : null);
      if (!text || star.vmag > faintestNamedMag(now)) return null;
      const radiusPt = starRadiusPt((now.fadeOutMag - star.vmag) * now.contrast) + 1;
      return {
        key: star.id,
        objectId: star.id,
        text,
        ink: 'starName',
        sizePt: 12,
        point,
        radiusPt,
        rank: star.vmag,
        opacity: 0.85,
      };
    });
  }
  for (const messier of MESSIER_OBJECTS) {
    if (messier.vmag > view.fadeOutMag) continue;
    add(movedEqj(messier.locus, years), (now, point) => {
      const opacity = ramp(
        now.fadeOutMag - messier.vmag,
        MESSIER_MARGIN_MAG - 0.6,
        MESSIER_MARGIN_MAG,
      );
      if (opacity === 0) return null;
      const truePt = (messier.minorArcmin / 120) * RAD_PER_DEG * now.camera.focalPt;
      const text =
        now.camera.fovDeg < 15 && messier.otherName
          ? `${messier.name} · ${messier.otherName}`
          : messier.name;
      const radiusPt = Math.max(SYMBOL_RADIUS_PT, Math.min(truePt, 120));
      return {
        key: messier.id,
        objectId: messier.id,
        text,
        ink: 'deepSky',
        sizePt: 11,
        point,
        radiusPt,
        rank: messier.vmag,
        opacity: 0.9 * opacity,
        messier,
      };
    });
  }
  for (const { id, name, rank, labelPlaces } of CONSTELLATIONS) {
    const text = [...name.toUpperCase()].join('\u2009');
    labelPlaces.forEach(({ raDeg, decDeg }, part) => {
      const key = `${id}${part}`;
      add(vectorFromRaDec(raDeg, decDeg), ({ scene, camera }, point) =>
        scene.names &&
        camera.fovDeg > 10 &&
        camera.fovDeg < (rank === 3 ? 85 : rank === 2 ? 110 : 180)
          ? {
              key,
              objectId: id,
              text,
              ink: 'figure',
              sizePt: 11,
              point,
              radiusPt: null,
              rank: 1.5 + rank,
              opacity: 0.8,
            }
          : null,
      );
    });
  }
  return candidates;
}

/** Lists the marks of a frame. The sky is searched again only when the view has left its margin. */
export class MarkFinder {
  private candidates: Candidate[] = [];
  private searched: View | null = null;

  find(view: View, stars: StarField, bodies: DrawnBody[], groundHides: boolean): Mark[] {
    const last = this.searched;
    if (
      !last ||
      dot(last.centerEqj, view.centerEqj) < Math.cos(0.2 * view.radiusRad) ||
      view.radiusRad > 1.1 * last.radiusRad ||
      view.radiusRad < 0.7 * last.radiusRad ||
      faintestNamedMag(view) > faintestNamedMag(last) + 0.4 ||
      view.fadeOutMag > last.fadeOutMag + 0.4 ||
      Math.abs(view.frame.yearsSinceJ2000 - last.frame.yearsSinceJ2000) > 1
    ) {
      this.searched = view;
      this.candidates = candidatesNear(view, 1.4 * view.radiusRad);
    }

    const marks: Mark[] = [];
    const minCos = Math.cos(1.1 * view.radiusRad);
    for (const { eqj, markAt } of this.candidates) {
      if (dot(eqj, view.centerEqj) < minCos) continue;
      const enu = apparentEnuFromEqj(view.frame, eqj);
      const point = groundHides && enu[2] < 0 ? null : project(view.camera, enu);
      const mark = point && isOnScreen(view.camera, point) && markAt(view, point);
      if (!mark) continue;
      if (mark.radiusPt !== null) mark.point = stars.screenPointOf(view, eqj) ?? mark.point;
      marks.push(mark);
    }
    for (const { id, point, radiusPt, state } of bodies) {
      if (groundHides && state.apparentEnu[2] < -state.radiusDeg * RAD_PER_DEG) continue;
      const text = view.fadeOutMag - state.vmag > 2 ? knownObject(id)!.name : null;
      marks.push({
        key: id,
        objectId: id,
        text,
        ink: 'bodyName',
        sizePt: 13,
        point,
        radiusPt: id === 'sun' ? 1.6 * radiusPt : radiusPt + 1,
        rank: state.vmag - 2,
        opacity: 0.95,
      });
    }
    for (const { text, enu, major } of view.scene.site ? CARDINALS : []) {
      const point = project(view.camera, enu);
      if (!point || !isOnScreen(view.camera, point)) continue;
      marks.push({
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
    }
    return marks.sort((a, b) => a.rank - b.rank);
  }
}
