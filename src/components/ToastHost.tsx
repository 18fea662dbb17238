import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useNoticeStore } from '@/stores/notice.store';

import { Icon } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

const INFO_SHOWN_MS = 4000;
/** Clears the rail. */
const BOTTOM_GAP_PT = 88;

/** News goes by itself. An error stays until it is tapped. */
export function ToastHost(): ReactElement | null {
  const toast = useNoticeStore((state) => state.toast);
  const { left, right, bottom } = useSafeAreaInsets();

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
    <View
      role="alert"
      pointerEvents="box-none"
      className="absolute items-center px-4"
      style={{ left, right, bottom: bottom + BOTTOM_GAP_PT }}
    >
      <Touchable
        testID="toast"
        accessibilityHint="Dismisses the message"
        onPress={dismissToast}
        className="w-full max-w-[440px] flex-row items-center gap-2 rounded-control border border-line bg-raised p-3"
      >
        <Icon
          name={isError ? 'alert-outline' : 'check'}
          size={20}
          tone={isError ? 'warning' : 'accent'}
        />
        <Label variant="caption" numberOfLines={12} className="flex-1">
          {toast.message}
        </Label>
        <Icon name="close" size={18} tone="muted" />
      </Touchable>
    </View>
  );
}
