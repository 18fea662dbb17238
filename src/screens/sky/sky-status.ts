import * as Haptics from 'expo-haptics';
import { create } from 'zustand';

import { altAzFromEnu, raDecFromVector } from '@/astro/vector';
import type { SkyRenderer } from '@/sky/renderer';
import { useViewStore } from '@/stores/view.store';

/** The target must be left by this much before another arrival counts. */
const DEPARTURE_DEG = 3;

const STATUS_DELAY_MS = 300;

/** The picture in words, for screen readers. */
export const useSkyStatus = create(() => ({
  description: 'Sky view',
  arrowCaption: null as string | null,
  settled: false,
}));

let awaitedTargetId: string | null = null;

/** One tap each time the arrow has led to its target. */
export function feelArrival({ view, pointers }: SkyRenderer): void {
  const targetId = view?.scene.framing ? undefined : view?.scene.target?.id;
  if (pointers.distanceDeg > DEPARTURE_DEG) awaitedTargetId = targetId ?? null;
  if (pointers.caption !== null || awaitedTargetId === null) return;
  if (awaitedTargetId === targetId) void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  awaitedTargetId = null;
}

function publishStatus(renderer: SkyRenderer): void {
  const { view, settled } = renderer;
  if (!view) return;
  const { altDeg, azDeg } = altAzFromEnu(view.camera.viewFromEnu[2]);
  const { raDeg, decDeg } = raDecFromVector(view.centerEqj);
  const place = view.scene.site
    ? `Azimuth ${azDeg.toFixed(1)}°, altitude ${altDeg.toFixed(1)}°`
    : `Right ascension ${raDeg.toFixed(1)}°, declination ${decDeg.toFixed(1)}°`;
  useSkyStatus.setState({
    description: `Sky view. ${place}, field ${view.camera.fovDeg.toFixed(1)}°`,
    arrowCaption: renderer.pointers.caption,
    settled,
  });
  const identifiedId = view.scene.arViewFromEnu ? renderer.identify() : null;
  const { identifiedId: known, restingCenter } = useViewStore.getState();
  const moved =
    Math.abs((restingCenter?.raDeg ?? 999) - raDeg) +
      Math.abs((restingCenter?.decDeg ?? 0) - decDeg) >
    view.camera.fovDeg / 100;
  if (identifiedId !== known) useViewStore.setState({ identifiedId });
  if (moved && !renderer.navigator.moving)
    useViewStore.setState({ restingCenter: { raDeg, decDeg } });
}

/** Tells the stores what is drawn, a few times a second, and not at all while a finger moves it. */
export class StatusPublisher {
  private pending = false;

  constructor(private readonly renderer: SkyRenderer) {}

  noteUnrest(): void {
    if (useSkyStatus.getState().settled) useSkyStatus.setState({ settled: false });
  }

  noteFrame(): void {
    if (this.pending) return;
    this.pending = true;
    const { navigator } = this.renderer;
    const { handMoves } = navigator;
    setTimeout(() => {
      this.pending = false;
      if (navigator.handMoves === handMoves) return publishStatus(this.renderer);
      this.noteUnrest();
      this.noteFrame();
    }, STATUS_DELAY_MS);
  }
}
