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
const SPRITE_HALF_BASE = ROOT_3 * SPRITE_RADIUS;
const BYTES_PER_VERTEX = 16;

interface PointBuffer {
  places: ScreenPoint[];
  codes: ScreenPoint[];
}

/** A star that has strayed just off its face counts as on the edge. */
const sectorAt = (place: number): number =>
  place < 1 ? ((place + 1) * SECTORS) >> 1 : SECTORS - 1;

/** Skia takes each point as an object and copies it, so the objects are used again. */
const spareBuffers: PointBuffer[] = [];

/**
 * Collects the triangles of one patch, in its face's coordinates. At (a, b) a sprite's u axis
 * follows the line of equal b, and its v axis is square to that on the sky.
 */
export class MeshWriter {
  private readonly buffer = spareBuffers.pop() ?? { places: [], codes: [] };
  private count = 0;

  constructor(
    private readonly patch: Patch,
    private readonly focalPt: number,
  ) {}

  get bytes(): number {
    return this.count * BYTES_PER_VERTEX;
  }

  /** The triangle round a circle on the sky. Linear offsets keep its middle on (a, b). */
  addSprite(a: number, b: number, radiusRad: number, code: number): void {
    const acrossSquared = 1 + b * b;
    const lengthSquared = acrossSquared + a * a;
    const stretch = Math.sqrt(lengthSquared / acrossSquared) * radiusRad;
    const ua = ROOT_3 * Math.sqrt(lengthSquared) * stretch;
    const va = a * b * stretch;
    const vb = acrossSquared * stretch;
    const row = this.patch.cell.face * SECTORS + sectorAt(b);
    const x = code + 0.5;
    const y = row * SECTORS + sectorAt(a) + 0.5;
    this.addVertex(a + 2 * va, b + 2 * vb, x, y + 2 * SPRITE_RADIUS);
    this.addVertex(a - va - ua, b - vb, x - SPRITE_HALF_BASE, y - SPRITE_RADIUS);
    this.addVertex(a - va + ua, b - vb, x + SPRITE_HALF_BASE, y - SPRITE_RADIUS);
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
    const { focalPt } = this;
    const sideways = normalize(cross(stroke.fromEqj, stroke.toEqj));
    for (let end = 0; end < 2; end++) {
      const x = -1 - separationDeg(stroke.fromEqj, ends[end]!) * RAD_PER_DEG * focalPt;
      for (let side = -1; side <= 1; side += 2) {
        const edgeEqj = addScaled(ends[end]!, sideways, (side * LINE_HALF_WIDTH_PT) / focalPt);
        const place = facePointOf(this.patch.cell.face, edgeEqj);
        this.addVertex(place.x, place.y, x, stroke.code + 0.5 + side * SPRITE_RADIUS);
      }
    }
    // The second triangle is the fourth corner and the two before it.
    const { places, codes } = this.buffer;
    for (let added = 0, at = this.count - 3; added < 2; added++, at++) {
      this.addVertex(places[at]!.x, places[at]!.y, codes[at]!.x, codes[at]!.y);
    }
  }

  /** Nothing may be added after this. */
  finish(skia: SkiaApi): SkVertices | null {
    const { buffer, count } = this;
    spareBuffers.push(buffer);
    if (count === 0) return null;
    return skia.MakeVertices(
      TRIANGLES,
      buffer.places.slice(0, count),
      buffer.codes.slice(0, count),
    );
  }

  private addVertex(a: number, b: number, codeX: number, codeY: number): void {
    const { places, codes } = this.buffer;
    const index = this.count++;
    if (index === places.length) {
      places.push({ x: a, y: b });
      codes.push({ x: codeX, y: codeY });
      return;
    }
    const place = places[index]!;
    const code = codes[index]!;
    place.x = a;
    place.y = b;
    code.x = codeX;
    code.y = codeY;
  }
}
