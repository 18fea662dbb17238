export function onUncaughtError(listener: (error: unknown) => void): void {
  // The browser's own warnings, such as ResizeObserver's, come as events without an error.
  window.addEventListener('error', ({ error }) => error && listener(error));
}
