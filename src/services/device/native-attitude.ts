import { Accelerometer, Gyroscope, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { AttitudeFilter } from '@/attitude/fusion';
import { upFromAccelerometer } from '@/attitude/raw-signs';

import type { Device } from './device';
import { guessScreenRotationDeg, watchScreenRotation } from './native-screen-rotation';

/** Just under a frame: Android drops every sample that comes sooner than the interval. */
const SAMPLE_INTERVAL_MS = 14;
/** Less gravity than this across the screen says little about which edge is on top. */
const CLEAR_LEAN_G = 0.3;

/** Fuses the three raw streams. A sensor that the phone lacks simply stays silent. */
export const watchNativeAttitude: Device['attitude'] = (field, listener) => {
  const filter = new AttitudeFilter(field);
  let screenRotationDeg: number | null = null;
  let rightEdgeUp = true;
  const stopRotation = watchScreenRotation((deg) => (screenRotationDeg = deg));

  for (const sensor of [Accelerometer, Gyroscope, Magnetometer]) {
    sensor.setUpdateInterval(SAMPLE_INTERVAL_MS);
  }
  const subscriptions = [
    Gyroscope.addListener(({ x, y, z, timestamp }) => filter.addGyroscope(timestamp, [x, y, z])),
    Magnetometer.addListener(({ x, y, z, timestamp }) =>
      filter.addMagnetometer(timestamp, [x, y, z]),
    ),
    // Readings go out at the accelerometer's pace, as the one sensor that AR cannot do without.
    Accelerometer.addListener(({ x, y, z, timestamp }) => {
      const upG = upFromAccelerometer(Platform.OS, [x, y, z]);
      if (Math.abs(upG[0]) > CLEAR_LEAN_G) rightEdgeUp = upG[0] > 0;
      filter.addAccelerometer(timestamp, upG);
      const attitude = filter.attitude();
      if (!attitude) return;
      listener({
        quaternion: attitude.quaternion,
        headingAccuracyDeg: attitude.headingAccuracyDeg,
        hasCompass: attitude.hasCompass,
        tS: timestamp,
        screenRotationDeg: screenRotationDeg ?? guessScreenRotationDeg(rightEdgeUp),
      });
    }),
  ];
  return () => {
    stopRotation();
    subscriptions.forEach((subscription) => subscription.remove());
  };
};
