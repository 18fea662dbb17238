import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';
import { useLargeText } from './typography';

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  selected?: boolean;
  onPress: () => void;
  /** Buttons of their own at the end of the row, in place of the chevron. */
  trailing?: ReactNode;
  testID?: string;
}

export function ListRow({
  title,
  detail,
  icon,
  selected,
  onPress,
  trailing,
  testID,
}: ListRowProps): ReactElement {
  const largeText = useLargeText();
  return (
    <View
      testID={testID}
      className="flex-row items-center rounded-control border border-edge bg-panel"
    >
      <Touchable
        aria-selected={selected}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 px-4 py-3"
      >
        {icon && (!largeText || selected !== undefined) && (
          <Icon name={icon} tone={selected ? 'accent' : 'muted'} />
        )}
        <RowText title={title} detail={detail} />
        {!trailing && !largeText && <Icon name="chevron-right" tone="muted" />}
      </Touchable>
      {trailing}
    </View>
  );
}
