import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../hooks/useAppNavigation';
import IconButton from './IconButton';
import ThemedText from './ThemedText';

interface TopBarProps {
  title?: string;
  trailing?: ReactNode;
}

/** Header of a stack screen. */
export default function TopBar({ title, trailing }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 py-1 pl-2 pr-3">
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      <View className="flex-1">
        {title !== undefined && (
          <ThemedText role="heading" variant="subtitle" numberOfLines={2}>
            {title}
          </ThemedText>
        )}
      </View>
      {trailing}
    </View>
  );
}
