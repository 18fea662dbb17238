import type { AttitudeReading, CameraPermission, Device, LocationResult } from './device';

export interface DeviceScript {
  /** Each is delivered `tS` seconds after the stream starts. None stands for no sensors. */
  readings: readonly AttitudeReading[];
  cameraPermission: CameraPermission;
  location: LocationResult;
}

/** A device that replays given values. It reads the script at each call, so a test may edit it. */
export const scriptedDevice = (script: DeviceScript): Device => ({
  attitude(_field, listener) {
    const timers = script.readings.map((reading) =>
      setTimeout(() => listener(reading), reading.tS * 1000),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  },
  cameraPermission: async () => script.cameraPermission,
  watchCameraPermission: () => () => undefined,
  location: async () => script.location,
});
