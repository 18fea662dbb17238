import { GALACTIC_FROM_EQJ } from '@/astro/frames';
import {
  clamp,
  type RaDec,
  raDecFromVector,
  rotate,
  rotateBack,
  vectorFromRaDec,
  wrapDeg,
} from '@/astro/vector';

import { ease, luminance, mix, mixRgb, type Raster, type Rgb } from './raster';
import { blurred, cosLatitudeOfRow, medianAround, sampleAt, type SkyMap } from './sky-map';

const WIDTH = 3072;
const HEIGHT = 1536;
const COOL: Rgb = [0.84, 0.97, 1.24];
const WARM: Rgb = [1.22, 0.97, 0.74];
const PINK: Rgb = [1.35, 0.8, 0.95];
const SATURATION = 0.8;
const EXPOSURE = 2;

type CountedStar = RaDec & { vmag: number };

const channelOf = ({ width, height, rgb }: Raster, channel: number): SkyMap =>
  new Float32Array(width * height).map((_, i) => rgb[3 * i + channel]!);

/** The app draws the stars itself, so the photograph's are capped near their surroundings. */
function withoutStars(light: SkyMap): SkyMap {
  const window = new Float32Array(25);
  return light.map((value, i) => Math.min(value, 1.18 * medianAround(light, i, window) + 0.008));
}

/** Turns maps laid out like the source (J2000, RA 90° at the left edge) into galactic ones. */
function galacticReprojection(): (map: SkyMap) => SkyMap {
  const u = new Float32Array(WIDTH * HEIGHT);
  const v = new Float32Array(WIDTH * HEIGHT);
  for (let i = 0; i < u.length; i++) {
    const longitudeDeg = 180 - (((i % WIDTH) + 0.5) / WIDTH) * 360;
    const latitudeDeg = 90 - ((Math.floor(i / WIDTH) + 0.5) / HEIGHT) * 180;
    const eqj = rotateBack(GALACTIC_FROM_EQJ, vectorFromRaDec(longitudeDeg, latitudeDeg));
    const { raDeg, decDeg } = raDecFromVector(eqj);
    u[i] = wrapDeg(90 - raDeg) / 360;
    v[i] = (90 - decDeg) / 180;
  }
  return (map) => u.map((across, i) => sampleAt(map, across, v[i]!));
}

/** Smooths the grain of the faint sky and raises the contrast of the star clouds. */
function sharpened(light: SkyMap): SkyMap {
  const soft = blurred(light, 0.25);
  const calm = light.map((value, i) => mix(soft[i]!, value, ease(soft[i]!, 0.08, 0.38)));
  const fine = blurred(calm, 0.12);
  const broad = blurred(calm, 2.5);
  const crisp = calm.map((value, i) => Math.max(0, value + 0.55 * (fine[i]! - broad[i]!) - 0.012));
  const smooth = blurred(crisp, 0.13);
  return crisp.map((value, i) => mix(value, smooth[i]!, 0.4));
}

/** Below 1 where dust hides faint stars: the Coalsack and the Cygnus rift are weak in the source. */
function dustTransmission(stars: Iterable<CountedStar>): SkyMap {
  const counts = new Float32Array(WIDTH * HEIGHT);
  for (const star of stars) {
    // Fainter counts show the satellite's scan pattern.
    if (star.vmag <= 8 || star.vmag >= 11.8) continue;
    const galactic = rotate(GALACTIC_FROM_EQJ, vectorFromRaDec(star.raDeg, star.decDeg));
    const { raDeg: longitudeDeg, decDeg: latitudeDeg } = raDecFromVector(galactic);
    const x = Math.floor((wrapDeg(180 - longitudeDeg) / 360) * WIDTH);
    const y = Math.min(HEIGHT - 1, Math.floor(((90 - latitudeDeg) / 180) * HEIGHT));
    counts[y * WIDTH + x]! += 1 / cosLatitudeOfRow(y, HEIGHT);
  }
  const density = blurred(counts, 0.2);
  const around = blurred(counts, 0.6);
  const withoutClusters = density.map((value, i) => Math.min(value, 1.45 * around[i]!));
  const broad = blurred(withoutClusters, 5);
  return blurred(withoutClusters, 0.4).map((near, i) => clamp(near / broad[i]!, 0.3, 1.2) ** 0.75);
}

function tintOf(red: number, green: number, blue: number): Rgb {
  const floor = 0.02; // Keeps the noise of the dark sky from picking a colour.
  const warmth = ease(Math.log((red + floor) / (blue + floor)), -1.1, 0.7);
  const pinkness = ease((0.6 * red + 0.4 * blue + floor) / (green + floor), 1.12, 1.5);
  return mixRgb(mixRgb(COOL, WARM, warmth), PINK, pinkness * ease(red, 0.12, 0.3));
}

/** The starless Milky Way in galactic coordinates, with the centre in the middle. */
export function paintMilkyWay(panorama: Raster, stars: Iterable<CountedStar>): Raster {
  const toGalactic = galacticReprojection();
  const [red, green, blue] = [0, 1, 2].map((channel) => channelOf(panorama, channel));
  const source = red!.map((value, i) => luminance(value, green![i]!, blue![i]!));
  const light = sharpened(toGalactic(withoutStars(source)));
  const band = blurred(light, 3);
  const transmission = dustTransmission(stars);
  const [r, g, b] = [red!, green!, blue!].map((map) => toGalactic(blurred(map, 0.3)));

  const rgb = new Float32Array(3 * light.length);
  for (let i = 0; i < light.length; i++) {
    const latitudeDeg = 90 - (i / light.length) * 180;
    const inBand = ease(band[i]!, 0.03, 0.12) * ease(Math.abs(latitudeDeg), 28, 18);
    const level = (light[i]! * mix(1, transmission[i]!, inBand)) ** 1.05;
    const tint = tintOf(r![i]!, g![i]!, b![i]!);
    for (let c = 0; c < 3; c++) {
      rgb[3 * i + c] = 1 - Math.exp(-EXPOSURE * level * mix(1, tint[c]!, SATURATION));
    }
  }
  return { width: WIDTH, height: HEIGHT, rgb };
}
