import type { ReactElement } from 'react';

import { formatOptics } from '@/astro/optics';
import { Sheet } from '@/components/Sheet';

import { type DraftProps, FrameControls } from './FrameControls';
import { useFraming } from './use-framing';

export function FrameSheet(props: DraftProps): ReactElement {
  const { draft, setup, onChange } = props;
  useFraming(setup, { ...draft, rows: 1, cols: 1 }, onChange);
  return (
    <Sheet title="Field of view" subtitle={`${setup.name} · ${formatOptics(setup)}`}>
      <FrameControls {...props} />
    </Sheet>
  );
}
