import { readFileSync } from 'node:fs';

import { act, renderRouter, screen } from 'expo-router/testing-library';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import postcss from 'postcss';
import {
  AppState,
  type AppStateStatus,
  DeviceEventEmitter,
  Linking,
  processColor,
  StyleSheet,
} from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import tailwindcss from 'tailwindcss';

const appStateListeners = new Set<(state: AppStateStatus) => void>();
let css: string;

beforeAll(async () => {
  const source = readFileSync('global.css', 'utf8');
  ({ css } = await postcss([tailwindcss()]).process(source, { from: undefined }));
});

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  AppState.currentState = 'active';
  AppState.addEventListener = (_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});

/** Starts the whole app from a link, with Android's modules and NativeWind's native styles. */
export async function launch(link: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`arstarchart://${link}`);
  const app = renderRouter('./app', { initialUrl: link });
  await screen.findByTestId('app');
  await perform(() => jest.advanceTimersByTime(100));
  return app;
}

/** Acts, then lets promises and renders finish. */
export const perform = (action: () => unknown) => act(async () => void action());

/** The colours that reach the native views and have green or blue, or that a phone cannot read. */
export const colorsNotRed = () =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')
    .flatMap(({ props }) => Object.entries(StyleSheet.flatten(props.style) ?? {}))
    .filter(([name]) => /color$/i.test(name))
    .map(([, color]) => color)
    .filter((color) => {
      const argb = processColor(color);
      return typeof argb !== 'number' || (argb & 0xffff) !== 0;
    });

export const pressBack = () => perform(() => DeviceEventEmitter.emit('hardwareBackPress'));

export const setAppState = (state: AppStateStatus) =>
  perform(() => {
    AppState.currentState = state;
    [...appStateListeners].forEach((listener) => listener(state));
  });
