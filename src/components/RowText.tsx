import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Label } from './Label';

interface RowTextProps {
  title: string;
  detail?: string;
}

export function RowText({ title, detail }: RowTextProps): ReactElement {
  return (
    <View className="flex-1">
      <Label>{title}</Label>
      {detail ? (
        <Label variant="caption" tone="muted">
          {detail}
        </Label>
      ) : null}
    </View>
  );
}
