/** One non-zero entry of a measurement's or a transition's row. */
export type Term = readonly [index: number, factor: number];

/**
 * The covariance and pending correction of an error-state Kalman filter. Everything is done in
 * sparse, scalar steps, which needs no matrix inverse and is cheap enough for an interpreter.
 */
export class ErrorKalman {
  /** What the measurements since the owner last cleared it say should be added to each state. */
  readonly correction: Float64Array;
  private readonly covariance: Float64Array;
  private readonly gain: Float64Array;

  constructor(private readonly size: number) {
    this.correction = new Float64Array(size);
    this.covariance = new Float64Array(size * size);
    this.gain = new Float64Array(size);
  }

  variance(index: number): number {
    return this.covariance[index * (this.size + 1)]!;
  }

  addVariance(index: number, variance: number): void {
    this.covariance[index * (this.size + 1)]! += variance;
  }

  /** Forgets all that was learnt about one state. */
  reset(index: number, variance: number): void {
    this.couple(index, index, -1);
    this.addVariance(index, variance);
  }

  /** Propagates `state[target] += factor × state[source]`. */
  couple(target: number, source: number, factor: number): void {
    const n = this.size;
    const p = this.covariance;
    for (let i = 0; i < n; i++) p[target * n + i]! += factor * p[source * n + i]!;
    for (let i = 0; i < n; i++) p[i * n + target]! += factor * p[i * n + source]!;
  }

  /** Takes in `residual = Σ factor × state[index] + noise`. */
  measure(terms: readonly Term[], residual: number, noiseVariance: number): void {
    const n = this.size;
    const p = this.covariance;
    const gain = this.gain.fill(0);
    let innovation = residual;
    let spread = noiseVariance;
    for (let k = 0; k < terms.length; k++) {
      const row = terms[k]![0];
      const factor = terms[k]![1];
      innovation -= factor * this.correction[row]!;
      for (let i = 0; i < n; i++) gain[i]! += factor * p[row * n + i]!;
    }
    for (let k = 0; k < terms.length; k++) spread += terms[k]![1] * gain[terms[k]![0]]!;
    for (let i = 0; i < n; i++) {
      const share = gain[i]! / spread;
      this.correction[i]! += share * innovation;
      for (let j = i; j < n; j++) p[j * n + i] = p[i * n + j]! -= share * gain[j]!;
    }
  }
}
