import type { ReactElement } from 'react';

import { FaultPage } from './FaultPage';
import { useStarted } from './use-started';

/** Web only: the whole app when CanvasKit does not load. */
export function NoGraphicsScreen(): ReactElement | null {
  if (!useStarted()) return null;
  return (
    <FaultPage
      title="The sky cannot be drawn"
      cause="canvaskit.wasm is missing, damaged or refused by this browser."
      action="Reload"
      onAction={() => window.location.reload()}
    />
  );
}
