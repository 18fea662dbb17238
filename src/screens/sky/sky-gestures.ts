import type { ComposedGesture } from 'react-native-gesture-handler';
import { Gesture } from 'react-native-gesture-handler';

import { eqjFromApparentEnu } from '@/astro/apparent';
import { altAzFromEnu, raDecFromVector, shortestTurnDeg } from '@/astro/vector';
import { openObject } from '@/components/navigation';
import { unproject } from '@/sky/camera';
import type { ScreenPoint } from '@/sky/scene';
import { nudgeAlignment } from '@/stores/ar.store';
import { starCatalog } from '@/stores/catalog.store';
import { useViewStore } from '@/stores/view.store';

import type { SkySession } from './sky-session';

const TAP_SLOP_PT = 8;

function drag({ renderer, loop }: SkySession, from: ScreenPoint, to: ScreenPoint): void {
  if (!renderer.view) return;
  const { camera, scene } = renderer.view;
  if (scene.arViewFromEnu) {
    const grabbed = altAzFromEnu(unproject(camera, from));
    const dropped = altAzFromEnu(unproject(camera, to));
    nudgeAlignment(shortestTurnDeg(grabbed.azDeg - dropped.azDeg), grabbed.altDeg - dropped.altDeg);
  } else {
    renderer.navigator.drag(camera, from, to);
  }
  loop.wake();
}

export function zoom({ renderer, loop }: SkySession, factor: number, focus: ScreenPoint): void {
  // Over the camera's picture the scale is the lens's.
  if (!renderer.view || renderer.view.scene.lensFocalPt !== null || !(factor > 0)) return;
  renderer.navigator.zoom(renderer.view.camera, factor, focus);
  loop.wake();
}

async function tap({ renderer }: SkySession, at: ScreenPoint): Promise<void> {
  const { view } = renderer;
  const { onPlaceTap } = useViewStore.getState();
  if (view && onPlaceTap) {
    return onPlaceTap(raDecFromVector(eqjFromApparentEnu(view.frame, unproject(view.camera, at))));
  }
  const pick = renderer.pick(at);
  if (!pick) return;
  const id = 'objectId' in pick ? pick.objectId : (await starCatalog.objectOf(pick.starHandle))?.id;
  if (id) openObject(id);
}

/** Drag, fling, pinch and tap, all on the JavaScript thread. */
export function skyGestures(session: SkySession): ComposedGesture {
  const { navigator } = session.renderer;
  // One object, because the worklets compiler gives each callback its own copy of a variable.
  const touch = { finger: { x: 0, y: 0 }, fingerCount: 1, pinchScale: 1, pinched: false };

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(TAP_SLOP_PT)
    .onBegin(({ x, y, numberOfPointers }) => {
      navigator.hold();
      touch.finger = { x, y };
      touch.fingerCount = numberOfPointers;
      touch.pinched = false;
    })
    .onUpdate(({ x, y, numberOfPointers }) => {
      // The mean position jumps when a finger lands or lifts.
      if (numberOfPointers === touch.fingerCount) drag(session, touch.finger, { x, y });
      touch.finger = { x, y };
      touch.fingerCount = numberOfPointers;
    })
    .onEnd(({ velocityX, velocityY }) => {
      if (touch.pinched || session.reducedMotion) return;
      navigator.fling({ x: velocityX, y: velocityY });
      session.loop.wake();
    });
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ scale }) => {
      touch.pinchScale = scale;
      touch.pinched = true;
    })
    .onUpdate(({ scale, focalX, focalY }) => {
      zoom(session, scale / touch.pinchScale, { x: focalX, y: focalY });
      touch.pinchScale = scale;
    });
  const tapping = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP_PT)
    .onEnd(({ x, y }, success) => {
      if (success) void tap(session, { x, y });
    });
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tapping);
}
