import { FACE_FROM_EQJ } from '@/catalog/cube-grid';

import { NIGHT_SKSL, STAR_LOOK_SKSL } from '../star-look';
import { MESSIER_FADE_MAG, SYMBOL_RADIUS_PT } from '../symbol-look';
import {
  BOUNDARY_CODE,
  FIRST_SYMBOL_CODE,
  GALAXY_TILTS,
  LINE_HALF_WIDTH_PT,
  LINE_STEPS_PER_MAG,
  MIN_MAG,
  SECTORS,
  SPRITE_RADIUS,
  STAR_STEPS_PER_MAG,
  SYMBOL_REACH_PT,
  SYMBOL_SHAPES,
  SYMBOL_STEPS_PER_MAG,
} from './sprite-codes';

/** How far a place is from the middle of its line, given the zoom since the cut, and the ink there. */
export const LINE_INK_SKSL = `
float linePt(float2 at, float zoom) { return abs(fract(at.y) - 0.5) * ${LINE_HALF_WIDTH_PT / SPRITE_RADIUS} * zoom; }
float inkAt(float offPt) { return 1 - smoothstep(0.2, 0.95, abs(offPt)); }`;

// SkSL reads matrices by column, so a vector on the left meets our rows.
const ON_FACE_SKSL = FACE_FROM_EQJ.map(
  (axes, face) => `if (face < ${face + 0.5}) return eqj * float3x3(${axes.flat().join(', ')});`,
).join('\n  ');

// The uniforms are one array, since each uniform is a call to the driver at every draw.
export const SPRITE_SKSL = `
uniform float4 given[8];
float4 forward() { return given[0]; }  // J2000 direction, bend
float4 zenith() { return given[1]; }   // J2000 direction, night
float4 look() { return given[2]; }     // fade-out magnitude, contrast, lit constellation, how lit
float4 cut() { return given[3]; }      // the first two as the mesh was cut, the zoom since, points per arcminute
float4 twinkle() { return given[4]; }  // depth, phase, sines of the lowest and highest altitude in view
float3 figureInk() { return given[5].rgb * given[5].a; }
float3 boundaryInk() { return given[6].rgb * given[6].a; }
float3 symbolInk() { return given[7].rgb * given[7].a; }
${STAR_LOOK_SKSL}
${NIGHT_SKSL}
${LINE_INK_SKSL}

float3 onFace(float3 eqj, float face) {
  ${ON_FACE_SKSL}
  return eqj;
}

// Desaturated black-body colours, from B−V −0.3 to 1.85.
float3 tintOf(float code) {
  float3 hot = mix(float3(0.62, 0.74, 1), float3(1, 0.98, 0.95), smoothstep(0, 6, code));
  return mix(hot, float3(1, 0.7, 0.44), smoothstep(5, 15.5, code));
}

float3 line(float2 at) {
  float figure = floor(at.y / 32);
  float magCode = floor(at.y) - figure * 32;
  float glow = abs(figure - look().z) < 0.5 ? look().w : 0;
  float ink = inkAt(linePt(at, cut().z));
  if (magCode > ${BOUNDARY_CODE} - 0.5) return boundaryInk() * glow * ink;
  float gapPt = 3 + 1.3 * starRadius((look().x - (${MIN_MAG} + magCode / ${LINE_STEPS_PER_MAG})) * look().y);
  ink *= smoothstep(gapPt, gapPt + 3, (-1 - at.x) * cut().z);
  return figureInk() * (1 + 0.8 * glow) * ink;
}

// A circle, a crossed circle, a ringed dot, a square or an oval. It gives way to the picture.
float3 symbol(float code, float2 pt) {
  float shape = floor(code / 1024);
  float size = floor(code / 64) - shape * 16;
  float mag = (code - (shape * 16 + size) * 64) / ${SYMBOL_STEPS_PER_MAG};
  float shown = smoothstep(${MESSIER_FADE_MAG.join(', ')}, look().x - mag);
  shown *= 1 - smoothstep(9, 20, exp2(size / 2 - 1) * cut().w);
  float r = ${SYMBOL_RADIUS_PT};
  float off = abs(length(pt) - r);
  if (shape > ${SYMBOL_SHAPES.galaxy} - 0.5) {
    float tilt = (shape - ${SYMBOL_SHAPES.galaxy}) * ${Math.PI / GALAXY_TILTS};
    float2 radii = float2(1.3, 0.65) * r;
    float2 q = float2(dot(pt, float2(cos(tilt), sin(tilt))), dot(pt, float2(-sin(tilt), cos(tilt)))) / radii;
    off = (length(q) - 1) * length(q) / (length(q / radii) + 1e-6) + step(length(q), 0.3) * r;
  } else if (shape > ${SYMBOL_SHAPES.nebula} - 0.5) off = max(abs(pt.x), abs(pt.y)) - 0.9 * r;
  else if (shape > ${SYMBOL_SHAPES.planetary} - 0.5) off = min(off, abs(length(pt) - r / 3));
  else if (shape > ${SYMBOL_SHAPES.globular} - 0.5 && length(pt) < r) off = min(off, min(abs(pt.x), abs(pt.y)));
  return symbolInk() * shown * inkAt(1.15 * off);
}

half4 main(float2 at) {
  if (at.x < 0) return half4(half3(line(at)), 0);
  float2 code = floor(at);
  float2 offset = (at - code - 0.5) / ${SPRITE_RADIUS};
  bool isStar = code.x < ${FIRST_SYMBOL_CODE};
  float magCode = floor(code.x / 16);
  float mag = ${MIN_MAG} + magCode / ${STAR_STEPS_PER_MAG};
  float excess = (look().x - mag) * look().y;
  if ((isStar && excess <= 0) || dot(offset, offset) > 1) return half4(0);

  float face = floor(code.y / ${SECTORS * SECTORS});
  float row = floor(code.y / ${SECTORS});
  float2 sector = (float2(code.y - row * ${SECTORS}, row - face * ${SECTORS}) + 0.5) / ${SECTORS / 2} - 1;
  float3 toward = normalize(float3(sector, 1));
  float3 v = normalize(float3(0, 1, -sector.y));
  float3 ahead = onFace(forward().xyz, face);
  float bend = forward().w;
  float cosOff = max(dot(toward, ahead), 0.2);
  float2 radial = normalize(float2(dot(cross(v, toward), ahead), dot(v, ahead)) + 1e-6);
  offset += radial * dot(offset, radial) * ((1 + bend * cosOff) / (bend + cosOff) - 1);
  float enlargement = cut().z * (1 + bend) / (bend + cosOff);
  if (!isStar) {
    return half4(half3(symbol(code.x - ${FIRST_SYMBOL_CODE}, offset * ${SYMBOL_REACH_PT} * enlargement)), 0);
  }
  float spritePt = starReach((cut().x - mag) * cut().y) * enlargement;
  float3 light = starLight(length(offset) * spritePt, min(spritePt, starReach(excess)), excess, tintOf(code.x - magCode * 16));

  float low = 1 - clamp(dot(toward, onFace(zenith().xyz, face)), twinkle().z, twinkle().w);
  float seed = fract(code.x * 0.618) * 40 + fract(code.y * 0.377) * 25;
  float flicker = 0.6 * sin(twinkle().y * 9 + seed) + 0.4 * sin(twinkle().y * 23 + seed * 1.7);
  light *= 1 + twinkle().x * (0.2 + 0.8 * low * low) * flicker;
  return half4(half3(forEyes(light, zenith().w)), 0);
}`;
