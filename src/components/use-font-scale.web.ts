import { useSyncExternalStore } from 'react';

const DEFAULT_FONT_PX = 16;

// React Native for Web always reports 1, so measure an element one rem wide.
const ruler = document.createElement('div');
ruler.style.cssText = 'position:fixed;visibility:hidden;width:1rem;height:1px';
document.body.append(ruler);

const measure = (): number => ruler.getBoundingClientRect().width / DEFAULT_FONT_PX;
const listeners = new Set<() => void>();
let fontScale = measure();

new ResizeObserver(() => {
  fontScale = measure();
  listeners.forEach((listener) => listener());
}).observe(ruler);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The browser's text size as a factor; 1 is the default. */
export const useFontScale = (): number => useSyncExternalStore(subscribe, () => fontScale);
