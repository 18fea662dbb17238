import { useSettingsStore } from '@/stores/settings.store';

const DAY_PALETTE = {
  page: '#0a0a0a',
  panel: '#171717',
  raised: '#262626',
  well: '#000000',
  edge: '#262626',
  line: '#404040',
  ink: '#ffffff',
  muted: '#a3a3a3',
  hint: '#8a8a8a',
  accent: '#4ade80',
  primary: '#166534',
  danger: '#991b1b',
  warning: '#fbbf24',
};

/** Each is also a Tailwind colour: `bg-panel`, `border-line`. */
export type ColorToken = keyof typeof DAY_PALETTE;
export type Palette = Readonly<Record<ColorToken, string>>;

/**
 * No green or blue, and red of at most 200. That leaves little contrast, so all text takes the
 * full red on a nearly black ground, and outlines stand in for fills.
 */
const NIGHT_PALETTE: Palette = {
  page: '#000000',
  panel: '#080000',
  raised: '#100000',
  well: '#000000',
  edge: '#480000',
  line: '#700000',
  ink: '#c80000',
  muted: '#c80000',
  hint: '#980000',
  accent: '#c80000',
  primary: '#240000',
  danger: '#240000',
  warning: '#c80000',
};

export const usePalette = (): Palette =>
  useSettingsStore((settings) => (settings.nightMode ? NIGHT_PALETTE : DAY_PALETTE));
