import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { dismissToast, useNoticeStore } from '@/stores/notice.store';

import { Icon } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';
import { OVER_SKY_MAX_SCALE } from './typography';

const INFO_SHOWN_MS = 4000;

/**
 * News goes by itself; an error stays until it is tapped. The sky's chrome and each page give it
 * room in their layout, so that it never hides a control.
 */
export function ToastHost(): ReactElement | null {
  const toast = useNoticeStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.tone === 'error') return;
    const timer = setTimeout(dismissToast, INFO_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const isError = toast.tone === 'error';
  return (
    <View role="alert" className="mb-2 w-full max-w-[440px] self-center">
      <Touchable
        testID="toast"
        accessibilityHint="Dismisses the message"
        onPress={dismissToast}
        className="flex-row items-center gap-2 rounded-control border border-line bg-raised p-3"
      >
        <Icon
          name={isError ? 'alert-outline' : 'check'}
          size={20}
          tone={isError ? 'warning' : 'accent'}
        />
        <Label
          variant="caption"
          maxScale={OVER_SKY_MAX_SCALE}
          numberOfLines={12}
          className="flex-1"
        >
          {toast.message}
        </Label>
        <Icon name="close" size={18} tone="muted" />
      </Touchable>
    </View>
  );
}
