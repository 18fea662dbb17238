import type { SkVertices } from '@shopify/react-native-skia';

import { RAD_PER_DEG, separationDeg } from '@/astro/vector';
import { faceOf, facePointOf, isWithin } from '@/catalog/cube-grid';

import type { Word } from '../lettering';
import { wordOf } from '../lettering';
import type { Patch } from '../patches';
import type { Framing } from '../scene';
import type { SkiaApi } from '../view';
import type { MeshCut } from './mesh-cut';
import { MeshWriter } from './mesh-writer';
import { LINE_HALF_WIDTH_PT, SPRITE_RADIUS } from './sprite-codes';
import { LINE_INK_SKSL } from './sprite-shader';
import type { Stroke } from './strokes';
import { strokesNear, strokesRound } from './strokes';

const PLATE_REACH_PT = 16;
const MAX_PIECES = 300;

// Edges have a dark rim and numbers a dark plate, to stay in sight over a galaxy and each other.
export const FRAMING_SKSL = `
uniform float3 ink;
uniform float2 scale; // the zoom since the mesh was cut, the plates' radius
${LINE_INK_SKSL}
half4 main(float2 at) {
  if (at.x > 0) {
    float offPt = length(fract(at) - 0.5) * ${PLATE_REACH_PT / SPRITE_RADIUS} * scale.x;
    float radiusPt = min(scale.y, ${PLATE_REACH_PT});
    return half4(0, 0, 0, half(0.85 * (1 - smoothstep(radiusPt - 2, radiusPt, offPt))));
  }
  float offPt = linePt(at, scale.x);
  float rim = 0.6 * (1 - smoothstep(0.9, ${LINE_HALF_WIDTH_PT}, offPt));
  return half4(half3(ink * 0.9 * inkAt(offPt)), half(max(rim, inkAt(offPt))));
}`;

interface PanelNumber {
  word: Word;
  face: number;
  a: number;
  b: number;
}

/** What lies in one patch. */
interface Piece {
  vertices: SkVertices | null;
  numbers: PanelNumber[];
}

/** A framing, cut up for the patches of one level as they come into view. */
export class FramingMeshes {
  /** From a panel's centre to the nearest other. A single frame has no pitch, and so no number. */
  readonly pitchRad: number;
  private readonly edges: Stroke[];
  private readonly numbers: PanelNumber[];
  private readonly pieces = new Map<number, Piece>();

  constructor(
    private readonly skia: SkiaApi,
    private readonly framing: Framing,
    private readonly cut: MeshCut,
  ) {
    const centersEqj = framing.panels.map(({ centerEqj }) => centerEqj);
    const gapsDeg = centersEqj.slice(1).map((eqj) => separationDeg(eqj, centersEqj[0]!));
    this.pitchRad = gapsDeg.length > 0 ? Math.min(...gapsDeg) * RAD_PER_DEG : 0;
    this.edges = framing.panels.flatMap(({ cornersEqj }) => strokesRound(cornersEqj, 0));
    this.numbers = centersEqj.map((eqj, index) => {
      const face = faceOf(eqj);
      const { x, y } = facePointOf(face, eqj);
      return { word: wordOf(`${index + 1}`), face, a: x, b: y };
    });
  }

  serves(framing: Framing, cut: MeshCut): boolean {
    return framing === this.framing && cut === this.cut && this.pieces.size < MAX_PIECES;
  }

  pieceIn(patch: Patch): Piece {
    let piece = this.pieces.get(patch.key);
    if (!piece) this.pieces.set(patch.key, (piece = this.build(patch)));
    return piece;
  }

  dispose(): void {
    this.pieces.forEach(({ vertices }) => vertices?.dispose());
  }

  private build(patch: Patch): Piece {
    const { focalPt } = this.cut;
    const numbers = this.numbers.filter(
      ({ face, a, b }) => face === patch.cell.face && isWithin(patch.bounds, a, b),
    );
    const writer = new MeshWriter(patch, focalPt);
    for (const edge of strokesNear(patch, this.edges)) writer.addStroke(edge);
    for (const { a, b } of numbers) writer.addSprite(a, b, PLATE_REACH_PT / focalPt, 0);
    return { vertices: writer.finish(this.skia), numbers };
  }
}
