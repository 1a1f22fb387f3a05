import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import ThemedText from './ThemedText';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
  className?: string;
}

export default function SectionTitle({
  title,
  trailing,
  className,
}: SectionTitleProps): ReactElement {
  return (
    <View className={clsx('flex-row items-center justify-between gap-3', className)}>
      <ThemedText role="heading" aria-level={2} variant="subtitle" className="shrink">
        {title}
      </ThemedText>
      {trailing}
    </View>
  );
}
