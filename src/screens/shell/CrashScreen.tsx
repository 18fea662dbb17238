import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';

import { resetAfterCrash } from './crash';
import { FaultPage } from './FaultPage';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  function recover(): void {
    resetAfterCrash();
    router.replace('/');
    void retry();
  }

  return (
    <FaultPage
      title="Something went wrong"
      // astronomy-engine throws plain strings.
      cause={error.message ?? String(error)}
      action="Back to the sky"
      onAction={recover}
    />
  );
}
