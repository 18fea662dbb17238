import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from 'react-native';

import { dismissToast, useNoticeStore } from '@/stores/notice.store';

import { Icon } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';
import { OVER_SKY_MAX_SCALE, useLargeText } from './typography';

const INFO_SHOWN_MS = 4000;
/** A longer message scrolls. */
const MAX_SHARE_OF_HEIGHT = 0.4;

// Each screen has a host of its own, and a change of screen must not start a toast over.
const started = new WeakSet<object>();

/**
 * News goes by itself; an error stays until it is tapped. The sky's chrome and each page give it
 * room in their layout, so that it never hides a control.
 */
export function ToastHost(): ReactElement | null {
  const toast = useNoticeStore((state) => state.toast);
  const maxHeight = useWindowDimensions().height * MAX_SHARE_OF_HEIGHT;
  const largeText = useLargeText();

  useEffect(() => {
    if (!toast || started.has(toast)) return;
    started.add(toast);
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.tone === 'error') return;
    setTimeout(() => useNoticeStore.getState().toast === toast && dismissToast(), INFO_SHOWN_MS);
  }, [toast]);

  if (!toast) return null;
  const isError = toast.tone === 'error';
  return (
    <View
      role="alert"
      className="mb-2 w-full max-w-[440px] self-center rounded-control border border-line bg-raised"
    >
      <ScrollView showsVerticalScrollIndicator={false} style={{ maxHeight }}>
        <Touchable
          testID="toast"
          accessibilityHint="Dismisses the message"
          onPress={dismissToast}
          className="flex-row items-center gap-2 p-3"
        >
          <Icon
            name={isError ? 'alert-outline' : 'check'}
            size={20}
            tone={isError ? 'warning' : 'accent'}
          />
          <Label variant="caption" maxScale={OVER_SKY_MAX_SCALE} className="flex-1">
            {toast.message}
          </Label>
          {!largeText && <Icon name="close" size={20} tone="muted" />}
        </Touchable>
      </ScrollView>
    </View>
  );
}
