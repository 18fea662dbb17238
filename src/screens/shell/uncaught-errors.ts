/** Takes over the errors that would end the app: those of timers, frames, touches and sensors. */
export function onUncaughtError(listener: (error: unknown) => void): void {
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    if (isFatal) listener(error);
    report(error, false);
  });
}
