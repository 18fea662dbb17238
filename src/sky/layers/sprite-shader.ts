import { NIGHT_SKSL, STAR_LOOK_SKSL } from '../star-look';

/*
 * Texture coordinates carry data in their whole part and the place within a sprite in the rest.
 *   star: x = magnitude × 16 + colour,            y = sector column × 32 + sector row
 *   line: x = −1 − points from its star,          y = constellation × 32 + that star's magnitude
 * The sector is the star's rough direction, enough to undo the projection's stretch and to know
 * its altitude. So zoom, limit and twinkle are uniforms, and cost no JavaScript per star.
 */
export const MIN_MAG = -1.5;
export const MAG_STEPS = 15;
export const SECTOR_DEG = 5.625;
export const SPRITE_RADIUS = 0.24;
export const LINE_HALF_WIDTH_PT = 1.3;
export const BOUNDARY_CODE = 31;

export const SPRITE_SKSL = `
uniform float3 forwardEqj;
uniform float3 zenithEqj;
uniform float2 sinAltRange;
uniform float bend;
uniform float2 look;     // fade-out magnitude, contrast
uniform float3 cut;      // the same as the mesh was cut, and the zoom since
uniform float2 twinkle;  // depth, phase
uniform float night;
uniform float4 figureColor;
uniform float4 boundaryColor;
uniform float2 lit;      // constellation, amount
${STAR_LOOK_SKSL}
${NIGHT_SKSL}

// Desaturated black-body colours, from B−V −0.3 to 1.85.
float3 tintOf(float code) {
  float3 hot = mix(float3(0.62, 0.74, 1), float3(1, 0.98, 0.95), smoothstep(0, 6, code));
  return mix(hot, float3(1, 0.7, 0.44), smoothstep(5, 15.5, code));
}

float3 line(float2 at) {
  float code = floor(at.y);
  float figure = floor(code / 32);
  float magCode = code - figure * 32;
  float glow = abs(figure - lit.x) < 0.5 ? lit.y : 0;
  float acrossPt = abs(at.y - code - 0.5) * ${LINE_HALF_WIDTH_PT / SPRITE_RADIUS} * cut.z;
  float ink = 1 - smoothstep(0.15, 0.85, acrossPt);
  if (magCode > ${BOUNDARY_CODE} - 0.5) return boundaryColor.rgb * boundaryColor.a * glow * ink;
  float gapPt = 3 + 1.3 * starRadius((look.x - (${MIN_MAG} + magCode / 4)) * look.y);
  ink *= smoothstep(gapPt, gapPt + 3, (-1 - at.x) * cut.z);
  return figureColor.rgb * figureColor.a * (1 + 0.8 * glow) * ink;
}

half4 main(float2 at) {
  if (at.x < 0) return half4(half3(line(at)), 0);
  float2 code = floor(at);
  float2 offset = (at - code - 0.5) / ${SPRITE_RADIUS};
  float magCode = floor(code.x / 16);
  float mag = ${MIN_MAG} + magCode / ${MAG_STEPS};
  float excess = (look.x - mag) * look.y;
  if (excess <= 0 || dot(offset, offset) > 1) return half4(0);

  float column = floor(code.y / 32);
  float ra = radians((column + 0.5) * ${SECTOR_DEG});
  float dec = radians((code.y - column * 32 + 0.5) * ${SECTOR_DEG} - 90);
  float3 east = float3(-sin(ra), cos(ra), 0);
  float3 toward = float3(east.y * cos(dec), -east.x * cos(dec), sin(dec));
  float cosOff = max(dot(toward, forwardEqj), 0.2);
  float2 radial = normalize(float2(dot(east, forwardEqj), dot(cross(toward, east), forwardEqj)) + 1e-6);
  offset += radial * dot(offset, radial) * ((1 + bend * cosOff) / (bend + cosOff) - 1);
  float spritePt = starReach((cut.x - mag) * cut.y) * cut.z * (1 + bend) / (bend + cosOff);
  float3 light = starLight(length(offset) * spritePt, min(spritePt, starReach(excess)), excess, tintOf(code.x - magCode * 16));

  float low = 1 - clamp(dot(toward, zenithEqj), sinAltRange.x, sinAltRange.y);
  float seed = fract(code.x * 0.618) * 40 + fract(code.y * 0.377) * 25;
  float flicker = 0.6 * sin(twinkle.y * 9 + seed) + 0.4 * sin(twinkle.y * 23 + seed * 1.7);
  light *= 1 + twinkle.x * (0.2 + 0.8 * low * low) * flicker;
  return half4(half3(forEyes(light, night)), 0);
}`;
