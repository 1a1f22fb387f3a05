import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../../components/Icon';
import ModalOverlay from '../../components/ModalOverlay';
import ThemedText from '../../components/ThemedText';
import { TONES } from '../../theme/tones';

const ICON_CLASS_NAMES = { success: 'bg-success', warning: 'bg-warning', danger: 'bg-danger' };

export interface ResultLayoutProps {
  tone: keyof typeof ICON_CLASS_NAMES;
  icon: LucideIcon;
  title: string;
  actions: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole screen, tab bar included. */
export default function ResultLayout({
  tone,
  icon,
  title,
  actions,
  onClose,
  children,
}: ResultLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <ModalOverlay label={title} onClose={onClose}>
      <View
        className={clsx('flex-1', TONES[tone].backgroundClassName)}
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom + 12 }}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName="grow justify-center gap-3 p-5"
        >
          <View
            className={clsx(
              'h-24 w-24 items-center justify-center self-center rounded-full',
              ICON_CLASS_NAMES[tone],
            )}
          >
            <Icon icon={icon} size={52} color="inverse" />
          </View>
          <ThemedText role="heading" variant="display" color={tone} className="text-center">
            {title}
          </ThemedText>
          {children}
        </ScrollView>
        <View className="gap-2 px-5 pt-2">{actions}</View>
      </View>
    </ModalOverlay>
  );
}
