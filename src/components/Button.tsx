import type { ReactElement } from 'react';

import { useSettingsStore } from '@/stores/settings.store';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';
import { useLargeText } from './typography';

const FILLS = { primary: 'bg-primary', secondary: 'bg-raised', danger: 'bg-danger' };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof FILLS;
  icon?: IconName;
  disabled?: boolean;
  /** For placing the button, such as `grow`. */
  className?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  className = '',
  ...touchable
}: ButtonProps): ReactElement {
  const nightMode = useSettingsStore((settings) => settings.nightMode);
  const largeText = useLargeText();
  const nightBorder = variant === 'primary' ? 'border-accent' : 'border-line';
  const border = nightMode ? nightBorder : 'border-transparent';
  return (
    <Touchable
      aria-label={label}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-control border px-3 py-2 ${FILLS[variant]} ${border} ${className}`}
      {...touchable}
    >
      {icon && !largeText && <Icon name={icon} size={20} />}
      <Label variant="strong" className="shrink text-center">
        {label}
      </Label>
    </Touchable>
  );
}
