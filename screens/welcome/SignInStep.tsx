import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import ThemedText from '../../components/ThemedText';
import TopBar from '../../components/TopBar';

const STEPS = [1, 2, 3];

interface SignInStepProps {
  step: number;
  title: string;
  description: string;
  children: ReactNode;
  footer: ReactNode;
}

function StepIndicator({ step }: { step: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('welcome.step', { step, total: STEPS.length })}
      className="flex-row gap-1.5 pr-2"
    >
      {STEPS.map(value => (
        <View
          key={value}
          className={clsx(
            'h-2 rounded-full',
            value === step ? 'w-6' : 'w-2',
            value <= step ? 'bg-accent' : 'bg-divider',
          )}
        />
      ))}
    </View>
  );
}

export default function SignInStep({
  step,
  title,
  description,
  children,
  footer,
}: SignInStepProps): ReactElement {
  return (
    <ScreenLayout footer={footer}>
      <TopBar trailing={<StepIndicator step={step} />} />
      <ScrollContent hasFooter>
        <View className="mb-2 gap-1">
          <ThemedText role="heading" variant="display">
            {title}
          </ThemedText>
          <ThemedText color="muted">{description}</ThemedText>
        </View>
        {children}
      </ScrollContent>
    </ScreenLayout>
  );
}
