export interface FrameClock {
  nowMs(): number;
  /** Both return a function that cancels the call. */
  onNextDisplayFrame(callback: () => void): () => void;
  after(delayMs: number, callback: () => void): () => void;
}

/** Just under a sixtieth of a second, so that faster displays skip frames. */
const MIN_FRAME_GAP_MS = 13;
/** After a rest or a stall, animations resume rather than jump. */
const MAX_STEP_MS = { moving: 300, rested: 60 };

/** Draws only when asked. `draw` returns how long its picture stays good: 0 while things move. */
export class FrameLoop {
  private cancel: (() => void) | null = null;
  private frameRequested = false;
  private paused = false;
  private state: keyof typeof MAX_STEP_MS = 'rested';
  private lastFrameMs = -Infinity;

  constructor(
    private readonly clock: FrameClock,
    private readonly draw: (stepMs: number) => number,
  ) {}

  readonly wake = (): void => {
    if (this.paused || this.frameRequested) return;
    this.cancel?.();
    this.frameRequested = true;
    this.cancel = this.clock.onNextDisplayFrame(this.runFrame);
  };

  setPaused(paused: boolean): void {
    if (paused === this.paused) return;
    this.paused = paused;
    this.cancel?.();
    this.frameRequested = false;
    this.wake();
  }

  private readonly runFrame = (): void => {
    this.frameRequested = false;
    const nowMs = this.clock.nowMs();
    const gapMs = nowMs - this.lastFrameMs;
    if (gapMs < MIN_FRAME_GAP_MS) return this.wake();
    this.lastFrameMs = nowMs;
    const goodForMs = this.draw(Math.min(gapMs, MAX_STEP_MS[this.state]));
    this.state = goodForMs > 0 ? 'rested' : 'moving';
    if (goodForMs <= MIN_FRAME_GAP_MS) return this.wake();
    if (goodForMs < Infinity && !this.frameRequested && !this.paused) {
      this.cancel = this.clock.after(goodForMs, this.wake);
    }
  };
}
