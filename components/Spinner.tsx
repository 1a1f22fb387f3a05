import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../theme/palette';
import { usePalette } from '../theme/usePalette';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

export default function Spinner({ size = 'small', color = 'accent' }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return <ActivityIndicator size={size} color={palette[color]} aria-label={t('common.loading')} />;
}
