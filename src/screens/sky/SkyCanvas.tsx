import type { ReactElement } from 'react';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useFontScale } from '@/components/use-font-scale';
import { useSkyObject } from '@/stores/catalog.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useViewStore } from '@/stores/view.store';

import { PictureView } from './PictureView';
import { skyGestures } from './sky-gestures';
import { SkySession } from './sky-session';
import { useSkyStatus } from './sky-status';
import { wheelZoomProps } from './wheel-zoom';

const SkyDescription = (): ReactElement => {
  const description = useSkyStatus((status) => status.description);
  const arrowCaption = useSkyStatus((status) => status.arrowCaption);
  const settled = useSkyStatus((status) => status.settled);
  return (
    <>
      <View
        testID="sky"
        accessible
        role="img"
        aria-label={description}
        aria-busy={!settled}
        style={StyleSheet.absoluteFill}
      />
      {arrowCaption !== null && (
        <View
          testID="target-arrow"
          accessible
          role="img"
          aria-label={`Arrow to ${arrowCaption}`}
          className="absolute left-1/2 top-1/2 size-11"
        />
      )}
    </>
  );
};

export const SkyCanvas = (): ReactElement => {
  const reducedMotion = useReducedMotion();
  const session = useMemo(() => new SkySession(reducedMotion), [reducedMotion]);
  const gestures = useMemo(() => skyGestures(session), [session]);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const systemFontScale = useFontScale();
  const fontScale = useSettingsStore((settings) =>
    settings.labelsFollowSystem ? systemFontScale : 1,
  );
  const target = useSkyObject(useSettingsStore((settings) => settings.targetId)) ?? null;
  const selected = useSkyObject(useViewStore((view) => view.selectedId)) ?? null;

  useEffect(
    () => session.setProps({ widthPt: width, heightPt: height, fontScale, target, selected }),
    [session, width, height, fontScale, target, selected],
  );

  return (
    <GestureDetector gesture={gestures}>
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        {...wheelZoomProps(session)}
      >
        <PictureView session={session} />
        <SkyDescription />
      </View>
    </GestureDetector>
  );
};
