import { useEffect, useState } from 'react';
import { create } from 'zustand';

import { clampUtcMs, MAX_UTC_MS, MIN_UTC_MS } from '@/astro/time';

const LONGEST_TIMER_MS = 2 ** 31 - 1;

interface TimeState {
  /** The sky follows the device's clock. */
  live: boolean;
  /** Simulated milliseconds per real one: 1 when live, 0 when paused. */
  rate: number;
  /** While not live, the sky showed `anchorUtcMs` when `performance.now()` was `anchorRealMs`. */
  anchorUtcMs: number;
  anchorRealMs: number;
}

export const useTimeStore = create<TimeState>(() => ({
  live: true,
  rate: 1,
  anchorUtcMs: 0,
  anchorRealMs: 0,
}));

let endOfRangeTimer: ReturnType<typeof setTimeout> | undefined;

export function simUtcMs(): number {
  const state = useTimeStore.getState();
  if (state.live) return Date.now();
  return clampUtcMs(state.anchorUtcMs + state.rate * (performance.now() - state.anchorRealMs));
}

/** Pauses the sky at that moment. */
export function setSimTime(utcMs: number): void {
  clearTimeout(endOfRangeTimer);
  useTimeStore.setState({ live: false, rate: 0, anchorUtcMs: clampUtcMs(utcMs) });
}

/** Plays on from the moment shown, backward if negative, and pauses at the end of the range. */
export function setRate(rate: number): void {
  clearTimeout(endOfRangeTimer);
  const anchorUtcMs = simUtcMs();
  useTimeStore.setState({ live: false, rate, anchorUtcMs, anchorRealMs: performance.now() });
  const endUtcMs = rate < 0 ? MIN_UTC_MS : MAX_UTC_MS;
  const leftMs = (endUtcMs - anchorUtcMs) / rate;
  if (leftMs <= LONGEST_TIMER_MS) endOfRangeTimer = setTimeout(() => setSimTime(endUtcMs), leftMs);
}

export function goLive(): void {
  clearTimeout(endOfRangeTimer);
  useTimeStore.setState({ live: true, rate: 1 });
}

/** The sky's time, renewed when it is set and every `refreshMs` while it runs. */
export function useSimUtcMs(refreshMs: number): number {
  const [utcMs, setUtcMs] = useState(simUtcMs);
  const pausedUtcMs = useTimeStore((state) => (state.rate === 0 ? state.anchorUtcMs : null));
  const running = pausedUtcMs === null;

  useEffect(() => useTimeStore.subscribe(() => setUtcMs(simUtcMs())), []);
  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => setUtcMs(simUtcMs()), refreshMs);
    return () => clearInterval(timer);
  }, [running, refreshMs]);

  return pausedUtcMs ?? utcMs;
}
