import type { SkCanvas, SkShader } from '@shopify/react-native-skia';

import { GALACTIC_FROM_EQJ } from '@/astro/frames';
import { compose, transpose } from '@/astro/vector';

import { fadeToward, mix, ramp } from '../ramp';
import { ShaderPaint } from '../skia-tools';
import { NIGHT_SKSL } from '../star-look';
import type { Textures } from '../textures';
import type { SkiaApi, View } from '../view';

// Colours and curves are tuned by eye. Airmass is Rozenberg's (1966), at 0.13 magnitudes each.
const AIR_SKSL = `
uniform shader milkyWay;
uniform float3x3 enuFromView;
uniform float3x3 galacticFromEnu;
uniform float4 lens;    // centre x, centre y, focal length, bend
uniform float3 sun;
uniform float3 moon;
uniform float4 light;   // day, twilight, afterglow, totality
uniform float4 dark;    // moonlight, city glow, Milky Way, has air
uniform float2 ground;  // opacity, has horizon
uniform float night;
${NIGHT_SKSL}

float3 glowOfAir(float3 ray, float height) {
  float low = exp(-4.5 * height);
  float3 glow = mix(float3(0.022, 0.034, 0.072), float3(0.05, 0.075, 0.115), low);
  glow += dark.y * mix(float3(0.05, 0.055, 0.075), float3(0.26, 0.19, 0.14), low);
  float fromMoon = distance(ray, moon);
  glow += dark.x * (float3(0.04, 0.07, 0.13) * (1 + low) + float3(0.1, 0.11, 0.13) * exp(-7 * fromMoon));
  if (light.y <= 0) return glow;

  float fromSun = distance(ray, sun);
  float sunward = 0.5 + 0.5 * dot(normalize(ray.xy + 1e-6), normalize(sun.xy + 1e-6));
  glow += light.y * (1 - light.x) * mix(float3(0.05, 0.11, 0.27), float3(0.13, 0.22, 0.38), low * (0.4 + 0.6 * sunward));
  float3 noon = mix(float3(0.16, 0.34, 0.64), float3(0.62, 0.74, 0.82), exp(-3.6 * height));
  noon += float3(0.5, 0.42, 0.27) * (0.55 * exp(-3.2 * fromSun) + 0.6 * exp(-22 * fromSun));
  glow += light.x * noon * mix(float3(1), float3(0.9, 0.62, 0.45), light.z * low);
  float near = sunward * sunward * sunward;
  float3 warm = float3(0.62, 0.2, -0.2) * exp(-11 * height) + float3(0.36, 0.27, 0.02) * exp(-4.5 * height) * smoothstep(-0.08, 0.1, height);
  glow += light.z * (warm * (0.08 + 0.92 * near) + float3(0.15, 0.05, 0.06) * (1 - sunward) * exp(-70 * (height - 0.13) * (height - 0.13)));
  glow += light.w * float3(0.62, 0.3, 0.08) * exp(-13 * height);
  return glow;
}

half4 main(float2 at) {
  float2 flat2 = float2(at.x - lens.x, lens.y - at.y) / (lens.z * (1 + lens.w));
  float r2 = dot(flat2, flat2);
  float reach = (lens.w + sqrt(1 + r2 * (1 - lens.w * lens.w))) / (1 + r2);
  float3 ray = enuFromView * float3(flat2 * reach, reach - lens.w);
  float heightPt = ray.z * lens.z;
  float below = ground.y * (1 - smoothstep(-0.5, 0.5, heightPt));
  float land = below * ground.x;

  float3 color = float3(0);
  float through = 1;
  if (dark.w > 0) {
    float height = abs(ray.z);
    through = mix(exp(-0.12 * (1 / (height + 0.025 * exp(-11 * height)) - 1)), 1, 0.22);
    through = min(through, 1);
    color = glowOfAir(ray, height) * (1 - 0.75 * below);
  }
  if (dark.z > 0 && land < 1) {
    float3 galactic = galacticFromEnu * ray;
    float2 uv = 0.5 - float2(atan(galactic.y, galactic.x) / 6.2831853, asin(clamp(galactic.z, -1, 1)) / 3.1415927);
    color += milkyWay.eval(uv).rgb * dark.z * through * through;
  }
  float3 soil = float3(0.016, 0.022, 0.026) + light.x * float3(0.07, 0.105, 0.075) + light.y * float3(0.012, 0.014, 0.022);
  color = mix(color, soil * (0.55 + 1.1 * exp(7 * min(ray.z, 0))), land);
  color += ground.y * float3(0.1, 0.14, 0.17) * (1 - smoothstep(0.2, 1, abs(heightPt)));
  color += (fract(52.9829189 * fract(dot(at, float2(0.20133, 0.01751)))) - 0.5) / 255;
  color = clamp(forEyes(clamp(color, 0, 1), night), 0, 1);
  through *= 1 - land;
  // At night all that lies beneath is dimmed here, so the sum stays under the brightness cap.
  if (night > 0) {
    color *= 0.4;
    through *= 0.68 - color.r;
  }
  return half4(half3(color), half(1 - through));
}`;

const EQJ_FROM_GALACTIC = transpose(GALACTIC_FROM_EQJ);
const SEE_THROUGH_OPACITY = 0.55;

/** The Milky Way, the atmosphere and the ground, in one pass that dims what is beneath and adds. */
export class Air {
  busy = false;
  groundOpacity = 1;
  private readonly shader: ShaderPaint;
  private readonly black: SkShader;
  private milkyWayOpacity = 0;

  constructor(
    skia: SkiaApi,
    private readonly textures: Textures,
  ) {
    this.shader = new ShaderPaint(skia, AIR_SKSL);
    this.black = skia.Shader.MakeColor(Float32Array.of(0, 0, 0, 1));
  }

  draw(canvas: SkCanvas, view: View, targetIsDown: boolean): void {
    const { scene, camera, frame, lighting } = view;
    const overFeed = scene.lensFocalPt !== null;
    const lookingDown = ramp(camera.viewFromEnu[2][2], 0, -0.25 * Math.sin(view.radiusRad));
    const solidity = overFeed ? 0 : mix(1, SEE_THROUGH_OPACITY, targetIsDown ? 1 : lookingDown);
    const groundGoal = scene.site ? solidity : 0;
    this.groundOpacity = fadeToward(this.groundOpacity, groundGoal, view.stepMs);
    const strength = overFeed
      ? 0
      : 0.62 *
        lighting.darkness *
        ramp(scene.nakedEyeLimitMag, 3.8, 6.8) *
        ramp(camera.fovDeg, 6, 26);
    const milkyWay = strength > 0 ? this.textures.get('pictures/milky_way.webp', 'map') : null;
    if (milkyWay) this.milkyWayOpacity = fadeToward(this.milkyWayOpacity, 1, view.stepMs);
    this.busy =
      Math.abs(this.groundOpacity - groundGoal) > 0.01 ||
      (milkyWay !== null && this.milkyWayOpacity < 1);

    // SkSL reads matrices by column, so rows given here are its transpose.
    const enuFromGalactic = compose(frame.enuFromEqj, EQJ_FROM_GALACTIC);
    const paint = this.shader.with(
      [
        ...camera.viewFromEnu[0],
        ...camera.viewFromEnu[1],
        ...camera.viewFromEnu[2],
        ...enuFromGalactic[0],
        ...enuFromGalactic[1],
        ...enuFromGalactic[2],
        camera.center.x,
        camera.center.y,
        camera.focalPt,
        camera.bend,
        ...view.bodies.sun.apparentEnu,
        ...view.bodies.moon.apparentEnu,
        lighting.day,
        lighting.twilight,
        lighting.afterglow,
        lighting.totality,
        lighting.moonlight,
        lighting.cityGlow,
        strength * this.milkyWayOpacity,
        Number(view.hasAir),
        this.groundOpacity,
        Number(scene.site !== null),
        Number(scene.nightMode),
      ],
      [milkyWay ?? this.black],
    );
    canvas.drawPaint(paint);
  }
}
