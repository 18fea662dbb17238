import type { SkCanvas } from '@shopify/react-native-skia';

import { addScaled, dot, normalize, vectorFromRaDec } from '@/astro/vector';
import type { DeepSkyPicture } from '@/catalog/pictures';
import { DEEP_SKY_PICTURES } from '@/catalog/pictures';

import type { Corners } from '../corners';
import { cornerAt, projectCorners, screenFromRect } from '../corners';
import { fadeToward, ramp } from '../ramp';
import { rectOf } from '../rects';
import { BLEND_ADD, ShaderPaint } from '../skia-tools';
import { NIGHT_SKSL } from '../star-look';
import type { Textures } from '../textures';
import type { SkiaApi, View } from '../view';

const PICTURE_SKSL = `
uniform shader picture;
uniform float strength;
uniform float night;
${NIGHT_SKSL}
half4 main(float2 at) { return half4(half3(forEyes(picture.eval(at).rgb * strength, night)), 0); }`;

const UNIT_BOUNDS = { aMin: 0, aMax: 1, bMin: 0, bMax: 1 };
/** A picture fades in as its radius grows from the first to the second. */
const SHOWN_RADIUS_PT = [10, 45] as const;
/** It is loaded when it is this much short of showing, by zoom or by pan. */
const LOAD_AHEAD = 1.3;

function pictureOnSky({ path, corners: places }: DeepSkyPicture) {
  const corners = places.map(({ raDeg, decDeg }) =>
    cornerAt(vectorFromRaDec(raDeg, decDeg)),
  ) as unknown as Corners;
  const centerEqj = normalize(addScaled(corners[0].eqj, corners[2].eqj, 1));
  const radiusRad = Math.acos(dot(centerEqj, corners[0].eqj));
  return { path, corners, centerEqj, radiusRad, opacity: 1 };
}

/** Photographs and illustrations of the Messier objects, laid on the stars as zoom enlarges them. */
export class DeepSkyPictures {
  busy = false;
  private readonly shader: ShaderPaint;
  private readonly pictures = DEEP_SKY_PICTURES.map(pictureOnSky).sort(
    (a, b) => b.radiusRad - a.radiusRad,
  );

  constructor(
    skia: SkiaApi,
    private readonly textures: Textures,
  ) {
    this.shader = new ShaderPaint(skia, PICTURE_SKSL, BLEND_ADD);
  }

  draw(canvas: SkCanvas, view: View): void {
    this.busy = false;
    const skyShare = ramp(view.lighting.lostMag, 3.2, 0.5);
    if (skyShare === 0 || view.scene.lensFocalPt !== null) return;
    const { focalPt } = view.camera;
    for (let i = 0; i < this.pictures.length; i++) {
      const picture = this.pictures[i]!;
      const { centerEqj, radiusRad, corners } = picture;
      if (radiusRad * focalPt * LOAD_AHEAD < SHOWN_RADIUS_PT[0]) return;
      if (dot(centerEqj, view.centerEqj) < Math.cos(LOAD_AHEAD * view.radiusRad + radiusRad))
        continue;
      const texture = this.textures.get(picture.path, 'flat');
      const share = ramp(radiusRad * focalPt, ...SHOWN_RADIUS_PT);
      if (share === 0 || !projectCorners(view, corners)) continue;
      // Only a picture that comes too late fades in.
      picture.opacity = texture ? fadeToward(picture.opacity, 1, view.stepMs) : 0;
      if (!texture) continue;
      if (picture.opacity < 1) this.busy = true;
      const strength = share * skyShare * picture.opacity;
      const paint = this.shader.with([strength, Number(view.scene.nightMode)], [texture]);
      canvas.save();
      canvas.concat(screenFromRect(UNIT_BOUNDS, corners));
      canvas.drawRect(rectOf(UNIT_BOUNDS), paint);
      canvas.restore();
    }
  }
}
