import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import {
  addScaled,
  dot,
  normalize,
  RAD_PER_DEG,
  separationDeg,
  vectorFromRaDec,
} from '@/astro/vector';
import { DEEP_SKY_PICTURES } from '@/catalog/pictures';

import { screenFromCorners } from '../patches';
import { fadeToward, ramp } from '../ramp';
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

const UNIT_SQUARE = { x: 0, y: 0, width: 1, height: 1 };

/** Photographs and illustrations of the Messier objects, laid on the stars as zoom enlarges them. */
export class DeepSkyPictures {
  busy = false;
  private readonly shader: ShaderPaint;
  private readonly pictures = DEEP_SKY_PICTURES.map(({ path, corners }) => {
    const cornersEqj = corners.map(({ raDeg, decDeg }) => vectorFromRaDec(raDeg, decDeg));
    const centerEqj = normalize(addScaled(cornersEqj[0]!, cornersEqj[2]!, 1));
    const radiusRad = separationDeg(centerEqj, cornersEqj[0]!) * RAD_PER_DEG;
    return { path, cornersEqj, centerEqj, radiusRad, opacity: 0 };
  });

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
    for (const picture of this.pictures) {
      const share = ramp(picture.radiusRad * view.camera.focalPt, 10, 45);
      if (share === 0) continue;
      if (
        dot(picture.centerEqj, view.centerEqj) < Math.cos(1.1 * view.radiusRad + picture.radiusRad)
      )
        continue;
      const matrix = screenFromCorners(view, picture.cornersEqj);
      const texture = matrix && this.textures.get(picture.path, 'flat');
      if (!texture) continue;
      picture.opacity = fadeToward(picture.opacity, 1, view.stepMs);
      if (picture.opacity < 1) this.busy = true;
      const paint: SkPaint = this.shader.with(
        [share * skyShare * picture.opacity, Number(view.scene.nightMode)],
        [texture],
      );
      canvas.save();
      canvas.concat(matrix);
      canvas.drawRect(UNIT_SQUARE, paint);
      canvas.restore();
    }
  }
}
