import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { AppState, Dimensions, type NativeEventSubscription, Platform } from 'react-native';

/** Null while the platform cannot tell. */
type RotationListener = (screenRotationDeg: number | null) => void;

const POLL_MS = 250;
const TABLET_SHORT_SIDE_PT = 600;

const ROTATION_DEG: Record<Orientation, number | null> = {
  // iOS says this, until the next turn, if the phone faces up or down as the screen finishes turning.
  [Orientation.UNKNOWN]: null,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

/** Polls, since Android sends no event for a half turn, which leaves the window's size alone. */
function watchOrientation(listener: RotationListener): () => void {
  const poll = (): void =>
    void getOrientationAsync().then(
      (orientation) => listener(ROTATION_DEG[orientation]),
      () => undefined, // Android has no activity for a moment while it recreates one.
    );
  poll();
  const timer = setInterval(poll, POLL_MS);
  return () => clearInterval(timer);
}

let idleSensorGuard: NativeEventSubscription | undefined;

/** Only DeviceMotion gives the rotation from the natural orientation, where sensor axes lie. */
function watchAndroidDisplay(listener: RotationListener): () => void {
  // Once used, DeviceMotion restarts its sensors on every return to the foreground, even with no
  // listener. Removing a last listener stops them again.
  idleSensorGuard ??= AppState.addEventListener('change', (state) => {
    if (state === 'active') DeviceMotion.addListener(() => undefined).remove();
  });
  DeviceMotion.setUpdateInterval(POLL_MS);
  const subscription = DeviceMotion.addListener(({ orientation }) => listener(orientation));
  return () => subscription.remove();
}

/** For when the platform cannot tell: the window's shape, and which long edge was last on top. */
export function guessScreenRotationDeg(rightEdgeUp: boolean): number {
  const { width, height } = Dimensions.get('window');
  if (width <= height) return 0;
  return rightEdgeUp ? 90 : 270;
}

/** Phones and iPads are portrait by nature. An Android tablet may be landscape. */
export function watchScreenRotation(listener: RotationListener): () => void {
  const { width, height } = Dimensions.get('screen');
  return Platform.OS === 'android' && Math.min(width, height) >= TABLET_SHORT_SIDE_PT
    ? watchAndroidDisplay(listener)
    : watchOrientation(listener);
}
