export interface FrameClock {
  nowMs(): number;
  /** Both return a function that cancels the call. */
  onNextDisplayFrame(callback: () => void): () => void;
  after(delayMs: number, callback: () => void): () => void;
}

const FRAME_PERIOD_MS = 1000 / 60;
/** A little under the period, so that only faster displays skip frames. */
const MIN_FRAME_GAP_MS = 13;
/** Under 1, so that the pace locks to a display that is near 60 or 120 Hz instead of beating with it. */
const LATENESS_MADE_UP = 0.9;
/** After a rest or a stall, animations resume rather than jump. */
const MAX_STEP_MS = { moving: 300, rested: 60 };

/** Draws only when asked. `draw` returns how long its picture stays good: 0 while things move. */
export class FrameLoop {
  private cancel: (() => void) | null = null;
  private frameRequested = false;
  private paused = false;
  private state: keyof typeof MAX_STEP_MS = 'rested';
  private lastFrameMs = -Infinity;
  /** The next frame may come this much sooner, which gives 60 a second at 90 and 144 Hz too. */
  private lateMs = 0;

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
    const waitedMs = gapMs + this.lateMs;
    if (waitedMs < MIN_FRAME_GAP_MS) return this.wake();
    this.lateMs =
      waitedMs < 2 * MIN_FRAME_GAP_MS ? LATENESS_MADE_UP * (waitedMs - FRAME_PERIOD_MS) : 0;
    this.lastFrameMs = nowMs;
    const goodForMs = this.draw(Math.min(gapMs, MAX_STEP_MS[this.state]));
    this.state = goodForMs > 0 ? 'rested' : 'moving';
    if (goodForMs <= MIN_FRAME_GAP_MS) return this.wake();
    if (goodForMs < Infinity && !this.frameRequested && !this.paused) {
      this.cancel = this.clock.after(goodForMs, this.wake);
    }
  };
}
