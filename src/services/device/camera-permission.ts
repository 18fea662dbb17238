import { Camera } from 'expo-camera';

import type { CameraPermission } from './device';

export const askForCamera = (): Promise<CameraPermission> =>
  Camera.requestCameraPermissionsAsync().then(
    ({ granted }) => (granted ? 'granted' : 'denied'),
    () => 'denied',
  );
