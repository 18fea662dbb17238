/** A browser's Back belongs to the router. */
export function useHardwareBack(): void {}
