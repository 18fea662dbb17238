import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-3 py-6">
      <Icon name={icon} size={40} tone="muted" />
      <Label variant="heading" className="text-center">
        {title}
      </Label>
      <Label tone="muted" className="text-center">
        {message}
      </Label>
      {children}
    </View>
  );
}
