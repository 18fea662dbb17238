import {
  Body,
  C_AUDAY,
  HelioState,
  KM_PER_AU,
  Rotation_EQJ_EQD,
  SiderealTime,
} from 'astronomy-engine';

import { Knots } from './knots';
import type { Site } from './site';
import { DAYS_PER_YEAR, J2000_MS, MS_PER_DAY, MS_PER_SIDEREAL_DAY } from './time';
import type { Mat3, Vec3 } from './vector';
import {
  addScaled,
  compose,
  IDENTITY,
  RAD_PER_DEG,
  rotateBack,
  shortestTurnDeg,
  wrapDeg,
} from './vector';

/** All that depends on the moment and the observer but not on the object. */
export interface SkyFrame {
  utcMs: number;
  site: Site | null;
  yearsSinceJ2000: number;
  eqdFromEqj: Mat3;
  /** Airless. The identity when there is no site. */
  enuFromEqj: Mat3;
  /** A fraction of the speed of light. */
  observerVelocityEqj: Vec3;
  /** From the Earth's centre. Zero when there is no site. */
  observerEqjAu: Vec3;
}

/** Hipparcos's definition (ESA 1997, vol. 1, eq. 1.5.11). */
export const GALACTIC_FROM_EQJ: Mat3 = [
  [-0.0548755604162154, -0.873437090234885, -0.4838350155487132],
  [0.4941094278755837, -0.4448296299600112, 0.7469822444972189],
  [-0.8676661490190047, -0.1980763734312015, 0.4559837761750669],
];

export const EARTH_RADIUS_KM = 6378.137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;
const EARTH_RAD_PER_DAY = (2 * Math.PI * MS_PER_DAY) / MS_PER_SIDEREAL_DAY;

/** The steady part of sidereal time. What remains is slow enough to interpolate. */
const steadySiderealDeg = (daysSinceJ2000: number): number =>
  280.46061837 + 360.98564736629 * daysSinceJ2000;

/** 0–8: precession and nutation, by columns. 9–11: orbital velocity. 12: the rest of sidereal time. */
const earthKnots = new Knots(2, 0, (time) => {
  const { vx, vy, vz } = HelioState(Body.Earth, time);
  return [
    ...Rotation_EQJ_EQD(time).rot.flat(),
    vx / C_AUDAY,
    vy / C_AUDAY,
    vz / C_AUDAY,
    shortestTurnDeg(SiderealTime(time) * 15 - steadySiderealDeg(time.ut)),
  ];
});

export function skyFrameAt(utcMs: number, site: Site | null): SkyFrame {
  const days = (utcMs - J2000_MS) / MS_PER_DAY;
  const earth = earthKnots.at(utcMs);
  const frame: SkyFrame = {
    utcMs,
    site,
    yearsSinceJ2000: days / DAYS_PER_YEAR,
    eqdFromEqj: [
      [earth[0]!, earth[3]!, earth[6]!],
      [earth[1]!, earth[4]!, earth[7]!],
      [earth[2]!, earth[5]!, earth[8]!],
    ],
    enuFromEqj: IDENTITY,
    observerVelocityEqj: [earth[9]!, earth[10]!, earth[11]!],
    observerEqjAu: [0, 0, 0],
  };
  if (site) standAt(frame, site, steadySiderealDeg(days) + earth[12]!);
  return frame;
}

/** Moves a geocentric frame to the surface. */
function standAt(frame: SkyFrame, site: Site, greenwichSiderealDeg: number): void {
  const sidereal = wrapDeg(greenwichSiderealDeg + site.lonDeg) * RAD_PER_DEG;
  const sinSidereal = Math.sin(sidereal);
  const cosSidereal = Math.cos(sidereal);
  const sinLat = Math.sin(site.latDeg * RAD_PER_DEG);
  const cosLat = Math.cos(site.latDeg * RAD_PER_DEG);
  const enuFromEqd: Mat3 = [
    [-sinSidereal, cosSidereal, 0],
    [-sinLat * cosSidereal, -sinLat * sinSidereal, cosLat],
    [cosLat * cosSidereal, cosLat * sinSidereal, sinLat],
  ];
  frame.enuFromEqj = compose(enuFromEqd, frame.eqdFromEqj);

  const normalKm = EARTH_RADIUS_KM / Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * sinLat * sinLat);
  const elevKm = site.elevM / 1000;
  const fromAxisAu = ((normalKm + elevKm) * cosLat) / KM_PER_AU;
  const fromEquatorAu =
    ((normalKm * (1 - WGS84_ECCENTRICITY_SQUARED) + elevKm) * sinLat) / KM_PER_AU;
  frame.observerEqjAu = rotateBack(frame.eqdFromEqj, [
    fromAxisAu * cosSidereal,
    fromAxisAu * sinSidereal,
    fromEquatorAu,
  ]);
  frame.observerVelocityEqj = addScaled(
    frame.observerVelocityEqj,
    frame.enuFromEqj[0],
    (fromAxisAu * EARTH_RAD_PER_DAY) / C_AUDAY,
  );
}
