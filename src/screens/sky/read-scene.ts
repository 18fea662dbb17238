import { PixelRatio } from 'react-native';

import { NIGHT_SKY_PALETTE, SKY_PALETTE } from '@/components/sky-palette';
import { rectBeside, rectUnder } from '@/sky/rects';
import type { Scene } from '@/sky/scene';
import { arPose, lensFocalLengthPt, useArStore } from '@/stores/ar.store';
import { useLocationStore } from '@/stores/location.store';
import { useSettingsStore } from '@/stores/settings.store';
import { simUtcMs, useTimeStore } from '@/stores/time.store';
import { useViewStore } from '@/stores/view.store';

/** The part of a scene that comes through React. */
export type SceneProps = Pick<Scene, 'widthPt' | 'heightPt' | 'fontScale' | 'target' | 'selected'>;

export const SCENE_STORES = [
  useArStore,
  useLocationStore,
  useSettingsStore,
  useTimeStore,
  useViewStore,
] as const;

export function readScene(props: SceneProps, reducedMotion: boolean): Scene {
  const { widthPt, heightPt } = props;
  const settings = useSettingsStore.getState();
  const { steering, feedShowing } = useArStore.getState();
  const { controlRects, sheetRect, framing } = useViewStore.getState();
  const obstacles = Object.values(controlRects);
  const freeRect = rectBeside(sheetRect, widthPt, heightPt);
  if (sheetRect) obstacles.push(sheetRect);
  return {
    widthPt,
    heightPt,
    pixelRatio: PixelRatio.get(),
    fontScale: props.fontScale,
    target: props.target,
    selected: props.selected,
    utcMs: simUtcMs(),
    timeRate: useTimeStore.getState().rate,
    site: useLocationStore.getState().site,
    arViewFromEnu: steering ? arPose() : null,
    lensFocalPt: feedShowing ? lensFocalLengthPt(widthPt, heightPt) : null,
    nakedEyeLimitMag: settings.limitMag,
    atmosphere: settings.atmosphere,
    twinkle: settings.twinkle && !reducedMotion,
    lines: settings.lines,
    names: settings.names,
    nightMode: settings.nightMode,
    palette: settings.nightMode ? NIGHT_SKY_PALETTE : SKY_PALETTE,
    framing,
    freeRect: framing ? rectUnder(obstacles, freeRect) : freeRect,
    obstacles,
  };
}
