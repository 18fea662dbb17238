import { useEffect } from 'react';
import { Linking } from 'react-native';

import { applyLink } from './apply-link';

let initialUrl: string | null = null;
let retiredUrl: string | null = null;

/** Keeps the link that opened the app from applying again when the shell is next mounted. */
export function retireInitialLink(): void {
  retiredUrl = initialUrl;
}

/**
 * Applies the link that opened the app, and each one that arrives later. The router's parameters
 * would not do: going back to a route brings them again, over what the user has changed since.
 */
export function useLinkValues(): void {
  useEffect(() => {
    void Linking.getInitialURL().then((url) => {
      initialUrl = url;
      if (url !== null && url !== retiredUrl) void applyLink(url);
    });
    const subscription = Linking.addEventListener('url', ({ url }) => void applyLink(url));
    return () => subscription.remove();
  }, []);
}
