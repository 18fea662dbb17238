import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatOptics } from '@/astro/optics';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';

import { CenterRow } from './CenterRow';
import type { DraftProps } from './plan-draft';
import { RotationRow } from './RotationRow';
import { SetupChoice } from './SetupChoice';
import { useFraming } from './use-framing';

export function FrameSheet(props: DraftProps): ReactElement {
  const { draft, setup, objectId, onChange } = props;
  useFraming(setup, { ...draft, rows: 1, cols: 1 }, onChange);
  return (
    <Sheet title="Field of view" subtitle={formatOptics(setup)}>
      <RotationRow {...props} />
      <CenterRow {...props} />
      {objectId && (
        <Button
          label="Start mosaic"
          icon="view-grid-outline"
          variant="secondary"
          onPress={() => router.push({ pathname: '/mosaic', params: { object: objectId } })}
        />
      )}
      <SetupChoice {...props} />
    </Sheet>
  );
}
