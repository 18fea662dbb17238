import type { SkShader } from '@shopify/react-native-skia';

import type { AssetReader } from '@/catalog/asset-reader';

import { FILTER_LINEAR, MIPMAP_LINEAR, MIPMAP_NONE, TILE_CLAMP, TILE_REPEAT } from './skia-tools';
import type { SkiaApi } from './view';

/** More than any one view needs, or pictures would evict each other without end. */
const MAX_BYTES = 64e6;

interface Texture {
  shader: SkShader;
  bytes: number;
  usedAt: number;
}

export interface FileEvents {
  onLoaded: () => void;
  onFault: (path: string) => void;
}

/** Bundled pictures as shaders over the unit square, loaded one at a time on first use. */
export class Textures {
  private readonly loaded = new Map<string, Texture>();
  private readonly faulty = new Set<string>();
  private uses = 0;
  bytes = 0;
  loading = false;

  constructor(
    private readonly skia: SkiaApi,
    private readonly reader: AssetReader,
    private readonly events: FileEvents,
  ) {}

  /** A `map` wraps round a sphere. It takes no mipmaps, which would show its seam. */
  get(path: string, shape: 'map' | 'flat'): SkShader | null {
    const texture = this.loaded.get(path);
    if (texture) {
      texture.usedAt = ++this.uses;
      return texture.shader;
    }
    if (!this.loading && !this.faulty.has(path)) void this.load(path, shape === 'map');
    return null;
  }

  private async load(path: string, isMap: boolean): Promise<void> {
    this.loading = true;
    try {
      const file = await this.reader.read(path);
      // Skia draws a cut-off WebP in part, so hold it to the length in its header.
      const statedLength = new DataView(file.buffer, file.byteOffset).getUint32(4, true) + 8;
      if (file.length !== statedLength) throw new Error(`${path} is cut short.`);
      const data = this.skia.Data.fromBytes(file);
      const image = this.skia.Image.MakeImageFromEncoded(data);
      if (!image) throw new Error(`${path} is not a picture.`);
      const shader = image.makeShaderOptions(
        isMap ? TILE_REPEAT : TILE_CLAMP,
        TILE_CLAMP,
        FILTER_LINEAR,
        isMap ? MIPMAP_NONE : MIPMAP_LINEAR,
        this.skia.Matrix().scale(1 / image.width(), 1 / image.height()),
      );
      const bytes = image.width() * image.height() * 4 * (isMap ? 1 : 4 / 3);
      image.dispose();
      this.loaded.set(path, { shader, bytes, usedAt: ++this.uses });
      this.bytes += bytes;
      this.trim();
    } catch {
      this.faulty.add(path);
      this.events.onFault(path);
    }
    this.loading = false;
    this.events.onLoaded();
  }

  private trim(): void {
    for (const [path, texture] of [...this.loaded].sort((a, b) => a[1].usedAt - b[1].usedAt)) {
      if (this.bytes <= MAX_BYTES) return;
      texture.shader.dispose();
      this.loaded.delete(path);
      this.bytes -= texture.bytes;
    }
  }
}
