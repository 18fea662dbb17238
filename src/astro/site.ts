/** An observer on WGS84. Longitude is east-positive. */
export interface Site {
  latDeg: number;
  lonDeg: number;
  elevM: number;
}
