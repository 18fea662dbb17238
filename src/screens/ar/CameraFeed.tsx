import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useArStore } from '@/stores/ar.store';

import { useArSession } from './use-ar-session';

const reportFailure = (): void => useArStore.setState({ camera: 'failed' });

function VisibleFeed(): ReactElement | null {
  // A browser may refuse the wake lock, and then has none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const feedShowing = useArStore((state) => state.feedShowing);
  if (!feedShowing) return null;

  // Zoom stays at its default, the only setting at which the lens's field is known.
  return (
    <View testID="camera-feed" aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <CameraView facing="back" onMountError={reportFailure} style={StyleSheet.absoluteFill} />
    </View>
  );
}

/** Goes behind the sky. Unmounting the preview is what releases the camera on every platform. */
export function CameraFeed(): ReactElement | null {
  return useArSession() ? <VisibleFeed /> : null;
}
