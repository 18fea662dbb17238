import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { setControlRect } from '@/stores/view.store';

interface SkyControlProps {
  /** Unique among the controls on screen. */
  name: string;
  className?: string;
  children: ReactNode;
}

/** Tells the sky where a control lies, so that labels and the target arrow keep clear of it. */
export function SkyControl({ name, className, children }: SkyControlProps): ReactElement {
  const view = useRef<View>(null);
  const window = useWindowDimensions();
  const report = useCallback(() => {
    view.current?.measureInWindow((x, y, width, height) => {
      if (view.current) setControlRect(name, { x, y, width, height });
    });
  }, [name]);

  // A turn of the screen can move a control without giving it a layout event.
  useEffect(report, [report, window]);
  useEffect(() => () => setControlRect(name, null), [name]);

  return (
    <View
      ref={view}
      collapsable={false}
      pointerEvents="box-none"
      className={className}
      onLayout={report}
    >
      {children}
    </View>
  );
}
