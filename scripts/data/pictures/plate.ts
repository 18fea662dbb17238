import { RAD_PER_DEG } from '@/astro/vector';

import { bell, ease, type Raster, type Rgb } from './raster';

/** Adds light of one colour to the pixel being painted. */
type Emit = (colour: Rgb, amount: number) => void;

/**
 * A square exposure with north up and east to the left. Places on it are in the object's own
 * frame: x along its major axis, y a quarter turn on toward the east, in major half-axes.
 */
export class Plate {
  private readonly light: Float32Array;
  private readonly pxPerUnit: number;
  private readonly sin: number;
  private readonly cos: number;

  constructor(
    private readonly sizePx: number,
    halfWidth: number,
    positionAngleDeg: number,
  ) {
    this.light = new Float32Array(3 * sizePx * sizePx);
    this.pxPerUnit = sizePx / 2 / halfWidth;
    this.sin = Math.sin(positionAngleDeg * RAD_PER_DEG);
    this.cos = Math.cos(positionAngleDeg * RAD_PER_DEG);
  }

  paint(shade: (x: number, y: number, emit: Emit) => void): void {
    const middle = (this.sizePx - 1) / 2;
    for (let pixel = 0; pixel < this.sizePx ** 2; pixel++) {
      const east = (middle - (pixel % this.sizePx)) / this.pxPerUnit;
      const north = (middle - Math.floor(pixel / this.sizePx)) / this.pxPerUnit;
      const x = north * this.cos + east * this.sin;
      const y = east * this.cos - north * this.sin;
      shade(x, y, (colour, amount) => this.add(pixel, colour, amount));
    }
  }

  /** A star or a knot of gas. */
  dot(x: number, y: number, radiusPx: number, colour: Rgb, amount: number): void {
    const middle = (this.sizePx - 1) / 2;
    const atX = middle - (x * this.sin + y * this.cos) * this.pxPerUnit;
    const atY = middle - (x * this.cos - y * this.sin) * this.pxPerUnit;
    const reach = Math.ceil(5 * radiusPx);
    for (let row = Math.round(atY) - reach; row <= atY + reach; row++) {
      for (let column = Math.round(atX) - reach; column <= atX + reach; column++) {
        if (Math.min(row, column) < 0 || Math.max(row, column) >= this.sizePx) continue;
        const distance = Math.hypot(column - atX, row - atY);
        const spread = bell(distance, radiusPx) + 0.06 * bell(distance, 2.4 * radiusPx);
        this.add(row * this.sizePx + column, colour, amount * spread);
      }
    }
  }

  /** Rolls the highlights off as film does, and fades to black inside the border. */
  develop(): Raster {
    const middle = (this.sizePx - 1) / 2;
    const rgb = this.light.map((amount, at) => {
      const pixel = Math.floor(at / 3);
      const x = (pixel % this.sizePx) - middle;
      const y = Math.floor(pixel / this.sizePx) - middle;
      return (1 - Math.exp(-amount)) * ease(Math.hypot(x, y) / middle, 0.99, 0.78);
    });
    return { width: this.sizePx, height: this.sizePx, rgb };
  }

  private add(pixel: number, colour: Rgb, amount: number): void {
    for (let c = 0; c < 3; c++) this.light[3 * pixel + c]! += colour[c]! * Math.max(0, amount);
  }
}
