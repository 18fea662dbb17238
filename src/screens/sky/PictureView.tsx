import type { ISkiaViewApi } from '@shopify/react-native-skia';
import { SkiaPictureView } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { SkySession } from './sky-session';

/** Installed by Skia's native module. */
declare const SkiaViewApi: ISkiaViewApi;

export interface PictureViewProps {
  session: SkySession;
}

/** Does what the view's own `picture` prop does, without a React render. */
export function PictureView({ session }: PictureViewProps): ReactElement {
  const ref = useRef<SkiaPictureView>(null);
  useEffect(() => {
    const view = ref.current!;
    return session.start((picture) => {
      SkiaViewApi.setJsiProperty(view.nativeId, 'picture', picture);
      view.redraw();
    });
  }, [session]);
  return <SkiaPictureView ref={ref} style={StyleSheet.absoluteFill} />;
}
