import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../hooks/useBottomInset';

interface ScreenLayoutProps {
  children: ReactNode;
  /** Pinned above the keyboard, the tab bar and the system bar. */
  footer?: ReactNode;
  /** Lets a photo or map extend under the status bar. */
  isFullBleed?: boolean;
}

/** Root of every screen: applies the safe area and shrinks the content for the keyboard. */
export default function ScreenLayout({
  children,
  footer,
  isFullBleed = false,
}: ScreenLayoutProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    // The keyboard covers the footer's bottom inset, so that height is not added a second time.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={{ flex: 1 }}
    >
      <View className="flex-1 bg-background" style={{ paddingTop: isFullBleed ? 0 : top }}>
        <View className="flex-1">{children}</View>
        {footer ? (
          <View
            className="gap-2 border-t border-divider bg-background px-5 pt-3"
            style={{ paddingBottom: bottomInset + 12 }}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
