import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import type { ColorToken } from './palette';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  tone?: ColorToken;
  disabled?: boolean;
}

export function IconButton({ icon, label, tone, ...touchable }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} className="items-center justify-center" {...touchable}>
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}
