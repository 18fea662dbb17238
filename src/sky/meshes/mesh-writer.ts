import type { SkVertices } from '@shopify/react-native-skia';

import type { Vec3 } from '@/astro/vector';
import { addScaled, cross, normalize, RAD_PER_DEG, rotate, separationDeg } from '@/astro/vector';
import { FACE_FROM_EQJ, facePointOf } from '@/catalog/cube-grid';

import type { Patch } from '../patches';
import type { ScreenPoint } from '../scene';
import { TRIANGLES } from '../skia-tools';
import type { SkiaApi } from '../view';
import { LINE_HALF_WIDTH_PT, SECTORS, SPRITE_RADIUS } from './sprite-codes';
import type { Stroke } from './strokes';
import { clipStroke } from './strokes';

const ROOT_3 = Math.sqrt(3);
const BYTES_PER_VERTEX = 16;

/**
 * Collects the triangles of one patch, in its face's coordinates. At (a, b) a sprite's u axis
 * follows the line of equal b, and its v axis is square to that on the sky.
 */
export class MeshWriter {
  private readonly places: ScreenPoint[] = [];
  private readonly codes: ScreenPoint[] = [];

  constructor(
    private readonly patch: Patch,
    private readonly focalPt: number,
  ) {}

  get bytes(): number {
    return this.places.length * BYTES_PER_VERTEX;
  }

  /** The triangle round a circle on the sky. Linear offsets keep its middle on (a, b). */
  addSprite(a: number, b: number, radiusRad: number, code: number): void {
    const acrossSquared = 1 + b * b;
    const lengthSquared = acrossSquared + a * a;
    const stretch = Math.sqrt(lengthSquared / acrossSquared) * radiusRad;
    const ua = ROOT_3 * Math.sqrt(lengthSquared) * stretch;
    const va = a * b * stretch;
    const vb = acrossSquared * stretch;
    this.places.push(
      { x: a + 2 * va, y: b + 2 * vb },
      { x: a - va - ua, y: b - vb },
      { x: a - va + ua, y: b - vb },
    );
    const row = this.patch.cell.face * SECTORS + (((b + 1) * SECTORS) >> 1);
    const x = code + 0.5;
    const y = row * SECTORS + (((a + 1) * SECTORS) >> 1) + 0.5;
    this.codes.push(
      { x, y: y + 2 * SPRITE_RADIUS },
      { x: x - ROOT_3 * SPRITE_RADIUS, y: y - SPRITE_RADIUS },
      { x: x + ROOT_3 * SPRITE_RADIUS, y: y - SPRITE_RADIUS },
    );
  }

  /** The angle from u toward v of a direction along the sky at (a, b). */
  tiltRadOf(a: number, b: number, alongEqj: Vec3): number {
    const [x, y, z] = rotate(FACE_FROM_EQJ[this.patch.cell.face]!, alongEqj);
    return Math.atan2(y - b * z, ((1 + b * b) * x - a * b * y - a * z) / Math.hypot(a, b, 1));
  }

  /** The part of a stroke that lies in the patch, as two triangles. */
  addStroke(stroke: Stroke): void {
    const ends = clipStroke(this.patch, stroke);
    if (!ends) return;
    const { places, codes, focalPt } = this;
    const sideways = normalize(cross(stroke.fromEqj, stroke.toEqj));
    const first = places.length;
    for (let end = 0; end < 2; end++) {
      const x = -1 - separationDeg(stroke.fromEqj, ends[end]!) * RAD_PER_DEG * focalPt;
      for (let side = -1; side <= 1; side += 2) {
        const edgeEqj = addScaled(ends[end]!, sideways, (side * LINE_HALF_WIDTH_PT) / focalPt);
        places.push(facePointOf(this.patch.cell.face, edgeEqj));
        codes.push({ x, y: stroke.code + 0.5 + side * SPRITE_RADIUS });
      }
    }
    places.push(places[first + 1]!, places[first + 2]!);
    codes.push(codes[first + 1]!, codes[first + 2]!);
  }

  finish(skia: SkiaApi): SkVertices | null {
    return this.places.length > 0 ? skia.MakeVertices(TRIANGLES, this.places, this.codes) : null;
  }
}
