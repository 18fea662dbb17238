import type { SkCanvas, SkShader } from '@shopify/react-native-skia';

import type { BodyState } from '@/astro/bodies';
import type { BodyId } from '@/astro/locus';
import { BODY_IDS } from '@/astro/locus';
import { earthShadowAt, moonFixedFromEqj } from '@/astro/moon';
import { refractEnu } from '@/astro/refraction';
import type { Mat3 } from '@/astro/vector';
import {
  addScaled,
  cross,
  dot,
  normalize,
  RAD_PER_DEG,
  rotate,
  rotateBack,
  scale,
} from '@/astro/vector';

import { isOnScreen, project } from '../camera';
import type { PlacedPatch } from '../placement';
import { screenPointOfLocus } from '../placement';
import { squareAround } from '../rects';
import type { Rgb, ScreenPoint } from '../scene';
import { BLEND_ADD, ShaderPaint } from '../skia-tools';
import { NIGHT_SKSL, STAR_LOOK_SKSL, starRadiusPt, starReachPt } from '../star-look';
import type { Textures } from '../textures';
import type { SkiaApi, View } from '../view';

const PLANET_SKSL = `
uniform float2 center;
uniform float excess;
uniform float3 tint;
uniform float night;
${STAR_LOOK_SKSL}
${NIGHT_SKSL}
half4 main(float2 at) {
  return half4(half3(forEyes(starLight(distance(at, center), starReach(excess), excess, tint), night)), 0);
}`;

// Discs are drawn in units of their radius, x to the right and y up.
const SUN_SKSL = `
uniform float edge;
uniform float corona;
uniform float3 tint;
uniform float night;
${NIGHT_SKSL}
half4 main(float2 at) {
  float r = length(at);
  float angle = atan(at.y, at.x);
  float streamers = 1 + corona * (0.3 * sin(2 * angle + 0.6) + 0.12 * sin(5 * angle) + 0.05 * sin(17 * angle + 2));
  float glow = mix(0.55, 0.9, corona) * exp(-1.9 * max(r - 1, 0) / streamers) * (1 - smoothstep(2.5, 4, r));
  float3 light = max(float3(2 - 2 * smoothstep(1 - edge, 1 + edge, r)) * tint, glow * mix(tint, float3(0.9, 0.95, 1), corona));
  return half4(half3(forEyes(min(light, 1), night)), 0);
}`;

const MOON_SKSL = `
uniform shader surface;
uniform float3x3 fixedFromDisc;
uniform float3 toSun;
uniform float4 shadow; // centre x, centre y, umbra, penumbra
uniform float edge;
uniform float earthshine;
uniform float night;
${NIGHT_SKSL}
half4 main(float2 at) {
  float r = length(at);
  float cover = 1 - smoothstep(1 - edge, 1 + edge, r);
  float3 normal = normalize(float3(at, sqrt(max(1 - r * r, 0.002))));
  float3 place = fixedFromDisc * normal;
  float2 uv = 0.5 + float2(atan(place.y, place.x) / 6.2831853, -asin(clamp(place.z, -1, 1)) / 3.1415927);
  float facing = max(dot(normal, toSun), 0);
  // Lommel–Seeliger: lunar soil stays bright to the limb.
  float sunlit = min(sqrt(2 * facing / (facing + normal.z)), 1.15) * smoothstep(0, 0.06, facing);
  float fromAxis = distance(at, shadow.xy);
  float3 umbra = mix(float3(0.3, 0.08, 0.035), float3(0.62, 0.27, 0.13), smoothstep(0.25 * shadow.z, shadow.z, fromAxis));
  float3 penumbra = float3(mix(0.55, 1, smoothstep(shadow.z, shadow.w, fromAxis)));
  float3 sunlight = mix(umbra, penumbra, smoothstep(shadow.z - 0.08, shadow.z + 0.12, fromAxis));
  float3 light = surface.eval(uv).rgb * 1.25 * (sunlit * sunlight + earthshine * float3(0.8, 0.9, 1.1));
  return half4(half3(forEyes(min(light, 1), night) * cover), half(cover));
}`;

const PLANET_TINTS: Partial<Record<BodyId, Rgb>> = {
  mercury: [1, 0.94, 0.88],
  venus: [1, 0.98, 0.92],
  mars: [1, 0.62, 0.42],
  jupiter: [1, 0.95, 0.87],
  saturn: [1, 0.9, 0.72],
  uranus: [0.72, 0.93, 1],
  neptune: [0.5, 0.66, 1],
};

/** At wide fields Sun and Moon are enlarged to this, together, so that the phase can be read. */
const MIN_DISC_RADIUS_PT = 8;
const MEAN_DISC_RADIUS_RAD = 0.26 * RAD_PER_DEG;
const ORIGIN = { x: 0, y: 0 };
const NO_SHADOW = [100, 100, 1, 2];

export interface DrawnBody {
  id: BodyId;
  point: ScreenPoint;
  radiusPt: number;
  state: BodyState;
}

/** Sun, Moon and planets. They go through the stars' patches, so that conjunctions are right. */
export class Bodies {
  drawn: DrawnBody[] = [];
  private readonly planet: ShaderPaint;
  private readonly sun: ShaderPaint;
  private readonly moon: ShaderPaint;
  private readonly plainGrey: SkShader;

  constructor(
    skia: SkiaApi,
    private readonly textures: Textures,
  ) {
    this.planet = new ShaderPaint(skia, PLANET_SKSL, BLEND_ADD);
    this.sun = new ShaderPaint(skia, SUN_SKSL, BLEND_ADD);
    this.moon = new ShaderPaint(skia, MOON_SKSL);
    this.plainGrey = skia.Shader.MakeColor(Float32Array.of(0.65, 0.65, 0.65, 1));
  }

  draw(canvas: SkCanvas, view: View, placed: PlacedPatch[]): void {
    this.drawn = [];
    const { camera, frame, lighting, bodies } = view;
    const { sun, moon } = bodies;
    const night = Number(view.scene.nightMode);
    for (const id of BODY_IDS) {
      const tint = PLANET_TINTS[id];
      if (!tint) continue;
      const state = bodies[id];
      const excessMag = (view.fadeOutMag - state.vmag) * view.contrast;
      const exact = excessMag > 0.3 && project(camera, state.apparentEnu);
      if (!exact || !isOnScreen(camera, exact, 40)) continue;
      const point = screenPointOfLocus(view, placed, id)!;
      const paint = this.planet.with([point.x, point.y, excessMag, ...tint, night]);
      canvas.drawRect(squareAround(point, starReachPt(excessMag)), paint);
      this.drawn.push({ id, point, radiusPt: starRadiusPt(excessMag), state });
    }

    // Enlarged discs would overlap when the true ones do not, so near an eclipse they shrink back.
    const gapRad = Math.acos(Math.min(1, dot(sun.apparentEqj, moon.apparentEqj)));
    const enlargement = Math.max(
      1,
      Math.min(MIN_DISC_RADIUS_PT / camera.focalPt, gapRad / 2.3) / MEAN_DISC_RADIUS_RAD,
    );
    this.drawDisc(canvas, view, placed, 'sun', sun, enlargement, (_, edge) => {
      const tint = [1, 0.96 - 0.25 * lighting.afterglow, 0.85 - 0.5 * lighting.afterglow];
      canvas.drawRect(
        squareAround(ORIGIN, 4),
        this.sun.with([edge, lighting.totality, ...tint, night]),
      );
    });
    this.drawDisc(canvas, view, placed, 'moon', moon, enlargement, (discFromEqj, edge) => {
      const fixedFromEqj = moonFixedFromEqj(frame);
      let shadow = NO_SHADOW;
      if (moon.illuminatedFraction > 0.99) {
        const { centerEqj, umbraRadiusDeg, penumbraRadiusDeg } = earthShadowAt(frame);
        const center = scale(rotate(discFromEqj, centerEqj), 1 / (moon.radiusDeg * RAD_PER_DEG));
        shadow = [
          center[0],
          center[1],
          umbraRadiusDeg / moon.radiusDeg,
          penumbraRadiusDeg / moon.radiusDeg,
        ];
      }
      const earthshine =
        gapRad < 0.03 ? 0 : 0.13 * (1 - moon.illuminatedFraction) ** 2 * (1 - lighting.day);
      const paint = this.moon.with(
        [
          ...discFromEqj.flatMap((axis) => rotate(fixedFromEqj, axis)),
          ...rotate(discFromEqj, moon.toSunEqj),
          ...shadow,
          edge,
          earthshine,
          night,
        ],
        [this.textures.get('pictures/moon.webp', 'map') ?? this.plainGrey],
      );
      canvas.drawRect(squareAround(ORIGIN, 1 + 2 * edge), paint);
    });
  }

  /** Sets the canvas to a disc's own units, flattened by refraction, and has `paint` fill it. */
  private drawDisc(
    canvas: SkCanvas,
    view: View,
    placed: PlacedPatch[],
    id: BodyId,
    state: BodyState,
    enlargement: number,
    paint: (discFromEqj: Mat3, edge: number) => void,
  ): void {
    const radiusRad = state.radiusDeg * RAD_PER_DEG;
    const { camera, frame } = view;
    const exact = project(camera, state.apparentEnu);
    if (!exact || !isOnScreen(camera, exact, 4 * radiusRad * enlargement * camera.focalPt)) return;
    const point = screenPointOfLocus(view, placed, id)!;
    const rightEnu = normalize(cross(state.airlessEnu, camera.viewFromEnu[1]));
    const upEnu = cross(rightEnu, state.airlessEnu);
    const [right, up] = [rightEnu, upEnu].map((axis) => {
      const limbEnu = normalize(addScaled(state.airlessEnu, axis, radiusRad));
      const limb = project(camera, frame.site ? refractEnu(limbEnu) : limbEnu) ?? exact;
      return { x: (limb.x - exact.x) * enlargement, y: (limb.y - exact.y) * enlargement };
    }) as [ScreenPoint, ScreenPoint];
    const radiusPt = Math.hypot(right.x, right.y);
    canvas.save();
    canvas.concat([right.x, up.x, point.x, right.y, up.y, point.y, 0, 0, 1]);
    paint(
      [
        rotateBack(frame.enuFromEqj, rightEnu),
        rotateBack(frame.enuFromEqj, upEnu),
        scale(state.apparentEqj, -1),
      ],
      0.5 / radiusPt,
    );
    canvas.restore();
    this.drawn.push({ id, point, radiusPt, state });
  }
}
