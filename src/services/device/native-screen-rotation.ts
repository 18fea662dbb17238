import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { AppState, Dimensions, type NativeEventSubscription, Platform } from 'react-native';

type RotationListener = (screenRotationDeg: number) => void;

const POLL_MS = 250;
const TABLET_SHORT_SIDE_PT = 600;

const ROTATION_DEG: Record<Orientation, number> = {
  [Orientation.UNKNOWN]: 0,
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

/** Phones and iPads are portrait by nature. An Android tablet may be landscape. */
export function watchScreenRotation(listener: RotationListener): () => void {
  const { width, height } = Dimensions.get('screen');
  return Platform.OS === 'android' && Math.min(width, height) >= TABLET_SHORT_SIDE_PT
    ? watchAndroidDisplay(listener)
    : watchOrientation(listener);
}
