// The renderer on a Skia that draws nothing, for tests and for timing our own code.
import type { SkCanvas } from '@shopify/react-native-skia';

import type { AssetReader } from '@/catalog/asset-reader';
import { DEEP_SKY_PICTURES } from '@/catalog/pictures';
import { StarCatalog } from '@/catalog/star-catalog';
import { SKY_PALETTE } from '@/components/sky-palette';
import { SkyRenderer } from '@/sky/renderer';
import type { Scene } from '@/sky/scene';
import type { SkiaApi } from '@/sky/view';

export const SCREEN = { widthPt: 390, heightPt: 844, center: { x: 195, y: 422 } };
export const FRAME_MS = 1000 / 60;

/** Stars this near the fade-out have about a tenth of their light. */
const UNSEEN_MAG = 0.2;

const IDLE_CALLS = `Paint Font Matrix Make MakeColor MakeFreeTypeFaceFromData makeShaderWithChildren
  scale dispose setShader setColor setAlphaf setAntiAlias setBlendMode setStyle setStrokeWidth save
  restore concat clipRect drawColor drawPaint drawVertices drawRect drawRRect drawLine drawTextBlob
  MakeFromText setLinearMetrics setSubpixel drawGlyphs PictureRecorder beginRecording
  finishRecordingAsPicture setStrokeMiter setHinting`;

const SIZES_PX = new Map<string, [number, number]>([
  ['pictures/milky_way.webp', [3072, 1536]],
  ['pictures/moon.webp', [1024, 512]],
  ...DEEP_SKY_PICTURES.map(({ path, widthPx, heightPx }): [string, [number, number]] => [
    path,
    [widthPx, heightPx],
  ]),
]);

/** A summer night in Bavaria, with every layer on. */
export const sceneWith = (changes: Partial<Scene>): Scene => ({
  widthPt: SCREEN.widthPt,
  heightPt: SCREEN.heightPt,
  pixelRatio: 3,
  utcMs: Date.UTC(2027, 7, 2, 22, 5),
  timeRate: 1,
  site: { latDeg: 48, lonDeg: 11, elevM: 0 },
  arViewFromEnu: null,
  lensFocalPt: null,
  nakedEyeLimitMag: 6.5,
  atmosphere: true,
  twinkle: true,
  lines: true,
  names: true,
  nightMode: false,
  palette: SKY_PALETTE,
  fontScale: 1,
  target: null,
  selected: null,
  framing: null,
  freeRect: { x: 0, y: 0, width: SCREEN.widthPt, height: SCREEN.heightPt },
  obstacles: [],
  ...changes,
});

export class IdleSky {
  readonly renderer: SkyRenderer;
  readonly catalog: StarCatalog;
  readonly skia: SkiaApi & SkCanvas;
  /** Meshes and textures that were made and not disposed. */
  liveObjects = 0;
  /** Of stars and pictures. */
  private skyBytesRead = 0;
  private readonly pathsByFile = new WeakMap<Uint8Array, string>();

  constructor(
    files: AssetReader,
    public scene: Scene,
  ) {
    const reader: AssetReader = {
      read: async (path, offset, length) => {
        const file = await files.read(path, offset, length);
        if (!path.startsWith('fonts/')) this.skyBytesRead += file.length;
        this.pathsByFile.set(file, path);
        return file;
      },
    };
    const onFault = (path: string): void => {
      throw new Error(`${path} could not be read.`);
    };
    this.skia = this.idleSkia();
    this.catalog = new StarCatalog(reader, onFault);
    this.renderer = new SkyRenderer(this.skia, reader, this.catalog, { onFault, onLoaded() {} });
  }

  /** Whether a part of the last frame had no stars at all. */
  get hasHoles(): boolean {
    return this.renderer.sky!.meshes.includes(undefined);
  }

  /** Whether a part of the last frame lacked its faintest stars. */
  get lags(): boolean {
    const { meshes } = this.renderer.sky!;
    const { fadeOutMag } = this.renderer.view!;
    return meshes.some((mesh) => !mesh || mesh.cut.depthMag < fadeOutMag - UNSEEN_MAG);
  }

  draw(): number {
    return this.renderer.draw(this.skia, this.scene, FRAME_MS);
  }

  /** Draws, and lets the reads that it started finish. */
  async frame(): Promise<void> {
    this.draw();
    await new Promise((resolve) => setTimeout(resolve));
  }

  /** Draws until stars show, and returns what that took. */
  async untilStars(): Promise<{ frames: number; skyBytes: number }> {
    for (let frames = 1; ; frames++) {
      const skyBytes = this.skyBytesRead;
      await this.frame();
      if (this.renderer.sky!.meshes.some((mesh) => mesh?.stars.count)) return { frames, skyBytes };
    }
  }

  async settle(): Promise<void> {
    do await this.frame();
    while (!this.renderer.settled);
  }

  private idleSkia(): SkiaApi & SkCanvas {
    const idle: Record<string, unknown> = {};
    for (const call of IDLE_CALLS.split(/\s+/)) idle[call] = () => idle;
    for (const factory of ['RuntimeEffect', 'Shader', 'Data', 'Image', 'Typeface', 'TextBlob']) {
      idle[factory] = idle;
    }
    const counted = (): object => {
      this.liveObjects++;
      return { dispose: () => this.liveObjects-- };
    };
    idle.MakeVertices = counted;
    idle.getGlyphIDs = (text: string) => new Array<number>(text.length).fill(0);
    idle.getGlyphWidths = (glyphs: number[]) => glyphs.map(() => 7);
    idle.fromBytes = (file: Uint8Array) => SIZES_PX.get(this.pathsByFile.get(file)!) ?? [1, 1];
    idle.MakeImageFromEncoded = ([width, height]: [number, number]) => ({
      width: () => width,
      height: () => height,
      makeShaderOptions: counted,
      dispose() {},
    });
    return idle as unknown as SkiaApi & SkCanvas;
  }
}
