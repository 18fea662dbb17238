import { askForCamera } from './device/camera-permission';
import type { Device } from './device/device';
import { watchNativeAttitude } from './device/native-attitude';
import { watchNativeCameraPermission } from './device/native-camera';
import { locateNatively } from './device/native-location';

export const device: Device = {
  attitude: watchNativeAttitude,
  cameraPermission: askForCamera,
  watchCameraPermission: watchNativeCameraPermission,
  location: locateNatively,
};
