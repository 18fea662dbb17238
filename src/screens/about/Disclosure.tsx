import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RowText } from '@/components/RowText';
import { Touchable } from '@/components/Touchable';

interface DisclosureProps {
  title: string;
  children: ReactNode;
}

/** A row that unfolds. */
export function Disclosure({ title, children }: DisclosureProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <View className="rounded-control border border-edge bg-panel">
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="flex-row items-center gap-3 px-4 py-3"
      >
        <RowText title={title} />
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Touchable>
      {open && <View className="px-4 pb-4">{children}</View>}
    </View>
  );
}
