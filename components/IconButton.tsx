import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { ELEVATION } from '../theme/elevation';
import type { ColorName } from '../theme/palette';
import Icon from './Icon';

const VARIANT_CLASS_NAMES = {
  plain: '',
  muted: 'bg-surface-muted',
  floating: 'bg-surface',
  primary: 'bg-accent',
};

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  color?: ColorName;
  isFilled?: boolean;
  disabled?: boolean;
  className?: string;
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'inverse' : 'strong',
  isFilled,
  disabled = false,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        disabled ? 'opacity-40 active:opacity-40' : 'active:opacity-60',
        VARIANT_CLASS_NAMES[variant],
        className,
      )}
      style={variant === 'floating' ? ELEVATION.high : undefined}
    >
      <Icon icon={icon} size={22} color={color} isFilled={isFilled} />
    </Pressable>
  );
}
