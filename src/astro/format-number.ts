export const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const rounded = (value: number, digits: number): number => Number(value.toFixed(digits));

/** With a true minus sign, and none on a value that rounds to zero. */
export function formatFixed(value: number, digits: number): string {
  const size = Math.abs(value).toFixed(digits);
  return value < 0 && Number(size) > 0 ? `−${size}` : size;
}
