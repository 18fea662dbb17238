import { create } from 'zustand';

import type { RaDec } from '@/astro/vector';
import type { Framing, ScreenRect, ViewRequest } from '@/sky/scene';

/** What the screens ask of the sky view, and what it tells them. Nothing here changes per frame. */
interface ViewState {
  /** The latest wish to turn the view. The sky ignores its direction while AR steers. */
  request: ViewRequest | null;
  /** A full screen hides the sky: no frames, sensors or camera. */
  covered: boolean;
  /** Controls that labels and the arrow keep clear of, by a name of the control's choosing. */
  controlRects: Readonly<Record<string, ScreenRect>>;
  /** The open sheet. The view's centre moves to the middle of what it leaves free. */
  sheetRect: ScreenRect | null;
  /** The object to ring: the one whose details are open. */
  selectedId: string | null;
  framing: Framing | null;
  /** While set, a tap on the sky gives its J2000 place here instead of opening an object. */
  onPlaceTap: ((place: RaDec) => void) | null;
  /** From the sky: the J2000 place at the view's centre, updated when the view comes to rest. */
  restingCenter: RaDec | null;
  /** From the sky, in AR: the most notable object near the centre. */
  identifiedId: string | null;
}

export const useViewStore = create<ViewState>(() => ({
  request: null,
  covered: false,
  controlRects: {},
  sheetRect: null,
  selectedId: null,
  framing: null,
  onPlaceTap: null,
  restingCenter: null,
  identifiedId: null,
}));

export const turnView = (request: ViewRequest): void => useViewStore.setState({ request });

export function setControlRect(name: string, rect: ScreenRect | null): void {
  useViewStore.setState(({ controlRects: { [name]: _replaced, ...others } }) => ({
    controlRects: rect ? { ...others, [name]: rect } : others,
  }));
}
