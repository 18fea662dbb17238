import { type AltAz, cross, length, type Mat3, RAD_PER_DEG, rotate, scale } from '@/astro/vector';

import { matrixOf, multiply, type Quaternion, turnBy } from './quaternion';

/** "Higher" has no direction at the zenith, so the altitude offset fades out above 75°. */
const FADE_COSINE = Math.cos(75 * RAD_PER_DEG);

/**
 * The view of the back camera, as rows [screen right, screen up, forward].
 *
 * @param screenRotationDeg How far the device is turned anticlockwise from its natural
 * orientation, seen from the front: at 90 its top edge is on the left.
 * @param alignment Added to the azimuth and altitude at which the view points.
 */
export function viewFromEnuOf(
  quaternion: Quaternion,
  screenRotationDeg: number,
  alignment: AltAz,
): Mat3 {
  const levelRight = cross(rotate(matrixOf(quaternion), [0, 0, -1]), [0, 0, 1]);
  const raise = turnBy(
    scale(levelRight, (alignment.altDeg * RAD_PER_DEG) / Math.max(length(levelRight), FADE_COSINE)),
  );
  const swing = turnBy([0, 0, -alignment.azDeg * RAD_PER_DEG]);
  const screen = multiply(quaternion, turnBy([0, 0, -screenRotationDeg * RAD_PER_DEG]));
  const m = matrixOf(multiply(swing, multiply(raise, screen)));
  return [
    [m[0][0], m[1][0], m[2][0]],
    [m[0][1], m[1][1], m[2][1]],
    [-m[0][2], -m[1][2], -m[2][2]],
  ];
}
