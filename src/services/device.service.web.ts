import { askForCamera } from './device/camera-permission';
import type { Device } from './device/device';
import { watchWebAttitude } from './device/web-attitude';
import { watchWebCameraPermission } from './device/web-camera';
import { locateInBrowser } from './device/web-location';

export const device: Device = {
  attitude: watchWebAttitude,
  cameraPermission: askForCamera,
  watchCameraPermission: watchWebCameraPermission,
  location: locateInBrowser,
};
