import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import ThemedText from './ThemedText';

export interface FormGroupProps {
  label: string;
  children: ReactNode;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
  /** Rendered opposite the label. */
  labelTrailing?: ReactNode;
  className?: string;
}

/** Puts a label above any form control, and its hint or error below. */
export default function FormGroup({
  label,
  children,
  hint,
  errorMessage,
  labelTrailing,
  className,
}: FormGroupProps): ReactElement {
  useAnnouncement(errorMessage);
  return (
    <View className={clsx('gap-1.5', className)}>
      <View className="flex-row items-end justify-between gap-2">
        <ThemedText variant="overline" color="muted" className="shrink">
          {label}
        </ThemedText>
        {labelTrailing}
      </View>
      {children}
      {errorMessage ? (
        <ThemedText role="alert" variant="label" color="danger">
          {errorMessage}
        </ThemedText>
      ) : null}
      {hint && !errorMessage ? (
        <ThemedText variant="caption" color="muted">
          {hint}
        </ThemedText>
      ) : null}
    </View>
  );
}
