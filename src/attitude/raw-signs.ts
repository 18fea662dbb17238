import { scale, type Vec3 } from '@/astro/vector';

/**
 * An expo-sensors accelerometer reading as a vector that points up at rest. iOS reports the
 * opposite sign to Android; the gyroscope and the magnetometer agree on both.
 */
export const upFromAccelerometer = (platform: string, readingG: Vec3): Vec3 =>
  platform === 'ios' ? scale(readingG, -1) : readingG;
