import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Label } from './Label';

interface SectionProps {
  title: string;
  /** An explanation under the section's rows. */
  note?: string;
  children?: ReactNode;
}

export function Section({ title, note, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2 pb-2">
      <Label role="heading" variant="heading">
        {title}
      </Label>
      {children}
      {note && (
        <Label variant="caption" tone="muted">
          {note}
        </Label>
      )}
    </View>
  );
}
