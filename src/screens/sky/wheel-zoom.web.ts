import type { WheelEvent } from 'react';

import { zoom } from './sky-gestures';
import type { SkySession } from './sky-session';

const WHEEL_PX_PER_OCTAVE = 400;

export const wheelZoomProps = (session: SkySession): { onWheel: (event: WheelEvent) => void } => ({
  onWheel: ({ deltaY, clientX, clientY }) =>
    zoom(session, 2 ** (-deltaY / WHEEL_PX_PER_OCTAVE), { x: clientX, y: clientY }),
});
