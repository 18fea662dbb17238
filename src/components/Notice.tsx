import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Label } from './Label';

/** A notice that can be dismissed lies over the sky, which it should not fill. */
const DISMISSIBLE_MAX_SCALE = 1.5;

interface NoticeProps {
  message: string;
  tone?: 'info' | 'warning';
  onDismiss?: () => void;
  /** Buttons under the message. */
  children?: ReactNode;
  testID?: string;
}

/** A message that stays for as long as its cause does. */
export function Notice({
  message,
  tone = 'info',
  onDismiss,
  children,
  testID,
}: NoticeProps): ReactElement {
  const warns = tone === 'warning';
  return (
    <View
      testID={testID}
      className="max-w-full flex-row items-start rounded-control border border-edge bg-raised"
    >
      <View className="shrink grow gap-3 p-3">
        <View className="flex-row items-center gap-2">
          <Icon
            name={warns ? 'alert-outline' : 'information-outline'}
            size={20}
            tone={warns ? 'warning' : 'muted'}
          />
          <Label
            role="alert"
            variant="caption"
            maxScale={onDismiss && DISMISSIBLE_MAX_SCALE}
            className="shrink"
          >
            {message}
          </Label>
        </View>
        {children ? <View className="flex-row flex-wrap gap-2">{children}</View> : null}
      </View>
      {onDismiss && <IconButton icon="close" label="Dismiss" tone="muted" onPress={onDismiss} />}
    </View>
  );
}
