export const SYMBOL_RADIUS_PT = 4.5;

/** The diagonal ticks on a chosen object run between these distances from its edge. */
export const TICK_PT = { from: 9, to: 16 } as const;

/** Tuned: a Messier object is marked as it gets from this to that much above the fade-out. */
export const MESSIER_FADE_MAG = [0.6, 1.2] as const;
