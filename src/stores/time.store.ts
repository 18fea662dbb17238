import { useEffect, useState } from 'react';
import { create } from 'zustand';

import { clampUtcMs } from '@/astro/time';

interface TimeState {
  /** The sky follows the device's clock. */
  live: boolean;
  /** Simulated milliseconds per real one: 1 when live, 0 when paused. */
  rate: number;
  /** The moment shown while not live. */
  pausedUtcMs: number;
}

export const useTimeStore = create<TimeState>(() => ({ live: true, rate: 1, pausedUtcMs: 0 }));

export function simUtcMs(): number {
  const state = useTimeStore.getState();
  return state.live ? Date.now() : state.pausedUtcMs;
}

/** Pauses the sky at that moment. */
export function setSimTime(utcMs: number): void {
  useTimeStore.setState({ live: false, rate: 0, pausedUtcMs: clampUtcMs(utcMs) });
}

export const goLive = (): void => useTimeStore.setState({ live: true, rate: 1 });

/** The sky's time, renewed when it is set and every `refreshMs` while it runs. */
export function useSimUtcMs(refreshMs: number): number {
  const [utcMs, setUtcMs] = useState(simUtcMs);
  const live = useTimeStore((state) => state.live);
  const pausedUtcMs = useTimeStore((state) => state.pausedUtcMs);

  useEffect(() => useTimeStore.subscribe(() => setUtcMs(simUtcMs())), []);
  useEffect(() => {
    if (!live) return;
    const timer = setInterval(() => setUtcMs(simUtcMs()), refreshMs);
    return () => clearInterval(timer);
  }, [live, refreshMs]);

  return live ? utcMs : pausedUtcMs;
}
