import { Camera } from 'expo-camera';
import { AppState } from 'react-native';

import type { Device } from './device';

/** The answer can change only in the system's settings, so it is read on each return from there. */
export const watchNativeCameraPermission: Device['watchCameraPermission'] = (listener) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    void Camera.getCameraPermissionsAsync().then(
      ({ granted }) => listener(granted ? 'granted' : 'denied'),
      () => listener('denied'),
    );
  });
  return () => subscription.remove();
};
