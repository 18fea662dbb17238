// The no-break spaces keep a number and its letter or unit on one line.
export function formatLatLon(latDeg: number, lonDeg: number): string {
  const lat = `${Math.abs(latDeg).toFixed(2)}°\u00a0${latDeg < 0 ? 'S' : 'N'}`;
  const lon = `${Math.abs(lonDeg).toFixed(2)}°\u00a0${lonDeg < 0 ? 'W' : 'E'}`;
  return `${lat}, ${lon}`;
}
