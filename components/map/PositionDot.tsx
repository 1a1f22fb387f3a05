import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export default function PositionDot(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.positionDot')}
      className="rounded-full bg-info/25 p-1.5"
    >
      <View className="h-5 w-5 rounded-full border-[3px] border-white bg-info" />
    </View>
  );
}
