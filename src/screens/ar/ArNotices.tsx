import { type ReactElement, type ReactNode, useState } from 'react';
import { Linking, Platform } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { requestCamera, useArStore } from '@/stores/ar.store';
import { useSettingsStore } from '@/stores/settings.store';

import { AR_MESSAGES } from './ar-messages';

interface DismissibleProps {
  cause: keyof typeof AR_MESSAGES;
  children?: ReactNode;
}

/** Stays dismissed until its cause ends or AR is switched off. */
function Dismissible({ cause, children }: DismissibleProps): ReactElement | null {
  const [dismissed, setDismissed] = useState(false);
  if (dismissed) return null;
  return (
    <Notice
      testID={`ar-${cause}`}
      message={AR_MESSAGES[cause]}
      tone={cause === 'unreliable-compass' ? 'warning' : 'info'}
      onDismiss={() => setDismissed(true)}
    >
      {children}
    </Notice>
  );
}

export function SensorNotice(): ReactElement | null {
  const fault = useArStore((state) => state.sensorFault);
  return fault && <Dismissible key={fault} cause={fault} />;
}

/** Says why there is no picture behind the sky. */
export function CameraNotice(): ReactElement | null {
  const camera = useArStore((state) => state.camera);
  const nightMode = useSettingsStore((state) => state.nightMode);
  if (nightMode) return <Dismissible key="night" cause="night" />;
  if (camera !== 'denied' && camera !== 'failed') return null;
  return (
    <Dismissible key={camera} cause={camera}>
      <Button label="Try again" onPress={() => void requestCamera()} />
      {camera === 'denied' && Platform.OS !== 'web' && (
        <Button
          label="Open settings"
          variant="secondary"
          onPress={() => void Linking.openSettings()}
        />
      )}
    </Dismissible>
  );
}
