import { useSettingsStore } from '@/stores/settings.store';

const DAY_PALETTE = {
  page: '#0a0a0a',
  panel: '#171717',
  raised: '#262626',
  well: '#000000',
  line: '#404040',
  ink: '#ffffff',
  muted: '#a3a3a3',
  accent: '#4ade80',
  primary: '#166534',
  danger: '#991b1b',
  warning: '#fbbf24',
};

/** Each is also a Tailwind colour: `bg-panel`, `border-line`. */
export type ColorToken = keyof typeof DAY_PALETTE;
export type Palette = Readonly<Record<ColorToken, string>>;

/** No green or blue, and red just under the limit of 200, since blended edges can round up. */
const NIGHT_PALETTE: Palette = {
  page: '#000000',
  panel: '#0c0000',
  raised: '#1c0000',
  well: '#000000',
  line: '#500000',
  ink: '#c40000',
  muted: '#b00000',
  accent: '#c40000',
  primary: '#380000',
  danger: '#380000',
  warning: '#c40000',
};

export const usePalette = (): Palette =>
  useSettingsStore((settings) => (settings.nightMode ? NIGHT_PALETTE : DAY_PALETTE));
