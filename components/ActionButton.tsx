import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Icon from './Icon';
import Spinner from './Spinner';
import ThemedText from './ThemedText';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'inverse' },
  dark: { className: 'bg-strong', color: 'inverse' },
  tinted: { className: 'bg-accent-tint', color: 'accent' },
  outlined: { className: 'border border-input-border bg-surface', color: 'strong' },
  danger: { className: 'bg-danger', color: 'inverse' },
  dangerOutlined: { className: 'border border-danger bg-surface', color: 'danger' },
  text: { className: '', color: 'accent' },
} as const;

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export default function ActionButton({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className,
}: ActionButtonProps): ReactElement {
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-2',
        size === 'regular' ? 'min-h-[52px] px-5' : 'min-h-11 px-4',
        disabled ? 'opacity-50 active:opacity-50' : 'active:opacity-70',
        variantClassName,
        className,
      )}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon icon={icon} size={18} color={color} />}
      <ThemedText
        variant={size === 'regular' ? 'button' : 'label'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </ThemedText>
    </Pressable>
  );
}
