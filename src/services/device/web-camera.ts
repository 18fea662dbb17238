import type { Device } from './device';

export const watchWebCameraPermission: Device['watchCameraPermission'] = (listener) => {
  const watching = new AbortController();
  void navigator.permissions?.query({ name: 'camera' }).then(
    (status) =>
      status.addEventListener(
        'change',
        () => listener(status.state === 'granted' ? 'granted' : 'denied'),
        { signal: watching.signal },
      ),
    () => undefined, // Older browsers do not know this permission's name.
  );
  return () => watching.abort();
};
