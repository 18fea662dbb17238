import { askForCamera } from './device/camera-permission';
import type { Device } from './device/device';
import { watchWebAttitude } from './device/web-attitude';
import { locateInBrowser } from './device/web-location';

export const device: Device = {
  attitude: watchWebAttitude,
  cameraPermission: askForCamera,
  location: locateInBrowser,
};
