import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { backToSky } from '@/components/navigation';
import { Screen } from '@/components/Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="telescope"
        title="This link leads nowhere"
        message="The app has no screen at that address."
      >
        <Button label="Back to the sky" onPress={backToSky} />
      </EmptyState>
    </Screen>
  );
}
